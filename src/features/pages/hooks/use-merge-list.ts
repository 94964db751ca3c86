import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { showFailure } from '@/components/overlay/Toast';
import type { DocumentRecord } from '@/domain/document';
import { withMove } from '@/domain/move';
import { useRuntime } from '@/services/runtime-context';

/** One document may be listed twice, so an entry has a key of its own. */
interface MergeEntry {
  key: string;
  document: DocumentRecord;
}

export interface MergeList {
  entries: MergeEntry[];
  isLoading: boolean;
  add(documents: DocumentRecord[]): void;
  move(from: number, to: number): void;
  remove(index: number): void;
}

function toEntries(documents: (DocumentRecord | null)[]): MergeEntry[] {
  return documents.flatMap((document) => (document ? { key: uuid(), document } : []));
}

export function useMergeList(firstIds: string[] | undefined): MergeList {
  const { library } = useRuntime();
  const [entries, setEntries] = useState<MergeEntry[]>([]);
  const [isLoading, setIsLoading] = useState(firstIds !== undefined);

  useEffect(() => {
    if (!firstIds) return;
    void Promise.all(firstIds.map((id) => library.find(id)))
      .then((found) => setEntries(toEntries(found)), showFailure)
      .finally(() => setIsLoading(false));
  }, [library, firstIds]);

  return {
    entries,
    isLoading,
    add: (documents) => setEntries([...entries, ...toEntries(documents)]),
    move: (from, to) => setEntries(withMove(entries, from, to)),
    remove: (index) => setEntries(entries.filter((_, other) => other !== index)),
  };
}
