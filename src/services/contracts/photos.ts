/** The phone's photo library, which the app may add to but never reads. */
export interface Photos {
  /** Asks the user, where the system needs that. False if they refuse. */
  requestAccess(): Promise<boolean>;
  /** Adds a copy of a JPEG or PNG in app storage. */
  add(path: string): Promise<void>;
}
