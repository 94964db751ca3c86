import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/canvas-kit';
import { decodeImagesAside } from './browser/images';
import { isDesktopWindow, PhoneFrame } from './browser/PhoneFrame';

async function loadRoot(): Promise<ComponentType> {
  const isBrowser = Platform.OS === 'web';
  if (isBrowser && isDesktopWindow()) return PhoneFrame;
  if (isBrowser) decodeImagesAside();
  // Skia looks for CanvasKit as soon as it is imported.
  if (isBrowser) await loadCanvasKit();
  const device = isBrowser
    ? (await import('./browser/services')).browserServices
    : (await import('@/device')).phoneServices;
  const { createDevApp } = await import('./DevApp');
  return createDevApp(device);
}

const Root = lazy(async () => ({ default: await loadRoot() }));

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
