import { catalogue } from '../catalogue';

export const bookingText = catalogue({
  appointment: { en: 'Appointment', es: 'Cita', pt: 'Agendamento' },
  editAppointment: { en: 'Edit appointment', es: 'Editar cita', pt: 'Editar agendamento' },
  when: { en: 'When', es: 'Cuándo', pt: 'Quando' },
  findClient: {
    en: 'Client’s name or phone',
    es: 'Nombre o teléfono del cliente',
    pt: 'Nome ou telefone do cliente',
  },
  orWalkIn: {
    en: 'Leave it empty for a walk-in.',
    es: 'Déjalo vacío si viene sin cita.',
    pt: 'Deixe em branco para um cliente avulso.',
  },
  changeClient: { en: 'Change client', es: 'Cambiar de cliente', pt: 'Trocar de cliente' },
  lastVisit: {
    en: 'Last visit {{date}}',
    es: 'Última visita: {{date}}',
    pt: 'Última visita: {{date}}',
  },
  setUpServices: {
    en: 'Add your services',
    es: 'Añade tus servicios',
    pt: 'Cadastre seus serviços',
  },
  addService: { en: 'Add a service', es: 'Añadir un servicio', pt: 'Adicionar um serviço' },
  thisOneOnly: {
    en: 'Changes this appointment only.',
    es: 'Solo cambia esta cita.',
    pt: 'Altera só este agendamento.',
  },
  freeTimes: { en: 'Free times', es: 'Horas libres', pt: 'Horários livres' },
  noFreeTimes: {
    en: 'No free times this day',
    es: 'No hay horas libres este día',
    pt: 'Sem horários livres neste dia',
  },
  nextFree: { en: 'Next free: {{day}}', es: 'Próximo hueco: {{day}}', pt: 'Próxima vaga: {{day}}' },
  snug: { en: 'leaves no dead time', es: 'sin tiempo muerto', pt: 'sem tempo perdido' },
  inThePast: { en: 'In the past', es: 'Ya ha pasado', pt: 'No passado' },
  bookedFor: {
    en: 'Booked: {{client}}, {{time}}',
    es: 'Cita guardada: {{client}}, {{time}}',
    pt: 'Agendado: {{client}}, {{time}}',
  },
  bookedMany: {
    en: ['{{count}} appointment booked', '{{count}} appointments booked'],
    es: ['{{count}} cita guardada', '{{count}} citas guardadas'],
    pt: ['{{count}} agendamento salvo', '{{count}} agendamentos salvos'],
  },

  repeat: { en: 'Repeat', es: 'Repetir', pt: 'Repetir' },
  repeats: { en: 'Repeats', es: 'Se repite', pt: 'Recorrente' },
  noRepeat: { en: 'Don’t repeat', es: 'No repetir', pt: 'Não repetir' },
  weeksApart: {
    en: 'Weeks between visits',
    es: 'Semanas entre visitas',
    pt: 'Semanas entre as visitas',
  },
  everyWeeks: {
    en: ['Every week', 'Every {{count}} weeks'],
    es: ['Cada semana', 'Cada {{count}} semanas'],
    pt: ['Toda semana', 'A cada {{count}} semanas'],
  },
  ends: { en: 'Ends', es: 'Termina', pt: 'Termina' },
  afterCount: { en: 'After a number', es: 'Tras varias citas', pt: 'Após algumas vezes' },
  onDate: { en: 'On a date', es: 'En una fecha', pt: 'Em uma data' },
  howMany: { en: 'Appointments in all', es: 'Citas en total', pt: 'Total de agendamentos' },
  lastOn: { en: 'last on {{date}}', es: 'la última el {{date}}', pt: 'o último em {{date}}' },
  itRepeats: {
    en: 'This appointment repeats',
    es: 'Esta cita se repite',
    pt: 'Este agendamento se repete',
  },
  onlyThis: { en: 'Only this one', es: 'Solo esta', pt: 'Só este' },
  andFollowing: {
    en: ['This and the next one', 'This and the {{count}} following'],
    es: ['Esta y la siguiente', 'Esta y las {{count}} siguientes'],
    pt: ['Este e o próximo', 'Este e os {{count}} seguintes'],
  },

  move: { en: 'Move', es: 'Mover', pt: 'Mover' },
  shiftBy: { en: 'Shift by', es: 'Desplazar', pt: 'Deslocar' },
  plusDay: { en: '+1 day', es: '+1 día', pt: '+1 dia' },
  plusWeek: { en: '+1 week', es: '+1 semana', pt: '+1 semana' },
  moved: {
    en: ['Appointment moved', '{{count}} appointments moved'],
    es: ['Cita movida', '{{count}} citas movidas'],
    pt: ['Agendamento remarcado', '{{count}} agendamentos remarcados'],
  },
  markedMany: {
    en: '{{count}} appointments marked: {{status}}',
    es: '{{count}} citas marcadas como «{{status}}»',
    pt: '{{count}} agendamentos marcados como “{{status}}”',
  },

  howDidItGo: {
    en: 'This one is over. Mark done / no-show to keep your takings right.',
    es: 'Esta cita ya pasó. Marca si se hizo o si no vino para que cuadre la caja.',
    pt: 'Este horário já passou. Marque se foi concluído ou se houve falta para o caixa bater.',
  },
  markDone: { en: 'Mark done', es: 'Marcar hecha', pt: 'Concluir' },
  markNoShow: { en: 'Mark no-show', es: 'No vino', pt: 'Marcar falta' },
  markBooked: {
    en: 'Mark as booked again',
    es: 'Volver a dejarla reservada',
    pt: 'Voltar para agendado',
  },
  cancelAppointment: {
    en: 'Cancel appointment',
    es: 'Cancelar la cita',
    pt: 'Cancelar agendamento',
  },
  deleteAppointment: {
    en: 'Delete appointment',
    es: 'Eliminar la cita',
    pt: 'Excluir agendamento',
  },
  deleted: { en: 'Appointment deleted', es: 'Cita eliminada', pt: 'Agendamento excluído' },
  gone: {
    en: 'This appointment is no longer in the book',
    es: 'Esta cita ya no está en la agenda',
    pt: 'Este agendamento não está mais na agenda',
  },
  sendReminder: { en: 'Send reminder', es: 'Enviar recordatorio', pt: 'Enviar lembrete' },
  reminded: { en: 'Reminder sent', es: 'Recordatorio enviado', pt: 'Lembrete enviado' },
  addNote: { en: 'Add a note', es: 'Añadir una nota', pt: 'Adicionar observação' },
  tipsApart: {
    en: 'Tips are kept apart from revenue.',
    es: 'Las propinas no cuentan como ingresos.',
    pt: 'Gorjetas não entram no faturamento.',
  },

  bookAgain: { en: 'Book again', es: 'Volver a citar', pt: 'Agendar de novo' },
  inWeeks: {
    en: ['In 1 week', 'In {{count}} weeks'],
    es: ['Dentro de 1 semana', 'Dentro de {{count}} semanas'],
    pt: ['Daqui a 1 semana', 'Daqui a {{count}} semanas'],
  },
  usualRhythm: { en: 'their usual rhythm', es: 'su ritmo habitual', pt: 'o ritmo de costume' },
  bookOn: { en: 'Book {{when}}', es: 'Reservar: {{when}}', pt: 'Agendar: {{when}}' },
});
