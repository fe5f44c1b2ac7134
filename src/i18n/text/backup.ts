import { catalogue } from '../catalogue';

export const backupText = catalogue({
  backup: { en: 'Backup', es: 'Copia de seguridad', pt: 'Backup' },
  exportBackup: { en: 'Export backup', es: 'Exportar copia de seguridad', pt: 'Exportar backup' },
  restoreBackup: {
    en: 'Restore backup',
    es: 'Restaurar copia de seguridad',
    pt: 'Restaurar backup',
  },
  lastExport: { en: 'Last export', es: 'Última exportación', pt: 'Última exportação' },
  never: { en: 'Never', es: 'Nunca', pt: 'Nunca' },
  why: {
    en: 'A backup is your whole book in one file. Send it somewhere safe, and you can bring everything back on a new phone.',
    es: 'Una copia de seguridad es toda tu agenda en un archivo. Envíala a un lugar seguro y podrás recuperarlo todo en otro teléfono.',
    pt: 'O backup é a sua agenda inteira em um arquivo. Envie para um lugar seguro e você poderá recuperar tudo em outro celular.',
  },
  overdue: {
    en: 'No backup exported in 30 days',
    es: 'Llevas 30 días sin copia de seguridad',
    pt: 'Nenhum backup exportado há 30 dias',
  },
  backUp: { en: 'Back up', es: 'Exportar', pt: 'Fazer backup' },
  paidOnly: {
    en: 'Exporting a backup is part of Pro. Restoring is always free.',
    es: 'Exportar una copia de seguridad es parte de Pro. Restaurar siempre es gratis.',
    pt: 'Exportar um backup faz parte do Pro. Restaurar é sempre grátis.',
  },
  notExported: {
    en: 'The backup was not exported. Check that the phone has free space, then try again.',
    es: 'No se ha exportado la copia. Comprueba que el teléfono tiene espacio e inténtalo de nuevo.',
    pt: 'O backup não foi exportado. Veja se o celular tem espaço livre e tente de novo.',
  },

  exporting: { en: 'Writing the backup…', es: 'Creando la copia…', pt: 'Criando o backup…' },
  checking: {
    en: 'Checking every record…',
    es: 'Comprobando cada registro…',
    pt: 'Conferindo cada registro…',
  },
  restoring: {
    en: 'Restoring. Keep the app open…',
    es: 'Restaurando. No cierres la app…',
    pt: 'Restaurando. Deixe o app aberto…',
  },

  replaceAll: {
    en: 'Replace all data?',
    es: '¿Reemplazar todos los datos?',
    pt: 'Substituir todos os dados?',
  },
  replace: { en: 'Replace all data', es: 'Reemplazar todo', pt: 'Substituir tudo' },
  goesBackTo: {
    en: 'The book goes back to how it was on {{date}} at {{time}}.',
    es: 'La agenda volverá a como estaba el {{date}}, {{time}}.',
    pt: 'A agenda volta a ficar como estava em {{date}}, {{time}}.',
  },
  after: { en: 'After', es: 'Después', pt: 'Depois' },
  safetyCopy: {
    en: 'A copy of the book as it is now is kept first, so you can come back to it.',
    es: 'Antes se guarda una copia de la agenda actual, por si quieres volver a ella.',
    pt: 'Antes, uma cópia da agenda atual fica guardada, caso você queira voltar a ela.',
  },
  restored: { en: 'Book restored', es: 'Agenda restaurada', pt: 'Agenda restaurada' },

  copies: {
    en: 'Copies on this phone',
    es: 'Copias automáticas en este teléfono',
    pt: 'Cópias neste celular',
  },
  copiesHint: {
    en: 'Tap one to go back to it. They last {{days}} days at most, and are lost with the phone.',
    es: 'Toca una para volver a ella. Duran {{days}} días como mucho y se pierden con el teléfono.',
    pt: 'Toque em uma para voltar a ela. Duram no máximo {{days}} dias e se perdem com o celular.',
  },
  noCopies: {
    en: 'None yet. Once the book has something in it, a copy is kept each day that you open the app.',
    es: 'Aún no hay. Cuando la agenda tenga algo, se guardará una copia cada día que abras la app.',
    pt: 'Ainda não há. Quando a agenda tiver algo, uma cópia será guardada a cada dia em que você abrir o app.',
  },
  copyFailed: {
    en: 'Today’s copy could not be made. Check that the phone has free space.',
    es: 'No se ha podido hacer la copia de hoy. Comprueba que el teléfono tiene espacio.',
    pt: 'Não foi possível fazer a cópia de hoje. Veja se o celular tem espaço livre.',
  },
  daily: { en: 'Daily copy', es: 'Copia diaria', pt: 'Cópia diária' },
  restore: { en: 'Before a restore', es: 'Antes de restaurar', pt: 'Antes de restaurar' },
  update: {
    en: 'Before an app update',
    es: 'Antes de actualizar la app',
    pt: 'Antes de atualizar o app',
  },
  copyUnreadable: {
    en: 'That copy could not be read, and nothing was changed. Try another.',
    es: 'No se ha podido leer esa copia y no se ha cambiado nada. Prueba con otra.',
    pt: 'Não foi possível ler essa cópia, e nada foi alterado. Tente outra.',
  },

  notValid: {
    en: 'This file is not a valid backup',
    es: 'Este archivo no es una copia de seguridad válida',
    pt: 'Este arquivo não é um backup válido',
  },
  unchanged: {
    en: 'Nothing in your book was changed.',
    es: 'No se ha cambiado nada en tu agenda.',
    pt: 'Nada foi alterado na sua agenda.',
  },
  chooseAnother: {
    en: 'Choose another file',
    es: 'Elegir otro archivo',
    pt: 'Escolher outro arquivo',
  },
  fileUnreadable: {
    en: 'The file could not be read. Save it to this phone, then try again.',
    es: 'No se ha podido leer el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
    pt: 'Não foi possível ler o arquivo. Salve-o neste celular e tente de novo.',
  },
  tooLarge: {
    en: 'It is over the limit of {{limit}} MB.',
    es: 'Supera el límite de {{limit}} MB.',
    pt: 'Ele passa do limite de {{limit}} MB.',
  },
  notText: {
    en: 'It is not UTF-8 text. Choose the .json file just as it was exported.',
    es: 'No es texto en UTF-8. Elige el archivo .json tal como se exportó.',
    pt: 'Ele não é texto em UTF-8. Escolha o arquivo .json do jeito que foi exportado.',
  },
  otherFormat: {
    en: 'It was not made by “Export backup”. For a spreadsheet, contacts or a calendar, use “Import a file” in Settings.',
    es: 'No se creó con «Exportar copia de seguridad». Para una hoja de cálculo, contactos o un calendario, usa «Importar un archivo» en Ajustes.',
    pt: 'Ele não foi criado por “Exportar backup”. Para uma planilha, contatos ou um calendário, use “Importar um arquivo” em Ajustes.',
  },
  otherVersion: {
    en: 'This app cannot read its version ({{place}}). If a newer app made it, update this one.',
    es: 'Esta app no puede leer su versión ({{place}}). Si lo creó una app más reciente, actualiza esta.',
    pt: 'Este app não lê a versão dele ({{place}}). Se veio de um app mais recente, atualize este.',
  },
  cutOff: {
    en: 'It is empty or cut off before its end. Download or send it again.',
    es: 'Está vacío o incompleto. Descárgalo o envíalo de nuevo.',
    pt: 'Ele está vazio ou incompleto. Baixe ou envie de novo.',
  },
  garbled: {
    en: 'Its text is damaged, and is no longer valid JSON. Download or send it again.',
    es: 'Su texto está dañado y ya no es JSON válido. Descárgalo o envíalo de nuevo.',
    pt: 'O texto dele está danificado e não é mais um JSON válido. Baixe ou envie de novo.',
  },
  absent: {
    en: 'Part of it is missing ({{place}}).',
    es: 'Le falta una parte ({{place}}).',
    pt: 'Falta uma parte dele ({{place}}).',
  },
  badValue: {
    en: 'It holds a value that is not allowed ({{place}}).',
    es: 'Contiene un valor no permitido ({{place}}).',
    pt: 'Ele contém um valor não permitido ({{place}}).',
  },
  duplicate: {
    en: 'Two of its records have the same id ({{place}}).',
    es: 'Dos de sus registros tienen el mismo identificador ({{place}}).',
    pt: 'Dois registros dele têm o mesmo identificador ({{place}}).',
  },
  dangling: {
    en: 'It refers to a record that is not in the file ({{place}}).',
    es: 'Hace referencia a un registro que no está en el archivo ({{place}}).',
    pt: 'Ele aponta para um registro que não está no arquivo ({{place}}).',
  },
  noBarber: {
    en: 'It has no active barber.',
    es: 'No tiene ningún barbero activo.',
    pt: 'Ele não tem nenhum barbeiro ativo.',
  },
});
