/** Mulberry32: the same seed gives the same numbers everywhere. */
export function makeRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const between = (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
  return {
    between,
    chance: (share: number) => between() < share,
    pick: <T>(choices: readonly T[]) => choices[Math.floor(between(0, choices.length))],
  };
}

export type Random = ReturnType<typeof makeRandom>;
