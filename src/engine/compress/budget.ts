import type { ReportProgress } from '../types';
import { withBitmap, type Bitmap } from './bitmap';
import { replaceStream } from './duplicates';
import { encodeAt, estimateAt } from './encode';
import { levelAt, RUNGS, UNTOUCHED, interpolate } from './ladder';
import { withJpeg, type Picture } from './picture';
import { isBadlyDeflated } from './repack';

/** A picture, where it stands on the ladder, and what the other steps would cost. */
export interface Plan {
  picture: Picture;
  /** Its bytes as a JPEG at each rung. Null for a picture that cannot be decoded. */
  estimates: number[] | null;
  step: number;
  bytes: number;
}

/** A JPEG that saves less than a twentieth is not worth its loss. */
const WORTHWHILE = 0.95;
/** An encoding this few steps from its fair share stands, and the pictures after it make up the difference. */
const STEP_TOLERANCE = 1;

function bytesKept({ stream }: Picture, jpegBytes: number): number {
  return jpegBytes < stream.contents.length * WORTHWHILE ? jpegBytes : stream.contents.length;
}

/** By step. */
function costsOf({ picture, estimates }: Plan): number[] {
  return Array.from({ length: UNTOUCHED + 1 }, (_, step) =>
    bytesKept(picture, estimates && step < UNTOUCHED ? interpolate(step, estimates) : Infinity),
  );
}

/** For each plan, what all of those after it would cost together. */
function costsAfter(plans: Plan[]): number[][] {
  let sums = new Array<number>(UNTOUCHED + 1).fill(0);
  const reversed = [...plans].reverse().map((plan) => {
    const after = sums;
    sums = costsOf(plan).map((cost, step) => cost + after[step]);
    return after;
  });
  return reversed.reverse();
}

async function estimateRungs({ inches }: Picture, bitmap: Bitmap): Promise<number[]> {
  const sizes: number[] = [];
  for (const rung of RUNGS) sizes.push(await estimateAt(rung, bitmap, inches));
  return sizes;
}

export async function planFor(picture: Picture): Promise<Plan> {
  const { stream } = picture;
  const estimates = isBadlyDeflated(stream)
    ? null
    : await withBitmap(stream, (bitmap) => estimateRungs(picture, bitmap));
  return { picture, estimates, step: UNTOUCHED, bytes: stream.contents.length };
}

/** Puts the picture into the document as it is at `step`, and corrects its estimates by what that really took. */
async function moveTo(step: number, plan: Plan, bitmap: Bitmap): Promise<void> {
  const { picture, estimates } = plan;
  const jpeg = step < UNTOUCHED ? await encodeAt(levelAt(step), bitmap, picture.inches) : null;
  plan.step = step;
  plan.bytes = bytesKept(picture, jpeg?.bytes.length ?? Infinity);
  if (jpeg && estimates)
    plan.estimates = estimates.map((size) => (size * jpeg.bytes.length) / interpolate(step, estimates));
  const isReduced = jpeg && plan.bytes < picture.stream.contents.length;
  replaceStream(picture, isReduced ? withJpeg(picture.stream, jpeg) : picture.stream);
}

async function settle(plan: Plan, laterCosts: number[], budget: number): Promise<void> {
  const fairStep = (): number =>
    Math.max(
      0,
      costsOf(plan).findLastIndex((cost, step) => cost + laterCosts[step] <= budget),
    );
  const overspends = (): boolean =>
    plan.step > 0 && plan.bytes + laterCosts[Math.max(0, plan.step - STEP_TOLERANCE)] > budget;
  const aim = fairStep();
  // At the floor every byte counts, so an estimate that promises no gain is put to the test.
  if (!plan.estimates || aim === plan.step || (aim > 0 && costsOf(plan)[aim] === plan.bytes)) return;
  await withBitmap(plan.picture.stream, async (bitmap) => {
    await moveTo(aim, plan, bitmap);
    if (fairStep() > plan.step + STEP_TOLERANCE) await moveTo(fairStep(), plan, bitmap);
    while (overspends()) await moveTo(Math.min(fairStep(), plan.step - 1), plan, bitmap);
  });
}

/**
 * Brings all pictures to the highest common step that `budget` bytes allow, or else to the floor. One is decoded at
 * a time, and what it really took decides the step of those after it, so the largest should come first.
 */
export async function spend(budget: number, plans: Plan[], report: ReportProgress): Promise<void> {
  const laterCosts = costsAfter(plans);
  let left = budget;
  for (const [index, plan] of plans.entries()) {
    await settle(plan, laterCosts[index], left);
    left -= plan.bytes;
    report((index + 1) / plans.length);
  }
}
