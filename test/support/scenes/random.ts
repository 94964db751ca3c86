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

const LATTICE = 64;

/** Smooth noise from -1 to 1, with about one bump a unit. */
export function makeNoise(random: Random) {
  const values = Float32Array.from({ length: LATTICE ** 2 }, () => random.between(-1, 1));
  const at = (column: number, row: number) => values[(row & (LATTICE - 1)) * LATTICE + (column & (LATTICE - 1))];
  return (x: number, y: number) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const upper = at(column, row) + (at(column + 1, row) - at(column, row)) * (x - column);
    const lower = at(column, row + 1) + (at(column + 1, row + 1) - at(column, row + 1)) * (x - column);
    return upper + (lower - upper) * (y - row);
  };
}

export const anyColour = (random: Random, min = 20, max = 235) => [0, 1, 2].map(() => random.between(min, max));
