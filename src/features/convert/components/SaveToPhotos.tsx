import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toFailure, type Failure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';
import { saveToPhotos } from '../save-to-photos';

/** After a failure or Cancel it goes on from where it stopped, so that no photo is added twice. */
export function SaveToPhotos({ paths }: { paths: string[] }): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const { photos } = useRuntime();
  const [savedCount, setSavedCount] = useState(0);
  const [saving, setSaving] = useState<AbortController>();
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => () => saving?.abort(), [saving]);

  function save(): void {
    const controller = new AbortController();
    setSaving(controller);
    setFailure(undefined);
    saveToPhotos(photos, paths.slice(savedCount), controller.signal, () => setSavedCount((count) => count + 1))
      .catch((error: unknown) => setFailure(toFailure(error)))
      .finally(() => setSaving(undefined));
  }

  if (savedCount === paths.length) return <Notice tone="good" text={t('pages.savedToPhotos')} />;
  if (saving) {
    return (
      <Notice icon="download" text={t('pages.savingToPhotos', { number: savedCount + 1, total: paths.length })}>
        <Button look="plain" label={t('common:cancel')} onPress={() => saving.abort()} />
      </Notice>
    );
  }
  return (
    <>
      {failure && <Notice tone="danger" text={describeFailure(failure)} />}
      <Button icon="download" label={t('pages.saveToPhotos')} onPress={save} />
    </>
  );
}
