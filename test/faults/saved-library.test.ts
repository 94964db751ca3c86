import { readFileSync, writeFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createJSONStorage } from 'zustand/middleware';
import { INKS } from '@/domain/signature';
import { MIGRATIONS } from '@/services/library/migrations';
import { loadBookmark, saveBookmark } from '@/services/listen/bookmarks';
import { prefer, usePreferences } from '@/services/preferences';
import { indexLibrary } from '@/services/search/index-library';
import { namesFound } from '../services/search/support';
import { editPages } from '../support/scanning';
import { exportZip, finishScan, furnish, importAll, named, protect, scanTwoPages, SECRET } from './storage/acts';
import { makeDevice } from './storage/device';
import { holdingsOf, PASSWORD } from './storage/holdings';

const SETTINGS = {
  language: 'en',
  theme: 'dark',
  defaultFilter: 'bw',
  ttsSpeed: 1.5,
  fileOrder: 'name',
  appLock: true,
};

const LEASE = `Lease, listed, at page 2, ${SECRET} 1, ${SECRET} 2, ${SECRET} 3`;
const RECEIPT = 'Квитанция, isFavourite, needsPassword, listed, at page 1, Receipt 1';
const TICKET = 'Ticket, trashed, at page 1, Ticket 1';
const SIGNATURE = expect.stringMatching(`^Signature \\d+ in ${INKS.blue}$`);
const SCAN = [0, 90].map((turn, at) => expect.stringMatching(`^Scanned page ${at + 1}: \\d+,\\d+ at ${turn}°$`));

const fixtureOf = (version) => new URL(`../fixtures/library-${version}.zip`, import.meta.url);

/** Keeps the key-value entries on the disk too, under `entries/`. */
function storeSettingsOn(disk) {
  const storage = createJSONStorage(() => ({
    getItem: (key) => disk.get(`entries/${key}`)?.toString() ?? null,
    setItem: (key, value) => disk.set(`entries/${key}`, Buffer.from(value)),
  }));
  usePreferences.persist.setOptions({ storage });
}

async function saveFixture() {
  const device = makeDevice();
  const app = await device.launch(new Map());
  await furnish(app);
  const [{ id }] = await protect(app, 'Receipt');
  await app.library.rename(id, 'Квитанция');
  const lease = await named(app, 'Lease');
  await app.library.rememberPage(lease.id, 2);
  await saveBookmark(app.library.database, lease, { page: 3, sentence: 0 }, 'de');
  await scanTwoPages(app);
  await editPages(app, (index) => ({ rotation: 90 * index }));

  const disk = device.copyDisk().set('export.zip', await exportZip(app));
  storeSettingsOn(disk);
  prefer(SETTINGS);
  writeFileSync(fixtureOf(MIGRATIONS.length), zipSync(Object.fromEntries(disk)), { flag: 'wx' });
}

if (process.env.SAVE_LIBRARY) test("saves this version's library as a fixture", saveFixture);

describe.each(MIGRATIONS.map((_, index) => index + 1))('what version %i of the storage format saved', (version) => {
  function savedFiles(pattern) {
    const entries = Object.entries(unzipSync(readFileSync(fixtureOf(version))));
    return new Map(entries.filter(([path]) => pattern.test(path)).map(([path, bytes]) => [path, Buffer.from(bytes)]));
  }

  test('the library opens whole, and all of it can be used', async () => {
    const app = await makeDevice().launch(savedFiles(/^(data\/|library\.db)/));
    expect(await holdingsOf(app)).toEqual({ things: [LEASE, ...SCAN, SIGNATURE, TICKET, RECEIPT], strays: [] });

    const { document } = await app.openDocuments.acquire(await named(app, 'Квитанция'), PASSWORD);
    expect(document.pageSizes).toHaveLength(1);
    expect(await loadBookmark(app.library.database, await named(app, 'Lease'))).toMatchObject({
      page: 3,
      language: 'de',
    });
    await app.library.restore([(await named(app, 'Ticket')).id]);
    await indexLibrary(app);
    expect([await namesFound(app, `${SECRET} 3`), await namesFound(app, 'Ticket 1')]).toEqual([['Lease'], ['Ticket']]);
    expect(await finishScan(app)).toMatchObject([{ pageCount: 2 }]);
  });

  test('the export is taken back', async () => {
    const app = await makeDevice().launch(new Map());
    await importAll(app, Object.fromEntries(savedFiles(/^export\.zip$/)));
    expect(await holdingsOf(app)).toEqual({ things: [LEASE, SIGNATURE, RECEIPT], strays: [] });
  });

  test('the settings are kept', async () => {
    storeSettingsOn(savedFiles(/^entries\//));
    await usePreferences.persist.rehydrate();
    expect(usePreferences.getState()).toMatchObject(SETTINGS);
  });
});
