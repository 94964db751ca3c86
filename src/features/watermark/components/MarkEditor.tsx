import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '@/components/layout';
import { PageRangeField } from '@/components/PageRangeField';
import { Card } from '@/components/Surfaces';
import { InputNotices } from '@/components/tool/InputNotices';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { pagesIn, parseOptionalRanges } from '@/domain/page-ranges';
import type { WatermarkStyle } from '@/domain/watermark';
import type { Remote } from '@/engine/host/protocol';
import type { WatermarkInput } from '@/engine/marks/watermark';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { Job } from '@/services/jobs/job';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import type { Destination } from '@/services/library/commit';
import { LookCard } from './LookCard';
import type { MarkArt } from './MarkCanvas';
import { MarkPreview } from './MarkPreview';
import { PositionCard } from './PositionCard';

interface MarkEditorProps {
  tool: 'watermark' | 'stamp';
  document: OpenDocument;
  actionLabel: string;
  /** What holds until the user changes it. */
  defaults: WatermarkStyle;
  /** Without it there is nothing to save yet. */
  art: MarkArt | undefined;
  isLogo?: boolean;
  hasOwnContent?: boolean;
  contentFor(job: Job): Promise<Remote<WatermarkInput['content']>>;
  destination: Destination;
  /** The controls that choose what the mark shows. */
  children: ReactNode;
}

/** The preview, the layout controls and the job that Watermark and Stamp share. */
export function MarkEditor(props: MarkEditorProps): ReactNode {
  const { tool, document, actionLabel, defaults, art, isLogo, hasOwnContent, contentFor, destination, children } =
    props;
  const pageCount = document.pageSizes.length;
  const control = useDocumentJob(tool, document);
  const [chosen, setChosen] = useState<Partial<WatermarkStyle>>();
  const [pageRange, setPageRange] = useState('');
  const style = { ...defaults, ...chosen };
  const choose = (changes: Partial<WatermarkStyle>): void => setChosen((earlier) => ({ ...earlier, ...changes }));
  const { pages, problem } = useMemo(() => {
    const { ranges = [{ first: 1, last: pageCount }], problem } = parseOptionalRanges(pageRange, pageCount);
    return { pages: [...new Set(pagesIn(ranges))], problem };
  }, [pageRange, pageCount]);

  function save(): void {
    void control.start(async (job, source) => {
      const pdf = await job.run('watermarkPdf', { source, content: await contentFor(job), style, pageRange });
      return job.save([{ pdf, ...destination }]);
    });
  }

  return (
    <ToolScreen
      tool={tool}
      caption={document.record.name}
      job={control}
      hasChanges={hasOwnContent || chosen !== undefined || pageRange !== ''}
      action={{ label: actionLabel, disabled: !art || problem !== undefined, onPress: save }}
      fillsScreen
    >
      <MarkPreview document={document} pages={pages} art={art} markStyle={style} />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.options} contentContainerStyle={layout.page}>
        {children}
        <LookCard value={style} isLogo={isLogo} onChange={choose} />
        <PositionCard value={style.position} onChange={(position) => choose({ position })} />
        <Card>
          <PageRangeField
            isOptional
            pageCount={pageCount}
            problem={problem}
            value={pageRange}
            onChangeText={setPageRange}
          />
        </Card>
        <InputNotices record={document.record} choice={control} />
      </ScrollView>
    </ToolScreen>
  );
}

// The preview gives way first when the keyboard takes the room.
const styles = StyleSheet.create({ options: { flexGrow: 1, flexBasis: 110 } });
