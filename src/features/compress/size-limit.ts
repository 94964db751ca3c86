import { MEGABYTE } from '@/domain/limits';

export const UNITS = ['kilobytes', 'megabytes'] as const;
type Unit = (typeof UNITS)[number];

const BYTES_IN: Record<Unit, number> = { kilobytes: 1000, megabytes: MEGABYTE };

export const PRESETS = [0.5, 1, 2, 5].map((megabytes) => megabytes * MEGABYTE);
const COMMONEST_LIMIT = 2 * MEGABYTE;

export interface LimitChoice {
  preset: number | 'typed';
  typed: string;
  unit: Unit;
}

/** The commonest upload limit, or the nearest lower one that leaves something to do. */
export function firstChoiceFor(sizeBytes: number): LimitChoice {
  const preset = PRESETS.filter((bytes) => bytes < sizeBytes && bytes <= COMMONEST_LIMIT).pop() ?? 'typed';
  return { preset, typed: '', unit: sizeBytes > MEGABYTE ? 'megabytes' : 'kilobytes' };
}

/** Null if what was typed is no size. Three decimals are refused, since "1,500" is read two ways. */
export function bytesOf({ preset, typed, unit }: LimitChoice): number | null {
  if (preset !== 'typed') return preset;
  const number = typed.normalize('NFKC').trim().replace(',', '.');
  if (!/^\d*\.?\d{0,2}$/.test(number)) return null;
  return Math.round(Number(number) * BYTES_IN[unit]) || null;
}

/** Rounded up, so that a size just over a limit never reads as the limit itself. */
export function roundedUp(bytes: number): { unit: Unit; size: number } {
  const kilobytes = Math.ceil(bytes / BYTES_IN.kilobytes);
  return kilobytes < 1000
    ? { unit: 'kilobytes', size: kilobytes }
    : { unit: 'megabytes', size: Math.ceil(kilobytes / 10) / 100 };
}
