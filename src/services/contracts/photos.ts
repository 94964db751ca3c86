export type Photos = unknown;
