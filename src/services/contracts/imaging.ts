import type { Size } from '@/domain/geometry';
import type { Homography } from '@/domain/perspective';
import type { Lighting } from '@/engine/scan/lighting';
import type { Outline } from '@/domain/lettering';

export interface Jpeg extends Size {
  base64: string;
}

export interface Shrinking {
  /** A smaller photo keeps its size. */
  longSide: number;
  quality: number;
}

export interface ShrunkPhoto extends Jpeg {
  /** Of the upright photo, before it was shrunk. */
  original: Size;
}

/** What a filter does once the lighting is divided out. */
export interface Toning extends Lighting {
  /** Darkens faint print, and leaves the contrast among dark tones as it is. */
  boost: number;
  saturation: number;
  faintestTint: number;
  sharpening: number;
}

/** The picture gets the first JPEG quality that fits it in `maxBytes`, or else the last. */
export interface Encoding {
  qualities: number[];
  maxBytes: number;
}

/** All that it takes to draw a page from its photo. */
export interface PageRecipe {
  size: Size;
  /** From fractions of the page to fractions of the upright photo. */
  toPhoto: Homography;
  /** The long side at which the photo has one pixel for each of the page's. */
  neededPhotoSide: number;
  /** Null keeps the photo's own colours. */
  toning: Toning | null;
  /** Null for a sheet. */
  card: { cornerRadius: number; purposeLines: Outline[] } | null;
  encoding: Encoding;
}

/** The location of an image file, or a small picture itself. */
export type Photo = string | Jpeg;

/** A call gives null if the photo cannot be decoded. */
export interface ImagingThread {
  shrinkPhoto(photo: Photo, shrinking: Shrinking): Promise<ShrunkPhoto | null>;
  drawPage(photo: Photo, recipe: PageRecipe): Promise<Jpeg | null>;
}

/** Runs Skia away from the screen's thread. */
export interface Imaging {
  /** The thread lasts as long as the app. */
  startThread(): ImagingThread;
}
