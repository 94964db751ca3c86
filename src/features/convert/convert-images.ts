import type { DocumentRecord } from '@/domain/document';
import { failingAs } from '@/domain/errors';
import { checkFileSize, LIMITS } from '@/domain/limits';
import type { PickedFile } from '@/domain/routes';
import type { ImagesToPdfOptions } from '@/engine/convert/images-to-pdf';
import type { OperationInput } from '@/engine/host/protocol';
import type { Job } from '@/services/jobs/job';
import type { Runtime } from '@/services/runtime';
import { requireSize } from '@/services/storage/checks';

export interface PickedImage extends PickedFile {
  sizeBytes: number;
}

interface Conversion extends ImagesToPdfOptions {
  picked: PickedImage[];
  name: string;
}

const SIGNATURE_BYTES = 6;

/** Fails, with the file's name, unless it is a JPEG or PNG. */
export function admitImage(
  { files, engine }: Pick<Runtime, 'files' | 'engine'>,
  file: PickedFile,
): Promise<PickedImage> {
  const admit = async (): Promise<PickedImage> => {
    const sizeBytes = await requireSize(files, file.uri);
    checkFileSize(sizeBytes, LIMITS.pdfBytes);
    const startBase64 = await files.readBase64(file.uri, 0, Math.min(sizeBytes, SIGNATURE_BYTES));
    await engine.run('checkImageType', { startBase64 });
    return { ...file, sizeBytes };
  };
  return failingAs('fileMissing', admit, { name: file.name });
}

export function totalBytes(picked: PickedImage[]): number {
  return picked.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export async function convertImages(job: Job, { picked, name, ...options }: Conversion): Promise<DocumentRecord[]> {
  checkFileSize(totalBytes(picked), LIMITS.pdfBytes);
  const images: OperationInput<'imagesToPdf'>['images'] = [];
  for (const file of picked) {
    // Reading fills the first half of the bar.
    job.beginPart(images.length, 2 * picked.length);
    const named = { name: file.name };
    images.push({ ...named, bytes: await failingAs('fileMissing', () => job.uploadFile(file.uri), named) });
  }
  job.beginPart(1, 2);
  const pdf = await job.run('imagesToPdf', { images, ...options });
  images.forEach(({ bytes }) => job.release(bytes));
  return job.save([{ pdf, name, source: 'convert' }]);
}
