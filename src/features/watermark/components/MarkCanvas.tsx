import { Canvas, FilterMode, Group, Image, MipmapMode, Path, Skia } from '@shopify/react-native-skia';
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

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

function shapeOf(art: MarkArt): ReactNode {
  if ('path' in art) return <Path path={Skia.Path.MakeFromSVGString(art.path) ?? ''} />;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(art.pngBase64));
  return <Image image={image} x={0} y={0} width={art.width} height={art.height} fit="fill" sampling={SMOOTH} />;
}

/** The mark alone, as large as its page. */
export function MarkCanvas({ art, markStyle, pageSize, shown }: MarkCanvasProps): ReactNode {
  const shape = useMemo(() => shapeOf(art), [art]);
  const { copies, toPage } = layOutWatermark(art, markStyle, pageSize);
  const toScreen = chain(toPage, scaling(shown.width / pageSize.width));
  return (
    // A canvas of a fractional size would be stretched to fit.
    <Canvas style={{ position: 'absolute', width: Math.ceil(shown.width), height: Math.ceil(shown.height) }}>
      <Group color={markStyle.color} opacity={markStyle.opacity}>
        {copies.map((copy, index) => {
          const [a, b, c, d, e, f] = chain(copy, toScreen);
          return (
            <Group key={index} matrix={[a, c, e, b, d, f, 0, 0, 1]}>
              {shape}
            </Group>
          );
        })}
      </Group>
    </Canvas>
  );
}
