import { LANGUAGES, type Language } from '@/domain/languages';
import type { PdfiumDocument } from '../pdfium/document';
import { readUtf16 } from '../pdfium/runtime';

const COMMON_WORDS: Record<Language, string[]> = {
  en: ['the', 'and', 'of', 'to', 'is', 'that', 'with', 'for', 'this', 'you'],
  tr: ['ve', 'bir', 'bu', 'için', 'ile', 'olarak', 'olan', 'gibi', 'veya', 'daha'],
  de: ['der', 'die', 'und', 'ist', 'nicht', 'mit', 'von', 'den', 'für', 'ein'],
  fr: ['les', 'des', 'une', 'dans', 'pour', 'du', 'sur', 'au', 'pas', 'avec'],
  it: ['di', 'che', 'della', 'per', 'è', 'gli', 'sono', 'nel', 'alla', 'dei'],
  es: ['el', 'los', 'las', 'y', 'es', 'su', 'más', 'pero', 'sus', 'fue'],
  pt: ['não', 'uma', 'os', 'em', 'é', 'com', 'ao', 'um', 'são', 'pelo'],
  ru: ['и', 'в', 'не', 'на', 'что', 'с', 'по', 'для', 'или', 'как'],
};

const MIN_COUNT = 3;
const MIN_SHARE = 0.02;

/** The document's own language tag, such as "pt-BR". */
export function statedLanguage({ api, handle }: PdfiumDocument): string | null {
  const tag = readUtf16(api, (buffer, size) => api.FPDFCatalog_GetLanguage(handle, buffer, size));
  return /^[a-z]{2}(?:[-_][a-z\d]+)*$/i.test(tag.trim()) ? tag.trim().replace(/_/g, '-') : null;
}

/** One of the app's languages, by its commonest words. Null if the text gives no clear sign. */
export function guessLanguage(text: string): Language | null {
  const words = text.toLowerCase().split(/\s+/);
  const [best] = LANGUAGES.map((language) => {
    const found = words.filter((word) => COMMON_WORDS[language].includes(word));
    return { language, count: new Set(found).size > 1 ? found.length : 0 };
  }).sort((a, b) => b.count - a.count);
  return best.count >= Math.max(MIN_COUNT, MIN_SHARE * words.length) ? best.language : null;
}

/** The names of languages in `locale`, by code. The app's own runtime has no Intl.DisplayNames. */
export async function nameLanguages({
  codes,
  locale,
}: {
  codes: string[];
  locale: string;
}): Promise<Record<string, string>> {
  const names = new Intl.DisplayNames(locale, { type: 'language' });
  return Object.fromEntries(
    codes.filter((code) => /^[a-z]{2,3}$/.test(code)).map((code) => [code, names.of(code) ?? code]),
  );
}
