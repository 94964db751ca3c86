import { importFiles, sortByKind } from '@/services/documents/import-files';

/** Puts files, given as { 'name.pdf': bytes }, where a picker would. */
export function pick({ files }, given) {
  return Object.entries(given).map(([name, bytes]) => {
    const uri = `cache/DocumentPicker/${name}`;
    files.contents.set(uri, Buffer.from(bytes));
    return { uri, name };
  });
}

/** Does what Import does after its picker, and gives the tally. */
export async function importInto(runtime, given) {
  const sorted = await sortByKind(runtime.files, pick(runtime, given));
  return (await runtime.jobs.start({ work: (job) => importFiles(runtime, job, sorted) }).outcome).result;
}

export const causes = ({ refusals }) => Object.fromEntries(refusals.map(({ code, details }) => [details.name, code]));
