import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Action } from '@/components/Action';
import { layout } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { FIXED, RADIUS } from '@/constants/theme';
import type { PhotoSources } from '../hooks/use-photo-sources';

interface ShutterRowProps {
  sources: PhotoSources;
  isReady: boolean;
  isCapturing: boolean;
  onShutter(): void;
}

export function ShutterRow({ sources, isReady, isCapturing, onShutter }: ShutterRowProps): ReactNode {
  const { t } = useTranslation('scanner');
  return (
    <View style={[layout.row, styles.row]}>
      <Action
        icon="image"
        label={t('camera.photos')}
        disabled={isCapturing}
        onPress={sources.openLibrary}
        style={layout.fill}
      />
      <Tappable label={t('camera.shutter')} disabled={!isReady || isCapturing} onPress={onShutter} style={styles.ring}>
        <View style={[layout.fill, layout.centered, styles.disc]}>
          {isCapturing && <ActivityIndicator color={FIXED.onPaper} aria-hidden />}
        </View>
      </Tappable>
      <Action
        icon="aperture"
        label={t('camera.system')}
        disabled={isCapturing}
        onPress={sources.openSystemCamera}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 12 },
  ring: { width: 72, height: 72, padding: 4, borderRadius: RADIUS.round, borderWidth: 3, borderColor: FIXED.paper },
  disc: { borderRadius: RADIUS.round, backgroundColor: FIXED.paper },
});
