import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { readFreeTimes } from '../../book/free-times';
import { linesFor } from '../../domain/lines';
import type { ClientSummary } from '../../domain/model';
import type { Day, DayRange } from '../../domain/time';
import { toggled } from '../../domain/toggled';
import { freeTimesText } from '../../i18n/free-times';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Column, Inline, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Empty, Notice } from '../../ui/states';
import { BarberChoice } from '../shared/barber-choice';
import { useRead } from '../shared/book';
import { ClientSheet } from '../shared/client-search';
import { useToday } from '../shared/clock';
import { useHandOver } from '../shared/messaging';
import { dotted, useNaming } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { usePublicName } from '../shared/public-name';
import { useReachOut } from '../shared/reach-out';
import { ServiceChips } from '../shared/service-chips';
import { useFormat, useShop } from '../shared/shop';
import { useUnsavedGuard } from '../shared/unsaved';
import { refreshed, unedited, type Edit } from './edits';
import { daysFrom, RangePicker } from './range-picker';

const USUAL_DAYS = 3;

function NothingFree({
  next,
  onNext,
}: {
  next: Day | null;
  onNext: (day: Day) => void;
}): ReactNode {
  const t = useText(shareText);
  const naming = useNaming();
  return (
    <Empty
      icon={CalendarX}
      title={t('nothingFree')}
      detail={next === null ? t('nothingAhead') : t('nextFreeDay', { date: naming.date(next) })}
    >
      {next === null ? (
        <Button label={t('checkHours')} onPress={() => router.navigate('/settings/hours')} />
      ) : (
        <Button label={t('showThatDay')} onPress={() => onNext(next)} />
      )}
    </Empty>
  );
}

function SendButtons({
  text,
  onSent,
}: {
  text: string;
  onSent: (text: string) => void;
}): ReactNode {
  const t = useText(shareText);
  const handOver = useHandOver();
  const reachOut = useReachOut();
  const { links } = usePorts();
  const disabled = text.trim() === '';

  async function toClient(): Promise<void> {
    const client = await ask<ClientSummary>((answer) => (
      <ClientSheet title={t('toClient')} onPick={answer} onClose={() => answer(null)} />
    ));
    if (client && (await reachOut(client, text))) onSent(text);
  }

  async function share(): Promise<void> {
    if (await handOver(links.share(text))) onSent(text);
  }

  return (
    <Inline>
      <Button grow label={t('toClient')} disabled={disabled} onPress={toClient} />
      <Column style={{ flexGrow: 1 }}>
        <Button kind="primary" label={t('share')} disabled={disabled} onPress={share} />
      </Column>
    </Inline>
  );
}

export function FreeTimesScreen(): ReactNode {
  const t = useText(shareText);
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const publicName = usePublicName();
  const { settings, activeServices } = useShop();
  const [chosen, setRange] = useState<DayRange>();
  const [barberId, setBarberId] = useState<string | null>(null);
  const [serviceIds, setServiceIds] = useState<string[]>([]);
  const [edit, setEdit] = useState<Edit>();
  const [sent, setSent] = useState('');

  const range = chosen && chosen.from >= today ? chosen : daysFrom(today, USUAL_DAYS);
  const lines = serviceIds.length > 0 ? linesFor(serviceIds, activeServices) : undefined;
  const free = useRead(
    readFreeTimes,
    { ...range, barberId, lines },
    { follows: 'clock', keepPrevious: true },
  );
  const written = {
    heading: dotted(
      t('freeAt', { shop: settings.shopName }),
      lines && naming.services(lines),
      publicName(barberId),
    ),
    times: freeTimesText(free?.slots ?? [], { from: today, to: range.to }, format),
  };
  const { text, over } = edit ? refreshed(edit, written) : unedited(written);
  useUnsavedGuard(text !== unedited(written).text && text !== sent);

  return (
    <Screen
      title={t('sendFreeTimes')}
      footer={<SendButtons text={written.times && text} onSent={setSent} />}
    >
      <RangePicker value={range} onChange={setRange} />
      {free?.slots.length === 0 && (
        <NothingFree next={free.nextFreeDay} onNext={(day) => setRange(daysFrom(day, 1))} />
      )}
      {written.times !== '' && (
        <Section inset>
          {over.times !== written.times && (
            <Notice warning text={t('outdated')}>
              <Button label={t('rewrite')} onPress={() => setEdit(undefined)} />
            </Notice>
          )}
          <Field
            label={t('message')}
            multiline
            numberOfLines={9}
            value={text}
            onChangeText={(typed) => setEdit({ text: typed, over })}
          />
        </Section>
      )}
      {free && (
        <BarberChoice value={barberId} onChange={setBarberId} nobodyLabel={t('anyBarber')} />
      )}
      {free && activeServices.length > 1 && (
        <Section title={t('toFit')} inset>
          <ServiceChips
            selectedIds={serviceIds}
            onToggle={({ id }) => setServiceIds(toggled(serviceIds, id))}
          />
        </Section>
      )}
    </Screen>
  );
}
