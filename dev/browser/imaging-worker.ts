import { toBase64 } from '@exodus/bytes/base64.js';
import { createBirpc } from 'birpc';
import { FULL_FRAME } from '@/domain/scan';
import type { Jpeg, PageRecipe, Shrinking, ShrunkPhoto } from '@/services/contracts/imaging';
import { drawPage } from '@/services/imaging/draw-page';
import { recipeFor } from '@/services/scans/recipe';
import { loadHeadlessSkia } from '../headless-skia';
import { shrinkPhoto } from './shrink-photo';
import { onWebGl } from './webgl-kit';

export interface ImagingWorker {
  shrinkPhoto(photo: Blob, shrinking: Shrinking): Promise<ShrunkPhoto | null>;
  drawPage(photo: Blob, recipe: PageRecipe): Promise<Jpeg | null>;
}

// The worker is named after the address of CanvasKit's WebAssembly.
const raster = loadHeadlessSkia({ locateFile: () => self.name });
const loading = raster.then(onWebGl).catch(() => raster);

const bytesOf = async (file: Blob): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());

const worker: ImagingWorker = {
  shrinkPhoto: async (file, shrinking) => shrinkPhoto(await bytesOf(file), shrinking).catch(() => null),
  async drawPage(file, recipe) {
    const kit = await loading;
    return drawPage(kit, kit.Skia.Data.fromBytes(await bytesOf(file)), recipe);
  },
};

/** WebGL compiles each shader at its first use, which the first page should not wait for. */
async function compileShaders(): Promise<void> {
  const size = { width: 1, height: 1 };
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d', { willReadFrequently: true });
  const blank = await canvas.convertToBlob();
  const page = { photoSize: size, filter: 'enhanced', side: 'none' } as const;
  const parts = { page, plan: { corners: FULL_FRAME, points: size }, purposeLines: [] };
  for (const lighting of [null, { paper: toBase64(await bytesOf(blank)), black: 0, white: 1, isPaper: true }]) {
    await worker.drawPage(blank, recipeFor({ ...parts, lighting }, 'thumbnail'));
  }
}

void compileShaders();
createBirpc(worker, {
  post: (message) => self.postMessage(message),
  on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
});
