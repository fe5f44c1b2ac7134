import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useText } from '../i18n/use-text';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Hint, Text } from './text';
import { radius, space, TARGET, typography, useColors } from './theme';

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

function Input({
  label,
  error,
  before,
  after,
  ...props
}: InputProps & { before?: ReactNode; after?: ReactNode }): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.accent : colors[focused ? 'ink' : 'outline'];
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: edge },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, { color: colors.ink }, props.multiline && styles.multiline]}
      />
      {after}
    </View>
  );
}

export function FieldError({ children }: { children: string | undefined }): ReactNode {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  if (!children) return null;
  return (
    <Text variant="label" tone="accent" role="alert">
      {children}
    </Text>
  );
}

/** A caption over a control that carries its own name for screen readers. */
export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}

export type FieldProps = InputProps & { hint?: string };

export function Field({ hint, ...input }: FieldProps): ReactNode {
  return (
    <Labelled label={input.label}>
      <Input {...input} />
      <FieldError>{input.error}</FieldError>
      {!input.error && !!hint && <Hint>{hint}</Hint>}
    </Labelled>
  );
}

export function SearchField(input: InputProps): ReactNode {
  const t = useText();
  return (
    <Input
      placeholder={input.label}
      autoCorrect={false}
      autoComplete="off"
      maxLength={200}
      {...input}
      before={
        <View style={styles.lens}>
          <Icon glyph={Search} tone="muted" size={20} />
        </View>
      }
      after={
        input.value !== '' && (
          <IconButton icon={X} label={t('clear')} onPress={() => input.onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  lens: { paddingLeft: space.md },
});
