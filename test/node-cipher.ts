import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/services/cipher';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Real AES-GCM on the calling thread, with the byte layout of expo-crypto. */
export async function createNodeCipher(keyBytes: Uint8Array): Promise<Cipher> {
  return {
    async encryptBytes(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyBytes, nonce).setAAD(additionalData);
      return concatBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    async decryptBytes(sealedBytes, additionalData) {
      const nonce = sealedBytes.subarray(0, NONCE_BYTES);
      const ciphertext = sealedBytes.subarray(NONCE_BYTES, -TAG_BYTES);
      const decipher = createDecipheriv('aes-256-gcm', keyBytes, nonce)
        .setAAD(additionalData)
        .setAuthTag(sealedBytes.subarray(-TAG_BYTES));
      return concatBytes(decipher.update(ciphertext), decipher.final());
    },
  };
}
