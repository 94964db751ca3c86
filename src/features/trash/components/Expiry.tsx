import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ignore } from '@/domain/ignore';
import { useRuntime } from '@/services/runtime-context';

/** Erases what has had its time in Recently deleted: at launch, and on each return, since an app can run for weeks. */
export function Expiry(): null {
  const { library } = useRuntime();
  useEffect(() => {
    const sweep = (): void => void library.eraseExpired(new Date()).catch(ignore);
    sweep();
    const subscription = AppState.addEventListener('change', (status) => status === 'active' && sweep());
    return () => subscription.remove();
  }, [library]);
  return null;
}
