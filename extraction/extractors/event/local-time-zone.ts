import { findTimeZoneInText } from '@/domain/time/city-search';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** Has comma-separated parts, and is not a sentence. */
const LOCALITY_LINE = /^[^,!?]{3,40}(?:,[^,!?]{2,30}){1,3}$/;

/** Returns the zone of the city in the address, the venue, or a line of localities under the venue. */
export function findLocalTimeZone(
  document: ScreenDocument,
  venue: string | null,
  address: string | null,
): string | null {
  const isChat = document.messages.length > 0;
  const venueLine = document.lines.find(({ text }) => text.length > 3 && venue?.startsWith(text));
  const textBelow = venueLine && !isChat ? (findLineBelow(document, venueLine)?.text ?? '') : '';
  for (const text of [address, venue, LOCALITY_LINE.test(textBelow) ? textBelow : null]) {
    const timeZone = text && findTimeZoneInText(text, document.input.timeZone);
    if (timeZone) return timeZone;
  }
  return null;
}
