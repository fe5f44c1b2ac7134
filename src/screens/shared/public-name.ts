import { commonText } from '../../i18n/text/common';
import { useShop } from './shop';

const UNNAMED: readonly string[] = Object.values(commonText.defaultBarberName);

/** A barber's name for a message to a client. A solo barber needs none, and "Me" is not one. */
export function usePublicName(): (barberId: string | null) => string | undefined {
  const { isTeam, barberById } = useShop();
  return (barberId) => {
    const name = barberById(barberId ?? '')?.name;
    return isTeam && name && !UNNAMED.includes(name) ? name : undefined;
  };
}
