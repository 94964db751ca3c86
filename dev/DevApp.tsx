import type { ComponentType } from 'react';
import { App } from '@/app/App';
import type { DeviceServices, Services } from '@/services/contracts/services';
import { textRecognizer } from './vendors/text-recognizer';

export async function createDevApp(device: DeviceServices): Promise<ComponentType> {
  const services: Services = { ...device, textRecognizer };
  return function DevApp() {
    return <App services={services} />;
  };
}
