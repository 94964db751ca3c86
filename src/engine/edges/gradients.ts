import { larger } from '../images/morphology';
import { firstOf, pairOf, secondOf, sumOfSquares, type Pair } from './pairs';
import type { Planes } from './planes';

/** Each pixel's Sobel gradient as a pair, across and down, from the plane that changes most. A step of 1% gives 40. */
export type Gradients = Int32Array;

/** Thin dark marks are faded to 5%, not erased: on a white desk a hairline of shadow is all that outlines a sheet. */
const FADED_INK = 50;

function withFadedInk({ light, paper }: Planes): Int16Array {
  const faded = new Int16Array(light.length);
  for (let i = 0; i < faded.length; i++) faded[i] = larger(light[i], paper[i] - FADED_INK);
  return faded;
}

/** `a < b ? ifLess : otherwise`, with no branch. */
const choose = (a: number, b: number, ifLess: Pair, otherwise: Pair): Pair =>
  otherwise ^ ((otherwise ^ ifLess) & ((a - b) >> 31));

function strongest(across: number, down: number, hueAcross: Pair, hueDown: Pair): Pair {
  const light = sumOfSquares(across, down);
  const red = sumOfSquares(firstOf(hueAcross), firstOf(hueDown));
  const blue = sumOfSquares(secondOf(hueAcross), secondOf(hueDown));
  const lightOrRed = choose(light, red, pairOf(firstOf(hueAcross), firstOf(hueDown)), pairOf(across, down));
  return choose(larger(light, red), blue, pairOf(secondOf(hueAcross), secondOf(hueDown)), lightOrRed);
}

export function toGradients(planes: Planes): Gradients {
  const { width, hue } = planes;
  const light = withFadedInk(planes);
  const gradients = new Int32Array(light.length);
  // Each column's weighted sum and its rise serve three pixels in turn.
  let [leftSum, middleSum, leftRise, middleRise] = [0, 0, 0, 0];
  let [leftHueSum, middleHueSum, leftHueRise, middleHueRise] = [0, 0, 0, 0];
  for (let right = width + 1, end = light.length - width; right < end; right++) {
    const above = (right - width) | 0;
    const below = (right + width) | 0;
    const sum = (light[above] + (light[right] << 1) + light[below]) | 0;
    const rise = (light[below] - light[above]) | 0;
    const hueSum = (hue[above] + (hue[right] << 1) + hue[below]) | 0;
    const hueRise = (hue[below] - hue[above]) | 0;
    gradients[right - 1] = strongest(
      (sum - leftSum) | 0,
      (leftRise + (middleRise << 1) + rise) | 0,
      (hueSum - leftHueSum) | 0,
      (leftHueRise + (middleHueRise << 1) + hueRise) | 0,
    );
    leftSum = middleSum;
    middleSum = sum;
    leftRise = middleRise;
    middleRise = rise;
    leftHueSum = middleHueSum;
    middleHueSum = hueSum;
    leftHueRise = middleHueRise;
    middleHueRise = hueRise;
  }
  return gradients;
}
