import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/headless';
import { once } from '@/domain/once';
import type { SkiaKit } from '@/services/imaging/kit';
import { LONG_SIDES, MAX_PAGE_SIDE } from '@/services/scans/recipe';

/** CanvasKit's own rasteriser takes seconds over a page, so this draws on lasting WebGL surfaces. */
export function onWebGl(kit: SkiaKit): SkiaKit {
  const { Skia } = kit;
  // Without a graphics card, reading any part of a surface costs by the size of the whole.
  const small = Skia.Surface.MakeOffscreen(LONG_SIDES.preview, LONG_SIDES.preview);
  const large = once(() => Skia.Surface.MakeOffscreen(MAX_PAGE_SIDE, MAX_PAGE_SIDE));
  return {
    ...kit,
    render(size, draw) {
      const { width, height } = size;
      const canvas = (Math.max(width, height) <= LONG_SIDES.preview ? small : large())?.getCanvas();
      if (!canvas) return kit.render(size, draw);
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
