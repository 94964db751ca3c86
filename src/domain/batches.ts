interface Capacity {
  bytes: number;
  count: number;
}

/** Splits `items`, in order, into runs that fit `capacity`. One that is too large for any has a run to itself. */
export function inBatches<T extends { sizeBytes: number }>(items: T[], capacity: Capacity): T[][] {
  const batches: T[][] = [];
  let filledBytes = Infinity;
  for (const item of items) {
    if (filledBytes + item.sizeBytes > capacity.bytes || batches[batches.length - 1].length === capacity.count) {
      batches.push([]);
      filledBytes = 0;
    }
    batches[batches.length - 1].push(item);
    filledBytes += item.sizeBytes;
  }
  return batches;
}
