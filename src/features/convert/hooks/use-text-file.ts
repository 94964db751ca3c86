import { useEffect, useState } from 'react';
import { ignore } from '@/domain/ignore';
import { LIMITS } from '@/domain/limits';
import type { PickedFile } from '@/domain/routes';
import type { BytesHandle } from '@/engine/host/protocol';
import type { Job } from '@/services/jobs/job';
import type { JobOutcome } from '@/services/jobs/runner';
import { useRuntime } from '@/services/runtime-context';

export interface TextFile {
  file: PickedFile | undefined;
  /** The file's opening lines, or why it cannot be used. Undefined while it is read. */
  preview: JobOutcome<string> | undefined;
  choose(file: PickedFile | undefined): void;
}

export function uploadText(job: Job, { uri }: PickedFile): Promise<BytesHandle> {
  return job.uploadFile(uri, LIMITS.textBytes);
}

/** A file's text stays in the engine. Only its opening reaches the screen. The picker's copy goes when it is let go. */
export function useTextFile(handedOver: PickedFile | undefined): TextFile {
  const { files, jobs } = useRuntime();
  const [file, choose] = useState(handedOver);
  const [read, setRead] = useState<{ file: PickedFile; outcome: JobOutcome<string> }>();

  useEffect(() => {
    if (!file) return undefined;
    const reading = jobs.start({
      work: async (job) => job.run('previewText', { source: await uploadText(job, file) }),
    });
    void reading.outcome.then((outcome) => outcome.phase !== 'cancelled' && setRead({ file, outcome }));
    return () => {
      reading.cancel();
      files.remove(file.uri).catch(ignore);
    };
  }, [file, files, jobs]);

  return { file, preview: read?.file === file ? read?.outcome : undefined, choose };
}
