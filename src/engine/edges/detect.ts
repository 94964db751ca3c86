import type { Quad, Size } from '@/domain/geometry';
import { distance, mapQuad } from '@/domain/perspective';
import { FULL_FRAME, MIN_CONFIDENCE, type Detection } from '@/domain/scan';
import { decodeImage } from '../images/codecs';
import type { Pixels } from '../types';
import { isBorderless } from './borderless';
import { chooseBest, findCandidates, weigh } from './candidates';
import { snapCorners } from './snap';
import { surveyPhoto } from './survey';
import weights from './weights.json';

const NOTHING: Detection = { corners: FULL_FRAME, confidence: 0 };
/** An icon or a thin strip has no room for a document with a border around it. */
const MIN_SIDE_PIXELS = 32;
const MAX_ASPECT = 20;

/** The top side is the one that runs most nearly left to right. */
function fromTopLeft(corners: Quad): Quad {
  const rightwards = corners.map((from, k) => (corners[(k + 1) % 4].x - from.x) / distance(from, corners[(k + 1) % 4]));
  const top = rightwards.indexOf(Math.max(...rightwards));
  return mapQuad(corners, (_, k) => corners[(top + k) % 4]);
}

/** The document's corners, or the whole frame when none is found with confidence. */
export function detectInPixels(pixels: Pixels): Detection {
  const { width, height } = pixels;
  if (Math.min(width, height) < Math.max(MIN_SIDE_PIXELS, width / MAX_ASPECT, height / MAX_ASPECT)) return NOTHING;
  const survey = surveyPhoto(pixels);
  const best = chooseBest(findCandidates(survey), weights.ranking);
  if (!best || isBorderless(survey.patches, best)) return NOTHING;
  const confidence = 1 / (1 + Math.exp(-weigh(best.cues, weights.confidence)));
  if (confidence < MIN_CONFIDENCE) return { corners: FULL_FRAME, confidence };
  const corners = fromTopLeft(snapCorners(pixels, survey.planes, best.outline));
  return { corners: mapQuad(corners, ({ x, y }) => ({ x: x / width, y: y / height })), confidence };
}

/** `image` is a JPEG or PNG file. `size` is the upright photo's, in pixels. */
export async function detectEdges({ image }: { image: Uint8Array }): Promise<Detection & { size: Size }> {
  const pixels = await decodeImage(image);
  return { ...detectInPixels(pixels), size: { width: pixels.width, height: pixels.height } };
}
