import { LANGUAGES } from '@/domain/languages';
import type { Speech, Utterance, Voice } from '@/services/contracts/speech';
import { estimateSeconds } from '@/services/listen/say';

const SILENT_VOICES: Voice[] = LANGUAGES.map((language) => ({
  id: `silent-${language}`,
  name: 'Silent',
  language,
  isEnhanced: false,
}));

let silence: ReturnType<typeof setTimeout> | undefined;

function localVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter(({ localService }) => localService);
}

// The first call starts the loading of the list.
localVoices();

function keepTime({ text, rate, onStart, onEnd }: Utterance): void {
  onStart();
  silence = setTimeout(
    () => {
      silence = undefined;
      onEnd('done');
    },
    1000 * estimateSeconds(text, rate),
  );
}

/** The browser's own voices. Where it has none, silent ones keep time. */
export const speech: Speech = {
  async listVoices() {
    const voices = localVoices().map(({ voiceURI, name, lang }) => ({
      id: voiceURI,
      name,
      language: lang,
      isEnhanced: false,
    }));
    return voices.length > 0 ? voices : SILENT_VOICES;
  },
  speak(utterance) {
    const voice = localVoices().find(({ voiceURI }) => voiceURI === utterance.voice.id);
    if (!voice) return keepTime(utterance);
    const { text, rate, onStart, onEnd } = utterance;
    const handlers = { onstart: onStart, onend: () => onEnd('done'), onerror: () => onEnd('failed') };
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice, rate, ...handlers }));
  },
  stop() {
    clearTimeout(silence);
    silence = undefined;
    speechSynthesis.cancel();
  },
  isSpeaking: async () => silence !== undefined || speechSynthesis.speaking,
  obeysSilentMode: false,
};
