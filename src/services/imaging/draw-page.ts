import type { SkData, SkImage } from '@shopify/react-native-skia';
import type { Encoding, Jpeg, PageRecipe } from '../contracts/imaging';
import { trimCard, writeAcrossCard } from './card';
import { owning, type SkiaKit } from './kit';
import { pageShader } from './page-shader';
import { resample } from './shrink-photo';

/** Beyond this, sampling skips pixels of the photo and thin strokes break up. */
const MAX_REDUCTION = 1.9;

function encodeWithin(kit: SkiaKit, image: SkImage, { qualities, maxBytes }: Encoding): string {
  'worklet';
  const last = qualities[qualities.length - 1];
  for (let quality = qualities[0]; ;) {
    const base64 = image.encodeToBase64(kit.ImageFormat.JPEG, quality);
    const room = maxBytes / ((base64.length / 4) * 3);
    if (room >= 1 || quality === last) return base64;
    // A page's size goes about as the square root of its quality.
    const promising = quality * room ** 2;
    quality = qualities.find((lower) => lower <= promising) ?? last;
  }
}

export function drawPage(kit: SkiaKit, file: SkData, recipe: PageRecipe): Jpeg | null {
  'worklet';
  const { size, card, neededPhotoSide } = recipe;
  const photo = kit.Skia.Image.MakeImageFromEncoded(file);
  if (!photo) return null;
  return owning((own) => {
    own(photo);
    const isTooFine = Math.max(photo.width(), photo.height()) > neededPhotoSide * MAX_REDUCTION;
    const source = isTooFine ? own(resample(kit, photo, neededPhotoSide * Math.SQRT2)) : photo;
    const paint = own(kit.Skia.Paint());
    paint.setShader(pageShader(kit, own, source, recipe));
    const page = kit.render(size, (canvas) => {
      canvas.drawPaint(paint);
      if (!card) return;
      writeAcrossCard(kit, own, canvas, size, card.purposeLines);
      trimCard(kit, own, canvas, size, card.cornerRadius);
    });
    return { ...size, base64: encodeWithin(kit, own(page), recipe.encoding) };
  });
}
