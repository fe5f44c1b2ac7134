import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';

const light = {
  ground: '#F6F1E7',
  surface: '#FFFCF6',
  sunken: '#ECE4D4',
  rule: '#DDD3C0',
  outline: '#8F8472',
  ink: '#211B15',
  muted: '#655B4E',
  accent: '#7D2228',
  onAccent: '#FFF8EE',
  accentSoft: '#F3E0D9',
  scrim: '#211B1580',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  ground: '#14110E',
  surface: '#211C18',
  sunken: '#2D2721',
  rule: '#39322A',
  outline: '#7D7364',
  ink: '#F3ECDF',
  muted: '#B3A898',
  accent: '#EE9C8E',
  onAccent: '#2B0C0D',
  accentSoft: '#3B211E',
  scrim: '#000000A6',
};

// One listener serves the whole app. useColorScheme would add one for every piece of text.
const useDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useDark.setState(colorScheme === 'dark'));

export const useColors = (): Colors => (useDark() ? dark : light);

/** A style sheet built once for each theme, for parts that are drawn many times on a screen. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useDark() ? sheets.dark : sheets.light;
  };
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { tag: 5, control: 10, sheet: 20, round: 999 } as const;

/** The smallest thing a wet thumb can hit. */
export const TARGET = 48;
export const MOTION_MS = 180;
export const HOLD_MS = 300;
export const FLOATING_SHADOW = '0 3px 10px rgba(33, 20, 10, 0.22)';

const REGULAR = 'PublicSans_400Regular';
const SEMIBOLD = 'PublicSans_600SemiBold';
const DISPLAY = 'Besley_700Bold';

export const typography = {
  figure: { fontFamily: DISPLAY, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: DISPLAY, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: DISPLAY, fontSize: 19, lineHeight: 26 },
  time: {
    fontFamily: SEMIBOLD,
    fontSize: 19,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.6,
  },
  name: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  fine: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type Variant = keyof typeof typography;
