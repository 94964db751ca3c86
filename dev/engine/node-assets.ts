import { readFile } from 'node:fs/promises';
import { FONT_FILES, WASM_FILES, type AssetSource } from '@/engine/assets';

export const nodeAssets: AssetSource = {
  wasm: async (name) => WebAssembly.compile(await readFile(`node_modules/${WASM_FILES[name]}`)),
  font: async (name) => new Uint8Array(await readFile(`node_modules/${FONT_FILES[name]}`)),
};
