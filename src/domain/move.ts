/** A copy of `items` in which the one at `from` has the index `to`. */
export function withMove<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
