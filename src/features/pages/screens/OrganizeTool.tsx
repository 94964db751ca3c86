import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { UndoButton } from '@/components/Headers';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { SortableGrid } from '@/components/sortable/SortableGrid';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { withMove } from '@/domain/move';
import { asCopy, inPlaceOf } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { isUntouched } from '../arrangement';
import { PageActions } from '../components/PageActions';
import { PageCell, pageCellHeight } from '../components/PageCell';
import { useArrangement } from '../hooks/use-arrangement';

export function OrganizeTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const { record } = document;
  const { fontScale } = useWindowDimensions();
  const control = useDocumentJob('organize', document);
  const editor = useArrangement(record.pageCount);
  const [isAsking, setIsAsking] = useState(false);
  const { pages, chosen } = editor;
  const hasChanges = !isUntouched(pages, record.pageCount);
  const deleted = record.pageCount - pages.length;

  function save(destination: typeof inPlaceOf): void {
    setIsAsking(false);
    void control.start(async (job, source) => {
      const pdf = await job.run('organizePdf', { source, order: [...pages] });
      return job.save([{ pdf, ...destination(record, t('organize.copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="organize"
      caption={record.name}
      job={control}
      hasChanges={hasChanges}
      fillsScreen
      headerActions={<UndoButton disabled={!editor.canUndo} onPress={editor.undo} />}
      action={{
        label: t('common:save'),
        disabled: !hasChanges,
        onPress: () => (record.isSigned ? save(asCopy) : setIsAsking(true)),
      }}
    >
      <SortableGrid
        items={pages}
        keyOf={({ page }) => page}
        columns={3}
        cellHeight={pageCellHeight(fontScale)}
        onMove={(from, to) => editor.change(withMove(pages, from, to))}
        renderItem={(page, index, width) => (
          <PageCell
            {...page}
            document={document}
            index={index}
            width={width}
            isChosen={chosen.has(page.page)}
            onToggle={editor.toggle}
          />
        )}
        header={
          <View style={layout.stack}>
            <InputNotices record={record} choice={control} />
            <Label type="caption" color="muted">
              {t('organize.hint')}
            </Label>
          </View>
        }
      />
      <PageActions {...editor} />
      {isAsking && (
        <Sheet title={t('organize.saveTitle')} onClose={() => setIsAsking(false)}>
          <SheetRow
            icon="copy"
            label={t('organize.saveCopy')}
            hint={t('organize.saveCopyHint')}
            onPress={() => save(asCopy)}
          />
          <SheetRow
            icon="save"
            color={deleted > 0 ? 'danger' : 'ink'}
            label={t('organize.replace')}
            hint={deleted > 0 ? t('organize.replaceDeletes', { count: deleted }) : t('organize.replaceHint')}
            onPress={() => save(inPlaceOf)}
          />
        </Sheet>
      )}
    </ToolScreen>
  );
}
