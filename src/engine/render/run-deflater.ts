// Deflate with its fixed codes (RFC 1951, 3.2.6). A code is held as its bits, lowest first, above their count.

const COUNT_BITS = 5;
const MIN_COPY = 3;
const MAX_COPY = 258;
const END_OF_BLOCK = 256;
const LAST_BLOCK_FIXED = (0b011 << COUNT_BITS) | 3;
/** The most that `finish` adds. */
export const CLOSING_BYTES = 2;

function huffman(value: number, count: number): number {
  let reversed = 0;
  for (let bit = 0; bit < count; bit++) reversed = (reversed << 1) | ((value >> bit) & 1);
  return (reversed << COUNT_BITS) | count;
}

function symbolCode(symbol: number): number {
  if (symbol < 144) return huffman(0x30 + symbol, 8);
  if (symbol < 256) return huffman(0x190 + symbol - 144, 9);
  return symbol < 280 ? huffman(symbol - 256, 7) : huffman(0xc0 + symbol - 280, 8);
}

function lengthCode(length: number): number {
  if (length === MAX_COPY) return symbolCode(285);
  const excess = length - MIN_COPY;
  const extraCount = Math.max(0, 29 - Math.clz32(excess));
  const code = symbolCode(257 + 4 * extraCount + (excess >> extraCount));
  return code + ((excess % 2 ** extraCount) << (COUNT_BITS + (code & 31))) + extraCount;
}

const ONE_BYTE_BACK = huffman(0, 5);
const LITERALS = Int32Array.from({ length: 256 }, (_, byte) => symbolCode(byte));
const LENGTHS = Int32Array.from({ length: MAX_COPY - MIN_COPY + 1 }, (_, excess) => lengthCode(excess + MIN_COPY));

/** Deflates runs of equal bytes, without the search for matches that makes a general compressor slow. */
export class RunDeflater {
  length = 0;
  private pending = 0;
  private pendingCount = 0;
  private readonly output: Uint8Array;

  constructor(output: Uint8Array) {
    this.output = output;
    this.write(LAST_BLOCK_FIXED);
  }

  addRun(byte: number, count: number): void {
    this.write(LITERALS[byte]);
    let remaining = count - 1;
    while (remaining >= MIN_COPY) {
      const length = Math.min(remaining, MAX_COPY);
      this.write(LENGTHS[length - MIN_COPY]);
      this.write(ONE_BYTE_BACK);
      remaining -= length;
    }
    for (; remaining > 0; remaining--) this.write(LITERALS[byte]);
  }

  finish(): Uint8Array {
    this.write(symbolCode(END_OF_BLOCK));
    if (this.pendingCount > 0) this.output[this.length++] = this.pending;
    return this.output.subarray(0, this.length);
  }

  private write(code: number): void {
    let pending = this.pending | ((code >> COUNT_BITS) << this.pendingCount);
    let count = this.pendingCount + (code & 31);
    for (; count >= 8; count -= 8, pending >>= 8) this.output[this.length++] = pending;
    this.pending = pending;
    this.pendingCount = count;
  }
}
