import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { startOfWeek, type Day } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { Pager } from '../../ui/pager';
import { Screen } from '../../ui/screen';
import { useAgendaDay, useSetAgendaDay } from '../shared/agenda-day';
import { useToday } from '../shared/clock';
import { openNewAppointment } from '../shared/routes';
import { useShop } from '../shared/shop';
import { AdBanner } from './ad-banner';
import { DayHeader } from './day-header';
import { DayList } from './day-list';
import { useGuide } from './guide';
import { SelectionBar, useSelection } from './selection';
import { Timeline } from './timeline';
import { Toolbar, type View } from './toolbar';
import { WalkInSheet } from './walk-in-sheet';
import { WeekStrip } from './week-strip';

function FloatingActions({ day, barberId }: { day: Day; barberId: string | null }): ReactNode {
  const t = useText(agendaText);
  const today = useToday();
  const setDay = useSetAgendaDay();
  return (
    <>
      {day === today ? (
        <Button
          floating
          icon={Armchair}
          label={t('walkIn')}
          onPress={() => openSheet(WalkInSheet, { barberId })}
        />
      ) : (
        <Button floating label={t('backToToday')} onPress={() => setDay(today)} />
      )}
      <IconButton
        floating
        kind="secondary"
        icon={Mic}
        label={t('voiceBooking')}
        onPress={() => router.navigate('/voice')}
      />
      <IconButton
        floating
        kind="primary"
        icon={Plus}
        label={t('newAppointment')}
        onPress={() =>
          openNewAppointment({ day, barberIds: barberId === null ? undefined : [barberId] })
        }
      />
    </>
  );
}

export function AgendaScreen(): ReactNode {
  const day = useAgendaDay();
  const setDay = useSetAgendaDay();
  const { isTeam, barberById, settings } = useShop();
  const [chosenBarber, setBarber] = useState<string | null>(null);
  const [chosenView, setView] = useState<View>('list');
  // A filter on a barber who has since left would hide the whole day.
  const barberId = isTeam && barberById(chosenBarber ?? '')?.active ? chosenBarber : null;
  const view = chosenView === 'week' && isTeam && barberId === null ? 'columns' : chosenView;
  const { selected, toggle, select } = useSelection(`${day} ${barberId} ${view}`);
  const tip = useGuide();

  const stride = view === 'week' ? 7 : 1;
  const first = view === 'week' ? startOfWeek(day, settings.weekStart) : day;
  const turn = useCallback((step: number) => setDay(day + step * stride), [day, stride, setDay]);
  const selecting = selected.size > 0;

  function page(index: number): ReactNode {
    const from = index * stride + (first % stride);
    if (view === 'list')
      return <DayList day={from} barberId={barberId} selected={selected} onToggle={toggle} />;
    return <Timeline from={from} to={from + stride - 1} barberId={barberId} />;
  }

  return (
    <Screen
      tab
      scroll={false}
      floating={!selecting && <FloatingActions day={day} barberId={barberId} />}
      footer={
        selecting && (
          <SelectionBar day={day} barberId={barberId} selected={selected} onSelect={select} />
        )
      }
      below={
        <>
          <AdBanner />
          {tip('tipClients')}
        </>
      }
    >
      <DayHeader day={day} barberId={barberId} />
      {view !== 'week' && <WeekStrip day={day} barberId={barberId} />}
      <Toolbar day={day} barberId={barberId} onBarber={setBarber} view={view} onView={setView} />
      {tip('tipAgenda')}
      <Pager key={view} index={Math.floor(first / stride)} onTurn={turn}>
        {page}
      </Pager>
      {tip('tipVoice')}
    </Screen>
  );
}
