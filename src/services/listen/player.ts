import { createStore, type StoreApi } from 'zustand/vanilla';
import { throwIfCancelled, toFailure, type Failure } from '@/domain/errors';
import { clamp } from '@/domain/geometry';
import { ignore } from '@/domain/ignore';
import type { PageScript } from '@/engine/text/script';
import type { Speech, UtteranceEnd, Voice } from '../contracts/speech';
import { say } from './say';
import { placeAfter, type Place, type Script } from './script';

/** Minutes of listening, or until the page ends. */
export type SleepTimer = number | 'endOfPage' | 'off';

export interface PlayerState extends Place {
  /** The page's sentences. Null while they load, and if they could not. */
  content: PageScript | null;
  failure: Failure | null;
  status: 'paused' | 'playing' | 'finished' | 'speechFailed';
  sleepTimer: SleepTimer;
  secondsToSleep: number;
}

export interface Delivery {
  /** Nothing plays without one. */
  voice: Voice | undefined;
  rate: number;
}

/** So that dragging the speed slider does not restart the sentence at every step. */
const SETTLE_MILLISECONDS = 300;

export class Player {
  readonly state: StoreApi<PlayerState>;
  readonly pageCount: number;
  private readonly speech: Speech;
  private readonly script: Script;
  private delivery: Delivery = { voice: undefined, rate: 1 };
  private turn = new AbortController();
  private speakingSince: number | null = null;
  private settling: ReturnType<typeof setTimeout> | undefined;

  constructor(speech: Speech, script: Script, start: Place) {
    this.speech = speech;
    this.script = script;
    this.pageCount = script.pageCount;
    this.state = createStore<PlayerState>(() => ({
      ...start,
      content: null,
      failure: null,
      status: 'paused',
      sleepTimer: 'off',
      secondsToSleep: Infinity,
    }));
  }

  play(from: Place = this.resumePlace): void {
    this.begin(Boolean(this.delivery.voice), (signal) => this.show(from, signal));
  }

  pause(): void {
    this.begin(false, (signal) => this.show(this.state.getState(), signal));
  }

  /** Stops all speech and loading. */
  leave(): void {
    this.interrupt();
    if (this.isPlaying) this.state.setState({ status: 'paused' });
  }

  goTo(place: Place): void {
    this.begin(this.isPlaying, (signal) => this.show(place, signal));
  }

  /** `position` counts pages from 0: 2.5 is half way through the third. */
  pageAt(position: number): number {
    return clamp(Math.floor(position) + 1, 1, this.pageCount);
  }

  seek(position: number): void {
    const page = this.pageAt(position);
    this.begin(this.isPlaying, async (signal) => {
      await this.show({ page, sentence: 0 }, signal);
      const count = this.state.getState().content?.sentences.length ?? 0;
      await this.show({ page, sentence: Math.floor((position + 1 - page) * count) }, signal);
    });
  }

  skip(seconds: number): void {
    const heard = this.speakingSince === null ? 0 : (Date.now() - this.speakingSince) / 1000;
    const offset = seconds < 0 ? Math.min(0, heard + seconds) : heard + seconds;
    this.begin(this.isPlaying, async (signal) => {
      const from = this.state.getState();
      await this.show(
        offset === 0 ? from : await placeAfter(this.script, from, offset, this.delivery.rate, signal),
        signal,
      );
    });
  }

  setDelivery(delivery: Delivery): void {
    const isSame = delivery.rate === this.delivery.rate && delivery.voice?.id === this.delivery.voice?.id;
    this.delivery = delivery;
    if (isSame || !this.isPlaying) return;
    clearTimeout(this.settling);
    this.settling = setTimeout(() => this.isPlaying && this.play(), SETTLE_MILLISECONDS);
  }

  setSleepTimer(sleepTimer: SleepTimer): void {
    this.state.setState({ sleepTimer, secondsToSleep: typeof sleepTimer === 'number' ? sleepTimer * 60 : Infinity });
  }

  /** Where listening goes on from. After the last sentence, that is the beginning. */
  get resumePlace(): Place {
    const { page, sentence, status } = this.state.getState();
    return status === 'finished' ? { page: 1, sentence: 0 } : { page, sentence };
  }

  private get isPlaying(): boolean {
    return this.state.getState().status === 'playing';
  }

  private interrupt(): void {
    clearTimeout(this.settling);
    this.turn.abort();
    this.speakingSince = null;
  }

  /** Each command ends the one before it, so a late page or a late report from the system changes nothing. */
  private begin(plays: boolean, move: (signal: AbortSignal) => Promise<void>): void {
    this.interrupt();
    const { signal } = (this.turn = new AbortController());
    this.state.setState({ status: plays ? 'playing' : 'paused', failure: null });
    move(signal)
      .then(() => (plays ? this.readOn(signal) : undefined))
      .then(
        (status) => status && !signal.aborted && this.state.setState({ status }),
        (error: unknown) => signal.aborted || this.state.setState({ status: 'paused', failure: toFailure(error) }),
      );
  }

  private async show(place: Place, signal: AbortSignal): Promise<void> {
    throwIfCancelled(signal);
    const page = clamp(place.page, 1, this.pageCount);
    if (page !== this.state.getState().page) this.state.setState({ page, sentence: place.sentence, content: null });
    const content = await this.script.page(page);
    throwIfCancelled(signal);
    this.state.setState({ content, sentence: Math.max(0, Math.min(place.sentence, content.sentences.length - 1)) });
  }

  private async readOn(signal: AbortSignal): Promise<PlayerState['status']> {
    for (;;) {
      throwIfCancelled(signal);
      const { page, sentence, content } = this.state.getState();
      const sentences = content?.sentences ?? [];
      if (page < this.pageCount) this.script.page(page + 1).catch(ignore);
      const end = sentences.length > 0 ? await this.speak(sentences[sentence].text, signal) : 'done';
      if (end !== 'done') return end === 'failed' ? 'speechFailed' : 'paused';

      const endsPage = sentence + 1 >= sentences.length;
      const sleeps = this.takeSleep(endsPage && sentences.length > 0);
      if (endsPage && page === this.pageCount) return 'finished';
      await this.show(endsPage ? { page: page + 1, sentence: 0 } : { page, sentence: sentence + 1 }, signal);
      if (sleeps) return 'paused';
    }
  }

  private async speak(text: string, signal: AbortSignal): Promise<UtteranceEnd> {
    const { voice, rate } = this.delivery;
    if (!voice) return 'stopped';
    const since = (this.speakingSince = Date.now());
    const end = await say(this.speech, { text, voice, rate }, signal);
    this.state.setState(({ secondsToSleep }) => ({ secondsToSleep: secondsToSleep - (Date.now() - since) / 1000 }));
    throwIfCancelled(signal);
    this.speakingSince = null;
    return end;
  }

  /** Whether the sleep timer has run out, in which case it is switched off. */
  private takeSleep(isAtEndOfPage: boolean): boolean {
    const { sleepTimer, secondsToSleep } = this.state.getState();
    const isDue = secondsToSleep <= 0 || (sleepTimer === 'endOfPage' && isAtEndOfPage);
    if (isDue) this.setSleepTimer('off');
    return isDue;
  }
}
