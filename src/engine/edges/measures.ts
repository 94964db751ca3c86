export function mean<T>(items: T[], valueOf: (item: T, index: number) => number): number {
  let total = 0;
  for (let i = 0; i < items.length; i++) total += valueOf(items[i], i);
  return total / items.length;
}

/** Squeezes a size into 0 to 1, so that no extreme outvotes the other cues. `half` gives 0.5. */
export const saturate = (value: number, half: number): number => value / (value + half);
