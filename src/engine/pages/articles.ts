import type { PDFDict, PDFRef } from 'pdf-lib';
import { dictAt, dictsAt, keyOf, setEntries } from '../pdf/objects';
import type { Excerpt } from './excerpt';

/** A story that runs through boxes, called beads, on several pages. */
export interface Article {
  thread: PDFDict;
  beads: PDFDict[];
}

const BEAD_LINKS = ['T', 'N', 'V'].map(keyOf);

function beadsOf(thread: PDFDict): PDFDict[] {
  const beads = new Set(dictsAt(thread, 'F'));
  for (const bead of beads) beads.add(dictAt(bead, 'N') ?? bead);
  return [...beads];
}

export function admitArticles(excerpt: Excerpt): Article[] {
  return dictsAt(excerpt.source.doc.catalog, 'Threads').flatMap((thread) => {
    const beads = beadsOf(thread).filter((bead) => excerpt.placeOf(dictAt(bead, 'P')));
    if (beads.length === 0) return [];
    [thread, ...beads].forEach((part) => excerpt.admit(part));
    return { thread, beads };
  });
}

export function fillArticle(excerpt: Excerpt, { thread, beads }: Article): PDFRef {
  const ring = excerpt.placesOf(beads);
  const ref = excerpt.admit(thread);
  setEntries(excerpt.fill(thread, [keyOf('F')]), { F: ring[0] });
  beads.forEach((bead, index) =>
    setEntries(excerpt.fill(bead, BEAD_LINKS), { T: ref, N: ring[(index + 1) % ring.length], V: ring.at(index - 1) }),
  );
  return ref;
}
