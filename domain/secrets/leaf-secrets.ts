import type { LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import { findSecrets } from '@/domain/secrets/find-secrets';
import type { SecretType } from '@/domain/secrets/secret';
import { normalizeWords } from '@/domain/words';

/** After a keyword without a clear value, any word within this length could be the value. */
const UNCLEAR_VALUE_LENGTH = 60;

interface SecretValue {
  type: SecretType;
  /** Empty when a keyword has no clear value. */
  value: string;
  followingText: string;
}

function padWords(text: string): string {
  return ` ${normalizeWords(text)} `;
}

function isIdentifiedTrip({ kind, fields }: LeafDetails): boolean {
  if (kind !== 'trip') return false;
  return (fields.departAt ?? fields.flightNumber ?? fields.originCode ?? fields.seat) !== null;
}

/** True for a trip, event or parcel that has more than a guessed kind. */
export function isScheduledContent(details: LeafDetails): boolean {
  const { kind, fields } = details;
  if (kind === 'event') return fields.start !== null;
  if (kind === 'parcel') return (fields.expectedDate ?? fields.trackingNumber) !== null;
  return isIdentifiedTrip(details);
}

/** An incidental secret stays out of titles and the index, but does not make its leaf sensitive. */
export function isIncidentalSecret(type: SecretType, details: LeafDetails): boolean {
  if (type === 'doorCode') return isScheduledContent(details);
  if (type === 'passportNumber' || type === 'identityNumber') return isIdentifiedTrip(details);
  // Lists and Ask quote the text of a note.
  return type === 'bookingPin' && !('text' in details.fields);
}

/** Scans each text alone, so that the start of one is not read as the value of the one before. */
export function listSecretValues(texts: string[]): SecretValue[] {
  return texts.flatMap((text) =>
    findSecrets(text).map(({ type, start, end }) => ({
      type,
      value: text.slice(start, end),
      followingText: text.slice(end, end + UNCLEAR_VALUE_LENGTH),
    })),
  );
}

export function listContentTexts(content: LeafContent): string[] {
  const { kind, fields, title } = content;
  // The field holds the bare password, which no detector would recognise.
  const isWifiPassword = kind === 'code' && fields.codeType === 'wifi' && fields.codeText !== null;
  return [isWifiPassword ? `Wi-Fi password: ${fields.codeText}` : getFieldsText(content), title];
}

/** Returns a predicate that is true for a string that repeats a part of one of `secrets`. */
export function createSecretMatcher(secrets: SecretValue[]): (text: string) => boolean {
  const parts = secrets.flatMap(({ value, followingText }) =>
    (value || followingText)
      .split(/\s+/)
      .filter((part, index) => index === 0 || /\S{4}|\d{3}/.test(part))
      .map(padWords)
      .filter((part) => part.trim() !== ''),
  );
  const distinctParts = [...new Set(parts)];
  return (text) => {
    const words = padWords(text);
    return distinctParts.some((part) => words.includes(part));
  };
}

function hasUnknownSecret(secrets: SecretValue[], knownTexts: string[]): boolean {
  if (secrets.length === 0) return false;
  const knownTypes = new Set(listSecretValues(knownTexts).map(({ type }) => type));
  const knownWords = padWords(knownTexts.join('\n'));
  return secrets.some(
    ({ type, value }) => !knownTypes.has(type) || !knownWords.includes(padWords(value).trimEnd()),
  );
}

/** True when `incoming` has secrets, and `existing` already has each of them. */
export function hasOnlyKnownSecrets(incoming: Leaf, existing: Leaf): boolean {
  const secrets = listSecretValues([incoming.rawText, ...listContentTexts(incoming)]).filter(
    ({ type }) => !isIncidentalSecret(type, incoming),
  );
  const knownTexts = [existing.rawText, ...listContentTexts(existing)];
  return secrets.length > 0 && !hasUnknownSecret(secrets, knownTexts);
}

/**
 * True when `edited` has a secret that is in neither `previous` nor `recognizedText`. Only such a
 * secret overrides the user's choice of "Not private".
 */
export function hasNewSecret(
  edited: LeafContent,
  previous: LeafContent,
  recognizedText: string,
): boolean {
  const previousTexts = [recognizedText, ...listContentTexts(previous)];
  const changedTexts = listContentTexts(edited).filter((text) => !previousTexts.includes(text));
  const secrets = listSecretValues(changedTexts).filter(
    ({ type }) => !isIncidentalSecret(type, edited),
  );
  return hasUnknownSecret(secrets, previousTexts);
}

/** True when a secret that was incidental to `previous` is not to `edited`, as after a change of kind. */
export function hasExposedSecret(edited: LeafContent, previous: Leaf): boolean {
  return listSecretValues([previous.rawText, ...listContentTexts(edited)]).some(
    ({ type }) => isIncidentalSecret(type, previous) && !isIncidentalSecret(type, edited),
  );
}
