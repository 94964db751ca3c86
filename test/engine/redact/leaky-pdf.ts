import * as mupdf from 'mupdf';
import { degrees, PDFHexString, PDFName, PDFString } from 'pdf-lib';
import { makePdf } from '../../support/make-pdf';

export const NUMBER = '4929 7731 5508';

const text = PDFHexString.fromText;

/** A JPEG whose EXIF block has a latitude. */
function photoWithLocation() {
  const pixmap = new mupdf.Pixmap(mupdf.ColorSpace.DeviceRGB, [0, 0, 16, 16], false);
  pixmap.clear(120);
  const jpeg = pixmap.asJPEG(80);
  const tiff = '4d4d002a00000008 0001 8825000400000001 0000001a 00000000 0001 0002000500000003 00000000 00000000';
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.replaceAll(' ', ''), 'hex')]);
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif, ...jpeg.subarray(2)]);
}

function addUnseenCopies(doc, [first, , third]) {
  const { context, catalog } = doc;
  const add = (entries) => context.register(context.obj(entries));
  const set = (dict, entries) => Object.entries(entries).forEach(([key, value]) => dict.set(PDFName.of(key), value));
  const Rect = [300, 300, 320, 320];
  const outlines = context.nextRef();
  const bookmark = add({ Title: text(`Account ${NUMBER}`), Parent: outlines, Dest: [first.ref, 'Fit'] });
  context.assign(outlines, context.obj({ Type: 'Outlines', First: bookmark, Last: bookmark, Count: 1 }));
  const tags = context.nextRef();
  const tag = (page, Alt) => add({ Type: 'StructElem', S: 'Figure', P: tags, Pg: page.ref, K: 0, Alt: text(Alt) });
  context.assign(
    tags,
    context.obj({ Type: 'StructTreeRoot', K: [tag(first, 'Salary chart'), tag(third, `Card ${NUMBER}`)] }),
  );
  const xmp = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:pdf="http://ns.adobe.com/pdf/1.3/" pdf:Producer="${NUMBER}"><pdf:Keywords>${NUMBER}</pdf:Keywords></rdf:Description></rdf:RDF>`;
  set(catalog, { Outlines: outlines, StructTreeRoot: tags, Metadata: context.register(context.stream(xmp)) });
  set(third.node, { Thumb: context.register(context.stream(NUMBER)) });
  set(doc.getForm().acroForm.dict, { XFA: context.register(context.stream(`<data>${NUMBER}</data>`)) });
  third.node.addAnnot(
    add({ Subtype: 'Text', Rect, F: 2, T: text('The clerk'), Contents: text(`Check ${NUMBER} again`) }),
  );
  third.node.addAnnot(
    add({
      Subtype: 'Link',
      Rect,
      A: { S: 'URI', URI: PDFString.of(`https://example.com/${encodeURIComponent(NUMBER)}`) },
    }),
  );
  third.node.addContentStream(context.register(context.stream(`/Span <</Alt (For (${NUMBER}))>> BDC EMC`)));
  doc.setTitle(`Statement ${NUMBER.replaceAll(' ', '-')}`);
  doc.addJavaScript('greeting', `app.alert("${NUMBER}")`);
  return doc.attach(Buffer.from(NUMBER), 'ledger.csv');
}

/** Page 1 shows the number whole and broken over lines, page 2 shows it in a field, and page 3 only carries it unseen. */
export function leakyPdf({ rotate = 0 } = {}) {
  return makePdf({
    pages: 3,
    // Or pdf-lib would drop the XFA.
    updateFieldAppearances: false,
    async change(doc, font) {
      const pages = doc.getPages();
      pages[0].drawText(`Account ${NUMBER} is open.\nPay into 49297731\n5508 by Friday.`, {
        x: 60,
        y: 600,
        size: 18,
        font,
      });
      pages[0].setRotation(degrees(rotate));
      pages[0].setCropBox(20, 40, 540, 760);
      const field = doc.getForm().createTextField('account');
      field.setText(NUMBER);
      field.addToPage(pages[1], { x: 60, y: 600, width: 200, height: 24 });
      const choice = doc.getForm().createCheckBox(`use ${NUMBER}`);
      choice.addToPage(pages[2], { x: 60, y: 400, width: 20, height: 20 });
      pages[2].drawImage(await doc.embedJpg(photoWithLocation()), { x: 60, y: 500 });
      await addUnseenCopies(doc, pages);
    },
  });
}
