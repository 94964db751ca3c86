import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const FRAME = { width: 960, height: 1280 };

/** One frame of 4:2:0 video, which Chromium repeats. */
function toY4m({ data, width, height }) {
  const area = width * height;
  const planes = new Uint8Array(area * 1.5);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const [red, green, blue] = [data[4 * at], data[4 * at + 1], data[4 * at + 2]];
      const chroma = area + (y >> 1) * (width / 2) + (x >> 1);
      planes[at] = 16.5 + 0.257 * red + 0.504 * green + 0.098 * blue;
      planes[chroma] = 128.5 - 0.148 * red - 0.291 * green + 0.439 * blue;
      planes[chroma + area / 4] = 128.5 + 0.439 * red - 0.368 * green - 0.071 * blue;
    }
  }
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${width} H${height} F4:1 Ip A1:1 C420jpeg\nFRAME\n`), planes]);
}

/** A video file for Chromium's camera. Chromium reads it again for every frame, so `show` changes a running picture. */
export function fakeCamera({ width, height } = FRAME) {
  const folder = mkdtempSync(join(tmpdir(), 'quirelock-camera-'));
  const path = join(folder, 'camera.y4m');
  const emptyDesk = { width, height, data: new Uint8Array(width * height * 4).fill(70) };
  writeFileSync(path, toY4m(emptyDesk));
  return {
    args: [`--use-file-for-fake-video-capture=${path}`],
    show: (pixels = emptyDesk) => writeFileSync(path, toY4m(pixels), { flag: 'r+' }),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
