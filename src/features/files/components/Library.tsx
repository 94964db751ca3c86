import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import type { DocumentRecord } from '@/domain/document';
import { usePreferences } from '@/services/preferences';
import type { Importer } from '../hooks/use-import';
import type { Selection } from '../hooks/use-selection';
import { useShownFiles, type ShownFiles } from '../hooks/use-shown-files';
import { Bento } from './Bento';
import { DocumentActions } from './DocumentActions';
import { LibraryEntry } from './LibraryEntry';
import { FileList } from './FileList';
import { Folding } from './Folding';
import { SkeletonRows } from './SkeletonRows';
import { SortChips } from './SortChips';

interface LibraryProps {
  query: string;
  importer: Importer;
  selection: Selection;
}

function NothingShown({ shown, filter }: { shown: ShownFiles; filter?: 'search' | 'star' }): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  if (shown.hasFailed) return <FailureState title={t('common:cannotStart')} onRetry={shown.reload} />;
  if (!shown.hits || !filter) return <SkeletonRows />;
  return <EmptyState icon={filter} title={t(`nothing.${filter}.title`)} message={t(`nothing.${filter}.message`)} />;
}

/** The tiles, the chips and the documents. */
export function Library({ query, importer, selection: { chosen, toggle } }: LibraryProps): ReactNode {
  const [favouritesOnly, setFavouritesOnly] = useState(false);
  const [actedOn, setActedOn] = useState<DocumentRecord | null>(null);
  const order = usePreferences(({ fileOrder }) => fileOrder);
  const shown = useShownFiles(query, order, favouritesOnly);
  const isSearching = query !== '';
  // A tile has no room for the words that a search found.
  const isGrid = usePreferences(({ fileLayout }) => fileLayout === 'grid') && !isSearching;
  const favourites = { isChosen: favouritesOnly, onPress: () => setFavouritesOnly(!favouritesOnly) };
  const starFilter = favouritesOnly ? 'star' : undefined;
  return (
    <>
      <FileList
        hits={shown.hits}
        listing={[order, favouritesOnly, isGrid, query].join()}
        isGrid={isGrid}
        top={
          <Folding isFolded={isSearching || shown.hasFailed}>
            <Bento importer={importer} />
          </Folding>
        }
        chips={<SortChips favourites={isSearching ? undefined : favourites} />}
        whenEmpty={<NothingShown shown={shown} filter={isSearching ? 'search' : starFilter} />}
        renderHit={(hit) => (
          <LibraryEntry
            {...hit}
            query={query}
            isTile={isGrid}
            isChosen={chosen.length === 0 ? undefined : chosen.some(({ id }) => id === hit.document.id)}
            onToggle={toggle}
            onActions={setActedOn}
          />
        )}
        onEndReached={shown.loadMore}
      />
      {actedOn && <DocumentActions document={actedOn} onSelect={toggle} onClose={() => setActedOn(null)} />}
    </>
  );
}
