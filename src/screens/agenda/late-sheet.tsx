import { useState, type ReactNode } from 'react';
import { delays } from '../../domain/late';
import type { Booking } from '../../domain/model';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { BarberChips } from '../shared/barber-choice';
import { useChanges, type Change } from '../shared/changes';
import { useNaming } from '../shared/naming';
import { useNow } from '../shared/clock';
import { useFormat, useShop } from '../shared/shop';
import { useDay, type DayProps } from './use-day';

const DELAYS_MIN = [10, 15, 30];

export function LateSheet({ onClose, ...page }: DayProps & { onClose: () => void }): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const format = useFormat();
  const naming = useNaming();
  const changes = useChanges();
  const { activeBarbers } = useShop();
  const [chosen, setChosen] = useState(page.barberId);
  const { overnight = [], bookings = [] } = useDay({ day: page.day, barberId: null }) ?? {};
  const dayOfBarber = (id: string): Booking[] =>
    [...overnight, ...bookings].filter((booking) => booking.barberId === id);
  const firstWithAQueue = activeBarbers.find(
    ({ id }) => delays(dayOfBarber(id), now, Math.max(...DELAYS_MIN)).length > 0,
  );
  const barberId = chosen ?? (firstWithAQueue ?? activeBarbers[0]).id;

  async function push(moves: Change[]): Promise<void> {
    if (await changes.edit(moves, 'late')) onClose();
  }

  return (
    <Sheet title={t('runningLate')} onClose={onClose}>
      <Column inset>
        <BarberChips value={barberId} onChange={setChosen} />
      </Column>
      {DELAYS_MIN.map((minutes) => {
        const moves = delays(dayOfBarber(barberId), now, minutes);
        const detail = moves
          .map(
            ({ booking, by }) =>
              `${naming.client(booking.client)} ${format.time(booking.start + by)}`,
          )
          .join(', ');
        return (
          <Row
            key={minutes}
            title={format.duration(minutes)}
            detail={detail || t('nobodyWaits')}
            onPress={moves.length > 0 ? () => push(moves) : undefined}
          />
        );
      })}
    </Sheet>
  );
}
