import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/overlay/NameDialog';
import { Sheet, SheetGrid, SheetRow, SheetTile } from '@/components/overlay/Sheet';
import { showFailure, showToast } from '@/components/overlay/Toast';
import { TILE_COLORS } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { duplicateDocument } from '@/services/documents/duplicate';
import { shareDocuments } from '@/services/documents/share';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { DeleteDialog } from './DeleteDialog';

interface DocumentActionsProps {
  document: DocumentRecord;
  onSelect(document: DocumentRecord): void;
  onClose(): void;
}

export function DocumentActions({ document, onSelect, onClose }: DocumentActionsProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const runtime = useRuntime();
  const routes = useRoutes();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');
  const { id, name, isFavourite } = document;

  function finish(action: Promise<void> | void): void {
    onClose();
    Promise.resolve(action).catch(showFailure);
  }

  async function duplicate(): Promise<void> {
    const copy = await duplicateDocument(runtime, document);
    showToast(t('actions.duplicated', { name: copy.name }));
  }

  if (step === 'delete') return <DeleteDialog documents={[document]} onConfirmed={onClose} onCancel={onClose} />;
  if (step === 'rename') {
    const rename = (typed: string): void => finish(runtime.library.rename(id, typed));
    return <NameDialog title={t('actions.rename')} initialName={name} onSave={rename} onCancel={onClose} />;
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <SheetGrid>
        <SheetTile
          icon="book-open"
          fill={TILE_COLORS.violet}
          label={t('common:open')}
          onPress={() => finish(routes.navigate('viewer', { documentId: id }))}
        />
        <SheetTile
          icon="share"
          fill={TILE_COLORS.blue}
          label={t('common:share')}
          onPress={() => finish(shareDocuments(runtime, [document]))}
        />
        <SheetTile
          icon="edit-2"
          fill={TILE_COLORS.cyan}
          label={t('actions.rename')}
          onPress={() => setStep('rename')}
        />
        <SheetTile
          icon="copy"
          fill={TILE_COLORS.green}
          label={t('actions.duplicate')}
          onPress={() => finish(duplicate())}
        />
        <SheetTile
          icon="star"
          fill={TILE_COLORS.gold}
          label={t(isFavourite ? 'actions.unstar' : 'actions.star')}
          onPress={() => finish(runtime.library.setFavourite(id, !isFavourite))}
        />
        <SheetTile
          icon="check-circle"
          fill={TILE_COLORS.purple}
          label={t('selection.start')}
          onPress={() => finish(onSelect(document))}
        />
      </SheetGrid>
      <SheetRow icon="trash-2" color="danger" label={t('common:delete')} onPress={() => setStep('delete')} />
    </Sheet>
  );
}
