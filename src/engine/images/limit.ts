import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';

const MEGAPIXEL = 1_000_000;

export function isDecodable({ width, height }: Size): boolean {
  return width * height <= LIMITS.imagePixels;
}

export function checkPixelCount(size: Size): void {
  if (!isDecodable(size)) throw new AppError('imageTooLarge', { limit: LIMITS.imagePixels / MEGAPIXEL });
}
