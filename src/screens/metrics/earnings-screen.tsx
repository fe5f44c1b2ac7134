import type { ReactNode } from 'react';
import { listEarned, type Earned } from '../../book/payday';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { dotted, useNaming } from '../shared/naming';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { NothingDone } from './nothing-done';
import { PeriodList } from './period-list';
import { useRouteScope } from './scope-route';
import { useWording } from './wording';

function EarnedRow({ id, start, totalPrice, commissionRate, commission, tip }: Earned): ReactNode {
  const t = useText(metricsText);
  const { money } = useFormat();
  return (
    <Row
      title={useNaming().dayAndTime(start)}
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
  return (
    <Screen title={barber?.name ?? t('payday')} scroll={false}>
      <PeriodList
        scope={scope}
        query={listEarned}
        row={(earned) => <EarnedRow {...earned} />}
        empty={<NothingDone />}
      />
    </Screen>
  );
}
