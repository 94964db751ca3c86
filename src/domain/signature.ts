export const INKS = { black: '#000000', blue: '#1D3FBF' } as const;

export interface Signature {
  id: string;
  /** Relative to app storage. The PNG is transparent, and trimmed to its ink. */
  pngPath: string;
  strokeColor: string;
  createdAt: string;
}
