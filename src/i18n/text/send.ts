import { catalogue } from '../catalogue';

export const sendText = catalogue({
  title: { en: 'Send messages', es: 'Mensajes', pt: 'Mensagens' },
  position: {
    en: '{{number}} of {{total}}',
    es: '{{number}} de {{total}}',
    pt: '{{number}} de {{total}}',
  },
  reminder: { en: 'Reminder', es: 'Recordatorio', pt: 'Lembrete' },
  moved: { en: 'New time', es: 'Nueva hora', pt: 'Novo horário' },
  late: { en: 'Running late', es: 'Retraso', pt: 'Atraso' },
  cancelled: { en: 'Cancellation', es: 'Cancelación', pt: 'Cancelamento' },
  alsoMoved: {
    en: 'Other new times:\n{{times}}',
    es: 'Otras citas con nueva hora:\n{{times}}',
    pt: 'Outros horários novos:\n{{times}}',
  },
  alsoCancelled: {
    en: 'Also cancelled:\n{{times}}',
    es: 'También cancelamos:\n{{times}}',
    pt: 'Também cancelamos:\n{{times}}',
  },
  template: { en: 'Template', es: 'Plantilla', pt: 'Modelo' },
  next: { en: 'Up next', es: 'Después', pt: 'A seguir' },
  more: { en: 'and {{number}} more', es: 'y {{number}} más', pt: 'e mais {{number}}' },
  skipAll: { en: 'Skip all', es: 'Omitir todos', pt: 'Pular todas' },
  skipped: {
    en: ['Message skipped', '{{count}} messages skipped'],
    es: ['Mensaje omitido', '{{count}} mensajes omitidos'],
    pt: ['Mensagem pulada', '{{count}} mensagens puladas'],
  },
  finished: {
    en: 'Nothing left to send',
    es: 'No queda nada por enviar',
    pt: 'Nada mais para enviar',
  },
  finishedHint: {
    en: 'You can remind a day’s clients from the agenda at any time.',
    es: 'Puedes recordar las citas de un día desde la agenda cuando quieras.',
    pt: 'Você pode lembrar os clientes de um dia pela agenda quando quiser.',
  },
  sentCount: {
    en: ['You wrote to {{count}} client.', 'You wrote to {{count}} clients.'],
    es: ['Has escrito a {{count}} cliente.', 'Has escrito a {{count}} clientes.'],
    pt: ['Você escreveu para {{count}} cliente.', 'Você escreveu para {{count}} clientes.'],
  },
});
