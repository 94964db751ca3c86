import { useImperativeHandle, useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { clamp } from '@/domain/geometry';
import type { SignaturePadProps } from '@/services/contracts/signature-pad';

interface Stroke {
  /** SVG path data. */
  path: string;
  color: string;
  thickness: number;
}

/** As on a phone's screen. */
const PIXELS_PER_POINT = 3;
const SURFACE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

function pointOf({ currentTarget, clientX, clientY }: PointerEvent): string {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return `${clamp(clientX - left, 0, width)} ${clamp(clientY - top, 0, height)}`;
}

function trimmedPng(strokes: Stroke[], { x, y, width, height }: DOMRect): string {
  const widest = Math.max(...strokes.map(({ thickness }) => thickness));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil((width + widest) * PIXELS_PER_POINT),
    height: Math.ceil((height + widest) * PIXELS_PER_POINT),
  });
  const surface = canvas.getContext('2d') as CanvasRenderingContext2D;
  surface.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  surface.translate(widest / 2 - x, widest / 2 - y);
  for (const { path, color, thickness } of strokes) {
    Object.assign(surface, { strokeStyle: color, lineWidth: thickness, lineCap: 'round', lineJoin: 'round' });
    surface.stroke(new Path2D(path));
  }
  return canvas.toDataURL('image/png');
}

/** The phone's pad is a WebView, which a browser lacks. */
export function SignaturePad({ controlRef, color, thickness, onStroke, onBlank, onPng }: SignaturePadProps): ReactNode {
  const surface = useRef<SVGSVGElement>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  useImperativeHandle(controlRef, () => ({
    undo: () => setStrokes(strokes.slice(0, -1)),
    clear: () => setStrokes([]),
    requestPng: () =>
      surface.current && strokes.length > 0 ? onPng(trimmedPng(strokes, surface.current.getBBox())) : onBlank(),
  }));

  function begin(event: PointerEvent): void {
    if (!event.isPrimary) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setStrokes([...strokes, { path: `M${pointOf(event)}h0.01`, color, thickness }]);
  }

  function extend(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId) || !event.isPrimary) return;
    const line = `L${pointOf(event)}`;
    setStrokes((all) =>
      all.map((stroke) => (stroke === all.at(-1) ? { ...stroke, path: stroke.path + line } : stroke)),
    );
  }

  return (
    <svg
      ref={surface}
      style={SURFACE}
      onPointerDown={begin}
      onPointerMove={extend}
      onLostPointerCapture={({ isPrimary }) => isPrimary && onStroke()}
    >
      <g fill="none" strokeLinecap="round" strokeLinejoin="round" pointerEvents="none">
        {strokes.map((stroke, index) => (
          <path key={index} d={stroke.path} stroke={stroke.color} strokeWidth={stroke.thickness} />
        ))}
      </g>
    </svg>
  );
}
