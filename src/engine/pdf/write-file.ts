import { toHex } from '@exodus/bytes/hex.js';
import { zlibSync } from 'fflate';
import { PDFStream, type PDFContext } from 'pdf-lib';
import type { Encryption } from '../protect/encryption';
import type { ReportProgress } from '../types';
import { joinBytes } from './bytes';
import { IN_FILE, IN_OBJECT_STREAM } from './cross-references';
import { isDict } from './objects';
import { Serializer } from './serialize';
import { TextBuffer } from './text-buffer';

/** A reader inflates a whole object stream to reach one object, so they are kept small. */
const OBJECTS_PER_STREAM = 200;
const QUICK_DEFLATE = { level: 1, mem: 2 } as const;
const XREF_ROW_BYTES = 7;

type XrefRow = [kind: number, place: number, index: number];

interface PackedStream {
  /** Of its dictionary, less its length and filter. */
  entries: string;
  contents: Uint8Array;
}

/** Lays the streams out first, so that each is copied or encrypted straight into the one output buffer. */
class FileLayout {
  /** All that lies between the streams' contents. */
  readonly text = new TextBuffer();
  readonly rows: XrefRow[] = [[0, 0, 0xffff]];
  private readonly streams: { textEnd: number; offset: number; contents: Uint8Array; encryption: Encryption | null }[] =
    [];
  private streamBytes = 0;

  get size(): number {
    return this.text.length + this.streamBytes;
  }

  beginObject(number: number, text: string): void {
    this.rows[number] = [IN_FILE, this.size, 0];
    this.text.add(`${number} 0 obj\n${text}`);
  }

  /** Follows the stream's other entries. */
  endStream(contents: Uint8Array, encryption: Encryption | null): void {
    const length = encryption?.encryptedSize(contents.length) ?? contents.length;
    this.text.add(`/Length ${length}>>\nstream\n`);
    this.streams.push({ textEnd: this.text.length, offset: this.size, contents, encryption });
    this.streamBytes += length;
    this.text.add('\nendstream\nendobj\n');
  }

  addPacked(number: number, { entries, contents }: PackedStream, encryption: Encryption | null): void {
    this.beginObject(number, `<<${entries}/Filter/FlateDecode`);
    this.endStream(contents, encryption);
  }

  toBytes(report?: ReportProgress): Uint8Array {
    const file = new Uint8Array(this.size);
    let textStart = 0;
    for (const { textEnd, offset, contents, encryption } of this.streams) {
      file.set(this.text.bytes(textStart, textEnd), offset - (textEnd - textStart));
      textStart = textEnd;
      if (encryption) encryption.encrypt(contents, file.subarray(offset));
      else file.set(contents, offset);
      report?.(offset / file.length);
    }
    file.set(this.text.bytes(textStart), textStart + this.streamBytes);
    return file;
  }
}

/** Objects are packed as they come, so that the text of a whole document is never held at once. */
class Packer {
  readonly packs: (PackedStream & { numbers: number[] })[] = [];
  private numbers: number[] = [];
  private readonly index = new TextBuffer();
  private readonly body = new TextBuffer();

  /** Gives the buffer to spell the object into. */
  beginObject(number: number): TextBuffer {
    if (this.numbers.length === OBJECTS_PER_STREAM) this.endPack();
    this.numbers.push(number);
    this.index.add(`${number} ${this.body.length + 1} `);
    this.body.add('\n');
    return this.body;
  }

  endPack(): void {
    const { numbers, index, body } = this;
    body.add('\n');
    const contents = zlibSync(joinBytes([index.bytes(), body.bytes()]), QUICK_DEFLATE);
    this.packs.push({ numbers, contents, entries: `/Type/ObjStm/N ${numbers.length}/First ${index.length}` });
    this.numbers = [];
    index.length = body.length = 0;
  }
}

function xrefStream(rows: XrefRow[], trailerEntries: string): PackedStream {
  const table = new DataView(new ArrayBuffer(rows.length * XREF_ROW_BYTES));
  rows.forEach(([kind, place, index], number) => {
    table.setUint8(number * XREF_ROW_BYTES, kind);
    table.setUint32(number * XREF_ROW_BYTES + 1, place);
    table.setUint16(number * XREF_ROW_BYTES + 5, index);
  });
  // A fresh identifier, so that the file cannot be matched to the one that it was made from.
  const id = `<${toHex(crypto.getRandomValues(new Uint8Array(16)))}>`;
  return {
    entries: `/Type/XRef/Size ${rows.length}/W[1 4 2]/ID[${id}${id}]${trailerEntries}`,
    contents: zlibSync(new Uint8Array(table.buffer), QUICK_DEFLATE),
  };
}

/** Adds all that the trailer reaches. */
function addObjects(
  layout: FileLayout,
  context: PDFContext,
  encryption: Encryption | null,
): { trailerEntries: string; count: number } {
  const serializer = new Serializer(context);
  const packer = new Packer();
  const { Root, Info } = context.trailerInfo;
  let trailerEntries = `/Root ${serializer.referenceTo(Root)}`;
  if (isDict(context.lookup(Info))) trailerEntries += `/Info ${serializer.referenceTo(Info)}`;
  const catalog = context.lookup(Root);
  serializer.numbers.forEach((number, object) => {
    if (object instanceof PDFStream) {
      layout.beginObject(number, '<<');
      serializer.addStreamEntries(layout.text, object, encryption);
      layout.endStream(object.getContents(), encryption);
    } else if (object === catalog) {
      // Some readers look at it before they can decrypt an object stream.
      layout.beginObject(number, '');
      serializer.addValue(layout.text, object, encryption);
      layout.text.add('\nendobj\n');
    } else {
      serializer.addValue(packer.beginObject(number), object, null);
    }
  });
  packer.endPack();
  let count = serializer.numbers.size;
  for (const pack of packer.packs) {
    layout.addPacked(++count, pack, encryption);
    pack.numbers.forEach((number, index) => (layout.rows[number] = [IN_OBJECT_STREAM, count, index]));
  }
  return { trailerEntries, count };
}

export function writeFile(context: PDFContext, encryption: Encryption | null, report?: ReportProgress): Uint8Array {
  const layout = new FileLayout();
  const version = context.header.toString().startsWith('%PDF-2') ? '2.0' : '1.7';
  layout.text.add(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);
  const { trailerEntries, count } = addObjects(layout, context, encryption);

  let lastNumber = count;
  if (encryption) layout.beginObject(++lastNumber, `${encryption.dictionary}\nendobj\n`);
  const encryptEntry = encryption ? `/Encrypt ${lastNumber} 0 R` : '';

  const xrefOffset = layout.size;
  layout.rows[++lastNumber] = [IN_FILE, xrefOffset, 0];
  layout.addPacked(lastNumber, xrefStream(layout.rows, trailerEntries + encryptEntry), null);
  layout.text.add(`startxref\n${xrefOffset}\n%%EOF\n`);
  return layout.toBytes(report);
}
