import { toHex } from '@exodus/bytes/hex.js';
import {
  PDFArray,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';
import { AppError } from '@/domain/errors';
import type { Encryption } from '../protect/encryption';
import { isPdfString } from './strings';

/** A stream's dictionary entries, less its length, and its bytes before any encryption. */
export interface SerializedStream {
  entries: string;
  contents: Uint8Array;
}

type WriteObject = (number: number, object: string | SerializedStream) => void;

/**
 * Numbers objects as it meets them, starting from the trailer, so what nothing refers to is never written.
 * Gives the trailer's entries.
 */
export function serializeReachable(context: PDFContext, encryption: Encryption | null, write: WriteObject): string {
  const numbers = new Map<PDFObject, number>();

  function referenceTo(target: PDFObject | undefined): string {
    if (!target) return 'null';
    let number = numbers.get(target);
    if (number === undefined) numbers.set(target, (number = numbers.size + 1));
    return `${number} 0 R`;
  }

  function entriesText(dict: PDFDict, strings: Encryption | null, skipped?: PDFName): string {
    let text = '';
    for (const key of dict.keys()) {
      const value = dict.get(key);
      if (value && key !== skipped) text += `${key.asString()} ${valueText(value, strings)}`;
    }
    return text;
  }

  function valueText(object: PDFObject, strings: Encryption | null): string {
    if (object instanceof PDFNumber) return object.toString();
    if (object instanceof PDFName) return object.asString();
    if (object instanceof PDFRef) return referenceTo(context.lookup(object));
    if (object instanceof PDFDict) return `<<${entriesText(object, strings)}>>`;
    if (object instanceof PDFArray) {
      const items = object.asArray().map((item) => valueText(item, strings));
      return `[${items.join(' ')}]`;
    }
    if (object instanceof PDFStream) return referenceTo(object);
    if (object instanceof PDFInvalidObject) throw new AppError('damagedPdf');
    return strings && isPdfString(object) ? `<${toHex(strings.encrypt(object.asBytes()))}>` : object.toString();
  }

  // Only a stream's own strings are encrypted one by one. The rest are encrypted with their object stream.
  function serializeStream(stream: PDFStream): SerializedStream {
    stream.updateDict();
    return { entries: entriesText(stream.dict, encryption, PDFName.Length), contents: stream.getContents() };
  }

  const info = context.lookup(context.trailerInfo.Info);
  const rootEntry = `/Root ${referenceTo(context.lookup(context.trailerInfo.Root))}`;
  const trailerEntries = info instanceof PDFDict ? `${rootEntry}/Info ${referenceTo(info)}` : rootEntry;
  numbers.forEach((number, object) =>
    write(number, object instanceof PDFStream ? serializeStream(object) : valueText(object, null)),
  );
  return trailerEntries;
}
