/** A FileStore over a Map of Buffers, which tests can read and fill as `contents`. */
export function memoryFiles(contents = new Map()) {
  const read = (location) => {
    if (!contents.has(location)) throw new Error(`No file at ${location}`);
    return contents.get(location);
  };
  const under = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    contents,
    size: async (location) => contents.get(location)?.length ?? null,
    readBase64: async (location, position, length) => read(location).toString('base64', position, position + length),
    async appendBase64(path, base64) {
      contents.set(path, Buffer.concat([contents.get(path) ?? Buffer.alloc(0), Buffer.from(base64, 'base64')]));
    },
    copy: async (location, newPath) => void contents.set(newPath, read(location)),
    async move(path, newPath) {
      if (contents.has(newPath)) throw new Error(`${newPath} exists`);
      contents.set(newPath, read(path)).delete(path);
    },
    remove: async (location) => [location, ...under(location)].forEach((path) => contents.delete(path)),
    list: async (folder) => [...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
    freeBytes: async () => 1e10,
    uriOf: async (path) => `memory:${path}`,
  };
}
