import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Section } from '../../src/ui/layout';
import { SwitchRow } from '../../src/ui/row';
import { Text } from '../../src/ui/text';
import { FLOATING_SHADOW, radius, space, useColors } from '../../src/ui/theme';
import { useMessagingApp } from '../stand-ins/links';
import { useOutside, type OutsideEvent } from '../stand-ins/outside';

const BANNER_MS = 6000;

function Card({ event: { kind, title, text, url, onPress } }: { event: OutsideEvent }): ReactNode {
  const colors = useColors();
  const Box = onPress ? Pressable : View;
  return (
    <Box
      role={onPress && 'button'}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="label">{title}</Text>
      {!!text && kind !== 'print' && (
        <Text variant="caption" numberOfLines={8}>
          {text}
        </Text>
      )}
      {!!url && (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {url}
        </Text>
      )}
    </Box>
  );
}

/** Shows for a moment what the phone would have done. */
export function OutsideBanner({ top }: { top: number }): ReactNode {
  const latest = useOutside(({ events }) => events.at(-1));
  const [seen, setSeen] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(latest), BANNER_MS);
    return () => clearTimeout(timer);
  }, [latest]);
  if (!latest || latest === seen) return null;
  return (
    <View
      role="log"
      aria-label="On a phone"
      style={[
        styles.banner,
        { top: top + space.lg, pointerEvents: latest.onPress ? 'auto' : 'none' },
      ]}
    >
      <Card
        event={{
          ...latest,
          onPress: latest.onPress && (() => (setSeen(latest), latest.onPress?.())),
        }}
      />
    </View>
  );
}

export function OutsidePanel(): ReactNode {
  const { events } = useOutside();
  const { installed } = useMessagingApp();
  return (
    <Section title="Outside the app">
      <SwitchRow
        title="Messaging app installed"
        checked={installed}
        onChange={(checked) => useMessagingApp.setState({ installed: checked })}
      />
      <Section inset>
        {events
          .map((event, index) => <Card key={index} event={event} />)
          .slice(-5)
          .reverse()}
      </Section>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderRadius: radius.control,
    boxShadow: FLOATING_SHADOW,
  },
});
