import type { ExtractedDraft } from '@/extraction/extractor';

const DEFAULT_SENSITIVE_TITLE = 'Private details';
const TITLES_BY_SUBJECT: readonly (readonly [RegExp, string])[] = [
  [/\bwi-?fi\b/i, 'Wi-Fi password'],
  [/\b(?:recovery|backup|seed) (?:key|code|phrase)/i, 'Recovery key'],
  [/\bpass(?:word|code|phrase)/i, 'Password'],
  [/\b(?:iban|sort code|routing|account number)\b/i, 'Bank details'],
  [/\b(?:card|visa|mastercard|amex|cvv|cvc)\b/i, 'Card details'],
];

/**
 * Returns a title for a draft whose `text` holds a secret. Any recognised line could be the
 * secret, so only a title that is composed from parsed fields is kept.
 */
export function getSensitiveTitle(draft: ExtractedDraft, text: string): string {
  if (draft.kind === 'trip' && draft.fields.destinationCode !== null) return draft.title;
  if (draft.kind === 'code' && draft.fields.networkName !== null) {
    const { networkName, codeText } = draft.fields;
    const hasSecret =
      codeText === null || networkName.toLowerCase().includes(codeText.toLowerCase());
    if (!hasSecret) return `${networkName} Wi-Fi`;
  }
  return TITLES_BY_SUBJECT.find(([pattern]) => pattern.test(text))?.[1] ?? DEFAULT_SENSITIVE_TITLE;
}
