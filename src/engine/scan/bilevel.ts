import type { Size } from '@/domain/geometry';
import { decodeImage } from '../images/codecs';
import type { Pixels } from '../types';
import { END_OF_BLOCK, HORIZONTAL, LONGEST_CODED_RUN, PASS, RUN_CODES, VERTICAL } from './fax-codes';

export interface BilevelImage extends Size {
  /** CCITT Group 4 (ITU-T T.6), which takes a third less than Flate on a page of text. */
  fax: Uint8Array;
}

type Write = (code: string) => void;

/** Where the row changes colour, starting from white, and then its end three times for the coder to look ahead to. */
function changesIn({ data, width }: Pixels, row: number): number[] {
  const changes: number[] = [];
  for (let x = 0, green = row * width * 4 + 1; x < width; x++, green += 4) {
    if (Number(data[green] < 128) !== changes.length % 2) changes.push(x);
  }
  changes.push(width, width, width);
  return changes;
}

function writeRun(length: number, color: number, write: Write): void {
  let left = length;
  while (left >= 64) {
    const part = Math.min(LONGEST_CODED_RUN, left - (left % 64));
    write(RUN_CODES[color][63 + part / 64]);
    left -= part;
  }
  write(RUN_CODES[color][left]);
}

function writeRow(changes: number[], above: number[], width: number, write: Write): void {
  // A change at an even index turns white to black, in either row.
  for (let coded = -1, next = 0, passed = 0; coded < width;) {
    while (above[passed] <= coded) passed++;
    const match = passed + ((passed ^ next) & 1);
    const shift = changes[next] - above[match];
    if (above[match + 1] < changes[next]) {
      write(PASS);
      coded = above[match + 1];
    } else if (Math.abs(shift) <= 3) {
      write(VERTICAL[shift + 3]);
      coded = changes[next++];
    } else {
      write(HORIZONTAL);
      writeRun(changes[next] - Math.max(0, coded), next % 2, write);
      writeRun(changes[next + 1] - changes[next], 1 - (next % 2), write);
      coded = changes[next + 1];
      next += 2;
    }
  }
}

export async function packBilevel({ image }: { image: Uint8Array }): Promise<BilevelImage> {
  const pixels = await decodeImage(image);
  const { width, height } = pixels;
  const bytes: number[] = [];
  let bitCount = 0;
  const write: Write = (code) => {
    for (let at = 0; at < code.length; at++, bitCount++) {
      if (bitCount % 8 === 0) bytes.push(0);
      if (code[at] === '1') bytes[bytes.length - 1] |= 128 >> (bitCount % 8);
    }
  };
  for (let row = 0, above = [width, width, width]; row < height; row++) {
    const changes = changesIn(pixels, row);
    writeRow(changes, above, width, write);
    above = changes;
  }
  write(END_OF_BLOCK);
  return { fax: Uint8Array.from(bytes), width, height };
}
