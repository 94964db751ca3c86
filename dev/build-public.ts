import { cpSync } from 'node:fs';

for (const name of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(`node_modules/canvaskit-wasm/bin/full/${name}`, `dev/public/generated/${name}`);
}
cpSync('assets/generated/engine.html', 'dev/public/generated/engine.html');
