import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { memoryFiles } from '../../support/memory-files';
import { nodeDatabaseFile } from '../../support/node-database';
import { nodeRuntime } from '../../support/node-runtime';
import { watchDatabase, watchFiles } from './steps';

const DATABASE_PARTS = ['', '-journal'];

/** Hands each photo back as it is, since only its storing is tried here. */
function plainImaging(files) {
  const size = { width: 96, height: 64 };
  const read = async (location) => ({
    ...size,
    original: size,
    base64: await files.readBase64(location, 0, await files.size(location)),
  });
  return { startThread: () => ({ shrinkPhoto: read, drawPage: read }) };
}

/** Takes addresses under `root` as well as paths, and gives them. */
function underRoot(root, { contents, ...calls }) {
  const rooted = ([name, call]) => [name, (location, ...rest) => call(location?.replace(root, ''), ...rest)];
  return { ...Object.fromEntries(Object.entries(calls).map(rooted)), contents, uriOf: async (path) => root + path };
}

/** A phone whose storage can be copied at any moment, and put back. A disk is such a copy: a Map of Buffers. */
export function makeDevice(root = 'file:///app/') {
  const databaseFile = nodeDatabaseFile();
  let contents = new Map();
  return {
    copyDisk() {
      const parts = DATABASE_PARTS.filter((part) => existsSync(databaseFile.path + part));
      return new Map([
        ...contents,
        ...parts.map((part) => [`library.db${part}`, readFileSync(databaseFile.path + part)]),
      ]);
    },
    /** Lets `look` see the files as `change` leaves them, then takes the change back. */
    pretending(change, look) {
      const before = [...contents];
      change();
      look();
      contents.clear();
      before.forEach((entry) => contents.set(...entry));
    },
    /** Starts the app on `disk`. Each of its writes is handed to `onStep`. */
    launch(disk, onStep = (step) => step.run()) {
      databaseFile.close();
      contents = new Map(disk);
      for (const part of DATABASE_PARTS) {
        rmSync(databaseFile.path + part, { force: true });
        if (contents.delete(`library.db${part}`))
          writeFileSync(databaseFile.path + part, disk.get(`library.db${part}`));
      }
      const files = underRoot(root, watchFiles(memoryFiles(contents), onStep));
      return nodeRuntime({
        files,
        databaseFile: watchDatabase(databaseFile, onStep),
        imaging: plainImaging(files),
        sharing: { shareFiles: async () => {} },
      });
    },
  };
}
