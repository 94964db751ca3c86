import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Photos } from '@/services/contracts/photos';
import { onErrand } from '@/services/errands';
import { toUri } from './files';

/** From this version on, adding a photo needs no permission. */
const ANDROID_11 = 30;
const WRITE_ONLY = true;

export const photos: Photos = {
  async requestAccess() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
    return (await onErrand(() => requestPermissionsAsync(WRITE_ONLY, []))).granted;
  },
  async add(path) {
    await Asset.create(toUri(path));
  },
};
