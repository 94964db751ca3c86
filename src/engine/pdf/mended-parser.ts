import { latin1toString } from '@exodus/bytes/single-byte.js';
import {
  CharCodes,
  PDFCatalog,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFPageLeaf,
  PDFPageTree,
  PDFParser,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { indexOfAscii } from './bytes';
import { keyOf, nameSpelled } from './objects';
import { endOfSpaces, endOfSpelling, recall, remember } from './token-cache';

const END_OF_STREAM = 'endstream';
const DICT_START = [CharCodes.LessThan, CharCodes.LessThan];
const DICT_END = [CharCodes.GreaterThan, CharCodes.GreaterThan];
const DICT_CLASSES = new Map<unknown, Pick<typeof PDFDict, 'fromMapWithContext'>>([
  [keyOf('Catalog'), PDFCatalog],
  [keyOf('Pages'), PDFPageTree],
  [keyOf('Page'), PDFPageLeaf],
]);

/** pdf-lib slices every stream out of the file. Views in place of copies halve its memory. */
class ViewedBytes extends Uint8Array {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end);
  }
}

/** pdf-lib's parser, with its slips corrected and its slowest steps shortened. It fills the context that it is handed. */
export class MendedParser extends PDFParser {
  protected override readonly context: PDFContext;
  protected readonly file: Uint8Array;

  constructor(file: Uint8Array, context: PDFContext, throwOnInvalidObject: boolean) {
    super(new ViewedBytes(file.buffer as ArrayBuffer, file.byteOffset, file.length), Infinity, throwOnInvalidObject);
    this.file = file;
    this.context = context;
  }

  parseObjectAt(offset: number): PDFObject {
    this.bytes.moveTo(offset);
    return this.parseObject();
  }

  parseIntegers(count: number): number[] {
    const integers: number[] = [];
    for (this.skipWhitespaceAndComments(); integers.length < count; this.skipWhitespaceAndComments()) {
      integers.push(this.parseRawInt());
    }
    return integers;
  }

  override parseObject(): PDFObject {
    this.skipWhitespaceAndComments();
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

  /** Each object is tried against eight keywords, and nearly all fail at their first byte. */
  protected override matchKeyword(keyword: number[]): boolean {
    return this.bytes.peek() === keyword[0] && super.matchKeyword(keyword);
  }

  protected override skipWhitespaceAndComments(): void {
    this.bytes.moveTo(endOfSpaces(this.file, this.bytes.offset()));
    if (this.bytes.peek() === CharCodes.Percent) super.skipWhitespaceAndComments();
  }

  /** pdf-lib runs four regular expressions to learn each dictionary's class. */
  protected override parseDict(): PDFDict {
    if (!this.matchKeyword(DICT_START)) throw new AppError('damagedPdf');
    const entries = new Map<PDFName, PDFObject>();
    for (this.skipWhitespaceAndComments(); !this.matchKeyword(DICT_END); this.skipWhitespaceAndComments()) {
      if (this.bytes.peek() !== CharCodes.ForwardSlash) throw new AppError('damagedPdf');
      entries.set(this.parseName(), this.parseObject());
    }
    return (DICT_CLASSES.get(entries.get(PDFName.Type)) ?? PDFDict).fromMapWithContext(entries, this.context);
  }

  /** pdf-lib would take white space for digits. */
  protected override parseHexString(): PDFHexString {
    const spelled = this.textUpTo(CharCodes.GreaterThan);
    return PDFHexString.of(spelled.replace(/[^\da-f]/gi, ''));
  }

  /** pdf-lib adds a letter at a time, and would keep half of a CR LF that a backslash continues. */
  protected override parseString(): PDFString {
    const start = this.bytes.offset();
    let spelled = this.textUpTo(CharCodes.RightParen);
    const mayGoOn = spelled.includes('(') || spelled.endsWith('\\');
    if (mayGoOn) {
      this.bytes.moveTo(start);
      spelled = super.parseString().asString();
    }
    return PDFString.of(spelled.includes('\\\r\n') ? spelled.replace(/\\\r\n|(\\.)/gs, '$1') : spelled);
  }

  /** pdf-lib's own search is slow, and misled by the word "stream" in a page's text. This one keeps the line end. */
  protected override findEndOfStreamFallback(): number {
    const end = indexOfAscii(this.file, END_OF_STREAM, this.bytes.offset());
    if (end < 0) throw new AppError('damagedPdf');
    this.bytes.moveTo(end + END_OF_STREAM.length);
    return end;
  }

  /** Reads from the bracket that is next to the first `closer`, and gives what lies between. */
  private textUpTo(closer: number): string {
    const start = this.bytes.offset() + 1;
    const end = this.file.indexOf(closer, start);
    if (end < 0) throw new AppError('damagedPdf');
    this.bytes.moveTo(end + 1);
    return latin1toString(this.file.subarray(start, end));
  }

  private remembering<Parsed extends PDFObject>(start: number, end: number, object: Parsed): Parsed {
    remember(this.file, start, end, this.bytes.offset(), object);
    return object;
  }
}
