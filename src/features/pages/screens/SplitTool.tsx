import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/Choices';
import { TextField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { PageRangeField } from '@/components/PageRangeField';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { LIMITS } from '@/domain/limits';
import { countPagesIn, formatRanges, type PageRange } from '@/domain/page-ranges';
import { asCopy } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import type { NewDocument } from '@/services/library/commit';
import { PlannedFiles } from '../components/PlannedFiles';
import { planSplit, SPLIT_MODES, type SplitMode } from '../split-plan';

const MOST_RANGES_IN_NAME = 4;

export function SplitTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('pages');
  const { record } = document;
  const control = useDocumentJob('split', document);
  const [mode, setMode] = useState<SplitMode>('extract');
  const [ranges, setRanges] = useState('');
  const [length, setLength] = useState('1');
  const [hasTried, setHasTried] = useState(false);

  const typed = mode === 'every' ? length : ranges;
  const { files, rangeProblem, problem } = planSplit(mode, typed, record.pageCount);
  // An empty field is no error until the user tries to save.
  const showsProblem = hasTried || typed.trim() !== '';
  const error =
    showsProblem && problem ? t(`split.${problem}`, { last: record.pageCount, limit: LIMITS.pdfPages }) : null;

  function destinationOf(pages: PageRange[]): NewDocument {
    const listed = formatRanges(pages.slice(0, MOST_RANGES_IN_NAME)) + (pages.length > MOST_RANGES_IN_NAME ? '…' : '');
    const label = t(countPagesIn(pages) === 1 ? 'split.pageLabel' : 'split.pagesLabel', { ranges: listed });
    return { ...asCopy(record, label), source: 'split' };
  }

  function save(): void {
    setHasTried(true);
    if (files.length === 0) return;
    void control.start(async (job, source) => {
      const pdfs = await job.run('divideSource', { source, files });
      return job.save(pdfs.map((pdf, index) => ({ pdf, ...destinationOf(files[index]) })));
    });
  }

  return (
    <ToolScreen
      tool="split"
      caption={record.name}
      job={control}
      hasChanges={ranges !== ''}
      action={{ label: t(mode === 'extract' ? 'split.extractAction' : 'split.splitAction'), onPress: save }}
    >
      <Card>
        <Segments
          label={t('split.mode')}
          choices={SPLIT_MODES.map((value) => ({ value, label: t(`split.modes.${value}.name`) }))}
          value={mode}
          onChange={setMode}
        />
        <Label color="muted">{t(`split.modes.${mode}.effect`)}</Label>
        {mode === 'every' ? (
          <TextField
            label={t('split.length')}
            keyboardType="number-pad"
            selectTextOnFocus
            value={length}
            onChangeText={setLength}
            error={error}
          />
        ) : (
          <PageRangeField
            pageCount={record.pageCount}
            value={ranges}
            onChangeText={setRanges}
            problem={showsProblem ? rangeProblem : undefined}
            error={error}
          />
        )}
      </Card>
      <InputNotices record={record} choice={control} />
      {files.length > 0 && (
        <PlannedFiles document={document} files={files} nameOf={(pages) => destinationOf(pages).name} />
      )}
    </ToolScreen>
  );
}
