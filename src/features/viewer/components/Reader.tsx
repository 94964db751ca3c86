import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { Measured } from '@/components/page/Measured';
import { PageStrip } from '@/components/page/PageStrip';
import { usePalette } from '@/components/palette';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useMatchCursor, type Search } from '../hooks/use-match-cursor';
import { useRememberedPage } from '../hooks/use-remembered-page';
import { MatchBar } from './FindBars';
import { PageColumn, type PageColumnHandle } from './PageColumn';

interface ReaderProps {
  columnRef: Ref<PageColumnHandle>;
  document: OpenDocument;
  search: Search | null;
  page: number;
  /** Hears of the page that is being read. */
  onPage(page: number): void;
  onJump(page: number): void;
}

/** What lies under the top bar once a document is open. */
export function Reader({ columnRef, document, search, page, onPage, onJump }: ReaderProps): ReactNode {
  const { well } = usePalette();
  const cursor = useMatchCursor(document, search);
  useRememberedPage(document.record, page);
  return (
    <>
      <View style={[layout.fill, { backgroundColor: well }]}>
        <Measured>
          {(viewport) => (
            <PageColumn
              ref={columnRef}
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
        <MatchBar query={search.query} cursor={cursor} pageCount={document.pageSizes.length} />
      ) : (
        <PageStrip document={document} page={page} onSelect={onJump} />
      )}
    </>
  );
}
