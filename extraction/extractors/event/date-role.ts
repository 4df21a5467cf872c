import { composePattern, createWordPattern } from '@/domain/pattern';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';

/** What the words around a date say that it is. `arrival` is a time such as "Doors 7pm". */
export type DateRole = 'start' | 'end' | 'arrival' | 'unrelated' | 'unknown';

export interface DateMention extends DateEntity {
  role: DateRole;
  /** The clause around the phrase, up to any neighbouring phrase. */
  textBefore: string;
  textAfter: string;
  /** The whole sentence, with its closing punctuation. */
  sentence: string;
}

const MAX_CONTEXT_LENGTH = 160;
const MAX_LABEL_LENGTH = 32;
const SENTENCE_BREAK = /(?<!\b(?:dr|mr|mrs|ms|st|approx))\. |[!?;]/i;
const CLAUSE_BREAK = /,| - |[·•|]|\b(?:but|so)\b/i;

const DEADLINE = createWordPattern(`
  (?:rsvp|r\\.s\\.v\\.p|reply|respond|regist\\w+|book|order|pay|apply|enter|sign up|know|confirm|submit)\\b.{0,30} (?:by|before|until),
  (?:cancel|refund|change|resched)\\w*\\b.{0,40} (?:by|before|until|after), deadline, due, renews?,
  expir\\w+, valid(?! on| for), early bird.{0,20}, rain date, pick-? ?up, (?:be|are|is) available,
  deliver(?:y|ed), get it, (?:on|pre)-? ?sales?(?: \\w+)?,
  (?:sales?|offers?|entries|registrations?|bookings?) (?:ends?|closes?|starts?)`);
const RECORD_DATE = createWordPattern(`
  (?:order|purchase|booking|issue|payment|transaction|invoice) (?:date|time|date (?:&|and) time),
  (?:order )?placed, ordered, purchased, issued, paid, posted, announced, said, reported, published,
  (?:next|last) \\w*(?:update|sync|backup|payment).{0,20}, updated, edited, modified, created,
  sent, received, printed, joined, since, born, dob, date of birth, as of, last seen`);
const OPENING_TIME = createWordPattern(`
  (?:opening|office|business) hours, box office.{0,12}, open (?:until|till?|daily),
  (?:are|we're) open, clos(?:es?|ed|ing), shuts?, reopens?, last entry, curfew, sunrise, sunset`);
const FORMER_TIME = createWordPattern(`
  instead of, rather than, not, originally(?: \\w+)?, previously, (?:previous|original|old)(?: \\w+|(?=:)),
  was(?: scheduled)?, (?:mov|chang|reschedul|push|switch|postpon|shift)\\w+ (?:\\w+ ){0,3}from`);
const ARRIVAL = createWordPattern(`
  (?:doors?|gates?|check-? ?in|registration)(?: opens?| starts?| begins?)?, arriv\\w+, entry,
  reporting, get there, be there`);
const END = createWordPattern('ends?, ending, finish\\w*, until, till?, carriages');
const START = createWordPattern(`
  starts?, starting, begins?, show, showtime, kick[ -]?off, tip[ -]?off, first pitch, curtain,
  on stage, ceremony, when, date, time, now, new \\w+,
  (?:moved|rescheduled|changed|postponed) (?:to|until), scheduled`);
const LABEL_END =
  /(?: (?:date|time|is))?[ :.-]*(?:\b(?:on|at|by|from|for|around|about|approx\w*)[ :.]*|@ ?)?$/;

/** The first matching rule applies. */
const ROLE_RULES: readonly { role: DateRole; pattern: RegExp }[] = [
  {
    role: 'unrelated',
    pattern: composePattern`(?:${DEADLINE}|${RECORD_DATE}|${OPENING_TIME}|${FORMER_TIME})${LABEL_END}|^\W*(?:rsvp|booked on)\W*$`,
  },
  { role: 'arrival', pattern: composePattern`${ARRIVAL}${LABEL_END}` },
  { role: 'start', pattern: /\bpostponed (?:until|till?) $/i },
  { role: 'end', pattern: composePattern`${END}${LABEL_END}` },
  { role: 'start', pattern: composePattern`${START}${LABEL_END}` },
];
/** Follows the first time in "6pm doors" and in "6pm for 6.30pm". */
const TRAILING_ARRIVAL_LABEL = composePattern`^ ${ARRIVAL}(?:$| ?[,/|·•])|^ for (?:an? )?\d\d?(?:[:.]\d\d| ?[ap]m)`;

function getLastPart(text: string, separator: RegExp): string {
  return text.split(separator).at(-1) ?? '';
}

/** Returns the short text to the left of or above a date that starts its paragraph. */
function findLabel(document: ScreenDocument, { line, index }: DateEntity): string {
  if (index > 2) return '';
  const labels = [findLineBefore(document, line), findLineAbove(document, line)];
  return (
    labels.find((label) => label && label.text.length <= MAX_LABEL_LENGTH && !/\d/.test(label.text))
      ?.text ?? ''
  );
}

function findRole(text: string): DateRole | undefined {
  return ROLE_RULES.find(({ pattern }) => pattern.test(text))?.role;
}

/** "Mon-Sat 9am-6pm" repeats every week. */
function isWeeklyHours({ dateForm, endDate, endTime, text }: DateEntity): boolean {
  return (
    dateForm === 'weekday' && endDate !== null && endTime !== null && /^\D+(?:-| to )\D/i.test(text)
  );
}

function findMentionRole(
  document: ScreenDocument,
  candidate: DateEntity,
  textBefore: string,
): DateRole {
  if (isWeeklyHours(candidate)) return 'unrelated';
  const inlineRole = findRole(textBefore);
  if (inlineRole !== undefined) return inlineRole;
  if (TRAILING_ARRIVAL_LABEL.test(getTextAfter(candidate.paragraph.text, candidate)))
    return 'arrival';
  return findRole(document.messages.length > 0 ? '' : findLabel(document, candidate)) ?? 'unknown';
}

/** Returns the sentence around `dates[dateIndex]`, and its clause up to the neighbouring dates. */
function readContext(
  dates: DateEntity[],
  dateIndex: number,
): Pick<DateMention, 'textBefore' | 'textAfter' | 'sentence'> {
  const { paragraph, index, endIndex } = dates[dateIndex];
  const { text } = paragraph;
  const [previous, next] = [dates[dateIndex - 1], dates[dateIndex + 1]];
  const precedingText = text.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index);
  const followingText = text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
  const sentenceStart = index - getLastPart(precedingText, SENTENCE_BREAK).length;
  const sentenceEnd = endIndex + followingText.split(SENTENCE_BREAK)[0].length;
  const start = Math.max(sentenceStart, previous?.paragraph === paragraph ? previous.endIndex : 0);
  const end = Math.min(sentenceEnd, next?.paragraph === paragraph ? next.index : Infinity);
  return {
    textBefore: getLastPart(text.slice(start, index), CLAUSE_BREAK),
    textAfter: text.slice(endIndex, end).split(CLAUSE_BREAK)[0],
    sentence: text.slice(sentenceStart, sentenceEnd + 1),
  };
}

export function listDateMentions(document: ScreenDocument): DateMention[] {
  return document.dates.map((candidate, dateIndex) => {
    const context = readContext(document.dates, dateIndex);
    const role = findMentionRole(document, candidate, context.textBefore);
    return { ...candidate, ...context, role };
  });
}
