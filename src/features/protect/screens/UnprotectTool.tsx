import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { preparePassword } from '@/domain/passwords';
import { inPlaceOf } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';

export function UnprotectTool({ document, wasUnlockedHere }: DocumentToolProps): ReactNode {
  const { t } = useTranslation(['protect', 'errors']);
  const { record } = document;
  const control = useDocumentJob('unprotect', document);
  const [password, setPassword] = useState('');
  const [isWrong, setIsWrong] = useState(false);
  // Whoever is handed the phone with the document open must still know its password.
  const asksPassword = record.needsPassword && !wasUnlockedHere;

  function save(): void {
    const isRight = !asksPassword || preparePassword(password) === preparePassword(document.source.password ?? '');
    setIsWrong(!isRight);
    if (!isRight) return;
    void control.start(async (job, source) => {
      const pdf = await job.run('removeProtection', { source });
      return job.save([{ pdf, ...inPlaceOf(record, t('remove.copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="unprotect"
      caption={record.name}
      job={control}
      action={{ label: t('remove.action'), disabled: !record.isEncrypted, onPress: save }}
    >
      {record.isEncrypted ? (
        <Card>
          <Label>{t('remove.effect')}</Label>
          {asksPassword && (
            <PasswordField
              label={t('remove.current')}
              value={password}
              onChangeText={setPassword}
              onSubmitEditing={save}
              error={isWrong ? t('errors:wrongPassword') : null}
            />
          )}
          <InputNotices record={record} />
        </Card>
      ) : (
        <Notice text={t('remove.notProtected')} />
      )}
    </ToolScreen>
  );
}
