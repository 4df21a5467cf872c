import { createWordPattern } from '@/domain/pattern';
import { formatName } from '@/extraction/extractors/trip/parsers/name-format';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

const LABEL = /^(?:\d\. )?(?:(?:passenger|travell?er|guest)(?:s|\(s\))?(?: name)?|name)(?![a-z])/i;
const NAME = /^\p{L}[\p{L}'.-]*(?:(?: ?\/ ?|,? )\p{L}[\p{L}'.-]*){1,4}$/u;
const HONORIFIC = /\b(?:mrs?|ms|miss|mstr|mx|dr)\b\.?|mrs?$/gi;
const OTHER_LABEL = createWordPattern(`
  info, information, details?, name, number, no, receipt, ticket, seats?, class, flight, flyer,
  boarding, booking, group, zone, gate, status, card, adults?, itinerary, economy, business, fare,
  bags?, baggage, code, reference, time, date, room, and, the, your, must, are, to, of, for, in`);
const MAX_NAME_LENGTH = 50;

/** Returns "John Doe" for "DOE/JOHN MR", "Doe, John" and "Mr John Doe". */
export function parsePassengerName(text: string): string | null {
  if (text.length > MAX_NAME_LENGTH || !NAME.test(text) || OTHER_LABEL.test(text)) return null;
  const parts = text.split(/[/,]/).map((part) => part.replace(HONORIFIC, '').trim());
  return formatName(parts.reverse().join(' ').trim()) || null;
}

export function findPassengerName(document: ScreenDocument): string | null {
  return findLabelledValue(document, { label: LABEL, parseValue: parsePassengerName });
}
