import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { JumpDialog } from '@/components/page/JumpDialog';
import { usePalette } from '@/components/palette';
import type { Player } from '@/services/listen/player';
import { Pill } from './Pill';
import { SleepControl } from './SleepControl';

interface PageControlsProps {
  player: Player;
  pageCount: number;
}

export function PageControls({ player, pageCount }: PageControlsProps): ReactNode {
  const { t } = useTranslation('listen');
  const { brand, outline } = usePalette();
  const { page, sentence, content, status } = useStore(player.state);
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const [isJumping, setIsJumping] = useState(false);
  const share = status === 'finished' ? 1 : sentence / (content?.sentences.length || Infinity);
  const position = page - 1 + share;
  const caption = t('pageOf', { page: drag ? Math.min(Math.floor(drag.to) + 1, pageCount) : page, last: pageCount });
  const turnTo = (wanted: number): void => player.goTo({ page: wanted, sentence: 0 });

  return (
    <View>
      <Slider
        aria-label={t('position')}
        aria-valuenow={Math.round((position / pageCount) * 100)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuetext={caption}
        // The reading goes on under the finger, and must not pull the thumb away from it.
        value={drag?.from ?? position}
        maximumValue={pageCount}
        tapToSeek
        onSlidingStart={() => setDrag({ from: position, to: position })}
        onValueChange={(to) => setDrag((current) => current && { ...current, to })}
        onSlidingComplete={(to) => {
          setDrag(null);
          player.seek(to);
        }}
        minimumTrackTintColor={brand}
        maximumTrackTintColor={outline}
        thumbTintColor={brand}
        style={styles.slider}
      />
      <View style={styles.row}>
        <IconButton icon="skip-back" label={t('previousPage')} disabled={page === 1} onPress={() => turnTo(page - 1)} />
        <View style={[styles.row, styles.middle]}>
          <Pill label={caption} text={caption} accessibilityHint={t('choosePage')} onPress={() => setIsJumping(true)} />
          <SleepControl player={player} />
        </View>
        <IconButton
          icon="skip-forward"
          label={t('nextPage')}
          disabled={page === pageCount}
          onPress={() => turnTo(page + 1)}
        />
      </View>
      {isJumping && <JumpDialog pageCount={pageCount} onJump={turnTo} onClose={() => setIsJumping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 44 },
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
