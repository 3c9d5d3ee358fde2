import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when the screen loses focus, as it does to a deep link. Outside a screen it does nothing. */
export function useBlurListener(onBlur: () => void, isEnabled = true): void {
  const navigation = use(NavigationContext);
  const reportBlur = useEffectEvent(() => onBlur());
  useEffect(() => (isEnabled ? navigation?.addListener('blur', reportBlur) : undefined), [isEnabled, navigation]);
}
