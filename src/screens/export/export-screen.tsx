import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { countBookings } from '../../book/export';
import { countLimited } from '../../book/limits';
import { LAST_DAY } from '../../domain/schemas';
import { dayFrom, isoDay, partsOf, startOfMonth, type Day, type DayRange } from '../../domain/time';
import { exportText } from '../../i18n/text/export';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chip';
import { Labelled } from '../../ui/field';
import { Inline, Section } from '../../ui/layout';
import { CheckRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Progress } from '../../ui/states';
import { Text } from '../../ui/text';
import { useBook, useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { DateChip } from '../shared/date-picker';
import { usePace } from '../shared/pace';
import { useFormat } from '../shared/shop';
import { useShareSpreadsheet } from '../shared/spreadsheet';
import { writeAppointments, writeClients } from './sheets';

const PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'everything',
  'otherDates',
] as const;
type Period = (typeof PERIODS)[number];

function daysOf(period: Exclude<Period, 'otherDates'>, today: Day): DayRange {
  if (period === 'everything') return { from: 0, to: LAST_DAY };
  const back = period.startsWith('last') ? 1 : 0;
  const year = partsOf(today).year - back;
  return period.endsWith('Year')
    ? { from: dayFrom(year, 1, 1), to: dayFrom(year, 12, 31) }
    : { from: startOfMonth(today, -back), to: startOfMonth(today, 1 - back) - 1 };
}

export function ExportScreen(): ReactNode {
  const t = useText(exportText);
  const title = useText(settingsText)('exportCsv');
  const book = useBook();
  const format = useFormat();
  const today = useToday();
  const share = useShareSpreadsheet();
  const [fraction, runPaced] = usePace();
  const [subject, setSubject] = useState<'clients' | 'appointments'>('clients');
  const [period, setPeriod] = useState<Period>('thisMonth');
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
        ? writeClients({ book, t, addRows })
        : runPaced((pace) => writeAppointments({ book, t, addRows }, days, pace)),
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
        <Section title={t('period')} inset>
          <Choice
            label={t('period')}
            options={PERIODS.map((value) => ({ value, label: t(value) }))}
            value={period}
            onChange={setPeriod}
          />
          {period === 'otherDates' && (
            <Inline gap="md" wrap>
              <Labelled label={t('from')}>
                <DateChip
                  label={t('from')}
                  value={days.from}
                  onChange={(from) => setPicked({ from, to: Math.max(from, days.to) })}
                />
              </Labelled>
              <Labelled label={t('until')}>
                <DateChip
                  label={t('until')}
                  value={days.to}
                  onChange={(to) => setPicked({ from: Math.min(days.from, to), to })}
                />
              </Labelled>
            </Inline>
          )}
        </Section>
      )}
      <Section inset>
        <Text variant="caption" tone="muted">
          {t('hint')}
        </Text>
      </Section>
    </Screen>
  );
}
