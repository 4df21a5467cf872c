import { findBankAccounts } from '@/domain/secrets/detectors/bank-accounts';
import { findCardNumbers } from '@/domain/secrets/detectors/card-numbers';
import { findSecretKeywords } from '@/domain/secrets/detectors/keywords';
import { findKnownFormats } from '@/domain/secrets/detectors/known-formats';
import { findLabelledValues } from '@/domain/secrets/detectors/labelled-values';
import { findUnlabelledPasswords } from '@/domain/secrets/detectors/unlabelled-passwords';
import { findWalletWords } from '@/domain/secrets/detectors/wallet-words';
import { scanText } from '@/domain/secrets/scanned-text';
import type { Secret } from '@/domain/secrets/secret';

const DETECTORS = [
  findWalletWords,
  findBankAccounts,
  findCardNumbers,
  findKnownFormats,
  findLabelledValues,
  findSecretKeywords,
  findUnlabelledPasswords,
];

/** Returns the secrets in `text`, those of the most specific detector first. Spans can overlap. */
export function findSecrets(text: string): Secret[] {
  const scannedText = scanText(text);
  return DETECTORS.flatMap((detectSecrets) => detectSecrets(scannedText));
}
