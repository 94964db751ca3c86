import { AppError } from '@/domain/errors';
import { checkFileSize, LIMITS } from '@/domain/limits';
import { includesAscii } from './bytes';

/** Readers accept this much before the header, and mail gateways put things there. */
const HEADER_WINDOW = 1029;

export function checkPdfBytes(bytes: Uint8Array): void {
  checkFileSize(bytes.length, LIMITS.pdfBytes);
  if (!includesAscii(bytes.subarray(0, HEADER_WINDOW), '%PDF-')) throw new AppError('notPdf');
}

export function checkPageCount(pageCount: number): void {
  if (pageCount < 1) throw new AppError('damagedPdf');
  if (pageCount > LIMITS.pdfPages) throw new AppError('tooManyPages', { limit: LIMITS.pdfPages });
}
