import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { layout } from '../layout';
import { PaletteContext, usePalette } from '../palette';

// Native modals are avoided: iOS drops one that opens while another closes, and the app lock could not cover them.

const useLayers = create<Record<string, ReactNode>>(() => ({}));

/** Draws its children over every screen. They keep their palette, but have no route: navigate from outside them. */
export function Layer({ children }: { children: ReactNode }): null {
  const id = useId();
  const palette = usePalette();
  // A layer makes room only for a keyboard that opens after it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    useLayers.setState({ [id]: <PaletteContext value={palette}>{children}</PaletteContext> });
  }, [id, palette, children]);
  useLayoutEffect(() => () => useLayers.setState(({ [id]: closed, ...others }) => others, true), [id]);
  return null;
}

/** Only the top layer is there for a screen reader. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const layers = Object.entries(useLayers());
  return (
    <Fragment>
      <View style={layout.fill} collapsable={false} aria-hidden={layers.length > 0}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View key={id} style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={index < layers.length - 1}>
          {content}
        </View>
      ))}
    </Fragment>
  );
}
