import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { IconButton } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column, Fade, Inline, Rule } from '../../ui/layout';
import { Dot } from '../../ui/marks';
import { CheckRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { useShop } from '../shared/shop';
import { useDayJobs } from './day-jobs';
import type { DayProps } from './use-day';
import { WaitlistNotice } from './waitlist-notice';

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

export function Toolbar({ day, barberId, onBarber, view, onView }: ToolbarProps): ReactNode {
  const t = useText(agendaText);
  const { isTeam, barberById } = useShop();
  const { pressing, others } = useDayJobs({ day, barberId });
  const barber = barberById(barberId ?? '');

  return (
    <>
      <Inline gap="none" style={{ paddingRight: space.xs, paddingBottom: space.xs }}>
        <Column grow style={{ overflow: 'hidden' }}>
          <ChipStrip>
            {isTeam && (
              <Chip
                label={barber?.name ?? t('everyone')}
                spoken={`${t('barber')}: ${barber?.name ?? t('allBarbers')}`}
                dot={barber?.color}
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
            {(pressing.length > 0 ? pressing : others).map(({ label, onPress }) => (
              <Chip key={label} label={label} onPress={onPress} />
            ))}
          </ChipStrip>
          <Fade reach={10} style={{ top: 0, bottom: 0, right: 0 }} />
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
