import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/Button';
import { DocumentRow, type DocumentRowProps } from '@/components/document/DocumentRow';
import { usePalette } from '@/components/palette';
import { Tick } from '@/components/Tick';
import type { DocumentRecord } from '@/domain/document';
import { useRoutes } from '@/services/navigation';
import type { SearchHit } from '@/services/search/search-library';
import { DocumentTile } from './DocumentTile';
import { Snippet } from './Snippet';

interface FileItemProps extends SearchHit {
  query: string;
  isTile: boolean;
  /** Undefined outside a selection. */
  isChosen: boolean | undefined;
  onToggle(document: DocumentRecord): void;
  onActions(document: DocumentRecord): void;
}

export const LibraryEntry = memo(function LibraryEntry(props: FileItemProps): ReactNode {
  const { document, page, snippet, query, isTile, isChosen, onToggle, onActions } = props;
  const { t } = useTranslation('files');
  const routes = useRoutes();
  const { brandWash } = usePalette();
  const toggle = (): void => onToggle(document);

  function open(): void {
    Keyboard.dismiss();
    routes.navigate('viewer', { documentId: document.id, page, find: page === undefined ? undefined : query });
  }

  const resting: Partial<DocumentRowProps> = {
    onPress: open,
    children: (
      <IconButton
        icon="more-vertical"
        color="muted"
        label={t('actions.for', { name: document.name })}
        onPress={() => onActions(document)}
      />
    ),
  };
  const selecting: Partial<DocumentRowProps> = {
    role: 'checkbox',
    'aria-checked': isChosen,
    onPress: toggle,
    mark: <Tick isChosen={Boolean(isChosen)} />,
    style: isChosen && { backgroundColor: brandWash },
  };
  const item = { document, onLongPress: toggle, ...(isChosen === undefined ? resting : selecting) };
  if (isTile) return <DocumentTile {...item} />;
  if (!snippet) return <DocumentRow {...item} />;
  const detail = <Snippet text={snippet} page={page} query={query} />;
  return <DocumentRow {...item} detail={detail} accessibilityHint={snippet} />;
});
