import { readUtf16, withMemory, type Pdfium } from '../pdfium/runtime';

const TEXT_OBJECT = 1;
const FORM_OBJECT = 5;

type ReadMarkText = (buffer: number, size: number, sizeNeeded: number) => boolean;

function markText(api: Pdfium, read: ReadMarkText): string {
  return withMemory(api, 4, (sizeNeeded) =>
    readUtf16(api, (buffer, size) => (read(buffer, size, sizeNeeded) ? api.pdfium.getValue(sizeNeeded, 'i32') : 0)),
  );
}

/** PDFium gives no entry's value if that is a name. Only headers, footers and watermarks have a Subtype at all. */
function isPaginationMark(api: Pdfium, mark: number): boolean {
  if (markText(api, (...out) => api.FPDFPageObjMark_GetName(mark, ...out)) !== 'Artifact') return false;
  const keys = Array.from({ length: api.FPDFPageObjMark_CountParams(mark) }, (_, index) =>
    markText(api, (...out) => api.FPDFPageObjMark_GetParamKey(mark, index, ...out)),
  );
  return keys.includes('Subtype');
}

function isMarked(api: Pdfium, object: number): boolean {
  for (let index = api.FPDFPageObj_CountMarks(object) - 1; index >= 0; index--) {
    if (isPaginationMark(api, api.FPDFPageObj_GetMark(object, index))) return true;
  }
  return false;
}

/** The text objects that the file itself marks as a header, a footer or a watermark. */
export function findArtifacts(api: Pdfium, pageHandle: number): Set<number> {
  const artifacts = new Set<number>();

  function visit(object: number, isInArtifact: boolean): void {
    const type = api.FPDFPageObj_GetType(object);
    if (type !== TEXT_OBJECT && type !== FORM_OBJECT) return;
    const isArtifact = isInArtifact || isMarked(api, object);
    if (isArtifact) artifacts.add(object);
    const children = type === FORM_OBJECT ? api.FPDFFormObj_CountObjects(object) : 0;
    for (let index = 0; index < children; index++) visit(api.FPDFFormObj_GetObject(object, index), isArtifact);
  }

  const count = api.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < count; index++) visit(api.FPDFPage_GetObject(pageHandle, index), false);
  return artifacts;
}
