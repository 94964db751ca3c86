import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import i18next from 'i18next';
import { ICON_FONTS } from '@/components/Icon';
import { toFailure, type Failure } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { once } from '@/domain/once';
import { accessSurroundings } from '@/services/access/surroundings';
import type { Services } from '@/services/contracts/services';
import type { Engine } from '@/services/engine/client';
import { startI18n } from '@/services/i18n';
import { databaseFile } from '@/services/library/database-file';
import { DOCUMENTS_KEY } from '@/services/library/queries';
import { usePreferences } from '@/services/preferences';
import { openRuntime, type Runtime } from '@/services/runtime';

export type StartUp =
  | { phase: 'rebuilding'; progress: number }
  | { phase: 'failed'; failure: Failure }
  | { phase: 'ready'; runtime: Runtime };

// Every query reads the device, so none waits for a network or goes stale by itself.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

const TEXT_FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

const loadLanguage = once(() => Promise.resolve(usePreferences.persist.rehydrate()).then(startI18n));

export async function startUp(services: Services, engine: Engine, onState: (state: StartUp) => void): Promise<void> {
  const fontsLoaded = loadAsync({ ...TEXT_FONTS, ...ICON_FONTS }).catch(ignore);
  const show = (state: StartUp): void => void fontsLoaded.then(() => onState(state));
  try {
    await loadLanguage();
    const runtime = await openRuntime({
      services,
      engine,
      databaseFile,
      accessSurroundings,
      rebuild: {
        fallbackName: i18next.t('recovery.name'),
        onProgress: (progress) => show({ phase: 'rebuilding', progress }),
      },
    });
    runtime.library.subscribe(() => void queryClient.invalidateQueries({ queryKey: [DOCUMENTS_KEY] }));
    show({ phase: 'ready', runtime });
  } catch (error) {
    show({ phase: 'failed', failure: toFailure(error, 'storageFailed') });
  }
}
