import { AppError } from '@/domain/errors';
import { fitToSize } from '@/engine/compress/fit-to-size';
import type { Command } from '../command';

export const compress: Command<{ maxBytes: number }> = async ([source], { maxBytes }) => {
  const pdf = await fitToSize({ source, maxBytes });
  if (pdf.bytes.length > maxBytes) throw new AppError('cannotFit', { smallestBytes: pdf.bytes.length });
  return pdf;
};
