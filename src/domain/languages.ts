export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'it', 'es', 'pt', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];
