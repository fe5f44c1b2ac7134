import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../i18n/use-text';
import { IconButton } from './button';
import { Column, Fade, hiddenIf, Inline } from './layout';
import { useCovered } from './overlay';
import { Text } from './text';
import { space, useColors } from './theme';
import { ToastSlot } from './toast';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** What a list leaves free at its end, to scroll clear of floating buttons and a toast. */
export const FLOATING_CLEARANCE = 136;

interface ScreenProps {
  /** Leave it out to draw your own header. */
  title?: string;
  /** A tab has a large title and no back button. */
  tab?: boolean;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** The main action. It stays in view above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** Sits at the very bottom, under the footer. */
  below?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  tab,
  actions,
  footer,
  floating,
  below,
  scroll = true,
  children,
}: ScreenProps): ReactNode {
  const t = useText();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const covered = useCovered();
  const bottom = tab ? 0 : insets.bottom;

  return (
    <Column
      grow
      collapsable={false}
      style={{ backgroundColor: colors.ground, paddingTop: insets.top, paddingBottom: bottom }}
      {...hiddenIf(!focused)}
    >
      {title !== undefined && (
        <Inline gap="none" style={[styles.header, tab && { paddingLeft: space.lg }]}>
          {!tab && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
          <Text variant={tab ? 'title' : 'heading'} role="heading" grow>
            {title}
          </Text>
          {actions}
        </Inline>
      )}
      <Column grow style={styles.body}>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={FLOATING_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {!!floating && <Fade reach={64} style={styles.foot} />}
        <KeyboardStickyView enabled={!tab} offset={{ opened: bottom }} style={styles.above}>
          {focused && !covered && <ToastSlot />}
          {!!floating && <View style={styles.floating}>{floating}</View>}
        </KeyboardStickyView>
      </Column>
      {!!footer && (
        <KeyboardStickyView enabled={!tab} offset={{ opened: bottom }}>
          <Column
            inset
            gap="sm"
            style={[styles.footer, { backgroundColor: colors.ground, borderTopColor: colors.rule }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
      {below}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: space.xs },
  body: { overflow: 'hidden' },
  foot: { left: 0, right: 0, bottom: 0 },
  content: { paddingBottom: 72 },
  above: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  floating: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  footer: { paddingVertical: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});
