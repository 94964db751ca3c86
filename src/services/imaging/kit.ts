import type { SkCanvas, SkData, SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/domain/geometry';

// On a phone, the functions of this folder are worklets: each is defined above its first use, and calls only worklets.

export type SkiaApi = Pick<
  typeof import('@shopify/react-native-skia'),
  'Skia' | 'BlendMode' | 'ClipOp' | 'FilterMode' | 'ImageFormat' | 'MipmapMode' | 'PaintStyle' | 'TileMode'
>;

export type Drawing = (canvas: SkCanvas) => void;

/** Skia as one thread has it. */
export interface SkiaKit extends SkiaApi {
  render(size: Size, draw: Drawing): SkImage;
}

export type SkiaTask<Options, Result> = (kit: SkiaKit, file: SkData, options: Options) => Result;

/** Marks an object to be freed when the work ends. */
export type Own = <T extends { dispose(): void }>(resource: T | null) => T;

/** Skia's memory would otherwise wait for the garbage collector, which does not see how large a photo is. */
export function owning<T>(work: (own: Own) => T): T {
  'worklet';
  const resources: { dispose(): void }[] = [];
  try {
    return work((resource) => {
      if (!resource) throw new Error('Skia allocation failed');
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}

/** Draws in plain memory, which has no limit on texture size and works in the background too. */
export function rasterKit(api: SkiaApi): SkiaKit {
  'worklet';
  return {
    ...api,
    render: ({ width, height }, draw) =>
      owning((own) => {
        const surface = own(api.Skia.Surface.Make(width, height));
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
      }),
  };
}
