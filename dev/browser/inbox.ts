import type { Inbox } from '@/services/contracts/inbox';

/** A browser has no "Open with", so a file that is dropped on the app stands in. */
export const inbox: Inbox = {
  subscribe(listener) {
    const listening = new AbortController();
    function receive(event: DragEvent): void {
      event.preventDefault();
      for (const file of Array.from(event.dataTransfer?.files ?? [])) {
        listener({ uri: URL.createObjectURL(file), name: file.name, isCopy: true });
      }
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal: listening.signal });
    window.addEventListener('drop', receive, { signal: listening.signal });
    return () => listening.abort();
  },
};
