import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { showFailure, showToast } from '@/components/overlay/Toast';
import { GUTTER } from '@/constants/theme';
import type { OpenDocument } from '@/services/documents/open-documents';
import { saveBookmark } from '@/services/listen/bookmarks';
import type { Place } from '@/services/listen/script';
import type { ListeningStart } from '@/services/listen/start';
import { useRuntime } from '@/services/runtime-context';
import { usePlayer } from '../hooks/use-player';
import { useVoices } from '../hooks/use-voices';
import { PageText } from './PageText';
import { PlayerBar } from './PlayerBar';
import { NoVoiceNotice, VoiceSheet } from './VoiceSheet';

interface ReaderProps {
  document: OpenDocument;
  start: ListeningStart;
}

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function Reader({ document, start }: ReaderProps): ReactNode {
  const { t, i18n } = useTranslation('listen');
  const { speech, library } = useRuntime();
  const [chosenLanguage, setChosenLanguage] = useState<string>();
  const [isChoosingVoice, setIsChoosingVoice] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const hasPlayed = useRef(false);
  const voices = useVoices(chosenLanguage ?? start.language ?? i18n.language);
  const suggested = !chosenLanguage && voices.languages.find(({ value }) => value === start.likelierLanguage);
  const player = usePlayer(document, start.place, voices.voice);
  const status = useStore(player.state, (state) => state.status);

  function play(from?: Place): void {
    if (speech.obeysSilentMode && !hasPlayed.current) showToast(t('silentMode'));
    hasPlayed.current = true;
    player.play(from);
  }

  function chooseLanguage(code: string): void {
    setChosenLanguage(code);
    saveBookmark(library.database, document.record, player.resumePlace, code).catch(showFailure);
  }

  return (
    <View style={layout.fill}>
      <View style={[layout.tightStack, styles.notices]}>
        <NoVoiceNotice voices={voices} />
        {suggested && (
          <Notice icon="globe" text={t('voice.likelier', { language: suggested.label })}>
            <Button look="plain" label={t('voice.switch')} onPress={() => chooseLanguage(suggested.value)} />
          </Notice>
        )}
        {status === 'speechFailed' && <Notice tone="danger" text={t('speechFailed')} />}
      </View>
      <PageText player={player} coveredHeight={barHeight} onPlay={play} />
      <PlayerBar
        player={player}
        onPlay={voices.voice && (() => play())}
        onChooseVoice={() => setIsChoosingVoice(true)}
        onHeight={setBarHeight}
      />
      {isChoosingVoice && (
        <VoiceSheet voices={voices} onLanguage={chooseLanguage} onClose={() => setIsChoosingVoice(false)} />
      )}
      {status === 'playing' && <StayAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
