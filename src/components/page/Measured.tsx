import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';
import { layout } from '../layout';

/** Fills its parent, and hands its size to its children. */
export function Measured({ children }: { children(size: Size): ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another covers can report no size, and must be as it was when it returns.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View style={layout.fill} onLayout={measure}>
      {size && children(size)}
    </View>
  );
}
