/** Cuts a list between each two neighbours that are apart. */
export function splitWhere<T>(items: T[], areApart: (before: T, after: T) => boolean): T[][] {
  const groups: T[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || areApart(items[index - 1], item)) groups.push([item]);
    else groups[groups.length - 1].push(item);
  });
  return groups;
}

/** The items that share each key, the largest group first. */
export function groupBy<T>(items: T[], keyOf: (item: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

export function sumOf<T>(items: T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** The value that has `share` of the others below it. */
export function quantile(values: number[], share: number): number {
  return new Float64Array(values).sort()[Math.floor(values.length * share)];
}

export function lastOf<T>(items: T[]): T {
  return items[items.length - 1];
}
