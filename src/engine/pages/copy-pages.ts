import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';
import { dictAt, dictsAt, keyOf, nameAt, setEntries } from '../pdf/objects';
import { admitArticles, fillArticle } from './articles';
import type { Excerpt } from './excerpt';
import { admitFields, fillFields } from './fields';
import type { FormPart } from './forms';
import { admitTags } from './structure';

export interface CopiedPages extends FormPart {
  threads: PDFRef[];
}

const REBUILT = ['Parent', 'Kids', 'Annots', 'B'].map(keyOf);

/** A pop-up may repeat its comment's text, so it goes with a comment that was on a dropped page. */
function annotationsOn(pages: PDFDict[]): PDFDict[] {
  const listed = new Set(pages.flatMap((page) => dictsAt(page, 'Annots')));
  return [...listed].filter(
    (annotation) =>
      !nameAt(annotation, 'Type')?.startsWith('Page') &&
      (nameAt(annotation, 'Subtype') !== 'Popup' || listed.has(dictAt(annotation, PDFName.Parent) ?? annotation)),
  );
}

/** Everything is admitted before anything is copied, so that the references among them hold. */
export function copyPages(excerpt: Excerpt): CopiedPages {
  const annotations = annotationsOn(excerpt.pages);
  annotations.forEach((annotation) => excerpt.admit(annotation));
  const fields = admitFields(excerpt, annotations);
  const articles = admitArticles(excerpt);
  admitTags(excerpt);

  for (const page of excerpt.pages) {
    const kept = (key: string): PDFRef[] => excerpt.placesOf(dictsAt(page, key));
    const copy = excerpt.fill(page, REBUILT);
    const resources = copy.get(PDFName.Resources) ?? excerpt.context.obj({});
    setEntries(copy, { Annots: kept('Annots'), B: kept('B'), Resources: resources });
  }
  for (const annotation of annotations) if (!fields.has(annotation)) excerpt.fill(annotation);
  return {
    excerpt,
    roots: fillFields(excerpt, fields),
    threads: articles.map((article) => fillArticle(excerpt, article)),
  };
}
