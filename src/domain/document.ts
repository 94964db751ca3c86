export type Stamp = 'none' | 'confidential' | 'draft' | 'private';

export type DocumentOrigin = 'scan' | 'idScan' | 'import' | 'merge' | 'split' | 'convert' | 'text';

export type DocumentOrder = 'date' | 'name' | 'size';

/** What a PDF says of itself. One that needs a password keeps its title, author and keywords to itself. */
export interface PdfFacts {
  pageCount: number;
  isEncrypted: boolean;
  /** False for a file that is only restricted: it is encrypted, yet opens for anyone. */
  needsPassword: boolean;
  /** Carries a digital signature, which any rewrite breaks. */
  isSigned: boolean;
  title: string;
  author: string;
  keywords: string[];
}

export interface DocumentRecord extends PdfFacts {
  id: string;
  /** Without the .pdf ending. */
  name: string;
  /** Relative to app storage. A file never changes: each revision has a path of its own. */
  filePath: string;
  sizeBytes: number;
  createdAt: string;
  updatedAt: string;
  stamp: Stamp;
  source: DocumentOrigin;
  /** Where the viewer resumes, counted from 1. */
  lastPage: number;
  isFavourite: boolean;
  /** Set while the document is in Recently deleted. */
  deletedAt: string | null;
}

export const NO_METADATA: Pick<PdfFacts, 'title' | 'author' | 'keywords'> = { title: '', author: '', keywords: [] };

export function splitKeywords(list: string): string[] {
  return list
    .split(/[,;]/)
    .map((keyword) => keyword.trim())
    .filter(Boolean);
}
