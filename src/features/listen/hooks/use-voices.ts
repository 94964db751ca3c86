import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { fold } from '@/domain/fold';
import type { Voice } from '@/services/contracts/speech';
import { isOnDevice, languageCode, voicesFor } from '@/services/listen/voices';
import { prefer, usePreferences } from '@/services/preferences';
import { useRuntime } from '@/services/runtime-context';
import { withinTime } from '@/services/within-time';

interface NamedLanguage {
  value: string;
  label: string;
}

export interface Voices {
  isLoading: boolean;
  language: NamedLanguage;
  /** Those that have a voice, by name. */
  languages: NamedLanguage[];
  /** The language's voices, and the one that speaks. */
  choices: Voice[];
  voice: Voice | undefined;
  choose(id: string): void;
  reload(): void;
}

/** Android's list waits for its speech engine to start, which may never happen. */
const LIST_MILLISECONDS = 8000;

export function useVoices(languageTag: string): Voices {
  const { speech, engine } = useRuntime();
  const locale = useTranslation().i18n.language;
  const phoneTags = useLocales().map((phoneLocale) => phoneLocale.languageTag);
  const chosenIds = usePreferences((preferences) => preferences.voices);
  const { data, isPending, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: () => withinTime(LIST_MILLISECONDS, speech.listVoices()),
    staleTime: 0,
  });
  const voices = data?.filter(isOnDevice) ?? [];
  const code = languageCode(languageTag);
  const voicedCodes = [...new Set(voices.map(({ language }) => languageCode(language)))];
  const codes = [code, ...voicedCodes];
  const { data: names } = useQuery({
    queryKey: ['languageNames', locale, codes],
    queryFn: () => engine.run('nameLanguages', { codes, locale }),
    placeholderData: keepPreviousData,
  });
  const named = (value: string): NamedLanguage => ({ value, label: names?.[value] ?? value });
  const choices = voicesFor(voices, code, [languageTag, ...phoneTags]);

  return {
    isLoading: isPending,
    language: named(code),
    languages: voicedCodes.map(named).sort((a, b) => (fold(a.label) < fold(b.label) ? -1 : 1)),
    choices,
    voice: choices.find(({ id }) => id === chosenIds[code]) ?? choices[0],
    choose: (id) => prefer({ voices: { ...chosenIds, [code]: id } }),
    reload: () => void refetch(),
  };
}
