import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { maskDates } from '@/extraction/extractors/event/masked-text';
import { listLabelledVenues, listPageVenues } from '@/extraction/extractors/event/page-venue';
import {
  findVenuePhrases,
  readName,
  type VenueCandidate,
} from '@/extraction/extractors/event/venue-phrase';
import { ACTIVITY, TABLE_BOOKING } from '@/extraction/extractors/event/vocabulary';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle, isProminent } from '@/extraction/layout/title';
import { findAddress } from '@/extraction/parsers/address-parser';

const MIN_CERTAIN_WEIGHT = 3;
const MESSAGE_WEIGHTS = { answer: 3, besideDate: 1, latest: 1.5 };
const BOOKED_TABLE = /\b(?:table for|your table|party of|reservation)\b/i;

interface Venue {
  name: string;
  isCertain: boolean;
}

/** Reads a name that is the whole first clause of a message: "Dishoom?". */
function readAnswer(text: string): string | null {
  const name = readName(text);
  return name.length > 2 && name.length >= text.split(',', 1)[0].length - 2 && !ACTIVITY.test(name)
    ? name
    : null;
}

function listConversationVenues(
  document: ScreenDocument,
  { day, time }: EventPlan,
): VenueCandidate[] {
  return [...maskDates(document)].flatMap(([paragraph, text], index, entries) => {
    const isAfterQuestion = index > 0 && /\bwhere\b/i.test(entries[index - 1][1]);
    const answer = isAfterQuestion && paragraph.relativeHeight > 0.9 ? readAnswer(text) : null;
    const names = answer === null ? [] : [{ name: answer, weight: MESSAGE_WEIGHTS.answer }];
    const isBesideDate = paragraph === day?.paragraph || paragraph === time?.paragraph;
    const bonus =
      (MESSAGE_WEIGHTS.latest * index) / entries.length +
      (isBesideDate ? MESSAGE_WEIGHTS.besideDate : 0);
    return [...names, ...findVenuePhrases(text)].map(({ name, weight }) => ({
      name,
      weight: weight + bonus,
    }));
  });
}

function isAddress(text: string): boolean {
  return /^\d/.test(text) && findAddress([text]) !== null;
}

/** A name below the date is more often the guest's. */
function isRestaurantName(heading: Paragraph, plan: EventPlan, { text }: ScreenDocument): boolean {
  const isAboveDate = heading.top < (plan.day?.line.top ?? Infinity);
  return isAboveDate && BOOKED_TABLE.test(text) && !ACTIVITY.test(heading.text);
}

export function findVenue(
  document: ScreenDocument,
  plan: EventPlan,
  heading: Paragraph | null,
): Venue | null {
  const candidates = [
    ...listLabelledVenues(document),
    ...(plan.source === 'page'
      ? listPageVenues(document, plan, heading)
      : listConversationVenues(document, plan)),
  ];
  const best = candidates.sort((first, second) => second.weight - first.weight).at(0);
  if (best && heading && isAddress(best.name) && isRestaurantName(heading, plan, document)) {
    return { name: `${formatTitle(heading.text)}, ${best.name}`, isCertain: isProminent(heading) };
  }
  if (best && best.weight >= MIN_CERTAIN_WEIGHT) return { name: best.name, isCertain: true };
  // A table booking is headed by the restaurant's name.
  if (heading && isProminent(heading) && TABLE_BOOKING.test(document.text)) {
    return { name: formatTitle(heading.text), isCertain: true };
  }
  return best ? { name: best.name, isCertain: false } : null;
}
