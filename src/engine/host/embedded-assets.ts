import { fromBase64 } from '@exodus/bytes/base64.js';
import { gunzipSync } from 'fflate';
import { failingAs } from '@/domain/errors';
import type { AssetSource } from '../assets';

/** The build writes each asset into the page gzipped, as a block of base64. */
export function embeddedBytes(id: string): Uint8Array<ArrayBuffer> {
  return gunzipSync(fromBase64(document.getElementById(id)?.textContent ?? ''));
}

function onceEach<T>(make: (id: string) => T): (id: string) => T {
  const made = new Map<string, T>();
  return (id) => {
    const value = made.get(id) ?? make(id);
    made.set(id, value);
    return value;
  };
}

const fontBytes = onceEach(embeddedBytes);

export const embeddedAssets: AssetSource = {
  // Lockdown Mode on iOS takes WebAssembly away.
  wasm: onceEach((id) => failingAs('engineUnavailable', () => WebAssembly.compile(embeddedBytes(id)))),
  // A copy, since the bytes move to the worker.
  font: async (name) => fontBytes(name).slice(),
};
