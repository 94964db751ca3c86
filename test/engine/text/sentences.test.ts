import { expect, test } from 'vitest';
import { guessLanguage } from '@/engine/text/language';
import { splitIntoSentences } from '@/engine/text/script';
import { MAX_SENTENCE_LENGTH, splitSentences } from '@/engine/text/sentences';

test.each([
  ['en', 'Dr. J. R. Hale paid $3.50, e.g. Monday’s fare in Fig. 2.', 'He said no.', 'It is art.', 'It ended in 2019.'],
  ['tr', 'Prof. Dr. Ayşe Demir, 2. Dünya Savaşı için 1.250,5 TL verdi.', 'Atatürk Cad. No. 5 adresine bkz. Ek A7.'],
  [
    'de',
    'Am 3. Oktober zahlt Hr. Weber z. B. Miete bzw. Pacht nach Abs. 2.',
    'Das sind ca. 1.200,50 Euro inkl. Strom.',
  ],
  ['fr', 'M. Dupont et Mme. Leroy paient 3,5 % (cf. Annexe, art. 12).', 'Il a dit : « Tout est là. »'],
  ['it', 'Il Sig. Rossi e l’Avv. Bianchi leggono pag. 12 dell’art. 3.', 'La Dott.ssa Neri paga 2.500 euro.'],
  ['es', 'El Sr. García y la Sra. Ruiz viven en EE. UU. desde hace 2,5 años.', '¿Leyó Ud. Marianela?'],
  ['pt', 'O Exmo. Sr. Silva mora na Av. Paulista, n. 10.', 'A Dra. Costa pagou R$ 1.000,00.'],
  ['ru', 'Проф. А. С. Иванов живёт в г. Москве, на ул. Ленина, т. е. Рядом.', 'См. рис. 3 и табл. 2.5 ниже.'],
])('abbreviations and decimals end no sentence in %s', (language, ...sentences) => {
  expect(splitSentences([...sentences, 'End.'].join(' '), language)).toEqual([...sentences, 'End.']);
});

test.each(['word '.repeat(2000), 'x'.repeat(5000)])(
  'text without full stops is cut to length, and none is lost',
  (text) => {
    const sentences = splitSentences(text, 'en');
    expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
    expect(sentences.join(text.includes(' ') ? ' ' : '')).toBe(text.trim());
  },
);

test('recognized text has its lines joined and its ligatures spelled out', async () => {
  expect(await splitIntoSentences({ text: 'Notice\r\n\r\nThe oﬃce of 20 m² is clo-\r\nsed. Call ﬁrst.' })).toEqual([
    { text: 'Notice', startsParagraph: true },
    { text: 'The office of 20 m² is closed.', startsParagraph: true },
    { text: 'Call first.', startsParagraph: false },
  ]);
});

test.each([
  ['en', 'The rent is due on the first of the month, and is paid to the owner.'],
  ['tr', 'Bu sözleşme bir yıl için geçerlidir ve kiracı ile ev sahibi arasında yapılmıştır.'],
  ['de', 'Die Miete ist am ersten Werktag fällig und wird von der Bank eingezogen.'],
  ['fr', 'Les parties conviennent des termes du bail pour une durée de trois ans.'],
  ['it', 'Il canone di locazione è dovuto per tutta la durata della locazione.'],
  ['es', 'El inquilino paga los gastos y las reparaciones de su vivienda.'],
  ['pt', 'O inquilino não pode fazer obras em casa sem um acordo com os donos.'],
  ['ru', 'Арендатор платит в срок и не передаёт квартиру по договору другим лицам.'],
  [null, 'Invoice 2041, total 99.00'],
])('guesses the language %s', (language, text) => {
  expect(guessLanguage(text)).toBe(language);
});
