import type { ReactNode } from 'react';
import { readNights } from '../../book/nights';
import { updateSettings } from '../../book/shop';
import type { Settings } from '../../domain/model';
import { dayOf } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { alertText } from '../../i18n/text/alerts';
import { useText } from '../../i18n/use-text';
import { Section } from '../../ui/layout';
import { Row, SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useRebuildAlerts, writeAlerts } from '../shared/alerts';
import { useRead } from '../shared/book';
import { Bubble } from '../shared/bubble';
import { useNow } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';
import { TimeChip } from '../shared/time-picker';
import { useWrite } from '../shared/write';
import { AlertBanner } from './alert-rows';

function NextAlert(): ReactNode {
  const t = useText(alertText);
  const now = useNow();
  const naming = useNaming();
  const zone = usePorts().system.zone();
  const plan = useRead(readNights, undefined, { follows: 'clock' });
  const next = plan && writeAlerts(plan).find(({ at }) => wallAt(at, zone) > now);
  if (!next) return null;
  return (
    <Section inset title={dotted(t('nextAlert'), naming.day(dayOf(wallAt(next.at, zone))))}>
      <Bubble>{next.body}</Bubble>
    </Section>
  );
}

export function AlertsScreen(): ReactNode {
  const t = useText(alertText);
  const write = useWrite();
  const rebuild = useRebuildAlerts();
  const { settings } = useShop();
  const save = (changes: Partial<Settings>): Promise<unknown> => write(updateSettings, changes);

  return (
    <Screen title={t('nightlyAlert')}>
      <AlertBanner />
      <SwitchRow
        title={t('alertsOn')}
        detail={t('alertsOnHint')}
        checked={settings.alertsOn}
        onChange={(alertsOn) => save({ alertsOn }).then(() => rebuild({ ask: true }))}
      />
      {settings.alertsOn && (
        <>
          <Row
            title={t('time')}
            trailing={
              <TimeChip
                label={t('time')}
                value={settings.alertTime}
                onChange={(alertTime) => save({ alertTime })}
              />
            }
          />
          <SwitchRow
            title={t('hideNames')}
            detail={t('hideNamesHint')}
            checked={settings.alertHidesNames}
            onChange={(alertHidesNames) => save({ alertHidesNames })}
          />
          <NextAlert />
        </>
      )}
    </Screen>
  );
}
