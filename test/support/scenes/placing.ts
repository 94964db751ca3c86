import type { Point, Quad, Size } from '@/domain/geometry';
import { coverage, grey, mix, type Canvas } from './canvas';
import type { Random } from './random';

export interface Pose {
  centre: Point;
  /** The photo's pixels for each pixel of the artwork, at its centre. */
  scale: number;
  turn: number;
  pitch: number;
  yaw: number;
}

type Vector = number[];

const cross = (a: Vector, b: Vector) =>
  [0, 1, 2].map((i) => a[(i + 1) % 3] * b[(i + 2) % 3] - a[(i + 2) % 3] * b[(i + 1) % 3]);

/** Maps between the artwork's pixels, counted from its centre, and the photo's, through a phone's lens. */
function project(photo: Size, { centre, scale, turn, pitch, yaw }: Pose) {
  const focal = 0.85 * Math.max(photo.width, photo.height);
  const axis = (angle: number) => {
    const [x, y, z] = [Math.cos(angle), Math.sin(angle) * Math.cos(pitch), Math.sin(angle) * Math.sin(pitch)];
    const [sideways, depth] = [x * Math.cos(yaw) - z * Math.sin(yaw), (x * Math.sin(yaw) + z * Math.cos(yaw)) / focal];
    return [sideways + (depth * photo.width) / 2, y + (depth * photo.height) / 2, depth].map((part) => part * scale);
  };
  const [across, down, origin] = [axis(turn), axis(turn + Math.PI / 2), [centre.x, centre.y, 1]];
  const through =
    ([a, b, c]: Vector[]) =>
    (x: number, y: number) => {
      const depth = c[0] * x + c[1] * y + c[2];
      return { x: (a[0] * x + a[1] * y + a[2]) / depth, y: (b[0] * x + b[1] * y + b[2]) / depth };
    };
  return {
    toPhoto: through([0, 1, 2].map((i) => [across[i], down[i], origin[i]])),
    toArtwork: through([cross(down, origin), cross(origin, across), cross(across, down)]),
  };
}

export function cornersOf(photo: Size, artwork: Size, pose: Pose) {
  const { toPhoto } = project(photo, pose);
  const [x, y] = [artwork.width / 2, artwork.height / 2];
  return [toPhoto(-x, -y), toPhoto(x, -y), toPhoto(x, y), toPhoto(-x, y)] as Quad;
}

/** Lays artwork in the photo, over its own shadow. `curl` bows the sides and leaves the corners in place. */
export function lay(photo: Canvas, random: Random, artwork: Canvas, pose: Pose, { radius = 0, curl = 0 } = {}) {
  const { toArtwork } = project(photo, pose);
  const [halfWidth, halfHeight] = [artwork.width / 2, artwork.height / 2];
  const bows = [0, 1, 2, 3].map(() => random.between(-curl, curl) * artwork.unit);
  const locate = (photoX: number, photoY: number) => {
    const { x, y } = toArtwork(photoX, photoY);
    return {
      x: x + (bows[0] + (bows[1] * x) / halfWidth) * (1 - (y / halfHeight) ** 2),
      y: y + (bows[2] + (bows[3] * y) / halfHeight) * (1 - (x / halfWidth) ** 2),
    };
  };
  const depthOf = ({ x, y }: Point) => {
    const dx = Math.abs(x) - halfWidth + radius;
    const dy = Math.abs(y) - halfHeight + radius;
    return (radius - (dx > 0 && dy > 0 ? Math.hypot(dx, dy) : Math.max(dx, dy))) * pose.scale;
  };
  const colourOf = ({ x, y }: Point) => artwork.colourAt(x + halfWidth, y + halfHeight);
  const lift = photo.unit * random.between(0.002, 0.008 + curl / 2);
  const shadow = {
    x: lift * random.between(-1, 1),
    y: lift * random.between(-1, 1),
    opacity: random.between(0.1, 0.4),
  };
  photo.around(cornersOf(photo, artwork, pose), 0.05 * photo.unit, (x, y) => {
    const cover = coverage(depthOf(locate(x + 0.5, y + 0.5)));
    if (cover < 1)
      photo.blend(x, y, grey(0), shadow.opacity * coverage(depthOf(locate(x + shadow.x, y + shadow.y)), 3 * lift));
    if (cover > 0)
      photo.blend(x, y, mix(colourOf(locate(x + 0.25, y + 0.25)), colourOf(locate(x + 0.75, y + 0.75)), 0.5), cover);
  });
}
