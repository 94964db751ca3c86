import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '@/domain/errors';
import { once } from '@/domain/once';
import { loadWasm } from '../assets';

export type Pdfium = WrappedPdfiumModule;

export const startPdfium = once(async (): Promise<Pdfium> => {
  const module = await loadWasm('pdfium');
  const api = await new Promise<Pdfium>((resolve, reject) => {
    init({
      instantiateWasm(imports, receive) {
        WebAssembly.instantiate(module, imports).then(receive, reject);
        return {};
      },
    }).then(resolve, reject);
  });
  api.PDFiumExt_Init();
  return api;
});

export function allocate(api: Pdfium, size: number): number {
  const pointer = api.pdfium.wasmExports.malloc(size);
  if (!pointer) throw new AppError('outOfMemory');
  return pointer;
}

/** Lends `borrow` some of PDFium's memory. */
export function withMemory<T>(api: Pdfium, size: number, borrow: (pointer: number) => T): T {
  const pointer = allocate(api, size);
  try {
    return borrow(pointer);
  } finally {
    api.pdfium.wasmExports.free(pointer);
  }
}

/** For the calls that give their text's size in bytes when handed no buffer. */
export function readUtf16(api: Pdfium, fill: (pointer: number, size: number) => number): string {
  const size = fill(0, 0);
  if (size <= 2) return '';
  return withMemory(api, size, (pointer) => {
    fill(pointer, size);
    return api.pdfium.UTF16ToString(pointer);
  });
}
