import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Inline, Section } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { Bubble } from '../shared/bubble';
import { useHandOver, useOpenChat } from '../shared/messaging';
import { useOffersText } from '../shared/offers';
import { usePorts } from '../shared/ports';
import type { Proposal } from './use-proposal';

/** An answer with the nearest free times, for a client's message that cannot be booked as it is. */
export function Reply({ time, obstacle, phone }: Proposal): ReactNode {
  const t = useText(voiceText);
  const offersText = useOffersText();
  const openChat = useOpenChat();
  const handOver = useHandOver();
  const { links } = usePorts();
  if (!obstacle?.nearest.length) return null;

  const times = offersText(obstacle.nearest);
  const text = t(time === null ? 'replyOffer' : 'replyNotFree', { times });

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
