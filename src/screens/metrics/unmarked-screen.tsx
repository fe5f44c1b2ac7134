import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countUnmarked, listUnmarked, markAllDone } from '../../book/unmarked';
import type { Booking } from '../../domain/model';
import { dayOf } from '../../domain/time';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Button, IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { goBack, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRead } from '../shared/book';
import { useChanges } from '../shared/changes';
import { dotted, useNaming } from '../shared/naming';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { STATUS_ICONS } from '../shared/status-tag';
import { useWrite } from '../shared/write';
import { FIRST_PAGE, PeriodList } from './period-list';
import { useRouteScope } from './scope-route';

function UnmarkedRow({ booking }: { booking: Booking }): ReactNode {
  const t = useText();
  const naming = useNaming();
  const changes = useChanges();
  const { money, time } = useFormat();
  const { isTeam, barberById } = useShop();
  const { id, client, start, lines, barberId, totalPrice } = booking;
  const when = `${naming.day(dayOf(start))}, ${time(start)}`;
  return (
    <Inline style={[styles.row, { borderBottomColor: useColors().rule }]}>
      <Touchable onPress={() => openAppointment(id)} style={{ flex: 1 }}>
        <Text variant="strong">{naming.client(client)}</Text>
        <Text variant="caption">{dotted(when, isTeam && barberById(barberId)?.name)}</Text>
        <Text variant="caption" tone="muted">
          {dotted(naming.services(lines), money(totalPrice))}
        </Text>
      </Touchable>
      {(['noshow', 'done'] as const).map((status) => (
        <IconButton
          key={status}
          kind="secondary"
          icon={STATUS_ICONS[status]}
          label={`${t(status)}: ${naming.client(client)}, ${when}`}
          onPress={() => changes.mark([booking], status)}
        />
      ))}
    </Inline>
  );
}

/** The past appointments that Metrics cannot count yet. */
export function UnmarkedScreen(): ReactNode {
  const t = useText(metricsText);
  const write = useWrite();
  const scope = useRouteScope();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const options = { follows: 'clock', keepPrevious: true } as const;
  const count = useRead(countUnmarked, scope, options);
  const bookings = useRead(listUnmarked, { ...scope, limit }, options);

  const footer = !!count && (
    <Button
      kind="primary"
      label={t('markAllDone', { count })}
      onPress={() => write(markAllDone, scope, { done: t('markedDone', { count }) })}
    />
  );
  return (
    <Screen title={t('unmarked')} scroll={false} footer={footer}>
      {bookings?.length === 0 && (
        <Empty icon={CheckCheck} title={t('allMarked')}>
          <Button label={t('backToMetrics')} onPress={goBack} />
        </Empty>
      )}
      {!!bookings?.length && (
        <PeriodList
          period={scope}
          items={bookings}
          row={(booking) => <UnmarkedRow booking={booking} />}
          onEndReached={() => bookings.length === limit && setLimit(limit * 3)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
