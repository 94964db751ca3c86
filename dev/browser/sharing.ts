import type { Sharing } from '@/services/contracts/sharing';
import { readBlob } from './files';

/** Chromium drops downloads that start in a burst. */
const PAUSE_MS = 120;

async function download(blob: Blob, name: string): Promise<void> {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  URL.revokeObjectURL(href);
}

/** A browser has no share sheet, so what is shared is downloaded. */
export const sharing: Sharing = {
  async shareFiles(paths) {
    for (const path of paths) await download(await readBlob(path), path.slice(path.lastIndexOf('/') + 1));
  },
  shareText: (subject, text) => download(new Blob([text]), `${subject}.txt`),
};
