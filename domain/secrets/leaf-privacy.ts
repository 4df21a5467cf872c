import type { Draft, LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import {
  createSecretMatcher,
  hasOnlyKnownSecrets,
  isIncidentalSecret,
  isScheduledContent,
  listContentTexts,
  listSecretValues,
} from '@/domain/secrets/leaf-secrets';
import { scanText } from '@/domain/secrets/scanned-text';
import type { SecretType } from '@/domain/secrets/secret';

const SECRET_LABELS: Record<SecretType, string> = {
  walletWords: 'Wallet recovery words',
  card: 'Bank card',
  bankAccount: 'Bank details',
  passportNumber: 'Passport number',
  identityNumber: 'ID number',
  privateKey: 'Private key',
  apiKey: 'API key',
  authenticatorKey: 'Authenticator key',
  recoveryKey: 'Recovery key',
  backupCodes: 'Backup codes',
  oneTimeCode: 'One-time code',
  password: 'Password',
  pin: 'PIN',
  passcode: 'Passcode',
  doorCode: 'Door code',
  bookingPin: 'Booking PIN',
};
const WIFI_NAME = /\b(?:wi-?fi|wlan|ssid)/;
/** A single word, a digit or a symbol could be a secret that no detector located. */
const POSSIBLE_SECRET = /^\S+$|[\d#$%*=@_]/;

interface PrivacyAssessment {
  isSensitive: boolean;
  /** Null when there is no secret. */
  visibleLabel: string | null;
  isSafeTitle: (title: string) => boolean;
}

function hasDate(content: LeafContent): boolean {
  if (content.kind === 'note') return content.fields.deadline !== null;
  return content.kind === 'code' ? content.fields.expiresAt !== null : isScheduledContent(content);
}

function getNetworkLabel({ kind, fields }: LeafContent): string | null {
  if (kind !== 'code' || fields.networkName === null || fields.codeText === null) return null;
  const hasPassword = fields.networkName.toLowerCase().includes(fields.codeText.toLowerCase());
  return hasPassword ? null : `${fields.networkName} Wi-Fi`;
}

function assessPrivacy(content: LeafContent, texts: string[]): PrivacyAssessment {
  const secrets = listSecretValues(texts);
  if (secrets.length === 0) {
    return { isSensitive: false, visibleLabel: null, isSafeTitle: () => true };
  }
  const mainSecret = secrets.find(({ type }) => !isIncidentalSecret(type, content));
  const isSensitive = mainSecret !== undefined;
  const hasSecret = createSecretMatcher(secrets);
  const isSafeTitle = (title: string): boolean =>
    !hasSecret(title) &&
    listSecretValues([title]).every(({ value }) => value === '') &&
    (!isSensitive || isScheduledContent(content) || !POSSIBLE_SECRET.test(title));

  const { type } = mainSecret ?? secrets[0];
  const isWifiPassword =
    type === 'password' && texts.some((text) => WIFI_NAME.test(scanText(text).text));
  const isPlaceholderTitle = content.title.toLowerCase() === content.kind;
  const visibleLabel =
    hasDate(content) && !isPlaceholderTitle && isSafeTitle(content.title)
      ? content.title
      : (getNetworkLabel(content) ?? (isWifiPassword ? 'Wi-Fi password' : SECRET_LABELS[type]));
  return { isSensitive, visibleLabel, isSafeTitle };
}

function getSafeTitle(title: string, { isSafeTitle, visibleLabel }: PrivacyAssessment): string {
  return visibleLabel === null || isSafeTitle(title) ? title : visibleLabel;
}

/** Sets `isSensitive` from `recognizedText`, and keeps secrets out of the title and its suggestions. */
export function protectDraft(draft: Draft, recognizedText: string): Draft {
  const assessment = assessPrivacy(draft, [recognizedText]);
  const titles = draft.suggestions.title?.filter(
    (title) => typeof title === 'string' && assessment.isSafeTitle(title),
  );
  return {
    ...draft,
    title: getSafeTitle(draft.title, assessment),
    isSensitive: assessment.isSensitive,
    suggestions: titles ? { ...draft.suggestions, title: titles } : draft.suggestions,
  };
}

/** Returns a label that holds no secret, or null when the content has no secret to name. */
export function detectVisibleLabel(content: LeafContent, recognizedText: string): string | null {
  const assessment = assessPrivacy(content, [recognizedText, ...listContentTexts(content)]);
  return assessment.isSensitive ? assessment.visibleLabel : null;
}

/** Keeps a detected label in step with the changed `leaf`. A label that the user chose stays. */
export function refreshVisibleLabel(leaf: Leaf, previous: Leaf): Leaf {
  if (!leaf.isSensitive) return leaf;
  const { isSensitive, visibleLabel, rawText } = previous;
  const isUserChoice =
    isSensitive &&
    (visibleLabel === null || visibleLabel !== detectVisibleLabel(previous, rawText));
  return isUserChoice ? leaf : { ...leaf, visibleLabel: detectVisibleLabel(leaf, leaf.rawText) };
}

/** Returns the privacy of `existing` after a later screenshot, `incoming`, is merged into it. */
export function mergePrivacy(
  existing: Leaf,
  incoming: Leaf,
): Pick<Leaf, 'isSensitive' | 'visibleLabel'> {
  const becomesSensitive =
    !existing.isSensitive && incoming.isSensitive && !hasOnlyKnownSecrets(incoming, existing);
  if (!becomesSensitive) {
    return { isSensitive: existing.isSensitive, visibleLabel: existing.visibleLabel };
  }
  // A detected label must name the plan, which a later message about it often does not.
  const { rawText, visibleLabel } = incoming;
  const merged = { ...existing, isSensitive: true, rawText, visibleLabel };
  return {
    isSensitive: true,
    visibleLabel: refreshVisibleLabel(merged, incoming).visibleLabel ?? visibleLabel,
  };
}

/** Applies the current detection to a leaf that an earlier version stored. */
export function protectStoredLeaf(leaf: Leaf): Leaf {
  const assessment = assessPrivacy(leaf, [leaf.rawText, ...listContentTexts(leaf)]);
  // A sensitive leaf already has a safe title.
  const keepsTitle = leaf.isSensitive || leaf.editedFields.includes('title');
  return {
    ...leaf,
    title: keepsTitle ? leaf.title : getSafeTitle(leaf.title, assessment),
    isSensitive: leaf.isSensitive || assessment.isSensitive,
    visibleLabel: leaf.visibleLabel ?? (assessment.isSensitive ? assessment.visibleLabel : null),
  };
}
