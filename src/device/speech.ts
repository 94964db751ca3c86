import { getAvailableVoicesAsync, isSpeakingAsync, speak, stop, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';
import { ignore } from '@/domain/ignore';
import type { Speech } from '@/services/contracts/speech';
import { languageCode } from '@/services/listen/voices';

const IS_IOS = Platform.OS === 'ios';
/** On iOS 2 is the fastest that the engine can go, which is far more than twice its usual pace. */
const IOS_SPEED_UP = 0.3;

export const speech: Speech = {
  async listVoices() {
    return (await getAvailableVoicesAsync()).map(({ identifier, name, language, quality }) => ({
      id: identifier,
      name: name === identifier ? null : name,
      language,
      isEnhanced: quality === VoiceQuality.Enhanced,
    }));
  },
  speak: ({ text, voice, rate, onStart, onEnd }) =>
    speak(text, {
      voice: voice.id,
      // Android takes a whole tag for the name of a language.
      language: languageCode(voice.language),
      rate: IS_IOS && rate > 1 ? 1 + (rate - 1) * IOS_SPEED_UP : rate,
      onStart,
      onDone: () => onEnd('done'),
      onStopped: () => onEnd('stopped'),
      onError: () => onEnd('failed'),
    }),
  stop: () => void stop().catch(ignore),
  isSpeaking: isSpeakingAsync,
  obeysSilentMode: IS_IOS,
};
