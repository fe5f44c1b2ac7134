import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from './text';
import { radius, space, TARGET, useColors } from './theme';
import { Touchable, type Action } from './touchable';

export interface ToastAction {
  label: string;
  onPress: Action;
}

interface Toast {
  text: string;
  failed?: boolean;
  actions?: ToastAction[];
}

const SHOWN_MS = 8000;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.text);
}

/** Screens and sheets each place one, so that a toast never covers their main action. */
export function ToastSlot({ failuresOnly }: { failuresOnly?: boolean }): ReactNode {
  const colors = useColors();
  const toast = useToast((state) => state.toast);
  if (!toast || (failuresOnly && !toast.failed)) return null;
  const tone = toast.failed ? 'onAccent' : 'ground';
  return (
    <View
      role={toast.failed ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: toast.failed ? colors.accent : colors.ink }]}
    >
      <Text variant="caption" tone={tone} style={styles.text} onPress={hideToast}>
        {toast.text}
      </Text>
      {toast.actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={styles.action}
          onPress={() => {
            hideToast();
            return onPress();
          }}
        >
          <Text variant="label" tone={tone} style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  text: { flexGrow: 1, flexBasis: 130, padding: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.md },
  link: { textDecorationLine: 'underline' },
});
