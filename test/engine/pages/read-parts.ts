import { readPdf } from '../../support/read-pdf';

export const itemsOf = (array) => Array.from({ length: array.length }, (_, index) => array.get(index));

export const catalogOf = (bytes) => readPdf(bytes).getTrailer().get('Root');

export function perPage(bytes, read) {
  const pdf = readPdf(bytes);
  return Array.from({ length: pdf.countPages() }, (_, index) => read(pdf.loadPage(index), pdf));
}

/** For each page, the pages that it links to. */
export const linksOf = (bytes) =>
  perPage(bytes, (page, pdf) => page.getLinks().map((link) => pdf.resolveLink(link) + 1));

export const valuesOf = (bytes) =>
  Object.fromEntries(
    perPage(bytes, (page) => page.getWidgets().map((each) => [each.getName(), each.getValue()])).flat(),
  );

export function bookmarksOf(bytes) {
  const describe = (items, indent) =>
    (items ?? []).flatMap(({ title, page, down }) => [
      `${indent}${title} ${page + 1}`,
      ...describe(down, `${indent}-`),
    ]);
  return describe(readPdf(bytes).loadOutline(), '');
}
