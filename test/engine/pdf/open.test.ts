import { deflateSync } from 'node:zlib';
import { PDFRef } from 'pdf-lib';
import { expect, test } from 'vitest';
import { organizePdf } from '@/engine/pages/tools';
import { openPdf } from '@/engine/pdf/open';
import { parsePdf } from '@/engine/pdf/parse';
import { finishPdf } from '@/engine/pdf/save';
import { withPdfium } from '@/engine/pdfium/document';
import { drawPage } from '@/engine/render/draw-page';
import { makeBook } from '../../support/make-book';
import { holdsText, pageTexts, readPdf } from '../../support/read-pdf';

const PASSWORD = 'secret12';
const showing = (words) => `BT /F1 12 Tf 20 50 Td (${words}) Tj ET`;
const stream = (content, entries = `/Length ${content.length}`) => `<<${entries}>>\nstream\n${content}\nendstream`;
const tree = (kids, count) =>
  `<</Type/Pages/Kids[${kids}]/Count ${count}/MediaBox[0 0 300 99]/Resources<</Font<</F1<</Subtype/Type1/BaseFont/Helvetica>>>>>>>>`;

const OBJECTS = {
  1: '<</Type/Catalog/Pages 2 0 R>>',
  2: tree('3 0 R 4 0 R', 2),
  3: '<</Type/Page/Parent 2 0 R/Contents 5 0 R>>',
  4: '<</Type/Page/Parent 2 0 R/Contents 6 0 R>>',
  5: stream(showing('One')),
  6: stream(showing('Two')),
  7: '<</Title(Lease)>>',
};

/** Adds a revision. A key is a number and perhaps a generation. Null frees an object, and a number is its offset. */
function revise(before, objects) {
  let [file, table] = [before, 'xref\n0 1\n0000000000 65535 f \n'];
  for (const [key, body] of Object.entries(objects)) {
    const [number, generation = '0'] = key.split(' ');
    const offset = typeof body === 'string' ? file.length : (body ?? 0);
    table += `${number} 1\n${String(offset).padStart(10, '0')} ${generation.padStart(5, '0')} ${body ? 'n' : 'f'} \n`;
    if (typeof body === 'string') file += `${number} ${generation} obj\n${body}\nendobj\n`;
  }
  const previous = before.match(/(\d+)\n%%EOF\n$/);
  return `${file}${table}trailer\n<</Size 10/Root 1 0 R/Info 7 0 R${previous ? `/Prev ${previous[1]}` : ''}>>\nstartxref\n${file.length}\n%%EOF\n`;
}

/** Adds `member` as object 4, within object stream 8. Each of `rows` is a kind and a place, stored as Acrobat does. */
function reviseWithStream(before, member, rows) {
  const packed = stream(`4 0 ${member}`, `/Type/ObjStm/N 1/First 4/Length ${member.length + 4}`);
  const file = `${before}8 0 obj\n${packed}\nendobj\n`;
  const listed = Object.entries({ ...rows, 8: [1, before.length], 9: [1, file.length] });
  const cells = listed.map(([, [kind, place]]) => [kind, place >> 8, place & 255, 0]);
  const predicted = cells.flatMap((row, at) => [
    2,
    ...row.map((cell, column) => cell - (cells[at - 1]?.[column] ?? 0)),
  ]);
  const table = deflateSync(Uint8Array.from(predicted)).toString('latin1');
  const entries = [
    `/Type/XRef/Size 10/Root 1 0 R/Info 7 0 R/Prev ${before.match(/(\d+)\n%%EOF\n$/)[1]}`,
    `/W[1 2 1]/Index[${listed.map(([number]) => `${number} 1`).join(' ')}]`,
    `/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns 4>>/Length ${table.length}`,
  ];
  return `${file}9 0 obj\n${stream(table, entries.join(''))}\nendobj\nstartxref\n${file.length}\n%%EOF\n`;
}

const NEW_PAGE = OBJECTS[3];
const written = (changes) => revise('%PDF-1.4\n', { ...OBJECTS, ...changes });
const bytesOf = (file) => new Uint8Array(Buffer.from(file, 'latin1'));
const CLEAN = written({});

async function resave(file) {
  const { doc } = await openPdf({ bytes: bytesOf(file) });
  return finishPdf({ doc, protection: { password: PASSWORD, permissionFlags: -4 } });
}

test.each([
  ['nothing unusual', CLEAN, 'One,Two'],
  ['a mail header before it', `Received: by gateway\r\n${CLEAN}`, 'One,Two'],
  ['an update', revise(CLEAN, { 6: stream(showing('New')) }), 'One,New'],
  ['an update that reuses a number', revise(CLEAN, { '6 1': stream(showing('New')) }), 'One,New'],
  [
    'an update that was undone',
    revise(revise(CLEAN, { 6: stream(showing('New')) }), { 6: CLEAN.indexOf('6 0 obj') }),
    'One,Two',
  ],
  ['an update that was never finished', `${CLEAN}6 0 obj\n${stream(showing('New'))}\nendobj\n`, 'One,Two'],
  [
    'a second update that was never finished',
    `${revise(CLEAN, { 5: stream(showing('New')) })}6 0 obj\n${stream(showing('Cut'))}\nendobj\n`,
    'New,Two',
  ],
  ['an update with a stream for its table', reviseWithStream(CLEAN, NEW_PAGE, { 4: [2, 8] }), 'One,One'],
  ['an update that does not list what it packs', reviseWithStream(CLEAN, NEW_PAGE, {}), 'One,Two'],
  ['a length that is too short', written({ 5: stream(showing('One stream'), '/Length 9') }), 'One stream,Two'],
  ['a length that is too long', written({ 5: stream(showing('One'), '/Length 9999') }), 'One,Two'],
  [
    'an indirect length, and the word endstream',
    written({ 5: stream(showing('endstream'), '/Length 8 0 R'), 8: `${showing('endstream').length}` }),
    'endstream,Two',
  ],
  ['its line ends converted', CLEAN.replaceAll('\n', '\r\n'), 'One,Two'],
  [
    'a Crypt filter',
    written({
      5: stream(showing('One'), `/Length ${showing('One').length}/Filter[/Crypt]/DecodeParms[<</Name/Identity>>]`),
    }),
    'One,Two',
  ],
  ['a count that is too high', written({ 2: tree('3 0 R 4 0 R', 3) }), 'One,Two,'],
  ['a page that is listed twice', written({ 2: tree('3 0 R 4 0 R 3 0 R', 3) }), 'One,Two,One'],
  ['a page that is missing', written({ 2: tree('3 0 R 9 0 R 4 0 R', 3) }), 'One,,Two'],
  ['a tree that holds itself', written({ 2: tree('3 0 R 4 0 R 2 0 R', 2) }), 'One,Two'],
  ['a tree that is its own parent', written({ 2: tree('3 0 R 4 0 R', '2/Parent 2 0 R') }), 'One,Two'],
])('a file with %s is saved as the viewer showed it', async (_, file, texts) => {
  const { bytes, facts } = await resave(file);
  expect(pageTexts(bytes, PASSWORD).join()).toBe(texts);
  expect(holdsText(bytes, '(Two)', PASSWORD)).toBe(texts.includes('Two'));
  expect(readPdf(bytes, PASSWORD).getMetaData('info:Title')).toBe('Lease');
  expect(facts.pageCount).toBe(await withPdfium({ bytes: bytesOf(file) }, (shown) => shown.pageCount));
});

const UNDERCOUNTED = written({ 2: tree('3 0 R 4 0 R', 1) });

test.each([
  ['the top of its tree', UNDERCOUNTED],
  ['every level', written({ 2: tree('8 0 R', 1), 8: '<</Type/Pages/Parent 2 0 R/Kids[3 0 R 4 0 R]/Count 1>>' })],
])('a file that counts too few pages at %s keeps them all', async (_, file) => {
  const { bytes, facts } = await resave(file);
  expect([pageTexts(bytes, PASSWORD).join(), facts.pageCount]).toEqual(['One,Two', 2]);
});

test('organizing keeps the pages that the viewer never showed', async () => {
  const { bytes } = await organizePdf({ source: { bytes: bytesOf(UNDERCOUNTED) }, order: [{ page: 1, turn: 90 }] });
  expect(pageTexts(bytes).join()).toBe('One,Two');
});

// Readers differ on an object that is freed while a page still refers to it.
test('a page whose content an update freed is saved as the viewer drew it', async () => {
  const file = revise(CLEAN, { '6 1': null });
  const drawn = (source) => withPdfium(source, (shown) => Buffer.from(drawPage(shown, 2, 150).data));
  const saved = await drawn({ bytes: (await resave(file)).bytes, password: PASSWORD });
  expect(saved.equals(await drawn({ bytes: bytesOf(file) }))).toBe(true);
});

test('names, strings and stream ends keep their exact bytes', async () => {
  const entries =
    '/Length 9 0 R/Lower/a#2fb/Hash/c#23ff/Spaced<41 42\n43>/Continued(d\\\r\ne)/Nested(f(g)h)/Escaped(i\\)j\\\\)';
  const { bytes } = await resave(
    written({ 1: '<</Type/Catalog/Pages 2 0 R/Odd 8 0 R>>', 8: stream('data\r', entries), 9: '5' }),
  );
  const odd = readPdf(bytes, PASSWORD).getTrailer().get('Root', 'Odd');
  expect([odd.get('Lower').asName(), odd.get('Hash').asName()]).toEqual(['a/b', 'c#ff']);
  expect([odd.get('Spaced').asString(), odd.get('Continued').asString()]).toEqual(['ABC', 'de']);
  expect([odd.get('Nested').asString(), odd.get('Escaped').asString()]).toEqual(['f(g)h', 'i)j\\']);
  expect(odd.readStream().asString()).toBe('data\r');
});

test('so do those within an object stream', async () => {
  const member = '8 0 <</Lower/a#2fb/Spaced<41 42>/Pair[7 0 7 0 R 7 %\n0 R]>>';
  const packed = stream(member, `/Type/ObjStm/N 1/First 4/Length ${member.length}`);
  const { doc } = await parsePdf(bytesOf(written({ 9: packed })), { isStrict: true });
  expect(doc.context.lookup(PDFRef.of(8)).values().join(' ')).toBe('/a#2Fb <4142> [ 7 0 7 0 R 7 0 R ]');
});

test('an encrypted file’s catalog can be read without the password, but not its strings', async () => {
  const { bytes } = await resave(written({ 1: '<</Type/Catalog/Pages 2 0 R/Lang(tr-TR)/URI<</Base(private)>>>>' }));
  const file = Buffer.from(bytes).toString('latin1');
  expect(file).toMatch(/1 0 obj\n<<\/Type \/Catalog/);
  expect(file).not.toMatch(/tr-TR|private/);
  const catalog = readPdf(bytes, PASSWORD).getTrailer().get('Root');
  expect([catalog.get('Lang').asString(), catalog.get('URI', 'Base').asString()]).toEqual(['tr-TR', 'private']);
});

test('PDF 2.0 stays 2.0 through a repair', async () => {
  const { bytes } = await resave(revise(CLEAN.replace('1.4', '2.0'), { 7: '<<>>' }));
  expect(Buffer.from(bytes).toString('latin1', 0, 8)).toBe('%PDF-2.0');
});

test.each([true, false])('an ordinary file needs no repair (object streams: %s)', async (useObjectStreams) => {
  expect((await parsePdf(await makeBook({ useObjectStreams }), { isStrict: true })).isPlain).toBe(true);
});

test.each([
  ['a table', revise(CLEAN, { 4: NEW_PAGE })],
  ['a stream', reviseWithStream(CLEAN, NEW_PAGE, { 4: [2, 8] })],
  ['a freed object', revise(CLEAN, { 4: NEW_PAGE, '6 1': null })],
  ['a reused number', revise(CLEAN, { 4: NEW_PAGE.replace('5 0', '6 1'), '6 1': stream(showing('New')) })],
])('nor does a sound update with %s', async (_, file) => {
  expect((await parsePdf(bytesOf(file), { isStrict: true })).isPlain).toBe(true);
});

test('a catalog that stands for its own pages is refused', async () => {
  await expect(resave(written({ 1: '<</Type/Catalog/Pages 1 0 R>>' }))).rejects.toMatchObject({ code: 'damagedPdf' });
});
