export type PasswordProblem = 'tooShort' | 'tooLong' | 'tooManyBytes' | 'forbiddenCharacter';

export type PasswordStrength = 'weak' | 'fair' | 'strong';

export interface Permissions {
  print: boolean;
  copy: boolean;
  edit: boolean;
}

export const PASSWORD_LENGTH = { min: 4, max: 64 } as const;

/** The PDF standard cuts a password off here. */
export const PASSWORD_MAX_BYTES = 127;

// RFC 3454, tables B.1, C.1.2, and C.2 to C.9.
const MAPPED_TO_NOTHING = /\u034f|[\u180b-\u180d]|[\ufe00-\ufe0f]|[\u00ad\u1806\u200b-\u200d\u2060\ufeff]/g;
const OTHER_SPACES = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const PROHIBITED = /[\p{Cc}\p{Cf}\p{Co}\p{Cs}\u2028\u2029\ufffc-\uffff]/u;

/** SASLprep's mapping and normalisation, so that one password has one spelling on every keyboard. */
export function preparePassword(typed: string): string {
  return typed.replace(MAPPED_TO_NOTHING, '').replace(OTHER_SPACES, ' ').normalize('NFKC');
}

export function findPasswordProblem(typed: string): PasswordProblem | null {
  const password = preparePassword(typed);
  const { length } = Array.from(password);
  if (length < PASSWORD_LENGTH.min) return 'tooShort';
  if (length > PASSWORD_LENGTH.max) return 'tooLong';
  if (PROHIBITED.test(password)) return 'forbiddenCharacter';
  return new TextEncoder().encode(password).length > PASSWORD_MAX_BYTES ? 'tooManyBytes' : null;
}

const ALPHABETS: [pattern: RegExp, size: number][] = [
  [/\p{Ll}/u, 26],
  [/\p{Lu}/u, 26],
  [/\d/, 10],
  [/[^\p{Ll}\p{Lu}\d]/u, 30],
];

/** A rough hint. Repeats and runs, such as "aaaa" and "1234", add nothing. */
export function ratePassword(password: string): PasswordStrength {
  const codes = Array.from(password, (character) => character.codePointAt(0) ?? 0);
  const surprising = codes.filter((code, index) => index === 0 || Math.abs(code - codes[index - 1]) > 1);
  const length = Math.min(surprising.length, 1.5 * new Set(codes).size);
  const alphabet = ALPHABETS.reduce((sum, [pattern, size]) => sum + (pattern.test(password) ? size : 0), 1);
  const bits = length * Math.log2(alphabet);
  if (bits < 50) return 'weak';
  return bits < 75 ? 'fair' : 'strong';
}
