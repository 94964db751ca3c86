import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import i18next from 'i18next';
import { beforeAll, describe, expect, test } from 'vitest';
import { ERROR_CODES } from '@/domain/errors';
import { LANGUAGES } from '@/domain/languages';
import { findNameProblem } from '@/domain/names';
import { resources } from '@/locales';
import { formatDay, formatPercent, formatSize } from '@/services/formats';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const IN_FILE_NAME =
  /\.(copyLabel|defaultName|neutralName|unnamed|pages?Label|recovery\.name|name\.(document|idCard))$/;

/** Read from disk, because the permission prompts reach the system and not the bundle. */
function filesOf(language) {
  const folder = new URL(`../../src/locales/${language}/`, import.meta.url);
  const names = readdirSync(folder).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    names.map((name) => [basename(name, '.json'), JSON.parse(readFileSync(new URL(name, folder), 'utf8'))]),
  );
}

function entriesOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

const stringsOf = (language) => Object.fromEntries(entriesOf(filesOf(language)));
const slotsOf = (text) => (text.match(/\{\{.*?\}\}|<\/?\w+>/g) ?? []).sort();
const english = stringsOf('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = stringsOf(language);
  const keys = Object.keys(strings);

  test('has exactly the English keys, in every plural form of its own', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = Object.keys(english).flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_FORM, `_${form}`)),
    );
    expect(new Set(keys)).toEqual(new Set(expected));
  });

  test('has no empty string', () => {
    expect(keys.filter((key) => strings[key].trim() === '')).toEqual([]);
  });

  test('keeps the English placeholders and tags', () => {
    for (const key of keys) {
      expect(slotsOf(strings[key]), key).toEqual(slotsOf(english[key.replace(PLURAL_FORM, '_other')] ?? ''));
    }
  });

  test('has a message for every error code', () => {
    expect(ERROR_CODES.filter((code) => !strings[`errors.${code}`])).toEqual([]);
  });

  test('gives files valid names', () => {
    const labels = keys.filter((key) => IN_FILE_NAME.test(key));
    expect(labels).toContain('sign.copyLabel');
    expect(labels.filter((key) => findNameProblem(strings[key]))).toEqual([]);
  });

  test('bundles every file but the permission prompts', () => {
    expect(resources[language]).toEqual({ ...filesOf(language), prompts: undefined });
  });
});

describe('through i18next', () => {
  beforeAll(async () => {
    await i18next.init({ resources, fallbackLng: false, defaultNS: 'common', interpolation: { escapeValue: false } });
  });

  test.each([
    ['ru', 1, '1 страница'],
    ['ru', 2, '2 страницы'],
    ['ru', 5, '5 страниц'],
    ['ru', 21, '21 страница'],
    ['en', 0, '0 pages'],
    ['fr', 0, '0 page'],
    ['tr', 2, '2 sayfa'],
    ['de', 1200, '1.200 Seiten'],
  ])('%s counts %i as %s', async (language, count, text) => {
    await i18next.changeLanguage(language);
    expect(i18next.t('pageCount', { count })).toBe(text);
  });

  test.each([
    ['en', '250 KB', '1.5 MB', '30%', 'Mar 9, 2026'],
    ['de', '250\u00a0KB', '1,5\u00a0MB', '30\u00a0%', '9. März 2026'],
    ['fr', '250\u00a0Ko', '1,5\u00a0Mo', '30\u00a0%', '9 mars 2026'],
    ['ru', '250\u00a0КБ', '1,5\u00a0МБ', '30\u00a0%', expect.stringMatching(/^9 мар\S* 2026\sг\.$/)],
    ['tr', '250\u00a0KB', '1,5\u00a0MB', '%30', '9 Mar 2026'],
  ])('%s writes sizes, percentages and dates its own way', async (language, ...texts) => {
    await i18next.changeLanguage(language);
    const date = new Date(2026, 2, 9);
    expect([formatSize(250_000), formatSize(1_500_000), formatPercent(0.3), formatDay(date)]).toEqual(texts);
  });

  test.each([
    ['tr', 'confidential', 'GİZLİ'],
    ['ru', 'draft', 'ЧЕРНОВИК'],
  ])('%s stamps %s as %s', async (language, stamp, text) => {
    await i18next.changeLanguage(language);
    expect(i18next.t(`stamps.${stamp}`).toLocaleUpperCase(i18next.resolvedLanguage)).toBe(text);
  });
});
