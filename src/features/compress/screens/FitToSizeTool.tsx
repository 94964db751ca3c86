import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { SavedDocuments } from '@/components/tool/Outcomes';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { formatSize } from '@/services/formats';
import { asCopy } from '@/services/jobs/destinations';
import { useConsent, type Consent } from '@/services/jobs/use-consent';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { LimitCard } from '../components/LimitCard';
import { bytesOf, firstChoiceFor, roundedUp } from '../size-limit';

function SmallestOffer({ pending }: Pick<Consent<number>, 'pending'>): ReactNode {
  const { t } = useTranslation(['compress', 'common']);
  if (!pending) return null;
  const smallest = roundedUp(pending.subject);
  const size = t(`common:${smallest.unit}`, { size: smallest.size });
  return (
    <Dialog
      title={t('offer.title')}
      message={t('offer.message', { size })}
      onCancel={pending.refuse}
      confirm={{ label: t('offer.accept', { size }), onPress: pending.give }}
    />
  );
}

export function FitToSizeTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('compress');
  const { record } = document;
  const control = useDocumentJob('fitToSize', document);
  const consent = useConsent<number>();
  const [choice, setChoice] = useState(() => firstChoiceFor(record.sizeBytes));
  const maxBytes = bytesOf(choice) ?? Infinity;

  function save(): void {
    void control.start(async (job, source) => {
      const pdf = await job.run('fitToSize', { source, maxBytes });
      if (pdf.bytes.size > maxBytes) await consent.ask(job, pdf.bytes.size);
      return job.save([{ pdf, ...asCopy(record, t('copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="fitToSize"
      caption={record.name}
      job={control}
      action={{ label: t('action'), disabled: maxBytes >= record.sizeBytes, onPress: save }}
      renderResult={(documents) => (
        <SavedDocuments documents={documents}>
          <Notice tone="good" text={t('shrunkFrom', { size: formatSize(record.sizeBytes) })} />
        </SavedDocuments>
      )}
    >
      <LimitCard sizeBytes={record.sizeBytes} choice={choice} onChange={setChoice} />
      <InputNotices record={record} choice={control} />
      <SmallestOffer pending={consent.pending} />
    </ToolScreen>
  );
}
