import type { PDFDict } from 'pdf-lib';
import { pageSpace, type PageSpace } from '@/domain/page-space';
import { numberAt } from '../pdf/objects';
import { lineageOf } from '../pdf/page-tree';
import { inherited, rectAt } from './lookups';

export function pageSpaceOf(page: PDFDict): PageSpace {
  const lineage = lineageOf(page);
  return pageSpace({
    mediaBox: inherited(rectAt, lineage, 'MediaBox'),
    cropBox: inherited(rectAt, lineage, 'CropBox'),
    rotate: inherited(numberAt, lineage, 'Rotate') ?? 0,
  });
}
