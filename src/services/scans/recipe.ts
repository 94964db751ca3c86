import { fitWithin, POINTS_PER_INCH, type Size } from '@/domain/geometry';
import { longestSides, scaleQuad, squareToQuad } from '@/domain/perspective';
import type { ScanFilter, ScanPage } from '@/domain/scan';
import { CARD_MM, type PagePlan } from '@/domain/scan-layout';
import type { Lighting } from '@/engine/scan/lighting';
import type { Outline } from '@/domain/lettering';
import type { PageRecipe, Shrinking, Toning } from '../contracts/imaging';

/** A preview is drawn at once, from a small copy of the photo. A print is what the PDF holds. */
export type Grade = 'preview' | 'print';

/** Serves the edge search, the previews and the crop editor. */
export const SMALL_PHOTO: Shrinking = { longSide: 1400, quality: 88 };

export const MAX_PAGE_SIDE = 4096;
const PREVIEW_SIDE = 900;
const CARD_DPI = 400;
/** A4 at 200 DPI. A sheet of another shape gets as many pixels. */
const SHEET_PIXELS = 1654 * 2340;
/** More than this adds bytes and no detail. B&W is exempt: its edges need the pixels. */
const MAX_ENLARGEMENT = 2;

const PAPER_CURVE = { white: 0.92, gamma: 1.2, saturation: 1.3, sharpening: 1 };
const PICTURE_CURVE = { white: 1, gamma: 1, saturation: 1.1, sharpening: 0.6 };
/** B&W keeps what is at least this share as dark as the page's darkest print. */
const INK_THRESHOLD = { darkness: 0.3, softness: 0.08 };

const QUALITIES = [75, 55, 40, 30];
const MAX_BYTES = { sheet: 295_000, card: 240_000 };
const CARD_QUALITIES = [88, 75, 60, 45, 30];
/** For pictures that are not stored as they are. */
const UNLIMITED = { qualities: [85], maxBytes: Number.MAX_SAFE_INTEGER };

export interface RecipeParts {
  page: Pick<ScanPage, 'photoSize' | 'filter' | 'side'>;
  plan: PagePlan;
  /** Null for the Original filter. */
  lighting: Lighting | null;
  purposeLines: Outline[];
}

function toningFor(filter: ScanFilter, lighting: Lighting): Toning {
  const toning = { ...lighting, ...(lighting.isPaper ? PAPER_CURVE : PICTURE_CURVE) };
  if (filter !== 'bw') return filter === 'grayscale' ? { ...toning, saturation: 0 } : toning;
  const threshold = 1 - INK_THRESHOLD.darkness * (1 - lighting.black);
  const { softness } = INK_THRESHOLD;
  return { ...toning, black: threshold - softness, white: threshold + softness, gamma: 1, saturation: 0 };
}

function printSize({ page, plan: { points } }: RecipeParts, inPhoto: Size): Size {
  const offered = page.filter === 'bw' ? Infinity : inPhoto.width * inPhoto.height * MAX_ENLARGEMENT ** 2;
  const sheetScale = Math.min(
    Math.sqrt(Math.min(SHEET_PIXELS, offered) / (points.width * points.height)),
    MAX_PAGE_SIDE / Math.max(points.width, points.height),
  );
  const scale = page.side === 'none' ? sheetScale : CARD_DPI / POINTS_PER_INCH;
  return { width: points.width * scale, height: points.height * scale };
}

function encodingFor({ filter, side }: RecipeParts['page'], grade: Grade): Pick<PageRecipe, 'qualities' | 'maxBytes'> {
  if (grade === 'preview' || filter === 'bw') return UNLIMITED;
  return side === 'none'
    ? { qualities: QUALITIES, maxBytes: MAX_BYTES.sheet }
    : { qualities: CARD_QUALITIES, maxBytes: MAX_BYTES.card };
}

export function recipeFor(parts: RecipeParts, grade: Grade): PageRecipe {
  const { page, plan, lighting, purposeLines } = parts;
  const inPhoto = longestSides(scaleQuad(plan.corners, page.photoSize));
  const exact =
    grade === 'print'
      ? printSize(parts, inPhoto)
      : fitWithin(plan.points, { width: PREVIEW_SIDE, height: PREVIEW_SIDE });
  const size = { width: Math.max(1, Math.round(exact.width)), height: Math.max(1, Math.round(exact.height)) };
  const enlargement = Math.max(size.width / inPhoto.width, size.height / inPhoto.height);
  const cornerRadius = (size.width * CARD_MM.cornerRadius) / CARD_MM.width;
  return {
    size,
    toPhoto: squareToQuad(plan.corners),
    neededPhotoSide: Math.max(page.photoSize.width, page.photoSize.height) * enlargement,
    toning: lighting && toningFor(page.filter, lighting),
    card: page.side === 'none' ? null : { cornerRadius, purposeLines },
    ...encodingFor(page, grade),
  };
}
