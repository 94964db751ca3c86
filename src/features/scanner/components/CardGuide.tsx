import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { CARD_MM } from '@/domain/scan-layout';
import { CARD_GUIDE } from '../viewfinder';

/** Dims the view outside a card-shaped frame. */
export function CardGuide(view: Size): ReactNode {
  const [x, width] = [CARD_GUIDE.x * view.width, CARD_GUIDE.width * view.width];
  const [y, height] = [CARD_GUIDE.y * view.height, CARD_GUIDE.height * view.height];
  const radius = (width * CARD_MM.cornerRadius) / CARD_MM.width;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const bend = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const card = `M${x + radius} ${y}h${across}${bend(1, 1)}v${down}${bend(-1, 1)}h${-across}${bend(-1, -1)}v${-down}${bend(1, -1)}`;
  return (
    <Svg {...view} style={StyleSheet.absoluteFill}>
      <Path d={`M0 0H${view.width}V${view.height}H0Z${card}`} fillRule="evenodd" fill={FIXED.outsideCrop} />
      <Rect {...{ x, y, width, height }} rx={radius} fill="none" stroke={FIXED.paper} strokeWidth={2} />
    </Svg>
  );
}
