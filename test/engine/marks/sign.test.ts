import { PDFName } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { signPdf } from '@/engine/marks/sign';
import { withPdfium } from '@/engine/pdfium/document';
import { drawPage } from '@/engine/render/draw-page';
import { displayedPageSize } from '@/engine/render/sessions';
import { cornerPng, countChanged, edgesOf, gapBetween, RED } from '../../support/ink';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { pagePixels, pageTexts, readPdf } from '../../support/read-pdf';

const SPOT = { page: 1, x: 100, y: 150, width: 120, height: 60, content: cornerPng() };
const INK = [100, 150, 160, 180];
const AROUND_INK = { x: 99, y: 149, width: 62, height: 32 };

const sign = async (bytes, ...placements) => (await signPdf({ source: { bytes }, placements, fields: [] })).bytes;

function setOn(dict, entries) {
  for (const [key, value] of Object.entries(entries)) dict.set(PDFName.of(key), dict.context.obj(value));
}

const pageWith = (entries) => makePdf({ change: (doc) => setOn(doc.getPage(0).node, entries(doc.context)) });

async function expectSameInViewer(original) {
  const draw = (bytes) =>
    withPdfium({ bytes }, (document) => drawPage(document, 1, displayedPageSize(document, 1).width));
  const [before, after] = [await draw(original), await draw(await sign(original, SPOT))];
  expect(gapBetween(edgesOf(after, RED), INK)).toBeLessThanOrEqual(1);
  expect(countChanged(after, before, { except: AROUND_INK })).toBe(0);
}

async function expectSignedInPlace(original) {
  const [before, after] = [pagePixels(original), pagePixels(await sign(original, SPOT))];
  expect(gapBetween(edgesOf(after, RED), INK)).toBeLessThanOrEqual(1);
  // MuPDF rounds differently once a page has transparency.
  expect(countChanged(after, before, { except: AROUND_INK, tolerance: 1 })).toBe(0);
  await expectSameInViewer(original);
}

describe('a signature lands where it was placed, and changes no other pixel', () => {
  test.each([
    ...[0, 90, 180, 270, -90, 450].map((Rotate) => ({ Rotate, CropBox: [40, 300, 500, 800] })),
    { Rotate: 90, MediaBox: [-200, 100, 400, 900] },
    { Rotate: 270, MediaBox: [595, 842, 0, 0], CropBox: [500, 300, 40, 800] },
    { CropBox: [-100, 200, 400, 2000] },
    { Contents: null, Resources: null },
  ])('on a page with %j', async (entries) => expectSignedInPlace(await pageWith(() => entries)));

  test('on a page that inherits its turn and its crop', async () => {
    const change = (doc) => {
      doc.getPage(0).node.delete(PDFName.of('Rotate'));
      setOn(doc.catalog.Pages(), { Rotate: 90, CropBox: [40, 300, 500, 800] });
    };
    await expectSignedInPlace(await makePdf({ change }));
  });

  const BOX = '10 10 50 50 re f';
  test.each([
    ['a lasting transform', [`2 0 0 2 30 30 cm ${BOX}`]],
    ['unclosed states and a clip', [`2 0 0 2 0 0 cm q 0 0 90 90 re W n q ${BOX}`]],
    ['states split over streams', ['2 0 0 2 0 0 cm q', `q ${BOX}`, 'Q']],
    ['a Q in a string, a name and a comment', [`2 0 0 2 0 0 cm q ${BOX} /Q <</A (\\) ( Q ) Q )>> DP % Q`]],
    ['a Q in an inline image', ['40 0 0 40 0 0 cm q BI /W 5 /H 1 /BPC 8 /CS /G ID  Q (Q EI\n']],
    ['an unclosed text object', [`${BOX} BT 3 Tr`]],
  ])('after content with %s', async (_, streams) => {
    const entries = (context) => ({ Contents: streams.map((text) => context.register(context.flateStream(text))) });
    await expectSignedInPlace(await pageWith(entries));
  });

  test('after content that leaves a hidden layer open', async () => {
    const change = (doc) => {
      const { context, catalog } = doc;
      const layer = context.register(context.obj({ Type: 'OCG' }));
      setOn(catalog, { OCProperties: { OCGs: [layer], D: { OFF: [layer] } } });
      const Contents = context.register(context.stream('/OC /Layer BDC'));
      setOn(doc.getPage(0).node, { Contents, Resources: { Properties: { Layer: layer } } });
    };
    await expectSignedInPlace(await makePdf({ change }));
  });
});

describe('where readers disagree, the signed page is as the viewer showed it', () => {
  test.each([{ UserUnit: 2, Rotate: 90 }, { Rotate: 135 }, { MediaBox: [0, 0, 0, 0] }, { CropBox: [0, 0, 0, 0] }])(
    'on a page with %j',
    async (entries) => expectSameInViewer(await pageWith(() => entries)),
  );

  test('after content that restores more states than it saved', async () => {
    const content = '2 0 0 2 0 0 cm Q 10 10 50 50 re f Q 3 0 0 3 0 0 cm';
    await expectSameInViewer(
      await pageWith((context) => ({ Contents: context.register(context.flateStream(content)) })),
    );
  });
});

test('a UserUnit enlarges the signature with its page', async () => {
  const pixels = pagePixels(await sign(await pageWith(() => ({ UserUnit: 2 })), SPOT));
  expect(gapBetween(edgesOf(pixels, RED), [200, 300, 320, 360])).toBeLessThanOrEqual(1);
});

test.each([true, false])('a filled comment does not hide a signature, and stays (appearance: %s)', async (isDrawn) => {
  const original = await pageWith((context) => {
    const N = context.register(context.stream('0.8 g 0 0 1 1 re f', { BBox: [0, 0, 1, 1] }));
    const look = isDrawn ? { AP: { N } } : { IC: [0.8], BS: { W: 0 } };
    return {
      Annots: [
        context.register(context.obj({ Type: 'Annot', Subtype: 'Square', Rect: [130, 600, 300, 700], ...look })),
      ],
    };
  });
  const signed = await sign(original, SPOT);
  expect(gapBetween(edgesOf(pagePixels(signed), RED), INK)).toBeLessThanOrEqual(1);
  expect(readPdf(signed).loadPage(0).getAnnotations()).toHaveLength(1);
});

test('a page that shares its contents and resources with a signed one neither shows nor holds the signature', async () => {
  const change = (doc) => {
    const { context } = doc;
    const Contents = context.register(context.obj([context.register(context.stream('10 10 50 50 re f'))]));
    const Resources = context.register(context.obj({ XObject: {} }));
    doc.getPages().forEach(({ node }) => setOn(node, { Contents, Resources }));
  };
  const signed = await sign(await makePdf({ pages: 2, change }), SPOT);
  expect(edgesOf(pagePixels(signed, 1), RED)).not.toBeNull();
  expect(edgesOf(pagePixels(signed, 2), RED)).toBeNull();
  expect(readPdf(signed).findPage(1).get('Resources', 'XObject').asJS()).toEqual({});
});

test('a signed copy can be signed again', async () => {
  const once = await sign(await makePdf(), { ...SPOT, content: 'Işık' });
  expect(pageTexts(await sign(once, { ...SPOT, y: 300, content: 'Жук (\\)' }))[0].split(/\n+/)).toEqual([
    'Page 1',
    'Işık',
    'Жук (\\)',
  ]);
});

test('initials on 200 pages are stored once', async () => {
  const original = await makePdf({ pages: 200 });
  const [single, repeated] = [await sign(original, SPOT), await sign(original, { ...SPOT, repeats: true })];
  expect(repeated.length - single.length).toBeLessThan(2000);
  expect(gapBetween(edgesOf(pagePixels(repeated, 200), RED), INK)).toBeLessThanOrEqual(1);
});

test('a restricted file is signed, and stays restricted', async () => {
  const signed = await sign(encryptPdf(await makePdf()), SPOT);
  expect(readPdf(signed).hasPermission('copy')).toBe(false);
  expect(edgesOf(pagePixels(signed), RED)).not.toBeNull();
});

test.each([
  [{ page: 2 }, 'invalidPages'],
  [{ content: '署名' }, 'missingCharacters'],
  [{ content: Uint8Array.of(1, 2, 3) }, 'unsupportedImage'],
])('%j is refused as %s', async (fault, code) => {
  await expect(sign(await makePdf(), { ...SPOT, ...fault })).rejects.toMatchObject({ code });
});
