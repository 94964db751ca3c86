import type { DeviceLock } from './device-lock';
import type { EngineHost } from './engine-host';
import type { FileStore } from './file-store';
import type { Imaging } from './imaging';
import type { Inbox } from './inbox';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { SignaturePad } from './signature-pad';
import type { Speech } from './speech';
import type { TextRecognizer } from './text-recognizer';
import type { AdSlot, QuotaCheck, SubscriptionService } from './vendors';

export interface DeviceServices {
  files: FileStore;
  EngineHost: EngineHost;
  sharing: Sharing;
  photos: Photos;
  speech: Speech;
  imaging: Imaging;
  SignaturePad: SignaturePad;
  deviceLock: DeviceLock;
  inbox: Inbox;
}

/** A vendor that is not handed in is no part of that build. */
export interface VendorServices {
  subscription?: SubscriptionService;
  adSlot?: AdSlot;
  quotaCheck?: QuotaCheck;
  textRecognizer?: TextRecognizer;
}

/** All that an entry point hands to the app. */
export type Services = DeviceServices & VendorServices;
