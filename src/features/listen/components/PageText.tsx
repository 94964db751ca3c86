import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { OpeningView } from '@/components/document/OpeningView';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import type { Player } from '@/services/listen/player';
import type { Place } from '@/services/listen/script';
import { SentenceList } from './SentenceList';

interface PageTextProps {
  player: Player;
  /** How much of the bottom lies behind the bar. */
  coveredHeight: number;
  onPlay(from: Place): void;
}

function NoSentences({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation(['listen', 'common']);
  const { page, content, failure } = useStore(player.state);
  if (failure) {
    return <FailureState title={t('pageFailed')} failure={failure} onRetry={() => player.goTo(player.resumePlace)} />;
  }
  if (!content) return <OpeningView opening={{ phase: 'loading' }} />;
  if (!content.hasText) {
    return (
      <EmptyState
        icon="image"
        title={t('noText.title')}
        message={t(page < player.pageCount ? 'noText.goOn' : 'noText.last')}
      />
    );
  }
  return (
    <Label color="muted" style={layout.page}>
      {t('onlyRunOn')}
    </Label>
  );
}

export function PageText({ player, coveredHeight, onPlay }: PageTextProps): ReactNode {
  const { page, sentence, content, failure, status } = useStore(player.state);
  if (failure || !content?.sentences.length) {
    return (
      <View style={[layout.fill, { paddingBottom: coveredHeight }]}>
        <NoSentences player={player} />
      </View>
    );
  }
  return (
    <SentenceList
      key={page}
      sentences={content.sentences}
      current={status === 'finished' ? null : sentence}
      coveredHeight={coveredHeight}
      onChoose={(chosen) => onPlay({ page, sentence: chosen })}
    />
  );
}
