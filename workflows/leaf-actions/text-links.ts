import type { LeafAction } from '@/domain/leaves/primary-action';
import { findLinks } from '@/extraction/parsers/link-parser';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

/** A run of text, with the action of the link or phone number that it is. */
export interface TextSegment {
  text: string;
  action: LeafAction | null;
}

/** The group makes `split` keep the separators. */
const WHITESPACE = /(\s+)/;

function splitPhoneNumbers(text: string, locale: string): TextSegment[] {
  const phoneNumber = findPhoneNumber(text, locale);
  if (phoneNumber === null) return [{ text, action: null }];
  const index = text.indexOf(phoneNumber);
  return [
    { text: text.slice(0, index), action: null },
    { text: phoneNumber, action: { type: 'call', label: 'Call', phoneNumber } },
    ...splitPhoneNumbers(text.slice(index + phoneNumber.length), locale),
  ];
}

/** Returns segments whose texts concatenate to `text`. `locale` gives a number's default country. */
export function splitTextLinks(text: string, locale: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let plainText = '';
  for (const part of text.split(WHITESPACE)) {
    const url = findLinks(part).at(0);
    if (url === undefined) {
      plainText += part;
      continue;
    }
    const action: LeafAction = { type: 'link', label: 'Open link', url };
    segments.push(...splitPhoneNumbers(plainText, locale), { text: part, action });
    plainText = '';
  }
  return [...segments, ...splitPhoneNumbers(plainText, locale)];
}
