import { Platform } from 'react-native';
import { placeQuad } from '@/domain/crop';
import { fitWithin, type Quad, type Rect, type Size } from '@/domain/geometry';
import { mapQuad } from '@/domain/perspective';
import { FULL_FRAME } from '@/domain/scan';
import { CARD_MM } from '@/domain/scan-layout';

/** The sensor's own shape, so that the preview shows what the photo will hold. */
export const VIEW_SHAPE: Size = { width: 3, height: 4 };

const GUIDE_WIDTH = 0.86;

function centred(width: number, height: number): Rect {
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** The card frame, in fractions of the view. */
export const CARD_GUIDE = centred(
  GUIDE_WIDTH,
  (GUIDE_WIDTH * CARD_MM.height * VIEW_SHAPE.width) / (CARD_MM.width * VIEW_SHAPE.height),
);

/** A tilted phone turns its photos, one way or the other, while its preview stays upright. */
function isTurned(photo: Size): boolean {
  return photo.width > photo.height && (Platform.OS === 'android' || Platform.OS === 'ios');
}

/** The share of the photo that the view shows. */
function shownShare(photo: Size): Size {
  const shown = fitWithin(VIEW_SHAPE, photo);
  return { width: shown.width / photo.width, height: shown.height / photo.height };
}

/** From fractions of a photo to fractions of the view. Null if there is no telling. */
export function inView(corners: Quad, photo: Size): Quad | null {
  if (isTurned(photo)) return null;
  const { width, height } = shownShare(photo);
  return mapQuad(corners, ({ x, y }) => ({ x: 0.5 + (x - 0.5) / width, y: 0.5 + (y - 0.5) / height }));
}

export function cardGuideIn(photo: Size): Quad {
  const { width, height } = shownShare(photo);
  const guide = isTurned(photo)
    ? centred(CARD_GUIDE.height, CARD_GUIDE.width)
    : centred(CARD_GUIDE.width * width, CARD_GUIDE.height * height);
  return placeQuad(FULL_FRAME, guide);
}
