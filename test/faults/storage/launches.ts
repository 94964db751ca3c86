import { photograph, protect, share } from './acts';

const PAGE_BYTES = 4096;

const withoutDatabase = (disk) => new Map([...disk].filter(([path]) => path !== 'library.db'));

/** Protect, stopped once the record has changed, with the plain file and its copies still to go. */
async function halfProtected(device, furnished) {
  const app = await device.launch(furnished, (step) => {
    if (step.name.startsWith('remove data/documents')) throw new Error('Stopped');
    return step.run();
  });
  await share(app, 'Lease');
  await protect(app, 'Lease');
  return device.copyDisk();
}

/** Launches that have much to write. Each gives the disk that the app starts on. */
export const LAUNCHES = {
  'the first launch, which migrates': async () => new Map(),
  'finishing a Protect': halfProtected,
  'rebuilding a lost database': async (device, furnished) => withoutDatabase(await halfProtected(device, furnished)),
  async 'rebuilding a damaged database'(device, furnished) {
    const { library } = await device.launch(furnished);
    const [{ rootpage }] = await library.database.all(
      "SELECT rootpage FROM sqlite_master WHERE name = 'documentsByDate'",
    );
    const disk = device.copyDisk();
    disk.get('library.db').fill(0xab, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES);
    return disk;
  },
  async 'rebuilding a damaged scan'(device, furnished) {
    const app = await device.launch(furnished);
    for (const shade of [90, 150, 210]) await photograph(app, shade);
    return new Map([...device.copyDisk()].map(([path, bytes]) => [path, path.endsWith('.json') ? Buffer.of() : bytes]));
  },
};
