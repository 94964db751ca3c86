import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import type { IconName } from '@/constants/icons';
import { FIXED, RADIUS } from '@/constants/theme';
import { clamp, type Rect, type Size } from '@/domain/geometry';

const TARGET = 44;
const KNOB = 24;
/** How far a handle reaches back over its corner. The rest lies outside, so that a small item can still be dragged. */
const OVERLAP = 4;

/** The touch target at one corner of `frame`, with its knob kept on the page. */
export function handleAt(frame: Rect, vertical: 'top' | 'bottom', side: 'left' | 'right', page: Size): ViewStyle {
  function start(from: number, length: number, isBefore: boolean, limit: number): number {
    const knob = clamp(isBefore ? from + OVERLAP - KNOB : from + length - OVERLAP, -OVERLAP, limit + OVERLAP - KNOB);
    return isBefore ? knob + KNOB - TARGET : knob;
  }
  return {
    position: 'absolute',
    zIndex: 1,
    left: start(frame.x, frame.width, side === 'left', page.width),
    top: start(frame.y, frame.height, vertical === 'top', page.height),
    width: TARGET,
    height: TARGET,
    alignItems: side === 'left' ? 'flex-end' : 'flex-start',
    justifyContent: vertical === 'top' ? 'flex-end' : 'flex-start',
  };
}

export function Knob({ icon, fill = FIXED.selectionOnPaper }: { icon: IconName; fill?: string }): ReactNode {
  return (
    <View style={[layout.centered, styles.knob, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color="onGradient" />
    </View>
  );
}

const styles = StyleSheet.create({
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.round, borderWidth: 1, borderColor: FIXED.paper },
});
