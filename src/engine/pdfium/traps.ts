import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError, toFailure } from '@/domain/errors';

type Call = (...parameters: unknown[]) => unknown;

/** A failed check within PDFium, or a stack that it overflowed. */
function isTrap(error: unknown): boolean {
  return error instanceof WebAssembly.RuntimeError || error instanceof RangeError;
}

/** The same calls, except that a trap is reported to `onTrap` and thrown as an AppError. */
export function watchForTraps({ pdfium, ...calls }: WrappedPdfiumModule, onTrap: () => void): WrappedPdfiumModule {
  const watch =
    (call: Call): Call =>
    (...parameters) => {
      try {
        return call(...parameters);
      } catch (cause) {
        if (!isTrap(cause)) throw cause;
        onTrap();
        throw new AppError(toFailure(cause, 'damagedPdf').code, {}, { cause });
      }
    };
  const watched = Object.entries(calls).map(([name, call]) => [name, watch(call as Call)]);
  return { ...Object.fromEntries(watched), pdfium };
}
