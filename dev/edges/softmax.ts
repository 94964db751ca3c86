import type { Cues } from '@/engine/edges/cues';

/** One decision to learn from: its options, and how right each is, from 0 to 1. */
export interface Decision {
  options: Cues[];
  rightness: number[];
  importance: number;
}

interface Slope {
  gradient: number[];
  curvature: number[][];
}

const NEWTON_STEPS = 20;
const DAMPING = 0.8;
const NEGLIGIBLE = 1e-4;

const dot = (a: number[], b: number[]): number => a.reduce((sum, value, k) => sum + value * b[k], 0);

function toShares(values: number[]): number[] {
  const sum = values.reduce((total, value) => total + value);
  return values.map((value) => value / sum);
}

/** Adds the slope of log(expected rightness), where an option is taken by the softmax of its weighted cues. */
function addSlope({ gradient, curvature }: Slope, rows: number[][], decision: Decision, weights: number[]): void {
  const taken = toShares(rows.map((row) => Math.exp(dot(row, weights))));
  const deserved = toShares(taken.map((share, i) => share * decision.rightness[i]));
  const expected = weights.map((_, k) => rows.reduce((sum, row, i) => sum + row[k] * taken[i], 0));
  rows.forEach((row, i) => {
    if (taken[i] + deserved[i] < NEGLIGIBLE) return;
    const deviations = row.map((value, k) => value - expected[k]);
    deviations.forEach((deviation, k) => {
      gradient[k] += decision.importance * (deserved[i] - taken[i]) * deviation;
      deviations.forEach((other, m) => (curvature[k][m] += decision.importance * taken[i] * deviation * other));
    });
  });
}

/** Gauss–Seidel. */
function solve({ gradient, curvature }: Slope): number[] {
  const step = gradient.map(() => 0);
  for (let sweep = 0; sweep < 2000; sweep++) {
    curvature.forEach((row, k) => (step[k] += (gradient[k] - dot(row, step)) / row[k]));
  }
  return step;
}

/** Weights for the cues in `names`. `shrinkage` draws them towards 0, and those in `fixed` stay as given. */
export function fitSoftmax(decisions: Decision[], names: string[], shrinkage: number, fixed: Cues = {}): Cues {
  const tables = decisions.map(({ options }) => options.map((cues) => names.map((name) => cues[name] ?? 0)));
  const stiffness = names.map((name) => (name in fixed ? 1e9 : shrinkage));
  let weights = names.map((name) => fixed[name] ?? 0);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const slope = {
      gradient: weights.map((weight) => -shrinkage * weight),
      curvature: stiffness.map((value, k) => names.map((_, m) => (m === k ? value : 0))),
    };
    decisions.forEach((decision, i) => addSlope(slope, tables[i], decision, weights));
    weights = solve(slope).map((change, k) => weights[k] + DAMPING * change);
  }
  return Object.fromEntries(names.map((name, k) => [name, Number(weights[k].toFixed(2))]));
}
