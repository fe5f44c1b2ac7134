import { catalogue } from '../catalogue';

export const agendaText = catalogue({
  previousDay: { en: 'Previous day', es: 'Día anterior', pt: 'Dia anterior' },
  nextDay: { en: 'Next day', es: 'Día siguiente', pt: 'Próximo dia' },
  goToDay: { en: 'Go to a day', es: 'Ir a un día', pt: 'Ir para um dia' },
  backToToday: { en: 'Back to today', es: 'Volver a hoy', pt: 'Voltar a hoje' },
  takenSoFar: { en: '{{amount}} taken', es: '{{amount}} en caja', pt: '{{amount}} em caixa' },
  percentFull: { en: '{{percent}}% full', es: '{{percent}} % ocupado', pt: '{{percent}}% ocupado' },
  nothingThisDay: {
    en: 'No appointments this day',
    es: 'No hay citas este día',
    pt: 'Nenhum agendamento neste dia',
  },
  closedThisDay: {
    en: 'You are closed, but you can still book.',
    es: 'Está cerrado, pero puedes dar cita igualmente.',
    pt: 'Está fechado, mas você ainda pode agendar.',
  },
  free: { en: 'Free', es: 'Libre', pt: 'Livre' },
  allDay: { en: 'All day', es: 'Todo el día', pt: 'O dia todo' },
  fromDayBefore: { en: 'From the day before', es: 'Del día anterior', pt: 'Do dia anterior' },
  showTimeline: { en: 'Show the timeline', es: 'Ver por columnas', pt: 'Ver em colunas' },
  showList: { en: 'Show the list', es: 'Ver la lista', pt: 'Ver a lista' },
  everyone: { en: 'All', es: 'Todos', pt: 'Todos' },
  moreForDay: { en: 'More for this day', es: 'Más opciones del día', pt: 'Mais opções do dia' },
  daySheet: { en: 'Day sheet', es: 'Hoja del día', pt: 'Resumo do dia' },

  select: { en: 'Select', es: 'Seleccionar', pt: 'Selecionar' },
  selectAll: { en: 'Select all', es: 'Todas', pt: 'Todos' },
  stopSelecting: { en: 'Stop selecting', es: 'Dejar de seleccionar', pt: 'Sair da seleção' },
  selected: {
    en: ['{{count}} selected', '{{count}} selected'],
    es: ['{{count}} seleccionada', '{{count}} seleccionadas'],
    pt: ['{{count}} selecionado', '{{count}} selecionados'],
  },
  cancelThese: {
    en: ['Cancel {{count}} appointment?', 'Cancel {{count}} appointments?'],
    es: ['¿Cancelar {{count}} cita?', '¿Cancelar {{count}} citas?'],
    pt: ['Cancelar {{count}} agendamento?', 'Cancelar {{count}} agendamentos?'],
  },
  yesCancel: { en: 'Yes, cancel', es: 'Sí, cancelar', pt: 'Sim, cancelar' },

  seatNow: {
    en: 'Seat a walk-in now',
    es: 'Atender ahora sin cita',
    pt: 'Atender um avulso agora',
  },

  runningLate: { en: 'Running late', es: 'Voy con retraso', pt: 'Estou atrasado' },
  nobodyWaits: {
    en: 'A gap absorbs it: nobody moves',
    es: 'Cabe en un hueco: nadie se mueve',
    pt: 'Cabe em um horário vago: ninguém muda',
  },

  closeDay: { en: 'Close day', es: 'Cerrar el día', pt: 'Fechar o dia' },
  takings: { en: 'Takings', es: 'Caja', pt: 'Caixa' },
  pickNoShows: {
    en: 'Tick anyone who did not come',
    es: 'Marca a quien no vino',
    pt: 'Marque quem faltou',
  },
  noMethod: { en: 'No method recorded', es: 'Sin forma de pago', pt: 'Sem forma de pagamento' },
  plusTips: {
    en: 'plus {{amount}} in tips',
    es: 'más {{amount}} de propinas',
    pt: 'mais {{amount}} em gorjetas',
  },
  markCountDone: {
    en: ['Mark {{count}} done', 'Mark {{count}} done'],
    es: ['Marcar {{count}} hecha', 'Marcar {{count}} hechas'],
    pt: ['Concluir {{count}}', 'Concluir {{count}}'],
  },
  dayClosed: {
    en: 'Day closed at {{amount}}',
    es: 'Día cerrado con {{amount}}',
    pt: 'Dia fechado com {{amount}}',
  },

  tipAgenda: {
    en: 'This is your day. Swipe for the next one, tap a free time to book it, and hold a row to select several.',
    es: 'Este es tu día. Desliza para ver el siguiente, toca un hueco para dar cita y mantén una fila para elegir varias.',
    pt: 'Este é o seu dia. Deslize para ver o próximo, toque em um horário livre para agendar e segure uma linha para escolher várias.',
  },
  tipVoice: {
    en: 'Hands full? Tap the microphone and say “Pedro tomorrow at 10, cut”.',
    es: '¿Manos ocupadas? Toca el micrófono y di «Pedro mañana a las 10, corte».',
    pt: 'Mãos ocupadas? Toque no microfone e diga “Pedro amanhã às 10, corte”.',
  },
  tipClients: {
    en: 'Your clients live here, with their notes and visits. Bring them in from your contacts.',
    es: 'Aquí están tus clientes, con sus notas y visitas. Tráelos desde tus contactos.',
    pt: 'Aqui ficam seus clientes, com observações e visitas. Traga-os dos seus contatos.',
  },
  next: { en: 'Next', es: 'Siguiente', pt: 'Próxima' },
  gotIt: { en: 'Got it', es: 'Entendido', pt: 'Entendi' },
});
