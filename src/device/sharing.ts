import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services/contracts/sharing';
import { onErrand } from '@/services/errands';
import { toUri } from './files';

export const sharing: Sharing = {
  async shareFiles(paths, mimeType) {
    if (paths.length === 1) return onErrand(() => shareAsync(toUri(paths[0]), { mimeType }));
    // Expo Go lacks this module, and merely importing it throws there.
    const { default: shareSheet } = await import('react-native-share');
    await onErrand(() => shareSheet.open({ urls: paths.map(toUri), type: mimeType, failOnCancel: false }));
  },
  async shareText(subject, message) {
    await onErrand(() => Share.share({ title: subject, message }, { subject }));
  },
};
