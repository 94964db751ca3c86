import { fromBase64 } from '@exodus/bytes/base64.js';
import { gunzipSync } from 'fflate';
import { failingAs } from '@/domain/errors';
import type { AssetSource } from '../assets';
import { remember } from '../remember';

const modules = new Map<string, Promise<WebAssembly.Module>>();
const fonts = new Map<string, Uint8Array>();

/** The build writes each asset into the page gzipped, as a block of base64. */
export function embeddedBytes(id: string): Uint8Array<ArrayBuffer> {
  return gunzipSync(fromBase64(document.getElementById(id)?.textContent ?? ''));
}

function compile(id: string): Promise<WebAssembly.Module> {
  // Lockdown Mode on iOS takes WebAssembly away.
  return failingAs('engineUnavailable', () => WebAssembly.compile(embeddedBytes(id)));
}

export const embeddedAssets: AssetSource = {
  wasm: (name) => remember(modules, name, compile),
  // A copy, since the bytes move to the worker.
  font: async (name) => remember(fonts, name, embeddedBytes).slice(),
};
