import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { DocumentPicker } from '@/components/document/DocumentPicker';
import { OpeningView } from '@/components/document/OpeningView';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { NameField } from '@/components/NameField';
import { usePalette } from '@/components/palette';
import { SortableGrid } from '@/components/sortable/SortableGrid';
import { Card } from '@/components/Surfaces';
import { ToolFrame } from '@/components/tool/ToolFrame';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { TOOLS } from '@/constants/tools';
import { findMergeProblem } from '@/domain/merge';
import { findNameProblem } from '@/domain/names';
import type { DocumentRecord } from '@/domain/document';
import { useJob } from '@/services/jobs/use-job';
import type { ScreenProps } from '@/services/navigation';
import { MergeNotices } from '../components/MergeNotices';
import { MergeRow, mergeRowHeight } from '../components/MergeRow';
import { MergeTotal } from '../components/MergeTotal';
import { useMergeList, type MergeList } from '../hooks/use-merge-list';
import { mergeDocuments } from '../merge-documents';

function MergeTool({ list, onAdd }: { list: MergeList; onAdd(): void }): ReactNode {
  const { t } = useTranslation('pages');
  const { outline } = usePalette();
  const { fontScale } = useWindowDimensions();
  const control = useJob<DocumentRecord[]>('merge');
  const [name, setName] = useState<string>(() => t('merge.defaultName', { date: format(new Date(), 'yyyy-MM-dd') }));
  const [keepsProtection, setKeepsProtection] = useState(true);
  const documents = list.entries.map(({ document }) => document);

  return (
    <ToolScreen
      tool="merge"
      job={control}
      hasChanges={documents.length > 1}
      fillsScreen
      action={{
        label: t('merge.action'),
        disabled: Boolean(findMergeProblem(documents) ?? findNameProblem(name)),
        onPress: () => void control.start((job) => mergeDocuments(job, { documents, name, keepsProtection })),
      }}
    >
      <SortableGrid
        items={list.entries}
        keyOf={({ key }) => key}
        columns={1}
        cellHeight={mergeRowHeight(fontScale)}
        renderItem={(_, index) => <MergeRow list={list} index={index} />}
        onMove={list.move}
        header={
          <Label type="caption" color="muted">
            {t('merge.hint')}
          </Label>
        }
        footer={
          <>
            <Button
              look="plain"
              icon="plus"
              label={t('merge.add')}
              onPress={onAdd}
              style={[styles.add, { borderColor: outline }]}
            />
            <Card>
              <NameField value={name} onChangeText={setName} />
            </Card>
            <MergeNotices documents={documents} choice={{ keepsProtection, setKeepsProtection }} />
          </>
        }
      />
      <MergeTotal documents={documents} />
    </ToolScreen>
  );
}

export function MergeScreen({ route }: ScreenProps<'merge'>): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const list = useMergeList(route.params?.documentIds);
  const [isPicking, setIsPicking] = useState(!list.isLoading);

  function add(documents: DocumentRecord[]): void {
    setIsPicking(false);
    list.add(documents);
  }

  return (
    <>
      {list.entries.length > 0 ? (
        <MergeTool list={list} onAdd={() => setIsPicking(true)} />
      ) : (
        <ToolFrame tool="merge">
          {list.isLoading ? (
            <OpeningView opening={{ phase: 'loading' }} />
          ) : (
            <EmptyState icon={TOOLS.merge.icon} title={t('merge.emptyTitle')} message={t('merge.emptyMessage')}>
              <Button label={t('common:pick.several')} onPress={() => setIsPicking(true)} />
            </EmptyState>
          )}
        </ToolFrame>
      )}
      {isPicking && <DocumentPicker multiple onPick={add} onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ add: { borderWidth: 1.5, borderStyle: 'dashed' } });
