import { toBase64 } from '@exodus/bytes/base64.js';
import { PDFName, type PDFContext, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { includesAscii } from '../pdf/bytes';

const SPACES: Record<number, { device: string; profileTag: string } | undefined> = {
  1: { device: 'DeviceGray', profileTag: 'GRAY' },
  3: { device: 'DeviceRGB', profileTag: 'RGB ' },
  4: { device: 'DeviceCMYK', profileTag: 'CMYK' },
};

const embeddedProfiles = new WeakMap<PDFContext, Map<string, PDFObject>>();

/** Readers take plain RGB for sRGB already, and draw it faster. */
function isWorthEmbedding(profile: Uint8Array, profileTag: string): boolean {
  const isSound =
    includesAscii(profile.subarray(36, 40), 'acsp') && includesAscii(profile.subarray(16, 20), profileTag);
  return isSound && !includesAscii(profile, 'sRGB') && !includesAscii(profile, '\0s\0R\0G\0B');
}

/** Readers ignore a profile inside the image's data, so a wide-gamut photo needs it in its colour space. */
export function colorSpaceFor(context: PDFContext, channels: number, profile?: Uint8Array): PDFObject {
  const space = SPACES[channels];
  if (!space) throw new AppError('damagedImage');
  if (!profile || !isWorthEmbedding(profile, space.profileTag)) return PDFName.of(space.device);
  const known = embeddedProfiles.get(context) ?? new Map<string, PDFObject>();
  const key = toBase64(profile);
  const embedded =
    known.get(key) ??
    context.obj(['ICCBased', context.register(context.flateStream(profile, { N: channels, Alternate: space.device }))]);
  embeddedProfiles.set(context, known.set(key, embedded));
  return embedded;
}
