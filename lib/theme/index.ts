import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/tokens';

import { usePreferences } from '../stores/preferences';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

export function useTheme(): Theme {
  const preference = usePreferences(({ theme }) => theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[preference === 'system' ? systemScheme : preference];
}

/** Returns a hook that gives the styles of the current theme. Each theme's styles are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
