import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showFailure } from '@/components/overlay/Toast';
import { Success } from '@/components/tool/Outcomes';
import type { Export } from '@/services/archive/export-all';
import { describeFailure, formatSize } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';

export function ExportResult({ paths, sizeBytes, leftOut }: Export): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const { sharing } = useRuntime();
  const names = paths.map((path) => path.slice(path.lastIndexOf('/') + 1));
  return (
    <Success title={t('ready')} name={names.join('\n')} caption={formatSize(sizeBytes)}>
      {leftOut.length > 0 && <Notice tone="danger" text={[t('leftOut'), ...leftOut.map(describeFailure)].join('\n')} />}
      {paths.length > 1 && <Notice tone="caution" text={t('parts')} />}
      <Notice text={t('keepIt')} />
      <Button
        icon="share"
        label={t('common:share')}
        onPress={() => sharing.shareFiles(paths, 'application/zip').catch(showFailure)}
      />
    </Success>
  );
}
