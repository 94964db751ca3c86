import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Segments } from '@/components/Choices';
import { UndoButton } from '@/components/Headers';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/overlay/Sheet';
import { PageStrip } from '@/components/page/PageStrip';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { findRanges } from '@/domain/phrase';
import { asCopy } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { MarkLayer } from '../components/MarkLayer';
import { PhraseSheet } from '../components/PhraseSheet';
import { UnsearchedNotice } from '../components/UnsearchedNotice';
import { useMarks } from '../hooks/use-marks';

const MODES = ['draw', 'move', 'phrase'] as const;

export function RedactTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation(['redact', 'common']);
  const { record } = document;
  const control = useDocumentJob('redact', document);
  const marks = useMarks();
  const [page, setPage] = useState(1);
  const [mode, setMode] = useState<(typeof MODES)[number]>('draw');
  const [isConfirming, setIsConfirming] = useState(false);
  const markedPages = new Set(
    [...marks.boxes, ...marks.phrases.flatMap(({ matches }) => matches)].map((mark) => mark.page),
  );

  function save(): void {
    setIsConfirming(false);
    const phrases = marks.phrases.map(({ phrase }) => phrase);
    // The file is shared under its name, so that must not tell the phrase either.
    const name = phrases.some((phrase) => findRanges(record.name, phrase).length > 0) ? t('neutralName') : record.name;
    void control.start(async (job, source) => {
      const pdf = await job.run('redactPdf', { source, boxes: marks.boxes, phrases });
      return job.save([{ pdf, ...asCopy({ ...record, name }, t('copyLabel')) }]);
    });
  }

  return (
    <ToolScreen
      tool="redact"
      caption={record.name}
      job={control}
      hasChanges={!marks.isEmpty}
      headerActions={<UndoButton disabled={marks.isEmpty} onPress={marks.undo} />}
      action={{ label: t('action'), disabled: marks.isEmpty, onPress: () => setIsConfirming(true) }}
      fillsScreen
    >
      <View style={layout.footer}>
        <Segments
          label={t('modes.label')}
          choices={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Label type="caption" color="muted" centered>
          {t(mode === 'move' ? 'hints.move' : 'hints.draw')}
        </Label>
      </View>
      <ZoomablePage document={document} page={page}>
        {(size) => <MarkLayer marks={marks} page={page} size={size} isDrawing={mode === 'draw'} />}
      </ZoomablePage>
      {record.pageCount > 1 && (
        <PageStrip document={document} page={page} onSelect={setPage} markedPages={markedPages} />
      )}
      {mode === 'phrase' && (
        <PhraseSheet document={document} marks={marks} onFound={setPage} onClose={() => setMode('draw')} />
      )}
      {isConfirming && (
        <Sheet title={t('confirm.title')} onClose={() => setIsConfirming(false)}>
          <View style={layout.stack}>
            {markedPages.size > 0 && <Label>{t('confirm.pages', { count: markedPages.size })}</Label>}
            <Label color="muted">{t('confirm.effect')}</Label>
            <UnsearchedNotice marks={marks} />
            <InputNotices record={record} choice={control} />
            <Button label={t('common:save')} onPress={save} />
          </View>
        </Sheet>
      )}
    </ToolScreen>
  );
}
