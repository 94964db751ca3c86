import { createBirpc } from 'birpc';
import { failingAs } from '@/domain/errors';
import type { Imaging } from '@/services/contracts/imaging';
import { readBlob } from './files';
import type { ImagingWorker } from './imaging-worker';

// expo-camera takes a webcam for a selfie camera and mirrors its preview, though not its photos.
document.head.insertAdjacentHTML('beforeend', '<style>video { transform: none !important }</style>');

const read = (location: string): Promise<Blob> => failingAs('fileMissing', () => readBlob(location));

export const imaging: Imaging = {
  startThread() {
    const thread = new window.Worker('/generated/imaging-worker.js');
    const worker = createBirpc<ImagingWorker>(
      {},
      {
        post: (message) => thread.postMessage(message),
        on: (receive) => thread.addEventListener('message', (event) => receive(event.data)),
        timeout: -1,
      },
    );
    return {
      shrinkPhoto: async (photo, shrinking) => worker.shrinkPhoto(await read(photo), shrinking),
      drawPage: async (photo, recipe) => worker.drawPage(await read(photo), recipe),
    };
  },
};
