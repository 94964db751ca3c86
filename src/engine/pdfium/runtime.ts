import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { MEGABYTE } from '@/domain/limits';
import { loadWasm } from '../assets';
import { loadSubstituteFonts, offerSubstituteFonts } from './substitute-fonts';
import { watchForTraps } from './traps';

export type Pdfium = WrappedPdfiumModule;

const MAX_RESTING_HEAP_BYTES = 128 * MEGABYTE;
/** The largest allowed photo needs up to 800 MB. A small file can ask for far more, and take the whole page down. */
const MAX_HEAP_BYTES = 1000 * MEGABYTE;

/** The instance that the next document opens in. */
let current: { starting: Promise<Pdfium>; api?: Pdfium } | undefined;
const trapListeners: ((api: Pdfium) => void)[] = [];

function retire(api: Pdfium): void {
  if (current?.api === api) current = undefined;
}

function withHeapLimit({ env, ...others }: WebAssembly.Imports): WebAssembly.Imports {
  function growHeap(sizeBytes: number): boolean {
    if (sizeBytes >>> 0 > MAX_HEAP_BYTES) throw new RangeError('Out of memory');
    return (env.emscripten_resize_heap as typeof growHeap)(sizeBytes);
  }
  return { ...others, env: { ...env, emscripten_resize_heap: growHeap } };
}

function instantiate(module: WebAssembly.Module): Promise<Pdfium> {
  return new Promise((resolve, reject) => {
    init({
      printErr: ignore,
      instantiateWasm(imports, receive) {
        WebAssembly.instantiate(module, withHeapLimit(imports)).then(receive, reject);
        return {};
      },
    }).then(resolve, reject);
  });
}

async function startInstance(): Promise<Pdfium> {
  const [instance, fonts] = await Promise.all([loadWasm('pdfium').then(instantiate), loadSubstituteFonts()]);
  const api = watchForTraps(instance, () => {
    retire(api);
    trapListeners.forEach((listener) => listener(api));
  });
  api.PDFiumExt_Init();
  offerSubstituteFonts(api, fonts);
  return api;
}

export async function startPdfium(): Promise<Pdfium> {
  const instance = (current ??= { starting: startInstance() });
  try {
    return (instance.api = await instance.starting);
  } catch (error) {
    current = undefined;
    throw error;
  }
}

/** A trap stops PDFium halfway through changing its own memory, so no new document opens in that instance. */
export function whenTrapped(listener: (api: Pdfium) => void): void {
  trapListeners.push(listener);
}

/** A heap never shrinks. The way to give a large one back is to let its instance go with its last document. */
export function retireIfSwollen(api: Pdfium): void {
  if (api.pdfium.HEAPU8.length > MAX_RESTING_HEAP_BYTES) retire(api);
}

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
