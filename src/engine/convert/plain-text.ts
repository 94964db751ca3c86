import { getBOMEncoding } from '@exodus/bytes/encoding-browser.js';
import { AppError, failingAs } from '@/domain/errors';
import { checkFileSize, LIMITS } from '@/domain/limits';

/** Typed text, or the bytes of a text file. */
export type TextSource = string | Uint8Array;

/** CR CR LF is what CR LF becomes when Windows converts it a second time. */
const LINE_END = /\r(?:\r?\n)?|[\v\u0085\u2028\u2029]/g;
/** Byte-order marks, soft hyphens, joiners and the like, and control codes but for tab, line feed and form feed. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\0-\x08\x0e-\x1f\x7f-\x9f]/gu;
/** The colour and cursor codes in a terminal's saved output. */
const TERMINAL_CODE = /\x1b\[[\d;:?]{0,40}[A-Za-z]/g;
/** UTF-32, and UTF-16 with no mark, can decode without an error, leaving each letter's high byte beside it. */
const SPLIT_CHARACTERS = /[\0-\x04][^\0-\x04][\0-\x04]/;
/** Normalizing a run of accents takes its length squared. Unicode's stream-safe format allows a letter thirty. */
const EXCESS_ACCENTS = /\p{M}{1,1000}(?=\p{M}{30})/gu;

function decode(bytes: Uint8Array): Promise<string> {
  checkFileSize(bytes.length, LIMITS.textBytes);
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  const decodeStrictly = (): string => {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    if (SPLIT_CHARACTERS.test(text)) throw new AppError('textEncoding');
    return text;
  };
  return failingAs('textEncoding', decodeStrictly, { encoding: encoding.toUpperCase() });
}

/** The text with its accents composed, one kind of line end, and nothing invisible but spacing. */
export async function readPlainText(source: TextSource): Promise<string> {
  const raw = typeof source === 'string' ? source : await decode(source);
  const visible = raw.replace(LINE_END, '\n').replace(TERMINAL_CODE, '').replace(INVISIBLE, '');
  const text = visible.replace(EXCESS_ACCENTS, '').normalize('NFC').trimEnd();
  if (text === '') throw new AppError('emptyText');
  return text;
}
