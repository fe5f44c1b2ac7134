import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Heard } from '../../domain/phrase/alternatives';
import { MAX_PHRASE_LENGTH } from '../../domain/phrase/parse';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Inline, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { radius, space, useColors, type Variant } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormat } from '../shared/shop';

type Words = Pick<Heard, 'text' | 'unmatched'>;

function Highlight({ variant, children }: { variant: Variant; children: string }): ReactNode {
  const backgroundColor = useColors().accentSoft;
  return (
    <Text
      variant={variant}
      tone="accent"
      style={{ backgroundColor, textDecorationLine: 'underline' }}
    >
      {children}
    </Text>
  );
}

/** What the microphone hears, large enough to read at arm's length. */
export function Transcript({
  text,
  unmatched,
  listening,
  onPress,
}: Words & { listening: boolean; onPress: () => void }): ReactNode {
  const t = useText(voiceText);
  const colors = useColors();
  const frame = {
    backgroundColor: colors.surface,
    borderColor: listening ? colors.accent : colors.rule,
  };
  return (
    <Touchable onPress={onPress} style={[styles.transcript, frame]}>
      <Text variant="heading" tone={text ? 'ink' : 'muted'}>
        {unmatched.flatMap(({ start, end }, index) => [
          text.slice(unmatched[index - 1]?.end ?? 0, start),
          <Highlight key={start} variant="heading">
            {text.slice(start, end)}
          </Highlight>,
        ])}
        {text ? text.slice(unmatched.at(-1)?.end ?? 0) : t('prompt')}
      </Text>
      <Inline gap="xs" wrap>
        {listening && (
          <Inline gap="xs" style={{ marginRight: 'auto' }}>
            <Icon glyph={AudioLines} tone="accent" size={18} />
            <Text variant="label" tone="accent">
              {t('listening')}
            </Text>
          </Inline>
        )}
        <Hint>{t('tapToType')}</Hint>
      </Inline>
    </Touchable>
  );
}

export function PhraseField({
  text,
  unmatched,
  autoFocus,
  onChange,
}: Words & { autoFocus: boolean; onChange: (text: string) => void }): ReactNode {
  const t = useText(voiceText);
  const limit = useFormat().number(MAX_PHRASE_LENGTH);
  return (
    <Column gap="sm">
      <Field
        label={t('phrase')}
        placeholder={t('example')}
        multiline
        autoCorrect={false}
        autoFocus={autoFocus}
        value={text}
        onChangeText={onChange}
        error={text.length > MAX_PHRASE_LENGTH ? t('phraseTooLong', { limit }) : undefined}
      />
      {unmatched.length > 0 && (
        <Hint numberOfLines={3}>
          {t('unmatched')}
          {unmatched.flatMap(({ start, end }) => [
            '  ',
            <Highlight key={start} variant="label">
              {text.slice(start, end)}
            </Highlight>,
          ])}
        </Hint>
      )}
    </Column>
  );
}

const EXAMPLES = ['exampleServices', 'exampleUsual', 'exampleMessage'] as const;

export function Examples(): ReactNode {
  const t = useText(voiceText);
  return (
    <Section title={t('tryThese')} inset>
      {EXAMPLES.map((key) => (
        <Text key={key} tone="muted">
          {t(key)}
        </Text>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  transcript: {
    minHeight: 112,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
