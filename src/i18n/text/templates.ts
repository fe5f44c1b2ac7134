import { catalogue } from '../catalogue';

export const templateText = catalogue({
  messagingApp: { en: 'Messaging app', es: 'App de mensajería', pt: 'App de mensagens' },
  inUse: { en: 'Reminder in use', es: 'Recordatorio en uso', pt: 'Lembrete em uso' },
  newTemplate: { en: 'New template', es: 'Nueva plantilla', pt: 'Novo modelo' },
  editTemplate: { en: 'Edit {{name}}', es: 'Editar {{name}}', pt: 'Editar {{name}}' },
  numbered: { en: 'Reminder {{number}}', es: 'Recordatorio {{number}}', pt: 'Lembrete {{number}}' },
  service: { en: 'Service', es: 'Servicio', pt: 'Serviço' },
  insert: { en: 'Insert {{token}}', es: 'Insertar {{token}}', pt: 'Inserir {{token}}' },
  preview: { en: 'Preview', es: 'Vista previa', pt: 'Prévia' },
  sampleName: { en: 'Alex', es: 'Álex', pt: 'Alex' },
  unknownTokens: {
    en: [
      '{{tokens}} is not a token, so it would be sent as written. Tap one above instead.',
      '{{tokens}} are not tokens, so they would be sent as written. Tap those above instead.',
    ],
    es: [
      '{{tokens}} no es un campo y se enviaría tal cual. Toca uno de los de arriba.',
      '{{tokens}} no son campos y se enviarían tal cual. Toca los de arriba.',
    ],
    pt: [
      '{{tokens}} não é um campo e seria enviado assim mesmo. Toque em um dos campos acima.',
      '{{tokens}} não são campos e seriam enviados assim mesmo. Toque nos campos acima.',
    ],
  },
});
