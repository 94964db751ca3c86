import type { Scan, ScanFilter } from '@/domain/scan';
import { usePreferences } from '@/services/preferences';

/** The filter that all of the pages have, or else the default. */
export function nextFilter({ pages }: Scan): ScanFilter {
  const [filter, another] = new Set(pages.map((page) => page.filter));
  return filter && !another ? filter : usePreferences.getState().defaultFilter;
}
