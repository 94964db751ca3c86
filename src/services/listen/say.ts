import type { Speech, Utterance, UtteranceEnd } from '../contracts/speech';
import { withinTime } from '../within-time';

export type Line = Pick<Utterance, 'text' | 'voice' | 'rate'>;

/** About 160 words a minute. */
const CHARACTERS_PER_SECOND = 15;
/** Each of these takes about as long to say as four letters do. */
const SLOW_CHARACTERS = /[\d\u3040-\u9fff\uac00-\ud7af]/g;
const START_MILLISECONDS = 8000;
const POLL_MILLISECONDS = 1000;

export function estimateSeconds(text: string, rate: number): number {
  return (text.length + 3 * (text.match(SLOW_CHARACTERS)?.length ?? 0)) / CHARACTERS_PER_SECOND / rate;
}

/** Speaks one line, and settles even if the system never reports back. A line that was never heard has failed. */
export function say(speech: Speech, line: Line, signal: AbortSignal): Promise<UtteranceEnd> {
  return new Promise((resolve) => {
    const askedAt = Date.now();
    const longest = START_MILLISECONDS + 4000 * estimateSeconds(line.text, line.rate);
    let hasStarted = false;
    let wasSpeaking = false;
    let hasEnded = false;

    function end(outcome: UtteranceEnd): void {
      hasEnded = true;
      clearInterval(watchdog);
      signal.removeEventListener('abort', onAbort);
      resolve(outcome);
    }

    function cutShort(outcome: UtteranceEnd): void {
      if (hasEnded) return;
      end(outcome);
      speech.stop();
    }

    async function check(): Promise<void> {
      const isSpeaking = await withinTime(POLL_MILLISECONDS, speech.isSpeaking()).catch(() => hasStarted);
      const elapsed = Date.now() - askedAt;
      wasSpeaking ||= isSpeaking;
      if (elapsed > longest) cutShort(hasStarted ? 'done' : 'failed');
      else if (!isSpeaking && (hasStarted || wasSpeaking)) cutShort('done');
      else if (!isSpeaking && elapsed >= START_MILLISECONDS) cutShort('failed');
    }

    const onAbort = (): void => cutShort('stopped');
    const watchdog = setInterval(check, POLL_MILLISECONDS);
    signal.addEventListener('abort', onAbort);
    speech.speak({ ...line, onStart: () => void (hasStarted = true), onEnd: end });
  });
}
