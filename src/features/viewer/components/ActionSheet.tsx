import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, SheetGrid, SheetTile } from '@/components/overlay/Sheet';
import { showFailure } from '@/components/overlay/Toast';
import { TILE_COLORS } from '@/constants/theme';
import { CATEGORIES, TOOLS } from '@/constants/tools';
import type { DocumentRecord } from '@/domain/document';
import type { DocumentToolId } from '@/domain/routes';
import { useVisibleTools } from '@/services/access/hooks';
import { shareDocuments } from '@/services/documents/share';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';

export function ActionSheet({ record, onClose }: { record: DocumentRecord; onClose(): void }): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const runtime = useRuntime();
  const routes = useRoutes();
  const tools = useVisibleTools().filter((tool): tool is DocumentToolId => TOOLS[tool].suits?.(record) ?? false);

  function share(): void {
    onClose();
    shareDocuments(runtime, [record]).catch(showFailure);
  }

  function open(tool: DocumentToolId): void {
    onClose();
    routes.navigate(tool, { documentId: record.id });
  }

  return (
    <Sheet title={record.name} onClose={onClose}>
      <SheetGrid>
        <SheetTile icon="share" fill={TILE_COLORS.blue} label={t('common:share')} onPress={share} />
        {tools.map((tool) => (
          <SheetTile
            key={tool}
            icon={TOOLS[tool].icon}
            fill={CATEGORIES[TOOLS[tool].category].color}
            label={t(`${tool}.name`)}
            onPress={() => open(tool)}
          />
        ))}
      </SheetGrid>
    </Sheet>
  );
}
