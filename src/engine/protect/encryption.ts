import { toHex } from '@exodus/bytes/hex.js';
import { PASSWORD_MAX_BYTES, preparePassword } from '@/domain/passwords';
import { joinBytes } from '../pdf/bytes';
import type { Protection } from '../types';
import { BLOCK_BYTES, cbcWithKey } from './aes';
import { hashPassword } from './password-hash';

/** The standard security handler, revision 6 (AES-256), with one file's key. */
export interface Encryption {
  dictionary: string;
  encryptedSize(plainSize: number): number;
  encrypt(plain: Uint8Array, target?: Uint8Array): Uint8Array;
}

const ZERO_IV = new Uint8Array(BLOCK_BYTES);

// node-forge's own generator can fall back to Math.random.
function randomBytes(count: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(count));
}

/** Algorithm 8: the entry that checks the password, and the file key wrapped with it. */
function passwordEntries(password: Uint8Array, fileKey: Uint8Array): { check: Uint8Array; wrappedKey: Uint8Array } {
  const checkSalt = randomBytes(8);
  const keySalt = randomBytes(8);
  return {
    check: joinBytes([hashPassword(password, checkSalt), checkSalt, keySalt]),
    wrappedKey: cbcWithKey(hashPassword(password, keySalt))(ZERO_IV, fileKey),
  };
}

/** Algorithm 10, before its encryption. */
function permissionsBlock(flags: number): Uint8Array {
  const block = joinBytes([new Uint8Array(8).fill(0xff), new TextEncoder().encode('Tadb'), randomBytes(4)]);
  new DataView(block.buffer).setInt32(0, flags, true);
  return block;
}

/** The IV, the whole blocks, and a last block that ends in padding. */
function encryptedSize(plainSize: number): number {
  return plainSize - (plainSize % BLOCK_BYTES) + 2 * BLOCK_BYTES;
}

export function createEncryption({ password, permissionFlags }: Protection): Encryption {
  const fileKey = randomBytes(32);
  const cbc = cbcWithKey(fileKey);
  const userPassword = new TextEncoder().encode(preparePassword(password)).subarray(0, PASSWORD_MAX_BYTES);
  const user = passwordEntries(userPassword, fileKey);
  // Nobody has the owner's password, so the permissions bind everybody. The entries of a password that nobody knows
  // are random bytes, and drawing them directly halves the hashing.
  const owner = { check: randomBytes(48), wrappedKey: randomBytes(32) };

  return {
    dictionary:
      '<</Filter/Standard/V 5/R 6/Length 256/StmF/StdCF/StrF/StdCF' +
      `/CF<</StdCF<</CFM/AESV3/AuthEvent/DocOpen/Length 32>>>>/P ${permissionFlags}` +
      `/U<${toHex(user.check)}>/UE<${toHex(user.wrappedKey)}>/O<${toHex(owner.check)}>/OE<${toHex(owner.wrappedKey)}>` +
      `/Perms<${toHex(cbc(ZERO_IV, permissionsBlock(permissionFlags)))}>>>`,
    encryptedSize,
    encrypt(plain, target = new Uint8Array(encryptedSize(plain.length))) {
      const rest = plain.length % BLOCK_BYTES;
      const whole = plain.length - rest;
      const lastBlock = new Uint8Array(BLOCK_BYTES).fill(BLOCK_BYTES - rest);
      lastBlock.set(plain.subarray(whole));
      target.set(randomBytes(BLOCK_BYTES));
      cbc(target.subarray(0, BLOCK_BYTES), plain.subarray(0, whole), target.subarray(BLOCK_BYTES));
      cbc(target.subarray(whole, whole + BLOCK_BYTES), lastBlock, target.subarray(whole + BLOCK_BYTES));
      return target;
    },
  };
}
