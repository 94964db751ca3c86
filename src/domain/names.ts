import { LIMITS } from './limits';

export type NameProblem = 'empty' | 'tooLong' | 'forbiddenCharacter';

/** The last range is half of an emoji, which no file's address can hold. */
const FORBIDDEN = /[/\\:*?"<>|\u0000-\u001f\ud800-\udfff]/gu;

function shorten(name: string, length: number): string {
  return Array.from(name).slice(0, length).join('').trim();
}

export function findNameProblem(typed: string): NameProblem | null {
  const name = typed.trim();
  if (name === '') return 'empty';
  if (Array.from(name).length > LIMITS.nameLength) return 'tooLong';
  return name.search(FORBIDDEN) >= 0 ? 'forbiddenCharacter' : null;
}

/** Turns any text into a valid name. */
export function mendName(text: string): string {
  return shorten(text.normalize('NFC').replace(FORBIDDEN, '-').trim(), LIMITS.nameLength) || 'PDF';
}

export function withoutExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png|txt)$/i, '');
}

/** Shortens the name, never the suffix, to stay within the limit. */
export function withSuffix(name: string, suffix: string): string {
  return shorten(name, LIMITS.nameLength - Array.from(suffix).length) + suffix;
}

/** The name itself, then "name (2)", "name (3)" and so on. */
export function numberedName(name: string, copy: number): string {
  return copy === 1 ? name : withSuffix(name.replace(/ \(\d{1,3}\)$/, ''), ` (${copy})`);
}
