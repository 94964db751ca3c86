import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BackHeader } from '@/components/Headers';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { JobView, showsJob } from '@/components/tool/JobView';
import { exportAll, type Export } from '@/services/archive/export-all';
import { useJob } from '@/services/jobs/use-job';
import { useLibraryTotals } from '@/services/library/queries';
import { useRuntime } from '@/services/runtime-context';
import { useSignatures } from '@/services/signatures/queries';
import { ExportResult } from '../components/ExportResult';
import { ExportSummary } from '../components/ExportSummary';

function ExportSteps(): ReactNode {
  const { t } = useTranslation('transfer');
  const runtime = useRuntime();
  const control = useJob<Export>();
  const documents = useLibraryTotals().data;
  const signatures = useSignatures().data;
  const create = (): void => void control.start((job) => exportAll(runtime, job));

  if (showsJob(control.state)) {
    return <JobView job={control} onRetry={create} renderResult={(result) => <ExportResult {...result} />} />;
  }
  if (documents?.count === 0 && signatures?.length === 0) {
    return <EmptyState icon="archive" title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <ScrollView contentContainerStyle={layout.page}>
        {documents && signatures && <ExportSummary documents={documents} signatureCount={signatures.length} />}
      </ScrollView>

      <View style={layout.footer}>
        <Button label={t('action')} onPress={create} />
      </View>
    </>
  );
}

export function ExportAllScreen(): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ExportSteps />
    </Screen>
  );
}
