import type { ReactNode } from 'react';
import { dayOf, timeOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Chip, ChipWrap } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useClashSentence } from '../shared/clashes';
import { dotted, useNaming } from '../shared/naming';
import { useFormat } from '../shared/shop';
import type { Proposal } from './use-proposal';

/** Why the time will not do, if one was asked for, and the nearest that would. */
export function OtherTimes({ day, time, obstacle, fix }: Proposal): ReactNode {
  const t = useText(voiceText);
  const booking = useText(bookingText);
  const format = useFormat();
  const naming = useNaming();
  const clashSentence = useClashSentence();
  if (!obstacle) return null;

  const { state, clashes, nearest } = obstacle;
  const why =
    clashes.map(clashSentence).join('\n') ||
    booking(state === 'past' ? 'inThePast' : 'outsideHours');
  const times = (
    <Column>
      <Text variant="label" tone="muted">
        {t(nearest.length > 0 ? 'nearest' : 'noneNear')}
      </Text>
      <ChipWrap>
        {nearest.map(({ start }) => (
          <Chip
            key={start}
            label={dotted(dayOf(start) !== day && naming.day(dayOf(start)), format.time(start))}
            onPress={() => fix({ day: dayOf(start), time: timeOf(start) })}
          />
        ))}
      </ChipWrap>
    </Column>
  );
  return (
    <Column inset style={{ paddingTop: space.sm }}>
      {time === null ? (
        times
      ) : (
        <Notice warning text={why}>
          {times}
        </Notice>
      )}
    </Column>
  );
}
