import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { PageRangeField } from '@/components/PageRangeField';
import { Setting } from '@/components/Setting';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { pagesIn, parseOptionalRanges } from '@/domain/page-ranges';
import { useJob } from '@/services/jobs/use-job';
import { useRuntime } from '@/services/runtime-context';
import { ReadyImages } from '../components/ReadyImages';
import { FORMATS, makePageImages, pageLimitAt, RESOLUTIONS, type PageImages } from '../page-images';

export function ToImagesTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('convert');
  const runtime = useRuntime();
  const { record } = document;
  const control = useJob<PageImages>('toImages');
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('jpg');
  const [dpi, setDpi] = useState<(typeof RESOLUTIONS)[number]>(150);
  const [typedPages, setTypedPages] = useState('');

  const { ranges = [], problem } = parseOptionalRanges(typedPages, record.pageCount);
  const pages = [...new Set(pagesIn(ranges))];
  const limit = pageLimitAt(dpi);
  const isOverLimit = pages.length > limit;

  return (
    <ToolScreen
      tool="toImages"
      caption={record.name}
      job={control}
      action={{
        label: t('pages.action'),
        disabled: problem !== undefined || isOverLimit,
        onPress: () => void control.start((job) => makePageImages(job, runtime, { document, pages, format, dpi })),
      }}
      renderResult={(images) => <ReadyImages name={record.name} images={images} />}
    >
      <Card>
        <PageRangeField
          isOptional
          pageCount={record.pageCount}
          problem={problem}
          value={typedPages}
          onChangeText={setTypedPages}
        />
      </Card>
      <Card>
        <Setting
          label={t('pages.format')}
          choices={FORMATS.map((value) => ({
            value,
            label: t(`pages.formats.${value}`),
            hint: t(`pages.formatHints.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <Setting
          label={t('pages.resolution')}
          choices={RESOLUTIONS.map((value) => ({
            value,
            label: t('pages.dpi', { dpi: value }),
            hint: t(`pages.resolutionHints.${value}`),
          }))}
          value={dpi}
          onChange={setDpi}
        />
        {isOverLimit && <Notice tone="danger" text={t('pages.tooMany', { dpi, limit })} />}
      </Card>
      {record.needsPassword && <Notice tone="caution" text={t('pages.unprotected')} />}
    </ToolScreen>
  );
}
