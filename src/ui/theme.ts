import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBF1',
  surfaceRaised: '#FFFFFF',
  border: '#E1E4EB',
  textPrimary: '#14182B',
  textSecondary: '#5A6178',
  accent: '#3446D9',
  accentMuted: '#E8EBFD',
  onAccent: '#FFFFFF',
  danger: '#B42318',
  dangerMuted: '#FDE8E6',
  warning: '#8F4E08',
  warningMuted: '#FDF0D9',
  incomplete: '#6B35C4',
  incompleteMuted: '#F0E8FD',
  excused: '#0B6478',
  excusedMuted: '#DFF3F7',
  success: '#11734B',
  successMuted: '#DFF5E9',
  chartWarning: '#D9820B',
  onBrand: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0D0F17',
  surface: '#1A1D2A',
  surfaceMuted: '#262A3B',
  surfaceRaised: '#3A4058',
  border: '#2C3143',
  textPrimary: '#F2F4FA',
  textSecondary: '#A1A8BF',
  accent: '#97A3FF',
  accentMuted: '#232A55',
  onAccent: '#0D0F17',
  danger: '#FF9C92',
  dangerMuted: '#43191A',
  warning: '#F5BF6B',
  warningMuted: '#3B2A10',
  incomplete: '#C7A8FF',
  incompleteMuted: '#2F2050',
  excused: '#7AD3E6',
  excusedMuted: '#10333C',
  success: '#73D9A7',
  successMuted: '#103323',
  chartWarning: '#F5BF6B',
  onBrand: '#FFFFFF',
};

/** A text color that has a matching `…Muted` background. */
export type Tone = 'accent' | 'danger' | 'warning' | 'incomplete' | 'excused' | 'success';

/** Backgrounds for `onBrand` text, the same in both color schemes. */
export const BRAND_COLORS = [
  { name: 'Blue', value: '#3446D9' },
  { name: 'Teal', value: '#0B7A71' },
  { name: 'Orange', value: '#B9480B' },
  { name: 'Pink', value: '#B42A72' },
  { name: 'Purple', value: '#6B35C4' },
  { name: 'Green', value: '#2F7430' },
] as const;

export const BRAND_GRADIENT = { start: '#3446D9', end: '#5B3FD6' } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { badge: 8, button: 16, card: 20, sheet: 28, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 52, row: 56, icon: 22, content: 820 } as const;
export const SHADOWS = {
  key: '0 1px 2px rgba(20, 24, 43, 0.08)',
  card: '0 8px 24px rgba(20, 24, 43, 0.10)',
} as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
