import type { Quad } from '@/domain/geometry';
import type { Pixels } from '@/engine/types';
import { makeRandom } from './random';

const MILLIMETRES = { sheet: [210, 297], card: [85.6, 54], receipt: [80, 200] };

export interface SceneOptions {
  width?: number;
  height?: number;
  document?: keyof typeof MILLIMETRES;
}

/** A photo of a printed document on a desk. `corners` are fractions of it, clockwise from the top left. */
export function makeScene(seed: number, options: SceneOptions = {}): { pixels: Pixels; corners: Quad } {
  const { width = 720, height = 960, document = 'sheet' } = options;
  const random = makeRandom(seed);
  const [across, down] = MILLIMETRES[document];
  const scale = Math.min(width / across, height / down) * random.between(0.6, 0.75);
  const turn = random.between(-0.15, 0.15);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let i = 0; i < width * height; i++) {
    const x = (i % width) - width / 2;
    const y = Math.floor(i / width) - height / 2;
    const u = (x * cos + y * sin) / (across * scale);
    const v = (y * cos - x * sin) / (down * scale);
    const reach = Math.max(Math.abs(u), Math.abs(v));
    const isInk = reach < 0.4 && ((v + 1) * 40) % 1 < 0.3 && ((u + 1) * 70) % 1 < 0.6;
    for (let c = 0; c < 3; c++) data[4 * i + c] = reach > 0.5 ? 110 - 25 * c : isInk ? 40 : 235;
  }
  const corners = [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ].map(([u, v]) => ({
    x: 0.5 + ((u * across * cos - v * down * sin) * scale) / width,
    y: 0.5 + ((u * across * sin + v * down * cos) * scale) / height,
  }));
  return { pixels: { data, width, height }, corners: corners as Quad };
}
