import type { ComponentType } from 'react';
import { App } from '@/app/App';
import type { DeviceServices, Services } from '@/services/contracts/services';
import { DevPanel } from './DevPanel';
import { RuntimeHandle } from './RuntimeHandle';
import { adSlot } from './vendors/ad-slot';
import { quotaCheck } from './vendors/quota-check';
import { useDevState } from './vendors/state';
import { subscription } from './vendors/subscription';
import { textRecognizer } from './vendors/text-recognizer';

export async function createDevApp(device: DeviceServices): Promise<ComponentType> {
  await useDevState.persist.rehydrate();
  const { hasVendors, showsPanel } = useDevState.getState();
  const services: Services = hasVendors ? { ...device, subscription, adSlot, quotaCheck, textRecognizer } : device;
  return function DevApp() {
    return (
      <App services={services}>
        <RuntimeHandle />
        {showsPanel && <DevPanel />}
      </App>
    );
  };
}
