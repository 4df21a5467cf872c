import type { ExtractedDraft } from '@/extraction/extractor';
import { findMatches } from '@/extraction/parsers/pattern';

const DEFAULT_SENSITIVE_TITLE = 'Private details';
const TITLES_BY_SUBJECT: readonly (readonly [RegExp, string])[] = [
  [/\bwi-?fi\b/i, 'Wi-Fi password'],
  [/\b(?:recovery|backup|seed) (?:key|code|phrase)/i, 'Recovery key'],
  [/\bpass(?:word|code|phrase)/i, 'Password'],
  [/\b(?:iban|sort code|routing|account number)\b/i, 'Bank details'],
  [/\b(?:card|visa|mastercard|amex|cvv|cvc)\b/i, 'Card details'],
];

const SECRET_LABEL = /pass(?:word|code|phrase)|\b(?:pin|pwd?|key|code)\b/gi;
const MAX_SECRET_DISTANCE = 60;

/** True when `title` has a run of digits, or a word that `text` has soon after a secret's label. */
function canRevealSecret(title: string, text: string): boolean {
  const words = title.toLowerCase().match(/[\p{L}\d]{4,}/gu) ?? [];
  const excerpts = findMatches(text, SECRET_LABEL).map(({ index }) =>
    text.slice(index, index + MAX_SECRET_DISTANCE).toLowerCase(),
  );
  return (
    /\d{3}/.test(title) || excerpts.some((excerpt) => words.some((word) => excerpt.includes(word)))
  );
}

/**
 * Returns a title for a draft whose `text` holds a secret. Any recognised line could be the
 * secret, so most titles are replaced with the kind of secret.
 */
export function getSensitiveTitle(draft: ExtractedDraft, text: string): string {
  if ((draft.kind === 'trip' || draft.kind === 'event') && !canRevealSecret(draft.title, text))
    return draft.title;
  if (draft.kind === 'code' && draft.fields.networkName !== null) {
    const { networkName, codeText } = draft.fields;
    const hasSecret =
      codeText === null || networkName.toLowerCase().includes(codeText.toLowerCase());
    if (!hasSecret) return `${networkName} Wi-Fi`;
  }
  return TITLES_BY_SUBJECT.find(([pattern]) => pattern.test(text))?.[1] ?? DEFAULT_SENSITIVE_TITLE;
}
