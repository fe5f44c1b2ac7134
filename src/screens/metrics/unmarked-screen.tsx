import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { countUnmarked, listUnmarked, markAllDone } from '../../book/unmarked';
import type { Booking } from '../../domain/model';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Button, IconButton } from '../../ui/button';
import { goBack, Screen } from '../../ui/screen';
import { SplitRow } from '../../ui/split-row';
import { Empty } from '../../ui/states';
import { Hint, Text } from '../../ui/text';
import { useRead } from '../shared/book';
import { useChanges } from '../shared/changes';
import { dotted, useNaming } from '../shared/naming';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { STATUS_ICONS } from '../shared/status-tag';
import { useWrite } from '../shared/write';
import { PeriodList } from './period-list';
import { useRouteScope } from './scope-route';

function UnmarkedRow({ booking }: { booking: Booking }): ReactNode {
  const t = useText();
  const naming = useNaming();
  const changes = useChanges();
  const { money } = useFormat();
  const { isTeam, barberById } = useShop();
  const { id, client, start, lines, barberId, totalPrice } = booking;
  const when = naming.dayAndTime(start);
  const marks = (['noshow', 'done'] as const).map((status) => (
    <IconButton
      key={status}
      kind="secondary"
      icon={STATUS_ICONS[status]}
      label={`${t(status)}: ${naming.client(client)}, ${when}`}
      onPress={() => changes.mark([booking], status)}
    />
  ));
  return (
    <SplitRow onPress={() => openAppointment(id)} buttons={marks}>
      <Text variant="strong">{naming.client(client)}</Text>
      <Text variant="caption">{dotted(when, isTeam && barberById(barberId)?.name)}</Text>
      <Hint>{dotted(naming.services(lines), money(totalPrice))}</Hint>
    </SplitRow>
  );
}

/** The past appointments that Metrics cannot count yet. */
export function UnmarkedScreen(): ReactNode {
  const t = useText(metricsText);
  const write = useWrite();
  const scope = useRouteScope();
  const count = useRead(countUnmarked, scope, { follows: 'clock' });

  const footer = !!count && (
    <Button
      kind="primary"
      label={t('markAllDone', { count })}
      onPress={() => write(markAllDone, scope, { done: t('markedDone', { count }) })}
    />
  );
  const empty = (
    <Empty icon={CheckCheck} title={t('allMarked')}>
      <Button label={t('backToMetrics')} onPress={goBack} />
    </Empty>
  );
  return (
    <Screen title={t('unmarked')} scroll={false} footer={footer}>
      <PeriodList
        scope={scope}
        query={listUnmarked}
        row={(booking) => <UnmarkedRow booking={booking} />}
        empty={empty}
      />
    </Screen>
  );
}
