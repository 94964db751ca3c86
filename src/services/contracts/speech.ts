export interface Voice {
  id: string;
  /** Null where the system has only the id to show. */
  name: string | null;
  /** A tag such as "pt-BR". */
  language: string;
  isEnhanced: boolean;
}

export type UtteranceEnd = 'done' | 'stopped' | 'failed';

export interface Utterance {
  text: string;
  voice: Voice;
  /** 1 is the voice's own pace. */
  rate: number;
  onStart(): void;
  /** A phone may never call this, or `onStart` either. */
  onEnd(end: UtteranceEnd): void;
}

/** The system's speech, which can neither pause nor seek. */
export interface Speech {
  /** With those that speak through a server. */
  listVoices(): Promise<Voice[]>;
  speak(utterance: Utterance): void;
  stop(): void;
  isSpeaking(): Promise<boolean>;
  /** The phone's silent mode mutes it. */
  obeysSilentMode: boolean;
}
