import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { NameField } from '@/components/NameField';
import { showFailure } from '@/components/overlay/Toast';
import { SliderRow } from '@/components/Rows';
import { Card } from '@/components/Surfaces';
import { ToolScreen } from '@/components/tool/ToolScreen';
import type { DocumentRecord } from '@/domain/document';
import { findNameProblem } from '@/domain/names';
import type { Job } from '@/services/jobs/job';
import { useConsent } from '@/services/jobs/use-consent';
import { useJob } from '@/services/jobs/use-job';
import type { ScreenProps } from '@/services/navigation';
import { PICKABLE_TYPES, askForFiles } from '@/services/pickers';
import { usePreferences } from '@/services/preferences';
import { MissingCharactersDialog } from '../components/MissingCharactersDialog';
import { PageSizeSetting } from '../components/PageSizeSetting';
import { TextFileCard } from '../components/TextFileCard';
import { useOutputName } from '../hooks/use-output-name';
import { uploadText, useTextFile } from '../hooks/use-text-file';

const PAGE_SIZES = ['a4', 'letter'] as const;
const FONT_SIZES = { min: 8, max: 24, step: 1 };
const USUAL_FONT_SIZE = 12;

export function TextToPdfScreen({ route }: ScreenProps<'textToPdf'>): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const control = useJob<DocumentRecord[]>('textToPdf');
  const consent = useConsent<string[]>();
  const textFile = useTextFile(route.params?.file);
  const { file, preview, choose } = textFile;
  const [typed, setTyped] = useState('');
  const [name, setName] = useOutputName('text', file);
  const preferredSize = usePreferences((preferences) => preferences.defaultPageSize);
  const [pageSize, setPageSize] = useState(preferredSize === 'fit' ? PAGE_SIZES[0] : preferredSize);
  const [fontSize, setFontSize] = useState(USUAL_FONT_SIZE);
  const hasText = file ? preview?.phase === 'done' : /\S/.test(typed);

  async function convert(job: Job): Promise<DocumentRecord[]> {
    const source = file ? await uploadText(job, file) : typed;
    const { pdf, missing } = await job.run('textToPdf', { source, pageSize, fontSize });
    if (missing.length > 0) await consent.ask(job, missing);
    return job.save([{ pdf, name, source: 'text' }]);
  }

  return (
    <ToolScreen
      tool="textToPdf"
      job={control}
      hasChanges={typed !== ''}
      action={{
        label: t('createPdf'),
        disabled: !hasText || findNameProblem(name) !== null,
        onPress: () => void control.start(convert),
      }}
    >
      {file ? (
        <TextFileCard {...textFile} />
      ) : (
        <Card>
          <TextField
            label={t('text.label')}
            placeholder={t('text.placeholder')}
            multiline
            value={typed}
            onChangeText={setTyped}
            style={styles.editor}
          />
          <Button
            look="raised"
            icon="file-text"
            label={t('text.openFile')}
            // A file would take the place of what was typed.
            disabled={hasText}
            onPress={() => askForFiles(PICKABLE_TYPES.text).then(([picked]) => choose(picked), showFailure)}
          />
        </Card>
      )}
      <Card>
        <NameField value={name} onChangeText={setName} />
        <PageSizeSetting sizes={PAGE_SIZES} value={pageSize} onChange={setPageSize} />
        <SliderRow
          {...FONT_SIZES}
          label={t('text.fontSize')}
          valueText={t('text.points', { size: fontSize })}
          value={fontSize}
          onChange={setFontSize}
        />
      </Card>
      <MissingCharactersDialog pending={consent.pending} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ editor: { height: 200 } });
