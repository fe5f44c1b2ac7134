import Coffee from 'lucide-react-native/icons/coffee';
import { useMemo, useState, type ReactNode } from 'react';
import {
  isAllDay,
  isUsable,
  type CalendarEvent,
  type Occurrence,
} from '../../domain/import/calendar';
import { toggled } from '../../domain/toggled';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { CheckRow, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useWhen } from './use-when';

/** The all-day events that share a title, by the first of them. */
type Group = Occurrence & { more: number };

function groupsOf(events: readonly CalendarEvent[]): Group[] {
  const groups = new Map<string, Group>();
  for (const event of events.filter(isUsable).filter(isAllDay)) {
    const group = groups.get(event.title);
    if (group) group.more++;
    else groups.set(event.title, { ...event, more: 0 });
  }
  return [...groups.values()];
}

interface AllDaySheetProps {
  groups: Group[];
  initial: readonly string[];
  onAnswer: (titles: readonly string[]) => void;
}

function AllDaySheet({ groups, initial, onAnswer }: AllDaySheetProps): ReactNode {
  const t = useText(importText);
  const when = useWhen();
  const [titles, setTitles] = useState(initial);
  const finish = (): void => onAnswer(titles);
  return (
    <Sheet
      tall
      title={t('whichAreOff')}
      onClose={finish}
      footer={<Button kind="primary" label={t('finish')} onPress={finish} />}
    >
      <CheckRow
        title={t('selectAll')}
        checked={titles.length === groups.length}
        onChange={(checked) => setTitles(checked ? groups.map(({ title }) => title) : [])}
      />
      <List
        data={groups}
        extraData={titles}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CheckRow
            title={item.title || t('unnamed')}
            detail={
              item.more > 0 ? t('andMore', { first: when(item), number: item.more }) : when(item)
            }
            checked={titles.includes(item.title)}
            onChange={() => setTitles(toggled(titles, item.title))}
          />
        )}
      />
    </Sheet>
  );
}

interface AllDayRowProps {
  events: readonly CalendarEvent[];
  value: readonly string[];
  onChange: (titles: readonly string[]) => void;
}

/** None is taken unasked, since a birthday must not close the shop. */
export function AllDayRow({ events, value, onChange }: AllDayRowProps): ReactNode {
  const t = useText(importText);
  const groups = useMemo(() => groupsOf(events), [events]);
  if (groups.length === 0) return null;
  async function choose(): Promise<void> {
    onChange(
      (await ask<readonly string[]>((answer) => (
        <AllDaySheet groups={groups} initial={value} onAnswer={answer} />
      ))) ?? value,
    );
  }
  return (
    <Row
      icon={Coffee}
      title={t('allDay')}
      detail={t('takenAsOff', { some: value.length, all: groups.length })}
      onPress={choose}
    />
  );
}
