import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PasswordField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { SwitchCard, SwitchRow } from '@/components/Rows';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { findPasswordProblem, PASSWORD_LENGTH, type Permissions } from '@/domain/passwords';
import { asCopy, inPlaceOf } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { StrengthHint } from '../components/StrengthHint';

const PERMISSIONS = ['print', 'copy', 'edit'] as const;

export function ProtectTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation(['protect', 'common']);
  const { record } = document;
  const control = useDocumentJob('protect', document);
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [allow, setAllow] = useState<Permissions>({ print: true, copy: true, edit: true });
  const [keepsOriginal, setKeepsOriginal] = useState(false);
  const [hasTried, setHasTried] = useState(false);

  const problem = findPasswordProblem(password);
  // What is only unfinished is no error until the user tries to save.
  const shownProblem = hasTried || problem !== 'tooShort' ? problem : null;
  const showsMismatch = hasTried ? repeated !== password : !password.startsWith(repeated);

  function save(): void {
    setHasTried(true);
    if (problem || repeated !== password) return;
    void control.start(async (job, source) => {
      const pdf = await job.run('addProtection', { source, password, allow });
      return job.save([{ pdf, ...(keepsOriginal ? asCopy : inPlaceOf)(record, t('copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="protect"
      caption={record.name}
      job={control}
      hasChanges={password !== ''}
      action={{ label: t('action'), onPress: save }}
    >
      <Card>
        <PasswordField
          label={t('common:password.label')}
          value={password}
          onChangeText={setPassword}
          error={shownProblem && t(`problems.${shownProblem}`, PASSWORD_LENGTH)}
        />
        {!problem && <StrengthHint password={password} />}
        <PasswordField
          label={t('confirm')}
          value={repeated}
          onChangeText={setRepeated}
          error={showsMismatch ? t('problems.mismatch') : null}
        />
        <Notice tone="caution" text={t('forgotten')} />
      </Card>
      <Card title={t('permissions.title')}>
        <View>
          {PERMISSIONS.map((permission) => (
            <SwitchRow
              key={permission}
              label={t(`permissions.${permission}`)}
              value={allow[permission]}
              onChange={(isAllowed) => setAllow({ ...allow, [permission]: isAllowed })}
            />
          ))}
        </View>
        <Label type="caption" color="muted">
          {t('permissions.caveat')}
        </Label>
      </Card>
      {!record.isSigned && (
        <SwitchCard
          label={t(record.needsPassword ? 'keepOld' : 'keepPlain')}
          hint={t(keepsOriginal ? 'originalStays' : 'originalGoes')}
          value={keepsOriginal}
          onChange={setKeepsOriginal}
        />
      )}
      <InputNotices record={record} />
    </ToolScreen>
  );
}
