import { catalogue } from '../catalogue';

export const privacyText = catalogue({
  promise: {
    en: 'Your book stays on this phone.',
    es: 'Tu agenda se queda en este teléfono.',
    pt: 'Sua agenda fica neste celular.',
  },
  noAccount: {
    en: 'There is no account and no server.',
    es: 'No hay cuenta ni servidor.',
    pt: 'Não existe conta nem servidor.',
  },

  stored: { en: 'What is stored', es: 'Qué se guarda', pt: 'O que fica guardado' },
  storedBook: {
    en: 'Your appointments, clients, notes, services, barbers and settings, where only this app can read them. The phone’s screen lock protects them, so set one.',
    es: 'Tus citas, clientes, notas, servicios, barberos y ajustes, donde solo esta app puede leerlos. Los protege el bloqueo de pantalla, así que actívalo.',
    pt: 'Seus agendamentos, clientes, observações, serviços, barbeiros e ajustes, onde só este app pode ler. É o bloqueio de tela que os protege, então ative-o.',
  },
  storedCopies: {
    en: 'A few automatic copies of the book. A client you delete leaves the book at once. The last copy that held them goes within {{days}} days, or when you next open the app after that.',
    es: 'Unas pocas copias automáticas de la agenda. Un cliente que eliminas sale de la agenda al instante. La última copia que lo incluía se borra en {{days}} días como mucho, o al abrir la app pasado ese plazo.',
    pt: 'Algumas cópias automáticas da agenda. Um cliente excluído sai da agenda na hora. A última cópia que o incluía é apagada em até {{days}} dias, ou quando você abrir o app depois desse prazo.',
  },

  leaves: { en: 'What leaves the phone', es: 'Qué sale del teléfono', pt: 'O que sai do celular' },
  leavesByHand: {
    en: 'Only what you send yourself: messages, day sheets, spreadsheets and backups. Anyone who has a backup file can read it.',
    es: 'Solo lo que tú envías: mensajes, hojas del día, hojas de cálculo y copias de seguridad. Quien tenga el archivo de una copia puede leerlo.',
    pt: 'Só o que você envia: mensagens, resumos do dia, planilhas e backups. Quem tiver um arquivo de backup consegue lê-lo.',
  },
  leavesNever: {
    en: 'Your voice and your contacts are read on the phone, and are never sent anywhere.',
    es: 'Tu voz y tus contactos se procesan en el teléfono y nunca se envían.',
    pt: 'Sua voz e seus contatos são processados no celular e nunca são enviados.',
  },
  billing: {
    en: 'Checking your plan uses the internet, and sends nothing from your book.',
    es: 'Comprobar tu plan usa internet y no envía nada de tu agenda.',
    pt: 'A verificação do plano usa a internet e não envia nada da sua agenda.',
  },
  ads: {
    en: 'On the free plan, the ad service is told the app’s language and nothing from your book.',
    es: 'En el plan gratuito, el servicio de anuncios recibe el idioma de la app y nada de tu agenda.',
    pt: 'No plano grátis, o serviço de anúncios recebe o idioma do app e nada da sua agenda.',
  },
  analytics: {
    en: 'Anonymous counts, such as “an appointment was created”, are sent under a random id. They hold no names, phones or notes, and you can turn them off in Settings.',
    es: 'Se envían recuentos anónimos, como «se creó una cita», con un identificador aleatorio. No llevan nombres, teléfonos ni notas, y puedes desactivarlos en Ajustes.',
    pt: 'Contagens anônimas, como “um agendamento foi criado”, são enviadas com um identificador aleatório. Não levam nomes, telefones nem observações, e você pode desativá-las em Ajustes.',
  },

  lost: {
    en: 'If the phone is lost',
    es: 'Si pierdes el teléfono',
    pt: 'Se você perder o celular',
  },
  lostBook: {
    en: 'The book and its copies are kept out of iCloud and Google backups. Losing the phone, or deleting the app, loses them too.',
    es: 'La agenda y sus copias no entran en las copias de iCloud ni de Google. Si pierdes el teléfono o borras la app, se pierden también.',
    pt: 'A agenda e as cópias ficam fora dos backups do iCloud e do Google. Se você perder o celular ou apagar o app, elas também se perdem.',
  },
  lostRemedy: {
    en: 'Only a backup that you exported and kept somewhere else can bring them back.',
    es: 'Solo podrás recuperarlas con una copia de seguridad que hayas exportado y guardado en otro sitio.',
    pt: 'Só um backup exportado e guardado em outro lugar pode trazê-las de volta.',
  },
  openBackup: { en: 'Go to Backup', es: 'Ir a Copia de seguridad', pt: 'Ir para Backup' },
});
