/** The phone's own screen lock: a face, a fingerprint or its passcode. */
export interface DeviceLock {
  /** False on a phone that has no screen lock. */
  isAvailable(): Promise<boolean>;
  /** False if the user cancels or is not recognised. */
  authenticate(reason: string): Promise<boolean>;
  setHiddenInSwitcher(isHidden: boolean): Promise<void>;
}
