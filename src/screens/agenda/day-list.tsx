import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, useEffect, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { at } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { SCROLLS_IN_PAGER } from '../../ui/pager';
import { FLOATING_CLEARANCE } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useNow } from '../shared/clock';
import { openNewAppointment } from '../shared/routes';
import { BookingRow } from './booking-row';
import { entriesOf, type Entry } from './entries';
import { GapRow, NowLine, TimeOffRow } from './quiet-rows';
import { useDay, useUsableMin, type DayProps } from './use-day';

interface DayListProps extends DayProps {
  selected: ReadonlySet<string>;
  onToggle: (id: string) => void;
}

// A day of up to this many lines is shown from its top, whatever the hour.
const FITS_ON_SCREEN = 6;

/** Brings a booking into view when it is added to the page or moved on it. */
function useFollowArrivals(entries: Entry[] | undefined): Ref<LegendListRef> {
  const list = useRef<LegendListRef>(null);
  const previous = useRef(entries);
  useEffect(() => {
    const before = previous.current;
    previous.current = entries;
    if (!before || !entries) return;
    const index = entries.findIndex(
      ({ kind, key, start }) =>
        kind === 'booking' && !before.some((old) => old.key === key && old.start === start),
    );
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }, [entries]);
  return list;
}

export const DayList = memo(function DayList({
  day,
  barberId,
  selected,
  onToggle,
}: DayListProps): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const usableMin = useUsableMin();
  const agenda = useDay({ day, barberId });
  const entries = useMemo(
    () => agenda && entriesOf(agenda, day, now, usableMin),
    [agenda, day, now, usableMin],
  );
  const list = useFollowArrivals(entries);
  if (!agenda || !entries) return null;

  function line({ item }: { item: Entry }): ReactNode {
    if (item.kind === 'now') return <NowLine now={item.start} />;
    if (item.kind === 'gap') return <GapRow gap={item} />;
    if (item.kind === 'off') return <TimeOffRow span={item} exception={item.exception} />;
    return (
      <BookingRow
        booking={item.booking}
        overnight={item.start < at(day)}
        selected={selected.size > 0 ? selected.has(item.key) : undefined}
        onToggle={onToggle}
      />
    );
  }

  const closed = agenda.availability.every(({ shifts }) => shifts.length === 0);
  const empty = !entries.some(({ kind }) => kind === 'booking') && (
    <Empty
      icon={Scissors}
      title={t('nothingThisDay')}
      detail={closed ? t('closedThisDay') : undefined}
    >
      <Button
        icon={Plus}
        label={t('add')}
        onPress={() =>
          openNewAppointment({ day, barberIds: barberId === null ? undefined : [barberId] })
        }
      />
    </Empty>
  );
  // Today opens one line above whoever is in the chair.
  const current = entries.some(({ kind }) => kind === 'now')
    ? entries.findIndex(({ end }) => end >= now) - 1
    : 0;

  return (
    <LegendList
      ref={list}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={line}
      extraData={selected}
      recycleItems
      estimatedItemSize={66}
      drawDistance={120}
      initialScrollIndex={current > 0 && entries.length > FITS_ON_SCREEN ? current : undefined}
      ListHeaderComponent={empty || null}
      style={SCROLLS_IN_PAGER}
      contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
    />
  );
});
