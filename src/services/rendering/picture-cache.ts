export interface PictureCache {
  get(key: string): string | undefined;
  set(key: string, uri: string): void;
  dropWhere(isUnwanted: (key: string) => boolean): void;
}

/** Holds data URIs in memory. Past `maxCharacters` in all, the one that was used longest ago goes. */
export function createPictureCache(maxCharacters: number): PictureCache {
  const uris = new Map<string, string>();
  let characters = 0;

  function drop(key: string): void {
    characters -= uris.get(key)?.length ?? 0;
    uris.delete(key);
  }

  function set(key: string, uri: string): void {
    drop(key);
    uris.set(key, uri);
    characters += uri.length;
    for (const oldest of uris.keys()) {
      if (characters <= maxCharacters) break;
      drop(oldest);
    }
  }

  return {
    set,
    get(key) {
      const uri = uris.get(key);
      if (uri !== undefined) set(key, uri);
      return uri;
    },
    dropWhere: (isUnwanted) => [...uris.keys()].filter(isUnwanted).forEach(drop),
  };
}
