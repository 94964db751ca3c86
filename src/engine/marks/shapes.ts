import { componentsToColor, degrees, drawEllipse, drawLine, drawRectangle, type Color, type PDFDict } from 'pdf-lib';
import { clamp, type Size } from '@/domain/geometry';
import { dictAt, nameAt, numberAt, numbersAt } from '../pdf/objects';

interface ShapeLook {
  /** A colour's components, or none. */
  fill: number[];
  border: number[];
  isRound?: boolean;
  /** Lines in the border's colour divide the box into this many. */
  cells?: number;
}

const UNTURNED = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

function colorOf(components: number[]): Color | undefined {
  return componentsToColor(components.map((component) => clamp(component, 0, 1)));
}

export function borderWidthOf(annotation: PDFDict, border: number[]): number {
  const width = numberAt(dictAt(annotation, 'BS'), 'W') ?? numbersAt(annotation, 'Border')[2] ?? 1;
  return colorOf(border) ? width : 0;
}

/** The operators for an annotation's background and border. */
export function outlinedShape(
  annotation: PDFDict,
  { width, height }: Size,
  { fill, border, isRound, cells = 1 }: ShapeLook,
): string {
  const style = nameAt(dictAt(annotation, 'BS'), 'S');
  const thickness = borderWidthOf(annotation, border);
  const borderWidth = style === 'U' ? 0 : thickness;
  const paint = {
    ...UNTURNED,
    color: colorOf(fill),
    borderWidth,
    borderColor: borderWidth > 0 ? colorOf(border) : undefined,
    borderDashArray: style === 'D' ? [3] : [],
  };
  const inner = { width: width - borderWidth, height: height - borderWidth };
  const shape = isRound
    ? drawEllipse({ ...paint, x: width / 2, y: height / 2, xScale: inner.width / 2, yScale: inner.height / 2 })
    : drawRectangle({ ...paint, ...inner, x: borderWidth / 2, y: borderWidth / 2 });

  const dividers = Array.from({ length: Math.min(cells, width) - 1 }, (_, index) => ((index + 1) * width) / cells);
  const rules =
    style === 'U'
      ? [{ start: { x: 0, y: thickness / 2 }, end: { x: width, y: thickness / 2 } }]
      : dividers.map((x) => ({ start: { x, y: 0 }, end: { x, y: height } }));
  return [
    ...(paint.color || paint.borderColor ? shape : []),
    ...(thickness > 0 ? rules.flatMap((ends) => drawLine({ ...ends, thickness, color: colorOf(border) })) : []),
  ].join('\n');
}
