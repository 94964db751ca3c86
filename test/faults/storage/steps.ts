// A step is one write: `run` does it, and `tear` does half of one that is not atomic.

const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1).toString('base64');

export function watchFiles(files, onStep) {
  const { contents, appendBase64, copy, move, remove } = files;
  return {
    ...files,
    appendBase64: async (path, base64) =>
      onStep({
        name: `append to ${path}`,
        needsSpace: true,
        run: () => appendBase64(path, base64),
        tear: () => appendBase64(path, firstHalf(Buffer.from(base64, 'base64'))),
      }),
    copy: async (location, path) =>
      onStep({
        name: `copy to ${path}`,
        needsSpace: true,
        run: () => copy(location, path),
        tear: () => appendBase64(path, firstHalf(contents.get(location))),
      }),
    move: async (path, newPath) =>
      onStep({ name: `move to ${newPath}`, needsSpace: true, run: () => move(path, newPath) }),
    async remove(location) {
      const inside = [...contents.keys()].filter((path) => path.startsWith(`${location}/`));
      if (inside.length === 0 && !contents.has(location)) return;
      const tear = inside.length > 1 ? () => remove(inside[0]) : undefined;
      await onStep({ name: `remove ${location}`, run: () => remove(location), tear });
    },
  };
}

const WRITES_NOTHING = /^(ROLLBACK|PRAGMA)/;

export function watchDatabase(file, onStep) {
  const watched =
    (call) =>
    async (statement, ...values) => {
      const run = () => call(statement, ...values);
      return WRITES_NOTHING.test(statement)
        ? run()
        : onStep({ name: statement.trim().slice(0, 40), needsSpace: true, run });
    };
  return {
    erase: async () => onStep({ name: 'erase the database', run: file.erase }),
    async open() {
      const connection = await file.open();
      // Nothing here cuts the power, so waiting for the real disk would prove nothing.
      await connection.exec('PRAGMA synchronous = OFF').catch(() => {});
      return { ...connection, exec: watched(connection.exec), run: watched(connection.run) };
    },
  };
}
