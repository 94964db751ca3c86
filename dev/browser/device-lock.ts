export const deviceLock = undefined;
