import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/lib/theme';

/** A native stack whose screens draw their own headers. */
export function AppStack(): ReactNode {
  const { colors } = useTheme();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}
