import type { PDFDict } from 'pdf-lib';
import { pageSpace, type PageSpace } from '@/domain/page-space';
import { inherited, lineageOf, numberOf, rectOf } from './entries';

export function pageSpaceOf(page: PDFDict): PageSpace {
  const lineage = lineageOf(page);
  return pageSpace({
    mediaBox: rectOf(inherited(lineage, 'MediaBox')),
    cropBox: rectOf(inherited(lineage, 'CropBox')),
    rotate: numberOf(inherited(lineage, 'Rotate')),
  });
}
