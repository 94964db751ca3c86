import { LAUNCH_OPTIONS } from './browser';
import { fakeCamera } from './fake-camera';
import { test as base } from './test';

/** Adds `showCamera(pixels)`, which puts a picture of FRAME's size before the camera. */
export const test = base.extend({
  cameraFile: [
    async ({ browserName: _browserName }, runTests) => {
      const camera = fakeCamera();
      await runTests(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFile }, runTests) => runTests({ ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, ...cameraFile.args] }),
    { scope: 'worker' },
  ],
  async showCamera({ cameraFile, page }, runTest) {
    cameraFile.show();
    await runTest(async (pixels) => {
      cameraFile.show(pixels);
      // The frames that were on their way still show the old picture.
      await page.evaluate(async () => {
        const video = document.querySelector('video');
        for (let frame = 0; video && frame < 3; frame++)
          await new Promise((shown) => video.requestVideoFrameCallback(shown));
      });
    });
  },
});
