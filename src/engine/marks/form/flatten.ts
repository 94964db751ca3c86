import { PDFName, type PDFDict, type PDFDocument } from 'pdf-lib';
import { dictsAt, entriesAt, nameAt, setEntries } from '@/engine/pdf/objects';
import { appearanceOnPage, currentAppearance, isShown } from '../annotations';
import type { Drawing } from '../drawing';
import type { Painter } from '../painter';
import { acroFormOf, isWidget } from './widgets';

function drawingsOf(widget: PDFDict, acroForm: PDFDict | undefined): Drawing[] {
  const appearance = isShown(widget) ? currentAppearance(widget) : undefined;
  // An appearance may rely on the form's fonts, which go with the form.
  const formResources = acroForm?.get(PDFName.of('DR'));
  if (formResources && !appearance?.dict.has(PDFName.Resources)) appearance?.dict.set(PDFName.Resources, formResources);
  return appearanceOnPage(widget, appearance);
}

/** Some writers give a widget its page for a parent. */
function isField(dict: PDFDict): boolean {
  return !['Page', 'Pages', 'Catalog'].includes(nameAt(dict, 'Type') ?? '');
}

/** Tags and actions may still point at a field, and would keep its value in the file. */
function emptyFields(starts: PDFDict[]): void {
  const fields = new Set(starts.filter(isField));
  for (const field of fields) {
    const relatives = [...dictsAt(field, 'Parent'), ...dictsAt(field, 'Kids')];
    relatives.filter(isField).forEach((relative) => fields.add(relative));
    field.keys().forEach((key) => field.delete(key));
  }
}

/** Makes what each field shows a part of its page, and removes the fields with all that they held. */
export function flattenForm(doc: PDFDocument, paint: Painter): void {
  const { context, catalog } = doc;
  const acroForm = acroFormOf(doc);
  const widgets = doc.getPages().flatMap(({ node: page }) => {
    const own = dictsAt(page, 'Annots').filter(isWidget);
    if (own.length === 0) return [];
    paint(
      page,
      own.flatMap((widget) => drawingsOf(widget, acroForm)),
    );
    setEntries(page, { Annots: entriesAt(page, 'Annots').filter((entry) => !isWidget(context.lookup(entry))) });
    return own;
  });
  emptyFields([...widgets, ...dictsAt(acroForm, 'Fields')]);
  catalog.delete(PDFName.of('AcroForm'));
}
