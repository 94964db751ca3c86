export type Speech = unknown;
