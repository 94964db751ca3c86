import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '@/components/overlay/Toast';
import type { Failure } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { Tally } from '@/services/archive/restore';
import { importFiles, sortByKind, type SortedFiles } from '@/services/documents/import-files';
import { refusalOf } from '@/services/documents/import-pdfs';
import { useJob, type JobControl } from '@/services/jobs/use-job';
import { PICKABLE_TYPES, askForFiles } from '@/services/pickers';
import { useRuntime } from '@/services/runtime-context';
import { SIGNATURES_KEY } from '@/services/signatures/queries';
import { useConversions, type Conversions } from './use-conversions';

export interface Importer {
  job: Pick<JobControl<Tally>, 'state' | 'cancel'>;
  conversions: Conversions;
  /** Of the last import. */
  refusals: Failure[];
  dismissRefusals(): void;
  /** Opens the system's picker. */
  pick(): void;
}

const IMPORTED_TYPES = [...Object.values(PICKABLE_TYPES).flat(), 'application/zip', 'application/x-zip-compressed'];

export function useImport(): Importer {
  const { t } = useTranslation('files');
  const runtime = useRuntime();
  const queries = useQueryClient();
  const control = useJob<Tally>();
  const conversions = useConversions();
  const [refusals, setRefusals] = useState<Failure[]>([]);

  function announce({ documents, signatures, alreadyHere }: Tally): void {
    const sentences = [
      documents > 0 && t('restored.documents', { count: documents }),
      signatures > 0 && t('restored.signatures', { count: signatures }),
      alreadyHere > 0 && t('restored.present', { count: alreadyHere }),
    ].filter(Boolean);
    if (sentences.length > 0) showToast(sentences.join('\n'));
  }

  /** Gives the refusals, or null after Cancel. */
  async function store(sorted: SortedFiles): Promise<Failure[] | null> {
    const storable = [...sorted.pdf, ...sorted.archive];
    if (storable.length === 0) return [];
    const outcome = await control.start((job) => importFiles(runtime, job, sorted));
    const hasArchive = sorted.archive.length > 0;
    if (hasArchive) void queries.invalidateQueries({ queryKey: [SIGNATURES_KEY] });
    if (outcome.phase === 'cancelled') return null;
    if (outcome.phase === 'failed') return storable.map(({ name }) => refusalOf(name, outcome.failure));
    if (hasArchive) announce(outcome.result);
    return outcome.result.refusals;
  }

  async function pickAndImport(): Promise<void> {
    const picked = await askForFiles(IMPORTED_TYPES, { multiple: true });
    if (picked.length === 0) return;
    setRefusals([]);
    const sorted = await sortByKind(runtime.files, picked);
    const refused = await store(sorted);
    // A job that was refused for want of space never got to the picker's copies.
    [...sorted.pdf, ...sorted.archive].forEach(({ uri }) => runtime.files.remove(uri).catch(ignore));
    setRefusals(refused ?? []);
    // A converter would hide the notice of what was refused.
    conversions.add(sorted, { opensFirst: refused?.length === 0 });
  }

  return {
    job: control,
    conversions,
    refusals,
    dismissRefusals: () => setRefusals([]),
    pick: () => void pickAndImport().catch(showFailure),
  };
}
