import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Layer } from '@/components/overlay/layers';
import { onConnectionChange } from '@/services/access/surroundings';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { useHasBlockedJob } from '../hooks/use-has-blocked-job';

/** Keeps the user's standing fresh, opens the Paywall for a blocked job, and shows the interstitial. */
export function TierKeeper(): ReactNode {
  const { access, adSlot } = useRuntime();
  const routes = useRoutes();
  const hasBlockedJob = useHasBlockedJob();
  const [showsAd, setShowsAd] = useState(false);

  useEffect(() => {
    void access.refresh();
    const stopWatchingConnection = onConnectionChange(access.refresh);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && access.refresh());
    return () => {
      stopWatchingConnection();
      foreground.remove();
    };
  }, [access]);

  useEffect(() => {
    if (hasBlockedJob) routes.navigate('paywall');
  }, [hasBlockedJob, routes]);

  useEffect(
    () =>
      routes.addListener('state', () => {
        access.noteTime();
        // An ad waits for the way back to the tabs, where no camera, pen or voice is at work.
        if (routes.getState()?.routes.length === 1 && access.takeInterstitial()) setShowsAd(true);
      }),
    [routes, access],
  );

  if (!adSlot || !showsAd) return null;
  return (
    <Layer>
      <adSlot.Interstitial onClose={() => setShowsAd(false)} />
    </Layer>
  );
}
