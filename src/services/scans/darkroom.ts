import pLimit from 'p-limit';
import { AppError } from '@/domain/errors';
import type { PageSizeName } from '@/domain/geometry';
import { once } from '@/domain/once';
import type { ScanPage } from '@/domain/scan';
import { planPage, type PagePlan } from '@/domain/scan-layout';
import type { Lighting } from '@/engine/scan/lighting';
import type { Imaging, Jpeg, Shrinking, ShrunkPhoto } from '../contracts/imaging';
import type { Engine } from '../engine/client';
import { recipeFor, type Grade } from './recipe';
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
  /** Rejects as cancelled if the page has been asked for in another form before its turn comes. */
  picture(page: ScanPage, finish: Finish, grade: Grade): Promise<Jpeg>;
  /** Starts the threads before the first photo needs them. */
  warmUp(): void;
  forget(): void;
}

function decoded<T>(result: T | null): T {
  if (result === null) throw new AppError('damagedImage');
  return result;
}

export function createDarkroom(engine: Engine, imaging: Imaging): Darkroom {
  // A thread for each grade, so that a preview never waits for a print. Each holds one photo at a time.
  const threads = { preview: once(() => imaging.startThread()), print: once(() => imaging.startThread()) };
  const queues = { preview: pLimit(1), print: pLimit(1) };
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

  async function lightingOf({ id, side, filter }: ScanPage, { corners }: PagePlan): Promise<Lighting | null> {
    if (filter === 'original') return null;
    const isCard = side !== 'none' && filter !== 'bw';
    return latest(`lighting ${id}`, [corners, isCard], async () => {
      const image = await engine.uploadFile(smallPhotoPath(id));
      return engine.run('measureLighting', { image, corners, isCard }).finally(() => engine.release(image));
    });
  }

  async function draw(page: ScanPage, finish: Finish, grade: Grade): Promise<Jpeg> {
    const plan = planPage(page, finish.pageSize);
    const purposeLines = await Promise.all(
      finish.purposeLines.map((text) => engine.run('outlineText', { text, look: 'watermark' })),
    );
    const recipe = recipeFor({ page, plan, purposeLines, lighting: await lightingOf(page, plan) }, grade);
    const photo = grade === 'print' ? rawPhotoPath(page.id) : smallPhotoPath(page.id);
    return decoded(await threads[grade]().drawPage(photo, recipe));
  }

  return {
    shrinkPhoto: async (location, shrinking) => decoded(await threads.preview().shrinkPhoto(location, shrinking)),
    picture: (page, finish, grade) =>
      latest(`${grade} ${page.id}`, [page.corners, page.rotation, page.filter, finish], (isWanted) =>
        queues[grade](() => (isWanted() ? draw(page, finish, grade) : Promise.reject(new AppError('cancelled')))),
      ),
    warmUp: () => Object.values(threads).forEach((start) => start()),
    forget: () => slots.clear(),
  };
}
