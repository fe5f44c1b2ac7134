import { catalogue } from '../catalogue';

export const alertText = catalogue({
  listed: {
    en: ['{{count}} appointment tomorrow: {{list}}', '{{count}} appointments tomorrow: {{list}}'],
    es: ['{{count}} cita mañana: {{list}}', '{{count}} citas mañana: {{list}}'],
    pt: ['{{count}} agendamento amanhã: {{list}}', '{{count}} agendamentos amanhã: {{list}}'],
  },
  none: {
    en: 'No appointments tomorrow',
    es: 'Mañana no hay citas',
    pt: 'Nenhum agendamento amanhã',
  },
  lapsed: {
    en: 'Open the app to keep these alerts coming.',
    es: 'Abre la app para seguir recibiendo estos avisos.',
    pt: 'Abra o app para continuar recebendo estes avisos.',
  },

  nightlyAlert: { en: 'Nightly alert', es: 'Aviso nocturno', pt: 'Aviso noturno' },
  off: { en: 'Off', es: 'Desactivado', pt: 'Desativado' },
  alertsOn: { en: 'Alert me every night', es: 'Avisarme cada noche', pt: 'Avisar toda noite' },
  alertsOnHint: {
    en: 'A notification lists the next day’s appointments.',
    es: 'Una notificación con las citas del día siguiente.',
    pt: 'Uma notificação com os agendamentos do dia seguinte.',
  },
  hideNames: { en: 'Hide names', es: 'Ocultar nombres', pt: 'Ocultar nomes' },
  hideNamesHint: {
    en: 'Only times show on the lock screen.',
    es: 'En la pantalla de bloqueo solo se ven las horas.',
    pt: 'Só os horários aparecem na tela de bloqueio.',
  },
  nextAlert: { en: 'Next alert', es: 'Próximo aviso', pt: 'Próximo aviso' },

  askable: {
    en: 'Allow notifications to get tomorrow’s appointments every night.',
    es: 'Permite las notificaciones para recibir cada noche las citas de mañana.',
    pt: 'Permita as notificações para receber toda noite os agendamentos de amanhã.',
  },
  denied: {
    en: 'Notifications are off for this app, so the nightly alert cannot reach you.',
    es: 'Las notificaciones de esta app están desactivadas y el aviso nocturno no te llegará.',
    pt: 'As notificações deste app estão desativadas e o aviso noturno não vai chegar.',
  },
  failed: {
    en: 'The nightly alert could not be scheduled.',
    es: 'No se ha podido programar el aviso nocturno.',
    pt: 'Não foi possível programar o aviso noturno.',
  },
  allow: { en: 'Allow notifications', es: 'Permitir notificaciones', pt: 'Permitir notificações' },
});
