/** How long Recently deleted keeps a document. */
export const DAYS_KEPT = 15;

const DAY_MS = 24 * 60 * 60 * 1000;

/** What was deleted at this time or before is due to be erased. */
export function retentionCutoff(now: Date): string {
  return new Date(now.getTime() - DAYS_KEPT * DAY_MS).toISOString();
}

/** A day that has begun counts. */
export function daysLeft(deletedAt: string, now: Date): number {
  const daysGone = Math.floor((now.getTime() - Date.parse(deletedAt)) / DAY_MS);
  return Math.max(1, DAYS_KEPT - Math.max(0, daysGone));
}
