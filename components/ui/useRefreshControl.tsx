import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/lib/theme';

import { useAction, type Action } from './useAction';

const MIN_SPINNER_DURATION_MS = 600;

/** Pass `topOffset` for a scroll view that starts under the status bar. */
export function useRefreshControl(
  onRefresh: Action | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(() =>
    Promise.all([onRefresh?.(), new Promise((resolve) => setTimeout(resolve, MIN_SPINNER_DURATION_MS))]),
  );
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      progressViewOffset={topOffset}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
