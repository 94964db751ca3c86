import type { PickedFile } from './routes';

/** A file that another app asked Quirelock to open. Its name is empty if its address shows none. */
export interface IncomingFile extends PickedFile {
  /** The system made it for us, so it is ours to delete. Any other still belongs to the sender. */
  isCopy: boolean;
}

const LENT_BY_ANDROID = /^content:\/\//;
const COPIED_BY_IOS = /^file:\/\/\/.*[/-]Inbox\/(?!\.\.?$)[^/]+$/;

function decode(url: string): string | null {
  try {
    return decodeURIComponent(url.replace(/[?#].*/, ''));
  } catch {
    return null;
  }
}

/** Null for any other link. A sender chooses the address, and must not be able to name a file of our own. */
export function incomingFileAt(url: string): IncomingFile | null {
  const address = decode(url) ?? '';
  const isCopy = COPIED_BY_IOS.test(address);
  if (!isCopy && !LENT_BY_ANDROID.test(address)) return null;
  return { uri: url, name: /[^/:]+\.pdf$/i.exec(address)?.[0] ?? '', isCopy };
}
