import { launchCameraAsync } from 'expo-image-picker';
import { showFailure } from '@/components/overlay/Toast';
import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { PickedFile } from '@/domain/routes';
import { onErrand } from '@/services/errands';
import { useJob, type JobControl } from '@/services/jobs/use-job';
import { PHOTO_OPTIONS, photosOf, pickPhotos } from '@/services/pickers';
import { useRuntime } from '@/services/runtime-context';
import { addPicked, type PickedPages } from '@/services/scans/add-picked';
import { nextFilter } from '../next-filter';

export interface PhotoSources {
  job: JobControl<PickedPages>;
  openLibrary(): void;
  openSystemCamera(): void;
}

export function usePhotoSources(retakes: string | undefined, onAdded: (firstPageId: string) => void): PhotoSources {
  const { scanner } = useRuntime();
  const job = useJob<PickedPages>();

  async function addFrom(source: () => Promise<PickedFile[]>): Promise<void> {
    await scanner.change({ picking: { retakes } }).catch(ignore);
    const photos = await source().finally(() => void scanner.change({ picking: null }).catch(ignore));
    if (photos.length === 0) return;
    const preferredFilter = nextFilter(scanner.state.getState());
    const outcome = await job.start((started) => addPicked(started, scanner, photos, { preferredFilter, retakes }));
    if (outcome.phase === 'done' && outcome.result.pageIds.length > 0) onAdded(outcome.result.pageIds[0]);
  }

  const choose = (): Promise<PickedFile[]> =>
    pickPhotos({ multiple: !retakes && scanner.state.getState().mode === 'document' });
  const shoot = async (): Promise<PickedFile[]> => photosOf(await onErrand(() => launchCameraAsync(PHOTO_OPTIONS)));
  return {
    job,
    openLibrary: () => void addFrom(() => failingAs('fileMissing', choose)).catch(showFailure),
    openSystemCamera: () => void addFrom(() => failingAs('cameraFailed', shoot)).catch(showFailure),
  };
}
