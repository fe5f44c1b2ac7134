import { useState, type ReactNode } from 'react';
import { listEarned, type Earned } from '../../book/payday';
import { dayOf } from '../../domain/time';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useRead } from '../shared/book';
import { dotted, useNaming } from '../shared/naming';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { NothingDone } from './nothing-done';
import { FIRST_PAGE, PeriodList } from './period-list';
import { useRouteScope } from './scope-route';
import { useWording } from './wording';

function EarnedRow({ id, start, totalPrice, commissionRate, commission, tip }: Earned): ReactNode {
  const t = useText(metricsText);
  const { money, time } = useFormat();
  return (
    <Row
      title={`${useNaming().day(dayOf(start))}, ${time(start)}`}
      detail={dotted(
        useWording().commission(commissionRate, totalPrice),
        tip > 0 && t('tipOf', { amount: money(tip) }),
      )}
      value={money(commission + tip)}
      onPress={() => openAppointment(id)}
    />
  );
}

/** What each appointment adds to a barber's amount due. */
export function EarningsScreen(): ReactNode {
  const t = useText(metricsText);
  const scope = useRouteScope();
  const barber = useShop().barberById(scope.barberId ?? '');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const earned = useRead(listEarned, { ...scope, limit }, { keepPrevious: true });
  return (
    <Screen title={barber?.name ?? t('payday')} scroll={false}>
      {earned?.length === 0 && <NothingDone />}
      {!!earned?.length && (
        <PeriodList
          period={scope}
          items={earned}
          row={(item) => <EarnedRow {...item} />}
          onEndReached={() => earned.length === limit && setLimit(limit * 3)}
        />
      )}
    </Screen>
  );
}
