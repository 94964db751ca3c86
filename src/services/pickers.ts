import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { PickedFile } from '@/domain/routes';
import { onErrand } from './errands';

export const PICKABLE_TYPES = {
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

/** iOS always makes a copy of its own, and deletes it about a minute later. This moves it to where Android's are. */
async function keep({ uri, name }: PickedFile): Promise<PickedFile> {
  if (Platform.OS !== 'ios') return { uri, name };
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const kept = new File(folder, uuid());
  await new File(uri).move(kept);
  return { uri: kept.uri, name };
}

/** None if the user cancels. */
export async function askForFiles(mimeTypes: string[], { multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await onErrand(() =>
    getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory: Platform.OS !== 'ios', base64: false }),
  );
  return Promise.all((assets ?? []).map(keep));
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
