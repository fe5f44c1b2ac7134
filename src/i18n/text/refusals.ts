import type { RefusalCode } from '../../domain/refusal';
import { catalogue, type Entry } from '../catalogue';

export const refusalText = catalogue({
  required: { en: 'Fill this in.', es: 'Rellena este campo.', pt: 'Preencha este campo.' },
  tooLong: {
    en: 'This text is too long. Shorten it.',
    es: 'El texto es demasiado largo. Acórtalo.',
    pt: 'O texto é longo demais. Encurte-o.',
  },
  nameTaken: {
    en: 'Another service already has this name.',
    es: 'Ya hay otro servicio con este nombre.',
    pt: 'Já existe outro serviço com este nome.',
  },
  invalid: {
    en: 'That value is not valid.',
    es: 'Ese valor no es válido.',
    pt: 'Esse valor não é válido.',
  },
  badPrice: {
    en: 'Enter an amount such as 15 or 12.50.',
    es: 'Escribe un importe como 15 o 12,50.',
    pt: 'Digite um valor como 15 ou 12,50.',
  },
  badDuration: {
    en: 'Enter 5 to 480 minutes.',
    es: 'Escribe entre 5 y 480 minutos.',
    pt: 'Digite de 5 a 480 minutos.',
  },
  badProcessing: {
    en: 'Processing must start after the service begins and finish before it ends.',
    es: 'La espera debe empezar después del inicio del servicio y acabar antes de su final.',
    pt: 'A pausa deve começar depois do início do serviço e acabar antes do fim.',
  },
  badCleanup: {
    en: 'Enter 0 to 120 minutes.',
    es: 'Escribe entre 0 y 120 minutos.',
    pt: 'Digite de 0 a 120 minutos.',
  },
  badPhone: {
    en: 'This is not a full phone number. For another country, start with + and its code.',
    es: 'No es un teléfono completo. Si es de otro país, empieza por + y su prefijo.',
    pt: 'Este telefone não está completo. Se for de outro país, comece com + e o código.',
  },
  badRate: {
    en: 'Enter a percentage from 0 to 100.',
    es: 'Escribe un porcentaje de 0 a 100.',
    pt: 'Digite uma porcentagem de 0 a 100.',
  },
  badDate: {
    en: 'That date is out of range.',
    es: 'Esa fecha está fuera de rango.',
    pt: 'Essa data está fora do intervalo.',
  },
  overADay: {
    en: 'An appointment lasts at most 24 hours.',
    es: 'Una cita dura 24 horas como máximo.',
    pt: 'Um agendamento dura no máximo 24 horas.',
  },
  tooManyServices: {
    en: 'An appointment holds at most 20 services.',
    es: 'Una cita admite 20 servicios como máximo.',
    pt: 'Um agendamento aceita no máximo 20 serviços.',
  },
  repeatTooFar: {
    en: 'A repeat reaches at most two years ahead.',
    es: 'Una repetición llega a dos años vista como máximo.',
    pt: 'Uma repetição vai no máximo até daqui a dois anos.',
  },
  closesBeforeOpening: {
    en: 'Closing time must be after opening time.',
    es: 'El cierre debe ser posterior a la apertura.',
    pt: 'O fechamento deve ser depois da abertura.',
  },
  endsBeforeStart: {
    en: 'The end must be after the start.',
    es: 'El final debe ser posterior al inicio.',
    pt: 'O fim deve ser depois do início.',
  },
  breakOutsideHours: {
    en: 'A break must lie inside the opening hours.',
    es: 'El descanso debe quedar dentro del horario.',
    pt: 'O intervalo deve ficar dentro do expediente.',
  },
  breaksOverlap: {
    en: 'Two breaks overlap.',
    es: 'Dos descansos se solapan.',
    pt: 'Dois intervalos se sobrepõem.',
  },
  lastBarber: {
    en: 'One barber must stay active.',
    es: 'Debe quedar un barbero activo.',
    pt: 'É preciso manter um barbeiro ativo.',
  },
  chooseClient: {
    en: 'Tap a client in the list, or add them as new.',
    es: 'Toca un cliente de la lista o añádelo como nuevo.',
    pt: 'Toque em um cliente da lista ou adicione como novo.',
  },
  missing: {
    en: 'That record no longer exists.',
    es: 'Ese registro ya no existe.',
    pt: 'Esse registro não existe mais.',
  },
  undoExpired: {
    en: 'Only the latest change can be undone.',
    es: 'Solo se puede deshacer el último cambio.',
    pt: 'Só a última alteração pode ser desfeita.',
  },
  clientsLimit: {
    en: 'Free plan holds 50 clients. Upgrade for unlimited.',
    es: 'El plan gratuito admite 50 clientes. Mejóralo para no tener límite.',
    pt: 'O plano grátis comporta 50 clientes. Assine para não ter limite.',
  },
  servicesLimit: {
    en: 'Free plan holds 15 services. Upgrade for unlimited.',
    es: 'El plan gratuito admite 15 servicios. Mejóralo para no tener límite.',
    pt: 'O plano grátis comporta 15 serviços. Assine para não ter limite.',
  },
  barbersLimit: {
    en: 'Free plan holds 3 barbers. Upgrade for unlimited.',
    es: 'El plan gratuito admite 3 barberos. Mejóralo para no tener límite.',
    pt: 'O plano grátis comporta 3 barbeiros. Assine para não ter limite.',
  },
  diskFull: {
    en: 'Not saved: the phone is out of space. Free some and try again.',
    es: 'No se ha guardado: el teléfono no tiene espacio. Libera un poco e inténtalo de nuevo.',
    pt: 'Não foi salvo: o celular está sem espaço. Libere um pouco e tente de novo.',
  },
  notSaved: {
    en: 'Not saved. Nothing was changed; please try again.',
    es: 'No se ha guardado. No ha cambiado nada; inténtalo de nuevo.',
    pt: 'Não foi salvo. Nada mudou; tente de novo.',
  },
} as const satisfies Record<RefusalCode | 'diskFull' | 'notSaved', Entry>);
