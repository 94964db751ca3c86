import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BackHeader } from '@/components/Headers';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { FailureCard, SavedDocuments } from '@/components/tool/Outcomes';
import { ProgressCard } from '@/components/tool/ProgressCard';
import type { DocumentRecord } from '@/domain/document';
import type { JobControl } from '@/services/jobs/use-job';
import { TOOL_OF_MODE, useScan } from '../hooks/use-scan';

export function SaveStep({ job, onRetry }: { job: JobControl<DocumentRecord[]>; onRetry(): void }): ReactNode {
  const { t } = useTranslation('tools');
  const { state } = job;
  return (
    <Screen>
      <BackHeader title={t(`${TOOL_OF_MODE[useScan().mode]}.name`)} />
      <ScrollView contentContainerStyle={layout.page}>
        {state.phase === 'running' && <ProgressCard jobId={state.id} onCancel={job.cancel} />}
        {state.phase === 'failed' && <FailureCard failure={state.failure} onRetry={onRetry} onBack={job.reset} />}
        {state.phase === 'done' && <SavedDocuments documents={state.result} />}
      </ScrollView>
    </Screen>
  );
}
