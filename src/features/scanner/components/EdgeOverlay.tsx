import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { FIXED } from '@/constants/theme';
import type { Quad, Size } from '@/domain/geometry';
import { scaleQuad } from '@/domain/perspective';

const GLIDE = { duration: 220 };
const AnimatedPath = Animated.createAnimatedComponent(Path);

function coordinatesOf(outline: Quad, size: Size): number[] {
  return scaleQuad(outline, size).flatMap(({ x, y }) => [x, y]);
}

/** Glides from one sample's outline to the next. */
export function EdgeOverlay({ outline, width, height }: Size & { outline: Quad }): ReactNode {
  const { t } = useTranslation('scanner');
  const coordinates = useSharedValue(coordinatesOf(outline, { width, height }));
  useEffect(() => {
    coordinates.set(withTiming(coordinatesOf(outline, { width, height }), GLIDE));
  }, [coordinates, outline, width, height]);
  const path = useAnimatedProps(() => ({ d: `M${coordinates.get().join(' ')}Z` }));
  return (
    <View role="img" aria-label={t('camera.edges')} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={path}
          fill={FIXED.edge}
          fillOpacity={0.16}
          stroke={FIXED.edge}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
