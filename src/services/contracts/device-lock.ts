export type DeviceLock = unknown;
