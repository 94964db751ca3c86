import './backup-exclusion';
import './randomness';
import type { DeviceServices } from '@/services/contracts/services';
import { deviceLock } from './device-lock';
import { EngineHost } from './EngineHost';
import { files } from './files';
import { imaging } from './imaging';
import { inbox } from './inbox';
import { photos } from './photos';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { speech } from './speech';

export const phoneServices: DeviceServices = {
  files,
  EngineHost,
  sharing,
  photos,
  speech,
  imaging,
  SignaturePad,
  deviceLock,
  inbox,
};
