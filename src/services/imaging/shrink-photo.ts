import type { SkData, SkImage } from '@shopify/react-native-skia';
import { FIXED } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import type { Shrinking, ShrunkPhoto } from '../contracts/imaging';
import { owning, type SkiaKit } from './kit';

export function shrunkSize({ width, height }: Size, longSide: number): Size {
  'worklet';
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function resample(kit: SkiaKit, image: SkImage, longSide: number): SkImage {
  'worklet';
  const from = { width: image.width(), height: image.height() };
  const to = shrunkSize(from, longSide);
  return kit.render(to, (canvas) => {
    canvas.drawColor(kit.Skia.Color(FIXED.paper));
    // On a phone, the calls that take rectangles ignore mipmaps.
    canvas.scale(to.width / from.width, to.height / from.height);
    canvas.drawImageOptions(image, 0, 0, kit.FilterMode.Linear, kit.MipmapMode.Nearest);
  });
}

/** An upright, opaque copy with none of the photo's metadata. */
export function shrinkPhoto(kit: SkiaKit, file: SkData, { longSide, quality }: Shrinking): ShrunkPhoto | null {
  'worklet';
  const photo = kit.Skia.Image.MakeImageFromEncoded(file);
  if (!photo) return null;
  return owning((own) => {
    const small = own(resample(kit, own(photo), longSide));
    return {
      base64: small.encodeToBase64(kit.ImageFormat.JPEG, quality),
      width: small.width(),
      height: small.height(),
      original: { width: photo.width(), height: photo.height() },
    };
  });
}
