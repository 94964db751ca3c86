import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, which uuid needs.
Object.assign(globalThis, { crypto: { getRandomValues } });
