import {
  BlendMode,
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Imaging } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import { rasterKit, type SkiaApi, type SkiaTask } from '@/services/imaging/kit';
import { shrinkPhoto } from '@/services/imaging/shrink-photo';
import { requireSize } from '@/services/storage/checks';
import { files, toUri } from './files';

const api: SkiaApi = { Skia, BlendMode, ClipOp, FilterMode, ImageFormat, MipmapMode, PaintStyle, TileMode };

export const imaging: Imaging = {
  startThread() {
    const runtime = createWorkletRuntime({ name: 'imaging' });

    function running<Options, Result>(task: SkiaTask<Options, Result>) {
      return async (photo: string, options: Options): Promise<Result> => {
        // On Android, Skia never answers for a file that is not there.
        await requireSize(files, photo);
        const file = await Skia.Data.fromURI(toUri(photo));
        return runOnRuntimeAsync(runtime, () => {
          'worklet';
          return task(rasterKit(api), file, options);
        }).finally(() => file.dispose());
      };
    }

    return { shrinkPhoto: running(shrinkPhoto), drawPage: running(drawPage) };
  },
};
