import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { toFailure } from '@/domain/errors';
import { provideAssets } from '@/engine/assets';
import type { Command } from './command';
import * as commands from './commands';
import { nodeAssets } from './node-assets';

interface Job {
  op: keyof typeof commands;
  inputs: { path: string; password?: string }[];
  output?: string;
}

async function runJob({ op, inputs, output, ...fields }: Job): Promise<object> {
  try {
    const sources = inputs.map(({ path, password }) => ({
      bytes: new Uint8Array(readFileSync(path)),
      name: basename(path),
      password,
    }));
    const { bytes, ...printed }: { bytes?: Uint8Array } = await (commands[op] as Command)(sources, fields);
    if (bytes && output) writeFileSync(output, bytes);
    return { ok: true, ...printed };
  } catch (error) {
    const { code, details } = toFailure(error);
    if (code === 'unexpected' || process.env.DEBUG) console.error(error);
    return { ok: false, error: code, ...details };
  }
}

async function main(jobsPath: string): Promise<void> {
  provideAssets(nodeAssets);
  const jobs: Job[] = JSON.parse(readFileSync(jobsPath, 'utf8'));
  for (const job of jobs) console.log(JSON.stringify(await runJob(job)));
}

void main(process.argv[2]);
