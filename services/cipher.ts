import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key, `sealedBytes` or `additionalData` differs from the encryption. */
  decryptBytes(sealedBytes: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export async function createDeviceCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    encryptBytes: async (plaintext, additionalData) =>
      (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
    async decryptBytes(sealedBytes, additionalData) {
      const sealedData = AESSealedData.fromCombined(sealedBytes);
      const bytes = await aesDecryptAsync(sealedData, key, { additionalData });
      // Android returns a buffer of `Cipher.getOutputSize`, which is only an upper bound.
      return bytes.slice(0, sealedBytes.length - sealedData.ivSize - sealedData.tagSize);
    },
  };
}
