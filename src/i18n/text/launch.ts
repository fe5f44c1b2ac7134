import { catalogue } from '../catalogue';

export const launchText = catalogue({
  unknown: { en: 'Something went wrong', es: 'Algo ha fallado', pt: 'Algo deu errado' },
  untouched: {
    en: 'Your appointments and clients have not been touched.',
    es: 'Tus citas y clientes siguen intactos.',
    pt: 'Seus agendamentos e clientes continuam intactos.',
  },
  newer: { en: 'Update the app', es: 'Actualiza la app', pt: 'Atualize o app' },
  newerHelp: {
    en: 'Your book was saved by a newer version of this app. It has not been touched, and will open once you update.',
    es: 'Tu agenda se guardó con una versión más reciente de la app. Sigue intacta y se abrirá cuando actualices.',
    pt: 'Sua agenda foi salva por uma versão mais recente do app. Ela continua intacta e vai abrir quando você atualizar.',
  },
  inUse: {
    en: 'Your book is open in another tab',
    es: 'Tu agenda está abierta en otra pestaña',
    pt: 'Sua agenda está aberta em outra aba',
  },
  inUseHelp: {
    en: 'It can be open in one place at a time. Close the other tab or window, then try again.',
    es: 'Solo puede estar abierta en un sitio a la vez. Cierra la otra pestaña o ventana e inténtalo de nuevo.',
    pt: 'Ela só pode ficar aberta em um lugar por vez. Feche a outra aba ou janela e tente de novo.',
  },
  noRoom: { en: 'This phone is full', es: 'El teléfono está lleno', pt: 'O celular está cheio' },
  noRoomHelp: {
    en: 'Your book has not been touched. Free up some space, then try again.',
    es: 'Tu agenda sigue intacta. Libera espacio e inténtalo de nuevo.',
    pt: 'Sua agenda continua intacta. Libere espaço e tente de novo.',
  },
  notOpened: {
    en: 'Your book could not be opened',
    es: 'No se ha podido abrir tu agenda',
    pt: 'Não foi possível abrir sua agenda',
  },
  damaged: {
    en: 'Your book’s file is damaged',
    es: 'El archivo de tu agenda está dañado',
    pt: 'O arquivo da sua agenda está danificado',
  },
  lookingForCopy: {
    en: 'Looking for a copy on this phone…',
    es: 'Buscando una copia en este teléfono…',
    pt: 'Procurando uma cópia neste celular…',
  },
  copyOffer: {
    en: 'This phone has a good copy from {{date}} at {{time}}. It lacks anything saved after that. The current file will be set aside and kept for {{days}} days.',
    es: 'Este teléfono tiene una copia en buen estado del {{date}}, {{time}}. No incluye lo guardado después. El archivo actual se apartará y se conservará {{days}} días.',
    pt: 'Este celular tem uma cópia íntegra de {{date}}, {{time}}. Ela não inclui o que foi salvo depois. O arquivo atual ficará guardado à parte por {{days}} dias.',
  },
  useCopy: { en: 'Open that copy', es: 'Abrir esa copia', pt: 'Abrir essa cópia' },
  noCopy: {
    en: 'This phone has no good copy. You can start a new book, then restore a backup from Settings. The damaged file will be set aside and kept for {{days}} days.',
    es: 'Este teléfono no tiene ninguna copia en buen estado. Puedes empezar una agenda nueva y restaurar una copia de seguridad en Ajustes. El archivo dañado se apartará y se conservará {{days}} días.',
    pt: 'Este celular não tem nenhuma cópia íntegra. Você pode começar uma agenda nova e restaurar um backup em Ajustes. O arquivo danificado ficará guardado à parte por {{days}} dias.',
  },
  startNew: {
    en: 'Start a new book',
    es: 'Empezar una agenda nueva',
    pt: 'Começar uma agenda nova',
  },
});
