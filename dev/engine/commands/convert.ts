import { AppError } from '@/domain/errors';
import type { ImagesToPdfOptions } from '@/engine/convert/images-to-pdf';
import * as convert from '@/engine/convert/operations';
import type { TextToPdfOptions } from '@/engine/convert/text-to-pdf';
import type { Command } from '../command';

export const imagesToPdf: Command<ImagesToPdfOptions> = (images, options) =>
  convert.imagesToPdf({ images, ...options });

export const textToPdf: Command<TextToPdfOptions> = async ([{ bytes }], options) => {
  const { pdf, missing } = await convert.textToPdf({ source: bytes, ...options });
  if (missing.length > 0) throw new AppError('missingCharacters', { characters: missing.join(' ') });
  return pdf;
};
