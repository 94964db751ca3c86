import { PDFBool, PDFDict, PDFName, PDFStream, type PDFDocument, type PDFObject } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { once } from '@/domain/once';
import { TICK } from '@/domain/placement';
import { includesAscii } from '@/engine/pdf/bytes';
import { acroFormOf } from '@/engine/pdf/fields';
import { missingCharacters } from '@/engine/pdf/fonts';
import { dictAt, itemsAt, keyOf, rectAt, textAt, valueAt } from '@/engine/pdf/objects';
import { currentAppearance, isShown, normalAppearances, setNormalAppearances } from '../annotations';
import { decodeContent } from '../content';
import { openPen, requireLetters, tidy, type Pen } from '../lettering';
import { drawField } from './draw-field';
import { hasFlag, isOn, isToggle, OFF, onStateOf, optionsOf, textsOf, widgetsOf, type Widget } from './widgets';

interface DrawOptions {
  changed?: Set<Widget>;
  /** Fails for a value that was there before and cannot be drawn, since flattening would lose it. */
  mustDrawAll?: boolean;
}

const NEED_APPEARANCES = keyOf('NeedAppearances');

function shownText(widget: Widget): string {
  if (isToggle(widget)) return widget.kind === 'radio' ? '●' : TICK;
  if (widget.kind === 'button') return textAt(dictAt(widget.dict, 'MK'), 'CA');
  const options = optionsOf(widget);
  const text = textsOf(widget)
    .map((each) => options.find(({ value }) => value === each)?.label ?? each)
    .join('\n');
  return hasFlag(widget, 'password') ? '•'.repeat(text.length) : text;
}

function drawsLetters({ dict }: Widget): boolean {
  const appearance = currentAppearance(dict);
  const content = appearance && decodeContent(appearance);
  return Boolean(appearance) && ['Tj', 'TJ', 'Do'].some((operator) => !content || includesAscii(content, operator));
}

function ownAppearance({ dict }: Widget, state: PDFName): PDFObject | undefined {
  const states = normalAppearances(dict);
  return states instanceof PDFDict && valueAt(states, state) instanceof PDFStream ? states.get(state) : undefined;
}

/** Whether the file leaves it to each reader to draw this widget. */
function isLeftToReaders(doc: PDFDocument, widget: Widget): boolean {
  if (isToggle(widget)) return !ownAppearance(widget, onStateOf(widget)) || !ownAppearance(widget, OFF);
  const holdsText = widget.kind === 'text' || widget.kind === 'list';
  return !currentAppearance(widget.dict) || (holdsText && acroFormOf(doc)?.lookup(NEED_APPEARANCES) === PDFBool.True);
}

function redraw(pen: Pen, widget: Widget, rect: Rect, isRequired: boolean): void {
  const { dict } = widget;
  const text = tidy(shownText(widget));
  if (!isRequired && missingCharacters(pen.typeface, text).length > 0) return;
  requireLetters(pen.typeface, text);
  if (!isToggle(widget)) return setNormalAppearances(dict, drawField(pen, widget, rect, text));
  const on = onStateOf(widget);
  const states = dict.context.obj({ Off: ownAppearance(widget, OFF) ?? drawField(pen, widget, rect, '') });
  states.set(on, ownAppearance(widget, on) ?? drawField(pen, widget, rect, text));
  setNormalAppearances(dict, states);
}

/** Draws the changed widgets, and those that were left to readers, who would drop Turkish and Russian letters. */
export async function drawFields(
  doc: PDFDocument,
  widgets: Widget[],
  { changed, mustDrawAll = false }: DrawOptions,
): Promise<void> {
  const pen = once(() => openPen(doc, 'plain'));
  for (const widget of widgets) {
    const { dict, kind } = widget;
    if (isToggle(widget)) dict.set(keyOf('AS'), isOn(widget) ? onStateOf(widget) : OFF);
    const rect = rectAt(dict, 'Rect');
    const hasNewText = Boolean(changed?.has(widget)) && !isToggle(widget);
    if (!rect || !(hasNewText || (isShown(dict) && isLeftToReaders(doc, widget)))) continue;
    redraw(await pen(), widget, rect, hasNewText || (mustDrawAll && kind !== 'button' && !drawsLetters(widget)));
  }
  acroFormOf(doc)?.delete(NEED_APPEARANCES);
}

/** A background that readers paint by themselves would hide a watermark. One in an appearance can be drawn over. */
export async function settleTintedFields(doc: PDFDocument): Promise<void> {
  const widgets = acroFormOf(doc) ? widgetsOf(doc) : [];
  const isTinted = ({ dict }: Widget): boolean => itemsAt(dictAt(dict, 'MK'), 'BG').length > 0;
  if (!widgets.some((widget) => isTinted(widget) && isLeftToReaders(doc, widget))) return;
  const { typeface } = await openPen(doc, 'plain');
  const isDrawable = missingCharacters(typeface, tidy(widgets.map(shownText).join(''))).length === 0;
  if (isDrawable) await drawFields(doc, widgets, {});
}
