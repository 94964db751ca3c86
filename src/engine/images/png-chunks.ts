export interface PngChunk {
  name: string;
  data: Uint8Array;
}

const SIGNATURE_BYTES = 8;
/** The length and name before a chunk's data, and the checksum after it. */
const FRAME_BYTES = 12;

export function* pngChunks(bytes: Uint8Array): Generator<PngChunk> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let start = SIGNATURE_BYTES; start + FRAME_BYTES <= bytes.length;) {
    const length = view.getUint32(start);
    const name = String.fromCharCode(...bytes.subarray(start + 4, start + 8));
    if (name === 'IEND') return;
    yield { name, data: bytes.subarray(start + 8, start + 8 + length) };
    start += length + FRAME_BYTES;
  }
}
