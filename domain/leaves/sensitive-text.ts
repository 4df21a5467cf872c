import { countrySpecs } from 'ibantools';

import { hasLuhnChecksum } from '@/domain/luhn-checksum';

const SECRET_PATTERNS = [
  /pass-?\n?(?:w[o0]rd|phrase)/i,
  /\b(?:pwd?|passwd) ?[:=]/i,
  /\brecovery[\s-]*(?:key|phrase|code|word)s?\b/i,
  /\b(?:seed|mnemonic)[\s-]*(?:phrase|word)s?\b/i,
  /\bback-?up\s+(?:verification\s+)?(?:code|phrase)s?\b/i,
  /\b(?:private|secret)[\s_-]+keys?\b/i,
  // A Wi-Fi QR payload with a password.
  /^WIFI:(?:.{0,200};)?P:[^;]/im,
];

const CARD_NUMBER_PATTERNS = [
  // A whole run of digits, with any grouping. No card starts with a group of 9 to 11 digits.
  /(?<!\w|\d[ -])(?!\d{9,11}[ -])\d(?:[ -]?\d){12,18}(?!\w|[ -]\d)/g,
  // A number with its printed grouping, which may wrap or stand beside an expiry date.
  /\b\d{13,19}\b/g,
  /(?<!\w|\d{4}[ -])[2-6]\d{3}(?:[\s.-]{1,3}\d{4}){3}(?!\w|[ -]\d{4})/g,
  /\b3\d{3}[\s.-]{1,3}\d{6}[\s.-]{1,3}\d{4,5}\b/g,
];
// No issuer starts with 0. Other 13-digit numbers are timestamps, ISBNs and product barcodes.
const NON_CARD_DIGITS = /^(?:0|[^4-6]\d{12}$)/;
const LABEL_SEARCH_LENGTH = 60;
const REFERENCE_NOUN = 'tracking|order|ticket|consignment|shipment|parcel|waybill|awb|imei';
const REFERENCE_LABEL = new RegExp(
  String.raw`\be?(?:${REFERENCE_NOUN})(?:[\s:#]*$|\s*(?:#|(?:number|no|id|ref|reference|code)\b)\D*$)`,
  'i',
);
const CARD_LABEL = /\b(?:card|visa|mastercard|amex|debit|credit)\b\D*$/i;

// Recognition can turn the check digits 0 and 1 into O, I and l.
const COMPACT_IBAN = /\b[a-z]{2}[\doil]{2}[a-z\d]{10,31}\b/gi;
const GROUPED_IBAN =
  /\b[a-z]{2}(?:\d[\doil]|[oil]\d)(?:[\s-]{1,2}[a-z\d]{4,30}){2}(?:[\s-]?[a-z\d]){0,22}/gi;
const LABELLED_IBAN = /\biban\b[\s:]{0,4}[a-z]{2} ?\d{2}/i;
const MIN_IBAN_DIGIT_RATIO = 0.45;

const LABELLED_ACCOUNT_NUMBER =
  /\b(?:account|acct?|a\/c)\b\.?(?: (?:number|no)\b)?[\s.:#-]{0,5}\d(?:[ -]?\d){5}/i;
const BANK_KEYWORD = /\b(?:bank|banking|sort code|routing|bsb|ifsc|swift|bic|checking|savings)\b/i;

function hasReferenceLabel(text: string, numberIndex: number): boolean {
  const precedingText = text.slice(Math.max(0, numberIndex - LABEL_SEARCH_LENGTH), numberIndex);
  return REFERENCE_LABEL.test(precedingText) && !CARD_LABEL.test(precedingText);
}

function hasCardNumber(text: string): boolean {
  return CARD_NUMBER_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).some((match) => {
    const digits = match[0].replace(/\D/g, '');
    return (
      !NON_CARD_DIGITS.test(digits) &&
      hasLuhnChecksum(digits) &&
      !hasReferenceLabel(text, match.index)
    );
  });
}

/** Ignores the checksum and allows one lost character, because recognition can break both. */
function startsWithIban(candidate: string): boolean {
  const characters = candidate.replace(/[\s-]/g, '').toUpperCase();
  const ibanLength = countrySpecs[characters.slice(0, 2)]?.chars;
  if (ibanLength === undefined || characters.length < ibanLength - 1) return false;
  const digitCount = characters.slice(0, ibanLength).replace(/\D/g, '').length;
  return digitCount >= ibanLength * MIN_IBAN_DIGIT_RATIO;
}

function hasIban(text: string): boolean {
  const candidates = [COMPACT_IBAN, GROUPED_IBAN].flatMap((pattern) => text.match(pattern) ?? []);
  return candidates.some(startsWithIban) || LABELLED_IBAN.test(text);
}

function hasBankAccountNumber(text: string): boolean {
  return LABELLED_ACCOUNT_NUMBER.test(text) && BANK_KEYWORD.test(text);
}

/** True when `text` holds a card number or bank details, or mentions a password or recovery key. */
export function isSensitiveText(text: string): boolean {
  // NFKC turns no-break spaces and full-width digits into their ASCII forms.
  const normalizedText = text.normalize('NFKC');
  return (
    SECRET_PATTERNS.some((pattern) => pattern.test(normalizedText)) ||
    hasCardNumber(normalizedText) ||
    hasIban(normalizedText) ||
    hasBankAccountNumber(normalizedText)
  );
}
