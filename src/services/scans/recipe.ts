import { fitWithin, POINTS_PER_INCH, type Size } from '@/domain/geometry';
import { longestSides, scaleQuad, squareToQuad } from '@/domain/perspective';
import type { ScanFilter, ScanPage } from '@/domain/scan';
import { CARD_MM, type PagePlan } from '@/domain/scan-layout';
import type { Lighting } from '@/engine/scan/lighting';
import type { Outline } from '@/domain/lettering';
import type { Encoding, PageRecipe, Shrinking, Toning } from '../contracts/imaging';

/** Each is drawn from a larger copy of the photo than the one before. A print is what the PDF holds. */
export const GRADES = ['thumbnail', 'preview', 'print'] as const;

export type Grade = (typeof GRADES)[number];

/** Serves the edge search, the previews and the crop editor. */
export const SMALL_PHOTO: Shrinking = { longSide: 1400, quality: 88 };
export const SAMPLE: Shrinking = { longSide: 720, quality: 85 };
export const TINY_PHOTO: Shrinking = { longSide: 480, quality: 88 };

export const MAX_PAGE_SIDE = 4096;
export const LONG_SIDES = { thumbnail: 360, preview: 760 };
const CARD_DPI = 400;
/** A4 at 200 DPI. A sheet of another shape gets as many pixels. */
const SHEET_PIXELS = 1654 * 2340;
/** More than this adds bytes and no detail. B&W is exempt: its edges need the pixels. */
const MAX_ENLARGEMENT = 2;

const PAPER_CURVE = { boost: 0.7, saturation: 1.3, faintestTint: 0.03, sharpening: 0.9 };
const PICTURE_CURVE = { boost: 0, saturation: 1.1, faintestTint: 0.002, sharpening: 0.6 };
/** B&W keeps what is at least this share as dark as the page's darkest print. */
const INK_THRESHOLD = { darkness: 0.33, softness: 0.08 };

/**
 * Print on whitened paper stays crisp at a quality that would make a picture blocky.
 * These qualities keep white at 255, where others round it to a faint grey.
 */
const ENCODINGS = {
  paper: { qualities: [75, 60, 50, 40, 32, 27, 24, 21], maxBytes: 295_000 },
  picture: { qualities: [75, 60, 50, 40, 32], maxBytes: 295_000 },
  card: { qualities: [85, 75, 60, 50, 40, 32], maxBytes: 240_000 },
  unstored: { qualities: [75], maxBytes: Infinity },
} satisfies Record<string, Encoding>;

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
  return { ...toning, black: threshold - softness, white: threshold + softness, boost: 0, saturation: 0 };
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

function encodingFor({ page, lighting }: RecipeParts, grade: Grade): Encoding {
  if (grade !== 'print' || page.filter === 'bw') return ENCODINGS.unstored;
  if (page.side !== 'none') return ENCODINGS.card;
  return lighting?.isPaper ? ENCODINGS.paper : ENCODINGS.picture;
}

export function recipeFor(parts: RecipeParts, grade: Grade): PageRecipe {
  const { page, plan, lighting, purposeLines } = parts;
  const inPhoto = longestSides(scaleQuad(plan.corners, page.photoSize));
  const exact =
    grade === 'print'
      ? printSize(parts, inPhoto)
      : fitWithin(plan.points, { width: LONG_SIDES[grade], height: LONG_SIDES[grade] });
  const size = { width: Math.max(1, Math.round(exact.width)), height: Math.max(1, Math.round(exact.height)) };
  const enlargement = Math.max(size.width / inPhoto.width, size.height / inPhoto.height);
  const cornerRadius = (size.width * CARD_MM.cornerRadius) / CARD_MM.width;
  return {
    size,
    toPhoto: squareToQuad(plan.corners),
    neededPhotoSide: Math.max(page.photoSize.width, page.photoSize.height) * enlargement,
    toning: lighting && toningFor(page.filter, lighting),
    card: page.side === 'none' ? null : { cornerRadius, purposeLines },
    encoding: encodingFor(parts, grade),
  };
}
