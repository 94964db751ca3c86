import { NO_METADATA, splitKeywords, type PdfFacts } from '@/domain/document';
import type { Protection } from '../types';

interface PdfDescription {
  pageCount: number;
  isSigned: boolean;
  protection: Protection | null;
  readInfo(key: 'Title' | 'Author' | 'Keywords'): string;
}

export function factsOf({ pageCount, isSigned, protection, readInfo }: PdfDescription): PdfFacts {
  const needsPassword = Boolean(protection?.password);
  const metadata = needsPassword
    ? NO_METADATA
    : { title: readInfo('Title'), author: readInfo('Author'), keywords: splitKeywords(readInfo('Keywords')) };
  return { pageCount, isSigned, isEncrypted: protection !== null, needsPassword, ...metadata };
}
