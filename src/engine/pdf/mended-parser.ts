import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFHexString, PDFName, PDFParser, PDFString, type PDFContext, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { indexOfAscii } from './bytes';
import { nameSpelled } from './objects';
import { endOfSpelling, recall, remember } from './token-cache';

const END_OF_STREAM = 'endstream';

/** pdf-lib slices every stream out of the file. Views in place of copies halve its memory. */
class ViewedBytes extends Uint8Array {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end);
  }
}

/** pdf-lib's parser, with its slips corrected and its results cached. It fills the context that it is handed. */
export class MendedParser extends PDFParser {
  protected override readonly context: PDFContext;
  private readonly file: Uint8Array;

  constructor(file: Uint8Array, context: PDFContext, throwOnInvalidObject: boolean) {
    super(new ViewedBytes(file.buffer as ArrayBuffer, file.byteOffset, file.length), Infinity, throwOnInvalidObject);
    this.file = file;
    this.context = context;
  }

  parseObjectAt(offset: number): PDFObject {
    this.bytes.moveTo(offset);
    return this.parseObject();
  }

  override parseObject(): PDFObject {
    this.skipWhitespace();
    const start = this.bytes.offset();
    const end = endOfSpelling(this.file, start);
    if (end === start) return super.parseObject();
    const known = recall(this.file, start, end);
    if (!known) return this.remembering(start, end, super.parseObject());
    this.bytes.moveTo(end);
    return known;
  }

  protected override parseName(): PDFName {
    const start = this.bytes.offset();
    const end = endOfSpelling(this.file, start);
    const known = recall(this.file, start, end);
    if (known instanceof PDFName) {
      this.bytes.moveTo(end);
      return known;
    }
    const name = super.parseName();
    const mayBeMisread = name.asString().includes('#23');
    return this.remembering(
      start,
      end,
      mayBeMisread ? nameSpelled(latin1toString(this.file.subarray(start + 1, end))) : name,
    );
  }

  /** pdf-lib would take white space for digits. */
  protected override parseHexString(): PDFHexString {
    const spelled = super.parseHexString().asString();
    return PDFHexString.of(spelled.replace(/[^\da-f]/gi, ''));
  }

  /** pdf-lib would keep half of a CR LF that a backslash continues. */
  protected override parseString(): PDFString {
    const string = super.parseString();
    if (!string.asString().includes('\\\r\n')) return string;
    return PDFString.of(string.asString().replace(/\\\r\n|(\\.)/gs, '$1'));
  }

  /** pdf-lib's own search is slow, and misled by the word "stream" in a page's text. This one keeps the line end. */
  protected override findEndOfStreamFallback(): number {
    const end = indexOfAscii(this.file, END_OF_STREAM, this.bytes.offset());
    if (end < 0) throw new AppError('damagedPdf');
    this.bytes.moveTo(end + END_OF_STREAM.length);
    return end;
  }

  private remembering<Parsed extends PDFObject>(start: number, end: number, object: Parsed): Parsed {
    remember(this.file, start, end, this.bytes.offset(), object);
    return object;
  }
}
