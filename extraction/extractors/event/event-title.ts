import { composePattern, createWordPattern } from '@/domain/pattern';
import type { DateValue } from '@/domain/time/date-value';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { maskDates, splitSegments } from '@/extraction/extractors/event/masked-text';
import { readName } from '@/extraction/extractors/event/venue-phrase';
import {
  ACTIVITY,
  CASUAL_ACTIVITY,
  ONLINE_VENUE,
  removeOtherCommitments,
  TABLE_BOOKING,
} from '@/extraction/extractors/event/vocabulary';
import { findContactName } from '@/extraction/layout/chat';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitleParagraph, isProminent, readHeading } from '@/extraction/layout/title';
import { findAddress } from '@/extraction/parsers/address-parser';

const MAX_HEADING_DISTANCE_BELOW_DATE = 0.2;
const MAX_HEADER_ROW_INDEX = 2;
const MEALS_BY_START_TIME = [
  { from: '16:30', name: 'Dinner' },
  { from: '11:30', name: 'Lunch' },
  { from: '00:00', name: 'Breakfast' },
];

const BOILERPLATE = createWordPattern(`
  confirm(?:ed|ation), completed?, successful\\w*, reminder, thanks?,
  you(?:'re| are) (?:invited|going|in|all set|registered|booked|scheduled), you'?ve, see you,
  your (?:\\w+ )?(?:tickets?|order|booking|reservation|appointment|table|visit|event), upcoming,
  save the date, join us, invites? you, together with,
  (?:booking|reservation|appointment|order) (?:details|summary|id), table for, party of, admit one,
  general admission, [em]-?ticket, presents$, all-day, tickets(?=!?$),
  ^(?:appointment|booking|reservation|event|ticket)s?$`);
const GREETING_OR_FIELD =
  /^(?:hi|hello|hey|dear|please|to|from|we|date|time|when|where|venue|location|doors)\b/i;
const SUBJECT_PREFIX =
  /^(?:(?:re|fwd?|subject|(?:updated )?invitation|reminder|event|title|topic|what|(?:\w+ )?confirm\w+|you're \w+): ?)+/i;
const NAME_CUE =
  /\b(?:tickets? (?:for|to)|you(?:'re| are) (?:going|invited) to|regist(?:ered|ering|ration) for|called) (?!you)(?=[a-z])/i;
const TRAILING_PREPOSITION = / (?:on|at|@|for|from)$/i;
const NAME_LABEL = /^(?:event(?: name)?|title|topic|what|movie|show|service|class): ?(.+)/im;
const POSSESSIVE = /\b(?!(?:let|it|that|what|how|t?here|who)'s)[a-z]+'s(?: \d\d?(?:st|nd|rd|th))?/;
const QUALIFIER = composePattern`${POSSESSIVE}|\b(?:team|family|work|pub|dental|hair|surprise|leaving|video)`;
const OCCASION = createWordPattern('wedding, birthday, baby shower, engagement, anniversary');
const INVITATION = createWordPattern('invit\\w+, rsvp, save the date, join us');
const ACTIVITY_PHRASE = composePattern`(?:${QUALIFIER} )?${ACTIVITY}(?: ${ACTIVITY}| night\b)?(?! of \d)`;
const FULL_WORDS: Record<string, string> = { bbq: 'BBQ', appt: 'appointment', bday: 'birthday' };
const ABBREVIATION = /\b(?:bbq|appt|bday)\b/;

/** Returns the heading that names the event, which is not a confirmation sentence or a field. */
export function findEventHeading(document: ScreenDocument, { day }: EventPlan): Paragraph | null {
  const isName = ({ text }: Paragraph): boolean => {
    const name = text.replace(SUBJECT_PREFIX, '');
    return !BOILERPLATE.test(name) && !GREETING_OR_FIELD.test(name) && findAddress([name]) === null;
  };
  // Headings further below the date belong to other sections, except on a pass, whose header holds the date.
  const isDateInHeader =
    day !== null && day.line.left > 0.5 && day.line.rowIndex <= MAX_HEADER_ROW_INDEX;
  const maxTop =
    day === null || isDateInHeader ? Infinity : day.line.bottom + MAX_HEADING_DISTANCE_BELOW_DATE;
  return (
    findTitleParagraph(document, (paragraph) => paragraph.top < maxTop && isName(paragraph)) ??
    findTitleParagraph(document, isName)
  );
}

function findActivity(
  document: ScreenDocument,
  { day, time }: EventPlan,
  start: DateValue | null,
): string | null {
  const text = removeOtherCommitments(
    [day?.paragraph.text, time?.paragraph.text, document.text].join('\n'),
  );
  const meal = TABLE_BOOKING.test(document.text)
    ? MEALS_BY_START_TIME.find(({ from }) => (start?.time ?? '') >= from)
    : undefined;
  return ACTIVITY_PHRASE.exec(text)?.[0] ?? meal?.name ?? CASUAL_ACTIVITY.exec(text)?.[0] ?? null;
}

/** Reads the name in "Event: Spring Gala" or "Your tickets for Spring Gala". */
function findStatedName(document: ScreenDocument): string | null {
  const text = [...maskDates(document).values()].join('\n');
  const cue = NAME_CUE.exec(text);
  const name =
    splitSegments(NAME_LABEL.exec(text)?.[1] ?? '').at(0) ??
    (cue && readName(text.slice(cue.index + cue[0].length)));
  return name && !/^the (?:event|show|movie|game)$/i.test(name) ? name : null;
}

function readHeadingTitle(document: ScreenDocument, heading: Paragraph): string {
  const hasDate = document.dates.some(
    ({ paragraph, dateForm, time }) =>
      paragraph === heading && (time !== null || dateForm === 'monthName'),
  );
  const text = hasDate
    ? (splitSegments(maskDates(document).get(heading) ?? '').at(0) ?? '').replace(
        TRAILING_PREPOSITION,
        '',
      )
    : readHeading(document, heading);
  const title = text.replace(SUBJECT_PREFIX, '');
  const occasion = OCCASION.exec(document.text)?.[0].toLowerCase();
  // An invitation's heading is often only the names.
  const needsOccasion = INVITATION.test(document.text) && !ACTIVITY.test(title);
  return occasion && needsOccasion ? `${occasion}: ${title}` : title;
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function composeTitle(
  activity: string | null,
  venue: string | null,
  contactName: string | null,
): string | null {
  if (activity === null && venue === null) return contactName && `Plans with ${contactName}`;
  const name = (activity ?? 'event')
    .toLowerCase()
    .replace(ABBREVIATION, (word) => FULL_WORDS[word]);
  if (venue !== null)
    return `${name} ${ONLINE_VENUE.test(venue) ? 'on' : 'at'} ${venue.split(',')[0]}`;
  return contactName === null ? name : `${name} with ${contactName}`;
}

interface TitleParts {
  plan: EventPlan;
  heading: Paragraph | null;
  venue: string | null;
  start: DateValue | null;
}

/** A heading in body type is a name when it is a phrase above the date, and not a sender's name. */
function isEventName(heading: Paragraph, { day }: EventPlan, { text }: ScreenDocument): boolean {
  const isPhrase = heading.text.includes(' ') && !/[.!]$/.test(heading.text);
  const isBookingNotice =
    BOILERPLATE.test(text) && (ACTIVITY.test(text) || TABLE_BOOKING.test(text));
  const isSenderName = isBookingNotice && !ACTIVITY.test(heading.text);
  return isPhrase && !isSenderName && heading.top < (day?.line.top ?? Infinity);
}

function findPrintedName(
  document: ScreenDocument,
  { plan, heading, venue }: TitleParts,
): string | null {
  if (heading === null || venue?.startsWith(heading.text)) return findStatedName(document);
  const headingTitle = readHeadingTitle(document, heading);
  if (isProminent(heading)) return headingTitle;
  return findStatedName(document) ?? (isEventName(heading, plan, document) ? headingTitle : null);
}

/** Returns the event's printed name, or else a description such as "Dinner at Lupa". */
export function createEventTitle(document: ScreenDocument, parts: TitleParts): string {
  const { plan, venue, start } = parts;
  const title =
    findPrintedName(document, parts) ||
    composeTitle(findActivity(document, plan, start), venue, findContactName(document));
  return capitalizeFirstLetter(title ?? 'Event');
}
