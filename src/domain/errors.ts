export const ERROR_CODES = [
  'cancelled',
  'unexpected',
  'engineStopped',
  'engineUnavailable',
  'outOfMemory',
  'offline',
  'lowStorage',
  'storageFailed',
  'fileMissing',
  'emptyFile',
  'fileTooLarge',
  'notPdf',
  'damagedPdf',
  'tooManyPages',
  'passwordRequired',
  'wrongPassword',
  'invalidPassword',
  'unsupportedEncryption',
  'invalidPages',
  'mergeLimit',
  'unsupportedImage',
  'damagedImage',
  'imageTooLarge',
  'textEncoding',
  'emptyText',
  'missingCharacters',
  'photosDenied',
  'cameraFailed',
  'xfaOnlyForm',
  'invalidFieldValue',
  'cannotFit',
  'redactionIncomplete',
  'nothingToRedact',
  'damagedArchive',
  'splitTooLarge',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values for the message's placeholders. A `name` is shown before the message, as the file at fault. */
export type ErrorDetails = Record<string, string | number>;

/** An error as plain data, fit to cross a channel or sit in a store. */
export interface Failure {
  code: ErrorCode;
  details: ErrorDetails;
}

export class AppError extends Error implements Failure {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.details = details;
  }
}

const OUT_OF_MEMORY = /out of memory|allocation failed|cannot enlarge memory/i;

function isFailure(error: unknown): error is Failure {
  return ERROR_CODES.includes((error as Failure | undefined)?.code as ErrorCode);
}

/** A library's own message is dropped, since it may quote the document. */
export function toFailure(error: unknown, fallback: ErrorCode = 'unexpected'): Failure {
  if (isFailure(error)) return { code: error.code, details: error.details };
  return { code: OUT_OF_MEMORY.test(String(error)) ? 'outOfMemory' : fallback, details: {} };
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return isFailure(error) && codes.includes(error.code);
}

/** Runs `work`, giving any foreign error the code `fallback`, and adding `details` to every error. */
export async function failingAs<T>(
  fallback: ErrorCode,
  work: () => T | Promise<T>,
  details: ErrorDetails = {},
): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    const failure = toFailure(cause, fallback);
    throw new AppError(failure.code, { ...details, ...failure.details }, { cause });
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}
