import type { Point } from '@/domain/geometry';

export type Colour = number[];

const upTo = (limit: number, value: number) => (value < 0 ? 0 : value > limit ? limit : value);

export const grey = (level: number): Colour => [level, level, level];

export const mix = (a: Colour, b: Colour, share: number): Colour => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
  a[2] + (b[2] - a[2]) * share,
];

export const dim = (colour: Colour, gain: number): Colour => [colour[0] * gain, colour[1] * gain, colour[2] * gain];

/** How much of a pixel a shape covers, from the pixel's depth inside it. */
export const coverage = (depth: number, softness = 1) => upTo(1, 0.5 + depth / softness);

export class Canvas {
  readonly data: Uint8ClampedArray<ArrayBuffer>;
  /** Things are sized by the short side, so that a scene looks the same at any resolution. */
  readonly unit: number;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.data = new Uint8ClampedArray(width * height * 4).fill(255);
    this.unit = Math.min(width, height);
  }

  colourAt(x: number, y: number): Colour {
    const i = 4 * (upTo(this.height - 1, Math.floor(y)) * this.width + upTo(this.width - 1, Math.floor(x)));
    return [this.data[i], this.data[i + 1], this.data[i + 2]];
  }

  blend(x: number, y: number, colour: Colour, opacity = 1) {
    const i = 4 * (y * this.width + x);
    for (let c = 0; c < 3; c++) this.data[i + c] += (colour[c] - this.data[i + c]) * opacity;
  }

  /** Visits the pixels of the box around `points`. */
  around(points: Point[], margin: number, visit: (x: number, y: number) => void) {
    const range = (values: number[], size: number) =>
      [Math.min(...values) - margin, Math.max(...values) + margin].map((end) => upTo(size, Math.round(end)));
    const [left, right] = range(
      points.map(({ x }) => x),
      this.width,
    );
    const [top, bottom] = range(
      points.map(({ y }) => y),
      this.height,
    );
    for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) visit(x, y);
  }

  fill(shade: (x: number, y: number) => Colour) {
    for (let y = 0; y < this.height; y++) for (let x = 0; x < this.width; x++) this.blend(x, y, shade(x, y));
  }

  box(left: number, top: number, width: number, height: number, colour: Colour) {
    const corners = [
      { x: left, y: top },
      { x: left + Math.max(1, width), y: top + Math.max(1, height) },
    ];
    this.around(corners, 0, (x, y) => this.blend(x, y, colour));
  }

  /** A rod with round ends, darker towards its rim. */
  rod(from: Point, to: Point, radius: number, colour: Colour) {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    this.around([from, to], radius + 1, (x, y) => {
      const along = upTo(1, ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy));
      const distance = Math.sqrt((x - from.x - along * dx) ** 2 + (y - from.y - along * dy) ** 2);
      if (distance < radius + 1)
        this.blend(x, y, dim(colour, 1 - 0.3 * (distance / radius) ** 2), coverage(radius - distance));
    });
  }
}
