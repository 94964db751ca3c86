import { AppError, failingAs } from '@/domain/errors';
import { findPasswordProblem, type Permissions } from '@/domain/passwords';
import { openPdf } from '../pdf/open';
import { finishPdf } from '../pdf/save';
import { withPdfium } from '../pdfium/document';
import type { PdfSource, Protection, ReportProgress, SavedPdf } from '../types';

interface ProtectInput {
  source: PdfSource;
  password: string;
  allow: Permissions;
}

// ISO 32000-2, table 22. Extraction for screen readers is always allowed.
const PRINT_FLAGS = (1 << 2) | (1 << 11);
const COPY_FLAGS = 1 << 4;
const EDIT_FLAGS = (1 << 3) | (1 << 5) | (1 << 8) | (1 << 10);
const RESERVED_ZERO_FLAGS = 0b11;

function toPermissionFlags({ print, copy, edit }: Permissions): number {
  return ~(RESERVED_ZERO_FLAGS | (print ? 0 : PRINT_FLAGS) | (copy ? 0 : COPY_FLAGS) | (edit ? 0 : EDIT_FLAGS));
}

function saveWith(source: PdfSource, protection: Protection | null, report?: ReportProgress): Promise<SavedPdf> {
  return failingAs('damagedPdf', async () => {
    const { doc } = await openPdf(source);
    const saved = await finishPdf({ doc, protection }, report);
    // The result replaces the user's only copy, so a second reader must open it first.
    const reopened = await withPdfium({ bytes: saved.bytes, password: protection?.password }, (pdf) => pdf.pageCount);
    if (reopened !== doc.getPageCount()) throw new AppError('damagedPdf');
    return saved;
  });
}

export async function addProtection(
  { source, password, allow }: ProtectInput,
  report?: ReportProgress,
): Promise<SavedPdf> {
  if (findPasswordProblem(password)) throw new AppError('invalidPassword');
  return saveWith(source, { password, permissionFlags: toPermissionFlags(allow) }, report);
}

export function removeProtection({ source }: { source: PdfSource }, report?: ReportProgress): Promise<SavedPdf> {
  return saveWith(source, null, report);
}
