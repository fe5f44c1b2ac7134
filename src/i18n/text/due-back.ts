import { catalogue } from '../catalogue';

export const dueBackText = catalogue({
  dueBack: { en: 'Due back', es: 'Les toca volver', pt: 'Hora de voltar' },
  whoIsDue: {
    en: 'Regulars who are overdue and have nothing booked, by what they spent in the last year.',
    es: 'Habituales que ya tardan y no tienen cita, según lo que gastaron en el último año.',
    pt: 'Clientes fiéis que já deviam ter voltado e não agendaram, pelo que gastaram no último ano.',
  },
  nobodyDue: {
    en: 'Nobody is due back',
    es: 'A nadie le toca volver',
    pt: 'Ninguém está demorando a voltar',
  },
  nobodyDueHint: {
    en: 'After three visits marked done, a client shows here when they stay away longer than usual.',
    es: 'Tras tres citas hechas, un cliente aparece aquí cuando tarda más de lo normal en volver.',
    pt: 'Depois de três visitas concluídas, o cliente aparece aqui quando demora mais que o normal.',
  },
  drifted: { en: 'Away a long time', es: 'Hace mucho que no vienen', pt: 'Sumidos há muito tempo' },
  overdue: { en: '{{span}} overdue', es: '{{span}} de retraso', pt: '{{span}} de atraso' },
  days: {
    en: ['{{count}} day', '{{count}} days'],
    es: ['{{count}} día', '{{count}} días'],
    pt: ['{{count}} dia', '{{count}} dias'],
  },
  weeks: {
    en: ['{{count}} week', '{{count}} weeks'],
    es: ['{{count}} semana', '{{count}} semanas'],
    pt: ['{{count}} semana', '{{count}} semanas'],
  },
  months: {
    en: ['{{count}} month', '{{count}} months'],
    es: ['{{count}} mes', '{{count}} meses'],
    pt: ['{{count}} mês', '{{count}} meses'],
  },
  habit: {
    en: 'Usually comes every {{span}}\nLast visit: {{date}}',
    es: 'Suele venir cada {{span}}\nÚltima visita: {{date}}',
    pt: 'Costuma vir a cada {{span}}\nÚltima visita: {{date}}',
  },
  messaged: {
    en: '{{name}} is marked as messaged',
    es: 'Anotado: has escrito a {{name}}',
    pt: 'Anotado: você escreveu para {{name}}',
  },
  sendTimes: { en: 'Send message', es: 'Enviar mensaje', pt: 'Enviar mensagem' },
  orBook: { en: 'Book one now', es: 'Reservar ya', pt: 'Agendar agora' },
  snoozeFor: { en: 'Snooze for', es: 'Posponer durante', pt: 'Adiar por' },
  snoozed: {
    en: '{{name}} is snoozed until {{date}}',
    es: '{{name}} no aparecerá hasta el {{date}}',
    pt: '{{name}} fica fora da lista até {{date}}',
  },
  profile: { en: 'Profile', es: 'Ficha', pt: 'Ficha' },

  invitation: {
    en: 'Hi {{name}}, it’s {{shop}}. Ready for your next visit?',
    es: 'Hola, {{name}}. Te escribimos de {{shop}}. ¿Reservamos tu próxima cita?',
    pt: 'Oi, {{name}}! {{shop}} por aqui. Vamos marcar a próxima visita?',
  },
  freeFor: {
    en: 'These times are free for your {{service}}:',
    es: 'Hay hueco para {{service}}:',
    pt: 'Temos vaga para {{service}}:',
  },
  freeWith: {
    en: 'These times are free for your {{service}} with {{barber}}:',
    es: 'Hay hueco para {{service}} con {{barber}}:',
    pt: 'Temos vaga para {{service}} com {{barber}}:',
  },
  pickOne: {
    en: 'Reply with the one that suits you.',
    es: 'Dinos qué hora te va mejor.',
    pt: 'É só responder qual fica melhor.',
  },
  nameADay: {
    en: 'Tell us a day that suits you.',
    es: 'Dinos qué día te va bien.',
    pt: 'É só dizer que dia fica bom.',
  },
});
