import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import forge from 'node-forge';

export const BLOCK_BYTES = 16;

/** node-forge works on strings, and slows down as they grow. */
const CHUNK_BYTES = 16 * 1024;

/** Encrypts whole blocks into `target`. It adds no padding. */
export type CbcEncrypt = (iv: Uint8Array, blocks: Uint8Array, target?: Uint8Array) => Uint8Array;

export function cbcWithKey(key: Uint8Array): CbcEncrypt {
  const cipher = forge.cipher.createCipher('AES-CBC', latin1toString(key));
  return (iv, blocks, target = new Uint8Array(blocks.length)) => {
    cipher.start({ iv: latin1toString(iv) });
    for (let offset = 0; offset < blocks.length; offset += CHUNK_BYTES) {
      cipher.update(forge.util.createBuffer(latin1toString(blocks.subarray(offset, offset + CHUNK_BYTES))));
      target.set(latin1fromString(cipher.output.getBytes()), offset);
    }
    return target;
  };
}
