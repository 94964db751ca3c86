import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // With no graphics card, compositing through the emulated one takes more time than the app does.
  args: [
    '--disable-gpu-compositing',
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
    '--disable-quic',
  ],
};

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, locale: 'en-US' };
