import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBooking } from '../../book/bookings';
import { readProfile } from '../../book/habits';
import type { Booking } from '../../domain/model';
import { dayOf } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Icon } from '../../ui/icon';
import { Column, Inline } from '../../ui/layout';
import { CheckMark } from '../../ui/marks';
import { Hint, Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useReadAhead } from '../shared/book';
import { useChanges } from '../shared/changes';
import { useToday } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { openPayment } from '../shared/payment-sheet';
import { RATING_ICONS } from '../shared/rating-tag';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { StatusTag } from '../shared/status-tag';
import { ledger, TimeMargin } from './ledger';

/** Everything about a booking in one line, for screen readers. */
export function useSpoken(booking: Booking): string {
  const t = useText();
  const format = useFormat();
  const naming = useNaming();
  const { isTeam, barberById } = useShop();
  const { client, lines, barberId, totalPrice, status } = booking;
  return dotted(
    format.span(booking),
    naming.client(client),
    naming.services(lines),
    isTeam && barberById(barberId)?.name,
    format.money(totalPrice),
    t(status),
  );
}

function DoneTick({ booking }: { booking: Booking }): ReactNode {
  const t = useText();
  const changes = useChanges();
  const done = booking.status === 'done';
  const label = `${t('done')}: ${useNaming().client(booking.client)}, ${useFormat().time(booking.start)}`;
  const payment = { label: t('payment'), onPress: () => openPayment(booking) };
  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      aria-label={label}
      style={styles.tick}
      onPress={() =>
        done ? changes.mark([booking], 'booked') : changes.mark([booking], 'done', payment)
      }
    >
      <CheckMark checked={done} />
    </Touchable>
  );
}

interface BookingRowProps {
  booking: Booking;
  overnight: boolean;
  /** Undefined outside multi-select. */
  selected: boolean | undefined;
  onToggle: (id: string) => void;
}

export const BookingRow = memo(function BookingRow({
  booking,
  overnight,
  selected,
  onToggle,
}: BookingRowProps): ReactNode {
  const t = useText(agendaText);
  const colors = useColors();
  const format = useFormat();
  const naming = useNaming();
  const today = useToday();
  const { isTeam, barberById } = useShop();
  const { id, client, status } = booking;
  const barber = barberById(booking.barberId);
  const selecting = selected !== undefined;
  const tickable = status === 'done' || (status === 'booked' && dayOf(booking.start) <= today);
  const tone = status === 'booked' ? 'ink' : 'muted';
  const struck = status === 'cancelled';
  const { digits, half } = format.clock(booking.start);
  const spoken = useSpoken(booking);
  const readAhead = useReadAhead();
  const toggle = (): void => onToggle(id);

  async function open(): Promise<void> {
    await Promise.all([readAhead(getBooking, id), client && readAhead(readProfile, client.id)]);
    openAppointment(id);
  }

  return (
    <View
      style={[
        styles.row,
        ledger.ruled,
        { borderBottomColor: colors.rule },
        selected && { backgroundColor: colors.sunken },
      ]}
    >
      <Touchable
        aria-label={spoken}
        accessibilityActions={[{ name: 'longpress', label: t('select') }]}
        onAccessibilityAction={toggle}
        onPress={selecting ? toggle : open}
        onLongPress={toggle}
        style={[ledger.line, styles.main, (tickable || selecting) && { paddingRight: 0 }]}
      >
        <TimeMargin>
          <Text variant="time" tone={tone} struck={struck}>
            {digits}
            {half !== '' && <Text variant="small" tone={tone}>{`\u00a0${half}`}</Text>}
          </Text>
          <Hint>{format.time(booking.end)}</Hint>
        </TimeMargin>
        <View style={[styles.bar, { backgroundColor: struck ? colors.rule : barber?.color }]} />
        <Column grow>
          <Inline gap="xs">
            <Text variant="name" tone={tone} struck={struck}>
              {naming.client(client)}
            </Text>
            {(client?.rating === 'vip' || client?.rating === 'problematic') && (
              <Icon
                glyph={RATING_ICONS[client.rating]}
                tone={client.rating === 'vip' ? 'muted' : 'accent'}
                size={14}
              />
            )}
          </Inline>
          <View style={styles.particulars}>
            <Hint>
              {dotted(
                overnight && t('fromDayBefore'),
                naming.services(booking.lines),
                (isTeam || !barber?.active) && barber?.name,
              )}
            </Hint>
            <Hint>{format.money(booking.totalPrice)}</Hint>
          </View>
          {(struck || status === 'noshow') && (
            <Inline style={styles.status}>
              <StatusTag status={status} />
            </Inline>
          )}
        </Column>
      </Touchable>
      {selecting && (
        <Touchable
          role="checkbox"
          aria-checked={selected}
          aria-label={spoken}
          style={styles.tick}
          onPress={toggle}
        >
          <CheckMark square checked={selected} />
        </Touchable>
      )}
      {tickable && !selecting && <DoneTick booking={booking} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1, paddingVertical: 10 },
  bar: {
    width: 4,
    alignSelf: 'stretch',
    marginVertical: 2,
    marginRight: space.xs,
    borderRadius: 2,
  },
  particulars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  status: { paddingTop: 2 },
  tick: { width: 58, alignItems: 'center', justifyContent: 'center' },
});
