import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState, type ReactNode } from 'react';
import { closeDay } from '../../book/appointments';
import { PAYMENT_METHODS, type Booking } from '../../domain/model';
import { isUnmarked, takingsOf } from '../../domain/takings';
import { toggled } from '../../domain/toggled';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Section } from '../../ui/layout';
import { CheckRow, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Hint, Text } from '../../ui/text';
import { useNow } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { METHOD_ICONS } from '../shared/payment-sheet';
import { useFormat, useShop } from '../shared/shop';
import { useWrite } from '../shared/write';
import { useDay, type DayProps } from './use-day';

export function CloseDaySheet({ onClose, ...page }: DayProps & { onClose: () => void }): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const write = useWrite();
  const naming = useNaming();
  const { money, time } = useFormat();
  const { barberById } = useShop();
  const [absent, setAbsent] = useState<string[]>([]);
  const bookings = useDay(page)?.bookings ?? [];
  const unmarked = bookings.filter((booking) => isUnmarked(booking, now));
  const done = unmarked.map(({ id }) => id).filter((id) => !absent.includes(id));
  const closed = bookings.map((booking): Booking =>
    done.includes(booking.id) ? { ...booking, status: 'done' } : booking,
  );
  const total = takingsOf(closed);
  const plusTips = (tips: number): string | undefined =>
    tips > 0 ? t('plusTips', { amount: money(tips) }) : undefined;

  async function close(): Promise<void> {
    const confirmation = t('dayClosed', { amount: money(total.revenue) });
    if (await write(closeDay, { done, noshow: absent }, { done: confirmation })) onClose();
  }

  const label = dotted(
    t('markCountDone', { count: done.length }),
    absent.length > 0 && t('noShowCount', { count: absent.length }),
  );
  return (
    <Sheet
      title={t(unmarked.length > 0 ? 'closeDay' : 'takings')}
      onClose={onClose}
      footer={unmarked.length > 0 && <Button kind="primary" label={label} onPress={close} />}
    >
      <Column inset>
        <Text variant="figure">{money(total.revenue)}</Text>
        <Hint>
          {dotted(
            naming.date(page.day),
            barberById(page.barberId ?? '')?.name,
            plusTips(total.tips),
          )}
        </Hint>
      </Column>
      {[...PAYMENT_METHODS, null].map((method) => {
        const { revenue, tips } = takingsOf(closed, method);
        return (
          revenue + tips > 0 && (
            <Row
              key={method}
              icon={method ? METHOD_ICONS[method] : CircleDashed}
              title={t(method ?? 'noMethod')}
              detail={plusTips(tips)}
              value={money(revenue)}
            />
          )
        );
      })}
      {unmarked.length > 0 && (
        <Section title={t('pickNoShows')}>
          {unmarked.map(({ id, client, start, totalPrice }) => (
            <CheckRow
              key={id}
              title={naming.client(client)}
              detail={dotted(time(start), money(totalPrice))}
              value={absent.includes(id) ? t('noshow') : undefined}
              checked={absent.includes(id)}
              onChange={() => setAbsent(toggled(absent, id))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
