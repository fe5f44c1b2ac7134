import { useState, type ReactNode } from 'react';
import { freeAt } from '../../domain/gaps';
import { lineOf } from '../../domain/lines';
import type { Line } from '../../domain/model';
import { dayOf } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { BarberChips } from '../shared/barber-choice';
import { useBookOnce } from '../shared/booking';
import { useNow } from '../shared/clock';
import { ServiceRow } from '../shared/service-row';
import { useFormat, useShop } from '../shared/shop';
import { useDay } from './use-day';

export function WalkInSheet({
  barberId: filter,
  onClose,
}: {
  barberId: string | null;
  onClose: () => void;
}): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const format = useFormat();
  const bookOnce = useBookOnce();
  const { activeBarbers, activeServices, settings } = useShop();
  const [chosen, setChosen] = useState(filter);
  const availability = useDay({ day: dayOf(now), barberId: filter })?.availability ?? [];
  const barberId = chosen ?? freeAt(availability, now)[0] ?? activeBarbers[0].id;

  async function seat(lines: Line[]): Promise<void> {
    if (await bookOnce({ client: null, barberId, start: now, lines }, { name: t('walkIn') }))
      onClose();
  }

  return (
    <Sheet title={t('seatNow')} onClose={onClose}>
      <Column inset>
        <BarberChips value={barberId} onChange={setChosen} />
      </Column>
      {activeServices.map((service) => (
        <ServiceRow key={service.id} service={service} onPress={() => seat([lineOf(service)])} />
      ))}
      <Row
        title={t('noService')}
        detail={format.duration(settings.slotStepMin)}
        onPress={() => seat([])}
      />
    </Sheet>
  );
}
