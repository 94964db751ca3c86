import type { PDFDict, PDFDocument } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { isDrawnFromXfa } from '../pdf/fields';
import { settleInheritance } from '../pdf/page-tree';
import { createResourcePruner } from '../pdf/resources';
import { remember } from '../remember';

/** A document that pages are taken from. Assembly leaves it fit to use again, so one serves every file of a split. */
export interface Source {
  doc: PDFDocument;
  pages: PDFDict[];
  pruneResources: ReturnType<typeof createResourcePruner>;
}

export function toSource(doc: PDFDocument): Source {
  if (isDrawnFromXfa(doc)) throw new AppError('xfaOnlyForm');
  const pages = doc.getPages().map((page) => page.node);
  pages.forEach(settleInheritance);
  return { doc, pages, pruneResources: createResourcePruner() };
}

/** Reads something of each source only once. */
export function oncePerSource<T extends object>(read: (source: Source) => T): (source: Source) => T {
  const known = new WeakMap<Source, T>();
  return (source) => remember(known, source, read);
}
