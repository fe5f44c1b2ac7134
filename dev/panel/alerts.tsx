import type { ReactNode } from 'react';
import type { AlertPermission } from '../../src/ports/alerts';
import { Button } from '../../src/ui/button';
import { Choice, type Option } from '../../src/ui/chip';
import { Section } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { fire, useNotifications } from '../stand-ins/alerts';

const PERMISSIONS: Option<AlertPermission>[] = [
  { value: 'granted', label: 'Alerts allowed' },
  { value: 'denied', label: 'Alerts denied' },
  { value: 'askable', label: 'Alerts not asked' },
];

const WHEN = { weekday: 'short', hour: '2-digit', minute: '2-digit' } as const;

function setPermission(permission: AlertPermission): void {
  useNotifications.setState({ permission });
  // The app finds out as it would on a phone: by coming back from the system settings.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function AlertsPanel(): ReactNode {
  const { permission, scheduled } = useNotifications();
  const [next] = scheduled;
  return (
    <Section title="Notifications" inset>
      <Choice
        label="Notification permission"
        options={PERMISSIONS}
        value={permission}
        onChange={setPermission}
      />
      {next && <Button label="Show the next alert now" onPress={() => fire(next)} />}
      {scheduled.map(({ at, body }) => (
        <Text key={at} variant="fine" tone="muted" numberOfLines={2}>
          {new Date(at).toLocaleString('en-GB', WHEN)} · {body}
        </Text>
      ))}
    </Section>
  );
}
