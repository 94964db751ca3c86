import type { PDFDict, PDFRef } from 'pdf-lib';
import { dictAt, dictsAt, keyOf, setEntries } from '../pdf/objects';
import { withRelatives } from '../pdf/relatives';
import type { Excerpt } from './excerpt';
import { oncePerSource } from './source';

/** A story that runs through boxes, called beads, on several pages. */
export interface Article {
  thread: PDFDict;
  beads: PDFDict[];
}

const BEAD_LINKS = ['T', 'N', 'V'].map(keyOf);

function beadsOf(thread: PDFDict): PDFDict[] {
  return withRelatives(dictsAt(thread, 'F'), (bead) => [dictAt(bead, 'N')]);
}

const threadsByPage = oncePerSource(({ doc, pages }) => {
  const byPage = new Map<unknown, PDFDict[]>(pages.map((page) => [page, []]));
  for (const thread of dictsAt(doc.catalog, 'Threads')) {
    for (const bead of beadsOf(thread)) byPage.get(dictAt(bead, 'P'))?.push(thread);
  }
  return byPage;
});

export function admitArticles(excerpt: Excerpt): Article[] {
  const threads = new Set(excerpt.pages.flatMap((page) => threadsByPage(excerpt.source).get(page) ?? []));
  return [...threads].map((thread) => {
    const beads = beadsOf(thread).filter((bead) => excerpt.placeOf(dictAt(bead, 'P')));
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
