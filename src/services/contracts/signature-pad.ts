import type { ComponentType, Ref } from 'react';

export interface SignaturePadControl {
  /** Takes back the last stroke. */
  undo(): void;
  clear(): void;
  /** Answered by `onPng`, or by `onBlank` if there is no ink. */
  requestPng(): void;
}

export interface SignaturePadProps {
  controlRef: Ref<SignaturePadControl>;
  /** With `thickness`, the pen for the strokes to come. What is drawn stays as it is. */
  color: string;
  thickness: number;
  onStroke(): void;
  /** The pad turns out to be empty, as it also does when the system has reloaded it. */
  onBlank(): void;
  /** A data URI of the drawing: transparent, and trimmed to its ink. */
  onPng(dataUri: string): void;
}

/** A transparent surface to draw on, which fills its parent. */
export type SignaturePad = ComponentType<SignaturePadProps>;
