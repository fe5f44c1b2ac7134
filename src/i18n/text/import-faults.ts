import { MAX_FILE_MB, MAX_RECORDS, type FileFault } from '../../domain/import/limits';
import { catalogue } from '../catalogue';
import type { Format } from '../format';
import type { Translate } from '../translate';

export const importFaultText = catalogue({
  empty: {
    en: 'This file is empty: it holds no clients or events.',
    es: 'Este archivo está vacío: no contiene clientes ni eventos.',
    pt: 'Este arquivo está vazio: não tem clientes nem eventos.',
  },
  tooLarge: {
    en: 'This file is larger than the limit of {{megabytes}} MB. Export it in parts, or without photos.',
    es: 'Este archivo supera el límite de {{megabytes}} MB. Expórtalo por partes o sin fotos.',
    pt: 'Este arquivo passa do limite de {{megabytes}} MB. Exporte em partes ou sem fotos.',
  },
  tooManyRecords: {
    en: 'This file has more than the limit of {{records}} rows or events. Split it and import each part.',
    es: 'Este archivo supera el límite de {{records}} filas o eventos. Divídelo e importa cada parte.',
    pt: 'Este arquivo passa do limite de {{records}} linhas ou eventos. Divida-o e importe cada parte.',
  },
  archive: {
    en: 'This is an Excel workbook or a zip file. Save the sheet as CSV, or unzip the file, and choose that.',
    es: 'Es un libro de Excel o un archivo zip. Guarda la hoja como CSV, o descomprime el archivo, y elige el resultado.',
    pt: 'É um arquivo do Excel ou um zip. Salve a planilha como CSV, ou descompacte o arquivo, e escolha o resultado.',
  },
  backup: {
    en: 'This is a backup. Restore it from Backup, in Settings.',
    es: 'Es una copia de seguridad. Restáurala desde Copia de seguridad, en Ajustes.',
    pt: 'É um backup. Restaure-o em Backup, nos Ajustes.',
  },
  unknownKind: {
    en: 'This is not a CSV, vCard or calendar file, or its text encoding is unknown. From a spreadsheet, save it as CSV UTF-8.',
    es: 'No es un archivo CSV, vCard ni de calendario, o su codificación es desconocida. Desde una hoja de cálculo, guárdalo como CSV UTF-8.',
    pt: 'Não é um arquivo CSV, vCard ou de calendário, ou a codificação é desconhecida. Na planilha, salve como CSV UTF-8.',
  },
  openQuote: {
    en: 'Row {{where}} has a quote mark (") that is not closed. Remove it and choose the file again.',
    es: 'La fila {{where}} tiene unas comillas (") sin cerrar. Quítalas y vuelve a elegir el archivo.',
    pt: 'A linha {{where}} tem aspas (") sem fechar. Tire-as e escolha o arquivo de novo.',
  },
  cutShort: {
    en: 'This file is incomplete: its end is missing. Export or download it again.',
    es: 'Este archivo está incompleto: le falta el final. Expórtalo o descárgalo otra vez.',
    pt: 'Este arquivo está incompleto: falta o final. Exporte ou baixe de novo.',
  },
  wrongEncoding: {
    en: 'The file’s text encoding garbles names such as “{{where}}”. Check them, then save the sheet as CSV UTF-8.',
    es: 'La codificación del archivo estropea nombres como «{{where}}». Revísalos y guarda la hoja como CSV UTF-8.',
    pt: 'A codificação do arquivo estraga nomes como “{{where}}”. Confira-os e salve a planilha como CSV UTF-8.',
  },
  nothingComing: {
    en: 'This calendar has no events from today to a year ahead. Past events are not imported.',
    es: 'Este calendario no tiene eventos de hoy a un año. Los eventos pasados no se importan.',
    pt: 'Este calendário não tem eventos de hoje até daqui a um ano. Eventos passados não são importados.',
  },
  notRead: {
    en: 'The file could not be read. Save it to this phone and choose it again.',
    es: 'No se ha podido leer el archivo. Guárdalo en este teléfono y vuelve a elegirlo.',
    pt: 'Não foi possível ler o arquivo. Salve-o neste celular e escolha de novo.',
  },

  noName: {
    en: 'A client needs a name.',
    es: 'Un cliente necesita un nombre.',
    pt: 'Um cliente precisa de nome.',
  },
  garbled: {
    en: 'Some letters were garbled by a wrong text encoding.',
    es: 'Algunas letras se han estropeado por una codificación errónea.',
    pt: 'Algumas letras foram corrompidas por uma codificação errada.',
  },
  exponent: {
    en: 'Excel shortened the phone to {{number}}. Format that column as a number with no decimals and save again.',
    es: 'Excel abrevió el teléfono a {{number}}. Da a esa columna formato de número sin decimales y guarda de nuevo.',
    pt: 'O Excel abreviou o telefone para {{number}}. Formate a coluna como número sem decimais e salve de novo.',
  },
  unreadPhone: {
    en: '{{number}} is not a valid phone, so it goes in the notes.',
    es: '{{number}} no es un teléfono válido, así que va a las notas.',
    pt: '{{number}} não é um telefone válido, então vai para as observações.',
  },
  clipped: {
    en: 'The name or notes are too long and will be shortened.',
    es: 'El nombre o las notas son demasiado largos y se acortarán.',
    pt: 'O nome ou as observações são longos demais e serão encurtados.',
  },
  badEvent: {
    en: 'Its date, time zone or repeat could not be read.',
    es: 'No se ha podido leer su fecha, zona horaria o repetición.',
    pt: 'Não foi possível ler a data, o fuso ou a repetição.',
  },
  whichClient: {
    en: 'It is not clear which client this is, so the title goes in the notes.',
    es: 'No está claro qué cliente es, así que el título va a las notas.',
    pt: 'Não dá para saber qual é o cliente, então o título vai para as observações.',
  },
  noRoom: {
    en: 'The free plan has no room for this client, so the title goes in the notes.',
    es: 'Este cliente no cabe en el plan gratuito, así que el título va a las notas.',
    pt: 'Este cliente não cabe no plano grátis, então o título vai para as observações.',
  },
  clash: {
    en: 'Overlaps another appointment.',
    es: 'Se solapa con otra cita.',
    pt: 'Conflita com outro agendamento.',
  },
});

export const explainFault = (
  { code, where }: FileFault,
  t: Translate<typeof importFaultText>,
  format: Pick<Format, 'number'>,
): string => t(code, { where, megabytes: MAX_FILE_MB, records: format.number(MAX_RECORDS) });
