import { addEventListener, getInitialURL } from 'expo-linking';
import { ignore } from '@/domain/ignore';
import { incomingFileAt } from '@/domain/incoming-file';
import type { Inbox } from '@/services/contracts/inbox';
import { files, toUri } from './files';

const IOS_COPIES = 'data/Inbox';

export const inbox: Inbox = {
  subscribe(listener) {
    const heardNames = new Set<string | undefined>();

    function receive(url: string | null): void {
      const file = incomingFileAt(url ?? '');
      if (!file) return;
      heardNames.add(file.name);
      listener(file);
    }

    /** A copy that came during start-up, or that waited behind the lock when the app was closed, is still there. */
    async function catchUp(): Promise<void> {
      receive(await getInitialURL());
      const waiting = (await files.list(IOS_COPIES)).map((name) => toUri(`${IOS_COPIES}/${name}`));
      waiting.filter((url) => !heardNames.has(incomingFileAt(url)?.name)).forEach(receive);
    }

    catchUp().catch(ignore);
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};
