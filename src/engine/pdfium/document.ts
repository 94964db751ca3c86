import { AppError } from '@/domain/errors';
import { preparePassword } from '@/domain/passwords';
import { checkPageCount, checkPdfBytes } from '../pdf/checks';
import type { PdfSource, Protection } from '../types';
import { allocate, retireIfSwollen, startPdfium, type Pdfium } from './runtime';

const ERROR_PASSWORD = 4;
const ERROR_SECURITY = 5;

export interface PdfiumDocument {
  api: Pdfium;
  handle: number;
  pageCount: number;
  protection: Protection | null;
  /** The handle that draws form fields. It is made at the first call, since that reads the whole form. */
  formEnvironment(): number;
  close(): void;
}

/** An FPDF_FILEACCESS over `bytes`. PDFium's heap never shrinks, so the file stays out of it. */
function lendBytes(api: Pdfium, bytes: Uint8Array): { pointer: number; free(): void } {
  const { pdfium } = api;
  const readBlock = pdfium.addFunction((_: number, position: number, target: number, size: number) => {
    pdfium.HEAPU8.set(bytes.subarray(position, position + size), target);
    return 1;
  }, 'iiiii');
  const pointer = allocate(api, 12);
  pdfium.HEAPU32.set([bytes.length, readBlock, 0], pointer / 4);
  return {
    pointer,
    free() {
      pdfium.wasmExports.free(pointer);
      pdfium.removeFunction(readBlock);
    },
  };
}

interface FormEnvironment {
  handle: number;
  close(): void;
}

function openFormEnvironment(api: Pdfium, documentHandle: number): FormEnvironment {
  const info = api.PDFiumExt_OpenFormFillInfo();
  const handle = api.PDFiumExt_InitFormFillEnvironment(documentHandle, info);
  return {
    handle,
    close() {
      api.PDFiumExt_ExitFormFillEnvironment(handle);
      api.PDFiumExt_CloseFormFillInfo(info);
    },
  };
}

function unlock(api: Pdfium, file: number, typed: string): { handle: number; password: string } {
  for (const password of new Set(['', typed, preparePassword(typed)])) {
    const handle = api.FPDF_LoadCustomDocument(file, password);
    if (handle) return { handle, password };
    const error = api.FPDF_GetLastError();
    if (error !== ERROR_PASSWORD) throw new AppError(error === ERROR_SECURITY ? 'unsupportedEncryption' : 'damagedPdf');
  }
  throw new AppError(typed ? 'wrongPassword' : 'passwordRequired');
}

export async function openInPdfium(source: PdfSource): Promise<PdfiumDocument> {
  checkPdfBytes(source.bytes);
  const api = await startPdfium();
  const file = lendBytes(api, source.bytes);
  let opened = 0;
  let form: FormEnvironment | undefined;
  const close = (): void => {
    form?.close();
    if (opened) api.FPDF_CloseDocument(opened);
    file.free();
    retireIfSwollen(api);
  };
  try {
    const { handle, password } = unlock(api, file.pointer, source.password ?? '');
    opened = handle;
    const pageCount = api.FPDF_GetPageCount(handle);
    checkPageCount(pageCount);
    const isEncrypted = api.FPDF_GetSecurityHandlerRevision(handle) >= 0;
    const protection = isEncrypted ? { password, permissionFlags: api.FPDF_GetDocUserPermissions(handle) | 0 } : null;
    const formEnvironment = (): number => (form ??= openFormEnvironment(api, handle)).handle;
    return { api, handle, pageCount, protection, formEnvironment, close };
  } catch (error) {
    close();
    throw error;
  }
}

export async function withPdfium<T>(source: PdfSource, read: (document: PdfiumDocument) => T | Promise<T>): Promise<T> {
  const document = await openInPdfium(source);
  try {
    return await read(document);
  } finally {
    document.close();
  }
}

/** Pages count from 1. The caller closes the page, and does so before the document. */
export function loadPage(document: PdfiumDocument, page: number): number {
  if (!(page >= 1 && page <= document.pageCount)) throw new AppError('invalidPages');
  const pageHandle = document.api.FPDF_LoadPage(document.handle, page - 1);
  if (!pageHandle) throw new AppError('damagedPdf');
  return pageHandle;
}

export function withPage<T>(document: PdfiumDocument, page: number, read: (pageHandle: number) => T): T {
  const pageHandle = loadPage(document, page);
  try {
    return read(pageHandle);
  } finally {
    document.api.FPDF_ClosePage(pageHandle);
  }
}
