import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { layout } from '@/components/layout';
import { FIXED, SHADOW } from '@/constants/theme';
import { fitWithin, type Size } from '@/domain/geometry';
import { jpegUri } from '@/domain/jpeg-uri';
import type { Jpeg } from '@/services/contracts/imaging';

/** About as long as the photo takes to become a page. */
const STAY_MS = 500;
const LEAVE_MS = 220;
const SHARE_OF_VIEW = 0.55;

/** Shows what was taken over the viewfinder, and then drops it towards the pages. */
export function Glimpse({ picture, width, height }: Size & { picture: Jpeg }): ReactNode {
  const { t } = useTranslation('scanner');
  const [hasLeft, setHasLeft] = useState(false);
  const leaving = useSharedValue(0);
  useEffect(() => {
    const timers = [
      setTimeout(() => leaving.set(withTiming(1, { duration: LEAVE_MS })), STAY_MS),
      setTimeout(() => setHasLeft(true), STAY_MS + LEAVE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [leaving]);
  const fading = useAnimatedStyle(() => ({ opacity: 1 - leaving.get() }));
  const dropping = useAnimatedStyle(() => ({
    transform: [{ translateY: (leaving.get() * height) / 2 }, { scale: 1 - 0.7 * leaving.get() }],
  }));
  if (hasLeft) return null;
  const size = fitWithin(picture, { width: width * SHARE_OF_VIEW, height: height * SHARE_OF_VIEW });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layout.centered, styles.scrim, fading]}>
      <Animated.View style={dropping}>
        <View style={[SHADOW.floating, styles.frame]}>
          <Image
            source={{ uri: jpegUri(picture.base64) }}
            cachePolicy="none"
            accessibilityLabel={t('camera.taken')}
            style={size}
          />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: FIXED.scrim, pointerEvents: 'none' },
  frame: { borderWidth: 2, borderColor: FIXED.paper },
});
