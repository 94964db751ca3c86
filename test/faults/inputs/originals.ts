import { deflateSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { PDFName } from 'pdf-lib';
import { makeBook } from '../../support/make-book';
import { makeForm } from '../../support/make-form';
import { makeExif, makeJpeg, makePng, withExif } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:pdf="http://ns.adobe.com/pdf/1.3/"><pdf:Keywords>Secret</pdf:Keywords></rdf:Description>
</rdf:RDF></x:xmpmeta>`;

const LETTER = 'Dear tenant,\r\n\tThe rent is 1.250 € from März.\n\nСпасибо, teşekkürler.\fPage two\n'.repeat(4);

const grain = (x, y) => [x * 9973, y * 7919, x * y * 104_729].map((value) => value % 256);

function makeImages() {
  return {
    photo: withExif(makeJpeg({ width: 160, height: 120, colorAt: grain }), { orientation: 6, hasGps: true }),
    'grey JPEG': makeJpeg({ channels: 1 }),
    'CMYK JPEG': makeJpeg({ channels: 4 }),
    'tagged PNG': makePng({
      chunks: {
        iCCP: Buffer.concat([Buffer.from('p\0\0'), deflateSync('profile')]),
        eXIf: makeExif({ orientation: 3 }),
      },
    }),
    'clear PNG': makePng({ colorType: 6, samplesAt: (x, y) => [...grain(x, y), x * 255] }),
    'palette PNG': makePng({ colorType: 3, chunks: { PLTE: [0, 0, 0, 200, 9, 9] }, samplesAt: (x) => [Math.round(x)] }),
  };
}

function makeReport(images) {
  async function change(doc, font) {
    const [first, second] = doc.getPages();
    first.drawText('Secret account 4929.\nIt is due on Friday.', { x: 20, y: 60, size: 10, font });
    first.drawImage(await doc.embedJpg(new Uint8Array(images.photo)), { x: 20, y: 80, width: 40, height: 30 });
    first.setCropBox(5, 5, 190, 230);
    second.drawImage(await doc.embedPng(images['clear PNG']), { x: 20, y: 20, width: 24, height: 16 });
    doc.catalog.set(PDFName.of('Metadata'), doc.context.register(doc.context.stream(XMP)));
    doc.setTitle('Secret report');
    doc.addJavaScript('greeting', 'app.alert(1)');
    await doc.attach(Buffer.from('1,2'), 'ledger.csv');
  }
  return makePdf({ pages: 2, size: [200, 240], rotate: 90, change });
}

/** Sound files of each kind, by name. */
export async function makeOriginals() {
  const image = makeImages();
  const pdf = {
    book: await makeBook({ pages: 2 }),
    form: await makeForm((doc) => doc.getPage(0).setMediaBox(50, 310, 220, 460)),
    report: await makeReport(image),
  };
  const text = {
    'UTF-8': Buffer.from(LETTER),
    'UTF-16': Buffer.from(`\ufeff${LETTER}`, 'utf16le'),
    ASCII: Buffer.from(LETTER.replace(/[^\0-~]/g, '')),
  };
  const archived = { 'Documents/Form.pdf': pdf.form, 'Signatures/Signature.png': image['palette PNG'] };
  return { pdf, image, text, zip: { archive: zipSync(archived, { mtime: '2020-01-01T12:00' }) } };
}
