import { AppError } from '@/domain/app-error';
import type { Encryption } from '@/domain/backup/backup-format';
import { deriveKey } from '@/domain/backup/passphrase';
import type { Cipher } from '@/services/cipher';
import { CHUNK_BYTES, type ChunkTransform } from '@/workflows/backup/file-streams';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** The nonce and the tag. */
const CHUNK_OVERHEAD_BYTES = 12 + 16;

interface BackupKey {
  cipher: Cipher;
  encryption: Encryption;
}

export async function createBackupKey(
  { services }: WorkflowContext,
  passphrase: string,
): Promise<BackupKey> {
  const salt = services.createUuid();
  const { keyBytes, verifier } = await deriveKey(passphrase, salt);
  return { cipher: await services.createCipher(keyBytes), encryption: { salt, verifier } };
}

/** Returns null for a wrong `passphrase`. */
export async function unlockBackup(
  { services }: WorkflowContext,
  encryption: Encryption,
  passphrase: string,
): Promise<Cipher | null> {
  const { keyBytes, verifier } = await deriveKey(passphrase, encryption.salt);
  return verifier === encryption.verifier ? services.createCipher(keyBytes) : null;
}

export function getEncryptedSize(byteCount: number): number {
  return byteCount + Math.ceil(byteCount / CHUNK_BYTES) * CHUNK_OVERHEAD_BYTES;
}

/** Binds a chunk to its position, so that a moved or dropped one fails decryption. */
function createAdditionalData(name: string, index: number, chunkCount: number): Uint8Array {
  return new TextEncoder().encode(`${name}:${index}/${chunkCount}`);
}

export function createEncryptor(cipher: Cipher, name: string): ChunkTransform {
  return {
    inputChunkBytes: CHUNK_BYTES,
    transformChunk: (chunk, index, chunkCount) =>
      cipher.encryptBytes(chunk, createAdditionalData(name, index, chunkCount)),
  };
}

export function createDecryptor(cipher: Cipher, name: string): ChunkTransform {
  return {
    inputChunkBytes: CHUNK_BYTES + CHUNK_OVERHEAD_BYTES,
    async transformChunk(chunk, index, chunkCount) {
      try {
        return await cipher.decryptBytes(chunk, createAdditionalData(name, index, chunkCount));
      } catch (cause) {
        throw new AppError('backupCorrupt', `Chunk ${index} of "${name}" is invalid`, { cause });
      }
    },
  };
}
