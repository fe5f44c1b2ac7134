import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../i18n/use-text';
import { IconButton } from './button';
import { Column, Inline } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { MOTION_MS, radius, space, useColors } from './theme';
import { ToastSlot } from './toast';
import type { Action } from './touchable';
import { useBackButton } from './use-back-button';

interface SheetProps {
  title: string;
  onClose: Action;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to a list inside. */
  tall?: boolean;
  children?: ReactNode;
}

function Body({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);

  // Android keeps the focused field in view as the keyboard shrinks the sheet. iOS has to be told.
  function followField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const frame = Platform.OS === 'ios' && scroller.current?.getNativeScrollRef();
    if (!frame) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (...[, top, , height]) => {
      scroller.current?.scrollTo({
        y: Math.max(0, top + height + space.md - layout.height),
        animated: false,
      });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={followField}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

function Panel({ title, onClose, footer, tall, children }: SheetProps): ReactNode {
  const t = useText();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(space.xxl);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: MOTION_MS })), [drop]);
  useBackButton(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + space.xl }}
      />
      <ToastSlot failuresOnly />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          tall && styles.tall,
          {
            backgroundColor: colors.ground,
            boxShadow: `0 0 0 1px ${colors.rule}`,
            paddingBottom: insets.bottom + space.md,
          },
          rising,
        ]}
      >
        <Inline style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </Inline>
        {tall ? <View style={styles.tall}>{children}</View> : <Body>{children}</Body>}
        {!!footer && (
          <Column inset gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  // Runs before the panel mounts, so a field inside can still take the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  tall: { flex: 1 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  body: { paddingBottom: space.xs },
  footer: { paddingTop: space.md },
});
