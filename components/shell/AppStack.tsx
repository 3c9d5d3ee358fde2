import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/lib/theme';

/** Since iOS 26 a swipe anywhere goes back by default, which would take over drags of charts, photos and panoramas. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A native stack whose screens draw their own headers. */
export function AppStack(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.page,
    card: colors.surface,
    border: colors.border,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ThemeProvider>
  );
}
