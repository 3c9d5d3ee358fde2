import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { IconButton } from './Button';

/** The header button that opens and closes a list's search. Android's back button closes the search too. */
export function SearchToggle({ isSearching, onToggle }: { isSearching: boolean; onToggle: () => void }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const closeOnBack = useEffectEvent(() => {
    onToggle();
    return true;
  });

  useEffect(() => {
    if (!isSearching || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeOnBack);
    return () => subscription.remove();
  }, [isSearching, isFocused]);

  return (
    <IconButton
      icon={isSearching ? 'x' : 'search'}
      label={t(isSearching ? 'common.cancel' : 'common.search')}
      onPress={onToggle}
    />
  );
}
