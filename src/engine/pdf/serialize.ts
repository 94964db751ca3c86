import { toHex } from '@exodus/bytes/hex.js';
import {
  PDFArray,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';
import { AppError } from '@/domain/errors';
import type { Encryption } from '../protect/encryption';
import { isPdfString } from './strings';
import type { TextBuffer } from './text-buffer';

/** Spells objects, and numbers those that they refer to as it meets them. So what nothing refers to gets no number. */
export class Serializer {
  /** Grows while it is walked. */
  readonly numbers = new Map<PDFObject, number>();
  private readonly context: PDFContext;

  constructor(context: PDFContext) {
    this.context = context;
  }

  referenceTo(entry: PDFObject | undefined): string {
    const target = this.context.lookup(entry);
    if (!target) return 'null';
    let number = this.numbers.get(target);
    if (number === undefined) this.numbers.set(target, (number = this.numbers.size + 1));
    return `${number} 0 R`;
  }

  /** `strings` encrypts each string. Those in an object stream are instead encrypted with it. */
  addValue(text: TextBuffer, object: PDFObject, strings: Encryption | null): void {
    if (object instanceof PDFNumber) text.add(object.toString());
    else if (object instanceof PDFName) text.add(object.asString());
    else if (object instanceof PDFRef || object instanceof PDFStream) text.add(this.referenceTo(object));
    else if (object instanceof PDFArray) this.addArray(text, object, strings);
    else if (object instanceof PDFDict) this.addDict(text, object, strings);
    else if (object instanceof PDFInvalidObject) throw new AppError('damagedPdf');
    else text.add(strings && isPdfString(object) ? `<${toHex(strings.encrypt(object.asBytes()))}>` : object.toString());
  }

  /** All but its length, which encryption changes. */
  addStreamEntries(text: TextBuffer, stream: PDFStream, strings: Encryption | null): void {
    if (!(stream instanceof PDFRawStream)) stream.updateDict();
    this.addEntries(text, stream.dict, strings, PDFName.Length);
  }

  private addArray(text: TextBuffer, array: PDFArray, strings: Encryption | null): void {
    text.add('[');
    for (let index = 0; index < array.size(); index++) {
      if (index > 0) text.add(' ');
      this.addValue(text, array.get(index), strings);
    }
    text.add(']');
  }

  private addDict(text: TextBuffer, dict: PDFDict, strings: Encryption | null): void {
    text.add('<<');
    this.addEntries(text, dict, strings);
    text.add('>>');
  }

  private addEntries(text: TextBuffer, dict: PDFDict, strings: Encryption | null, skipped?: PDFName): void {
    for (const key of dict.keys()) {
      const value = dict.get(key);
      if (!value || key === skipped) continue;
      text.add(key.asString());
      text.add(' ');
      this.addValue(text, value, strings);
    }
  }
}
