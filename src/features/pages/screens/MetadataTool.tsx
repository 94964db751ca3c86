import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpeningView } from '@/components/document/OpeningView';
import { TextField } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolFrame } from '@/components/tool/ToolFrame';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { splitKeywords } from '@/domain/document';
import type { Metadata } from '@/engine/pages/metadata';
import type { OpenDocument } from '@/services/documents/open-documents';
import { inPlaceOf } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { useStoredMetadata } from '../hooks/use-stored-metadata';

function MetadataForm({ document, stored }: { document: OpenDocument; stored: Metadata }): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const { record } = document;
  const control = useDocumentJob('metadata', document);
  const storedKeywords = stored.keywords.join(', ');
  const [title, setTitle] = useState(stored.title);
  const [author, setAuthor] = useState(stored.author);
  const [keywords, setKeywords] = useState(storedKeywords);
  const hasChanges = title !== stored.title || author !== stored.author || keywords !== storedKeywords;

  function save(): void {
    void control.start(async (job, source) => {
      const pdf = await job.run('writeMetadata', { source, title, author, keywords: splitKeywords(keywords) });
      return job.save([{ pdf, ...inPlaceOf(record, t('metadata.copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="metadata"
      caption={record.name}
      job={control}
      hasChanges={hasChanges}
      action={{ label: t('common:save'), disabled: !hasChanges, onPress: save }}
    >
      <Card>
        <TextField label={t('metadata.title')} value={title} onChangeText={setTitle} />
        <TextField label={t('metadata.author')} autoCapitalize="words" value={author} onChangeText={setAuthor} />
        <TextField
          label={t('metadata.keywords')}
          hint={t('metadata.keywordsHint')}
          autoCapitalize="none"
          value={keywords}
          onChangeText={setKeywords}
        />
      </Card>
      <Notice text={t('metadata.effect')} />
      <InputNotices record={record} choice={control} />
    </ToolScreen>
  );
}

export function MetadataTool({ document }: DocumentToolProps): ReactNode {
  const reading = useStoredMetadata(document);
  if (reading.phase === 'read') return <MetadataForm document={document} stored={reading.metadata} />;
  return (
    <ToolFrame tool="metadata" caption={document.record.name}>
      <OpeningView opening={reading} />
    </ToolFrame>
  );
}
