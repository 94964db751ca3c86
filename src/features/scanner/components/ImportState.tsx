import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { Layer } from '@/components/overlay/layers';
import { Scrim } from '@/components/overlay/Scrim';
import { ProgressCard } from '@/components/tool/ProgressCard';
import type { Failure } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { describeFailure } from '@/services/formats';
import type { JobControl, JobState } from '@/services/jobs/use-job';
import type { PickedPages } from '@/services/scans/add-picked';

export function failuresOf(state: JobState<PickedPages>): Failure[] {
  if (state.phase === 'failed') return [state.failure];
  return state.phase === 'done' ? state.result.refusals : [];
}

/** Progress while picked photos are added, and then any that were refused. */
export function ImportState({ job }: { job: JobControl<PickedPages> }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const failures = failuresOf(job.state);
  if (job.state.phase === 'running') {
    return (
      <Layer>
        <Scrim placement="center" onDismiss={ignore}>
          <View style={styles.progress}>
            <ProgressCard jobId={job.state.id} onCancel={job.cancel} />
          </View>
        </Scrim>
      </Layer>
    );
  }
  if (failures.length === 0) return null;
  return (
    <Dialog title={t('notAdded')} cancelLabel={t('common:close')} onCancel={job.reset}>
      {failures.map((failure, index) => (
        <Notice key={index} tone="danger" text={describeFailure(failure)} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ progress: { width: '85%', maxWidth: 400 } });
