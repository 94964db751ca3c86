import Slider from '@react-native-community/slider';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '@/components/palette';
import type { Player, PlayerState } from '@/services/listen/player';

interface PositionSliderProps {
  player: Player;
  valueText: string;
  /** The page under the finger, and null when that is lifted. */
  onPreview(page: number | null): void;
}

function positionOf({ page, sentence, content, status }: PlayerState): number {
  return status === 'finished' ? page : page - 1 + sentence / (content?.sentences.length || Infinity);
}

export const PositionSlider = memo(function PositionSlider({
  player,
  valueText,
  onPreview,
}: PositionSliderProps): ReactNode {
  const { t } = useTranslation('listen');
  const { brand, outline } = usePalette();
  const position = useStore(player.state, positionOf);
  // The reading goes on during a drag, and must not pull the thumb from under the finger.
  const [heldAt, setHeldAt] = useState<number | null>(null);

  function move(value: number): void {
    if (heldAt !== null) onPreview(player.pageAt(value));
    // A screen reader moves the thumb without a drag.
    else if (Math.abs(value - positionOf(player.state.getState())) > player.pageCount / 100) player.seek(value);
  }

  function release(value: number): void {
    setHeldAt(null);
    onPreview(null);
    player.seek(value);
  }

  return (
    <Slider
      accessibilityLabel={t('position')}
      accessibilityValue={{ text: valueText }}
      aria-valuenow={Math.round((position / player.pageCount) * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuetext={valueText}
      value={heldAt ?? position}
      maximumValue={player.pageCount}
      tapToSeek
      onSlidingStart={() => setHeldAt(position)}
      onValueChange={move}
      onSlidingComplete={release}
      minimumTrackTintColor={brand}
      maximumTrackTintColor={outline}
      thumbTintColor={brand}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { height: 44 },
});
