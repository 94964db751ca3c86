import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, type Tone } from '@/constants/theme';
import { importPdfs, type ImportOutcome } from '@/services/documents/import-pdfs';
import { describeFailure } from '@/services/formats';
import { useJob } from '@/services/jobs/use-job';
import { PICKABLE_TYPES, askForFiles } from '@/services/pickers';
import { IconTile } from '../Icon';
import { Label } from '../Label';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { showFailure, showToast } from '../overlay/Toast';
import { usePalette } from '../palette';
import { Tappable, type TappableProps } from '../Tappable';
import { ProgressCard } from '../tool/ProgressCard';
import { LibrarySheet, type PickerProps } from './LibrarySheet';

function PlaceChoice({ icon, tone, ...tappable }: TappableProps & { icon: IconName; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <Tappable {...tappable} style={[styles.source, { backgroundColor: palette.well, borderColor: palette.line }]}>
      <IconTile name={icon} size={52} color={tone} fill={palette[`${tone}Wash`]} />
      <Label type="name" centered>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

/** Offers the library or the device. A PDF from the device is imported first. */
export function DocumentPicker(picker: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const [problem, setProblem] = useState('');
  const { state, start, cancel } = useJob<ImportOutcome>();

  async function pickFromDevice(): Promise<void> {
    const picked = await askForFiles(PICKABLE_TYPES.pdf, picker);
    if (picked.length === 0) return;
    setProblem('');
    const outcome = await start((job) => importPdfs(job, picked));
    if (outcome.phase === 'failed') setProblem(describeFailure(outcome.failure));
    if (outcome.phase !== 'done') return;
    const refusals = outcome.result.refusals.map(describeFailure).join('\n');
    if (outcome.result.documents.length === 0) return setProblem(refusals);
    if (refusals) showToast(refusals);
    picker.onPick(outcome.result.documents);
  }

  if (isBrowsing) return <LibrarySheet {...picker} onClose={() => setIsBrowsing(false)} />;
  return (
    <Sheet title={t(picker.multiple ? 'pick.several' : 'pick.one')} onClose={picker.onClose}>
      {state.phase === 'running' ? (
        <ProgressCard jobId={state.id} onCancel={cancel} />
      ) : (
        <View style={layout.stack}>
          {problem !== '' && <Notice tone="danger" text={problem} />}
          <View style={styles.sources}>
            <PlaceChoice icon="folder" tone="brand" label={t('pick.fromFiles')} onPress={() => setIsBrowsing(true)} />
            <PlaceChoice
              icon="smartphone"
              tone="good"
              label={t('pick.fromDevice')}
              onPress={() => pickFromDevice().catch(showFailure)}
            />
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: 12 },
  source: { flex: 1, alignItems: 'center', gap: 12, padding: 20, borderRadius: RADIUS.card, borderWidth: 1 },
});
