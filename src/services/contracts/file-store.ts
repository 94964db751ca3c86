/**
 * A path is relative to app storage. It starts with `data/`, which is kept, or `cache/`, which the system may empty.
 * A location is a path, or the URI of a file that a picker or the camera handed over.
 * Calls that write make any missing folder.
 */
export interface FileStore {
  /** Null if there is no such file. */
  size(location: string): Promise<number | null>;
  readBase64(location: string, position: number, length: number): Promise<string>;
  appendBase64(path: string, base64: string): Promise<void>;
  copy(location: string, newPath: string): Promise<void>;
  /** Atomic, provided that nothing is at `newPath` yet. */
  move(path: string, newPath: string): Promise<void>;
  /** Removes a file or a whole folder. Succeeds if there is neither. */
  remove(location: string): Promise<void>;
  /** The names in a folder. None if it does not exist. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** An address that image views and other libraries can load. It holds for this run of the app only. */
  uriOf(path: string): Promise<string>;
}
