import { PDFHexString, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { findPasswordProblem, ratePassword } from '@/domain/passwords';
import { inspectPdf } from '@/engine/pdf/inspect';
import { addProtection, removeProtection } from '@/engine/protect/protect';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { holdsText, pagePixels, pageTexts, readPdf } from '../../support/read-pdf';

const ALL = { print: true, copy: true, edit: true };
const protect = (bytes, password = 'secret12', allow = ALL) => addProtection({ source: { bytes }, password, allow });

test.each(['abcd', 'şifre-ÇĞİ', 'пароль для договора', 'x'.repeat(64), 'я'.repeat(63)])(
  'another reader opens the file with “%s”, and draws the same pixels',
  async (password) => {
    const plain = await makePdf({ pages: 2, rotate: 90 });
    const { bytes } = await protect(plain, password);
    expect(() => readPdf(bytes, 'wrong')).toThrow('password');
    expect(readPdf(bytes, password).getMetaData('encryption')).toBe('Standard V5 R6 256-bit AES');
    expect(pagePixels(bytes, 2, { password }).data.equals(pagePixels(plain, 2).data)).toBe(true);
  },
);

test('a password typed with a separate accent opens with the composed one', async () => {
  const { bytes } = await protect(await makePdf(), 'cafe\u0301 noir');
  expect(pageTexts(bytes, 'caf\u00e9 noir')).toEqual(['Page 1']);
  expect((await inspectPdf({ source: { bytes, password: 'cafe\u0301 noir' } })).pageCount).toBe(1);
});

test.each(Object.keys(ALL))(
  'forbidding %s forbids nothing else, and the password is not the owner’s',
  async (forbidden) => {
    const allow = { ...ALL, [forbidden]: false };
    const pdf = readPdf((await protect(await makePdf(), 'secret12', allow)).bytes, 'secret12');
    expect(Object.fromEntries(Object.keys(ALL).map((name) => [name, pdf.hasPermission(name)]))).toEqual(allow);
  },
);

test('streams of every length survive, and no text is left in the clear', async () => {
  const contents = Array.from({ length: 34 }, (_, length) => 'SECRET'.repeat(6).slice(0, length));
  const plain = await makePdf({
    change(doc) {
      doc.setTitle('SECRET title');
      const streams = contents.map((text) => doc.context.stream(text, { Note: PDFHexString.fromText('SECRET note') }));
      doc.catalog.set(PDFName.of('Extra'), doc.context.obj(streams.map((stream) => doc.context.register(stream))));
    },
  });
  const { bytes, facts } = await protect(plain);
  const extra = readPdf(bytes, 'secret12').getTrailer().get('Root', 'Extra');
  expect(contents.map((_, index) => extra.get(index).readStream().asString())).toEqual(contents);
  expect(holdsText(bytes, 'SECRET note', 'secret12')).toBe(true);
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/SECRET|S\0E\0C|005300450043/i);
  expect(facts).toMatchObject({ needsPassword: true, title: '' });
});

test.each(['rc4-40', 'rc4-128', 'aes-128', 'aes-256'])(
  '%s protection is removed only with its password',
  async (method) => {
    const bytes = encryptPdf(await makePdf({ change: (doc) => doc.setTitle('Lease') }), { password: 'open', method });
    await expect(removeProtection({ source: { bytes } })).rejects.toMatchObject({ code: 'passwordRequired' });
    await expect(removeProtection({ source: { bytes, password: 'shut' } })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
    const saved = await removeProtection({ source: { bytes, password: 'open' } });
    expect(pageTexts(saved.bytes)).toEqual(['Page 1']);
    expect(saved.facts).toMatchObject({ isEncrypted: false, title: 'Lease' });
  },
);

test.each([
  ['abc', 'tooShort'],
  ['ab\u00adc', 'tooShort'],
  ['x'.repeat(65), 'tooLong'],
  ['я'.repeat(64), 'tooManyBytes'],
  ['tab\there', 'forbiddenCharacter'],
])('the password %j is refused as %s', async (password, problem) => {
  expect(findPasswordProblem(password)).toBe(problem);
  await expect(protect(await makePdf(), password)).rejects.toMatchObject({ code: 'invalidPassword' });
});

test.each([
  ['secret12', 'weak'],
  ['abcdefghijklmnopqrstuvwx', 'weak'],
  ['ahahahahahahahahahahahah', 'weak'],
  ['Tr4ns-p0rt', 'fair'],
  ['maple harbour violin dusk', 'strong'],
])('“%s” is rated %s', (password, strength) => expect(ratePassword(password)).toBe(strength));
