import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

/** What these depend on is mostly build tooling, which no phone receives. */
const PLATFORM = /^(@expo\/|expo($|-)|react-native(-worklets)?$)/;

function manifestIn(folder: string): Manifest {
  return JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
}

const names = new Set(Object.keys(manifestIn('.').dependencies ?? {}));
const licences = [];
for (const name of names) {
  const folder = `node_modules/${name}`;
  if (name.startsWith('@types/') || !existsSync(folder)) continue;
  const { license = '', dependencies = {} } = manifestIn(folder);
  if (!PLATFORM.test(name)) Object.keys(dependencies).forEach((dependency) => names.add(dependency));
  const notices = readdirSync(folder, { withFileTypes: true }).filter(
    (entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name),
  );
  const text = notices.map((notice) => readFileSync(`${folder}/${notice.name}`, 'utf8').trim()).join('\n\n');
  // The files are wrapped for a terminal, which reads badly on a phone.
  licences.push({ name, licence: license, text: text.replace(/(\S) *\r?\n *(?=\w)/g, '$1 ') });
}

mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/licences.json', JSON.stringify(licences.sort((a, b) => a.name.localeCompare(b.name))));
