import { addEventListener, getInitialURL } from 'expo-linking';
import { ignore } from '@/domain/ignore';
import { incomingFileAt } from '@/domain/incoming-file';
import type { Inbox } from '@/services/contracts/inbox';

export const inbox: Inbox = {
  subscribe(listener) {
    function receive(url: string | null): void {
      const file = incomingFileAt(url ?? '');
      if (file) listener(file);
    }
    getInitialURL().then(receive, ignore);
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};
