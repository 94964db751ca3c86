import type { Canvas } from './canvas';
import { anyColour, type Random } from './random';

/** A negative `amount` sharpens, and leaves the pale rim beside each edge that phones do. */
function blur({ data }: Canvas, stride: number, amount: number) {
  const sharp = data.slice();
  for (let i = stride; i < data.length - stride; i++)
    data[i] = sharp[i] + amount * (sharp[i - stride] - 2 * sharp[i] + sharp[i + stride]);
}

/** What a camera adds: soft focus, uneven and tinted light, and noise. Poor light adds more of each. */
export function expose(photo: Canvas, random: Random, isPoorLight: boolean) {
  const { data, width, height } = photo;
  for (const amount of isPoorLight ? random.pick([[0.15], [0.25], [0.25, -0.7], [0.33, 0.33, 0.33]]) : [0.25]) {
    blur(photo, 4, amount);
    blur(photo, 4 * width, amount);
  }
  const flaw = isPoorLight ? random.between(0.05, 0.3) : 0.04;
  const light = anyColour(random, 1 - flaw, 1 - flaw / 3);
  const lamp = { x: random.between(), y: random.between() };
  for (let i = 0; i < width * height; i++) {
    const gain = 1 - flaw * (((i % width) / width - lamp.x) ** 2 + (i / width / height - lamp.y) ** 2);
    const noise = random.between(-1, 1) * (1 + 12 * flaw);
    for (let c = 0; c < 3; c++) data[4 * i + c] = data[4 * i + c] * gain * light[c] + noise;
  }
}
