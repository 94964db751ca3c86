import { createBirpc } from 'birpc';
import { AppError } from '@/domain/errors';
import { bytesOf, hold, release, transferCalls } from '@/engine/host/byte-store';
import { isBytes, isHandle, replaceDeep, withPlainError } from '@/engine/host/values';
import { operations } from '@/engine/operations';
import { importPdfs } from '@/services/documents/import-pdfs';
import { createEngine } from '@/services/engine/client';
import { openRuntime } from '@/services/runtime';
import { memoryFiles } from './memory-files';
import { nodeDatabaseFile } from './node-database';

/** Answers the app's side of the channel as the engine page does, but calls the operations directly. */
function serve({ connection }) {
  const stops = new Map();
  const outputs = [];
  const app = createBirpc(
    {
      ...transferCalls,
      endWorker: (workerId) => stops.get(workerId)?.(new AppError('cancelled')),
      run: (workerId, { callId, name, input }) =>
        new Promise((resolve, reject) => {
          stops.set(workerId, reject);
          const copied = replaceDeep(input, isHandle, (handle) => bytesOf(handle).slice());
          const running = operations[name](copied, (fraction) => app.progress(callId, fraction));
          running.then(
            (output) => resolve(replaceDeep(output, isBytes, (bytes) => outputs[outputs.push(hold(bytes)) - 1])),
            reject,
          );
        }),
    },
    {
      post: connection.receive,
      on: (postMessage) => connection.attach({ postMessage }),
      serialize: (message) => JSON.stringify(withPlainError(message)),
      deserialize: JSON.parse,
      eventNames: ['ready', 'progress'],
    },
  );
  app.ready();
  return () => outputs.forEach(release);
}

export function memorySurroundings(entitlement = null) {
  return {
    isConnected: async () => true,
    loadEntitlement: async () => entitlement,
    storeEntitlement: async (stored) => void (entitlement = stored),
  };
}

/** The app without its screens. Pass the same `files` and `databaseFile` again for a restart. */
export async function nodeRuntime({
  files = memoryFiles(),
  databaseFile = nodeDatabaseFile(),
  accessSurroundings = memorySurroundings(),
  ...services
} = {}) {
  const engine = createEngine(files);
  let forgetOutputs = serve(engine.lives.getState());
  engine.lives.subscribe((life) => {
    forgetOutputs();
    forgetOutputs = serve(life);
  });
  return {
    ...(await openRuntime({
      services: { files, ...services },
      engine,
      databaseFile,
      accessSurroundings,
      rebuild: { fallbackName: 'Recovered' },
    })),
    databaseFile,
  };
}

/** Imports one PDF that needs no password, and gives its record. */
export async function addDocument(runtime, name, bytes) {
  const uri = `cache/DocumentPicker/${name}.pdf`;
  runtime.files.contents.set(uri, Buffer.from(bytes));
  const outcome = await runtime.jobs.start({ work: (job) => importPdfs(job, [{ uri, name: `${name}.pdf` }]) }).outcome;
  return outcome.result.documents[0];
}
