import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';

export function parseDates(_text: string, _context: DateContext): DatePhrase[] {
  return [];
}
