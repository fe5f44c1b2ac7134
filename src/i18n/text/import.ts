import { catalogue } from '../catalogue';

export const importText = catalogue({
  csv: { en: 'Client list (.csv)', es: 'Lista de clientes (.csv)', pt: 'Lista de clientes (.csv)' },
  csvHint: {
    en: 'From Fresha, Square, Booksy, Google, Outlook or your own spreadsheet',
    es: 'De Fresha, Square, Booksy, Google, Outlook o tu propia hoja de cálculo',
    pt: 'Do Fresha, Square, Booksy, Google, Outlook ou da sua própria planilha',
  },
  vcard: {
    en: 'Contact cards (.vcf)',
    es: 'Tarjetas de contacto (.vcf)',
    pt: 'Cartões de contato (.vcf)',
  },
  vcardHint: {
    en: 'From another Android phone or iPhone, Gmail or Outlook',
    es: 'De otro Android o iPhone, Gmail u Outlook',
    pt: 'De outro Android ou iPhone, Gmail ou Outlook',
  },
  calendar: { en: 'Calendar (.ics)', es: 'Calendario (.ics)', pt: 'Calendário (.ics)' },
  calendarHint: {
    en: 'The coming year’s bookings from Google, Apple or Outlook',
    es: 'Las citas de los próximos doce meses, de Google, Apple u Outlook',
    pt: 'Os agendamentos dos próximos doze meses, do Google, Apple ou Outlook',
  },
  fileHint: {
    en: 'You see what will be added before anything is saved. Duplicates are skipped, and you can undo.',
    es: 'Verás lo que se va a añadir antes de guardar nada. Los duplicados se omiten y puedes deshacerlo.',
    pt: 'Você vê o que será adicionado antes de salvar. Duplicados são ignorados e dá para desfazer.',
  },
  chooseFile: { en: 'Choose a file', es: 'Elegir un archivo', pt: 'Escolher um arquivo' },
  reading: { en: 'Reading…', es: 'Leyendo…', pt: 'Lendo…' },
  importing: { en: 'Importing…', es: 'Importando…', pt: 'Importando…' },

  columns: { en: 'Columns', es: 'Columnas', pt: 'Colunas' },
  column: { en: 'Column {{number}}', es: 'Columna {{number}}', pt: 'Coluna {{number}}' },
  useColumns: { en: 'Use these columns', es: 'Usar estas columnas', pt: 'Usar estas colunas' },
  chooseNameColumn: {
    en: 'Choose the column that holds the names',
    es: 'Elige la columna de los nombres',
    pt: 'Escolha a coluna dos nomes',
  },
  surname: { en: 'Last name', es: 'Apellidos', pt: 'Sobrenome' },
  alias: { en: 'Name if missing', es: 'Nombre si falta', pt: 'Nome se faltar' },
  dialCode: { en: 'Country code', es: 'Prefijo del país', pt: 'Código do país' },
  areaCode: { en: 'Area code', es: 'Código de área', pt: 'DDD' },
  blocked: { en: 'Blocked', es: 'Bloqueado', pt: 'Bloqueado' },
  skip: { en: 'Leave out', es: 'Omitir', pt: 'Ignorar' },

  new: { en: 'New', es: 'Nuevos', pt: 'Novos' },
  duplicate: { en: 'Duplicate', es: 'Duplicados', pt: 'Duplicados' },
  overLimit: { en: 'Over limit', es: 'No caben', pt: 'Não cabem' },
  unusable: { en: 'Unusable', es: 'No válidos', pt: 'Inválidos' },
  unnamed: { en: 'No name', es: 'Sin nombre', pt: 'Sem nome' },
  importCount: { en: 'Import {{number}}', es: 'Importar {{number}}', pt: 'Importar {{number}}' },
  nothingNew: {
    en: 'Nothing new to import',
    es: 'Nada nuevo que importar',
    pt: 'Nada novo para importar',
  },

  finished: { en: 'Import finished', es: 'Importación terminada', pt: 'Importação concluída' },
  added: { en: 'Added', es: 'Añadidos', pt: 'Adicionados' },
  duplicatesSkipped: {
    en: 'Skipped as duplicates',
    es: 'Omitidos por estar duplicados',
    pt: 'Ignorados por duplicidade',
  },
  overLimitSkipped: {
    en: 'Skipped over the plan’s limit',
    es: 'Omitidos por el límite del plan',
    pt: 'Ignorados pelo limite do plano',
  },
  unusableSkipped: {
    en: 'Skipped as unusable',
    es: 'Omitidos por no ser válidos',
    pt: 'Ignorados por serem inválidos',
  },
  undoing: { en: 'Undoing…', es: 'Deshaciendo…', pt: 'Desfazendo…' },

  addNames: {
    en: 'Add new names as clients',
    es: 'Añadir nombres nuevos como clientes',
    pt: 'Adicionar nomes novos como clientes',
  },
  allDay: { en: 'All-day events', es: 'Eventos de todo el día', pt: 'Eventos de dia inteiro' },
  takenAsOff: {
    en: '{{some}} of {{all}} taken as time off',
    es: '{{some}} de {{all}} como ausencia',
    pt: '{{some}} de {{all}} como folga',
  },
  whichAreOff: { en: 'Which are time off?', es: '¿Cuáles son ausencias?', pt: 'Quais são folgas?' },
  andMore: {
    en: '{{first}} and {{number}} more',
    es: '{{first}} y {{number}} más',
    pt: '{{first}} e mais {{number}}',
  },

  selectAll: { en: 'Select all', es: 'Seleccionar todo', pt: 'Selecionar tudo' },
  chooseContacts: { en: 'Choose contacts', es: 'Elige contactos', pt: 'Escolha os contatos' },
  review: {
    en: ['Continue with {{number}} contact', 'Continue with {{number}} contacts'],
    es: ['Continuar con {{number}} contacto', 'Continuar con {{number}} contactos'],
    pt: ['Continuar com {{number}} contato', 'Continuar com {{number}} contatos'],
  },
  contactsChosen: {
    en: ['{{number}} contact', '{{number}} contacts'],
    es: ['{{number}} contacto', '{{number}} contactos'],
    pt: ['{{number}} contato', '{{number}} contatos'],
  },
  noContacts: {
    en: 'No contacts on this phone',
    es: 'No hay contactos en este teléfono',
    pt: 'Não há contatos neste celular',
  },
  noneShared: {
    en: 'No contacts shared yet',
    es: 'Aún no has compartido contactos',
    pt: 'Nenhum contato compartilhado',
  },
  limited: {
    en: 'Only the contacts that you shared with this app are shown.',
    es: 'Solo se muestran los contactos que has compartido con esta app.',
    pt: 'Só aparecem os contatos que você compartilhou com este app.',
  },
  shareMore: {
    en: 'Share more contacts',
    es: 'Compartir más contactos',
    pt: 'Compartilhar mais contatos',
  },
  noAccess: {
    en: 'No access to your contacts',
    es: 'Sin acceso a tus contactos',
    pt: 'Sem acesso aos seus contatos',
  },
  accessHint: {
    en: 'Allow it to pick clients from your address book. Your contacts never leave this phone.',
    es: 'Permítelo para elegir clientes de tu agenda de contactos. Nunca salen de este teléfono.',
    pt: 'Permita para escolher clientes da sua lista de contatos. Eles nunca saem deste celular.',
  },
  allowAccess: { en: 'Allow access', es: 'Permitir acceso', pt: 'Permitir acesso' },
  contactsNotRead: {
    en: 'Your contacts could not be read',
    es: 'No se han podido leer tus contactos',
    pt: 'Não foi possível ler seus contatos',
  },
});
