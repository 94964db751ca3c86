import type { Rect } from '@/domain/geometry';
import { Canvas, dim, grey, mix, type Colour } from './canvas';
import { anyColour, makeNoise, type Random } from './random';
import { pickSurface, SURFACES } from './surfaces';

interface Pen {
  canvas: Canvas;
  random: Random;
  ink: Colour;
  letterHeight: number;
}

type Block = (pen: Pen, area: Rect) => void;

const text: Block = ({ canvas, random, ink, letterHeight: size }, { x, y, width, height }) => {
  const leading = size * random.between(1.6, 2.4);
  for (let top = y; top + size <= y + height; top += leading) {
    const end = x + width * (random.chance(0.6) ? 1 : random.between(0.3, 1));
    for (let left = x; left + size < end; left += size * (random.chance(0.18) ? 1.5 : 0.8)) {
      canvas.box(left + random.pick([0, 0.4]) * size, top, size / 6, size, ink);
      canvas.box(left, top + random.pick([0, 0.4, 0.85]) * size, size * 0.6, size / 6, ink);
    }
  }
};

const outline: Block = ({ canvas, ink }, { x, y, width, height }) => {
  for (const top of [y, y + height]) canvas.box(x, top, width, 2, ink);
  for (const left of [x, x + width]) canvas.box(left, y, 2, height, ink);
};

const table: Block = (pen, area) => {
  const [rows, columns] = [Math.ceil(area.height / 50), pen.random.pick([1, 3, 4])];
  const [width, height] = [area.width / columns, area.height / rows];
  if (pen.random.chance(0.4)) pen.canvas.box(area.x, area.y, area.width, area.height, anyColour(pen.random, 185, 220));
  if (pen.random.chance(0.6)) pen.canvas.box(area.x, area.y, area.width, height, anyColour(pen.random, 20, 150));
  for (let cell = 0; cell < rows * columns; cell++) {
    const [x, y] = [area.x + (cell % columns) * width, area.y + Math.floor(cell / columns) * height];
    outline(pen, { x, y, width, height });
    text(pen, { x: x + 10, y: y + 12, width: width * 0.6, height: pen.letterHeight });
  }
};

const ruled: Block = (pen, { x, y, width, height }) => {
  const [spacing, colour, filled] = [
    pen.random.between(30, 55),
    grey(pen.random.between(90, 200)),
    pen.random.between(0.1, 0.7),
  ];
  for (let top = y; top + spacing <= y + height; top += spacing) {
    text(pen, { x, y: top + 10, width: width * filled, height: pen.letterHeight + 1 });
    pen.canvas.box(x, top + spacing, width, 2, colour);
  }
};

const picture: Block = ({ canvas, random }, { x, y, width, height }) => {
  const [noise, dark, light] = [makeNoise(random), anyColour(random, 10, 60), anyColour(random, 130, 210)];
  canvas.around(
    [
      { x, y },
      { x: x + width, y: y + height },
    ],
    0,
    (u, v) =>
      canvas.blend(u, v, mix(dark, light, 0.5 + 0.5 * Math.tanh(3 * noise(u / 90, v / 90) + noise(u / 15, v / 15)))),
  );
};

const portrait: Block = ({ canvas, random }, { x, y, width, height }) => {
  const at = (across: number, down: number) => ({ x: x + across * width, y: y + down * height });
  if (random.chance(0.6)) canvas.box(x, y, width, height, grey(random.between(150, 240)));
  canvas.rod(at(0.15, 0.88), at(0.85, 0.88), 0.15 * width, anyColour(random, 20, 120));
  canvas.rod(at(0.5, 0.35), at(0.5, 0.65), 0.38 * width, grey(random.between(20, 90)));
  canvas.rod(at(0.5, 0.4), at(0.5, 0.58), 0.24 * width, dim([205, 170, 150], random.between(0.6, 1)));
};

const blank: Block = () => {};

function page(random: Random, width: number, height: number, letterHeight: number, blocks: Block[]) {
  const canvas = new Canvas(width, height);
  canvas.box(0, 0, width, height, anyColour(random, random.chance(0.12) ? 165 : 232, 244));
  const pen = { canvas, random, letterHeight, ink: grey(random.between(15, 160)) };
  const margin = width * random.between(0.05, 0.13);
  for (let y = margin; y < height - margin - 60;) {
    const area = {
      x: margin,
      y,
      width: width - 2 * margin,
      height: Math.min(random.between(100, 420), height - margin - y),
    };
    if (y === margin) text(pen, { ...area, width: area.width * random.between(0.3, 1) });
    else random.pick(blocks)(pen, area);
    y += area.height + 25;
  }
  return canvas;
}

function card(random: Random) {
  const canvas = new Canvas(856, 540);
  const [noise, ...tints] = [makeNoise(random), anyColour(random, 190, 245), anyColour(random, 190, 245)];
  canvas.fill((x, y) => dim(mix(tints[0], tints[1], 0.5 + noise(x / 300, y / 300)), 1 + 0.04 * noise(x / 14, y / 14)));
  const pen = { canvas, random, letterHeight: random.between(12, 26), ink: grey(random.between(15, 120)) };
  if (random.chance(0.15)) {
    const magneticStripe = grey(random.between(20, 60));
    canvas.box(0, random.between(30, 55), 856, 120, magneticStripe);
    text(pen, { x: 40, y: 220, width: 776, height: 290 });
    return canvas;
  }
  if (random.chance(0.35)) canvas.box(0, 0, 856, random.between(80, 120), anyColour(random, 90, 230));
  if (random.chance(0.5)) canvas.box(25, 25, 150, 100, anyColour(random));
  text({ ...pen, letterHeight: 34 }, { x: 200, y: 30, width: 620, height: 40 });
  const isPortraitLeft = random.chance(0.7);
  portrait(pen, { x: isPortraitLeft ? 35 : 590, y: 150, width: 230, height: 290 });
  text(pen, { x: isPortraitLeft ? 300 : 40, y: 130, width: random.between(300, 510), height: 310 });
  text(pen, { x: 35, y: random.between(450, 490), width: 790, height: 40 });
  return canvas;
}

/** Each draws a document flat, in its true proportions. */
export const DOCUMENTS = {
  sheet: (random: Random) =>
    page(
      random,
      840,
      1188,
      random.between(7, 14),
      random.pick([
        [text, text, table, picture],
        [text, table, ruled, blank],
        [ruled, blank, blank],
        [text, blank, blank, blank],
      ]),
    ),
  receipt: (random: Random) => page(random, 400, 1000, random.between(9, 20), [text, text, text, blank]),
  card,
};

export function keyboard(random: Random) {
  const canvas = new Canvas(900, 380);
  const [body, key, legend] = random
    .pick([
      [15, 42, 220],
      [185, 232, 90],
    ])
    .map(grey);
  canvas.box(0, 0, 900, 380, body);
  for (let y = 12; y < 330; y += 60) {
    for (let x = random.between(10, 40); x < 840; x += 60) {
      canvas.box(x - 1, y - 1, 53, 54, dim(body, 0.5));
      canvas.box(x, y, 50, 50, key);
      text({ canvas, random, ink: legend, letterHeight: 12 }, { x: x + 10, y: y + 10, width: 22, height: 13 });
    }
  }
  return canvas;
}

/** A seat, a mat or a machine's lid: as large as a document, with a few panels or slots and no print. */
export function furnishing(random: Random) {
  const canvas = new Canvas(400, Math.round(random.between(220, 400)));
  const paint = mix(grey(random.between(30, 230)), anyColour(random), random.pick([0.1, 0.7]));
  canvas.fill(random.chance(0.5) ? pickSurface(canvas, random, SURFACES.busy) : () => paint);
  for (let count = random.pick([0, 0, 4, 10, 24]); count > 0; count--) {
    const [x, y] = [random.between(0, 350), random.between(0, canvas.height)];
    canvas.box(x, y, random.pick([4, 30, 150]), random.pick([4, 30, 150]), dim(paint, random.between(0.2, 1.1)));
  }
  return canvas;
}

/** A box, a ruler or a mat: a rectangle with nothing printed on it. */
export function slab(random: Random) {
  const canvas = new Canvas(100, Math.round(random.between(12, 90)));
  canvas.box(0, 0, 100, 100, random.chance(0.3) ? grey(random.between(15, 70)) : anyColour(random));
  return canvas;
}
