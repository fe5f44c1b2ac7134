import { catalogue } from '../catalogue';

export const voiceText = catalogue({
  listening: { en: 'Listening…', es: 'Escuchando…', pt: 'Ouvindo…' },
  prompt: {
    en: 'Say who, when and what',
    es: 'Di quién, cuándo y qué',
    pt: 'Diga quem, quando e o quê',
  },
  speak: { en: 'Speak', es: 'Hablar', pt: 'Falar' },
  stop: { en: 'Stop', es: 'Parar', pt: 'Parar' },
  confirm: { en: 'Confirm', es: 'Confirmar', pt: 'Confirmar' },
  tapToType: {
    en: 'Tap to type or paste',
    es: 'Toca para escribir o pegar',
    pt: 'Toque para digitar ou colar',
  },
  phrase: {
    en: 'Type a booking or paste a message',
    es: 'Escribe una cita o pega un mensaje',
    pt: 'Digite ou cole uma mensagem',
  },
  example: {
    en: 'Pedro tomorrow at 10 cut',
    es: 'Pedro mañana a las 10 corte',
    pt: 'Pedro amanhã às 10 corte',
  },
  tryThese: {
    en: 'In any order, such as',
    es: 'En cualquier orden, por ejemplo',
    pt: 'Em qualquer ordem, por exemplo',
  },
  exampleServices: {
    en: '“Cut and beard for Luis on the 14th at half past five”',
    es: '«Corte y barba para Luis el 14 a las cinco y media»',
    pt: '“Corte e barba pro Luiz dia 14 às cinco e meia”',
  },
  exampleUsual: {
    en: '“Sam Friday at 3, no, at 4, the usual”',
    es: '«Hugo el viernes a las 3, no, a las 4, lo de siempre»',
    pt: '“Caio sexta às 3, não, às 4, o de sempre”',
  },
  exampleMessage: {
    en: '“hey any chance of a fade friday at 4?”',
    es: '«hola, ¿tienes hueco mañana por la tarde?»',
    pt: '“oi, tem horário amanhã de tarde?”',
  },
  phraseTooLong: {
    en: 'That is over {{limit}} characters. Keep only the part about the booking.',
    es: 'Son más de {{limit}} caracteres. Deja solo la parte de la cita.',
    pt: 'São mais de {{limit}} caracteres. Deixe só a parte do agendamento.',
  },
  unmatched: { en: 'Not understood:', es: 'Sin entender:', pt: 'Não entendido:' },

  unavailable: {
    en: 'Voice input not available; type instead',
    es: 'La entrada por voz no está disponible; escribe la cita',
    pt: 'Entrada por voz indisponível; digite o agendamento',
  },
  needsDownload: {
    en: 'This phone needs to download the language once to understand it offline. Until then, type.',
    es: 'El teléfono tiene que descargar el idioma una vez para entenderlo sin conexión. Mientras tanto, escribe.',
    pt: 'O celular precisa baixar o idioma uma vez para entendê-lo sem internet. Enquanto isso, digite.',
  },
  download: { en: 'Download the language', es: 'Descargar el idioma', pt: 'Baixar o idioma' },
  downloading: {
    en: 'The phone is fetching the language. Tap Speak when it has finished.',
    es: 'El teléfono está descargando el idioma. Toca Hablar cuando termine.',
    pt: 'O celular está baixando o idioma. Toque em Falar quando terminar.',
  },
  downloadFailed: {
    en: 'The language could not be downloaded. Check the connection and try again.',
    es: 'No se ha podido descargar el idioma. Revisa la conexión e inténtalo de nuevo.',
    pt: 'Não foi possível baixar o idioma. Verifique a conexão e tente de novo.',
  },
  denied: {
    en: 'The app may not use the microphone or speech recognition. Allow both in the phone’s settings, or type.',
    es: 'La app no tiene permiso para el micrófono o el reconocimiento de voz. Actívalos en los ajustes del teléfono, o escribe.',
    pt: 'O app não tem permissão para o microfone ou o reconhecimento de voz. Permita nos ajustes do celular, ou digite.',
  },
  openSettings: { en: 'Open settings', es: 'Abrir ajustes', pt: 'Abrir ajustes' },
  silence: {
    en: 'Nothing was heard. Tap Speak and try closer to the phone, or type.',
    es: 'No se ha oído nada. Toca Hablar y acércate al teléfono, o escribe.',
    pt: 'Não deu para ouvir nada. Toque em Falar e chegue mais perto, ou digite.',
  },
  microphone: {
    en: 'The microphone is busy. End the call or recording that has it, or type.',
    es: 'El micrófono está ocupado. Termina la llamada o la grabación, o escribe.',
    pt: 'O microfone está ocupado. Encerre a chamada ou a gravação, ou digite.',
  },
  interrupted: {
    en: 'Listening was interrupted. Tap Speak to start again, or type.',
    es: 'Se ha interrumpido la escucha. Toca Hablar para empezar de nuevo, o escribe.',
    pt: 'A escuta foi interrompida. Toque em Falar para recomeçar, ou digite.',
  },
  failed: {
    en: 'Speech recognition stopped working. Tap Speak to try again, or type.',
    es: 'El reconocimiento de voz ha fallado. Toca Hablar para reintentarlo, o escribe.',
    pt: 'O reconhecimento de voz falhou. Toque em Falar para tentar de novo, ou digite.',
  },

  whichClient: { en: 'Which client?', es: '¿Qué cliente?', pt: 'Qual cliente?' },
  noVisits: { en: 'No visits yet', es: 'Aún sin visitas', pt: 'Ainda sem visitas' },
  someoneElse: { en: 'Someone else', es: 'Otra persona', pt: 'Outra pessoa' },
  pickClient: { en: 'Choose a client', es: 'Elige un cliente', pt: 'Escolha um cliente' },
  pickDate: { en: 'Choose a date', es: 'Elige una fecha', pt: 'Escolha uma data' },
  pickTime: { en: 'Choose a time', es: 'Elige una hora', pt: 'Escolha um horário' },
  pickServices: { en: 'Choose services', es: 'Elige los servicios', pt: 'Escolha os serviços' },
  theUsual: { en: 'The usual', es: 'Lo de siempre', pt: 'O de sempre' },

  free: { en: 'Free', es: 'Libre', pt: 'Livre' },
  nearest: {
    en: 'Nearest free times',
    es: 'Horas libres más cercanas',
    pt: 'Horários livres mais próximos',
  },
  noneNear: {
    en: 'No free times in the three weeks from then',
    es: 'No hay horas libres en las tres semanas siguientes',
    pt: 'Sem horários livres nas três semanas seguintes',
  },
  reply: { en: 'Ready reply', es: 'Respuesta lista', pt: 'Resposta pronta' },
  replyNotFree: {
    en: 'Sorry, that time isn’t free. I can do:\n{{times}}\nWhich suits you?',
    es: 'Lo siento, esa hora no está libre. Tengo:\n{{times}}\n¿Cuál te viene bien?',
    pt: 'Desculpe, esse horário não está livre. Tenho:\n{{times}}\nQual fica melhor?',
  },
  replyOffer: {
    en: 'I can do:\n{{times}}\nWhich suits you?',
    es: 'Tengo libre:\n{{times}}\n¿Cuál te viene bien?',
    pt: 'Tenho livre:\n{{times}}\nQual fica melhor?',
  },
  sendReply: { en: 'Send reply', es: 'Responder', pt: 'Responder' },
  copy: { en: 'Copy', es: 'Copiar', pt: 'Copiar' },
  copied: { en: 'Reply copied', es: 'Respuesta copiada', pt: 'Resposta copiada' },
});
