export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'it', 'es', 'pt', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own tongue, so that people find theirs whatever language the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pt: 'Português',
  ru: 'Русский',
};
