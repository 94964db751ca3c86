import { toHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { zlibSync } from 'fflate';
import { copyStringIntoBuffer, type PDFContext } from 'pdf-lib';
import type { Encryption } from '../protect/encryption';
import type { ReportProgress } from '../types';
import { serializeReachable, type SerializedStream } from './serialize';

/** A reader inflates a whole object stream to reach one object, so they are kept small. */
const OBJECTS_PER_STREAM = 200;
const QUICK_DEFLATE = { level: 1, mem: 2 } as const;
const XREF_ROW_BYTES = 7;
const IN_FILE = 1;
const IN_OBJECT_STREAM = 2;

type XrefRow = [kind: number, place: number, index: number];
type NumberedText = [number: number, text: string];

interface Part {
  offset: number;
  bytes: Uint8Array;
  encryption: Encryption | null;
}

/** Lays the parts out first, so that each is copied or encrypted straight into the one output buffer. */
class FileLayout {
  size = 0;
  readonly rows: XrefRow[] = [[0, 0, 0xffff]];
  private readonly parts: Part[] = [];
  private readonly texts: [offset: number, text: string][] = [];

  addText(text: string): void {
    this.texts.push([this.size, text]);
    this.size += text.length;
  }

  beginObject(number: number, text: string): void {
    this.rows[number] = [IN_FILE, this.size, 0];
    this.addText(`${number} 0 obj\n${text}`);
  }

  addStream(number: number, { entries, contents }: SerializedStream, encryption: Encryption | null): void {
    const length = encryption?.encryptedSize(contents.length) ?? contents.length;
    this.beginObject(number, `<<${entries}/Length ${length}>>\nstream\n`);
    this.add(contents, encryption);
    this.addText('\nendstream\nendobj\n');
  }

  toBytes(report?: ReportProgress): Uint8Array {
    const file = new Uint8Array(this.size);
    for (const [offset, text] of this.texts) copyStringIntoBuffer(text, file, offset);
    for (const { offset, bytes, encryption } of this.parts) {
      if (encryption) encryption.encrypt(bytes, file.subarray(offset));
      else file.set(bytes, offset);
      report?.(offset / this.size);
    }
    return file;
  }

  private add(bytes: Uint8Array, encryption: Encryption | null): void {
    this.parts.push({ offset: this.size, bytes, encryption });
    this.size += encryption?.encryptedSize(bytes.length) ?? bytes.length;
  }
}

function objectStream(members: NumberedText[]): SerializedStream {
  let index = '';
  let body = '';
  for (const [number, text] of members) {
    index += `${number} ${body.length} `;
    body += `${text}\n`;
  }
  return {
    entries: `/Type/ObjStm/N ${members.length}/First ${index.length}/Filter/FlateDecode`,
    contents: zlibSync(latin1fromString(index + body), QUICK_DEFLATE),
  };
}

function xrefStream(rows: XrefRow[], trailerEntries: string): SerializedStream {
  const table = new DataView(new ArrayBuffer(rows.length * XREF_ROW_BYTES));
  rows.forEach(([kind, place, index], number) => {
    table.setUint8(number * XREF_ROW_BYTES, kind);
    table.setUint32(number * XREF_ROW_BYTES + 1, place);
    table.setUint16(number * XREF_ROW_BYTES + 5, index);
  });
  // A fresh identifier, so that the file cannot be matched to the one that it was made from.
  const id = `<${toHex(crypto.getRandomValues(new Uint8Array(16)))}>`;
  return {
    entries: `/Type/XRef/Size ${rows.length}/W[1 4 2]/ID[${id}${id}]${trailerEntries}/Filter/FlateDecode`,
    contents: zlibSync(new Uint8Array(table.buffer), QUICK_DEFLATE),
  };
}

/** Objects are packed as they come, so that the text of a whole document is never held at once. */
function addObjects(
  layout: FileLayout,
  context: PDFContext,
  encryption: Encryption | null,
): { trailerEntries: string; count: number } {
  const packs: { numbers: number[]; stream: SerializedStream }[] = [];
  let waiting: NumberedText[] = [];
  let count = 0;
  const pack = (): void => {
    packs.push({ numbers: waiting.map(([number]) => number), stream: objectStream(waiting) });
    waiting = [];
  };
  const trailerEntries = serializeReachable(context, encryption, (number, object) => {
    count = number;
    if (typeof object !== 'string') layout.addStream(number, object, encryption);
    else if (waiting.push([number, object]) === OBJECTS_PER_STREAM) pack();
  });
  if (waiting.length > 0) pack();
  for (const { numbers, stream } of packs) {
    layout.addStream(++count, stream, encryption);
    numbers.forEach((number, index) => (layout.rows[number] = [IN_OBJECT_STREAM, count, index]));
  }
  return { trailerEntries, count };
}

export function writeFile(context: PDFContext, encryption: Encryption | null, report?: ReportProgress): Uint8Array {
  const layout = new FileLayout();
  const version = context.header.toString().startsWith('%PDF-2') ? '2.0' : '1.7';
  layout.addText(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);
  const { trailerEntries, count } = addObjects(layout, context, encryption);

  let lastNumber = count;
  if (encryption) layout.beginObject(++lastNumber, `${encryption.dictionary}\nendobj\n`);
  const encryptEntry = encryption ? `/Encrypt ${lastNumber} 0 R` : '';

  const xrefOffset = layout.size;
  layout.rows[++lastNumber] = [IN_FILE, xrefOffset, 0];
  layout.addStream(lastNumber, xrefStream(layout.rows, trailerEntries + encryptEntry), null);
  layout.addText(`startxref\n${xrefOffset}\n%%EOF\n`);
  return layout.toBytes(report);
}
