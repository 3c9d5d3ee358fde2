import { useLocales } from 'expo-localization';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { useSessionStatus } from '@/hooks/useSession';
import { i18n } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';
import { loadPreferences, usePreferences } from '@/lib/stores/preferences';
import { useTheme } from '@/lib/theme';

void preventAutoHideAsync();

/** Applies the language and theme, and keeps the splash screen until they and the stored session have been read. */
export function StartupGate(): ReactNode {
  const { scheme, colors } = useTheme();
  const { setColorScheme } = useServices();
  const sessionStatus = useSessionStatus();
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const themePreference = usePreferences(({ theme }) => theme);
  const languagePreference = usePreferences(({ language }) => language);
  const systemLanguage = useLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
  const language = languagePreference === 'system' ? systemLanguage : languagePreference;
  const isReady = arePreferencesLoaded && sessionStatus !== 'loading';

  useEffect(() => {
    void loadPreferences().then(() => setArePreferencesLoaded(true));
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [setColorScheme, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
