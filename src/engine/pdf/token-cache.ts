import type { PDFObject } from 'pdf-lib';

// A file spells the same few names, numbers and references over and over, and pdf-lib is slow to make each.
// They never change, so this remembers what it made of each spelling.

const SLOTS = 1 << 13;
const LONGEST = 24;

const [SPACE, DELIMITER, DIGIT] = [1, 2, 4];
const CLASSES = new Uint8Array(256);
for (const [characters, kind] of [
  ['\0\t\n\f\r ', SPACE],
  ['()<>[]{}/%', DELIMITER],
  ['0123456789', DIGIT],
] as const) {
  for (const character of characters) CLASSES[character.charCodeAt(0)] = kind;
}
const [SLASH, MINUS, PERCENT, LETTER_R] = [0x2f, 0x2d, 0x25, 0x52];

const spellings = new Uint8Array(SLOTS * LONGEST);
const lengths = new Uint8Array(SLOTS);
const objects = new Array<PDFObject | undefined>(SLOTS).fill(undefined);

function skip(bytes: Uint8Array, from: number, kind: number): number {
  let end = from;
  while (end < bytes.length && CLASSES[bytes[end]] === kind) end++;
  return end;
}

export function endOfSpaces(bytes: Uint8Array, from: number): number {
  return skip(bytes, from, SPACE);
}

/** The end of the bytes that decide what the name, number or reference at `start` is. `start`, for anything else. */
export function endOfSpelling(bytes: Uint8Array, start: number): number {
  const isName = bytes[start] === SLASH;
  if (!isName && CLASSES[bytes[start]] !== DIGIT && bytes[start] !== MINUS) return start;
  let end = start + 1;
  while (end < bytes.length && (CLASSES[bytes[end]] & (SPACE | DELIMITER)) === 0) end++;
  if (isName) return end;
  const third = skip(bytes, skip(bytes, skip(bytes, end, SPACE), DIGIT), SPACE);
  if (bytes[third] === PERCENT) return start;
  return bytes[third] === LETTER_R ? third + 1 : end;
}

function slotOf(bytes: Uint8Array, start: number, end: number): number {
  let hash = 0;
  for (let index = start; index < end; index++) hash = Math.imul(hash ^ bytes[index], 0x9e3779b1);
  return (hash >>> 16) % SLOTS;
}

export function recall(bytes: Uint8Array, start: number, end: number): PDFObject | undefined {
  const slot = slotOf(bytes, start, end);
  if (lengths[slot] !== end - start) return undefined;
  for (let index = start, at = slot * LONGEST; index < end; index++) {
    if (spellings[at++] !== bytes[index]) return undefined;
  }
  return objects[slot];
}

/** `stop` is where the parser stopped, which must be the spelling's end or the white space after that. */
export function remember(bytes: Uint8Array, start: number, end: number, stop: number, object: PDFObject): void {
  if (end - start > LONGEST || stop < end || stop > skip(bytes, end, SPACE)) return;
  const slot = slotOf(bytes, start, end);
  for (let index = start, at = slot * LONGEST; index < end; index++) spellings[at++] = bytes[index];
  lengths[slot] = end - start;
  objects[slot] = object;
}
