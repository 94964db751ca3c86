import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { zlibSync } from 'fflate';
import { PDFHexString, PDFObjectParser, PDFRawStream } from 'pdf-lib';
import { itemsAt, keyOf, nameAt, setEntries } from '../pdf/objects';
import { decodeStream } from '../pdf/streams';
import { textOf } from '../pdf/strings';
import { editXmp, removeFromXmp } from '../pdf/xmp';
import type { Censor } from './censor';
import type { Inventory } from './inventory';

/** What a screen reader says in place of something on the page. */
const SPOKEN_TEXT = /(\/(?:Alt|ActualText|E)\s*)(<[\da-fA-F\s]*>|\((?:\\.|[^\\()]|\((?:\\.|[^\\()])*\))*\))/gs;

export function scrubXmp(censor: Censor, { doc, dicts }: Inventory): void {
  // Pages, images and fonts can have XMP of their own, which nothing needs.
  for (const dict of dicts) if (dict !== doc.catalog) dict.delete(keyOf('Metadata'));
  editXmp(doc, (xmp) => {
    removeFromXmp(xmp, ['xmp:Thumbnails', 'xmp:PageInfo']);
    for (const element of xmp.getElementsByTagName('*')) {
      const values = [...element.attributes].filter(({ name }) => !name.startsWith('xml'));
      const texts = [...element.childNodes].filter(({ nodeType }) => nodeType !== element.ELEMENT_NODE);
      for (const node of [...values, ...texts])
        node.textContent = censor.strike(node.textContent ?? '') ?? node.textContent;
    }
  });
}

/** Tags can also stand among a page's drawing instructions. */
export function scrubInlineTags(censor: Censor, { doc, streams }: Inventory): void {
  const { context } = doc;
  const contents = new Set(doc.getPages().flatMap(({ node }) => itemsAt(node, 'Contents')));
  for (const { ref, stream } of streams) {
    if (!contents.has(stream) && nameAt(stream.dict, 'Subtype') !== 'Form') continue;
    const before = latin1toString(decodeStream(stream));
    const after = before.replace(SPOKEN_TEXT, (entry, key: string, value: string) => {
      const clean = censor.strike(textOf(PDFObjectParser.forBytes(latin1fromString(value), context).parseObject()));
      return clean === null ? entry : key + PDFHexString.fromText(clean).toString();
    });
    if (after === before) continue;
    setEntries(stream.dict, { Filter: keyOf('FlateDecode'), DecodeParms: undefined });
    context.assign(ref, PDFRawStream.of(stream.dict, zlibSync(latin1fromString(after))));
  }
}
