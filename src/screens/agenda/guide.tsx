import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { updateSettings } from '../../book/shop';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable, type Action } from '../../ui/touchable';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

const TIPS = ['tipAgenda', 'tipVoice', 'tipClients'] as const;
type Tip = (typeof TIPS)[number];

const floatingAt = (bottom: number): ViewStyle => ({
  position: 'absolute',
  left: 0,
  right: 0,
  bottom,
});

/** The bubbles point at the day, the microphone and the Clients tab. */
const PLACES: Record<Tip, { bubble?: ViewStyle; point: ViewStyle }> = {
  tipAgenda: { point: { left: '48%' } },
  tipVoice: { bubble: floatingAt(72), point: { right: 93 } },
  tipClients: { bubble: floatingAt(0), point: { left: '26.5%' } },
};

function Bubble({ tip, onNext, onSkip }: { tip: Tip; onNext: Action; onSkip: Action }): ReactNode {
  const t = useText(agendaText);
  const { ink } = useColors();
  const place = TIPS.indexOf(tip) + 1;
  const link = (label: string, onPress: Action): ReactNode => (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="strong" tone="ground">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View role="note" style={[styles.bubble, PLACES[tip].bubble, { backgroundColor: ink }]}>
      <View style={[styles.point, PLACES[tip].point, { backgroundColor: ink }]} />
      <Text tone="ground" style={styles.text}>
        {t(tip)}
      </Text>
      <Inline gap="none">
        <Text variant="caption" tone="ground" grow>
          {place} / {TIPS.length}
        </Text>
        {link(t('skip'), onSkip)}
        {place < TIPS.length ? link(t('next'), onNext) : link(t('gotIt'), onSkip)}
      </Inline>
    </View>
  );
}

/** Gives the bubble for a tip while it is that tip's turn. */
export function useGuide(): (tip: Tip) => ReactNode {
  const write = useWrite();
  const { guideDone } = useShop().settings;
  const [step, setStep] = useState(0);
  return (tip) =>
    !guideDone &&
    TIPS[step] === tip && (
      <Bubble
        tip={tip}
        onNext={() => setStep(step + 1)}
        onSkip={() => write(updateSettings, { guideDone: true })}
      />
    );
}

const styles = StyleSheet.create({
  bubble: {
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.lg,
    paddingTop: space.md,
    borderRadius: radius.control,
  },
  point: {
    position: 'absolute',
    bottom: -5,
    width: 14,
    height: 14,
    transform: [{ rotate: '45deg' }],
  },
  text: { paddingRight: space.lg },
  link: { justifyContent: 'center', paddingHorizontal: space.lg },
});
