import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

const MIN_PASSPHRASE_LENGTH = 10;
const KEY_BYTES = 32;
/** N, r and p are part of the backup format. `asyncTick` is the milliseconds between yields. */
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 1, dkLen: 2 * KEY_BYTES, asyncTick: 100 };

/** Keyboards differ in how they compose accents, and some add a trailing space. */
function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .trim()
      .min(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`),
    confirmation: z.string().trim(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: 'The two don’t match.',
  });

export async function deriveKey(
  passphrase: string,
  salt: string,
): Promise<{ keyBytes: Uint8Array; verifier: string }> {
  const bytes = await scryptAsync(normalizePassphrase(passphrase), salt, SCRYPT_OPTIONS);
  return { keyBytes: bytes.slice(0, KEY_BYTES), verifier: bytesToHex(bytes.slice(KEY_BYTES)) };
}
