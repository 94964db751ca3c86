import { PDFNumber, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib';
import { dictAt, isDict, keyOf, numberAt, treeEntries } from '../pdf/objects';
import type { Excerpt } from './excerpt';
import { oncePerSource } from './source';

interface Label {
  /** Its prefix and kind of numerals. */
  style?: PDFDict;
  number: number;
}

const labelsOf = oncePerSource(({ doc, pages }) => {
  const entries = treeEntries(dictAt(doc.catalog, 'PageLabels'), 'Nums');
  const starts = new Map(entries.map(([key, style]) => [Number(key.toString()), doc.context.lookup(style)]));
  const labels = new Map<PDFDict, Label>();
  let label: Label | undefined;
  pages.forEach((page, index) => {
    const style = starts.get(index);
    label = isDict(style)
      ? { style, number: numberAt(style, 'St') ?? 1 }
      : label && { ...label, number: label.number + 1 };
    if (label) labels.set(page, label);
  });
  // Labels that only count the pages go on counting them.
  const onlyCounts = [...labels.values()].every(
    ({ style, number }, index) =>
      number === index + 1 && style?.get(keyOf('S')) === keyOf('D') && !style.has(keyOf('P')),
  );
  return onlyCounts ? new Map<PDFDict, Label>() : labels;
});

/** A page keeps its label, such as "iv" or "A-2". One that had none gets its new page number. */
export function joinLabels(context: PDFContext, pages: { excerpt: Excerpt; page: PDFDict }[]): PDFDict | undefined {
  const labels = pages.map(
    ({ excerpt, page }, index): Label => labelsOf(excerpt.source).get(page) ?? { number: index + 1 },
  );
  if (!labels.some(({ style }) => style)) return undefined;
  const runs = labels.flatMap(({ style, number }, index): PDFObject[] => {
    if (index > 0 && labels[index - 1].style === style && labels[index - 1].number === number - 1) return [];
    const run = style ? pages[index].excerpt.copyDict(style) : context.obj({ S: 'D' });
    run.set(keyOf('St'), PDFNumber.of(number));
    return [PDFNumber.of(index), run];
  });
  return context.obj({ Nums: runs });
}
