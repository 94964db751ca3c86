import { addPicked } from '@/services/scans/add-picked';
import { saveScan } from '@/services/scans/save-scan';
import { nodeImaging } from '../../dev/engine/node-imaging';
import { memoryFiles } from './memory-files';
import { nodeRuntime } from './node-runtime';

/** The app without its screens, with the phone's Skia code. */
export function scanningRuntime({ files = memoryFiles(), ...rest } = {}) {
  const imaging = { startThread: () => nodeImaging((location) => files.contents.get(location)) };
  return nodeRuntime({ files, imaging, ...rest });
}

/** Hands the scanner image files, as the photo picker does. */
export async function pick(runtime, images, options = {}) {
  const photos = images.map((bytes, index) => {
    runtime.files.contents.set(`cache/ImagePicker/${index}`, Buffer.from(bytes));
    return { uri: `cache/ImagePicker/${index}`, name: `photo ${index + 1}` };
  });
  const work = (job) => addPicked(job, runtime.scanner, photos, { preferredFilter: 'original', ...options });
  return (await runtime.jobs.start({ work }).outcome).result;
}

export function startSave(runtime, finish = {}) {
  const work = (job) => saveScan(job, runtime.scanner, 'Scan', { pageSize: 'a4', purposeLines: [], ...finish });
  return runtime.jobs.start({ work });
}

/** Saves the scan, and gives the PDF. */
export async function save(runtime, finish) {
  const { result, failure } = await startSave(runtime, finish).outcome;
  if (failure) throw new Error(failure.code);
  return new Uint8Array(runtime.files.contents.get(result[0].filePath));
}

export function editPages({ scanner }, change) {
  return scanner.change({
    pages: scanner.state.getState().pages.map((page, index) => ({ ...page, ...change(index) })),
  });
}
