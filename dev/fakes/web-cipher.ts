import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/services/cipher';

const NONCE_BYTES = 12;

/** Real AES-GCM through Web Crypto, with the byte layout of expo-crypto. */
export async function createWebCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encryptBytes(plaintext, additionalData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
      return concatBytes(
        iv,
        new Uint8Array(await subtle.encrypt(algorithm, key, plaintext.slice())),
      );
    },
    async decryptBytes(sealedBytes, additionalData) {
      const iv = sealedBytes.slice(0, NONCE_BYTES);
      const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
      return new Uint8Array(await subtle.decrypt(algorithm, key, sealedBytes.slice(NONCE_BYTES)));
    },
  };
}
