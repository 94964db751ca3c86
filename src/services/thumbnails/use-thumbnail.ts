import { useQuery } from '@tanstack/react-query';
import type { DocumentRecord } from '@/domain/document';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtime-context';
import { createThumbnails, type FindThumbnail } from './thumbnails';

export interface Thumbnail {
  uri: string | null | undefined;
  /** Changes when the picture has been drawn again under the same address. */
  version: string;
  /** The picture did not load, as when the cache has been emptied. */
  noteMissing(): void;
}

const REMEMBERED_MS = 60_000;
const finders = new WeakMap<Runtime, FindThumbnail>();

function finderFor(runtime: Runtime): FindThumbnail {
  const finder = finders.get(runtime) ?? createThumbnails(runtime);
  finders.set(runtime, finder);
  return finder;
}

/** A row that scrolls away before its turn is not drawn. */
export function useThumbnail(document: DocumentRecord): Thumbnail {
  const runtime = useRuntime();
  const { data, dataUpdatedAt, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['thumbnail', document.filePath],
    queryFn: ({ signal }) => finderFor(runtime)(document, signal),
    gcTime: REMEMBERED_MS,
    retryOnMount: false,
  });
  return {
    uri: data,
    version: `${document.filePath}:${dataUpdatedAt}`,
    noteMissing: () => void (isFetchedAfterMount || refetch()),
  };
}
