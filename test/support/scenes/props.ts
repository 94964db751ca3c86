import type { Point, Quad } from '@/domain/geometry';
import { DOCUMENTS, furnishing, keyboard, slab } from './artwork';
import { coverage, dim, grey, mix, type Canvas } from './canvas';
import { lay } from './placing';
import { anyColour, type Random } from './random';
import { pickSurface, SURFACES } from './surfaces';

const anyAngle = (random: Random) => random.between(0, 2 * Math.PI);
const anywhere = (photo: Canvas, random: Random) => ({
  x: random.between(0, photo.width),
  y: random.between(0, photo.height),
});
const middleOf = (photo: Canvas) => ({ x: photo.width / 2, y: photo.height / 2 });
const step = ({ x, y }: Point, angle: number, length: number) => ({
  x: x + length * Math.cos(angle),
  y: y + length * Math.sin(angle),
});

function drop(photo: Canvas, random: Random, artwork: Canvas, centre: Point, width: number, shape = {}) {
  const scale = (width * photo.unit) / artwork.width;
  lay(photo, random, artwork, { centre, scale, turn: anyAngle(random), pitch: 0, yaw: 0 }, shape);
}

/** The desk ends on up to three sides, and the floor shows beyond it. Something large may lie on it. */
export function addFurniture(photo: Canvas, random: Random) {
  const floor = pickSurface(photo, random, SURFACES.busy);
  const turn = random.pick([0, 1, 2, 3]) * (Math.PI / 2) + random.between(-0.4, 0.4);
  for (let side = random.pick([1, 2, 3]); side > 0; side--) {
    const normal = step({ x: 0, y: 0 }, turn + (side * Math.PI) / 2 + random.between(-0.1, 0.1), 1);
    const reach = Math.hypot(normal.x * photo.width, normal.y * photo.height) * random.between(0.28, 0.47);
    photo.fill((x, y) => {
      const beyond = (x - photo.width / 2) * normal.x + (y - photo.height / 2) * normal.y - reach;
      return beyond < -1 ? photo.colourAt(x, y) : mix(photo.colourAt(x, y), dim(floor(x, y), 0.6), coverage(beyond, 2));
    });
  }
  const shape = { radius: random.pick([0, 15, 60]), curl: random.pick([0, 0.04]) };
  if (random.chance(0.6))
    drop(
      photo,
      random,
      furnishing(random),
      step(middleOf(photo), anyAngle(random), random.between(0, 0.4) * photo.unit),
      random.between(0.5, 1.1),
      shape,
    );
}

export function addKeyboard(photo: Canvas, random: Random) {
  drop(
    photo,
    random,
    keyboard(random),
    step(middleOf(photo), anyAngle(random), 0.2 * photo.unit),
    random.between(1.6, 3),
  );
}

export function addPapers(photo: Canvas, random: Random) {
  for (let count = random.pick([1, 2, 3]); count > 0; count--) {
    const angle = anyAngle(random);
    const { x, y } = step({ x: 0.5, y: 0.5 }, angle, random.between(0.25, 0.5));
    const centre = { x: x * photo.width, y: y * photo.height };
    drop(photo, random, DOCUMENTS.sheet(random), centre, random.between(0.55, 1));
  }
}

export function addClutter(photo: Canvas, random: Random) {
  for (let count = random.between(6, 22); count > 0; count--) {
    const place = anywhere(photo, random);
    const [length, radius] = random
      .pick([
        [0.45, 0.014],
        [0.3, 0.035],
        [0.04, 0.09],
      ])
      .map((size) => size * photo.unit);
    if (random.chance(0.5)) drop(photo, random, slab(random), place, random.between(0.08, 0.6));
    else photo.rod(place, step(place, anyAngle(random), length), radius, anyColour(random));
  }
}

export function addCables(photo: Canvas, random: Random) {
  for (let count = random.pick([1, 2]); count > 0; count--) {
    const [colour, radius] = [grey(random.pick([25, 45, 235])), photo.unit * random.between(0.004, 0.011)];
    let heading = anyAngle(random);
    let place = step(middleOf(photo), heading + random.between(-0.7, 0.7), -0.8 * photo.unit);
    let bend = 0;
    for (let piece = 0; piece < 70; piece++) {
      bend = 0.9 * bend + random.between(-0.04, 0.04);
      heading += bend;
      const next = step(place, heading, 0.025 * photo.unit);
      photo.rod(place, next, radius, colour);
      place = next;
    }
  }
}

export function addFingers(photo: Canvas, random: Random, corners: Quad) {
  const skin = mix([110, 70, 50], [235, 180, 155], random.between());
  const first = random.pick([0, 1, 2, 3]);
  for (const side of random.pick([[first], [first, first + 2], [first, first + 2, first + 2]])) {
    const [from, to, along] = [corners[side % 4], corners[(side + 1) % 4], random.between()];
    const grip = { x: from.x + (to.x - from.x) * along, y: from.y + (to.y - from.y) * along };
    const inward = Math.atan2(to.y - from.y, to.x - from.x) + Math.PI / 2 + random.between(-0.6, 0.6);
    const radius = photo.unit * random.between(0.03, 0.06);
    photo.rod(step(grip, inward, radius * random.between(-0.5, 1)), step(grip, inward, -photo.unit), radius, skin);
  }
}

/** The shadow of the phone or its holder, across desk and document alike. */
export function addShadow(photo: Canvas, random: Random) {
  const radius = photo.unit * random.between(0.5, 3);
  const centre = step(middleOf(photo), anyAngle(random), radius + photo.unit * random.between(-0.1, 0.2));
  const [depth, softness] = [random.between(0.25, 0.6), photo.unit * random.between(0.01, 0.1)];
  photo.fill((x, y) => {
    const inside = radius - Math.sqrt((x - centre.x) ** 2 + (y - centre.y) ** 2);
    return dim(photo.colourAt(x, y), 1 - depth * coverage(inside, softness));
  });
}

/** A lamp's reflection, which can wash out part of an edge. */
export function addGlare(photo: Canvas, random: Random) {
  const centre = step(middleOf(photo), anyAngle(random), photo.unit * random.between(0.1, 0.4));
  const [across, down] = [0, 1].map(() => photo.unit * random.between(0.06, 0.22));
  photo.around([centre], 2.5 * Math.max(across, down), (x, y) => {
    const strength = Math.exp(-(((x - centre.x) / across) ** 2) - ((y - centre.y) / down) ** 2);
    photo.blend(x, y, grey(255), 0.9 * strength);
  });
}
