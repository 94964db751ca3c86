import { withPdfium } from '../pdfium/document';
import { drawPage } from './draw-page';
import { encodePaperPng } from './paper-png';

const ONE_WORD_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/MediaBox[0 0 60 60]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <</Length 32>> stream
BT /F 20 Tf 5 5 Td (Quire) Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj
trailer <</Root 1 0 R>>`;

/** WebAssembly is compiled as it is first used. Drawing one page ahead spares the first document that wait. */
export async function warmUpDrawing(_: null): Promise<void> {
  const bytes = new TextEncoder().encode(ONE_WORD_PDF);
  await withPdfium({ bytes }, (document) => encodePaperPng(drawPage(document, 1, 400)));
}
