import { failingAs, throwIfCancelled, toFailure, type Failure } from '@/domain/errors';
import type { PickedFile } from '@/domain/routes';
import type { Job } from '../jobs/job';
import type { NewPhoto } from './intake';
import type { Scanner } from './scanner';

export interface PickedPages {
  pageIds: string[];
  /** Each names its file. */
  refusals: Failure[];
}

/** Adds each photo that can be used, in order. The picker's copies go with the job. */
export async function addPicked(
  job: Job,
  scanner: Scanner,
  photos: PickedFile[],
  options: Omit<NewPhoto, 'location'>,
): Promise<PickedPages> {
  const result: PickedPages = { pageIds: [], refusals: [] };
  photos.forEach(({ uri }) => job.removeAfterwards(uri));

  async function add(location: string): Promise<void> {
    const image = await job.uploadFile(location);
    await job.run('checkPhoto', { image }).finally(() => job.release(image));
    result.pageIds.push(await scanner.addPhoto({ ...options, location }));
  }

  for (const [index, { uri, name }] of photos.entries()) {
    job.beginPart(index, photos.length);
    await failingAs('damagedImage', () => add(uri), { name }).catch((error) => result.refusals.push(toFailure(error)));
    throwIfCancelled(job.signal);
  }
  return result;
}
