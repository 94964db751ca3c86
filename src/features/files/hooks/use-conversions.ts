import { useState } from 'react';
import { ignore } from '@/domain/ignore';
import type { PickedFile } from '@/domain/routes';
import type { SortedFiles } from '@/services/documents/import-files';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';

type Convertible = Pick<SortedFiles, 'image' | 'text'>;

/** Picked pictures and text files, which wait for their turn in a converter. */
export interface Conversions {
  waitingCount: number;
  add(files: Convertible, options: { opensFirst: boolean }): void;
  openNext(): void;
  discard(): void;
}

type Turn = { route: 'imagesToPdf' | 'textToPdf'; files: PickedFile[] };

export function useConversions(): Conversions {
  const { files: store } = useRuntime();
  const routes = useRoutes();
  const [turns, setTurns] = useState<Turn[]>([]);
  const waiting = turns.flatMap(({ files }) => files);

  function open(turn: Turn | undefined): void {
    if (turn?.route === 'imagesToPdf') routes.navigate('imagesToPdf', { files: turn.files });
    if (turn?.route === 'textToPdf') routes.navigate('textToPdf', { file: turn.files[0] });
  }

  return {
    waitingCount: waiting.length,
    add({ image, text }, { opensFirst }) {
      const added = text.map((file): Turn => ({ route: 'textToPdf', files: [file] }));
      if (image.length > 0) added.unshift({ route: 'imagesToPdf', files: image });
      if (opensFirst && routes.isFocused()) open(added.shift());
      setTurns((earlier) => [...earlier, ...added]);
    },
    openNext() {
      // The second half of a double tap would hand the converter another file in place of the first.
      if (!routes.isFocused()) return;
      open(turns[0]);
      setTurns(turns.slice(1));
    },
    discard() {
      waiting.forEach(({ uri }) => store.remove(uri).catch(ignore));
      setTurns([]);
    },
  };
}
