import type { FileDetails } from '@/domain/archive';
import type { DocumentOrigin, Stamp } from '@/domain/document';
import { LIMITS } from '@/domain/limits';

type Check = (value: unknown) => boolean;

function keyOf<Key extends string>(keys: Record<Key, true>): Check {
  return (value) => typeof value === 'string' && Object.hasOwn(keys, value);
}

const isPage: Check = (value) => Number.isInteger(value) && Number(value) >= 1 && Number(value) <= LIMITS.pdfPages;
const isDate: Check = (value) => typeof value === 'string' && /^\d/.test(value) && new Date(value).toJSON() === value;

const CHECKS: Record<keyof FileDetails, Check> = {
  name: (value) => typeof value === 'string' && value.trim() !== '' && value.length <= 2 * LIMITS.nameLength,
  createdAt: isDate,
  updatedAt: isDate,
  stamp: keyOf<Stamp>({ none: true, confidential: true, draft: true, private: true }),
  source: keyOf<DocumentOrigin>({
    scan: true,
    idScan: true,
    import: true,
    merge: true,
    split: true,
    convert: true,
    text: true,
  }),
  isFavourite: (value) => typeof value === 'boolean',
  lastPage: isPage,
  pageCount: isPage,
  strokeColor: (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
};

function soundDetails(claimed: unknown): FileDetails {
  const fields: Record<string, unknown> = Object(claimed);
  const sound = Object.entries(CHECKS).filter(([key, isSound]) => isSound(fields[key]));
  return Object.fromEntries(sound.map(([key]) => [key, fields[key]]));
}

/** Anyone can write a manifest, so only known fields with possible values are kept. */
export function parseManifest(json: string): [path: string, details: FileDetails][] {
  return Object.entries(JSON.parse(json).files).map(([path, claimed]) => [
    path.normalize('NFC'),
    soundDetails(claimed),
  ]);
}
