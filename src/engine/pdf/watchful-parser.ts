import { latin1toString } from '@exodus/bytes/single-byte.js';
import {
  PDFHexString,
  PDFParser,
  PDFRawStream,
  PDFString,
  type PDFContext,
  type PDFDict,
  type PDFName,
  type PDFObject,
} from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { indexOfAscii } from './bytes';
import { nameAt, nameSpelled, numberAt } from './objects';

const END_OF_STREAM = 'endstream';

/** pdf-lib slices every stream out of the file. Views in place of copies halve its memory. */
class ViewedBytes extends Uint8Array {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end);
  }
}

/** pdf-lib's parser, with its slips corrected, and a record of what it met that a reader might take otherwise. */
export class WatchfulParser extends PDFParser {
  /** In the file's order, those of cross-reference streams included. */
  readonly trailers: PDFDict[] = [];
  /** How many times the file defines an object. */
  definitions = 0;
  protected override readonly context: PDFContext;
  private readonly file: Uint8Array;
  private depth = 0;

  constructor(file: Uint8Array, context: PDFContext, throwOnInvalidObject: boolean) {
    super(new ViewedBytes(file.buffer as ArrayBuffer, file.byteOffset, file.length), Infinity, throwOnInvalidObject);
    this.file = file;
    this.context = context;
  }

  override parseObject(): PDFObject {
    if (this.depth > 0) return super.parseObject();
    const object = this.nested(() => super.parseObject());
    this.definitions++;
    if (!(object instanceof PDFRawStream)) return object;
    const type = nameAt(object.dict, 'Type');
    if (type === 'ObjStm') this.definitions += (numberAt(object.dict, 'N') ?? 0) - 1;
    if (type !== 'XRef') return object;
    // Handed the stream, pdf-lib would decode entries that it never uses, and forget a linearized file's Info.
    this.trailers.push(object.dict);
    return object.dict;
  }

  protected override parseDict(): PDFDict {
    if (this.depth > 0) return super.parseDict();
    const trailer = this.nested(() => super.parseDict());
    this.trailers.push(trailer);
    return trailer;
  }

  /** pdf-lib's own search is slow, and misled by the word "stream" in a page's text. This one keeps the line end. */
  protected override findEndOfStreamFallback(): number {
    const end = indexOfAscii(this.file, END_OF_STREAM, this.bytes.offset());
    if (end < 0) throw new AppError('damagedPdf');
    this.bytes.moveTo(end + END_OF_STREAM.length);
    return end;
  }

  protected override parseName(): PDFName {
    const start = this.bytes.offset();
    const name = super.parseName();
    if (!name.asString().includes('#23')) return name;
    return nameSpelled(latin1toString(this.file.subarray(start + 1, this.bytes.offset())));
  }

  /** pdf-lib would take white space for digits. */
  protected override parseHexString(): PDFHexString {
    return PDFHexString.of(
      super
        .parseHexString()
        .asString()
        .replace(/[^\da-f]/gi, ''),
    );
  }

  /** pdf-lib would keep half of a CR LF that a backslash continues. */
  protected override parseString(): PDFString {
    const string = super.parseString();
    if (!string.asString().includes('\\\r\n')) return string;
    return PDFString.of(string.asString().replace(/\\\r\n|(\\.)/gs, '$1'));
  }

  private nested<T>(parse: () => T): T {
    this.depth++;
    try {
      return parse();
    } finally {
      this.depth--;
    }
  }
}
