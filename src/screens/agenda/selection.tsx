import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { toggled } from '../../domain/toggled';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { ask, confirm } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';
import { useChanges } from '../shared/changes';
import { dotted, useNaming } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { RescheduleSheet } from '../shared/reschedule-sheet';
import { useFormat } from '../shared/shop';
import { useDay, type DayProps } from './use-day';

const NONE: ReadonlySet<string> = new Set();

interface Selection {
  selected: ReadonlySet<string>;
  toggle: (id: string) => void;
  select: (ids: string[]) => void;
}

/** The selection ends when `page` changes, so that nothing out of sight is ever acted on. */
export function useSelection(page: string): Selection {
  const { haptics } = usePorts();
  const [selected, setSelected] = useState(NONE);
  const [selectedOn, setSelectedOn] = useState(page);
  if (selectedOn !== page) {
    setSelectedOn(page);
    setSelected(NONE);
  }
  const toggle = useCallback(
    (id: string) => {
      haptics.play('picked');
      setSelected((ids) => new Set(toggled([...ids], id)));
    },
    [haptics],
  );
  const select = useCallback(
    (ids: string[]) => setSelected(ids.length > 0 ? new Set(ids) : NONE),
    [],
  );
  return { selected, toggle, select };
}

export function SelectionBar({
  selected,
  onSelect,
  ...page
}: DayProps & { selected: ReadonlySet<string>; onSelect: Selection['select'] }): ReactNode {
  const t = useText(agendaText);
  const format = useFormat();
  const naming = useNaming();
  const changes = useChanges();
  const { overnight = [], bookings = [] } = useDay(page) ?? {};
  const chosen = [...overnight, ...bookings].filter(({ id }) => selected.has(id));
  const stop = (): void => onSelect([]);
  useBackButton(stop);
  // Left on under another tab, it would swallow the back button there.
  useFocusEffect(useCallback(() => () => onSelect([]), [onSelect]));

  async function reschedule(): Promise<void> {
    const [first, ...rest] = chosen;
    if (!first) return;
    const moved = await ask<boolean>((answer) => (
      <RescheduleSheet bookings={[first, ...rest]} onClose={answer} />
    ));
    if (moved) stop();
  }

  async function cancel(): Promise<void> {
    const lines = chosen.map(({ start, client }) =>
      dotted(format.time(start), naming.client(client)),
    );
    const sure = await confirm({
      title: t('cancelThese', { count: chosen.length }),
      lines,
      yes: t('yesCancel'),
      no: t('keep'),
    });
    if (sure && (await changes.mark(chosen, 'cancelled'))) stop();
  }

  return (
    <>
      <Inline gap="none" style={{ marginHorizontal: -space.md, marginTop: -space.sm }}>
        <IconButton icon={X} label={t('stopSelecting')} onPress={stop} />
        <Text variant="strong" grow aria-live="polite">
          {t('selected', { count: chosen.length })}
        </Text>
        <Button
          kind="quiet"
          label={t('selectAll')}
          onPress={() =>
            onSelect([
              ...selected,
              ...bookings.filter(({ status }) => status === 'booked').map(({ id }) => id),
            ])
          }
        />
      </Inline>
      <Inline>
        <Button grow label={t('cancel')} onPress={cancel} />
        <Button grow kind="primary" label={t('reschedule')} onPress={reschedule} />
      </Inline>
    </>
  );
}
