import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

/** A picture from the engine. It may show a protected document, so it stays out of the image library's caches. */
export function DrawnPicture({ uri, ...image }: ImageProps & { uri: string }): ReactNode {
  return <Image source={{ uri }} cachePolicy="none" contentFit="fill" loading="eager" {...image} />;
}
