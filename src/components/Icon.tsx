import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { layout } from './layout';
import { usePalette } from './palette';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  const look = { size, color: usePalette()[color], 'aria-hidden': true };
  if (typeof name === 'string') return <Feather name={name} {...look} />;
  return <MaterialCommunityIcons name={name.material} {...look} />;
}

/** An icon on a coloured rounded square, `size` wide. */
export function IconTile({ name, size = 36, color = 'onGradient', fill }: IconProps & { fill: string }): ReactNode {
  return (
    <View style={[layout.centered, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: fill }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
