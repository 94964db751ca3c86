import { PDFRef, type PDFContext, type PDFDict, type PDFDocument } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { FREE, IN_FILE, sectionsOf, type CrossReference } from './cross-references';
import { keyOf, numberAt } from './objects';
import { reachableObjects } from './reachable';
import { asKept, type WatchfulParser } from './watchful-parser';

/** A linearized file and a hybrid one, as Word writes, each have two sections from birth. */
export function hasUpdates(trailers: PDFDict[]): boolean {
  const chained = trailers.filter((trailer) => numberAt(trailer, 'Prev'));
  return chained.length > 1 || chained.some((trailer) => trailer !== trailers[0] && !trailer.has(keyOf('XRefStm')));
}

/**
 * pdf-lib keeps each object's last definition. This fails unless the cross-references name the same one.
 * It gives the objects that they list.
 */
export function confirmUpdates(file: Uint8Array, context: PDFContext, parser: WatchfulParser): Set<PDFRef> {
  const sections = sectionsOf(file, (offset) => parser.parsedAt(offset));
  const { trailer } = sections[0];
  const { Root, Info } = context.trailerInfo;
  if (trailer.get(keyOf('Root')) !== Root || trailer.get(keyOf('Info')) !== Info) throw new AppError('damagedPdf');

  const newest = new Map<number, CrossReference>();
  for (const { entries } of sections.reverse()) entries.forEach((entry) => newest.set(entry.ref.objectNumber, entry));
  const size = numberAt(trailer, 'Size') ?? 0;
  const listed = new Set<PDFRef>();
  for (const { ref, kind, place } of newest.values()) {
    if (kind === FREE || ref.objectNumber >= size) continue;
    const named = kind === IN_FILE ? parser.parsedAt(place) : parser.parsedIn(PDFRef.of(place), ref);
    if (!named || asKept(named) !== context.lookup(ref)) throw new AppError('damagedPdf');
    listed.add(ref);
  }
  return listed;
}

/** Readers differ on a reference to an object that is no longer listed, or to another generation of one. */
export function refersToUnlisted(doc: PDFDocument, defined: PDFRef[], listed: Set<PDFRef>): boolean {
  const doubtful = defined.filter((ref) => ref.generationNumber > 0 || !listed.has(ref));
  const numbers = new Set(doubtful.map((ref) => ref.objectNumber));
  const isUnlisted = (object: unknown): boolean =>
    object instanceof PDFRef && numbers.has(object.objectNumber) && !listed.has(object);
  return numbers.size > 0 && [doc.context.trailerInfo.Root, ...reachableObjects(doc)].some(isUnlisted);
}
