import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Screen } from '@/components/Screen';
import type { AdSlot } from '@/services/contracts/vendors';
import { devText } from '../strings';
import { answer } from './state';

function Banner(): ReactNode {
  const { well, line } = usePalette();
  return (
    <View style={[layout.centered, styles.banner, { backgroundColor: well, borderColor: line }]}>
      <Label type="hint" color="muted">
        {devText('banner')}
      </Label>
    </View>
  );
}

function Interstitial({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Screen>
      <EmptyState icon="tv" title={devText('interstitial')} message={devText('interstitialHint')}>
        <Button label={devText('closeAd')} onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}

export const adSlot: AdSlot = { prepare: () => answer('adSlot', () => undefined), Banner, Interstitial };

const styles = StyleSheet.create({ banner: { minHeight: 50, borderTopWidth: 1 } });
