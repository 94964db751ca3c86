import { encryptPdf } from '../../support/make-pdf';
import { makeRandom } from '../../support/scenes/random';
import { mutateBytes, mutateChunk, mutateText } from './mutate-bytes';
import { mutateStructure, STRUCTURE_EDITS } from './mutate-structure';

const KINDS = ['pdf', 'image', 'pdf', 'text', 'pdf', 'pdf', 'image', 'pdf', 'pdf', 'pdf'];
const ZIP_EVERY = 25;

async function mutatePdf(original, random) {
  const how = random.pick([...Object.keys(STRUCTURE_EDITS), 'wrong types', 'bytes', 'encrypted bytes']);
  const bytes = await mutateStructure(original, random, STRUCTURE_EDITS[how] ?? (() => {}));
  if (how in STRUCTURE_EDITS) return { how, bytes };
  if (how === 'bytes') return { how, bytes: mutateBytes(bytes, random) };
  const lock = { password: random.pick(['', 'secret12']), method: random.pick(['rc4-128', 'aes-128', 'aes-256']) };
  return { how, bytes: mutateBytes(encryptPdf(bytes, lock), random), password: lock.password };
}

function mutate(kind, name, original, random) {
  if (kind === 'pdf') return mutatePdf(original, random);
  if (name.endsWith('PNG') && random.chance(0.7)) return { how: 'a chunk', bytes: mutateChunk(original, random) };
  if (name === 'UTF-8' && random.chance(0.8)) return { how: 'odd characters', bytes: mutateText(original, random) };
  return { how: 'bytes', bytes: mutateBytes(original, random) };
}

/** The seed chooses the file, and what is done to it. */
export async function makeMutation(originals, seed) {
  const random = makeRandom(seed);
  const kind = seed % ZIP_EVERY === 0 ? 'zip' : KINDS[seed % KINDS.length];
  const [name, original] = random.pick(Object.entries(originals[kind]));
  const { how, ...input } = await mutate(kind, name, original, random);
  return { kind, label: `${name}, ${how}`, input };
}
