import { useEffect, useMemo } from 'react';
import { ignore } from '@/domain/ignore';
import type { PickedFile } from '@/domain/routes';
import { useRuntime } from '@/services/runtime-context';

interface PickerCopies {
  adopt(file: PickedFile): void;
  discard(file: PickedFile): void;
}

/** Keeps a picker's copies until the screen closes, so that a failed job can be tried again, and then deletes them. */
export function usePickerCopies(): PickerCopies {
  const { files } = useRuntime();
  const copies = useMemo(() => {
    const uris = new Set<string>();
    const remove = (uri: string): void => {
      uris.delete(uri);
      files.remove(uri).catch(ignore);
    };
    return {
      adopt: ({ uri }: PickedFile) => void uris.add(uri),
      discard: ({ uri }: PickedFile) => remove(uri),
      discardAll: () => uris.forEach(remove),
    };
  }, [files]);
  useEffect(() => copies.discardAll, [copies]);
  return copies;
}
