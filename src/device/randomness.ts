import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, which uuid needs.
globalThis.crypto ??= { getRandomValues } as Crypto;
