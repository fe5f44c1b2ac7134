import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { dayOf, timeOf } from '../../domain/time';
import { freeTimesText } from '../../i18n/free-times';
import { bookingText } from '../../i18n/text/booking';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Inline, Section } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { Bubble } from '../shared/bubble';
import { useClashSentence } from '../shared/clashes';
import { useToday } from '../shared/clock';
import { useHandOver, useOpenChat } from '../shared/messaging';
import { dotted, useNaming } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { useFormat } from '../shared/shop';
import type { Proposal } from './use-proposal';

function Reply({ text, phone }: { text: string; phone: string | null }): ReactNode {
  const t = useText(voiceText);
  const openChat = useOpenChat();
  const handOver = useHandOver();
  const { links } = usePorts();

  async function copy(): Promise<void> {
    if (await handOver(links.copy(text))) showToast({ text: t('copied') });
  }

  return (
    <Section title={t('reply')} inset>
      <Bubble>{text}</Bubble>
      <Inline>
        <Button icon={Copy} label={t('copy')} onPress={copy} />
        <Button grow icon={Send} label={t('sendReply')} onPress={() => openChat(phone, text)} />
      </Inline>
    </Section>
  );
}

/** When the time is not free, or none was asked for: why, the nearest free ones, and a reply. */
export function OtherTimes({
  proposal,
  withReply,
}: {
  proposal: Proposal;
  withReply: boolean;
}): ReactNode {
  const t = useText(voiceText);
  const booking = useText(bookingText);
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const clashSentence = useClashSentence();
  const { day, time, verdict, phone, fix } = proposal;
  if (!verdict || (time !== null && verdict.state === 'free')) return null;

  const { state, clashes, nearest } = verdict;
  const why =
    clashes.map(clashSentence).join('\n') ||
    booking(state === 'past' ? 'inThePast' : 'outsideHours');
  const last = nearest.at(-1);
  const times = last && freeTimesText(nearest, { from: today, to: dayOf(last.start) }, format);
  return (
    <>
      {time !== null && (
        <Section inset>
          <Notice warning text={why} />
        </Section>
      )}
      <Section title={t(last ? 'nearest' : 'noneNear')} inset>
        <ChipWrap>
          {nearest.map(({ start }) => (
            <Chip
              key={start}
              label={dotted(dayOf(start) !== day && naming.day(dayOf(start)), format.time(start))}
              onPress={() => fix({ day: dayOf(start), time: timeOf(start) })}
            />
          ))}
        </ChipWrap>
      </Section>
      {withReply && !!times && (
        <Reply phone={phone} text={t(time === null ? 'replyOffer' : 'replyNotFree', { times })} />
      )}
    </>
  );
}
