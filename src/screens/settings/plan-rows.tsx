import Activity from 'lucide-react-native/icons/activity';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { setAnalytics } from '../../book/usage';
import { planText } from '../../i18n/text/plan';
import { useText } from '../../i18n/use-text';
import { Row, SwitchRow } from '../../ui/row';
import { openPlan, planName, usePlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

export function PlanRow(): ReactNode {
  const t = useText(planText);
  const plan = usePlan();
  return (
    <Row icon={BadgeCheck} title={t('plan')} value={plan && t(planName(plan))} onPress={openPlan} />
  );
}

/** A build with no analytics has nothing to opt out of. */
export function AnalyticsRow(): ReactNode {
  const t = useText(planText);
  const write = useWrite();
  const { analyticsOn } = useShop().settings;
  return (
    usePorts().analytics && (
      <SwitchRow
        icon={Activity}
        title={t('analytics')}
        detail={t('analyticsHint')}
        checked={analyticsOn}
        onChange={(on) => write(setAnalytics, on)}
      />
    )
  );
}
