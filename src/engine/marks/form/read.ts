import type { PDFDocument } from 'pdf-lib';
import { failingAs } from '@/domain/errors';
import type { Form, FormField } from '@/domain/form';
import { invert, mapRect } from '@/domain/matrix';
import { acroFormOf } from '@/engine/pdf/fields';
import { rectAt, textAt, valueAt } from '@/engine/pdf/objects';
import { openPdf } from '@/engine/pdf/open';
import { inherited } from '@/engine/pdf/relatives';
import { remember } from '@/engine/remember';
import { documentOf } from '@/engine/render/sessions';
import type { PdfSource } from '@/engine/types';
import { isShown } from '../annotations';
import { pageSpaceOf } from '../page-space';
import { hasFlag, isOn, isToggle, maxLengthOf, optionsOf, stateOf, textsOf, widgetsOf, type Widget } from './widgets';

/** A saved file must hold neither a password nor a path on the phone. */
const NOT_FILLED = ['readOnly', 'password', 'fileSelect'] as const;

function fieldOf(widget: Widget): FormField {
  const { name, kind, lineage } = widget;
  const isList = kind === 'list';
  const text = kind === 'text' ? textsOf(widget).join('').replace(/\r\n?/g, '\n') : '';
  const isSignedAlready = kind === 'signature' && inherited(valueAt, lineage, 'V') !== undefined;
  return {
    name,
    kind,
    label: inherited(textAt, lineage, 'TU').trim() || inherited(textAt, lineage, 'T').replace(/\[\d+\]$/, '') || name,
    value: isList ? textsOf(widget) : text,
    boxes: [],
    isReadOnly: kind === 'button' || isSignedAlready || NOT_FILLED.some((flag) => hasFlag(widget, flag)),
    isMultiline: hasFlag(widget, 'multiline'),
    maxLength: maxLengthOf(widget),
    options: isList ? optionsOf(widget) : [],
    takesSeveral: isList && hasFlag(widget, 'multiSelect'),
    takesOwnText: isList && hasFlag(widget, 'ownText'),
  };
}

export function formOf(doc: PDFDocument, widgets: Widget[]): Form {
  const fields = new Map<string, FormField>();
  for (const widget of widgets) {
    const { dict, page, name } = widget;
    const rect = rectAt(dict, 'Rect');
    if (!rect || !isShown(dict)) continue;
    const field = remember(fields, name, () => fieldOf(widget));
    const state = stateOf(widget);
    field.boxes.push({ page, state, ...mapRect(invert(pageSpaceOf(doc.getPage(page - 1).node).toPdf), rect) });
    if (isToggle(widget) && isOn(widget)) field.value = state.value;
  }
  const hasXfa = valueAt(acroFormOf(doc), 'XFA') !== undefined;
  return { fields: [...fields.values()], isXfaOnly: hasXfa && fields.size === 0 };
}

/** Answers from the open session, so that a document without a form is not parsed to learn that. */
export async function hasForm({ sessionId }: { sessionId: number }): Promise<boolean> {
  const { api, handle } = documentOf(sessionId);
  return api.FPDF_GetFormType(handle) !== 0;
}

export function readForm({ source }: { source: PdfSource }): Promise<Form> {
  return failingAs('damagedPdf', async () => {
    const { doc } = await openPdf(source);
    return formOf(doc, widgetsOf(doc));
  });
}
