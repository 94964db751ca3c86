import type { ImagingThread } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import type { SkiaTask } from '@/services/imaging/kit';
import { shrinkPhoto } from '@/services/imaging/shrink-photo';
import { loadHeadlessSkia } from '../headless-skia';

/** The phone's Skia code, on CanvasKit. */
export function nodeImaging(read: (location: string) => Uint8Array): ImagingThread {
  function running<Options, Result>(task: SkiaTask<Options, Result>) {
    return async (photo: string, options: Options): Promise<Result> => {
      const kit = await loadHeadlessSkia();
      return task(kit, kit.Skia.Data.fromBytes(read(photo)), options);
    };
  }
  return { shrinkPhoto: running(shrinkPhoto), drawPage: running(drawPage) };
}
