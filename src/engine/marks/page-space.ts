import type { PDFDict } from 'pdf-lib';
import { pageSpace, type PageBoxes, type PageSpace } from '@/domain/page-space';
import { numberAt, rectAt } from '../pdf/objects';
import { inherited, lineageOf } from '../pdf/relatives';

export function boxesOf(page: PDFDict): PageBoxes {
  const lineage = lineageOf(page);
  return {
    mediaBox: inherited(rectAt, lineage, 'MediaBox'),
    cropBox: inherited(rectAt, lineage, 'CropBox'),
    rotate: inherited(numberAt, lineage, 'Rotate') ?? 0,
  };
}

export function pageSpaceOf(page: PDFDict): PageSpace {
  return pageSpace(boxesOf(page));
}
