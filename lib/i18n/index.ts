// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/language';

import { en } from './locales/en';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'zh',
  resources: { en: { translation: en }, zh: { translation: zh } },
  // React Native renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
  initAsync: false,
});

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => (i18n.language === 'zh' ? 'zh' : 'en'));
}
