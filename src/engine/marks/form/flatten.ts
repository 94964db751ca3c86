import { PDFName, type PDFDict, type PDFDocument } from 'pdf-lib';
import { acroFormOf, isWidget, mayBeField } from '@/engine/pdf/fields';
import { dictsAt, entriesAt, keyOf, setEntries } from '@/engine/pdf/objects';
import { withRelatives } from '@/engine/pdf/relatives';
import { appearanceOnPage, currentAppearance, isShown } from '../annotations';
import type { Drawing } from '../drawing';
import type { Painter } from '../painter';

function drawingsOf(widget: PDFDict, acroForm: PDFDict | undefined): Drawing[] {
  const appearance = isShown(widget) ? currentAppearance(widget) : undefined;
  // An appearance may rely on the form's fonts, which go with the form.
  const formResources = acroForm?.get(keyOf('DR'));
  if (formResources && !appearance?.dict.has(PDFName.Resources)) appearance?.dict.set(PDFName.Resources, formResources);
  return appearanceOnPage(widget, appearance);
}

/** Tags and actions may still point at a field, and would keep its value in the file. */
function emptyFields(starts: PDFDict[]): void {
  const familyOf = (field: PDFDict): PDFDict[] =>
    [...dictsAt(field, 'Parent'), ...dictsAt(field, 'Kids')].filter(mayBeField);
  for (const field of withRelatives(starts.filter(mayBeField), familyOf))
    field.keys().forEach((key) => field.delete(key));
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
  catalog.delete(keyOf('AcroForm'));
}
