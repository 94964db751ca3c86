import type { PDFDocument } from 'pdf-lib';
import { failingAs } from '@/domain/errors';
import { includesAscii } from '../pdf/bytes';
import { isDrawnFromXfa } from '../pdf/fields';
import { openPdf } from '../pdf/open';
import { editPdf } from '../pdf/save';
import { withPdfium } from '../pdfium/document';
import type { PdfSource, SavedPdf } from '../types';
import { HIDDEN_KINDS, type RemovableKind } from './hidden-kinds';
import { takeInventory } from './inventory';

export interface Finding {
  /** Earlier revisions go with any save. */
  kind: RemovableKind | 'revisions';
  count: number;
  examples: string[];
}

const EXAMPLES = { count: 3, length: 60 };

async function countEarlierRevisions(source: PdfSource): Promise<number> {
  const sections = await withPdfium(source, ({ api, handle }) => api.FPDF_GetTrailerEnds(handle, 0, 0));
  // A linearized file and a hybrid one each have two sections from birth.
  const isBornWithTwo = ['/Linearized', '/XRefStm'].some((key) => includesAscii(source.bytes, key));
  return Math.max(0, sections - (isBornWithTwo ? 2 : 1));
}

function kindsIn(doc: PDFDocument): RemovableKind[] {
  return (Object.keys(HIDDEN_KINDS) as RemovableKind[]).filter((kind) => kind !== 'xfa' || !isDrawnFromXfa(doc));
}

export function findHiddenData({ source }: { source: PdfSource }): Promise<Finding[]> {
  return failingAs('damagedPdf', async () => {
    const inventory = takeInventory((await openPdf(source)).doc);
    const findings = kindsIn(inventory.doc).map((kind): Finding => {
      const found = HIDDEN_KINDS[kind].find(inventory);
      const examples = [...new Set(found.filter(Boolean))].slice(0, EXAMPLES.count);
      return { kind, count: found.length, examples: examples.map((text) => text.slice(0, EXAMPLES.length)) };
    });
    findings.push({ kind: 'revisions', count: await countEarlierRevisions(source), examples: [] });
    return findings.filter(({ count }) => count > 0);
  });
}

export function removeHiddenData({ source, kept }: { source: PdfSource; kept: Finding['kind'][] }): Promise<SavedPdf> {
  return editPdf(source, (doc) => {
    const inventory = takeInventory(doc);
    for (const kind of kindsIn(doc)) if (!kept.includes(kind)) HIDDEN_KINDS[kind].remove(inventory);
  });
}
