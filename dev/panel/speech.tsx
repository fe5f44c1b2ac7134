import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { SpeechFault } from '../../src/ports/speech';
import { Button } from '../../src/ui/button';
import { Choice, type Option } from '../../src/ui/chip';
import { Field } from '../../src/ui/field';
import { Section } from '../../src/ui/layout';
import { useMicrophone } from '../stand-ins/speech';

const OUTCOMES: Option<SpeechFault | null>[] = [
  { value: null, label: 'Hears the words' },
  { value: 'unavailable', label: 'Speech unavailable' },
  { value: 'denied', label: 'Microphone denied' },
  { value: 'needsDownload', label: 'Language missing' },
  { value: 'silence', label: 'Silence' },
  { value: 'microphone', label: 'Microphone busy' },
  { value: 'interrupted', label: 'Interrupted' },
  { value: 'failed', label: 'Speech error' },
];

function say(): void {
  useMicrophone.setState({ fault: null });
  if (router.canDismiss()) router.replace('/voice');
  else router.push('/voice');
}

export function SpeechPanel(): ReactNode {
  const { fault, script } = useMicrophone();
  return (
    <Section title="Microphone" inset>
      <Field
        label="Words to say"
        hint="They arrive one by one. Further lines are the recogniser’s alternatives."
        multiline
        value={script}
        onChangeText={(text) => useMicrophone.setState({ script: text, fault: null })}
      />
      <Button label="Say it" onPress={say} />
      <Choice
        label="What the microphone does next"
        options={OUTCOMES}
        value={fault}
        onChange={(value) => useMicrophone.setState({ fault: value })}
      />
    </Section>
  );
}
