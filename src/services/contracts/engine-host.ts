import type { ComponentType, Ref } from 'react';

export interface EngineChannel {
  postMessage(message: string): void;
}

export interface EngineHostProps {
  channelRef: Ref<EngineChannel>;
  onMessage(message: string): void;
  /** The page died. The app answers by mounting a new host. */
  onStop(): void;
}

/** Loads the engine page out of sight, and passes strings to and from it. */
export type EngineHost = ComponentType<EngineHostProps>;
