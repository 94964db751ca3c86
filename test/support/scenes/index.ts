// Browser tests use these scenes too, and Playwright can take only types from src/.
import type { Point, Quad, Size } from '@/domain/geometry';
import type { Pixels } from '@/engine/types';
import { DOCUMENTS } from './artwork';
import { expose } from './camera';
import { Canvas } from './canvas';
import { cornersOf, lay, type Pose } from './placing';
import { addCables, addClutter, addFingers, addFurniture, addGlare, addKeyboard, addPapers, addShadow } from './props';
import { makeRandom, type Random } from './random';
import { pickSurface, SURFACES } from './surfaces';

export const HAZARDS = [
  'clutter',
  'papers',
  'keyboard',
  'cables',
  'fingers',
  'whiteDesk',
  'cornerOut',
  'furniture',
  'shadow',
  'glare',
  'curl',
] as const;

export type Hazard = (typeof HAZARDS)[number];

export interface SceneOptions extends Partial<Size> {
  document?: keyof typeof DOCUMENTS;
  /** With none, the document lies nearly straight on a plain, darker desk, in good light. */
  hazards?: Hazard[];
}

const NEED_PAPER: Hazard[] = ['papers', 'fingers', 'cornerOut', 'curl'];
const CARD_CORNER_RADIUS = 32;

const toPixels = ({ data, width, height }: Canvas): Pixels => ({ data, width, height });

function setDesk(random: Random, { width = 720, height = 960, hazards = [] }: SceneOptions) {
  const photo = new Canvas(width, height);
  const usual = hazards.length > 0 ? SURFACES.busy : SURFACES.plain;
  photo.fill(pickSurface(photo, random, hazards.includes('whiteDesk') ? SURFACES.white : usual));
  if (hazards.includes('furniture')) addFurniture(photo, random);
  if (hazards.includes('keyboard')) addKeyboard(photo, random);
  if (hazards.includes('papers')) addPapers(photo, random);
  if (hazards.includes('clutter')) addClutter(photo, random);
  return photo;
}

function choosePose(photo: Canvas, random: Random, artwork: Canvas, hazards: Hazard[]): Pose {
  const isCareless = hazards.length > 0;
  const wobble = (careful: number, careless: number) => random.between(-1, 1) * (isCareless ? careless : careful);
  const centre = { x: photo.width * (0.5 + wobble(0.02, 0.1)), y: photo.height * (0.5 + wobble(0.02, 0.1)) };
  const turn = wobble(0.15, random.pick([0.15, 0.3, 0.7]));
  const pose = { centre, turn, pitch: wobble(0.15, 0.55), yaw: wobble(0.1, 0.3), scale: photo.unit / artwork.unit };
  const isOutside = ({ x, y }: Point) => x < 0 || y < 0 || x > photo.width || y > photo.height;
  while (cornersOf(photo, artwork, pose).some(isOutside)) pose.scale *= 0.98;
  const fill = hazards.includes('cornerOut') ? random.between(1.06, 1.2) : 0.8 + wobble(0.06, 0.24);
  return { ...pose, scale: pose.scale * fill };
}

function shoot(photo: Canvas, random: Random, hazards: Hazard[] = []) {
  if (hazards.includes('cables')) addCables(photo, random);
  if (hazards.includes('shadow')) addShadow(photo, random);
  if (hazards.includes('glare')) addGlare(photo, random);
  expose(photo, random, hazards.length > 0);
  return toPixels(photo);
}

/** A photo of a printed document on a desk. `corners` are fractions of it, clockwise from the top left. */
export function makeScene(seed: number, options: SceneOptions = {}): { pixels: Pixels; corners: Quad } {
  const { document = 'sheet', hazards = [] } = options;
  const random = makeRandom(seed);
  const photo = setDesk(random, options);
  const artwork = DOCUMENTS[document](random);
  const pose = choosePose(photo, random, artwork, hazards);
  const shape = document === 'card' ? { radius: CARD_CORNER_RADIUS } : { curl: hazards.includes('curl') ? 0.02 : 0 };
  lay(photo, random, artwork, pose, shape);
  const corners = cornersOf(photo, artwork, pose);
  if (hazards.includes('fingers')) addFingers(photo, random, corners);
  return {
    pixels: shoot(photo, random, hazards),
    corners: corners.map(({ x, y }) => ({ x: x / photo.width, y: y / photo.height })) as Quad,
  };
}

/** Any document, with one hazard for certain and each other by chance: two or three in all. */
export function hardOptions(seed: number): SceneOptions {
  const random = makeRandom(~seed);
  const [width, height] = random.pick([
    [540, 720],
    [540, 720],
    [450, 800],
    [800, 450],
  ]);
  const hazards = HAZARDS.filter((_, i) => i === seed % HAZARDS.length || random.chance(0.15));
  return { width, height, hazards, document: random.pick(['sheet', 'sheet', 'card', 'card', 'receipt'] as const) };
}

/** The same desk with no document on it. Furniture takes the place of the hazards that need paper. */
export function makeEmptyScene(seed: number, options: SceneOptions = {}): Pixels {
  const random = makeRandom(seed);
  const hazards = options.hazards?.map((hazard) => (NEED_PAPER.includes(hazard) ? 'furniture' : hazard));
  return shoot(setDesk(random, { ...options, hazards }), random, hazards);
}

/** A page with no border, as a screenshot, a flatbed or a close-up gives it: text, tables and pictures on plain paper. */
export function makeFlatPage(seed: number): Pixels {
  const random = makeRandom(seed);
  const page = DOCUMENTS.sheet(random);
  if (random.chance(0.6)) expose(page, random, random.chance(0.5));
  return toPixels(page);
}
