import { fromBase64 } from '@exodus/bytes/base64.js';
import type { ImagingThread, Photo } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import type { SkiaTask } from '@/services/imaging/kit';
import { shrinkPhoto } from '@/services/imaging/shrink-photo';
import { loadHeadlessSkia } from '../headless-skia';

/** The phone's Skia code, on CanvasKit. */
export function nodeImaging(read: (location: string) => Uint8Array): ImagingThread {
  function running<Options, Result>(task: SkiaTask<Options, Result>) {
    return async (photo: Photo, options: Options): Promise<Result> => {
      const kit = await loadHeadlessSkia();
      const bytes = typeof photo === 'string' ? read(photo) : fromBase64(photo.base64);
      return task(kit, kit.Skia.Data.fromBytes(bytes), options);
    };
  }
  return { shrinkPhoto: running(shrinkPhoto), drawPage: running(drawPage) };
}
