import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFRawStream, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { indexOfAscii } from './bytes';
import { dictsAt, isDict, keyOf, numberAt, numbersAt } from './objects';
import { decodeStream } from './streams';

// Read only to check pdf-lib's result. Anything unusual fails, and the file then goes through PDFium.

export const [FREE, IN_FILE, IN_OBJECT_STREAM] = [0, 1, 2];

/** Its place is an offset in the file, or the number of an object stream. */
export interface CrossReference {
  ref: PDFRef;
  kind: number;
  place: number;
}

export interface Section {
  trailer: PDFDict;
  entries: CrossReference[];
}

const TAIL_BYTES = 1024;
const TABLE_LINE = /(\d+)[ \t]+(\d+)[ \t]*([fn])?/g;
const ADDS_ROW_ABOVE = 2;
const MAX_ROWS = 1_000_000;

function tableEntries(table: string): CrossReference[] {
  const entries: CrossReference[] = [];
  let number = 0;
  for (const [, first, generation, use] of table.matchAll(TABLE_LINE)) {
    const kind = use === 'n' ? IN_FILE : FREE;
    if (use) entries.push({ ref: PDFRef.of(number++, Number(generation)), kind, place: Number(first) });
    else number = Number(first);
  }
  return entries;
}

/** Writers store each row either as it is, or as its difference from the one above, after a byte that says so. */
function rowsOf({ dict, contents }: PDFRawStream, width: number): { bytes: Uint8Array; lead: number } {
  const unpredicted = dict.clone();
  unpredicted.delete(keyOf('DecodeParms'));
  const bytes = new Uint8Array(decodeStream(PDFRawStream.of(unpredicted, contents)));
  if ((numberAt(dictsAt(dict, 'DecodeParms')[0], 'Predictor') ?? 1) === 1) return { bytes, lead: 0 };
  for (let row = 0; row < bytes.length; row += width + 1) {
    if (bytes[row] !== ADDS_ROW_ABOVE) throw new AppError('damagedPdf');
    for (let at = row + 1; row > 0 && at <= row + width; at++) bytes[at] += bytes[at - width - 1];
  }
  return { bytes, lead: 1 };
}

function integerAt(bytes: Uint8Array, start: number, width: number): number {
  let integer = 0;
  for (let at = start; at < start + width; at++) integer = integer * 256 + bytes[at];
  return integer;
}

function streamEntries(stream: PDFRawStream): CrossReference[] {
  const [kindWidth, placeWidth, restWidth] = numbersAt(stream.dict, 'W');
  const width = kindWidth + placeWidth + restWidth;
  if (!(kindWidth === 1 && placeWidth > 0 && restWidth >= 0 && width < 20)) throw new AppError('damagedPdf');
  const { bytes, lead } = rowsOf(stream, width);
  if (bytes.length > width * MAX_ROWS) throw new AppError('damagedPdf');
  const index = numbersAt(stream.dict, 'Index');
  const runs = index.length > 0 ? index : [0, numberAt(stream.dict, 'Size') ?? 0];
  const entries: CrossReference[] = [];
  for (let run = 0, row = lead; run < runs.length; run += 2) {
    for (let count = 0; count < runs[run + 1] && row < bytes.length; count++, row += lead + width) {
      const [kind, place] = [bytes[row], integerAt(bytes, row + 1, placeWidth)];
      const generation = kind === IN_FILE ? integerAt(bytes, row + 1 + placeWidth, restWidth) : 0;
      entries.push({ ref: PDFRef.of(runs[run] + count, generation), kind, place });
    }
  }
  return entries;
}

/** The sections that a reader follows, newest first. `parsedAt` gives the object or trailer that starts at an offset. */
export function sectionsOf(file: Uint8Array, parsedAt: (offset: number) => PDFObject | undefined): Section[] {
  function sectionAt(offset: number): Section {
    const stream = parsedAt(offset);
    if (stream instanceof PDFRawStream) return { trailer: stream.dict, entries: streamEntries(stream) };
    const end = indexOfAscii(file, 'xref', offset) === offset ? indexOfAscii(file, 'trailer', offset) : -1;
    const trailer = parsedAt(end);
    if (!isDict(trailer)) throw new AppError('damagedPdf');
    return { trailer, entries: tableEntries(latin1toString(file.subarray(offset, end))) };
  }

  const sections = new Map<number, Section>();
  let offset = Number(/startxref\s+(\d+)\s+%%EOF[\0\s]*$/.exec(latin1toString(file.subarray(-TAIL_BYTES)))?.[1]);
  do {
    if (!(offset > 0) || sections.has(offset)) throw new AppError('damagedPdf');
    const section = sectionAt(offset);
    sections.set(offset, section);
    offset = numberAt(section.trailer, 'Prev') ?? 0;
  } while (offset !== 0);
  return [...sections.values()];
}
