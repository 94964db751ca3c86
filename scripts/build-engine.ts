import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { FONT_FILES, WASM_FILES } from '@/engine/assets';

function bundle(entry: string): string {
  return buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    // The codecs work out their own address at import, though they are handed their WebAssembly.
    define: { 'import.meta.url': '"https://localhost/"' },
  }).outputFiles[0].text;
}

// Android's WebView takes a page of at most 20 MiB, counted after it has encoded it as base64.
function dataBlock(id: string, bytes: Buffer): string {
  return `<script type="application/octet-stream" id="${id}">${gzipSync(bytes).toString('base64')}</script>`;
}

const script = bundle('src/engine/host/page.ts');
const scriptHash = createHash('sha256').update(script).digest('base64');
const policy = `default-src 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'; worker-src blob:`;

const page = [
  '<!doctype html><html lang="en"><meta charset="utf-8"><title>Quirelock engine</title>',
  `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  dataBlock('worker', Buffer.from(bundle('src/engine/host/worker.ts'))),
  ...Object.entries({ ...WASM_FILES, ...FONT_FILES }).map(([id, path]) =>
    dataBlock(id, readFileSync(`node_modules/${path}`)),
  ),
  `<script>${script}</script>`,
];

mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/engine.html', page.join('\n'));
