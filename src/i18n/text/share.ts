import { catalogue } from '../catalogue';

export const shareText = catalogue({
  title: { en: 'Share & Requests', es: 'Enlace y solicitudes', pt: 'Link e pedidos' },
  defaultRequest: {
    en: "Hi, I'd like to book an appointment.",
    es: 'Hola, quiero pedir una cita.',
    pt: 'Olá, quero marcar um horário.',
  },
  askPhone: { en: 'Get your booking QR code', es: 'Consigue tu código QR', pt: 'Crie seu QR code' },
  askPhoneHint: {
    en: 'Clients scan it, and {{app}} opens with a booking request to you already written.',
    es: 'Tus clientes lo escanean y se abre {{app}} con la solicitud de cita ya escrita.',
    pt: 'O cliente escaneia e o {{app}} abre com o pedido de horário já escrito.',
  },
  makeCode: { en: 'Show my QR code', es: 'Ver mi código QR', pt: 'Mostrar meu QR code' },
  qrCode: {
    en: 'QR code of your booking link',
    es: 'Código QR de tu enlace de citas',
    pt: 'QR code do seu link de agendamento',
  },
  shareLink: { en: 'Share link', es: 'Compartir', pt: 'Compartilhar' },
  copyLink: { en: 'Copy link', es: 'Copiar enlace', pt: 'Copiar link' },
  copied: { en: 'Link copied', es: 'Enlace copiado', pt: 'Link copiado' },
  printPoster: { en: 'Print poster', es: 'Imprimir cartel', pt: 'Imprimir cartaz' },
  requestText: { en: 'Request text', es: 'Texto de la solicitud', pt: 'Texto do pedido' },
  requestHint: {
    en: 'What clients find already written. Leave it empty for the standard text.',
    es: 'Lo que tus clientes encuentran ya escrito. Déjalo vacío para usar el texto estándar.',
    pt: 'O que o cliente já encontra escrito. Deixe vazio para usar o texto padrão.',
  },
  tooDense: {
    en: 'The request text is too long for a QR code that scans well. Shorten it.',
    es: 'El texto de la solicitud es demasiado largo para que el código QR se lea bien. Acórtalo.',
    pt: 'O texto do pedido é longo demais para o QR code ser lido bem. Encurte-o.',
  },
  posterHeadline: {
    en: 'Book your next visit',
    es: 'Pide tu próxima cita',
    pt: 'Marque seu próximo horário',
  },
  posterHint: {
    en: 'Point your camera at the code and send us the message.',
    es: 'Apunta con la cámara al código y envíanos el mensaje.',
    pt: 'Aponte a câmera para o código e envie a mensagem.',
  },

  sendFreeTimes: { en: 'Send free times', es: 'Enviar horas libres', pt: 'Enviar horários livres' },
  freeAt: {
    en: 'Free times at {{shop}}',
    es: 'Horas libres en {{shop}}',
    pt: 'Horários livres · {{shop}}',
  },
  nextDays: { en: '{{number}} days', es: '{{number}} días', pt: '{{number}} dias' },
  tooManyDays: {
    en: 'Choose at most {{number}} days.',
    es: 'Elige {{number}} días como máximo.',
    pt: 'Escolha no máximo {{number}} dias.',
  },
  pastDay: {
    en: 'Choose today or a later day.',
    es: 'Elige hoy o un día posterior.',
    pt: 'Escolha hoje ou um dia futuro.',
  },
  toFit: {
    en: 'For a service',
    es: 'Para un servicio',
    pt: 'Para um serviço',
  },
  outdated: {
    en: 'The free times have changed since you edited them.',
    es: 'Las horas libres han cambiado desde que las editaste.',
    pt: 'Os horários livres mudaram desde que você os editou.',
  },
  rewrite: {
    en: 'Use the current times',
    es: 'Usar las horas actuales',
    pt: 'Usar os horários atuais',
  },
  nothingFree: {
    en: 'No free times on these days',
    es: 'No hay horas libres estos días',
    pt: 'Nenhum horário livre nestes dias',
  },
  nextFreeDay: {
    en: 'Next free day: {{date}}',
    es: 'Próximo día con hueco: {{date}}',
    pt: 'Próximo dia com vaga: {{date}}',
  },
  showThatDay: { en: 'Use that day', es: 'Usar ese día', pt: 'Usar esse dia' },
  nothingAhead: {
    en: 'Nothing fits in the year after them either.',
    es: 'Tampoco hay hueco en todo el año siguiente.',
    pt: 'Também não há vaga em todo o ano seguinte.',
  },
  checkHours: { en: 'Check working hours', es: 'Revisar el horario', pt: 'Rever o expediente' },
  toClient: { en: 'Send to a client', es: 'A un cliente', pt: 'A um cliente' },
});
