import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { JumpDialog } from '@/components/page/JumpDialog';
import type { Player } from '@/services/listen/player';
import { Pill } from './Pill';
import { PositionSlider } from './PositionSlider';
import { SleepControl } from './SleepControl';

export function PageControls({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation('listen');
  const page = useStore(player.state, (state) => state.page);
  const [previewedPage, setPreviewedPage] = useState<number | null>(null);
  const [isJumping, setIsJumping] = useState(false);
  const pages = { page: previewedPage ?? page, last: player.pageCount };
  const turnTo = (wanted: number): void => player.goTo({ page: wanted, sentence: 0 });

  return (
    <View>
      <PositionSlider player={player} valueText={t('pageOf', pages)} onPreview={setPreviewedPage} />
      <View style={styles.row}>
        <IconButton icon="skip-back" label={t('previousPage')} disabled={page === 1} onPress={() => turnTo(page - 1)} />
        <View style={[styles.row, styles.middle]}>
          <Pill
            label={t('pageOf', pages)}
            text={t('pageOfShort', pages)}
            accessibilityHint={t('choosePage')}
            onPress={() => setIsJumping(true)}
          />
          <SleepControl player={player} />
        </View>
        <IconButton
          icon="skip-forward"
          label={t('nextPage')}
          disabled={page === pages.last}
          onPress={() => turnTo(page + 1)}
        />
      </View>
      {isJumping && <JumpDialog pageCount={pages.last} onJump={turnTo} onClose={() => setIsJumping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
