import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '@/domain/languages';
import { resources } from '@/locales';
import { usePreferences, type Preferences } from './preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

function languageFor(preferred: Preferences['language']): Language {
  if (preferred !== 'system') return preferred;
  const spoken = getLocales().map(({ languageCode }) => languageCode as Language);
  return spoken.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export async function startI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    resources,
    lng: languageFor(usePreferences.getState().language),
    fallbackLng: 'en',
    defaultNS: 'common',
    // React never treats text as markup.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(({ language }, before) => {
    if (language !== before.language) void i18next.changeLanguage(languageFor(language));
  });
}
