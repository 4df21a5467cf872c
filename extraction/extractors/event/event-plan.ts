import { countDaysBetween } from '@/domain/time/date-value';
import type { Entity } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import type { Paragraph } from '@/extraction/layout/screen-document';
import { LABELS } from '@/extraction/lexicon/labels';
import { findCategories, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

/** A range this long is an exhibition or a season, and the times beside it are opening hours. */
export const MIN_LONG_RUN_DAYS = 14;
const CONTEXT_LENGTH = 60;
/** "Booked for Friday" gives the day of the event, unlike "booked on Friday". */
const OCCASION_CUE = /\b(?:valid on|(?:valid|booked)(?: it)? (?:for|at|the)) $/i;
/** Follows the first time in "6pm for 6.30pm". */
const ENTRY_SUFFIX = /^ for (?:an? )?\d\d?(?:[:.]\d\d| ?[ap]m)/i;
/** One or two words that end the clause of a time: "6pm doors", "7:30 - race start". */
const TRAILING_LABEL = /^[ :-]+[a-z]+(?: [a-z]+)?(?=$| ?[,/|·•.)])/i;
const TIME_LIMIT_CUE = /\b(?:before|after|free (?:entry )?(?:un)?till?) $/i;
/** Precedes the end in "8pm - May 5, 1am". */
const RANGE_PREFIX = /^[\d:]+ ?(?:[ap]m )?- $/i;

export interface DateMention extends DateEntity {
  /** What its label says that it is. `entry` is a time such as "Doors 7pm". */
  role: 'start' | 'end' | 'entry' | 'unrelated' | 'unknown';
}

export interface RankedMention {
  /** Null when the event has no such value. */
  mention: DateMention | null;
  probability: number;
}

/** The mentions that give an event's day, time and end. One mention can give them all. */
export interface EventPlan {
  source: 'conversation' | 'page';
  day: DateMention | null;
  time: DateMention | null;
  /** An end that is printed apart from the start. */
  end: DateMention | null;
  /** The candidates for `day` and for `time`, starting with the chosen one. */
  days: RankedMention[];
  times: RankedMention[];
  /** A later change by an amount of time: 60 for "push it an hour". */
  shiftMinutes?: number;
  isCancelled?: boolean;
  /** The zone of the printed address, for times that have no printed zone. */
  localTimeZone?: string | null;
}

export function getPrefix({ paragraph, index }: Entity): string {
  return paragraph.text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

export function getSuffix({ paragraph, endIndex }: Entity): string {
  return paragraph.text.slice(endIndex, endIndex + CONTEXT_LENGTH);
}

/** Returns the text of `paragraph` with its `dates` masked. */
export function getUnreadText({ dates }: { dates: DateEntity[] }, paragraph: Paragraph): string {
  const ownDates = dates.filter((date) => date.paragraph === paragraph);
  return maskSpans(paragraph.text, ownDates);
}

export function isPast(date: DateEntity, { referenceDate, referenceTime }: DateContext): boolean {
  const lastTime = (!date.isMeridiemMissing && (date.endTime ?? date.time)) || '24:00';
  return `${date.endDate ?? date.date} ${lastTime}` < `${referenceDate} ${referenceTime}`;
}

/** Returns 0 for a single day. */
export function countRangeDays(day: DateEntity | null): number {
  return day?.date && day.endDate ? countDaysBetween(day.date, day.endDate) : 0;
}

function getRole(date: DateEntity): DateMention['role'] {
  const prefix = getPrefix(date);
  const isUnrelated =
    (date.date === null ? TIME_LIMIT_CUE : /\b(?:by|before|except) $/i).test(prefix) ||
    (date.endTime !== null && /\w open:? $/i.test(prefix)) ||
    hasLabel(date, 'onSale', 'openingHours') ||
    (hasDirectLabel(date, 'deadline', 'record', 'former', 'expiry') && !OCCASION_CUE.test(prefix));
  if (isUnrelated) return 'unrelated';
  const suffix = date.time ? getSuffix(date) : '';
  const trailingRoles = findCategories(
    LABELS,
    tokenizeText(TRAILING_LABEL.exec(suffix)?.[0] ?? ''),
  );
  if (trailingRoles.has('entry') || ENTRY_SUFFIX.test(suffix)) return 'entry';
  if (hasDirectLabel(date, 'end') || (date.time && RANGE_PREFIX.test(prefix))) return 'end';
  if (trailingRoles.has('start')) return 'start';
  if (hasDirectLabel(date, 'entry')) return 'entry';
  return hasDirectLabel(date, 'start') ? 'start' : 'unknown';
}

export function createMention(date: DateEntity): DateMention {
  return { ...date, role: getRole(date) };
}
