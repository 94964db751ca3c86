import { crc32 } from 'node:zlib';

export const below = (random, count) => Math.floor(random.between(0, count));

const EDGE_BYTES = [0, 1, 0x0a, 0x20, 0x28, 0x2f, 0x3c, 0x5b, 0x7f, 0x80, 0xff];

const splice = (bytes, at, length, ...put) =>
  Buffer.concat([bytes.subarray(0, at), ...put, bytes.subarray(at + length)]);

const EDITS = [
  (bytes, at, random) => splice(bytes, at, 1, Buffer.of(bytes[at] ^ (1 << below(random, 8)))),
  (bytes, at, random) => splice(bytes, at, 1, Buffer.of(below(random, 256))),
  (bytes, at, random) => splice(bytes, at, 2, Buffer.alloc(2, random.pick(EDGE_BYTES))),
  (bytes, at, random) => splice(bytes, at, below(random, 200)),
  (bytes, at, random) => splice(bytes, at, 0, Buffer.alloc(random.pick([1, 7, 20_000]), random.pick(EDGE_BYTES))),
  (bytes, at, random) => splice(bytes, at, 0, bytes.subarray(below(random, bytes.length)).subarray(0, 300)),
];

export function mutateBytes(original, random) {
  let bytes = Buffer.from(original);
  if (random.chance(0.1)) return bytes.subarray(0, below(random, bytes.length));
  for (let count = random.pick([1, 1, 2, 6]); count > 0; count--) {
    // Sizes and types are declared near the start.
    const reach = random.chance(0.3) ? Math.min(bytes.length, 300) : bytes.length;
    bytes = random.pick(EDITS)(bytes, below(random, reach), random);
  }
  return bytes;
}

/** Changes a byte in one chunk of a PNG, and puts its checksum right, so that the change reaches the decoder. */
export function mutateChunk(original, random) {
  const bytes = Buffer.from(original);
  const starts = [];
  for (let at = 8; bytes.readUInt32BE(at) > 0; at += 12 + bytes.readUInt32BE(at)) starts.push(at);
  const start = random.pick(starts);
  const end = start + 8 + bytes.readUInt32BE(start);
  bytes[Math.floor(random.between(start + 8, end))] ^= 1 << below(random, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(start + 4, end)), end);
  return bytes;
}

const ODD_TEXTS = ['\u0301', '\u202e', '\ufeff', '\u{1f9fe}', '\t', '\f', '\r', '\0', ') Tj (', '\\', 'W', ' ', 'م'];

/** Still valid UTF-8. */
export function mutateText(original, random) {
  const text = original.toString();
  const at = below(random, text.length);
  return Buffer.from(text.slice(0, at) + random.pick(ODD_TEXTS).repeat(random.pick([1, 3, 6000])) + text.slice(at));
}
