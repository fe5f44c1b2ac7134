import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coffee from 'lucide-react-native/icons/coffee';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { isUnmarked } from '../../domain/takings';
import { dayOf, isoDay } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { IconButton } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column, Inline, Rule } from '../../ui/layout';
import { Dot } from '../../ui/marks';
import { CheckRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { useNow } from '../shared/clock';
import { addException } from '../shared/exception-sheet';
import { useShop } from '../shared/shop';
import { CloseDaySheet } from './close-day-sheet';
import { LateSheet } from './late-sheet';
import { RemindChip } from './remind-chip';
import { useDay, type DayProps } from './use-day';
import { WaitlistChip, WaitlistNotice } from './waitlist-chip';

export type View = 'list' | 'columns' | 'week';

interface ToolbarProps extends DayProps {
  onBarber: (barberId: string | null) => void;
  view: View;
  onView: (view: View) => void;
}

function FilterSheet({
  barberId,
  onBarber,
  onClose,
}: Pick<ToolbarProps, 'barberId' | 'onBarber'> & { onClose: () => void }): ReactNode {
  const t = useText();
  const options = [{ id: null, name: t('allBarbers'), color: null }, ...useShop().activeBarbers];
  function pick(id: string | null): void {
    onBarber(id);
    onClose();
  }
  return (
    <Sheet title={t('barber')} onClose={onClose}>
      {options.map(({ id, name, color }) => (
        <CheckRow
          key={id}
          radio
          title={name}
          leading={color && <Dot color={color} size={14} />}
          checked={id === barberId}
          onChange={() => pick(id)}
        />
      ))}
    </Sheet>
  );
}

/** The day's jobs. Each chip shows only while it has something to do. */
export function Toolbar({ day, barberId, onBarber, view, onView }: ToolbarProps): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const { isTeam, barberById } = useShop();
  const bookings = useDay({ day, barberId })?.bookings ?? [];
  const barber = barberById(barberId ?? '');
  const filter = barber?.name ?? t('allBarbers');
  const unmarked = bookings.some((booking) => isUnmarked(booking, now));
  const ahead = bookings.some(({ status, end }) => status === 'booked' && end > now);

  return (
    <>
      <Inline gap="none" style={{ paddingRight: space.xs, paddingBottom: space.xs }}>
        <Column grow>
          <ChipStrip>
            {isTeam && (
              <Chip
                label={filter}
                spoken={`${t('barber')}: ${filter}`}
                dot={barber?.color}
                icon={barber ? undefined : Users}
                onPress={() => openSheet(FilterSheet, { barberId, onBarber })}
              />
            )}
            {view !== 'list' && (barber || !isTeam) && (
              <Chip
                role="checkbox"
                label={t('week')}
                selected={view === 'week'}
                onPress={() => onView(view === 'week' ? 'columns' : 'week')}
              />
            )}
            {ahead && day === dayOf(now) && (
              <Chip
                icon={Hourglass}
                label={t('runningLate')}
                onPress={() => openSheet(LateSheet, { day, barberId })}
              />
            )}
            {(unmarked || bookings.some(({ status }) => status === 'done')) && (
              <Chip
                icon={CheckCheck}
                label={t(unmarked ? 'closeDay' : 'takings')}
                onPress={() => openSheet(CloseDaySheet, { day, barberId })}
              />
            )}
            <RemindChip day={day} />
            <WaitlistChip day={day} barberId={barberId} />
            {isTeam && ahead && (
              <Chip
                icon={ClipboardList}
                label={t('daySheet')}
                onPress={() =>
                  router.navigate({
                    pathname: '/day-sheet',
                    params: { day: isoDay(day), barberId: barber?.id },
                  })
                }
              />
            )}
            {day >= dayOf(now) && (
              <Chip
                icon={Coffee}
                label={t('timeOff')}
                onPress={() => addException('off', day, barberId)}
              />
            )}
          </ChipStrip>
        </Column>
        <IconButton
          icon={view === 'list' ? Columns3 : List}
          label={t(view === 'list' ? 'showTimeline' : 'showList')}
          onPress={() => onView(view === 'list' ? 'columns' : 'list')}
        />
      </Inline>
      <WaitlistNotice />
      <Rule />
    </>
  );
}
