import { useCallback, useRef, useState, type ReactNode } from 'react';
import { OpeningView } from '@/components/document/OpeningView';
import type { DocumentRecord } from '@/domain/document';
import { clamp } from '@/domain/geometry';
import type { Routes } from '@/domain/routes';
import { useOpenDocument } from '@/services/documents/use-open-document';
import type { Search } from '../hooks/use-match-cursor';
import { ActionSheet } from './ActionSheet';
import { FindBar } from './FindBars';
import type { PageColumnHandle } from './PageColumn';
import { Reader } from './Reader';
import { TitleBar } from './TitleBar';

/** Holds the page and the search, so that they outlast a tool's replacing the file. */
export function DocumentViewer({ record, params }: { record: DocumentRecord; params: Routes['viewer'] }): ReactNode {
  const opening = useOpenDocument(record, { startsAtTop: (params.page ?? record.lastPage) === 1 && !params.find });
  const isOpen = opening.phase === 'open';
  const pageCount = isOpen ? opening.document.pageSizes.length : record.pageCount;
  const [wantedPage, setPage] = useState(params.page ?? record.lastPage);
  const page = clamp(wantedPage, 1, pageCount);
  const [search, setSearch] = useState<Search | null>(params.find ? { query: params.find, fromPage: page } : null);
  const [hasSheet, setHasSheet] = useState(false);
  const column = useRef<PageColumnHandle>(null);
  const onJump = useCallback((target: number) => column.current?.goTo(target), []);
  const onFind = (): void => setSearch({ query: '', fromPage: page });

  return (
    <>
      {isOpen && search ? (
        <FindBar
          query={search.query}
          onChange={(query) => setSearch({ ...search, query })}
          onClose={() => setSearch(null)}
        />
      ) : (
        <TitleBar
          name={record.name}
          onActions={() => setHasSheet(true)}
          reading={isOpen ? { page, pageCount, onJump, onFind } : undefined}
        />
      )}
      {isOpen ? (
        <Reader
          columnRef={column}
          document={opening.document}
          search={search}
          page={page}
          onPage={setPage}
          onJump={onJump}
        />
      ) : (
        <OpeningView opening={opening} />
      )}
      {hasSheet && <ActionSheet record={record} onClose={() => setHasSheet(false)} />}
    </>
  );
}
