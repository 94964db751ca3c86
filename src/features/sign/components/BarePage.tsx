import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect } from '@/domain/geometry';

interface BarePageProps {
  /** The part of the page that is in view, in fractions. */
  area: Rect;
  areaRef: Ref<Rect>;
  onTouch(): void;
}

/** Lies under the fields and the items. It hears of touches that miss them, and leaves those to the page's zoom. */
export function BarePage({ area, areaRef, onTouch }: BarePageProps): ReactNode {
  useImperativeHandle(areaRef, () => area, [area]);

  function noteTouch(): boolean {
    onTouch();
    return false;
  }

  return <View collapsable={false} onStartShouldSetResponder={noteTouch} style={StyleSheet.absoluteFill} />;
}
