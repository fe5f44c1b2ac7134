import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/use-text';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TABS = [
  { route: 'index', label: 'agenda', icon: CalendarDays },
  { route: 'clients', label: 'clients', icon: Users },
  { route: 'share', label: 'shareTab', icon: QrCode },
  { route: 'metrics', label: 'metrics', icon: ChartLine },
  { route: 'settings', label: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useText();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.rule,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ route, label, icon }) => {
        const current = state.routes[state.index]?.name === route;
        const tone = current ? 'accent' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            {current && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
            <Icon glyph={icon} tone={tone} />
            <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
