import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect } from 'react';
import { ignore } from '@/domain/ignore';
import { photosOf } from '@/services/pickers';
import type { Runtime } from '@/services/runtime';
import { useRuntime } from '@/services/runtime-context';
import { addPicked } from '@/services/scans/add-picked';
import { PHOTO_PICKER_FOLDER } from '@/services/scans/scan-folder';
import { nextFilter } from '../next-filter';

async function collect({ scanner, jobs }: Runtime): Promise<void> {
  const scan = scanner.state.getState();
  if (!scan.picking) return;
  const options = { ...scan.picking, preferredFilter: nextFilter(scan) };
  await scanner.change({ picking: null });
  const result = await getPendingResultAsync();
  if (!result || !('assets' in result)) return;
  await jobs.start({ work: (job) => addPicked(job, scanner, photosOf(result), options) }).outcome;
}

/** At launch, adds the photos that the scanner was waiting for when Android ended the app, and deletes all others. */
export function PendingPhotos(): null {
  const runtime = useRuntime();
  useEffect(() => {
    collect(runtime)
      .finally(() => runtime.files.remove(PHOTO_PICKER_FOLDER))
      .catch(ignore);
  }, [runtime]);
  return null;
}
