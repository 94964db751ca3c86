import { PDFNumber, PDFRawStream, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';
import { MendedParser } from './mended-parser';
import { nameAt, valueAt } from './objects';
import { decodeStream } from './streams';

/** Keeps a record of what it meets at a file's top level, where pdf-lib and a reader can come to differ. */
export class WatchfulParser extends MendedParser {
  /** In the file's order, those of cross-reference streams included. */
  readonly trailers: PDFDict[] = [];
  /** How many times the file defines an object. */
  definitions = 0;
  private isNested = false;

  override parseObject(): PDFObject {
    return this.isNested ? super.parseObject() : this.parseDefinition();
  }

  protected override parseDict(): PDFDict {
    return this.isNested ? super.parseDict() : this.parseTrailer();
  }

  private parseDefinition(): PDFObject {
    const object = this.nested(() => this.parseObject());
    this.definitions++;
    if (!(object instanceof PDFRawStream)) return object;
    const type = nameAt(object.dict, 'Type');
    // Handed these streams, pdf-lib would read the one unmended, and with the other forget a linearized file's Info.
    if (type === 'ObjStm') this.unpack(object);
    else if (type === 'XRef') this.trailers.push(object.dict);
    else return object;
    return object.dict;
  }

  private parseTrailer(): PDFDict {
    const trailer = this.nested(() => this.parseDict());
    this.trailers.push(trailer);
    return trailer;
  }

  private unpack(stream: PDFRawStream): void {
    const inner = new MendedParser(decodeStream(stream), this.context, true);
    const number = (object: PDFObject | undefined): number => this.context.lookup(object, PDFNumber).asNumber();
    const [count, first] = ['N', 'First'].map((key) => number(valueAt(stream.dict, key)));
    const places: [number: number, offset: number][] = [];
    while (places.length < count) places.push([number(inner.parseObject()), number(inner.parseObject())]);
    for (const [member, offset] of places) this.context.assign(PDFRef.of(member), inner.parseObjectAt(first + offset));
    this.definitions += count;
  }

  private nested<T>(parse: () => T): T {
    this.isNested = true;
    try {
      return parse();
    } finally {
      this.isNested = false;
    }
  }
}
