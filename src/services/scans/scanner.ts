import pLimit from 'p-limit';
import { ignore } from '@/domain/ignore';
import type { Scan } from '@/domain/scan';
import type { Imaging } from '../contracts/imaging';
import type { JobTools } from '../jobs/job';
import { createDarkroom, type Darkroom } from './darkroom';
import { addPhoto, adoptOrphans, sight, type NewPhoto, type Sighting } from './intake';
import { openScanStore, type ScanStore } from './scan-store';

export interface Scanner extends ScanStore, Pick<Darkroom, 'picture' | 'warmUp'> {
  /** Looks at one of the camera's samples. The page `retakes` does not count as scanned already. */
  sight(sample: string, retakes?: string): Promise<Sighting>;
  /** Gives the new page's id. */
  addPhoto(photo: NewPhoto): Promise<string>;
  /** The scan, once every photo on its way has arrived. */
  settled(): Promise<Scan>;
}

export async function openScanner({ files, engine, library }: JobTools, imaging: Imaging): Promise<Scanner> {
  const store = await openScanStore(files, library);
  const darkroom = createDarkroom(engine, imaging);
  const tools = { files, engine, darkroom, store };
  // Pages keep the order of their photos, and none arrives in a scan that has ended.
  const inTurn = pLimit(1);
  if (store.orphans.length > 0) inTurn(() => adoptOrphans(tools)).catch(ignore);
  return {
    ...store,
    picture: darkroom.picture,
    warmUp: darkroom.warmUp,
    sight: (sample, retakes) => sight(tools, sample, retakes),
    addPhoto: (photo) => inTurn(() => addPhoto(tools, photo)),
    settled: () => inTurn(store.state.getState),
    clear: (nextMode) => inTurn(() => store.clear(nextMode).finally(darkroom.forget)),
  };
}
