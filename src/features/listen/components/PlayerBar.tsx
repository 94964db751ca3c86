import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { SliderRow } from '@/components/Rows';
import { useArrival } from '@/components/use-arrival';
import { GUTTER, RADIUS, SHADOW } from '@/constants/theme';
import type { Player } from '@/services/listen/player';
import { prefer, usePreferences } from '@/services/preferences';
import { PageControls } from './PageControls';
import { Pill } from './Pill';

interface PlayerBarProps {
  player: Player;
  /** Absent while there is no voice to play with. */
  onPlay?(): void;
  onChooseVoice(): void;
  onHeight(height: number): void;
}

const SKIP_SECONDS = 15;
const BOTTOM_MARGIN = 24;

export function PlayerBar({ player, onPlay, onChooseVoice, onHeight }: PlayerBarProps): ReactNode {
  const { t } = useTranslation('listen');
  const { card, line, brand } = usePalette();
  const isPlaying = useStore(player.state, ({ status }) => status === 'playing');
  const rate = usePreferences((preferences) => preferences.ttsSpeed);
  const [showsSpeed, setShowsSpeed] = useState(false);
  const arrival = useArrival(300);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - arrival.get()) * BOTTOM_MARGIN }] }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + BOTTOM_MARGIN + GUTTER)}
      style={[styles.bar, SHADOW.floating, { backgroundColor: card, borderColor: line }, rise]}
    >
      {showsSpeed && (
        <View style={[styles.speed, { borderColor: line }]}>
          <SliderRow
            label={t('speed')}
            valueText={t('times', { rate })}
            value={rate * 100}
            min={50}
            max={200}
            step={10}
            onChange={(percent) => prefer({ ttsSpeed: Math.round(percent) / 100 })}
          />
        </View>
      )}
      <PageControls player={player} />
      <View style={[layout.row, styles.controls]}>
        <Pill
          label={t('speed')}
          text={t('times', { rate })}
          isActive={showsSpeed}
          aria-expanded={showsSpeed}
          onPress={() => setShowsSpeed(!showsSpeed)}
        />
        <IconButton icon={{ material: 'rewind-15' }} label={t('back15')} onPress={() => player.skip(-SKIP_SECONDS)} />
        <IconButton
          icon={{ material: isPlaying ? 'pause' : 'play' }}
          color="onSolid"
          label={t(isPlaying ? 'pause' : 'play')}
          disabled={!isPlaying && !onPlay}
          onPress={isPlaying ? () => player.pause() : onPlay}
          style={[styles.play, { backgroundColor: brand }]}
        />
        <IconButton
          icon={{ material: 'fast-forward-15' }}
          label={t('forward15')}
          onPress={() => player.skip(SKIP_SECONDS)}
        />
        <Pill label={t('voice.title')} icon={{ material: 'account-voice' }} onPress={onChooseVoice} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: BOTTOM_MARGIN,
    paddingHorizontal: 12,
    paddingBottom: 12,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
  },
  speed: { paddingTop: 14, borderBottomWidth: 1 },
  controls: { justifyContent: 'space-between', gap: 0 },
  play: { width: 52, height: 52, borderRadius: RADIUS.round },
});
