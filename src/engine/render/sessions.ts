import { AppError } from '@/domain/errors';
import { PAPER_POINTS, type Size } from '@/domain/geometry';
import { ignore } from '@/domain/ignore';
import { loadPage, openInPdfium, type PdfiumDocument } from '../pdfium/document';
import { whenTrapped, withMemory } from '../pdfium/runtime';
import type { PdfSource } from '../types';

/** A document that stays open in one worker, for drawing and reading its pages. */
export interface Session {
  sessionId: number;
  pageCount: number;
  /** In points, as displayed: cropped and turned. */
  pageSizes: Size[];
}

interface SessionState {
  source: PdfSource;
  document: PdfiumDocument;
  keptPage?: { page: number; handle: number };
  reopening?: Promise<void>;
}

const MEASURED_AT_ONCE = 500;

const sessions = new Map<number, SessionState>();

async function reopen(sessionId: number, { source }: SessionState): Promise<void> {
  const document = await openInPdfium(source);
  if (sessions.has(sessionId)) sessions.set(sessionId, { source, document });
  else document.close();
}

whenTrapped((api) => {
  for (const [sessionId, state] of sessions) {
    if (state.document.api === api) state.reopening ??= reopen(sessionId, state).catch(ignore);
  }
});

function stateOf(sessionId: number): SessionState {
  const state = sessions.get(sessionId);
  if (!state) throw new AppError('cancelled');
  return state;
}

export function displayedPageSize({ api, handle }: PdfiumDocument, page: number): Size {
  return withMemory(api, 8, (pointer) => {
    const isRead = api.FPDF_GetPageSizeByIndexF(handle, page - 1, pointer);
    const [width, height] = [api.pdfium.getValue(pointer, 'float'), api.pdfium.getValue(pointer + 4, 'float')];
    // A page that cannot be read, or is cropped to nothing, still takes its place among the others.
    return isRead && width > 0 && height > 0 ? { width, height } : PAPER_POINTS.a4;
  });
}

function sizesOf(document: PdfiumDocument, fromPage: number, count: number): Size[] {
  const length = Math.min(count, document.pageCount - fromPage + 1);
  return Array.from({ length }, (_, index) => displayedPageSize(document, fromPage + index));
}

/** Measuring 500 pages takes as long as drawing one, so `sizedPages` can leave the later ones to `measurePages`. */
export async function openSession({
  source,
  sizedPages = Infinity,
}: {
  source: PdfSource;
  sizedPages?: number;
}): Promise<Session> {
  const document = await openInPdfium(source);
  const pageSizes = sizesOf(document, 1, sizedPages);
  // Random, so that an id from before a restart finds no other document.
  const [sessionId] = crypto.getRandomValues(new Uint32Array(1));
  sessions.set(sessionId, { source, document });
  return { sessionId, pageCount: document.pageCount, pageSizes };
}

/** The next batch of sizes. It is small, since the worker that measures also draws. */
export async function measurePages({ sessionId, fromPage }: { sessionId: number; fromPage: number }): Promise<Size[]> {
  await recoveryOf(sessionId);
  return sizesOf(documentOf(sessionId), fromPage, MEASURED_AT_ONCE);
}

function closeKeptPage(state: SessionState): void {
  if (state.keptPage) state.document.api.FPDF_ClosePage(state.keptPage.handle);
  state.keptPage = undefined;
}

export async function closeSession({ sessionId }: { sessionId: number }): Promise<void> {
  const state = sessions.get(sessionId);
  if (!state) return;
  sessions.delete(sessionId);
  closeKeptPage(state);
  state.document.close();
}

export function documentOf(sessionId: number): PdfiumDocument {
  return stateOf(sessionId).document;
}

/** After a trap, sessions move to a fresh instance of PDFium. This waits for that. */
export async function recoveryOf(sessionId: number): Promise<void> {
  await stateOf(sessionId).reopening;
}

/** The page stays loaded until another is kept, so that its tiles share one parse and one decoding of its images. */
export function keepPage(sessionId: number, page: number): number {
  const state = stateOf(sessionId);
  if (state.keptPage?.page !== page) closeKeptPage(state);
  return (state.keptPage ??= { page, handle: loadPage(state.document, page) }).handle;
}
