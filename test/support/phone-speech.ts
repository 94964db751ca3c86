export const VOICE = { id: 'en-gb-x-local', name: null, language: 'en-GB', isEnhanced: false };

const MAX_LENGTH = 4000;

/**
 * Speech as phones have it: utterances queue, nothing pauses, and one that is too long or has an unknown voice vanishes.
 * `quirkOf(text)` may give 'endsSilently', 'hangs' or 'fails'.
 */
export function phoneSpeech({ charactersPerSecond = 15, quirkOf = () => null } = {}) {
  const queue = [];
  const heard = [];
  let timer;

  function startNext() {
    if (queue.length === 0) return;
    const [{ text, rate, onStart, onEnd }] = queue;
    const quirk = quirkOf(text);
    heard.push({ text, rate });
    onStart();
    if (quirk === 'hangs') return;
    timer = setTimeout(
      () => {
        queue.shift();
        startNext();
        if (quirk !== 'endsSilently') onEnd(quirk === 'fails' ? 'failed' : 'done');
      },
      (1000 * text.length) / charactersPerSecond / rate,
    );
  }

  return {
    heard,
    listVoices: async () => [VOICE],
    isSpeaking: async () => queue.length > 0,
    speak(utterance) {
      if (utterance.text.length > MAX_LENGTH || utterance.voice.id !== VOICE.id) return;
      if (queue.push(utterance) === 1) startNext();
    },
    stop() {
      clearTimeout(timer);
      for (const { onEnd } of queue.splice(0)) setTimeout(() => onEnd('stopped'), 50);
    },
  };
}
