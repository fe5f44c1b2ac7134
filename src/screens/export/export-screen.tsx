import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { countBookings } from '../../book/export';
import { countLimited } from '../../book/limits';
import { periodAround, shifted } from '../../domain/periods';
import { LAST_DAY } from '../../domain/schemas';
import { isoDay, type Day, type DayRange } from '../../domain/time';
import { exportText } from '../../i18n/text/export';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { ChoiceSection } from '../../ui/chip';
import { Section } from '../../ui/layout';
import { CheckRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Progress } from '../../ui/states';
import { Hint } from '../../ui/text';
import { useBook, useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePace } from '../shared/pace';
import { usePorts } from '../shared/ports';
import { RangeChips } from '../shared/range-chips';
import { useFormat } from '../shared/shop';
import { useShareSpreadsheet } from '../shared/spreadsheet';
import { writeAppointments, writeClients } from './sheets';

const PRESETS = {
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisYear: ['year', 0],
  lastYear: ['year', -1],
} as const;
type Preset = keyof typeof PRESETS;

const PERIODS = [...(Object.keys(PRESETS) as Preset[]), 'everything', 'otherDates'] as const;

function daysOf(preset: Preset | 'everything', today: Day): DayRange {
  if (preset === 'everything') return { from: 0, to: LAST_DAY };
  const [unit, periodsOn] = PRESETS[preset];
  return shifted(periodAround(today, unit, 0), periodsOn);
}

export function ExportScreen(): ReactNode {
  const t = useText(exportText);
  const title = useText(settingsText)('exportCsv');
  const book = useBook();
  const phone = usePorts();
  const format = useFormat();
  const today = useToday();
  const share = useShareSpreadsheet();
  const [fraction, runPaced] = usePace();
  const [subject, setSubject] = useState<'clients' | 'appointments'>('clients');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('thisMonth');
  const [picked, setPicked] = useState(() => daysOf('thisMonth', today));
  const days = period === 'otherDates' ? picked : daysOf(period, today);
  const counts = {
    clients: useRead(countLimited)?.clients,
    appointments: useRead(countBookings, days, { keepPrevious: true }),
  };
  const count = counts[subject];

  function send(): Promise<void> {
    const dated = subject === 'clients' || period === 'everything' ? [today] : [days.from, days.to];
    return share([t(subject).toLowerCase(), ...dated.map(isoDay)].join('_'), (addRows) =>
      subject === 'clients'
        ? writeClients({ book, phone, t, addRows })
        : runPaced((pace) => writeAppointments({ book, phone, t, addRows }, days, pace)),
    );
  }

  const action = count !== undefined && (
    <Button
      kind="primary"
      label={
        count === 0 ? t('nothing') : t(`${subject}Action`, { count, number: format.number(count) })
      }
      disabled={count === 0}
      onPress={send}
    />
  );
  return (
    <Screen
      title={title}
      footer={fraction === null ? action : <Progress label={t('writing')} fraction={fraction} />}
    >
      {(['clients', 'appointments'] as const).map((own) => (
        <CheckRow
          key={own}
          radio
          icon={own === 'clients' ? Users : CalendarDays}
          title={t(own)}
          detail={t(`${own}Hint`)}
          checked={own === subject}
          onChange={() => setSubject(own)}
        />
      ))}
      {subject === 'appointments' && (
        <ChoiceSection
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t(value) }))}
          value={period}
          onChange={setPeriod}
        >
          {period === 'otherDates' && <RangeChips value={picked} onChange={setPicked} />}
        </ChoiceSection>
      )}
      <Section inset>
        <Hint>{t('hint')}</Hint>
      </Section>
    </Screen>
  );
}
