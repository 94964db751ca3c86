import { AppError } from '@/domain/errors';
import { PAPER_POINTS, type Size } from '@/domain/geometry';
import { openInPdfium, type PdfiumDocument } from '../pdfium/document';
import { withMemory } from '../pdfium/runtime';
import type { PdfSource } from '../types';

/** A document that stays open in one worker, for drawing and reading its pages. */
export interface Session {
  sessionId: number;
  /** In points, as displayed: cropped and turned. */
  pageSizes: Size[];
}

const sessions = new Map<number, PdfiumDocument>();

export function displayedPageSize({ api, handle }: PdfiumDocument, page: number): Size {
  return withMemory(api, 8, (pointer) => {
    // A page that cannot be read still takes its place among the others.
    if (!api.FPDF_GetPageSizeByIndexF(handle, page - 1, pointer)) return PAPER_POINTS.a4;
    return { width: api.pdfium.getValue(pointer, 'float'), height: api.pdfium.getValue(pointer + 4, 'float') };
  });
}

export async function openSession({ source }: { source: PdfSource }): Promise<Session> {
  const document = await openInPdfium(source);
  // Random, so that an id from before a restart finds no other document.
  const [sessionId] = crypto.getRandomValues(new Uint32Array(1));
  sessions.set(sessionId, document);
  const pageSizes = Array.from({ length: document.pageCount }, (_, index) => displayedPageSize(document, index + 1));
  return { sessionId, pageSizes };
}

export async function closeSession({ sessionId }: { sessionId: number }): Promise<void> {
  sessions.get(sessionId)?.close();
  sessions.delete(sessionId);
}

export function documentOf(sessionId: number): PdfiumDocument {
  const document = sessions.get(sessionId);
  if (!document) throw new AppError('cancelled');
  return document;
}
