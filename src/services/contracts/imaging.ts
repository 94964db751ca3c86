export type Imaging = unknown;
