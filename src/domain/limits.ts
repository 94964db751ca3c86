import { AppError } from './errors';

export const MEGABYTE = 1_000_000;

export const LIMITS = {
  pdfBytes: 200 * MEGABYTE,
  pdfPages: 5_000,
  imagePixels: 65_000_000,
  textBytes: 10 * MEGABYTE,
  minFreeBytes: 50 * MEGABYTE,
  nameLength: 120,
  mergeDocuments: 50,
  mergePages: 500,
  pagesAt300Dpi: 100,
} as const;

export function checkFileSize(sizeBytes: number, limitBytes: number): void {
  if (sizeBytes === 0) throw new AppError('emptyFile');
  if (sizeBytes > limitBytes) throw new AppError('fileTooLarge', { limit: limitBytes / MEGABYTE });
}
