import fc from 'fast-check';
import { expect, test } from 'vitest';
import { previewText, textToPdf } from '@/engine/convert/operations';
import { pagePixels, pageTexts, readPdf } from '../../support/read-pdf';

const SENTENCES = [
  'The quick brown fox (a pet) -> fifty\\fifty',
  'Pijamalı hasta yağız şoföre çabucak güvendi İĞŞ',
  'Zwölf Boxkämpfer jagen über den großen Deich',
  'Voix ambiguë d’un cœur qui préfère « les kiwis »',
  'Però è già più là, perché sì',
  '¿El pingüino añoró su jamón? ¡Sí!',
  'À noite, vovô vê o ímã e põe açúcar',
  'Съешь же ещё этих мягких французских булок № 5',
];

const typeset = (source, options) => textToPdf({ source, pageSize: 'a4', fontSize: 12, ...options });
const pdfOf = async (source, options) => (await typeset(source, options)).pdf.bytes;
const unspaced = (text) => text.replace(/\s/g, '');

function lettersOf(bytes, page = 1) {
  const letters = [];
  const onChar = (letter, _origin, _font, _size, quad) =>
    letter.trim() && letters.push({ letter, left: quad[0], top: quad[1], right: quad[6], bottom: quad[7] });
  readPdf(bytes)
    .loadPage(page - 1)
    .toStructuredText()
    .walk({ onChar });
  return letters;
}

test('all eight languages extract as typed, and every letter is drawn', async () => {
  const pdf = await pdfOf(SENTENCES.join('\n'));
  expect(pageTexts(pdf)[0].split(/\n+/)).toEqual(SENTENCES);
  const { width, data } = pagePixels(pdf, 1, { dpi: 288 });
  const hasInk = ({ left, top, right, bottom }) => {
    for (let y = Math.ceil(top * 4); y < bottom * 4; y++) {
      if (data.subarray(3 * (y * width + Math.ceil(left * 4)), 3 * (y * width + Math.floor(right * 4))).includes(0))
        return true;
    }
    return false;
  };
  expect(lettersOf(pdf).filter((letter) => !hasInk(letter))).toEqual([]);
});

const CLEAN = 'Größe: ığüş\n\n        ещё один\nlast';

test.each([
  ['CR LF', Buffer.from(CLEAN.replaceAll('\n', '\r\n'))],
  ['CR', Buffer.from(CLEAN.replaceAll('\n', '\r'))],
  ['CR CR LF', Buffer.from(CLEAN.replaceAll('\n', '\r\r\n'))],
  ['Unicode line ends', Buffer.from(CLEAN.replace('\n', '\u2028').replace('\n', '\u0085').replace('\n', '\u2029'))],
  ['a tab', Buffer.from(CLEAN.replace(/ {8}/, '\t'))],
  ['marks at its start and within', Buffer.from(`\ufeff${CLEAN.replace('last', '\ufefflast')}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
  ['decomposed accents', Buffer.from(CLEAN.normalize('NFD'))],
  ['trailing spaces and lines', Buffer.from(CLEAN.replaceAll('\n', `${' '.repeat(300)}\n`) + '\n'.repeat(99))],
  ['terminal colours', Buffer.from(`\x1b[1;32m${CLEAN}\x1b[0m`)],
  ['a stray NUL and padding', Buffer.from(`${CLEAN.replace(':', '\0:')}\0\0\0\0`)],
  ['a DOS end-of-file mark', Buffer.from(`${CLEAN}\r\n\x1a`)],
])('a file with %s looks like the clean one', async (_, bytes) => {
  const [got, want] = [await pdfOf(bytes), await pdfOf(CLEAN)];
  expect(pageTexts(got).map(unspaced)).toEqual([unspaced(CLEAN)]);
  expect(pagePixels(got).data.equals(pagePixels(want).data)).toBe(true);
});

test('any text keeps all of its letters, in order and within the margins', async () => {
  const piece = fc.constantFrom(
    ' ',
    ' ',
    '\t',
    '\n',
    '\f',
    'word',
    'Жук',
    'ış',
    '(',
    '\\',
    'W'.repeat(90),
    ' '.repeat(200),
  );
  const texts = fc.array(piece, { maxLength: 120, size: 'max' }).map((pieces) => `${pieces.join('')}end`);
  const property = fc.asyncProperty(texts, fc.integer({ min: 8, max: 24 }), async (text, fontSize) => {
    const { pdf } = await typeset(text, { fontSize, pageSize: 'letter' });
    const letters = Array.from({ length: pdf.facts.pageCount }, (_, index) => lettersOf(pdf.bytes, index + 1)).flat();
    expect(letters.map(({ letter }) => letter).join('')).toBe(unspaced(text));
    expect(letters.filter((box) => box.left < 56 || box.right > 556 || box.top < 50 || box.bottom > 740)).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test('lines break between words, and never at a no-break space', async () => {
  const lines = pageTexts(await pdfOf('costs 1\u00a0000 '.repeat(100)))[0].split(/\n+/);
  expect(lines.length).toBeGreaterThan(5);
  for (const line of lines) expect(line).toMatch(/^(costs|1).*(costs|000)$/);
});

test('tabs line columns up, and a form feed starts a page', async () => {
  const pdf = await pdfOf('i\tX\nMe\tX\n\f\fnext');
  const [first, second] = lettersOf(pdf).filter(({ letter }) => letter === 'X');
  expect(first.left).toBeCloseTo(second.left, 1);
  expect(pageTexts(pdf).map(unspaced)).toEqual(['iXMeX', 'next']);
});

test('characters that the font lacks are named once, and drawn as boxes', async () => {
  const { pdf, missing } = await typeset('a 契約 b 契 😀\ufe0f');
  expect(missing).toEqual(['契', '約', '😀']);
  expect(pageTexts(pdf.bytes)).toEqual(['a □□ b □ □']);
});

test.each([
  ['Windows-1252', Buffer.from('Größe', 'latin1'), { code: 'textEncoding', details: { encoding: 'UTF-8' } }],
  ['UTF-16 with no mark', Buffer.from('plain', 'utf16le'), { code: 'textEncoding' }],
  ['Russian UTF-16 with no mark', Buffer.from('договор', 'utf16le'), { code: 'textEncoding' }],
  ['cut UTF-16', Buffer.from('\ufeffab', 'utf16le').subarray(0, 5), { details: { encoding: 'UTF-16LE' } }],
  ['only spacing', Buffer.from('\ufeff \r\n\t'), { code: 'emptyText' }],
  ['over 10 MB', Buffer.alloc(10_000_001, 'a'), { code: 'fileTooLarge', details: { limit: 10 } }],
])('a file that is %s is refused, from its preview on', async (_, source, failure) => {
  await expect(previewText({ source })).rejects.toMatchObject(failure);
  await expect(typeset(source)).rejects.toMatchObject(failure);
});

test('text that would fill more than 5,000 pages is refused', async () => {
  await expect(typeset('a\n'.repeat(400_000))).rejects.toMatchObject({ code: 'tooManyPages' });
});
