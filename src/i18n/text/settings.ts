import { catalogue } from '../catalogue';

export const settingsText = catalogue({
  shop: { en: 'Shop', es: 'Barbería', pt: 'Barbearia' },
  shopName: { en: 'Shop name', es: 'Nombre de la barbería', pt: 'Nome da barbearia' },
  ownerPhone: { en: 'Your phone', es: 'Tu teléfono', pt: 'Seu telefone' },
  ownerPhoneHint: {
    en: 'Booking requests from your link come to this number.',
    es: 'Las solicitudes de tu enlace llegan a este número.',
    pt: 'Os pedidos feitos pelo seu link chegam a este número.',
  },
  addOwnerPhone: { en: 'Add your phone', es: 'Añade tu teléfono', pt: 'Adicione seu telefone' },
  messages: { en: 'Messages', es: 'Mensajes', pt: 'Mensagens' },
  templates: {
    en: 'Reminder templates',
    es: 'Plantillas de recordatorio',
    pt: 'Modelos de lembrete',
  },
  templatesHint: {
    en: 'And which messaging app to use',
    es: 'Y qué app de mensajería usar',
    pt: 'E qual app de mensagens usar',
  },
  yourData: { en: 'Your data', es: 'Tus datos', pt: 'Seus dados' },
  exportCsv: {
    en: 'Export to a spreadsheet',
    es: 'Exportar a hoja de cálculo',
    pt: 'Exportar para planilha',
  },
  mergeDuplicates: {
    en: 'Merge duplicate clients',
    es: 'Unir clientes duplicados',
    pt: 'Juntar clientes duplicados',
  },

  region: { en: 'Language and region', es: 'Idioma y región', pt: 'Idioma e região' },
  language: { en: 'Language', es: 'Idioma', pt: 'Idioma' },
  currency: { en: 'Currency', es: 'Moneda', pt: 'Moeda' },
  currencyHint: {
    en: 'Amounts are not converted',
    es: 'Los importes no se convierten',
    pt: 'Os valores não são convertidos',
  },
  countryHint: {
    en: 'For phone numbers without +',
    es: 'Para los teléfonos sin +',
    pt: 'Para telefones sem +',
  },
  weekStart: { en: 'Week starts on', es: 'La semana empieza el', pt: 'Início da semana' },
  clock: { en: 'Clock', es: 'Formato de hora', pt: 'Formato da hora' },
  hours24: { en: '24-hour', es: '24 horas', pt: '24 horas' },
  hours12: { en: '12-hour', es: '12 horas', pt: '12 horas' },

  archived: { en: 'Archived', es: 'Archivados', pt: 'Arquivados' },
  archivedBusy: {
    en: [
      'Archived, with {{count}} appointment still ahead.',
      'Archived, with {{count}} appointments still ahead.',
    ],
    es: [
      'Archivado, con {{count}} cita todavía pendiente.',
      'Archivado, con {{count}} citas todavía pendientes.',
    ],
    pt: [
      'Arquivado, com {{count}} agendamento ainda por vir.',
      'Arquivado, com {{count}} agendamentos ainda por vir.',
    ],
  },
  bringBack: { en: 'Bring back', es: 'Reactivar', pt: 'Reativar' },

  addBarber: { en: 'Add a barber', es: 'Añadir un barbero', pt: 'Adicionar barbeiro' },
  colour: { en: 'Colour', es: 'Color', pt: 'Cor' },
  colourNames: {
    en: 'Green, Blue, Amber, Violet, Pink, Olive, Teal, Brown',
    es: 'Verde, Azul, Ámbar, Violeta, Rosa, Oliva, Turquesa, Marrón',
    pt: 'Verde, Azul, Âmbar, Violeta, Rosa, Oliva, Turquesa, Marrom',
  },
  commission: { en: 'Commission (%)', es: 'Comisión (%)', pt: 'Comissão (%)' },
  commissionHint: {
    en: 'Optional. Applies to appointments marked done from now on.',
    es: 'Opcional. Se aplica a las citas que marques como hechas desde ahora.',
    pt: 'Opcional. Vale para o que for concluído daqui em diante.',
  },
  onCommission: {
    en: '{{rate}}% commission',
    es: '{{rate}} % de comisión',
    pt: '{{rate}}% de comissão',
  },
  barberPhoneHint: {
    en: 'Optional. For sending them their day.',
    es: 'Opcional. Para enviarle su agenda.',
    pt: 'Opcional. Para enviar a agenda do dia.',
  },

  newService: { en: 'New service', es: 'Nuevo servicio', pt: 'Novo serviço' },
  noServices: { en: 'No services yet', es: 'Aún no hay servicios', pt: 'Ainda não há serviços' },
  noServicesHint: {
    en: 'A service gives an appointment its length and price.',
    es: 'Cada servicio da a la cita su duración y su precio.',
    pt: 'O serviço define a duração e o preço do agendamento.',
  },
  commonServices: {
    en: 'Add a common one with a tap',
    es: 'Añade uno habitual con un toque',
    pt: 'Adicione um dos mais comuns com um toque',
  },
  addedUnpriced: {
    en: '{{name}} added. Tap it to set your price.',
    es: 'Añadido: {{name}}. Tócalo para ponerle precio.',
    pt: 'Adicionado: {{name}}. Toque nele para definir o preço.',
  },
  haircut: { en: 'Cut', es: 'Corte', pt: 'Corte' },
  fade: { en: 'Skin fade', es: 'Degradado', pt: 'Degradê' },
  beard: { en: 'Beard', es: 'Barba', pt: 'Barba' },
  shave: { en: 'Shave', es: 'Afeitado', pt: 'Barboterapia' },
  kids: { en: 'Kids cut', es: 'Corte infantil', pt: 'Corte infantil' },
  eyebrows: { en: 'Eyebrows', es: 'Cejas', pt: 'Sobrancelha' },
  dye: { en: 'Colour', es: 'Tinte', pt: 'Coloração' },
  moreTiming: {
    en: 'Processing or clean-up time',
    es: 'Tiempo de espera o de limpieza',
    pt: 'Tempo de pausa ou de limpeza',
  },
  processingAfter: { en: 'Work first (min)', es: 'Trabajo previo (min)', pt: 'Aplicação (min)' },
  processing: { en: 'Processing (min)', es: 'Espera (min)', pt: 'Pausa (min)' },
  processingHint: {
    en: 'Both are part of the duration. During processing you are free for someone else.',
    es: 'Ambos forman parte de la duración. Durante la espera puedes atender a otra persona.',
    pt: 'Os dois fazem parte da duração. Durante a pausa você pode atender outra pessoa.',
  },
  cleanup: {
    en: 'Clean-up after (min)',
    es: 'Limpieza posterior (min)',
    pt: 'Limpeza depois (min)',
  },
});
