import { toBase64 } from '@exodus/bytes/base64.js';
import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/headless';
import { createBirpc } from 'birpc';
import { FIXED } from '@/constants/theme';
import { ignore } from '@/domain/ignore';
import type { Jpeg, PageRecipe, Shrinking, ShrunkPhoto } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import type { SkiaKit } from '@/services/imaging/kit';
import { shrunkSize } from '@/services/imaging/shrink-photo';
import { MAX_PAGE_SIDE } from '@/services/scans/recipe';
import { loadHeadlessSkia } from '../headless-skia';

export interface ImagingWorker {
  shrinkPhoto(photo: Blob, shrinking: Shrinking): Promise<ShrunkPhoto | null>;
  drawPage(photo: Blob, recipe: PageRecipe): Promise<Jpeg | null>;
}

/** CanvasKit's own rasteriser takes seconds over a page, so this draws on one lasting WebGL surface. */
function onWebGl(kit: SkiaKit): SkiaKit {
  const { Skia } = kit;
  const surface = Skia.Surface.MakeOffscreen(MAX_PAGE_SIDE, MAX_PAGE_SIDE);
  if (!surface) return kit;
  return {
    ...kit,
    render(size, draw) {
      const { width, height } = size;
      const canvas = surface.getCanvas();
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, width, height }, kit.ClipOp.Intersect, false);
      draw(canvas);
      canvas.restore();
      const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
      const pixels = canvas.readPixels(0, 0, info) as Uint8Array | null;
      // There are no pixels once the browser has taken the context away.
      return (pixels && Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4)) ?? kit.render(size, draw);
    },
  };
}

// The worker is named after the address of CanvasKit's WebAssembly.
const raster = loadHeadlessSkia({ locateFile: () => self.name });
const loading = raster.then(onWebGl).catch(() => raster);

const worker: ImagingWorker = {
  // The browser's decoder stands in for the native one that Skia has on a phone.
  async shrinkPhoto(file, { longSide, quality }) {
    const photo = await createImageBitmap(file).catch(ignore);
    if (!photo) return null;
    const original = { width: photo.width, height: photo.height };
    const { width, height } = shrunkSize(original, longSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
    Object.assign(context, { fillStyle: FIXED.paper, imageSmoothingQuality: 'medium' });
    context.fillRect(0, 0, width, height);
    context.drawImage(photo, 0, 0, width, height);
    photo.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return { base64: toBase64(new Uint8Array(await jpeg.arrayBuffer())), width, height, original };
  },
  async drawPage(file, recipe) {
    const kit = await loading;
    return drawPage(kit, kit.Skia.Data.fromBytes(new Uint8Array(await file.arrayBuffer())), recipe);
  },
};

createBirpc(worker, {
  post: (message) => self.postMessage(message),
  on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
});
