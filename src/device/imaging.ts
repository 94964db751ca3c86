import {
  BlendMode,
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  TileMode,
  type SkData,
} from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Imaging, Photo } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import { rasterKit, type SkiaApi, type SkiaTask } from '@/services/imaging/kit';
import { shrinkPhoto } from '@/services/imaging/shrink-photo';
import { requireSize } from '@/services/storage/checks';
import { files, toUri } from './files';

const api: SkiaApi = { Skia, BlendMode, ClipOp, FilterMode, ImageFormat, MipmapMode, PaintStyle, TileMode };

async function read(photo: Photo): Promise<SkData> {
  if (typeof photo !== 'string') return Skia.Data.fromBase64(photo.base64);
  // On Android, Skia never answers for a file that is not there.
  await requireSize(files, photo);
  return Skia.Data.fromURI(toUri(photo));
}

export const imaging: Imaging = {
  startThread() {
    const runtime = createWorkletRuntime({ name: 'imaging' });

    function running<Options, Result>(task: SkiaTask<Options, Result>) {
      return async (photo: Photo, options: Options): Promise<Result> => {
        const file = await read(photo);
        return runOnRuntimeAsync(runtime, () => {
          'worklet';
          return task(rasterKit(api), file, options);
        }).finally(() => file.dispose());
      };
    }

    return { shrinkPhoto: running(shrinkPhoto), drawPage: running(drawPage) };
  },
};
