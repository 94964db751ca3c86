import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressCard } from '@/components/tool/ProgressCard';
import { searchKey } from '@/domain/phrase';
import type { Occurrences } from '@/engine/redact/find-marks';
import type { OpenDocument } from '@/services/documents/open-documents';
import { describeFailure } from '@/services/formats';
import { useJob } from '@/services/jobs/use-job';
import type { Marks } from '../hooks/use-marks';
import { UnsearchedNotice } from './UnsearchedNotice';

interface PhraseSheetProps {
  document: OpenDocument;
  marks: Marks;
  onFound(page: number): void;
  onClose(): void;
}

export function PhraseSheet({ document: { source }, marks, onFound, onClose }: PhraseSheetProps): ReactNode {
  const { t } = useTranslation(['redact', 'common']);
  const [typed, setTyped] = useState('');
  const { state, start, cancel } = useJob<Occurrences>();
  const phrase = typed.trim();
  const isNew = searchKey(phrase) !== '' && !marks.phrases.some((mark) => searchKey(mark.phrase) === searchKey(phrase));

  async function mark(): Promise<void> {
    if (!isNew) return;
    const outcome = await start((job) => job.run('findToRedact', { source, phrases: [phrase] }));
    if (outcome.phase !== 'done') return;
    marks.add({ phrase, ...outcome.result });
    setTyped('');
    if (outcome.result.matches.length > 0) onFound(outcome.result.matches[0].page);
  }

  return (
    <Sheet title={t('phrase.title')} onClose={onClose}>
      <View style={layout.stack}>
        <TextField
          label={t('phrase.label')}
          hint={t('phrase.hint')}
          error={state.phase === 'failed' ? describeFailure(state.failure) : null}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={mark}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {state.phase === 'running' ? (
          <ProgressCard jobId={state.id} onCancel={cancel} />
        ) : (
          <Button label={t('phrase.mark')} disabled={!isNew} onPress={mark} />
        )}
        {marks.phrases.map((marked) => (
          <View key={marked.phrase} style={layout.row}>
            <View style={layout.rowText}>
              <Label type="name">{marked.phrase}</Label>
              <Label type="caption" color={marked.matches.length > 0 ? 'muted' : 'caution'} aria-live="polite">
                {marked.matches.length > 0 ? t('phrase.found', { count: marked.matches.length }) : t('phrase.notFound')}
              </Label>
            </View>
            <IconButton
              icon="x"
              color="muted"
              label={t('phrase.unmark', { phrase: marked.phrase })}
              onPress={() => marks.remove(marked)}
            />
          </View>
        ))}
        <UnsearchedNotice marks={marks} />
        {marks.phrases.length > 0 && <Button look="raised" label={t('common:done')} onPress={onClose} />}
      </View>
    </Sheet>
  );
}
