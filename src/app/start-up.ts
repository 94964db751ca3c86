import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { ICON_FONTS } from '@/components/Icon';
import { toFailure, type Failure } from '@/domain/errors';
import { once } from '@/domain/once';
import { accessSurroundings } from '@/services/access/surroundings';
import type { Services } from '@/services/contracts/services';
import type { Engine } from '@/services/engine/client';
import { startI18n } from '@/services/i18n';
import { databaseFile } from '@/services/library/database-file';
import { DOCUMENTS_KEY } from '@/services/library/queries';
import { usePreferences } from '@/services/preferences';
import { openRuntime, type Runtime } from '@/services/runtime';

export type StartUp = { runtime: Runtime } | { failure: Failure };

// Every query reads the device, so none waits for a network or goes stale by itself.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

const prepareScreens = once(() =>
  Promise.allSettled([
    loadAsync({
      Inter_400Regular,
      Inter_500Medium,
      Inter_600SemiBold,
      Inter_700Bold,
      Inter_800ExtraBold,
      ...ICON_FONTS,
    }),
    Promise.resolve(usePreferences.persist.rehydrate()).then(startI18n),
  ]),
);

export async function startUp(services: Services, engine: Engine): Promise<StartUp> {
  const screensReady = prepareScreens();
  try {
    const runtime = await openRuntime({ services, engine, databaseFile, accessSurroundings });
    runtime.library.subscribe(() => void queryClient.invalidateQueries({ queryKey: [DOCUMENTS_KEY] }));
    return { runtime };
  } catch (error) {
    return { failure: toFailure(error, 'storageFailed') };
  } finally {
    await screensReady;
  }
}
