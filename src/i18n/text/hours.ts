import { catalogue } from '../catalogue';

export const hoursText = catalogue({
  workingHours: { en: 'Working hours', es: 'Horario', pt: 'Expediente' },
  wholeShop: { en: 'Whole shop', es: 'Toda la barbería', pt: 'Toda a barbearia' },
  ownHours: { en: 'Has their own hours', es: 'Tiene su propio horario', pt: 'Tem horário próprio' },
  followsShop: {
    en: 'Otherwise follows the shop’s.',
    es: 'Si no, sigue el de la barbería.',
    pt: 'Senão, segue o da barbearia.',
  },
  open: { en: 'Open', es: 'Abierto', pt: 'Aberto' },
  opens: { en: 'Opens', es: 'Abre', pt: 'Abre' },
  closes: { en: 'Closes', es: 'Cierra', pt: 'Fecha' },
  break: { en: 'Break', es: 'Descanso', pt: 'Intervalo' },
  breakStarts: { en: 'Break starts', es: 'Inicio del descanso', pt: 'Início do intervalo' },
  breakEnds: { en: 'Break ends', es: 'Fin del descanso', pt: 'Fim do intervalo' },
  addBreak: { en: 'Add a break', es: 'Añadir un descanso', pt: 'Adicionar intervalo' },
  removeBreak: {
    en: 'Remove this break',
    es: 'Quitar este descanso',
    pt: 'Remover este intervalo',
  },
  sameOn: { en: 'Use the same on', es: 'Aplicar también a', pt: 'Usar também em' },
  slotStep: { en: 'Slot step', es: 'Intervalo entre horas', pt: 'Intervalo entre horários' },
  slotStepHint: {
    en: 'Free times are offered this far apart.',
    es: 'Las horas libres se ofrecen con esta separación.',
    pt: 'Os horários livres são oferecidos com este espaçamento.',
  },

  exceptions: {
    en: 'Time off and extra days',
    es: 'Ausencias y días extra',
    pt: 'Folgas e dias extras',
  },
  noExceptions: { en: 'Nothing planned', es: 'Nada previsto', pt: 'Nada programado' },
  exceptionsHint: {
    en: 'Block an hour or a holiday, or open on a day you are usually closed.',
    es: 'Bloquea una hora o unas vacaciones, o abre un día que sueles cerrar.',
    pt: 'Bloqueie uma hora ou as férias, ou abra em um dia em que costuma fechar.',
  },
  extraOpening: { en: 'Extra opening', es: 'Apertura extra', pt: 'Horário extra' },
  firstDay: { en: 'First day', es: 'Primer día', pt: 'Primeiro dia' },
  lastDay: { en: 'Last day', es: 'Último día', pt: 'Último dia' },
  reason: { en: 'Reason (optional)', es: 'Motivo (opcional)', pt: 'Motivo (opcional)' },
  stillBooked: {
    en: [
      '{{count}} appointment falls in this time. It stays booked until you move it.',
      '{{count}} appointments fall in this time. They stay booked until you move them.',
    ],
    es: [
      'Hay {{count}} cita en este tramo. Sigue en pie hasta que la muevas.',
      'Hay {{count}} citas en este tramo. Siguen en pie hasta que las muevas.',
    ],
    pt: [
      'Há {{count}} agendamento neste período. Ele continua marcado até você remarcar.',
      'Há {{count}} agendamentos neste período. Eles continuam marcados até você remarcar.',
    ],
  },
});
