import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { alertText } from '../../i18n/text/alerts';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Notice } from '../../ui/states';
import { space } from '../../ui/theme';
import { useAlertStatus, useRebuildAlerts } from '../shared/alerts';
import { useHandOver } from '../shared/messaging';
import { usePorts } from '../shared/ports';
import { useFormat, useShop } from '../shared/shop';

/** Shows while the alert is on but cannot arrive. */
export function AlertBanner(): ReactNode {
  const t = useText(alertText);
  const handOver = useHandOver();
  const rebuild = useRebuildAlerts();
  const { links } = usePorts();
  const { status } = useAlertStatus();
  const { alertsOn } = useShop().settings;
  if (!alertsOn || !status || status === 'granted') return null;
  return (
    <Column inset style={{ paddingBottom: space.sm }}>
      <Notice icon={BellOff} warning={status !== 'askable'} text={t(status)}>
        {status === 'denied' ? (
          <Button label={t('openSettings')} onPress={() => handOver(links.openSystemSettings())} />
        ) : (
          <Button
            label={t(status === 'askable' ? 'allow' : 'tryAgain')}
            onPress={() => rebuild({ ask: true })}
          />
        )}
      </Notice>
    </Column>
  );
}

export function AlertRow(): ReactNode {
  const t = useText(alertText);
  const format = useFormat();
  const { alertsOn, alertTime } = useShop().settings;
  return (
    <Row
      icon={Bell}
      title={t('nightlyAlert')}
      value={alertsOn ? format.time(alertTime) : t('off')}
      onPress={() => router.navigate('/settings/alerts')}
    />
  );
}
