import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { layout } from '@/components/layout';
import { ProgressCard } from '@/components/tool/ProgressCard';
import { GUTTER, RADIUS, SHADOW } from '@/constants/theme';
import { useLibraryTotals } from '@/services/library/queries';
import { useRoutes } from '@/services/navigation';
import { AddButton } from '../components/AddButton';
import { FileNotices } from '../components/FileNotices';
import { FilesHeader } from '../components/FilesHeader';
import { Library } from '../components/Library';
import { SelectionBar } from '../components/SelectionBar';
import { SkeletonRows } from '../components/SkeletonRows';
import { useImport, type Importer } from '../hooks/use-import';
import { useSelection } from '../hooks/use-selection';

function NoDocuments({ importer: { job, pick } }: { importer: Importer }): ReactNode {
  const { t } = useTranslation('files');
  const routes = useRoutes();
  return (
    <EmptyState icon="folder" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="maximize" label={t('scan')} onPress={() => routes.navigate('scan')} />
      <Button
        look="raised"
        icon="download"
        label={t('import')}
        disabled={job.state.phase === 'running'}
        onPress={pick}
      />
    </EmptyState>
  );
}

export function FilesTab(): ReactNode {
  const importer = useImport();
  const selection = useSelection();
  const totals = useLibraryTotals();
  const [typed, setTyped] = useState('');
  const isEmpty = totals.data?.count === 0;
  const showsLibrary = !totals.isPending && !isEmpty;
  const isSelecting = selection.chosen.length > 0;
  const { state, cancel } = importer.job;
  // The field goes with the last document, and must not hide the next one.
  if (isEmpty && typed !== '') setTyped('');

  return (
    <>
      <FilesHeader isEmpty={isEmpty} query={typed} onQuery={setTyped} />
      <FileNotices importer={importer} />
      <View style={layout.fill}>
        {totals.isPending && <SkeletonRows />}
        {isEmpty && <NoDocuments importer={importer} />}
        {showsLibrary && <Library query={typed.trim()} importer={importer} selection={selection} />}
        <View style={styles.floating}>
          {state.phase === 'running' && (
            <View style={[styles.progress, SHADOW.floating]}>
              <ProgressCard jobId={state.id} onCancel={cancel} />
            </View>
          )}
          {isSelecting && <SelectionBar selection={selection} />}
          {showsLibrary && !isSelecting && state.phase !== 'running' && <AddButton onImport={importer.pick} />}
        </View>
      </View>
      <AdBanner />
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: GUTTER, gap: 8, pointerEvents: 'box-none' },
  progress: { borderRadius: RADIUS.card },
});
