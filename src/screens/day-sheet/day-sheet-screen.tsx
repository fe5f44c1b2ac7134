import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { readDaySheet, type SheetDay } from '../../book/day-sheet';
import { parseIsoDay } from '../../domain/time';
import { capitalised } from '../../i18n/format';
import { agendaText } from '../../i18n/text/agenda';
import { daySheetText } from '../../i18n/text/day-sheet';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chip';
import { Column, Inline } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { Hint } from '../../ui/text';
import { BarberChips } from '../shared/barber-choice';
import { useRead } from '../shared/book';
import { Bubble } from '../shared/bubble';
import { useToday } from '../shared/clock';
import { DateChip } from '../shared/date-picker';
import { useOpenChat } from '../shared/messaging';
import { dotted, useNaming } from '../shared/naming';
import { useFormat, useShop } from '../shared/shop';

function useDayText(): (day: SheetDay) => string {
  const t = useText(daySheetText);
  const format = useFormat();
  const naming = useNaming();
  return ({ day, working, jobs, away }) => {
    const entries = [
      ...jobs.map(({ client, lines, ...span }) => ({
        ...span,
        what: dotted(naming.client(client), lines.length > 0 && naming.services(lines)),
      })),
      ...away.map((span) => ({ ...span, what: t('timeOff') })),
    ].sort((a, b) => a.start - b.start);
    return [
      capitalised(format.day(day, 'long')),
      ...entries.map((entry) => `${format.span(entry)} ${entry.what}`),
      ...(jobs.length === 0 ? [t(working ? 'nothingBooked' : 'dayOff')] : []),
    ].join('\n');
  };
}

export function DaySheetScreen(): ReactNode {
  const t = useText(daySheetText);
  const today = useToday();
  const dayText = useDayText();
  const openChat = useOpenChat();
  const { activeBarbers, settings } = useShop();
  const params = useLocalSearchParams<{ day?: string; barberId?: string }>();
  const [from, setFrom] = useState(parseIsoDay(params.day ?? '') ?? today);
  const [length, setLength] = useState(1);
  const [chosenId, setBarber] = useState(params.barberId);
  // The first barber is usually the owner, who has the book in hand.
  const { id, name, phone } =
    activeBarbers.find((barber) => barber.id === chosenId) ?? activeBarbers[1] ?? activeBarbers[0];
  const days = useRead(readDaySheet, { from, to: from + length - 1, barberId: id });
  const text = days && [dotted(name, settings.shopName), ...days.map(dayText)].join('\n\n');

  const footer = (
    <Button
      kind="primary"
      label={phone === null ? t('share') : t('sendTo', { name })}
      onPress={() => text && openChat(phone, text)}
    />
  );
  return (
    <Screen title={useText(agendaText)('daySheet')} footer={footer}>
      <Column inset gap="sm">
        <Column>
          <BarberChips value={id} onChange={setBarber} />
          <Inline wrap style={{ justifyContent: 'space-between' }}>
            <Choice
              label={t('period')}
              options={[
                { value: 1, label: t('day') },
                { value: 7, label: t('week') },
              ]}
              value={length}
              onChange={setLength}
            />
            <DateChip label={t(length === 1 ? 'date' : 'from')} value={from} onChange={setFrom} />
          </Inline>
        </Column>
        {!!text && <Bubble>{text}</Bubble>}
        <Hint>{t('private')}</Hint>
        {phone === null && (
          <Notice text={t('noPhone', { name })}>
            <Button label={t('addPhone')} onPress={() => router.navigate('/settings/barbers')} />
          </Notice>
        )}
      </Column>
    </Screen>
  );
}
