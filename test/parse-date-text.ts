import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

/** A Wednesday. */
const CONTEXT: DateContext = {
  referenceDate: '2027-03-03',
  referenceTime: '12:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
};

export function parseDateText(text: string, overrides: Partial<DateContext> = {}) {
  return parseDates(text, { ...CONTEXT, ...overrides });
}
