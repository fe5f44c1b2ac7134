import { catalogue } from '../catalogue';

export const waitlistText = catalogue({
  waitlist: { en: 'Waitlist', es: 'Lista de espera', pt: 'Lista de espera' },
  addToWaitlist: { en: 'Add to waitlist', es: 'Poner en espera', pt: 'Pôr na lista de espera' },
  waitingCount: {
    en: '{{number}} waiting',
    es: '{{number}} en espera',
    pt: '{{number}} na espera',
  },
  isWaiting: {
    en: '{{name}} is on the waitlist',
    es: '{{name}} está en la lista de espera',
    pt: '{{name}} está na lista de espera',
  },
  nobodyWaiting: { en: 'Nobody is waiting', es: 'No hay nadie en espera', pt: 'Ninguém na espera' },
  waitlistHint: {
    en: 'Add a client you could not fit in. When a time comes free for them, the agenda says so.',
    es: 'Añade a quien se quedó sin hueco. Cuando se libere una hora, la agenda te avisa.',
    pt: 'Adicione quem ficou sem horário. Quando abrir uma vaga, a agenda avisa.',
  },

  otherDay: { en: 'Other day', es: 'Otro día', pt: 'Outro dia' },
  chooseADay: {
    en: 'Choose a day and part of day that are still ahead.',
    es: 'Elige un día y una franja que no hayan pasado.',
    pt: 'Escolha um dia e um período que ainda não passaram.',
  },
  partOfDay: { en: 'Part of day', es: 'Franja', pt: 'Período' },
  any: { en: 'Any', es: 'Cualquier hora', pt: 'Qualquer hora' },
  morning: { en: 'Morning', es: 'Por la mañana', pt: 'De manhã' },
  afternoon: { en: 'Afternoon', es: 'Por la tarde', pt: 'À tarde' },
  evening: { en: 'Evening', es: 'A última hora', pt: 'Fim do dia' },
  alreadyFree: {
    en: 'Already free: {{when}}',
    es: 'Ya hay hueco: {{when}}',
    pt: 'Já tem vaga: {{when}}',
  },

  nowFits: {
    en: '{{name}} is waiting and now fits: {{when}}',
    es: '{{name}} está en espera y ya tiene hueco: {{when}}',
    pt: '{{name}} está na espera e abriu uma vaga: {{when}}',
  },
  moreFit: { en: 'See {{number}} more', es: 'Ver {{number}} más', pt: 'Ver mais {{number}}' },
  dismiss: { en: 'Dismiss', es: 'Descartar', pt: 'Dispensar' },
  fitsNow: { en: 'Fits now', es: 'Ya tienen hueco', pt: 'Com vaga' },
  stillWaiting: { en: 'Nothing free yet', es: 'Aún sin hueco', pt: 'Ainda sem vaga' },
  message: { en: 'Message', es: 'Escribir', pt: 'Avisar' },
  book: { en: 'Book', es: 'Reservar', pt: 'Agendar' },
  bookName: {
    en: 'Book {{name}}: {{when}}',
    es: 'Reservar para {{name}}: {{when}}',
    pt: 'Agendar {{name}}: {{when}}',
  },
  cameFree: {
    en: [
      'Hi {{name}}, a time has come free at {{shop}}:\n{{times}}\nWould you like it?',
      'Hi {{name}}, some times have come free at {{shop}}:\n{{times}}\nWould you like one?',
    ],
    es: [
      'Hola, {{name}}. Ha quedado una hora libre en {{shop}}:\n{{times}}\n¿La quieres?',
      'Hola, {{name}}. Han quedado horas libres en {{shop}}:\n{{times}}\n¿Quieres alguna?',
    ],
    pt: [
      'Oi, {{name}}! {{shop}} por aqui. Abriu um horário:\n{{times}}\nVocê quer?',
      'Oi, {{name}}! {{shop}} por aqui. Abriram horários:\n{{times}}\nVocê quer algum?',
    ],
  },
});
