import { NO_METADATA, splitKeywords, type PdfFacts } from '@/domain/document';
import type { Protection } from '../types';

interface PdfDescription {
  pageCount: number;
  isSigned: boolean;
  protection: Protection | null;
  readInfo(key: 'Title' | 'Author' | 'Keywords'): string;
}

/** Facts go into every list, and a file can state megabytes of them. The file itself keeps all. */
const MAX_TEXT_LENGTH = 1000;

export function factsOf({ pageCount, isSigned, protection, readInfo }: PdfDescription): PdfFacts {
  const read: typeof readInfo = (key) => readInfo(key).slice(0, MAX_TEXT_LENGTH);
  const needsPassword = Boolean(protection?.password);
  const metadata = needsPassword
    ? NO_METADATA
    : { title: read('Title'), author: read('Author'), keywords: splitKeywords(read('Keywords')) };
  return { pageCount, isSigned, isEncrypted: protection !== null, needsPassword, ...metadata };
}
