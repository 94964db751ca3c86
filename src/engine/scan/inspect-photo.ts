import type { Quad } from '@/domain/geometry';
import { MIN_CONFIDENCE } from '@/domain/scan';
import { detectInPixels } from '../edges/detect';
import { decodeImage } from '../images/codecs';
import { readImageHeader } from '../images/header';
import { checkPixelCount } from '../images/limit';
import { sharpnessOf } from './blur';
import { fingerprintOf, likeness } from './fingerprint';

interface InspectionInput {
  image: Uint8Array;
  /** Those of the pages that the scan has already. */
  knownFingerprints: string[];
}

export interface Inspection {
  foundCorners: Quad | null;
  isBlurred: boolean;
  fingerprint: string;
  isKnown: boolean;
}

/** Sharp photos measure 0.45 to 0.85. Body text smeared over one letter's width measures this. */
const MIN_SHARPNESS = 0.36;
/** Two photos of one document mostly score over 0.6, and two pages of one book about 0.3. */
const SAME_SHEET_LIKENESS = 0.5;

export async function inspectPhoto({ image, knownFingerprints }: InspectionInput): Promise<Inspection> {
  const photo = await decodeImage(image);
  const { corners, confidence } = detectInPixels(photo);
  const fingerprint = fingerprintOf(photo, corners);
  return {
    foundCorners: confidence >= MIN_CONFIDENCE ? corners : null,
    isBlurred: sharpnessOf(photo, corners) < MIN_SHARPNESS,
    fingerprint,
    isKnown: likeness(fingerprint, knownFingerprints) >= SAME_SHEET_LIKENESS,
  };
}

/** Refuses a file that is no JPEG or PNG, or has too many pixels, before anything decodes it. */
export async function checkPhoto({ image }: { image: Uint8Array }): Promise<void> {
  checkPixelCount(readImageHeader(image));
}
