import { fromBase64 } from '@exodus/bytes/base64.js';
import { createBirpc } from 'birpc';
import { failingAs } from '@/domain/errors';
import type { Imaging, Photo } from '@/services/contracts/imaging';
import { readBlob } from './files';
import type { ImagingWorker } from './imaging-worker';

// expo-camera takes a webcam for a selfie camera and mirrors its preview, though not its photos.
document.head.insertAdjacentHTML('beforeend', '<style>video { transform: none !important }</style>');

// Fetched with the app, so that the scanner works offline as it does on a phone.
const bundled = Promise.all(
  ['imaging-worker.js', 'canvaskit.wasm'].map(async (name) =>
    URL.createObjectURL(await (await fetch(`/generated/${name}`)).blob()),
  ),
);

async function startWorker(): Promise<ImagingWorker> {
  const [script, wasm] = await bundled;
  const thread = new window.Worker(script, { name: wasm });
  const { shrinkPhoto, drawPage, $close } = createBirpc<ImagingWorker>(
    {},
    {
      post: (message) => thread.postMessage(message),
      on: (receive) => thread.addEventListener('message', (event) => receive(event.data)),
      timeout: -1,
    },
  );
  thread.addEventListener('error', () => $close());
  return { shrinkPhoto, drawPage };
}

async function read(photo: Photo): Promise<Blob> {
  if (typeof photo !== 'string') return new Blob([fromBase64(photo.base64)]);
  return failingAs('fileMissing', () => readBlob(photo));
}

export const imaging: Imaging = {
  startThread() {
    const worker = startWorker();
    return {
      shrinkPhoto: async (photo, shrinking) => (await worker).shrinkPhoto(await read(photo), shrinking),
      drawPage: async (photo, recipe) => (await worker).drawPage(await read(photo), recipe),
    };
  },
};
