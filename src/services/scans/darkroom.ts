import pLimit from 'p-limit';
import { AppError } from '@/domain/errors';
import type { PageSizeName } from '@/domain/geometry';
import { once } from '@/domain/once';
import type { ScanPage } from '@/domain/scan';
import { planPage, type CroppedPhoto, type PagePlan } from '@/domain/scan-layout';
import type { Lighting } from '@/engine/scan/lighting';
import type { Imaging, Jpeg, Photo, Shrinking, ShrunkPhoto } from '../contracts/imaging';
import type { Engine } from '../engine/client';
import { recipeFor, SAMPLE, TINY_PHOTO, type Grade } from './recipe';
import { rawPhotoPath, smallPhotoPath } from './scan-folder';

/** What shapes every page of a scan. */
export interface Finish {
  pageSize: PageSizeName;
  /** Burned into both sides of a card. */
  purposeLines: string[];
}

/** Makes pictures of pages. They are kept in memory only, the latest of each grade for each page. */
export interface Darkroom {
  shrinkPhoto(location: string, shrinking: Shrinking): Promise<ShrunkPhoto>;
  shrinkSample(location: string): Promise<ShrunkPhoto>;
  /** Starts on the thumbnail of a page whose corners are not known yet. */
  prepare(pageId: string, small: Jpeg): void;
  /** Rejects as cancelled if the page has been asked for in another form before its turn comes. */
  picture(page: ScanPage, finish: Finish, grade: Grade): Promise<Jpeg>;
  /** A crop of one of the camera's samples, with no filter. */
  glimpse(sample: Jpeg, crop: CroppedPhoto): Promise<Jpeg>;
  /** Starts the threads before the first photo needs them. */
  warmUp(): void;
  forget(): void;
}

function decoded<T>(result: T | null): T {
  if (result === null) throw new AppError('damagedImage');
  return result;
}

export function createDarkroom(engine: Engine, imaging: Imaging): Darkroom {
  // The pages' photos are decoded on one thread, one at a time, so that nothing for the screen waits for them.
  const threads = { photos: once(() => imaging.startThread()), screen: once(() => imaging.startThread()) };
  const queues = { thumbnail: pLimit(1), preview: pLimit(1), print: pLimit(1) };
  const slots = new Map<string, { key: string; result: Promise<unknown> }>();

  function latest<T>(slot: string, inputs: unknown, make: (isWanted: () => boolean) => Promise<T>): Promise<T> {
    const key = JSON.stringify(inputs);
    const held = slots.get(slot);
    if (held?.key === key) return held.result as Promise<T>;
    const isWanted = (): boolean => slots.get(slot)?.result === result;
    const result: Promise<T> = make(isWanted);
    slots.set(slot, { key, result });
    result.catch(() => isWanted() && slots.delete(slot));
    return result;
  }

  function tinyPhoto(id: string, small: Photo = smallPhotoPath(id)): Promise<Jpeg> {
    return latest(`tiny ${id}`, null, () => threads.screen().shrinkPhoto(small, TINY_PHOTO).then(decoded));
  }

  async function photoFor(id: string, grade: Grade): Promise<Photo> {
    return { thumbnail: tinyPhoto, preview: smallPhotoPath, print: rawPhotoPath }[grade](id);
  }

  async function lightingOf(
    { id, side, filter }: ScanPage,
    { corners }: PagePlan,
    grade: Grade,
  ): Promise<Lighting | null> {
    if (filter === 'original') return null;
    const isCard = side !== 'none' && filter !== 'bw';
    return latest(`${grade} lighting ${id}`, [corners, isCard], async () => {
      const photo = await photoFor(id, grade);
      const image = await (typeof photo === 'string' ? engine.uploadFile(photo) : engine.uploadBase64(photo.base64));
      return engine.run('measureLighting', { image, corners, isCard }).finally(() => engine.release(image));
    });
  }

  async function draw(page: ScanPage, finish: Finish, grade: Grade): Promise<Jpeg> {
    const plan = planPage(page, finish.pageSize);
    const purposeLines = await Promise.all(
      finish.purposeLines.map((text) => engine.run('outlineText', { text, look: 'watermark' })),
    );
    const isPrint = grade === 'print';
    const lighting = await lightingOf(page, plan, isPrint ? 'preview' : grade);
    const recipe = recipeFor({ page, plan, purposeLines, lighting }, grade);
    const thread = isPrint ? threads.photos() : threads.screen();
    return decoded(await thread.drawPage(await photoFor(page.id, grade), recipe));
  }

  return {
    shrinkPhoto: async (location, shrinking) => decoded(await threads.photos().shrinkPhoto(location, shrinking)),
    shrinkSample: async (location) => decoded(await threads.screen().shrinkPhoto(location, SAMPLE)),
    prepare: (pageId, small) => void tinyPhoto(pageId, small),
    picture: (page, finish, grade) =>
      latest(`${grade} ${page.id}`, [page.corners, page.rotation, page.filter, finish], (isWanted) =>
        queues[grade](() => (isWanted() ? draw(page, finish, grade) : Promise.reject(new AppError('cancelled')))),
      ),
    glimpse(sample, crop) {
      const parts = { page: { ...crop, filter: 'original' }, plan: planPage(crop, 'a4'), lighting: null } as const;
      return threads
        .screen()
        .drawPage(sample, recipeFor({ ...parts, purposeLines: [] }, 'thumbnail'))
        .then(decoded);
    },
    warmUp: () => Object.values(threads).forEach((start) => start()),
    forget: () => slots.clear(),
  };
}
