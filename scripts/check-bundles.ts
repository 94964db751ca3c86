import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const NOT_FOR_RELEASE = /^\/?(dev|test|bench)\//;

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const sources: string[] = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources);
  // Without this, a change in how the maps spell paths would let anything through.
  assert.ok(sources.includes('/src/app/App.tsx'), `The ${platform} source map does not list the app.`);
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, and none from dev/ or test/.`);
}
