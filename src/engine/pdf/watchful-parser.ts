import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFRawStream, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { MendedParser } from './mended-parser';
import { keyOf, nameAt, numberAt } from './objects';
import { decodeStream } from './streams';

const HEADING = /^\s*(?:\d+\s+\d+\s+obj|trailer)\s*/;
const HEADING_BYTES = 32;

function streamTypeOf(object: PDFObject): string | undefined {
  return object instanceof PDFRawStream ? nameAt(object.dict, 'Type') : undefined;
}

/** Handed these streams, pdf-lib would read the one unmended, and with the other forget a linearized file's Info. */
export function asKept(object: PDFObject): PDFObject {
  const type = streamTypeOf(object);
  return type === 'ObjStm' || type === 'XRef' ? (object as PDFRawStream).dict : object;
}

/** Keeps a record of what it meets at a file's top level, where pdf-lib and a reader can come to differ. */
export class WatchfulParser extends MendedParser {
  /** In the file's order, those of cross-reference streams included. */
  readonly trailers: PDFDict[] = [];
  /** How many times the file defines an object. */
  definitions = 0;
  private readonly byOffset = new Map<number, PDFObject>();
  /** By the dictionary of their object stream. */
  private readonly members = new Map<unknown, Map<PDFRef, PDFObject>>();
  private isNested = false;

  /** The object or trailer whose heading starts there. */
  parsedAt(offset: number): PDFObject | undefined {
    const heading = HEADING.exec(latin1toString(this.file.subarray(offset, offset + HEADING_BYTES)));
    return heading ? this.byOffset.get(offset + heading[0].length) : undefined;
  }

  parsedIn(objectStream: PDFRef, member: PDFRef): PDFObject | undefined {
    return this.members.get(this.context.lookup(objectStream))?.get(member);
  }

  override parseObject(): PDFObject {
    return this.isNested ? super.parseObject() : this.parseDefinition();
  }

  protected override parseDict(): PDFDict {
    return this.isNested ? super.parseDict() : this.parseTrailer();
  }

  private parseDefinition(): PDFObject {
    const object = this.recording(() => this.parseObject());
    this.definitions++;
    const type = streamTypeOf(object);
    if (type === 'ObjStm') this.unpack(object as PDFRawStream);
    if (type === 'XRef') this.noteTrailer((object as PDFRawStream).dict);
    return asKept(object);
  }

  private parseTrailer(): PDFDict {
    const trailer = this.recording(() => this.parseDict());
    this.noteTrailer(trailer);
    return trailer;
  }

  private noteTrailer(trailer: PDFDict): void {
    this.trailers.push(trailer);
    // Or pdf-lib would search every object for the catalog.
    this.context.trailerInfo.Root ??= trailer.get(keyOf('Root'));
  }

  private unpack(stream: PDFRawStream): void {
    const inner = new MendedParser(decodeStream(stream), this.context, true);
    const [count, first] = [numberAt(stream.dict, 'N'), numberAt(stream.dict, 'First')];
    if (count === undefined || first === undefined) throw new AppError('damagedPdf');
    const index = inner.parseIntegers(2 * count);
    const members = new Map<PDFRef, PDFObject>();
    for (let at = 0; at < index.length; at += 2) {
      const [ref, object] = [PDFRef.of(index[at]), inner.parseObjectAt(first + index[at + 1])];
      this.context.assign(ref, object);
      members.set(ref, object);
    }
    this.members.set(stream.dict, members);
    this.definitions += count;
  }

  private recording<Parsed extends PDFObject>(parse: () => Parsed): Parsed {
    const offset = this.bytes.offset();
    this.isNested = true;
    try {
      const parsed = parse();
      this.byOffset.set(offset, parsed);
      return parsed;
    } finally {
      this.isNested = false;
    }
  }
}
