import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { BrandGradient } from '@/components/Surfaces';
import { Tappable } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { GUTTER, RADIUS, SHADOW } from '@/constants/theme';
import type { TabName } from '@/domain/routes';

interface DockTabProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
  onActiveWidth(width: number): void;
}

const ICONS: Record<TabName, IconName> = {
  files: 'folder',
  tools: 'tool',
  signatures: 'pen-tool',
  settings: 'settings',
};
const PADDING = 5;
const BORDER = 1;
const PILL_MOTION = { duration: 300 };

function DockTab({ name, isActive, onPress, onActiveWidth }: DockTabProps): ReactNode {
  const { t } = useTranslation();
  const lift = useSharedValue(0);
  const hop = useAnimatedStyle(() => ({ transform: [{ translateY: lift.get() }] }));
  useEffect(() => {
    if (isActive) lift.set(withSequence(withTiming(-4, { duration: 140 }), withTiming(0, { duration: 160 })));
  }, [isActive, lift]);
  return (
    <Tappable
      kind="tab"
      role="tab"
      aria-selected={isActive}
      label={t(`tabs.${name}`)}
      onPress={onPress}
      style={[layout.centered, styles.tab, !isActive && layout.fill]}
    >
      <View
        style={[layout.tightRow, isActive && styles.active]}
        onLayout={({ nativeEvent }) =>
          isActive && nativeEvent.layout.width > 0 && onActiveWidth(nativeEvent.layout.width)
        }
      >
        <Animated.View style={hop}>
          <Icon name={ICONS[name]} size={22} color={isActive ? 'onGradient' : 'ink'} />
        </Animated.View>
        {isActive && (
          <Label type="tab" color="onGradient" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`tabs.${name}`)}
          </Label>
        )}
      </View>
    </Tappable>
  );
}

/** It appears in its place, and glides from then on. */
function Pill({ left, width }: { left: number; width: number }): ReactNode {
  const glide = useAnimatedStyle(() => ({
    width: withTiming(width, PILL_MOTION),
    transform: [{ translateX: withTiming(left, PILL_MOTION) }],
  }));
  return (
    <Animated.View style={[styles.pill, glide]}>
      <BrandGradient style={layout.fill} />
    </Animated.View>
  );
}

export function TabDock({ state, navigation }: MaterialTopTabBarProps): ReactNode {
  const { card, line } = usePalette();
  const innerWidth = useWindowDimensions().width - 2 * (GUTTER + PADDING + BORDER);
  const [pillWidth, setPillWidth] = useState(0);
  // The resting tabs share what the active one leaves.
  const pillLeft = (state.index * (innerWidth - pillWidth)) / (state.routes.length - 1);

  return (
    <View role="tablist" style={[styles.dock, SHADOW.dock, { backgroundColor: card, borderColor: line }]}>
      {pillWidth > 0 && <Pill left={pillLeft} width={pillWidth} />}
      {state.routes.map(({ key, name }, index) => (
        <DockTab
          key={key}
          name={name as TabName}
          isActive={index === state.index}
          onPress={() => navigation.navigate(name)}
          onActiveWidth={setPillWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: 8,
    padding: PADDING,
    borderRadius: RADIUS.round,
    borderWidth: BORDER,
    zIndex: 1,
  },
  pill: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  tab: { height: 46 },
  active: { paddingHorizontal: 18 },
});
