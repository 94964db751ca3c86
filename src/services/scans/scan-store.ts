import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignore } from '@/domain/ignore';
import { emptyScan, type Scan, type ScanMode } from '@/domain/scan';
import type { FileStore } from '../contracts/file-store';
import type { Library } from '../library/library';
import { selectRecords } from '../library/records';
import {
  listPhotoIds,
  PHOTO_PICKER_FOLDER,
  photoPaths,
  readManifest,
  removeStrays,
  SCAN_FOLDER,
  writeManifest,
  type Manifest,
} from './scan-folder';

/** The one scan in progress. It outlives the app, until it is saved or discarded. */
export interface ScanStore {
  state: StoreApi<Scan>;
  /** The ids of the photos of a scan whose manifest could not be read at launch, as after a power cut. */
  orphans: string[];
  /** Shows at once, and resolves when it is stored. A page that is left out loses its photos. */
  change(changes: Partial<Scan>): Promise<void>;
  noteSaving(sizeBytes: number): Promise<void>;
  /** Ends the scan, and deletes all that it stored. */
  clear(nextMode: ScanMode): Promise<void>;
}

async function wasSaved({ database }: Library, { saving }: Manifest): Promise<boolean> {
  if (!saving) return false;
  const clauses = "WHERE source IN ('scan', 'idScan') AND createdAt >= ? AND sizeBytes = ?";
  return (await selectRecords(database, clauses, [saving.since, saving.sizeBytes])).length > 0;
}

async function restore(files: FileStore, library: Library): Promise<Scan | undefined> {
  const manifest = await readManifest(files);
  if (manifest && !(await wasSaved(library, manifest))) {
    await removeStrays(files, manifest.scan).catch(ignore);
    return manifest.scan;
  }
  await writeManifest(files, null)
    .then(() => files.remove(SCAN_FOLDER))
    .catch(ignore);
}

export async function openScanStore(files: FileStore, library: Library): Promise<ScanStore> {
  let orphans: string[] = [];
  const restored = await restore(files, library).catch(async () => {
    orphans = await listPhotoIds(files).catch(() => []);
    return undefined;
  });
  const state = createStore<Scan>(() => restored ?? emptyScan('document'));
  const inTurn = pLimit(1);

  function store(saving?: Manifest['saving']): Promise<void> {
    return inTurn(() => {
      const scan = state.getState();
      return writeManifest(files, scan.pages.length > 0 || scan.picking ? { version: 1, scan, saving } : null);
    });
  }

  return {
    state,
    orphans,
    async change(changes) {
      const before = state.getState().pages;
      state.setState(changes);
      const kept = new Set(state.getState().pages.map(({ id }) => id));
      await store();
      const dropped = before.filter(({ id }) => !kept.has(id)).flatMap(({ id }) => photoPaths(id));
      await Promise.allSettled(dropped.map((path) => files.remove(path)));
    },
    noteSaving: (sizeBytes) => store({ since: new Date().toISOString(), sizeBytes }),
    async clear(nextMode) {
      state.setState(emptyScan(nextMode));
      await store();
      await Promise.allSettled([SCAN_FOLDER, PHOTO_PICKER_FOLDER].map((folder) => files.remove(folder)));
    },
  };
}
