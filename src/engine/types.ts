import type { PdfFacts } from '@/domain/document';
import type { Size } from '@/domain/geometry';

/** An operation's second parameter. It takes the share of the work that is done, from 0 to 1. */
export type ReportProgress = (fraction: number) => void;

export interface PdfSource {
  bytes: Uint8Array;
  password?: string;
  /** What is made from a protected file is protected too, unless this is set. */
  dropProtection?: boolean;
}

export interface Protection {
  /** Empty for a file that is only restricted. */
  password: string;
  /** The standard security handler's P flags. */
  permissionFlags: number;
}

export interface SavedPdf {
  bytes: Uint8Array;
  facts: PdfFacts;
}

/** RGBA, not premultiplied. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}
