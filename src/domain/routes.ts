/** A file that a system picker handed over. Whoever takes it deletes the picker's copy when done. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Without a document, the screen asks for one. */
export type DocumentToolParams = { documentId?: string } | undefined;

export type DocumentToolId =
  | 'protect'
  | 'unprotect'
  | 'watermark'
  | 'stamp'
  | 'redact'
  | 'hiddenData'
  | 'split'
  | 'organize'
  | 'fitToSize'
  | 'sign'
  | 'toImages'
  | 'listen'
  | 'metadata';

/** `resumes` goes on with the unfinished scan without asking. */
type ScanParams = { resumes?: boolean } | undefined;

/** A tool's id is also the name of its route. */
type ToolRoutes = Record<DocumentToolId, DocumentToolParams> & {
  scan: ScanParams;
  idCard: ScanParams;
  merge: { documentIds?: string[] } | undefined;
  imagesToPdf: { files?: PickedFile[] } | undefined;
  textToPdf: { file?: PickedFile } | undefined;
};

export type ToolId = keyof ToolRoutes;

export type TabName = 'files' | 'tools' | 'signatures' | 'settings';

export type Routes = ToolRoutes & {
  tabs: { screen: TabName } | undefined;
  viewer: { documentId: string; page?: number; find?: string };
  signaturePad: undefined;
  recentlyDeleted: undefined;
  exportAll: undefined;
  paywall: undefined;
  support: undefined;
  privacy: undefined;
};
