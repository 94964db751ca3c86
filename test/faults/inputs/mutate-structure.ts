import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStreamWriter,
  PDFWriter,
} from 'pdf-lib';
import { mutateBytes } from './mutate-bytes';

const HUGE = ['0', '-1', '65536', '2147483647', '-2147483649', '9007199254740993', `1${'0'.repeat(40)}`, '0.0000001'];
const WRONG = [
  'null',
  'true',
  '7',
  '(text)',
  '<FEFFD800>',
  '/Name',
  '[]',
  '[null]',
  '[[0] /A (b)]',
  '<<>>',
  '9999 0 R',
];
const DEEP = `${'['.repeat(20_000)}${']'.repeat(20_000)}`;

const spelled = (text) => PDFInvalidObject.of(Buffer.from(text));

/** Every place in the file that holds a value. */
function slotsOf(context) {
  const slots = [];
  function visit(object, owner) {
    const holder = object instanceof PDFRawStream ? object.dict : object;
    const entries =
      holder instanceof PDFArray ? holder.asArray().entries() : holder instanceof PDFDict ? holder.entries() : [];
    for (const [key, value] of entries) {
      slots.push({ owner, value, set: (other) => holder.set(key, other) });
      visit(value, owner);
    }
  }
  for (const [ref, object] of context.enumerateIndirectObjects()) visit(object, ref);
  return slots;
}

const holding = (slots, type) => slots.filter(({ value }) => value instanceof type);

function changeStream({ context, random }, change) {
  const isDecodable = (stream) => stream instanceof PDFRawStream && !stream.dict.toString().includes('DCTDecode');
  const [ref, stream] = random.pick(context.enumerateIndirectObjects().filter(([, object]) => isDecodable(object)));
  const changed = context.flateStream(change(Buffer.from(decodePDFRawStream(stream).decode())));
  for (const [key, value] of changed.dict.entries()) stream.dict.set(key, value);
  context.assign(ref, PDFRawStream.of(stream.dict, changed.contents));
}

export const STRUCTURE_EDITS = {
  'wrong types': ({ slots, random }) =>
    random.pick(slots).set(spelled(random.chance(0.02) ? DEEP : random.pick(WRONG))),
  'huge numbers': ({ slots, random }) => random.pick(holding(slots, PDFNumber)).set(spelled(random.pick(HUGE))),
  'crossed references': ({ slots, random }) => random.pick(holding(slots, PDFRef)).set(random.pick(slots).owner),
  cycles({ context, slots, random }) {
    const { owner, value, set } = random.pick(holding(slots, PDFRef));
    const referrers = slots.filter((slot) => slot.value === owner).map((slot) => slot.owner);
    if (random.chance(0.1)) context.assign(value, value);
    else set(random.pick([owner, ...referrers]));
  },
  'damaged streams': (file) => changeStream(file, (bytes) => mutateBytes(bytes, file.random)),
  'huge operands': ({ context, random }) =>
    changeStream({ context, random }, (bytes) =>
      bytes
        .toString('latin1')
        .replace(/(?<=\s)[\d.]+/g, (number) => (random.chance(0.15) ? random.pick(HUGE) : number)),
    ),
};

/** Still a well-formed file, with true cross-references. */
export async function mutateStructure(original, random, edit) {
  const { context } = await PDFDocument.load(original, { updateMetadata: false });
  const slots = slotsOf(context);
  for (let count = random.pick([1, 3, 8, 20]); count > 0; count--) edit({ context, slots, random });
  return (random.chance(0.3) ? PDFStreamWriter : PDFWriter).forContext(context, Infinity).serializeToBuffer();
}
