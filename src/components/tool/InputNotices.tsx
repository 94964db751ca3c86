import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentRecord } from '@/domain/document';
import type { ProtectionChoice } from '@/services/jobs/use-document-job';
import { Notice } from '../Notice';
import { SwitchCard } from '../Rows';

/** What every tool that writes a PDF says of a protected or digitally signed input. Nothing, for other inputs. */
export function InputNotices({ record, choice }: { record: DocumentRecord; choice?: ProtectionChoice }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {record.isEncrypted && choice && (
        <SwitchCard
          label={t('input.keepProtection')}
          hint={t(record.needsPassword ? 'input.keepsPassword' : 'input.keepsRestrictions', { name: record.name })}
          value={choice.keepsProtection}
          onChange={choice.setKeepsProtection}
        />
      )}
      {record.isSigned && <Notice tone="caution" text={t('input.signed', { name: record.name })} />}
    </>
  );
}
