import { dim, grey, mix, type Canvas, type Colour } from './canvas';
import { anyColour, makeNoise, type Random } from './random';

/** Gives the colour at a place, measured in the photo's short sides. */
type Surface = (random: Random) => (u: number, v: number) => Colour;

const isSeam = (position: number, spacing: number) => (position + 10) % spacing < 0.006;

const woodBetween =
  (dark: Colour, light: Colour): Surface =>
  (random) => {
    const noise = makeNoise(random);
    const colour = mix(dark, light, random.between());
    const grain = random.between(0.04, 0.2);
    return (u, v) => dim(colour, 1 + grain * (noise(2 * u, 30 * v + noise(3 * u, 3 * v)) + noise(6 * u, 130 * v)));
  };

const darkWood = woodBetween([75, 45, 25], [190, 140, 90]);
const paleWood = woodBetween([190, 155, 115], [215, 200, 185]);

const planks: Surface = (random) => {
  const [timber, noise, spacing] = [
    random.pick([darkWood, paleWood])(random),
    makeNoise(random),
    random.between(0.15, 0.4),
  ];
  return (u, v) => {
    const row = Math.floor((v + 10) / spacing);
    const along = u + noise(row, 0);
    const gain = 1 + 0.2 * noise(row, Math.floor((along + 10) / 1.1));
    return dim(timber(u + row, v), isSeam(v, spacing) || isSeam(along, 1.1) ? 0.5 : gain);
  };
};

const cloth: Surface = (random) => {
  const noise = makeNoise(random);
  const colour = mix(grey(random.between(20, 140)), anyColour(random), random.between(0, 0.4));
  const [weave, stretch] = [random.between(0.1, 0.7) ** 2, random.pick([15, 150])];
  return (u, v) => dim(colour, 1 + weave * noise(stretch * u, 150 * v) + 0.08 * noise(6 * u, 6 * v));
};

const tiles: Surface = (random) => {
  const [noise, spacing, seam] = [makeNoise(random), random.between(0.2, 0.7), random.between(0.5, 0.85)];
  const colour = mix(grey(random.between(110, 200)), anyColour(random), 0.15);
  return (u, v) => dim(colour, isSeam(u, spacing) || isSeam(v, spacing) ? seam : 1 + 0.05 * noise(25 * u, 25 * v));
};

const stone: Surface = (random) => {
  const [noise, speckle, size] = [makeNoise(random), random.between(0.1, 0.55) ** 2, random.between(50, 170)];
  const colour = mix(grey(random.between(110, 205)), anyColour(random), 0.12);
  return (u, v) => dim(colour, 1 + speckle * noise(size * u, size * v) + 0.05 * noise(9 * u, 9 * v));
};

const offWhite = (random: Random) => dim(anyColour(random, 222, 238), random.between(0.9, 1.02));

const whiteDesk: Surface = (random) => {
  const [noise, colour] = [makeNoise(random), offWhite(random)];
  return (u, v) => dim(colour, 1 + 0.012 * noise(5 * u, 60 * v));
};

const creasedSheet: Surface = (random) => {
  const [noise, colour] = [makeNoise(random), offWhite(random)];
  const facet = (u: number, v: number) => Math.tanh(30 * noise(u, v)) * Math.max(0, noise(v + 9, u));
  return (u, v) => dim(colour, 0.97 + 0.07 * facet(4 * u, 3 * v) + 0.05 * facet(7 * (u + v), 5 * (u - v)));
};

export const SURFACES = {
  plain: [darkWood],
  busy: [darkWood, paleWood, planks, cloth, tiles, stone],
  white: [whiteDesk, creasedSheet],
};

/** One of `surfaces`, at any angle, as the colour of each of the canvas's pixels. */
export function pickSurface({ unit }: Canvas, random: Random, surfaces: Surface[]) {
  const shade = random.pick(surfaces)(random);
  const turn = random.pick([0, Math.PI / 2, random.between(0, Math.PI)]) + random.between(-0.1, 0.1);
  const [cos, sin] = [Math.cos(turn) / unit, Math.sin(turn) / unit];
  return (x: number, y: number) => shade(x * cos + y * sin, y * cos - x * sin);
}
