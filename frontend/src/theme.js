import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { control: 12, card: 20, sheet: 24, round: 999 };
export const TOUCH_TARGET = 44;
export const TITLE_BAR_HEIGHT = 60;

export const typeScale = {
  hero: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** A tone is an `ink` for text and icons, and the `tint` behind them. */
export const palettes = {
  light: {
    isDark: false,
    canvas: '#F4F9FF',
    surface: '#FFFFFF',
    sunken: '#E8F3FF',
    ink: '#0D1A27',
    inkSoft: '#2B3D50',
    inkMuted: '#4A6680',
    fill: '#0072CE',
    alarm: '#B3261E',
    onFill: '#FFFFFF',
    hairline: '#DCE8F5',
    outline: '#6F8BA5',
    scrim: 'rgba(13, 26, 39, 0.45)',
    restingShadow: '0 2px 12px rgba(0, 80, 160, 0.08)',
    floatingShadow: '0 6px 20px rgba(0, 60, 120, 0.18)',
    tones: {
      brand: { ink: '#005EB0', tint: '#E6F1FA' },
      good: { ink: '#0A6E47', tint: '#E7F1ED' },
      bad: { ink: '#B3261E', tint: '#F7E9E9' },
      warn: { ink: '#855400', tint: '#FAF1DF' },
      quiet: { ink: '#4A6680', tint: '#EDF0F2' },
    },
  },
  dark: {
    isDark: true,
    canvas: '#0A1420',
    surface: '#132232',
    sunken: '#1C3046',
    ink: '#F0F6FC',
    inkSoft: '#CCDAE8',
    inkMuted: '#9FB4C9',
    fill: '#0F74D1',
    alarm: '#CF3A30',
    onFill: '#FFFFFF',
    hairline: '#233A52',
    outline: '#6F8BA5',
    scrim: 'rgba(2, 6, 12, 0.65)',
    restingShadow: '0 2px 12px rgba(0, 0, 0, 0.25)',
    floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
    tones: {
      brand: { ink: '#82BEFF', tint: '#15345A' },
      good: { ink: '#62D6A3', tint: '#123A36' },
      bad: { ink: '#FF9D94', tint: '#41262F' },
      warn: { ink: '#F2C268', tint: '#38321F' },
      quiet: { ink: '#AABDD0', tint: '#243446' },
    },
  },
};

const paletteFor = (colorScheme) => palettes[colorScheme] ?? palettes.light;

// One system listener for the whole app, so that every component changes theme in the same render.
const palette = createStore(() => paletteFor(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => palette.setState(paletteFor(colorScheme), true));

export const useColors = () => useSyncExternalStore(palette.subscribe, palette.getState);

/** Makes the hook that gives a component its styles in the current theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}
