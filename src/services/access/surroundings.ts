import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { AccessSurroundings } from './access-service';

const ENTITLEMENT_KEY = 'entitlement';

// Left alone, netinfo polls a server of Google's to learn whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const accessSurroundings: AccessSurroundings = {
  isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
  loadEntitlement: async () => JSON.parse((await AsyncStorage.getItem(ENTITLEMENT_KEY)) ?? 'null'),
  storeEntitlement: (entitlement) => AsyncStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)),
};

export function onConnectionChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
