/**
 * Two signed 16-bit numbers in one 32-bit number. Sums and differences of pairs work on both halves at once, and
 * reading an array is most of what a pixel costs.
 */
export type Pair = number;

export const pairOf = (first: number, second: number): Pair => (first + (second << 16)) | 0;

export const firstOf = (pair: Pair): number => (pair << 16) >> 16;

export const secondOf = (pair: Pair): number => (pair + 0x8000) >> 16;

export const sumOfSquares = (a: number, b: number): number => (Math.imul(a, a) + Math.imul(b, b)) | 0;

export const squaredLength = (pair: Pair): number => sumOfSquares(firstOf(pair), secondOf(pair));

export const dot = (pair: Pair, x: number, y: number): number => firstOf(pair) * x + secondOf(pair) * y;
