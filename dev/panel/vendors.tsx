import { useEffect, useState, type ReactNode } from 'react';
import { system } from '../../src/device/system';
import { Chip, ChipWrap, Choice, type Option } from '../../src/ui/chip';
import { Section } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { opened } from '../ports';
import { backend, grantPaidTier, vendors } from '../stand-ins/vendors';
import type { CapturedEvent } from '../stand-ins/vendors/analytics';
import type { Condition } from '../stand-ins/vendors/backend';
import { NEW_ACCOUNT } from '../stand-ins/vendors/billing';

const { billing, analytics } = vendors;

const CONDITIONS: Option<Condition>[] = [
  { value: 'online', label: 'Online' },
  { value: 'offline', label: 'Offline' },
  { value: 'hanging', label: 'Hanging' },
  { value: 'refusing', label: 'Refusing' },
];

const describe = (events: CapturedEvent[]): string =>
  [
    `${events.length} received`,
    ...events.slice(-5).map(({ name, fields }) => `${name} ${fields}`),
  ].join('\n');

export function VendorsPanel(): ReactNode {
  const [condition, setCondition] = useState<Condition>('online');
  const [events, setEvents] = useState<CapturedEvent[]>();
  // SQLite is left alone until the book has opened, which it cannot in a second browser tab.
  useEffect(() => void opened.db?.then(backend.condition).then(setCondition, () => undefined), []);

  async function changeCondition(next: Condition): Promise<void> {
    await backend.setCondition(next);
    // An empty change has the app ask for its status again.
    await billing.change({});
    setCondition(next);
  }

  return (
    <Section inset title="Billing, ads and analytics">
      <ChipWrap>
        <Chip label="Grant the paid tier" onPress={grantPaidTier} />
        <Chip label="Back to free" onPress={() => billing.change(NEW_ACCOUNT)} />
        <Chip
          label="End the trial"
          onPress={() => billing.change({ paid: 0, trialEnds: system.now(), onThisPhone: 1 })}
        />
        <Chip
          label="Buy on another phone"
          onPress={() => billing.change({ paid: 1, onThisPhone: 0 })}
        />
        <Chip label="Show events" onPress={() => analytics.captured().then(setEvents)} />
      </ChipWrap>
      {events && <Text variant="caption">{describe(events)}</Text>}
      <Choice label="Vendors" options={CONDITIONS} value={condition} onChange={changeCondition} />
    </Section>
  );
}
