import { createRequire } from 'node:module';
import { once } from '@/domain/once';
import { importInto } from '../../support/import-files';
import { makePng } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';
import { databaseFileAt } from '../../support/node-database';
import { pick, save, scanningRuntime } from '../../support/scanning';

// Outside Vitest src/ loads as CommonJS, and an import would get a second copy of a module that holds state.
const load = createRequire(import.meta.url);
load('@/engine/assets').provideAssets(load('../../../dev/engine/node-assets').nodeAssets);
const { operations: engine } = load('@/engine/operations');
const { lendDrawing } = load('@/engine/render/draw-page');
const { documentOf, keepPage } = load('@/engine/render/sessions');
const { usePasswordPrompt } = load('@/services/documents/password-prompt');

const TILE = { widthPx: 400, region: { x: 0, y: 0, width: 256, height: 256 } };
const STYLE = { opacity: 0.3, rotationDeg: 45, position: 'tiled', fontSize: 48, color: '#475569' };
const PLACE = { page: 1, x: 20, y: 20, width: 60, height: 30 };

const app = once(() => scanningRuntime({ databaseFile: databaseFileAt(':memory:') }));
const soundPdf = async () => ({ name: 'Sound', bytes: await makePdf() });

async function importAs(name, { bytes, password }) {
  const runtime = await app();
  const stop = usePasswordPrompt.subscribe(async ({ prompt }) => (await prompt?.unlock(password)) || prompt?.skip());
  const { refusals } = await importInto(runtime, { [name]: bytes }).finally(stop);
  await runtime.library.erase((await runtime.library.list({ order: 'date' })).map(({ id }) => id));
  if (refusals.length > 0) throw refusals[0];
}

async function eachPage(source, visit) {
  const { sessionId, pageSizes } = await engine.openSession({ source });
  try {
    const outputs = [];
    for (const page of new Set([1, pageSizes.length])) outputs.push((await visit({ sessionId, page })) ?? []);
    return outputs.flat();
  } finally {
    await engine.closeSession({ sessionId });
  }
}

function answerTo({ kind, boxes, options }) {
  if (kind === 'list') return options.slice(0, 1).map(({ value }) => value);
  return kind === 'text' ? 'A' : boxes[0].state.value;
}

async function fillAndSign(source, keepsFields) {
  const open = (await engine.readForm({ source })).fields.filter(
    (each) => !each.isReadOnly && each.kind !== 'signature',
  );
  const fields = open.map((field) => [field.name, answerTo(field)]);
  const placements = [{ ...PLACE, repeats: true, content: makePng({ width: 8, height: 4 }) }];
  return engine.signPdf({ source, placements, fields, keepsFields });
}

const pdf = {
  import: (source) => importAs('Input.pdf', source),
  view: (source) =>
    eachPage(source, ({ sessionId, page }) =>
      lendDrawing(documentOf(sessionId), keepPage(sessionId, page), { ...TILE, page }, () => {}),
    ),
  'listen and search': (source) =>
    eachPage(source, async (at) => {
      await engine.readLanguage(at);
      await engine.readSentences(at);
      await engine.findInPages({ ...at, fromPage: at.page, phrase: '1' });
      await engine.indexPages({ ...at, fromPage: at.page });
    }),
  'to images': (source) => eachPage(source, (at) => engine.pageToImage({ ...at, format: 'jpg', dpi: 36 })),
  merge: async (source) => engine.joinSources({ sources: [await soundPdf(), { ...source, name: 'Input' }] }),
  split: (source) => engine.divideSource({ source, files: [[{ first: 1, last: 1 }]] }),
  async organize(source) {
    const { pageCount } = await engine.inspectPdf({ source });
    return engine.organizePdf({ source, order: [{ page: pageCount, turn: 90 }, { page: 1 }, { page: 1 }] });
  },
  metadata: async (source) =>
    engine.writeMetadata({ source, ...(await engine.readMetadata({ source })), title: 'New' }),
  async protect(source) {
    const request = { password: 'another1', allow: { print: true, copy: false, edit: false } };
    return { ...(await engine.addProtection({ source, ...request })), ...request };
  },
  unprotect: (source) => engine.removeProtection({ source }),
  watermark: (source) => engine.watermarkPdf({ source, content: { text: 'Copy', look: 'watermark' }, style: STYLE }),
  fill: (source) => fillAndSign(source, true),
  'fill and flatten': (source) => fillAndSign(source, false),
  async 'fit to size'(source) {
    return engine.fitToSize({ source, maxBytes: Math.floor(source.bytes.length * 0.7) });
  },
  redact: (source) =>
    engine.redactPdf({
      source,
      phrases: ['Secret'],
      boxes: [{ page: 1, rects: [{ x: 0, y: 0, width: 0.5, height: 0.1 }] }],
    }),
  'remove hidden data': (source) =>
    engine.findHiddenData({ source }).then(() => engine.removeHiddenData({ source, kept: [] })),
};

const image = {
  'images to PDF': ({ bytes }) =>
    engine.imagesToPdf({ images: [{ name: 'Input', bytes }], pageSize: 'fit', margin: 0 }),
  logo: async ({ bytes }) => engine.watermarkPdf({ source: await soundPdf(), content: { logo: bytes }, style: STYLE }),
  async scan({ bytes }) {
    const runtime = await app();
    await runtime.scanner.clear('document');
    const { refusals } = await pick(runtime, [bytes], { preferredFilter: 'enhanced' });
    if (refusals.length > 0) throw refusals[0];
    return { bytes: await save(runtime), facts: { pageCount: 1 } };
  },
};

const text = {
  async 'text to PDF'({ bytes: source }) {
    await engine.previewText({ source });
    return (await engine.textToPdf({ source, pageSize: 'a4', fontSize: 12 })).pdf;
  },
};

/** What the app can do with each kind of file. A trial gives the files that it made. */
export const TRIALS = { pdf, image, text, zip: { import: (file) => importAs('Input.zip', file) } };
