import { PDFDocument, PDFRawStream, PDFRef, type PDFContext, type PDFDict } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { isDict, keyOf, numberAt } from './objects';
import { dropCryptFilter } from './streams';
import { confirmUpdates, hasUpdates, refersToUnlisted } from './updates';
import { WatchfulParser } from './watchful-parser';

export interface ParsedPdf {
  doc: PDFDocument;
  /** pdf-lib reads a file from top to bottom, and readers follow its cross-references. True if both must agree. */
  isPlain: boolean;
}

const LINE_END_BYTES = 2;

/** Cuts a stream to its stated length, now that this can be looked up. False if that is not where it ended. */
function settleLength(context: PDFContext, ref: PDFRef, { dict, contents }: PDFRawStream): boolean {
  const length = numberAt(dict, 'Length') ?? Infinity;
  if (length === contents.length) return true;
  const rest = contents.subarray(length);
  if (length > contents.length || rest.length > LINE_END_BYTES || rest.some((byte) => byte > 0x20)) return false;
  context.assign(ref, PDFRawStream.of(dict, contents.subarray(0, length)));
  return true;
}

function readTrailers(context: PDFContext, trailers: PDFDict[]): void {
  for (const trailer of trailers) {
    const { Root, Info } = context.trailerInfo;
    context.trailerInfo = { Root: trailer.get(keyOf('Root')) ?? Root, Info: trailer.get(keyOf('Info')) ?? Info };
    // Or a reference to an object that was freed would come to mean one that a tool adds.
    const size = numberAt(trailer, 'Size') ?? 0;
    if (size < 2 ** 31) context.largestObjectNumber = Math.max(context.largestObjectNumber, size);
  }
}

/** A PDFDocument cannot be handed another catalog, so its own takes the place of the file's. */
function adoptCatalog({ context, catalog }: PDFDocument): void {
  const { Root } = context.trailerInfo;
  const parsed = context.lookup(Root);
  if (!(Root instanceof PDFRef) || !isDict(parsed)) throw new AppError('damagedPdf');
  catalog.delete(keyOf('Pages'));
  for (const [key, value] of parsed.entries()) catalog.set(key, value);
  context.assign(Root, catalog);
}

export async function parsePdf(bytes: Uint8Array, { isStrict }: { isStrict: boolean }): Promise<ParsedPdf> {
  const doc = await PDFDocument.create({ updateMetadata: false });
  const { context } = doc;
  for (const [ref] of context.enumerateIndirectObjects()) context.delete(ref);
  context.trailerInfo = {};

  const parser = new WatchfulParser(bytes, context, isStrict);
  await parser.parseDocument();
  const { trailers, definitions } = parser;
  readTrailers(context, trailers);
  const objects = context.enumerateIndirectObjects();
  const defined = objects.map(([ref]) => ref);
  const wasUpdated = hasUpdates(trailers) || defined.some((ref) => ref.generationNumber > 0);
  const listed = isStrict && wasUpdated ? confirmUpdates(bytes, context, parser) : undefined;
  adoptCatalog(doc);

  const isEncrypted = trailers.some((trailer) => trailer.has(keyOf('Encrypt')));
  const isAmbiguous = listed ? refersToUnlisted(doc, defined, listed) : definitions !== objects.length;
  let isPlain = isStrict && !isEncrypted && trailers.length > 0 && !isAmbiguous;
  for (const [ref, object] of objects) {
    if (!(object instanceof PDFRawStream)) continue;
    dropCryptFilter(object.dict);
    if (!settleLength(context, ref, object)) isPlain = false;
  }
  return { doc, isPlain };
}
