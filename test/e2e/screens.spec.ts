// With SCREENSHOTS=<folder>, the tour also saves a picture of each screen.
import { test } from './support/test';
import { tourDocumentTools } from './tour/document-tools';
import { tourFreeTier } from './tour/free-tier';
import { guideFor } from './tour/guide';
import { tourFiles } from './tour/library';
import { tourMaking } from './tour/making';
import { tourScanner } from './tour/scanner';

const SMALL = { width: 360, height: 740 };
const LARGE = { width: 430, height: 932 };

const SET_UPS = [
  { name: 'german-light', language: 'de', theme: 'light', viewport: SMALL, runsAxe: true },
  { name: 'russian-dark', language: 'ru', theme: 'dark', viewport: SMALL, runsAxe: true },
  { name: 'turkish-dark', language: 'tr', theme: 'dark', viewport: SMALL },
  { name: 'english-large-text', language: 'en', theme: 'light', viewport: LARGE, textScale: 2 },
];

const LEGS = {
  'Files, Recently deleted and Export': tourFiles,
  'Settings, the Paywall, the lock and start-up': tourFreeTier,
  'the viewer and its tools': tourDocumentTools,
  'signing, Merge and the converters': tourMaking,
  'the scanner': tourScanner,
};

for (const setUp of SET_UPS) {
  test.describe(setUp.name, () => {
    test.use({ viewport: setUp.viewport, deviceScaleFactor: 1, contextOptions: { reducedMotion: 'reduce' } });
    for (const [screens, tour] of Object.entries(LEGS)) {
      test(`all text fits in ${screens}`, ({ page }) => tour(guideFor(page, setUp)));
    }
  });
}
