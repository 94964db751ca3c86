import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ignore } from '@/domain/ignore';
import { onErrand } from '@/services/errands';

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks when the scanner opens, and looks again when the user comes back from the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    // On Android, `canAskAgain` stays false for good once the prompt has been closed without an answer.
    check()
      .then((known) => (known.granted ? known : onErrand(request)))
      .catch(ignore)
      .finally(() => setHasAsked(true));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check().catch(ignore));
    return () => subscription.remove();
  }, [request, check]);

  if (permission?.granted) return 'granted';
  return hasAsked ? 'denied' : 'asking';
}
