import { expect, test } from 'vitest';
import { decodeImage } from '@/engine/images/codecs';
import { withPdfium } from '@/engine/pdfium/document';
import { startPdfium } from '@/engine/pdfium/runtime';
import { drawPage } from '@/engine/render/draw-page';
import { closeSession, drawPageForScreen, openSession, warmUpDrawing } from '@/engine/render/operations';
import { documentOf } from '@/engine/render/sessions';
import { pdfWithBrokenPage } from '../../support/broken-page';
import { encryptPdf, makePdf } from '../../support/make-pdf';

const open = async (bytes, password) => (await openSession({ source: { bytes, password } })).sessionId;
const uriOf = (sessionId, drawing) =>
  drawPageForScreen({ sessionId, page: 1, widthPx: 595, allowsPng: true, ...drawing });
const pixelsOf = async (...request) => decodeImage(Buffer.from((await uriOf(...request)).split(',')[1], 'base64'));

test('a region holds the same pixels as that part of the whole page', async () => {
  const sessionId = await open(await makePdf({ pages: 2 }));
  const region = { x: 230, y: 150, width: 100, height: 70 };
  for (const page of [1, 2, 2, 1]) {
    const whole = await pixelsOf(sessionId, { page, widthPx: 1190 });
    const rows = Array.from({ length: region.height }, (_, row) => {
      const start = ((region.y + row) * whole.width + region.x) * 4;
      return [...whole.data.subarray(start, start + region.width * 4)];
    });
    expect(rows.flat()).toContain(0);
    expect([...(await pixelsOf(sessionId, { page, widthPx: 1190, region })).data]).toEqual(rows.flat());
  }
  await closeSession({ sessionId });
  await expect(uriOf(sessionId)).rejects.toMatchObject({ code: 'cancelled' });
});

test('a broken page keeps its place, and the others are drawn', async () => {
  const { sessionId, pageSizes } = await openSession({ source: { bytes: await pdfWithBrokenPage() } });
  expect(pageSizes.map(({ height }) => height)).toEqual([300, 842, 300]);
  await expect(uriOf(sessionId, { page: 2 })).rejects.toMatchObject({ code: 'damagedPdf' });
  expect((await pixelsOf(sessionId, { page: 3 })).data.includes(0)).toBe(true);
});

test('after a trap, open documents and new ones are drawn by a fresh PDFium', async () => {
  const bytes = await makePdf();
  const [culprit, bystander] = [await open(bytes), await open(encryptPdf(bytes, { password: 'secret12' }), 'secret12')];
  const before = await uriOf(bystander);
  const { api } = documentOf(culprit);
  const addressPastTheHeap = 0x7ffffff0;
  expect(() => api.FPDF_GetPageCount(addressPastTheHeap)).toThrow('damagedPdf');

  for (const sessionId of [culprit, bystander, await open(bytes)]) {
    expect(await uriOf(sessionId)).toBe(before);
    expect(documentOf(sessionId).api === api).toBe(false);
  }
});

test('the memory that a huge page took is given up when its document closes', async () => {
  const heapBytes = async () => (await startPdfium()).pdfium.HEAPU8.length;
  await withPdfium({ bytes: await makePdf() }, async (document) => {
    drawPage(document, 1, 5000);
    expect(await heapBytes()).toBeGreaterThan(140e6);
  });
  expect(await heapBytes()).toBeLessThan(40e6);
});

test('the warm-up page can be drawn', () => expect(warmUpDrawing(null)).resolves.toBeUndefined());
