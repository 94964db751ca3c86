import type { Photos } from '@/services/contracts/photos';
import { sharing } from './sharing';

/** A browser has no photo library, so what is added is downloaded. */
export const photos: Photos = {
  requestAccess: async () => true,
  add: (path) => sharing.shareFiles([path], 'image/*'),
};
