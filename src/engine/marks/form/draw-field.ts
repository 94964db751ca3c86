import type { PDFRef } from 'pdf-lib';
import { clamp, toQuarterTurn, type Size } from '@/domain/geometry';
import { rotation } from '@/domain/matrix';
import { acroFormOf } from '@/engine/pdf/fields';
import { dictAt, numberAt, numbersAt, textAt } from '@/engine/pdf/objects';
import { inherited } from '@/engine/pdf/relatives';
import { currentAppearance } from '../annotations';
import { addXObject, operands } from '../drawing';
import { textWidth, type Pen } from '../lettering';
import { borderWidthOf, outlinedShape } from '../shapes';
import { layOutComb, layOutLine, layOutParagraphs, type FieldText, type TextBox } from './text-layout';
import { hasFlag, maxLengthOf, type Widget } from './widgets';

const FONT_SIZE = /\s([\d.]+)\s+Tf/;
const FILL_COLOR = /(?:^|\s)(?:(?:[\d.]+\s+){4}k|(?:[\d.]+\s+){3}rg|[\d.]+\s+g)\b/;

function combCellsOf(widget: Widget): number | undefined {
  return widget.kind === 'text' && hasFlag(widget, 'comb') ? maxLengthOf(widget) : undefined;
}

/** Some writers turn a field's appearance, and do not say so in its settings. */
function turnOfAppearance({ dict }: Widget): number {
  const [cos = 1, sin = 0] = numbersAt(currentAppearance(dict)?.dict, 'Matrix');
  return (Math.atan2(sin, cos) * 180) / Math.PI;
}

function layOut(widget: Widget, box: TextBox, text: string): FieldText {
  const hasLines = widget.kind === 'list' ? !hasFlag(widget, 'dropDown') : hasFlag(widget, 'multiline');
  if (hasLines) return layOutParagraphs(box, text);
  const line = text.replace(/\n/g, ' ');
  const cells = combCellsOf(widget);
  return cells ? layOutComb(box, line, cells) : layOutLine(box, line);
}

/** In the field's own size, colour and alignment. Its own font seldom holds more than Western letters. */
function textOperators(
  { typeface, font }: Pen,
  widget: Widget,
  frame: Size & { borderWidth: number },
  text: string,
): string {
  const defaults = [...widget.lineage, acroFormOf(font.doc)];
  const style = inherited(textAt, defaults, 'DA');
  const isTyped = widget.kind === 'text' || widget.kind === 'list';
  const box: TextBox = {
    ...frame,
    fontSize: Number(FONT_SIZE.exec(style)?.[1]) || 0,
    alignment: isTyped ? clamp((inherited(numberAt, defaults, 'Q') ?? 0) / 2, 0, 1) : 0.5,
    widthOf: (run) => textWidth(typeface, run),
  };
  const { fontSize, runs } = layOut(widget, box, text);
  return [
    `BT ${FILL_COLOR.exec(style)?.[0] ?? '0 g'} /Inter ${operands(fontSize)} Tf`,
    ...runs.map((run) => `1 0 0 1 ${operands(run.x, run.y)} Tm ${font.encodeText(run.text)} Tj`),
    'ET',
  ].join('\n');
}

/** A widget's whole appearance: its background, its border and `text`. */
export function drawField(pen: Pen, widget: Widget, { width, height }: Size, text: string): PDFRef {
  const { dict, kind } = widget;
  const look = dictAt(dict, 'MK');
  const turn = toQuarterTurn(numberAt(look, 'R') ?? turnOfAppearance(widget));
  const size = turn % 180 === 0 ? { width, height } : { width: height, height: width };
  const border = numbersAt(look, 'BC');
  const shape = outlinedShape(dict, size, {
    fill: numbersAt(look, 'BG'),
    border,
    isRound: kind === 'radio',
    cells: combCellsOf(widget),
  });
  const letters = text && textOperators(pen, widget, { ...size, borderWidth: borderWidthOf(dict, border) }, text);
  const entries = { Matrix: rotation(turn), Resources: { Font: text ? { Inter: pen.font.ref } : {} } };
  return addXObject(dict.context, `${shape}\n/Tx BMC q\n${letters}\nQ EMC`, { x: 0, y: 0, ...size }, entries);
}
