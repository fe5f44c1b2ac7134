import { catalogue } from '../catalogue';

export const planText = catalogue({
  plan: { en: 'Plan', es: 'Plan', pt: 'Plano' },
  free: { en: 'Free', es: 'Gratis', pt: 'Grátis' },
  pro: { en: 'Pro', es: 'Pro', pt: 'Pro' },
  freePlan: { en: 'Free plan', es: 'Plan gratuito', pt: 'Plano grátis' },
  proPlan: { en: 'Pro plan', es: 'Plan Pro', pt: 'Plano Pro' },
  proTrial: { en: 'Pro trial', es: 'Prueba de Pro', pt: 'Teste do Pro' },

  freeDetail: {
    en: 'Yours for as long as you like.',
    es: 'Úsalo todo el tiempo que quieras.',
    pt: 'Use pelo tempo que quiser.',
  },
  paidDetail: {
    en: 'Your subscription is active.',
    es: 'Tu suscripción está activa.',
    pt: 'Sua assinatura está ativa.',
  },
  trialDetail: {
    en: ['{{count}} day left.', '{{count}} days left.'],
    es: ['Queda {{count}} día.', 'Quedan {{count}} días.'],
    pt: ['Falta {{count}} dia.', 'Faltam {{count}} dias.'],
  },
  trialEndedDetail: {
    en: 'Your free trial has ended. If you have subscribed, restore your purchase.',
    es: 'Tu prueba gratuita ha terminado. Si te has suscrito, restaura tu compra.',
    pt: 'Seu teste grátis terminou. Se você assinou, restaure sua compra.',
  },
  unverifiedDetail: {
    en: 'Pro is paused because it could not be checked for 7 days. Go online to get it back.',
    es: 'Pro está en pausa porque no se ha podido comprobar en 7 días. Conéctate para recuperarlo.',
    pt: 'O Pro está pausado porque não pôde ser verificado por 7 dias. Conecte-se para reativá-lo.',
  },
  overLimit: {
    en: 'Everything in your book stays, and you can still edit it. Only adding past a limit needs Pro.',
    es: 'Todo lo que tienes se conserva y puedes editarlo. Solo necesitas Pro para añadir por encima de un límite.',
    pt: 'Tudo o que você tem continua aqui e pode ser editado. O Pro só é necessário para adicionar além de um limite.',
  },
  noBilling: {
    en: 'Upgrades are unavailable in this build, so backups are free.',
    es: 'Esta versión no permite mejorar el plan, así que las copias de seguridad son gratis.',
    pt: 'Esta versão não permite assinar, por isso o backup é grátis.',
  },

  compared: { en: 'Plans compared', es: 'Comparación de planes', pt: 'Comparação dos planos' },
  tierRow: {
    en: '{{feature}}. Free: {{free}}. Pro: {{pro}}.',
    es: '{{feature}}. Gratis: {{free}}. Pro: {{pro}}.',
    pt: '{{feature}}. Grátis: {{free}}. Pro: {{pro}}.',
  },
  youHave: { en: 'You have {{number}}', es: 'Tienes {{number}}', pt: 'Você tem {{number}}' },
  unlimited: { en: 'Unlimited', es: 'Sin límite', pt: 'Sem limite' },
  included: { en: 'Included', es: 'Incluido', pt: 'Incluído' },
  notIncluded: { en: 'Not included', es: 'No incluido', pt: 'Não incluído' },
  noAds: { en: 'No ads', es: 'Sin anuncios', pt: 'Sem anúncios' },
  backup: {
    en: 'Backup to move to another phone',
    es: 'Copia para pasar a otro teléfono',
    pt: 'Backup para levar a outro celular',
  },
  appointments: {
    en: 'Unlimited appointments',
    es: 'Citas sin límite',
    pt: 'Agendamentos sem limite',
  },
  inBoth: {
    en: 'Both plans have voice booking, reminders, the booking link and QR code, free times, client profiles, metrics and the nightly alert.',
    es: 'Los dos planes incluyen citas por voz, recordatorios, el enlace y el código QR de reservas, horas libres, fichas de clientes, métricas y el aviso nocturno.',
    pt: 'Os dois planos têm agendamento por voz, lembretes, link e QR code de agendamento, horários livres, fichas de clientes, métricas e o aviso noturno.',
  },

  startTrial: {
    en: 'Start 7-day free trial',
    es: 'Probar 7 días gratis',
    pt: 'Testar grátis por 7 dias',
  },
  restore: { en: 'Restore purchases', es: 'Restaurar compras', pt: 'Restaurar compras' },
  waiting: {
    en: 'Contacting the store…',
    es: 'Conectando con la tienda…',
    pt: 'Conectando à loja…',
  },
  startTrialGranted: {
    en: 'Your free trial has started',
    es: 'Tu prueba gratuita ha empezado',
    pt: 'Seu teste grátis começou',
  },
  restoreGranted: { en: 'Purchase restored', es: 'Compra restaurada', pt: 'Compra restaurada' },
  startTrialRefused: {
    en: 'The store refused the trial. You are still on the free plan.',
    es: 'La tienda ha rechazado la prueba. Sigues en el plan gratuito.',
    pt: 'A loja recusou o teste. Você continua no plano grátis.',
  },
  restoreRefused: {
    en: 'The store found no active purchase to restore.',
    es: 'La tienda no ha encontrado ninguna compra activa.',
    pt: 'A loja não encontrou nenhuma compra ativa.',
  },
  unreachable: {
    en: 'The store did not answer. Check your connection and try again.',
    es: 'La tienda no responde. Comprueba la conexión e inténtalo de nuevo.',
    pt: 'A loja não respondeu. Confira a conexão e tente de novo.',
  },

  ad: { en: 'Ad', es: 'Anuncio', pt: 'Anúncio' },
  removeAds: { en: 'Remove ads', es: 'Quitar anuncios', pt: 'Remover anúncios' },
  analytics: {
    en: 'Share anonymous analytics',
    es: 'Compartir estadísticas anónimas',
    pt: 'Compartilhar estatísticas anônimas',
  },
  analyticsHint: {
    en: 'Counts only. Never names, phones or notes.',
    es: 'Solo cifras. Nunca nombres, teléfonos ni notas.',
    pt: 'Só números. Nunca nomes, telefones ou observações.',
  },
});
