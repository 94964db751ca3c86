import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { layOutColumn } from '@/components/page/page-layout';
import { PageStage } from '@/components/page/PageStage';
import type { Size } from '@/domain/geometry';
import type { Match } from '@/engine/text/search';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useReadingPlace, type ReadingPlace } from '../hooks/use-reading-place';
import { MatchMarks } from './MatchMarks';
import { ScrollThumb } from './ScrollThumb';

const SCREENS_WORTH_A_THUMB = 4;

export type PageColumnHandle = Pick<ReadingPlace, 'goTo'>;

interface PageColumnProps {
  ref: Ref<PageColumnHandle>;
  document: OpenDocument;
  viewport: Size;
  startPage: number;
  onPage(page: number): void;
  matches: Match[];
  /** Brought into view whenever it changes. */
  currentMatch?: Match;
}

/** All of a document's pages, one under another. */
export function PageColumn({
  ref,
  document,
  viewport,
  startPage,
  onPage,
  matches,
  currentMatch,
}: PageColumnProps): ReactNode {
  const { pageSizes } = document;
  const layout = useMemo(() => layOutColumn(pageSizes, viewport), [pageSizes, viewport]);
  const { rig, sight, page, goTo } = useReadingPlace(layout, startPage);
  const isLong = layout.bounds.content.height > viewport.height * SCREENS_WORTH_A_THUMB;
  const reveal = useEffectEvent((match: Match) => goTo(match.page, match.rects[0]));

  useImperativeHandle(ref, () => ({ goTo }), [goTo]);
  useEffect(() => onPage(page), [onPage, page]);
  useEffect(() => currentMatch && reveal(currentMatch), [currentMatch]);

  return (
    <>
      <PageStage
        document={document}
        frames={layout.frames}
        rig={rig}
        sight={sight}
        overlay={({ area, zoom, ...shown }) => <MatchMarks {...shown} matches={matches} current={currentMatch} />}
      />
      {isLong && <ScrollThumb rig={rig} scrolled={sight.latest.y} />}
    </>
  );
}
