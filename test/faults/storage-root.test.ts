import { expect, test } from 'vitest';
import { exportZip, finishScan, furnish, named, scanTwoPages, showThumbnail } from './storage/acts';
import { makeDevice } from './storage/device';
import { holdingsOf } from './storage/holdings';

const [OLD_ROOT, NEW_ROOT] = ['file:///Application/BEFORE-UPDATE/', 'file:///Application/AFTER-UPDATE/'];

test('everything still opens after the storage root changes, as it does when iOS updates the app', async () => {
  const device = makeDevice(OLD_ROOT);
  const before = await device.launch(new Map());
  await furnish(before);
  await scanTwoPages(before);
  await exportZip(before);
  const disk = device.copyDisk();
  expect([...disk.keys()].filter((path) => disk.get(path).includes('BEFORE-UPDATE'))).toEqual([]);

  const after = await makeDevice(NEW_ROOT).launch(disk);
  expect(await holdingsOf(after)).toEqual({ ...(await holdingsOf(before)), strays: [] });
  expect((await after.openDocuments.acquire(await named(after, 'Lease'))).document.pageSizes).toHaveLength(3);
  expect(await showThumbnail(after, 'Lease')).toContain(NEW_ROOT);
  expect(await finishScan(after)).toMatchObject([{ pageCount: 2 }]);
});
