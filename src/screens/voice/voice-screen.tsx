import { useIsFocused } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useMemo, type ReactNode } from 'react';
import { readPhrasebook } from '../../book/phrasebook';
import { bestOf } from '../../domain/phrase/alternatives';
import { MAX_PHRASE_LENGTH } from '../../domain/phrase/parse';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Inline } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useTrack } from '../shared/analytics';
import { useRead } from '../shared/book';
import { useNow } from '../shared/clock';
import { openNewAppointment } from '../shared/routes';
import { FaultNotice } from './fault-notice';
import { Preview } from './preview';
import { useDictation } from './use-dictation';
import { useProposal, type Proposal } from './use-proposal';
import { Examples, PhraseField, Transcript } from './words';

// A phrase that is still being typed has not failed.
const SETTLED_MS = 3000;

function openForm({ client, day, time, lines, barberId, freeBarberId }: Proposal): void {
  const barber = barberId ?? freeBarberId;
  openNewAppointment({
    clientId: client?.kind === 'known' ? client.id : undefined,
    newClientName: client?.kind === 'new' ? client.name : undefined,
    day: day ?? undefined,
    time: time ?? undefined,
    barberIds: barber === null ? undefined : [barber],
    serviceIds: client || lines.length > 0 ? lines.map(({ serviceId }) => serviceId) : undefined,
  });
}

export function VoiceScreen(): ReactNode {
  const t = useText(voiceText);
  const now = useNow();
  const track = useTrack();
  const { texts, typing, listening, fault, listen, stop, type } = useDictation();
  const phrasebook = useRead(readPhrasebook, undefined, { enabled: useIsFocused() });

  const heard = useMemo(() => {
    const readable = texts.filter((text) => text.length <= MAX_PHRASE_LENGTH && text.trim() !== '');
    return phrasebook ? bestOf(readable, phrasebook, now) : null;
  }, [texts, phrasebook, now]);
  const proposal = useProposal(heard);
  const words = { text: heard?.text ?? texts[0] ?? '', unmatched: heard?.unmatched ?? [] };

  const misheard =
    !listening && heard !== null && (heard.day === null || heard.unmatched.length > 0);
  useEffect(() => {
    if (!misheard) return;
    const timer = setTimeout(() => track({ name: 'voice_parse_failed' }), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [misheard, texts, track]);

  function confirm(): void {
    stop();
    if (proposal) openForm(proposal);
  }

  const footer = (
    <Inline>
      {fault !== 'unavailable' && (
        <Button
          icon={listening ? Square : Mic}
          label={t(listening ? 'stop' : 'speak')}
          onPress={listening ? stop : listen}
        />
      )}
      <Button
        grow
        kind="primary"
        label={t('confirm')}
        disabled={!proposal || proposal.client?.kind === 'choice'}
        onPress={confirm}
      />
    </Inline>
  );

  return (
    <Screen title={t('voiceBooking')} footer={footer}>
      <Column inset gap="md">
        {fault && <FaultNotice fault={fault} />}
        {typing ? (
          <PhraseField
            {...words}
            autoFocus={fault === null || fault === 'unavailable'}
            onChange={type}
          />
        ) : (
          <Transcript {...words} listening={listening} onPress={() => type(words.text)} />
        )}
      </Column>
      {proposal ? <Preview {...proposal} withReply={typing} /> : <Examples />}
    </Screen>
  );
}
