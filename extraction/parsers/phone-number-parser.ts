import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const PHONE_CANDIDATE = /(?<![\w#$£€₹/.-])[+(]{0,2}\d[\d ().-]{6,18}\d(?![\w/:])/g;
const REFERENCE_LABEL =
  /\b(?:order|tracking|ticket|booking|account|ref|id|abn|licen[cs]e)\b.{0,10}$/i;
const LABEL_SEARCH_LENGTH = 20;
// Validation is slow, and a screen that has a phone number has few other long numbers.
const MAX_CANDIDATE_COUNT = 10;

/** Returns the first valid phone number as it is printed. `locale` gives the default country. */
export function findPhoneNumber(text: string, locale: string): string | null {
  const region = getLocaleRegion(locale);
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phoneNumber = [...text.matchAll(PHONE_CANDIDATE)]
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      ({ index }) => !REFERENCE_LABEL.test(text.substring(index - LABEL_SEARCH_LENGTH, index)),
    )
    // A postcode can directly precede the number.
    .flatMap(([candidate]) => [candidate, candidate.replace(/^\d{4,6}[ .-]+/, '')])
    .find((candidate) => parsePhoneNumberFromString(candidate, defaultCountry)?.isValid());
  return phoneNumber ?? null;
}
