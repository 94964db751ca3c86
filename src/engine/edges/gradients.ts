import { larger, type Planes } from './planes';

/** Each pixel's Sobel gradient, from whichever plane changes most there. A sharp step of 1% gives 40. */
export interface Gradients {
  across: Int16Array;
  down: Int16Array;
  /** The squared length. */
  energy: Int32Array;
}

/** Thin dark marks are faded to 5%, not erased: on a white desk a hairline of shadow is all that outlines a sheet. */
const FADED_INK = 50;

function keepStronger({ across, down, energy }: Gradients, plane: Int16Array, width: number): void {
  let leftSum = 0;
  let middleSum = 0;
  let leftRise = 0;
  let middleRise = 0;
  for (let i = width, end = plane.length - width - 1; i < end; i++) {
    const above = plane[i + 1 - width];
    const below = plane[i + 1 + width];
    const rightSum = above + 2 * plane[i + 1] + below;
    const dx = (rightSum - leftSum) | 0;
    const dy = (leftRise + 2 * middleRise + below - above) | 0;
    const squared = (Math.imul(dx, dx) + Math.imul(dy, dy)) | 0;
    if (squared > energy[i]) {
      energy[i] = squared;
      across[i] = dx;
      down[i] = dy;
    }
    leftSum = middleSum;
    middleSum = rightSum;
    leftRise = middleRise;
    middleRise = below - above;
  }
}

export function toGradients({ width, light, paper, red, blue }: Planes): Gradients {
  const { length } = light;
  const faded = new Int16Array(length);
  for (let i = 0; i < length; i++) faded[i] = larger(light[i], paper[i] - FADED_INK);
  const gradients = { across: new Int16Array(length), down: new Int16Array(length), energy: new Int32Array(length) };
  for (const plane of [faded, red, blue]) keepStronger(gradients, plane, width);
  return gradients;
}
