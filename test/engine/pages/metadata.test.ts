import { PDFName } from 'pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { NO_METADATA } from '@/domain/document';
import { readMetadata, writeMetadata } from '@/engine/pages/metadata';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { holdsText, pageTexts } from '../../support/read-pdf';

const XMP = `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:p="http://ns.adobe.com/pdf/1.3/" p:Keywords="Stale one; Stale two" p:Author="Stale alias">
<p:Producer>Typesetter</p:Producer></rdf:Description>
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">Stale title</rdf:li><rdf:li xml:lang="de">Stale Titel</rdf:li></rdf:Alt></dc:title>
<dc:creator><rdf:Seq><rdf:li>Stale A</rdf:li><rdf:li>Stale B</rdf:li></rdf:Seq></dc:creator>
<dc:subject><rdf:Bag><rdf:li>Stale one</rdf:li></rdf:Bag></dc:subject>
</rdf:Description></rdf:RDF></x:xmpmeta>
<?xpacket end="w"?>\0`;

function withXmp(packet, title) {
  return makePdf({
    change(doc) {
      if (title) doc.setTitle(title);
      doc.catalog.set(PDFName.of('Metadata'), doc.context.register(doc.context.flateStream(new Uint8Array(packet))));
    },
  });
}

test.each(['Şirket İçi ığ', 'Договор <A&B> ]]>', '1) Größe \\ (été', 'Año, coração, più 📄'])(
  'Info and XMP agree on %s',
  async (words) => {
    const source = { bytes: await withXmp(Buffer.from(XMP), 'Stale info') };
    const { bytes, facts } = await writeMetadata({
      source,
      title: words,
      author: words,
      keywords: ['ключ', 'two words'],
    });
    const { info, metadata } = await (await getDocument({ data: bytes.slice() }).promise).getMetadata();
    expect([info.Title, info.Author, info.Keywords]).toEqual([words, words, 'ключ, two words']);
    expect(['dc:title', 'dc:creator', 'dc:subject', 'pdf:keywords'].map((name) => metadata.get(name))).toEqual([
      words,
      [words],
      ['ключ', 'two words'],
      'ключ, two words',
    ]);
    expect(facts.title).toBe(words);
    expect([holdsText(bytes, 'Stale'), holdsText(bytes, 'Typesetter')]).toEqual([false, true]);
  },
);

test.each([
  ['UTF-8', Buffer.from(XMP)],
  ['UTF-16', Buffer.from(`\ufeff${XMP}`, 'utf16le')],
  ['broken XML', Buffer.from(XMP.replace('</dc:title>', ''))],
])('cleared values are gone from Info and from XMP in %s', async (_, packet) => {
  const { bytes } = await writeMetadata({ source: { bytes: await withXmp(packet, 'Stale info') }, ...NO_METADATA });
  expect(holdsText(bytes, 'Stale')).toBe(false);
  expect(pageTexts(bytes)).toEqual(['Page 1']);
});

test('a protected file’s values are read from Info first, and then from XMP', async () => {
  const bytes = encryptPdf(await withXmp(Buffer.from(XMP), 'From Info'), { password: 'secret12' });
  expect(await readMetadata({ source: { bytes, password: 'secret12' } })).toEqual({
    title: 'From Info',
    author: 'Stale A, Stale B',
    keywords: ['Stale one', 'Stale two'],
  });
});

test('characters that XML cannot hold become spaces', async () => {
  const { facts } = await writeMetadata({ source: { bytes: await makePdf() }, ...NO_METADATA, title: 'a\0b\ud800' });
  expect(facts.title).toBe('a b');
});
