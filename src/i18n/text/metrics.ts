import { catalogue } from '../catalogue';

export const metricsText = catalogue({
  month: { en: 'Month', es: 'Mes', pt: 'Mês' },
  quarter: { en: 'Quarter', es: 'Trimestre', pt: 'Trimestre' },
  year: { en: 'Year', es: 'Año', pt: 'Ano' },
  quarterOf: {
    en: 'Q{{quarter}} {{year}}',
    es: 'T{{quarter}} de {{year}}',
    pt: '{{quarter}}º tri. de {{year}}',
  },
  previousPeriod: { en: 'Previous period', es: 'Periodo anterior', pt: 'Período anterior' },
  nextPeriod: { en: 'Next period', es: 'Periodo siguiente', pt: 'Próximo período' },
  percent: { en: '{{value}}%', es: '{{value}}\u00a0%', pt: '{{value}}%' },

  revenue: { en: 'Revenue', es: 'Ingresos', pt: 'Faturamento' },
  soFar: { en: '{{what}} so far', es: '{{what}} hasta ahora', pt: '{{what}} até agora' },
  against: { en: 'vs {{period}}', es: 'vs. {{period}}', pt: 'vs. {{period}}' },
  chart: { en: 'Revenue chart', es: 'Gráfico de ingresos', pt: 'Gráfico de faturamento' },
  topServices: { en: 'Top services', es: 'Servicios más pedidos', pt: 'Serviços mais pedidos' },
  topClients: { en: 'Top clients', es: 'Mejores clientes', pt: 'Melhores clientes' },
  doneCount: {
    en: ['{{number}} appointment', '{{number}} appointments'],
    es: ['{{number}} cita', '{{number}} citas'],
    pt: ['{{number}} agendamento', '{{number}} agendamentos'],
  },
  timesCount: {
    en: ['{{number}} time', '{{number}} times'],
    es: ['{{number}} vez', '{{number}} veces'],
    pt: ['{{number}} vez', '{{number}} vezes'],
  },
  visitCount: {
    en: ['{{number}} visit', '{{number}} visits'],
    es: ['{{number}} visita', '{{number}} visitas'],
    pt: ['{{number}} visita', '{{number}} visitas'],
  },
  nothingDone: {
    en: 'No completed appointments in this period.',
    es: 'No hay citas hechas en este periodo.',
    pt: 'Nenhum agendamento concluído neste período.',
  },
  nothingDoneHint: {
    en: 'An appointment counts here once you mark it done.',
    es: 'Una cita cuenta aquí cuando la marcas como hecha.',
    pt: 'Um agendamento entra na conta quando você o conclui.',
  },
  openAgenda: { en: 'Open the agenda', es: 'Abrir la agenda', pt: 'Abrir a agenda' },

  closerLook: { en: 'A closer look', es: 'Más de cerca', pt: 'Mais de perto' },
  averageTicket: { en: 'Average ticket', es: 'Ticket medio', pt: 'Ticket médio' },
  withoutTips: { en: 'Without tips', es: 'Sin propinas', pt: 'Sem gorjetas' },
  noShowRate: { en: 'No-show rate', es: 'Tasa de plantones', pt: 'Taxa de faltas' },
  hoursBooked: { en: 'Open hours booked', es: 'Horario ocupado', pt: 'Expediente ocupado' },
  partOf: { en: '{{part}} of {{whole}}', es: '{{part}} de {{whole}}', pt: '{{part}} de {{whole}}' },
  newClients: { en: 'New clients', es: 'Clientes nuevos', pt: 'Clientes novos' },
  returningCount: {
    en: ['{{number}} returning', '{{number}} returning'],
    es: ['{{number}} que repite', '{{number}} que repiten'],
    pt: ['{{number}} recorrente', '{{number}} recorrentes'],
  },

  unmarked: { en: 'Still unmarked', es: 'Sin marcar', pt: 'Em aberto' },
  unmarkedCount: {
    en: ['{{count}} past appointment unmarked', '{{count}} past appointments unmarked'],
    es: ['{{count}} cita pasada sin marcar', '{{count}} citas pasadas sin marcar'],
    pt: ['{{count}} agendamento em aberto', '{{count}} agendamentos em aberto'],
  },
  markAllDone: {
    en: ['Mark it done', 'Mark all {{count}} done'],
    es: ['Marcarla como hecha', 'Marcar las {{count}} como hechas'],
    pt: ['Concluir', 'Concluir os {{count}}'],
  },
  markedDone: {
    en: ['{{count}} marked done', '{{count}} marked done'],
    es: ['{{count}} marcada como hecha', '{{count}} marcadas como hechas'],
    pt: ['{{count}} concluído', '{{count}} concluídos'],
  },
  allMarked: { en: 'Everything is marked', es: 'Todo está marcado', pt: 'Nada em aberto' },
  backToMetrics: { en: 'Back to Metrics', es: 'Volver a Métricas', pt: 'Voltar às Métricas' },

  payday: { en: 'Payday', es: 'Liquidación', pt: 'Acerto' },
  commission: { en: 'Commission', es: 'Comisión', pt: 'Comissão' },
  noRate: {
    en: 'No rate on {{amount}}',
    es: 'Sin comisión sobre {{amount}}',
    pt: 'Sem comissão sobre {{amount}}',
  },
  tipOf: { en: '{{amount}} tip', es: '{{amount}} de propina', pt: '{{amount}} de gorjeta' },
  due: { en: 'Amount due', es: 'A pagar', pt: 'A pagar' },
  totalDue: { en: 'Total due', es: 'Total a pagar', pt: 'Total a pagar' },
  rounding: {
    en: 'Commission is rounded to the nearest cent on each appointment, half a cent up, at the rate the barber had when it was marked done.',
    es: 'La comisión se redondea al céntimo en cada cita, medio céntimo hacia arriba, con el porcentaje que tenía el barbero al marcarla como hecha.',
    pt: 'A comissão é arredondada ao centavo em cada agendamento, meio centavo para cima, com a porcentagem que o barbeiro tinha ao concluí-lo.',
  },
  setRates: {
    en: 'Commission rates',
    es: 'Porcentajes de comisión',
    pt: 'Porcentagens de comissão',
  },
  shareText: { en: 'Share as text', es: 'Enviar texto', pt: 'Enviar texto' },
  shareCsv: { en: 'Share as CSV', es: 'Enviar CSV', pt: 'Enviar CSV' },
});
