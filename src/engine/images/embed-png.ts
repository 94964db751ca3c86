import { toHex } from '@exodus/bytes/hex.js';
import { PDFHexString, PDFName, type PDFContext, type PDFObject, type PDFRawStream } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import { MEGABYTE } from '@/domain/limits';
import { inflateWithin, ZLIB_HEADER_BYTES } from '../inflate';
import { joinBytes } from '../pdf/bytes';
import type { Pixels } from '../types';
import { decodeImage } from './codecs';
import { colorSpaceFor } from './color-space';
import type { PngHeader } from './header';
import { pngChunks, type PngChunk } from './png-chunks';
import { CHANNELS, isOpaque, predictedRows, type Channels } from './samples';

/** The bits of a PNG's colour type. */
const USES = { palette: 1, color: 2, alpha: 4 };

const MAX_PROFILE_BYTES = 8 * MEGABYTE;

interface DeflatedRows extends Size {
  data: Uint8Array;
  channels: number;
  bitDepth: number;
}

function rowsStream(context: PDFContext, rows: DeflatedRows, colorSpace: PDFObject): PDFRawStream {
  return context.stream(rows.data, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: rows.width,
    Height: rows.height,
    BitsPerComponent: rows.bitDepth,
    ColorSpace: colorSpace,
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: 15, Colors: rows.channels, BitsPerComponent: rows.bitDepth, Columns: rows.width },
  });
}

/** For a whole picture, the platform's own deflate is twice as fast as fflate's quickest. */
async function deflate(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const source = new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return new Uint8Array(await new Response(source.pipeThrough(new CompressionStream('deflate'))).arrayBuffer());
}

/** An image XObject of those channels of the pixels. */
export async function losslessStream(
  context: PDFContext,
  pixels: Pixels,
  channels: Channels,
  colorSpace: PDFObject = colorSpaceFor(context, channels.count),
): Promise<PDFRawStream> {
  const { width, height } = pixels;
  const data = await deflate(predictedRows(pixels, channels));
  return rowsStream(context, { width, height, data, channels: channels.count, bitDepth: 8 }, colorSpace);
}

function dataOf(chunks: PngChunk[], wanted: string): Uint8Array {
  return joinBytes(chunks.filter(({ name }) => name === wanted).map(({ data }) => data));
}

/** Viewers show a PNG whose profile is broken, so we do too. */
function profileOf(chunks: PngChunk[]): Uint8Array | undefined {
  const named = dataOf(chunks, 'iCCP');
  try {
    return inflateWithin(MAX_PROFILE_BYTES, named.subarray(named.indexOf(0) + 2 + ZLIB_HEADER_BYTES));
  } catch {
    return undefined;
  }
}

/** The picture, upright and without loss. */
export async function pngStream(context: PDFContext, bytes: Uint8Array, header: PngHeader): Promise<PDFRawStream> {
  // Decoded even where its rows are copied, since nothing else shows that they are sound.
  const pixels = await decodeImage(bytes);
  const { colorType, bitDepth, width, height } = header;
  const chunks = [...pngChunks(bytes)];
  const channels = colorType & USES.color ? CHANNELS.rgb : CHANNELS.gray;
  const colorSpace = colorSpaceFor(context, channels.count, profileOf(chunks));
  const needsMask = !isOpaque(pixels);

  if (needsMask || colorType & USES.alpha || bitDepth > 8 || header.isInterlaced || header.orientation !== 1) {
    const stream = await losslessStream(context, pixels, channels, colorSpace);
    if (needsMask)
      stream.dict.set(PDFName.of('SMask'), context.register(await losslessStream(context, pixels, CHANNELS.alpha)));
    return stream;
  }
  const rows = { width, height, bitDepth, data: dataOf(chunks, 'IDAT'), channels: channels.count };
  if (!(colorType & USES.palette)) return rowsStream(context, rows, colorSpace);
  const palette = dataOf(chunks, 'PLTE');
  const indexed = context.obj(['Indexed', colorSpace, palette.length / 3 - 1, PDFHexString.of(toHex(palette))]);
  return rowsStream(context, { ...rows, channels: 1 }, indexed);
}
