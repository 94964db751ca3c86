import { v7 as uuid } from 'uuid';
import { AppError, failingAs, hasCode } from '@/domain/errors';
import type { Quad, Size } from '@/domain/geometry';
import { FULL_FRAME, MAX_SCAN_PAGES, startingFilter, withPage, type ScanFilter, type ScanPage } from '@/domain/scan';
import type { Inspection } from '@/engine/scan/inspect-photo';
import type { FileStore } from '../contracts/file-store';
import type { Jpeg, Shrinking, ShrunkPhoto } from '../contracts/imaging';
import type { Engine } from '../engine/client';
import { requireFreeSpace } from '../storage/checks';
import type { Darkroom } from './darkroom';
import { SMALL_PHOTO } from './recipe';
import { photoPaths, rawPhotoPath, smallPhotoPath } from './scan-folder';
import type { ScanStore } from './scan-store';

export interface IntakeTools {
  files: FileStore;
  engine: Engine;
  darkroom: Darkroom;
  store: ScanStore;
}

export interface NewPhoto {
  /** The caller removes this file afterwards. */
  location: string;
  preferredFilter: ScanFilter;
  /** The id of the page that it replaces. */
  retakes?: string;
  /** Where to crop if no edges are found. Without it, the whole photo is kept. */
  expectedCorners?(photoSize: Size): Quad;
}

/** What the camera sees. */
export interface Sighting extends Inspection {
  photoSize: Size;
  /** Draws the page that it found, if it found one. */
  glimpse?(): Promise<Jpeg>;
}

/** 16 megapixels. A larger photo adds nothing to a page, and could exhaust a phone each time that it is decoded. */
const LARGEST_RAW_PHOTO: Shrinking = { longSide: 4672, quality: 95 };

async function inspect(engine: Engine, photo: ShrunkPhoto, known: ScanPage[]): Promise<Inspection> {
  const image = await engine.uploadBase64(photo.base64);
  const knownFingerprints = known.map(({ fingerprint }) => fingerprint);
  return engine.run('inspectPhoto', { image, knownFingerprints }).finally(() => engine.release(image));
}

export async function sight(
  { engine, darkroom, store }: IntakeTools,
  sample: string,
  retakes?: string,
): Promise<Sighting> {
  const photo = await darkroom.shrinkSample(sample);
  const { mode, pages } = store.state.getState();
  const known = pages.filter(({ id }) => id !== retakes);
  const seen = { ...(await inspect(engine, photo, known)), photoSize: photo.original };
  if (!seen.foundCorners) return seen;
  const side = mode === 'idCard' ? 'front' : 'none';
  const crop = { photoSize: photo.original, corners: seen.foundCorners, rotation: 0, side } as const;
  return { ...seen, glimpse: () => darkroom.glimpse(photo, crop) };
}

function keepPhoto({ files, darkroom }: IntakeTools, id: string, location: string, small: ShrunkPhoto): Promise<void> {
  return failingAs('storageFailed', async () => {
    await files.appendBase64(smallPhotoPath(id), small.base64);
    if (Math.max(small.original.width, small.original.height) <= LARGEST_RAW_PHOTO.longSide) {
      return files.copy(location, rawPhotoPath(id));
    }
    await files.appendBase64(rawPhotoPath(id), (await darkroom.shrinkPhoto(location, LARGEST_RAW_PHOTO)).base64);
  });
}

function newPage(
  id: string,
  photoSize: Size,
  { isKnown, ...found }: Inspection,
  filter: ScanFilter,
  expectedCorners?: NewPhoto['expectedCorners'],
): Omit<ScanPage, 'side'> {
  const corners = found.foundCorners ?? expectedCorners?.(photoSize) ?? FULL_FRAME;
  return { ...found, id, photoSize, corners, isCropGuessed: !found.foundCorners, rotation: 0, filter };
}

/** The one way in, for the shutter, the photo picker and the system's camera. Gives the new page's id. */
export async function addPhoto(tools: IntakeTools, photo: NewPhoto): Promise<string> {
  const { files, engine, darkroom, store } = tools;
  const { mode, pages } = store.state.getState();
  if (!photo.retakes && pages.length >= MAX_SCAN_PAGES[mode]) {
    throw new AppError('tooManyPages', { limit: MAX_SCAN_PAGES[mode] });
  }
  const [small] = await Promise.all([darkroom.shrinkPhoto(photo.location, SMALL_PHOTO), requireFreeSpace(files)]);
  // These ids sort by time, so the photos alone give the pages' first order.
  const id = uuid();
  darkroom.prepare(id, small);
  const steps = [inspect(engine, small, []), keepPhoto(tools, id, photo.location, small)] as const;
  const [inspection] = await Promise.all(steps).catch(async (error: unknown) => {
    await Promise.allSettled(steps);
    await Promise.allSettled(photoPaths(id).map((path) => files.remove(path)));
    throw error;
  });
  const page = newPage(
    id,
    small.original,
    inspection,
    startingFilter(mode, photo.preferredFilter),
    photo.expectedCorners,
  );
  await store.change({ pages: withPage(store.state.getState(), page, photo.retakes) });
  return id;
}

async function pageOfOrphan({ files, engine, darkroom }: IntakeTools, id: string): Promise<ScanPage> {
  const small = await darkroom.shrinkPhoto(rawPhotoPath(id), SMALL_PHOTO);
  await files.remove(smallPhotoPath(id));
  await files.appendBase64(smallPhotoPath(id), small.base64);
  return { ...newPage(id, small.original, await inspect(engine, small, []), 'enhanced'), side: 'none' };
}

/** Stores all of the pages at once: the next launch would delete the photos that a partial manifest left out. */
export async function adoptOrphans(tools: IntakeTools): Promise<void> {
  const pages: ScanPage[] = [];
  for (const id of tools.store.orphans) {
    try {
      pages.push(await pageOfOrphan(tools, id));
    } catch (error) {
      if (!hasCode(error, 'damagedImage')) throw error;
    }
  }
  await tools.store.change({ pages });
}
