import {
  Canvas,
  createPicture,
  FilterMode,
  MipmapMode,
  Picture,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import type { Size } from '@/domain/geometry';
import type { Outline } from '@/domain/lettering';
import { chain, scaling } from '@/domain/matrix';
import { layOutWatermark, type WatermarkStyle } from '@/domain/watermark';
import type { LogoPreview } from '@/engine/marks/logo-preview';

export type MarkArt = Outline | LogoPreview;

interface MarkCanvasProps {
  art: MarkArt;
  markStyle: WatermarkStyle;
  pageSize: Size;
  /** The page's size on screen. */
  shown: Size;
}

function painterOf(art: MarkArt): (canvas: SkCanvas, paint: SkPaint) => void {
  if ('path' in art) {
    const path = Skia.Path.MakeFromSVGString(art.path);
    return (canvas, paint) => path && canvas.drawPath(path, paint);
  }
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(art.pngBase64));
  const pixels = Skia.XYWHRect(0, 0, image?.width() ?? 0, image?.height() ?? 0);
  const box = Skia.XYWHRect(0, 0, art.width, art.height);
  return (canvas, paint) =>
    image && canvas.drawImageRectOptions(image, pixels, box, FilterMode.Linear, MipmapMode.Linear, paint);
}

/** The mark alone, as large as its page. It is one picture, since a tiled mark can have hundreds of copies. */
export function MarkCanvas({ art, markStyle, pageSize, shown }: MarkCanvasProps): ReactNode {
  const paintMark = useMemo(() => painterOf(art), [art]);
  const { copies, toPage } = layOutWatermark(art, markStyle, pageSize);
  const toScreen = chain(toPage, scaling(shown.width / pageSize.width));

  const picture = createPicture((canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(markStyle.color));
    paint.setAlphaf(markStyle.opacity);
    for (const copy of copies) {
      const [a, b, c, d, e, f] = chain(copy, toScreen);
      canvas.save();
      canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
      paintMark(canvas, paint);
      canvas.restore();
    }
  });

  return (
    // A canvas of a fractional size would be stretched to fit.
    <Canvas style={{ position: 'absolute', width: Math.ceil(shown.width), height: Math.ceil(shown.height) }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
