import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import forge from 'node-forge';
import { joinBytes } from '../pdf/bytes';
import { cbcWithKey } from './aes';

const DIGESTS = ['sha256', 'sha384', 'sha512'] as const;
const MIN_ROUNDS = 64;

function digest(algorithm: (typeof DIGESTS)[number], bytes: Uint8Array): Uint8Array {
  return latin1fromString(forge.md[algorithm].create().update(latin1toString(bytes)).digest().getBytes());
}

/** ISO 32000-2, algorithm 2.B, for the user's password. */
export function hashPassword(password: Uint8Array, salt: Uint8Array): Uint8Array {
  let key = digest('sha256', joinBytes([password, salt]));
  for (let round = 1; ; round++) {
    const repeated = joinBytes(new Array<Uint8Array>(64).fill(joinBytes([password, key])));
    const mixed = cbcWithKey(key.subarray(0, 16))(key.subarray(16, 32), repeated);
    key = digest(DIGESTS[mixed.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3], mixed);
    if (round >= MIN_ROUNDS && mixed[mixed.length - 1] <= round - 32) return key.subarray(0, 32);
  }
}
