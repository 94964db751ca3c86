import type { Point, Quad, Size } from '@/domain/geometry';
import { FULL_FRAME, MIN_CONFIDENCE, type Detection } from '@/domain/scan';
import { decodeImage } from '../images/codecs';
import type { Pixels } from '../types';
import { shrink, withoutPrint, type Planes } from './planes';

interface Edge extends Point {
  degrees: number;
}

interface Line {
  cos: number;
  sin: number;
  distance: number;
  /** A running count of the edge points along the line. */
  support: Int32Array;
}

const WORK_SIZE = 480;
const REACH = 700;
const MIN_CONTRAST = 10;
const LINE_COUNT = 20;

function findEdges({ width, height, channels }: Planes): Edge[] {
  const edges: Edge[] = [];
  for (let y = 4; y < height - 4; y++) {
    for (let x = 4; x < width - 4; x++) {
      const i = y * width + x;
      let across = 0;
      let down = 0;
      for (const c of channels) {
        const falling = c[i + width + 1] - c[i - width - 1];
        const rising = c[i - width + 1] - c[i + width - 1];
        const dx = (2 * (c[i + 1] - c[i - 1]) + falling + rising) / 4;
        const dy = (2 * (c[i + width] - c[i - width]) + falling - rising) / 4;
        if (dx * dx + dy * dy > across * across + down * down) [across, down] = [dx, dy];
      }
      if (across * across + down * down < MIN_CONTRAST ** 2) continue;
      edges.push({ x, y, degrees: Math.round((Math.atan2(down, across) * 180) / Math.PI + 180) % 180 });
    }
  }
  return edges;
}

function findLines(allEdges: Edge[]): Line[] {
  const normals = Array.from({ length: 180 }, (_, d) => ({
    cos: Math.cos((d * Math.PI) / 180),
    sin: Math.sin((d * Math.PI) / 180),
  }));
  const votes = new Int32Array(180 * 2 * REACH);
  const vote = ({ x, y, degrees }: Edge, weight: number): void => {
    for (let d = degrees + 175; d <= degrees + 185; d++) {
      const { cos, sin } = normals[d % 180];
      votes[(d % 180) * 2 * REACH + Math.round(x * cos + y * sin) + REACH] += weight;
    }
  };
  let edges = allEdges;
  edges.forEach((edge) => vote(edge, 1));
  return Array.from({ length: LINE_COUNT }, () => {
    let peak = 0;
    for (let i = 0; i < votes.length; i++) if (votes[i] > votes[peak]) peak = i;
    const { cos, sin } = normals[Math.floor(peak / (2 * REACH))];
    const distance = (peak % (2 * REACH)) - REACH;
    const support = new Int32Array(2 * REACH);
    edges = edges.filter((edge) => {
      if (Math.abs(edge.x * cos + edge.y * sin - distance) > 3) return true;
      if (Math.abs(normals[edge.degrees].cos * cos + normals[edge.degrees].sin * sin) < 0.95) return true;
      support[Math.round(edge.y * cos - edge.x * sin) + REACH] = 1;
      vote(edge, -1);
      return false;
    });
    for (let i = 1; i < support.length; i++) support[i] += support[i - 1];
    return { cos, sin, distance, support };
  });
}

function cornerOf(a: Line, b: Line, { width, height }: Size): Point | undefined {
  const sine = a.cos * b.sin - a.sin * b.cos;
  const x = (a.distance * b.sin - b.distance * a.sin) / sine;
  const y = (b.distance * a.cos - a.distance * b.cos) / sine;
  return Math.abs(sine) > 0.7 && Math.abs(x / width - 0.5) < 0.6 && Math.abs(y / height - 0.5) < 0.6
    ? { x, y }
    : undefined;
}

function clockwiseFromTopLeft(points: Point[]): Point[] {
  const centre = { x: (points[0].x + points[2].x) / 2, y: (points[0].y + points[2].y) / 2 };
  const bearing = ({ x, y }: Point): number => Math.atan2(y - centre.y, x - centre.x);
  return [...points].sort((a, b) => bearing(a) - bearing(b));
}

/** The document's corners, or the whole frame when none is found with confidence. */
export function detectInPixels(pixels: Pixels): Detection {
  const planes = withoutPrint(shrink(pixels, WORK_SIZE));
  const lines = findLines(findEdges(planes));
  const crossings = lines.map((a) => lines.map((b) => cornerOf(a, b, planes)));
  let best = { score: 0, confidence: 0, points: [] as Point[] };
  const consider = (sides: number[]): void => {
    const points = sides.flatMap((side, i) => crossings[side][sides[(i + 3) % 4]] ?? []);
    if (points.length < 4) return;
    let supported = 0;
    let length = 0;
    for (const [i, side] of sides.entries()) {
      const { cos, sin, support } = lines[side];
      const [from, to] = [points[i], points[(i + 1) % 4]].map(({ x, y }) => Math.round(y * cos - x * sin) + REACH);
      if (Math.abs(to - from) < 50) return;
      supported += Math.abs(support[to] - support[from]);
      length += Math.abs(to - from);
    }
    if (2 * supported - length > best.score)
      best = { score: 2 * supported - length, confidence: supported / length, points };
  };
  for (let a = 0; a < LINE_COUNT; a++) {
    for (let b = a + 1; b < LINE_COUNT; b++) {
      for (let c = a + 1; c < LINE_COUNT; c++) {
        if (!crossings[a][b] || !crossings[b][c]) continue;
        for (let d = b + 1; d < LINE_COUNT; d++) consider([a, b, c, d]);
      }
    }
  }
  if (best.confidence < MIN_CONFIDENCE) return { corners: FULL_FRAME, confidence: best.confidence };
  const corners = clockwiseFromTopLeft(best.points).map(({ x, y }) => ({
    x: (x + 0.5) / planes.width,
    y: (y + 0.5) / planes.height,
  }));
  return { corners: corners as Quad, confidence: best.confidence };
}

/** `image` is a JPEG or PNG file. `size` is the upright photo's, in pixels. */
export async function detectEdges({ image }: { image: Uint8Array }): Promise<Detection & { size: Size }> {
  const pixels = await decodeImage(image);
  return { ...detectInPixels(pixels), size: { width: pixels.width, height: pixels.height } };
}
