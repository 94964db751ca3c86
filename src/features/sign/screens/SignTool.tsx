import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/overlay/Sheet';
import { PageStrip } from '@/components/page/PageStrip';
import { SwitchCard } from '@/components/Rows';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import type { BytesHandle, Remote } from '@/engine/host/protocol';
import type { PlacedContent } from '@/engine/marks/sign';
import { asCopy } from '@/services/jobs/destinations';
import type { Job } from '@/services/jobs/job';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { SignEditor } from '../components/SignEditor';
import { useForm } from '../hooks/use-form';
import { usePlacements, type PlacedItem } from '../hooks/use-placements';

/** Each signature crosses once, however often it is placed. */
async function uploadItems(job: Job, items: PlacedItem[]): Promise<Remote<PlacedContent>[]> {
  const uploads: Record<string, Promise<BytesHandle>> = {};
  const uploading = items.map(async ({ id, content, ...placement }) => ({
    ...placement,
    content: 'text' in content ? content.text : await (uploads[content.id] ??= job.uploadFile(content.pngPath)),
  }));
  return Promise.all(uploading);
}

export function SignTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation(['sign', 'common']);
  const { record, pageSizes } = document;
  const control = useDocumentJob('sign', document);
  const [page, setPage] = useState(1);
  const placements = usePlacements(page, pageSizes);
  const form = useForm(document);
  const [flattens, setFlattens] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);

  const { items } = placements;
  const hasChanges = items.length > 0 || form.entries.length > 0;
  const hasOptions = form.hasForm || record.isEncrypted || record.isSigned;
  const markedPages = useMemo(
    () => items.flatMap((item) => (item.repeats ? pageSizes.map((_, index) => index + 1) : item.page)),
    [items, pageSizes],
  );

  function save(): void {
    setIsConfirming(false);
    void control.start(async (job, source) => {
      const input = { source, placements: await uploadItems(job, items), fields: form.entries, keepsFields: !flattens };
      return job.save([{ pdf: await job.run('signPdf', input), ...asCopy(record, t('copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="sign"
      caption={record.name}
      job={control}
      hasChanges={hasChanges}
      action={{ label: t('action'), disabled: !hasChanges, onPress: hasOptions ? () => setIsConfirming(true) : save }}
      fillsScreen
    >
      <SignEditor document={document} page={page} placements={placements} form={form} />
      {pageSizes.length > 1 && (
        <PageStrip document={document} page={page} onSelect={setPage} markedPages={markedPages} />
      )}
      {isConfirming && (
        <Sheet title={t('action')} onClose={() => setIsConfirming(false)}>
          <View style={layout.stack}>
            {form.hasForm && (
              <SwitchCard
                label={t('form.flatten')}
                hint={t(flattens ? 'form.flattened' : 'form.editable')}
                value={flattens}
                onChange={setFlattens}
              />
            )}
            <InputNotices record={record} choice={control} />
            <Button label={t('common:save')} onPress={save} />
          </View>
        </Sheet>
      )}
    </ToolScreen>
  );
}
