import { useEffect, useState, type ReactNode } from 'react';
import { countLimited } from '../../book/limits';
import { FREE_LIMITS, LIMITED, type Plan } from '../../domain/plan';
import { planText } from '../../i18n/text/plan';
import { useText } from '../../i18n/use-text';
import type { Billing } from '../../ports/vendors';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useCovered } from '../../ui/overlay';
import { goBack, Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Notice } from '../../ui/states';
import { Hint, Text } from '../../ui/text';
import { hideToast, showToast } from '../../ui/toast';
import { useTrack } from '../shared/analytics';
import { useBook, useRead } from '../shared/book';
import { inTime, silently } from '../shared/patience';
import { planName, usePlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { checkStatus, purchase, type Purchase } from './billing';
import { Tiers } from './tiers';

function Purchases({ billing, plan }: { billing: Billing; plan: Plan }): ReactNode {
  const t = useText(planText);
  const book = useBook();
  const track = useTrack();
  const [pending, setPending] = useState<Purchase | null>(null);
  useEffect(() => silently(checkStatus(book, billing)), [book, billing]);

  async function ask(request: Purchase): Promise<void> {
    if (request === 'startTrial') track({ name: 'upgrade_started' });
    hideToast();
    setPending(request);
    // An answer that comes late is still kept and shown: the owner may have been typing a password.
    const answered = purchase(book, billing, request).then(({ pro }) =>
      showToast({ text: t(`${request}${pro ? 'Granted' : 'Refused'}`), failed: !pro }),
    );
    await inTime(answered).catch(() => showToast({ text: t('unreachable'), failed: true }));
    setPending(null);
  }

  const offered: Purchase[] = plan.standing === 'free' ? ['startTrial', 'restore'] : ['restore'];
  return offered.map((request, index) => (
    <Button
      key={request}
      kind={index === 0 && !plan.pro ? 'primary' : 'quiet'}
      label={t(request === pending ? 'waiting' : request)}
      disabled={pending !== null}
      onPress={() => ask(request)}
    />
  ));
}

function Overview({ plan, onSale }: { plan: Plan; onSale: boolean }): ReactNode {
  const t = useText(planText);
  const counts = useRead(countLimited);
  if (!counts) return null;
  const overLimit = !plan.pro && LIMITED.some((kind) => counts[kind] > FREE_LIMITS[kind]);
  return (
    <Column inset gap="md">
      <Column>
        <Text variant="figure" role="heading" aria-level={2}>
          {t(planName(plan))}
        </Text>
        <Text tone="muted">
          {plan.standing === 'trial'
            ? t('trialDetail', { count: plan.daysLeft })
            : t(`${plan.standing}Detail`)}
        </Text>
      </Column>
      {!onSale && <Notice text={t('noBilling')} />}
      {overLimit && <Notice text={t('overLimit')} />}
      <Tiers counts={counts} pro={plan.pro} freeBackup={!onSale} />
      <Hint>{t('inBoth')}</Hint>
    </Column>
  );
}

export function PlanScreen(): ReactNode {
  const t = useText(planText);
  const { billing } = usePorts();
  const plan = usePlan();
  // A limit can be met inside a sheet, which covers every screen and holds what was typed.
  const [overSheet] = useState(useCovered());
  const page = {
    title: t('plan'),
    children: plan && <Overview plan={plan} onSale={billing !== undefined} />,
    footer: plan && billing && <Purchases billing={billing} plan={plan} />,
  };
  return overSheet ? <Sheet {...page} onClose={goBack} /> : <Screen {...page} />;
}
