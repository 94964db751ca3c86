import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';

for (const name of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(`node_modules/canvaskit-wasm/bin/full/${name}`, `dev/public/generated/${name}`);
}
cpSync('assets/generated/engine.html', 'dev/public/generated/engine.html');

buildSync({
  entryPoints: ['dev/browser/imaging-worker.ts'],
  outdir: 'dev/public/generated',
  bundle: true,
  minify: true,
  define: { global: 'globalThis' },
  // Skia asks for these only in Node, or where they are installed.
  external: ['fs', 'path', 'react-native', 'react-native-reanimated'],
});
