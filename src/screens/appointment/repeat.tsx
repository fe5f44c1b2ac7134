import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { repeatStarts, type Repeat } from '../../domain/repeats';
import { dayOf, type WallTime } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { refusalText } from '../../i18n/text/refusals';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { ChipWrap, Choice } from '../../ui/chip';
import { Labelled } from '../../ui/field';
import { Column, Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Notice } from '../../ui/states';
import { Stepper } from '../../ui/stepper';
import type { Action } from '../../ui/touchable';
import { useToday } from '../shared/clock';
import { DateChip } from '../shared/date-picker';
import { useFormat } from '../shared/shop';

/** "6 appointments, last on 3 Jun 2027", or why there can be none. */
function useOutcome(start: WallTime, repeat: Repeat): { text: string; refused: boolean } {
  const t = useText(bookingText);
  const refusal = useText(refusalText);
  const format = useFormat();
  const starts = repeatStarts(start, repeat, useToday());
  if (typeof starts === 'string') return { text: refusal(starts), refused: true };
  const date = format.day(dayOf(starts.at(-1) ?? start), 'withYear');
  return {
    text: `${t('appointmentCount', { count: starts.length })}, ${t('lastOn', { date })}`,
    refused: false,
  };
}

export function RepeatRow({
  start,
  repeat,
  onPress,
}: {
  start: WallTime;
  repeat: Repeat;
  onPress: Action;
}): ReactNode {
  const t = useText(bookingText);
  return (
    <Row
      icon={RepeatIcon}
      title={t('everyWeeks', { count: repeat.everyWeeks })}
      detail={useOutcome(start, repeat).text}
      onPress={onPress}
    />
  );
}

interface RepeatSheetProps {
  start: WallTime;
  repeat: Repeat | null;
  onChange: (repeat: Repeat | null) => void;
  onClose: () => void;
}

const USUAL_COUNT = 6;

export function RepeatSheet({
  start,
  repeat: initial,
  onChange,
  onClose,
}: RepeatSheetProps): ReactNode {
  const t = useText(bookingText);
  const [repeat, setRepeat] = useState<Repeat>(initial ?? { everyWeeks: 4, count: USUAL_COUNT });
  const { everyWeeks } = repeat;
  const outcome = useOutcome(start, repeat);
  const endings = [
    { value: true, label: t('afterCount') },
    { value: false, label: t('onDate') },
  ];

  function finish(chosen: Repeat | null): void {
    onChange(chosen);
    onClose();
  }

  const footer = (
    <Inline>
      <Button label={t('noRepeat')} onPress={() => finish(null)} />
      <Button
        grow
        kind="primary"
        label={t('repeat')}
        disabled={outcome.refused}
        onPress={() => finish(repeat)}
      />
    </Inline>
  );
  return (
    <Sheet title={t('repeats')} onClose={onClose} footer={footer}>
      <Column inset gap="md">
        <Stepper
          label={t('weeksApart')}
          shown={t('everyWeeks', { count: everyWeeks })}
          value={everyWeeks}
          min={1}
          max={52}
          onChange={(weeks) => setRepeat({ ...repeat, everyWeeks: weeks })}
        />
        <Labelled label={t('ends')}>
          <Choice
            label={t('ends')}
            options={endings}
            value={'count' in repeat}
            onChange={(byCount) =>
              setRepeat(
                byCount
                  ? { everyWeeks, count: USUAL_COUNT }
                  : { everyWeeks, until: dayOf(start) + 26 * 7 },
              )
            }
          />
        </Labelled>
        {'count' in repeat ? (
          <Stepper
            label={t('howMany')}
            shown={t('appointmentCount', { count: repeat.count })}
            value={repeat.count}
            min={2}
            max={105}
            onChange={(count) => setRepeat({ everyWeeks, count })}
          />
        ) : (
          <ChipWrap>
            <DateChip
              label={t('until')}
              value={repeat.until}
              onChange={(until) => setRepeat({ everyWeeks, until })}
            />
          </ChipWrap>
        )}
        <Notice warning={outcome.refused} text={outcome.text} />
      </Column>
    </Sheet>
  );
}
