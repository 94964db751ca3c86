import { StackActions } from '@react-navigation/native';
import { format } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlay/Dialog';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressCard } from '@/components/tool/ProgressCard';
import type { DocumentRecord } from '@/domain/document';
import type { IncomingFile } from '@/domain/incoming-file';
import { useIsLocked } from '@/services/app-lock';
import { receiveFile } from '@/services/documents/receive-file';
import { describeFailure } from '@/services/formats';
import { useJob } from '@/services/jobs/use-job';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';

/** "Open with Quirelock". Files wait while the app is locked, and each opens over whatever the user was doing. */
export function IncomingFiles(): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const runtime = useRuntime();
  const routes = useRoutes();
  const isLocked = useIsLocked();
  const [queue, setQueue] = useState<IncomingFile[]>([]);
  const { state, start, cancel, reset } = useJob<DocumentRecord>();
  const due = state.phase === 'idle' && !isLocked ? queue[0] : undefined;

  function moveOn(): void {
    setQueue((files) => files.slice(1));
    reset();
  }

  const receive = useEffectEvent((file: IncomingFile) => {
    const name = file.name || t('incoming.unnamed', { date: format(new Date(), 'yyyy-MM-dd HH.mm') });
    void start((job) => receiveFile(runtime, job, { ...file, name })).then((outcome) => {
      if (outcome.phase === 'done') routes.dispatch(StackActions.push('viewer', { documentId: outcome.result.id }));
      if (outcome.phase !== 'failed') moveOn();
    });
  });

  useEffect(() => runtime.inbox.subscribe((file) => setQueue((files) => [...files, file])), [runtime]);
  useEffect(() => {
    if (due) receive(due);
  }, [due]);

  if (state.phase === 'failed') {
    const message = describeFailure(state.failure);
    return <Dialog title={t('incoming.failed')} message={message} cancelLabel={t('common:close')} onCancel={moveOn} />;
  }
  if (state.phase !== 'running') return null;
  return (
    <Sheet title={t('incoming.title')} onClose={cancel}>
      <ProgressCard jobId={state.id} onCancel={cancel} />
    </Sheet>
  );
}
