import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '@/domain/routes';
import { onErrand } from './errands';

export const MIME_TYPES = {
  pdf: ['application/pdf'],
  image: ['image/jpeg', 'image/png'],
  text: ['text/plain'],
};

/** These make both platforms hand over a HEIC photo as a JPEG. */
export const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.95,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** None if the user cancels. */
export async function pickFiles(mimeTypes: string[], { multiple = false } = {}): Promise<PickedFile[]> {
  // iOS always makes a copy of its own. Asked for another, it never tells where the first one is.
  const { assets } = await onErrand(() =>
    getDocumentAsync({
      type: mimeTypes,
      multiple,
      copyToCacheDirectory: Platform.OS !== 'ios',
      base64: false,
    }),
  );
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

export function photosOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1) }));
}

export async function pickPhotos({ multiple = false } = {}): Promise<PickedFile[]> {
  return photosOf(
    await onErrand(() =>
      launchImageLibraryAsync({ ...PHOTO_OPTIONS, allowsMultipleSelection: multiple, orderedSelection: true }),
    ),
  );
}
