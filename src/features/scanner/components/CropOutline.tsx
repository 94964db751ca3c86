import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED } from '@/constants/theme';
import { placeQuad, quadPath } from '@/domain/crop';
import type { Quad, Rect, Size } from '@/domain/geometry';

interface CropOutlineProps {
  uri: string;
  view: Size;
  /** Where the photo lies in the view. */
  frame: Rect;
  corners: Quad;
}

/** The photo, dimmed outside the crop. */
export function CropOutline({ uri, view, frame, corners }: CropOutlineProps): ReactNode {
  const { x, y, ...size } = frame;
  const outline = quadPath(placeQuad(corners, frame));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image source={{ uri }} cachePolicy="none" contentFit="fill" style={[styles.photo, size, { left: x, top: y }]} />
      <Svg {...view} style={StyleSheet.absoluteFill}>
        <Path d={`M0 0H${view.width}V${view.height}H0Z${outline}`} fillRule="evenodd" fill={FIXED.outsideCrop} />
        <Path d={outline} fill="none" stroke={FIXED.edge} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' }, photo: { position: 'absolute' } });
