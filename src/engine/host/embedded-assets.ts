import { fromBase64 } from '@exodus/bytes/base64.js';
import { gunzipSync } from 'fflate';
import { failingAs } from '@/domain/errors';
import type { AssetSource, WasmName } from '../assets';

const compiled = new Map<WasmName, Promise<WebAssembly.Module>>();

/** The build writes each asset into the page gzipped, as a block of base64. */
export function embeddedBytes(id: string): Uint8Array<ArrayBuffer> {
  return gunzipSync(fromBase64(document.getElementById(id)?.textContent ?? ''));
}

export const embeddedAssets: AssetSource = {
  wasm(name) {
    // Lockdown Mode on iOS takes WebAssembly away.
    const module = compiled.get(name) ?? failingAs('engineUnavailable', () => WebAssembly.compile(embeddedBytes(name)));
    compiled.set(name, module);
    return module;
  },
  font: async (name) => embeddedBytes(name),
};
