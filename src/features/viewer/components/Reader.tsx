import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { Measured } from '@/components/page/Measured';
import { PageStrip } from '@/components/page/PageStrip';
import { usePalette } from '@/components/palette';
import type { DocumentRecord } from '@/domain/document';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useMatchCursor, type Search } from '../hooks/use-match-cursor';
import { useRememberedPage } from '../hooks/use-remembered-page';
import { FindBar, MatchBar } from './FindBars';
import { PageColumn, type PageColumnHandle } from './PageColumn';
import { TitleBar } from './TitleBar';

interface ReaderProps {
  /** As it is now. The document's own record is as it was when it opened. */
  record: DocumentRecord;
  document: OpenDocument;
  page: number;
  onPage(page: number): void;
  search: Search | null;
  onSearch(search: Search | null): void;
}

export function Reader({ record, document, page, onPage, search, onSearch }: ReaderProps): ReactNode {
  const { well } = usePalette();
  const pageCount = document.pageSizes.length;
  const column = useRef<PageColumnHandle>(null);
  const cursor = useMatchCursor(document, search);
  const jumpTo = useCallback((target: number) => column.current?.goTo(target), []);
  const startSearch = (): void => onSearch({ query: '', fromPage: page });
  useRememberedPage(record, page);

  return (
    <>
      {search ? (
        <FindBar
          query={search.query}
          onChange={(query) => onSearch({ ...search, query })}
          onClose={() => onSearch(null)}
        />
      ) : (
        <TitleBar record={record} reading={{ page, pageCount, onJump: jumpTo, onFind: startSearch }} />
      )}
      <View style={[layout.fill, { backgroundColor: well }]}>
        <Measured>
          {(viewport) => (
            <PageColumn
              ref={column}
              document={document}
              viewport={viewport}
              startPage={page}
              onPage={onPage}
              matches={cursor.matches}
              currentMatch={cursor.matches[cursor.index]}
            />
          )}
        </Measured>
      </View>
      {search ? (
        <MatchBar query={search.query} cursor={cursor} pageCount={pageCount} />
      ) : (
        <PageStrip document={document} page={page} onSelect={jumpTo} />
      )}
    </>
  );
}
