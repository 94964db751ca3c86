import { fitWithin, PAPER_POINTS, POINTS_PER_MM, type PageSizeName, type Quad, type Rect, type Size } from './geometry';
import { distance, trueAspect, turnQuad } from './perspective';
import { FULL_FRAME, type ScanPage } from './scan';

/** The ID-1 format of ISO/IEC 7810. */
export const CARD_MM = { width: 85.6, height: 54, cornerRadius: 3.3 };
const CARD_GAP_POINTS = 20 * POINTS_PER_MM;

const CARD_POINTS: Size = { width: CARD_MM.width * POINTS_PER_MM, height: CARD_MM.height * POINTS_PER_MM };

/** How far a sheet's measured shape may be from a paper size's, and still be taken for it. A4 and Letter are 9% apart. */
const TOLERANCE = { preferred: 0.065, other: 0.04, uncropped: 0.015 };

export type CroppedPhoto = Pick<ScanPage, 'photoSize' | 'corners' | 'rotation' | 'side'>;

export interface PagePlan {
  /** Fractions of the photo, starting at the finished page's top left. */
  corners: Quad;
  points: Size;
}

/** A page of the PDF. Frames are in points from its top left. */
export interface Sheet<Image> {
  points: Size;
  pictures: { image: Image; frame: Rect }[];
}

function isUncropped(corners: Quad): boolean {
  return corners.every((corner, index) => distance(corner, FULL_FRAME[index]) === 0);
}

function sheetPoints(aspect: number, preferred: PageSizeName, isExact: boolean): Size {
  const lying = ({ width, height }: Size): Size => (aspect > 1 ? { width: height, height: width } : { width, height });
  const names = preferred === 'letter' ? (['letter', 'a4'] as const) : (['a4', 'letter'] as const);
  for (const name of names) {
    const paper = lying(PAPER_POINTS[name]);
    const tolerance = isExact ? TOLERANCE.uncropped : TOLERANCE[name === preferred ? 'preferred' : 'other'];
    if (Math.abs(Math.log((aspect * paper.height) / paper.width)) <= tolerance) return paper;
  }
  return fitWithin({ width: aspect, height: 1 }, lying(PAPER_POINTS[names[0]]));
}

/** A card lies on its long side at true size. A sheet takes the paper size of its shape, or else keeps its shape. */
export function planPage({ photoSize, corners, rotation, side }: CroppedPhoto, preferred: PageSizeName): PagePlan {
  const turned = turnQuad(corners, rotation);
  const aspect = trueAspect(turned, photoSize);
  if (side === 'none') return { corners: turned, points: sheetPoints(aspect, preferred, isUncropped(corners)) };
  return { corners: aspect < 1 ? turnQuad(turned, 270) : turned, points: CARD_POINTS };
}

/** The two sides are centred on A4 as a pair, the front above the back. */
function cardFrame(side: ScanPage['side']): Rect {
  const { width, height } = PAPER_POINTS.a4;
  const y = side === 'front' ? (height - CARD_GAP_POINTS) / 2 - CARD_POINTS.height : (height + CARD_GAP_POINTS) / 2;
  return { x: (width - CARD_POINTS.width) / 2, y, ...CARD_POINTS };
}

/** `images` has one for each page. */
export function layOutSheets<Image>(pages: CroppedPhoto[], images: Image[], preferred: PageSizeName): Sheet<Image>[] {
  if (pages[0].side !== 'none') {
    const pictures = pages.map(({ side }, index) => ({ image: images[index], frame: cardFrame(side) }));
    return [{ points: PAPER_POINTS.a4, pictures }];
  }
  return pages.map((page, index) => {
    const { points } = planPage(page, preferred);
    return { points, pictures: [{ image: images[index], frame: { x: 0, y: 0, ...points } }] };
  });
}
