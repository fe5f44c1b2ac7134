import type { Invitation } from '../../book/due-back';
import { dueBackText } from '../../i18n/text/due-back';
import { messageText } from '../../i18n/text/messages';
import { useText } from '../../i18n/use-text';
import { useNaming } from '../shared/naming';
import { useOffersText } from '../shared/offers';
import { usePublicName } from '../shared/public-name';
import { useShop } from '../shared/shop';

/** A number of days as people say it: "9 days", "3 weeks", "4 months". */
export function useRoughSpan(): (days: number) => string {
  const t = useText(dueBackText);
  return (days) => {
    if (days < 14) return t('days', { count: Math.round(days) });
    if (days < 60) return t('weeks', { count: Math.round(days / 7) });
    return t('months', { count: Math.round(days / 30) });
  };
}

export function useInvitationText(): (name: string, invitation: Invitation) => string {
  const t = useText(dueBackText);
  const visit = useText(messageText)('visit');
  const offersText = useOffersText();
  const naming = useNaming();
  const publicName = usePublicName();
  const { settings } = useShop();

  return (name, { lines, barberId, slots }) => {
    const greeting = t('invitation', { name, shop: settings.shopName });
    if (slots.length === 0) return `${greeting} ${t('nameADay')}`;
    const service = lines.length > 0 ? naming.services(lines) : visit;
    const barber = publicName(barberId);
    return [
      `${greeting}\n`,
      barber ? t('freeWith', { service, barber }) : t('freeFor', { service }),
      offersText(slots),
      `\n${t('pickOne')}`,
    ].join('\n');
  };
}
