import type { Size } from '@/domain/geometry';
import type { Pixels } from '../types';

export interface Planes extends Size {
  channels: Uint8Array[];
}

export function shrink({ data, width: fullWidth, height: fullHeight }: Pixels, longSide: number): Planes {
  const scale = Math.max(1, fullWidth / longSide, fullHeight / longSide);
  const width = Math.ceil(fullWidth / scale);
  const height = Math.ceil(fullHeight / scale);
  const channels = [0, 1, 2].map(() => new Uint8Array(width * height));
  for (let y = 0; y < height; y++) {
    const top = Math.floor(((y + 0.25) * fullHeight) / height) * fullWidth * 4;
    const bottom = Math.floor(((y + 0.75) * fullHeight) / height) * fullWidth * 4;
    for (let x = 0; x < width; x++) {
      const left = Math.floor(((x + 0.25) * fullWidth) / width) * 4;
      const right = Math.floor(((x + 0.75) * fullWidth) / width) * 4;
      for (let c = 0; c < 3; c++) {
        channels[c][y * width + x] =
          (data[top + left + c] + data[top + right + c] + data[bottom + left + c] + data[bottom + right + c]) >> 2;
      }
    }
  }
  return { width, height, channels };
}

function spread(values: Uint8Array, stride: number, pick: (...values: number[]) => number): Uint8Array {
  const result = values.slice();
  for (let i = 2 * stride; i < values.length - 2 * stride; i++) {
    result[i] = pick(values[i - 2 * stride], values[i - stride], values[i], values[i + stride], values[i + 2 * stride]);
  }
  return result;
}

/** A morphological closing. */
export function withoutPrint(planes: Planes): Planes {
  const square = (values: Uint8Array, pick: typeof Math.max): Uint8Array =>
    spread(spread(values, 1, pick), planes.width, pick);
  return { ...planes, channels: planes.channels.map((channel) => square(square(channel, Math.max), Math.min)) };
}
