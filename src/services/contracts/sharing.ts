export interface Sharing {
  /** Opens the system's share sheet for files under `cache/`, each by the name that its path ends in. */
  shareFiles(paths: string[], mimeType: string): Promise<void>;
  shareText(subject: string, text: string): Promise<void>;
}
