import { countrySpecs } from 'ibantools';

import { listMatches, type ScannedText } from '@/domain/secrets/scanned-text';
import type { Secret } from '@/domain/secrets/secret';

// Recognition can turn the check digits 0 and 1 into O, I and l.
const IBAN_PATTERNS = [
  /\b[a-z]{2}[\doil]{2}[a-z\d]{10,31}\b/g,
  /\b[a-z]{2}(?:\d[\doil]|[oil]\d)(?:[\s-]{1,2}[a-z\d]{4,30}){2}(?:[\s-]?[a-z\d]){0,22}/g,
];
const MIN_IBAN_DIGIT_RATIO = 0.45;
/** An IBAN that is cut off after its label, a British sort code and account, or a Polish account. */
const OTHER_ACCOUNT =
  /\b(?:iban\b[\s:]{0,4}[a-z]{2} ?\d{2}[\d ]{0,36}|\d\d-\d\d-\d\d[\s,/|•·]{1,3}(?:ac[a-z .:]{1,14})?\d{8}\b|(?<!\d )\d\d(?: \d{4}){6}\b(?! \d))/g;

/** Ignores the checksum and allows one lost character, because recognition can break both. */
function startsWithIban(candidate: string): boolean {
  const characters = candidate.replace(/[\s-]/g, '').toUpperCase();
  const ibanLength = countrySpecs[characters.slice(0, 2)]?.chars;
  if (ibanLength === undefined || characters.length < ibanLength - 1) return false;
  const digitCount = characters.slice(0, ibanLength).replace(/\D/g, '').length;
  return digitCount >= ibanLength * MIN_IBAN_DIGIT_RATIO;
}

/** Finds the account numbers that have a known format. `NUMBER_RULES` has the labelled ones. */
export function findBankAccounts({ text }: ScannedText): Secret[] {
  return IBAN_PATTERNS.flatMap((pattern) => listMatches(text, pattern))
    .filter(({ value }) => startsWithIban(value))
    .concat(listMatches(text, OTHER_ACCOUNT))
    .map(({ start, end }) => ({ type: 'bankAccount', start, end }));
}
