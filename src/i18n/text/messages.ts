import { catalogue } from '../catalogue';

export const messageText = catalogue({
  // These four are templates, with the same tokens as the owner's own.
  reminder: {
    en: 'Hi {name}, just a reminder of your {service} on {date} at {time}. See you then!',
    es: 'Hola, {name}. Te recordamos que tienes {service} el {date} a las {time}. ¡Te esperamos!',
    pt: 'Oi, {name}! Só para lembrar: você tem {service} {date}, às {time}. Até lá!',
  },
  moved: {
    en: 'Hi {name}, your appointment has moved to {date} at {time}. Does that work for you?',
    es: 'Hola, {name}. Tu cita pasa al {date} a las {time}. ¿Te va bien?',
    pt: 'Oi, {name}! Seu horário mudou para {date}, às {time}. Fica bom para você?',
  },
  cancelled: {
    en: 'Hi {name}, your appointment on {date} at {time} is cancelled. Reply here to book another time.',
    es: 'Hola, {name}. Tu cita del {date} a las {time} queda cancelada. Escríbenos para buscar otra hora.',
    pt: 'Oi, {name}! Seu horário de {date}, às {time}, foi cancelado. Responda aqui para marcar outro.',
  },
  late: {
    en: 'Hi {name}, we are running late, so your appointment now starts at {time}. Sorry for the wait!',
    es: 'Hola, {name}. Vamos con retraso y tu cita empezará a las {time}. ¡Perdona la espera!',
    pt: 'Oi, {name}! Estamos atrasados e seu horário passou para as {time}. Desculpe a espera!',
  },
  // Fills {service} when none is booked.
  visit: { en: 'appointment', es: 'cita', pt: 'horário' },
  standard: { en: 'Standard', es: 'Estándar', pt: 'Padrão' },

  whatsapp: { en: 'WhatsApp', es: 'WhatsApp', pt: 'WhatsApp' },
  sms: { en: 'SMS', es: 'SMS', pt: 'SMS' },
  telegram: { en: 'Telegram', es: 'Telegram', pt: 'Telegram' },

  tellClients: {
    en: ['Tell client', 'Tell clients'],
    es: ['Avisar al cliente', 'Avisar a los clientes'],
    pt: ['Avisar cliente', 'Avisar clientes'],
  },
  phoneNeeded: {
    en: '{{name}} has no number yet. Save one and the chat opens.',
    es: '{{name}} aún no tiene número. Guárdalo y se abrirá el chat.',
    pt: '{{name}} ainda não tem número. Salve um para abrir a conversa.',
  },
  appMissing: {
    en: '{{app}} could not be opened on this phone.',
    es: 'No se ha podido abrir {{app}} en este teléfono.',
    pt: 'Não foi possível abrir o {{app}} neste celular.',
  },
  wasSent: { en: 'Sent?', es: '¿Enviado?', pt: 'Enviou?' },
  yesSent: { en: 'Yes, sent', es: 'Sí, enviado', pt: 'Sim, enviei' },
  notSent: { en: 'Not sent', es: 'No enviado', pt: 'Não enviei' },
  phoneRefused: {
    en: 'The phone could not do that. Please try again.',
    es: 'El teléfono no ha podido hacerlo. Inténtalo de nuevo.',
    pt: 'O celular não conseguiu fazer isso. Tente de novo.',
  },

  remindTomorrow: {
    en: "Remind tomorrow's clients",
    es: 'Recordar las citas de mañana',
    pt: 'Lembrar clientes de amanhã',
  },
  remindClients: { en: 'Remind clients', es: 'Recordar las citas', pt: 'Lembrar clientes' },
  resume: {
    en: ['{{count}} message to send', '{{count}} messages to send'],
    es: ['{{count}} mensaje por enviar', '{{count}} mensajes por enviar'],
    pt: ['{{count}} mensagem para enviar', '{{count}} mensagens para enviar'],
  },
});
