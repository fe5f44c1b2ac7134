import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactNode } from 'react';
import { importEvents, knownEvents } from '../../book/import/events';
import { isUsable } from '../../domain/import/calendar';
import { planEvents, type CalendarImport, type PlannedEvent } from '../../domain/import/event-plan';
import { asLines } from '../../domain/text';
import { importText } from '../../i18n/text/import';
import { importFaultText } from '../../i18n/text/import-faults';
import { useText } from '../../i18n/use-text';
import { SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { BarberChoice } from '../shared/barber-choice';
import { useBook, useRead } from '../shared/book';
import { dotted, useNaming } from '../shared/naming';
import { useShop } from '../shared/shop';
import { AllDayRow } from './all-day-row';
import { Preview, type Described } from './preview';
import { useWhen } from './use-when';

export type Calendar = Pick<CalendarImport, 'events' | 'titles'>;

interface CalendarPreviewProps {
  title: string;
  calendar: Calendar;
  children: ReactNode;
}

export function CalendarPreview({ title, calendar, children }: CalendarPreviewProps): ReactNode {
  const t = useText(importText);
  const why = useText(importFaultText);
  const book = useBook();
  const naming = useNaming();
  const when = useWhen();
  const { activeBarbers, barberById } = useShop();
  const [barberId, setBarberId] = useState(activeBarbers[0].id);
  const [addNames, setAddNames] = useState(true);
  const [timeOff, setTimeOff] = useState<readonly string[]>([]);
  const known = useRead(knownEvents);
  const input = useMemo(
    () => ({ ...calendar, barberId, addNames, timeOff }),
    [calendar, barberId, addNames, timeOff],
  );
  const planned = useMemo(() => known && planEvents(input, known), [input, known]);
  if (!planned) return <Screen title={title}>{children}</Screen>;

  function describe({ event, outcome, appointment, remark }: PlannedEvent): Described {
    const name = appointment?.client?.name ?? (event.title || t('unnamed'));
    if (!isUsable(event)) return { title: name, problem: why(event.fault) };
    const what = appointment
      ? dotted(
          appointment.client ? !appointment.client.id && t('newClient') : t('walkIn'),
          naming.services(appointment.lines),
          appointment.barberId !== barberId && barberById(appointment.barberId)?.name,
        )
      : outcome === 'new' && t('timeOff');
    return {
      title: name,
      detail: asLines([when(event), what]),
      problem: remark && why(remark),
    };
  }

  return (
    <Preview
      title={title}
      items={planned}
      outcomes={planned.map(({ outcome }) => outcome)}
      describe={describe}
      save={(pace) => book.write(importEvents, { ...input, pace })}
    >
      {children}
      {[...calendar.titles.values()].some(({ client }) => client?.kind === 'new') && (
        <SwitchRow
          icon={UserPlus}
          title={t('addNames')}
          checked={addNames}
          onChange={setAddNames}
        />
      )}
      <AllDayRow events={calendar.events} value={timeOff} onChange={setTimeOff} />
      <BarberChoice value={barberId} onChange={setBarberId} />
    </Preview>
  );
}
