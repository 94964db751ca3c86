import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { FIXED, PALETTES } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { LAYOUT_FONT_SIZE, type Outline } from '@/domain/lettering';
import type { Own, SkiaKit } from './kit';

const INK = { color: PALETTES.light.danger, opacity: 0.5 };
/** Keeps the letters in sight on a dark or red card. */
const HALO = { color: FIXED.paper, opacity: 0.22, stroke: 0.09 * LAYOUT_FONT_SIZE };
const RIM = { color: PALETTES.light.frame, opacity: 1, stroke: 3 };

const SLANT_DEGREES = -14;
/** Shares of the card's width. */
const LINE = { maxLength: 0.9, maxFontSize: 0.075, spacing: 0.15 };

function paintOf(kit: SkiaKit, look: { color: string; opacity: number; stroke?: number }): SkPaint {
  'worklet';
  const paint = kit.Skia.Paint();
  paint.setColor(kit.Skia.Color(look.color));
  paint.setAlphaf(look.opacity);
  paint.setStyle(look.stroke ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
  paint.setStrokeWidth(look.stroke ?? 0);
  return paint;
}

/** Whitens the table that shows beyond the round corners, and rims the card so that a white one stands out. */
export function trimCard(kit: SkiaKit, own: Own, canvas: SkCanvas, size: Size, radius: number): void {
  'worklet';
  const outline = { rect: { x: 0, y: 0, ...size }, rx: radius, ry: radius };
  canvas.drawRRect(outline, own(paintOf(kit, RIM)));
  canvas.save();
  canvas.clipRRect(outline, kit.ClipOp.Difference, true);
  canvas.drawColor(kit.Skia.Color(FIXED.paper));
  canvas.restore();
}

/** The lines are spread over the card, so that no crop leaves a useful part of it clean. */
export function writeAcrossCard(kit: SkiaKit, own: Own, canvas: SkCanvas, size: Size, lines: Outline[]): void {
  'worklet';
  const [halo, ink] = [own(paintOf(kit, HALO)), own(paintOf(kit, INK))];
  // The card's own print stays dark under the letters.
  ink.setBlendMode(kit.BlendMode.Multiply);
  lines.forEach((line, index) => {
    const path = own(kit.Skia.Path.MakeFromSVGString(line.path));
    const scale = size.width * Math.min(LINE.maxFontSize / LAYOUT_FONT_SIZE, LINE.maxLength / line.width);
    canvas.save();
    canvas.translate(size.width / 2, size.height / 2 + (index - (lines.length - 1) / 2) * LINE.spacing * size.width);
    canvas.rotate(SLANT_DEGREES, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-line.width / 2, -line.height / 2);
    canvas.drawPath(path, halo);
    canvas.drawPath(path, ink);
    canvas.restore();
  });
}
