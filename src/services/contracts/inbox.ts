import type { IncomingFile } from '@/domain/incoming-file';

/** "Open with Quirelock" in other apps. */
export interface Inbox {
  /** Hears of the file that launched the app, and of each one after. Returns a function that stops it. */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}
