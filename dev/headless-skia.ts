import * as headless from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { rasterKit, type SkiaApi, type SkiaKit } from '@/services/imaging/kit';

/** Skia on CanvasKit, with no React Native. */
export async function loadHeadlessSkia(options?: Parameters<typeof LoadSkiaWeb>[0]): Promise<SkiaKit> {
  await LoadSkiaWeb(options);
  // The headless entry has a second copy of the library's types.
  return rasterKit({ ...headless, ...headless.getSkiaExports() } as unknown as SkiaApi);
}
