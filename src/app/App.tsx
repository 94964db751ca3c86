import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ignore } from '@/domain/ignore';
import type { Services } from '@/services/contracts/services';
import { createEngine } from '@/services/engine/client';
import { RuntimeContext } from '@/services/runtime-context';
import { EngineMount } from './EngineMount';
import { Navigation } from './Navigation';
import { queryClient, startUp, type StartUp } from './start-up';
import { StartUpScreen } from './StartUpScreen';
import { Themed } from './Themed';

interface AppProps {
  services: Services;
  /** An entry point's own additions, which can use the runtime. */
  children?: ReactNode;
}

preventAutoHideAsync().catch(ignore);

export function App({ services, children }: AppProps): ReactNode {
  const [engine] = useState(() => createEngine(services.files));
  const [started, setStarted] = useState<StartUp>();
  const start = useCallback(() => void startUp(services, engine, setStarted), [services, engine]);
  useEffect(start, [start]);
  useEffect(() => {
    if (started) hideSplash();
  }, [started]);

  return (
    <GestureHandlerRootView>
      <EngineMount engine={engine} Host={services.EngineHost} />
      <SafeAreaProvider>
        <Themed>
          {started && started.phase !== 'ready' && <StartUpScreen state={started} onRetry={start} />}
          {started?.phase === 'ready' && (
            <RuntimeContext value={started.runtime}>
              <QueryClientProvider client={queryClient}>
                <Navigation />
                {children}
              </QueryClientProvider>
            </RuntimeContext>
          )}
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
