import { readFileSync } from 'node:fs';
import type { FieldValue } from '@/domain/form';
import { mapRect, scaling } from '@/domain/matrix';
import type { Placement } from '@/domain/placement';
import type { WatermarkStyle } from '@/domain/watermark';
import { signPdf } from '@/engine/marks/sign';
import { watermarkPdf } from '@/engine/marks/watermark';
import { withPdfium } from '@/engine/pdfium/document';
import { displayedPageSize } from '@/engine/render/sessions';
import type { Command } from '../command';

interface SignFields {
  /** In fractions of the displayed page. */
  placements?: (Placement & { image: string })[];
  fields?: Record<string, FieldValue | boolean>;
  keepsFields?: boolean;
}

export const watermark: Command<WatermarkStyle & { text: string; pageRange?: string }> = (
  [source],
  { text, pageRange, ...style },
) => watermarkPdf({ source, content: { text, look: 'watermark' }, style, pageRange });

export const sign: Command<SignFields> = async ([source], { placements = [], fields = {}, keepsFields }) => {
  const inPoints = await withPdfium(source, (document) =>
    placements.map(({ image, ...placement }) => {
      const { width, height } = displayedPageSize(document, placement.page);
      return {
        ...placement,
        ...mapRect(scaling(width, height), placement),
        content: new Uint8Array(readFileSync(image)),
      };
    }),
  );
  return signPdf({ source, placements: inPoints, fields: Object.entries(fields), keepsFields });
};
