import { composePattern, findMatches } from '@/domain/pattern';
import { getPrefix } from '@/extraction/extractors/trip/mentions/mention';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import type { DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';

interface CompactTimeContext {
  hasFlightNumber: boolean;
  /** The label beside or over the text, or "". */
  label: string;
}

const FOUR_DIGITS = /\b(?<![:./$£€₹]|\b\w{2,3}-)([01]\d|2[0-3])([0-5]\d)\b(?![:./]\d|-\d\d\b)/g;
const TIME_LABEL = /\b(?:dep|arr|(?:depart|arriv|board)\w*|[es]t[ad])(?: time| at)?[:. ]+$/i;
const RANGE_START = /^-\d{4}\b/;
const RANGE_END = /\b\d{4}-$/;
const RESERVATION_SYSTEM_DATE = composePattern`\b\d\d${MONTH_NAME}`;

/**
 * Finds times without a colon, such as "2130". They count only after a label, or beside a flight
 * number in a range or in a reservation system's line: "BA 178 12MAR JFKLHR 2130 0935".
 */
export function findCompactTimes(
  text: string,
  { hasFlightNumber, label }: CompactTimeContext,
): DatePhrase[] {
  return findMatches(text, FOUR_DIGITS)
    .filter(({ index }) => {
      const prefix = getPrefix(text, index);
      if (TIME_LABEL.test(prefix || `${label} `)) return true;
      if (!hasFlightNumber || /\d:\d\d/.test(text)) return false;
      const isInRange = RANGE_END.test(prefix) || RANGE_START.test(text.slice(index + 4));
      return isInRange || RESERVATION_SYSTEM_DATE.test(prefix);
    })
    .map((match) => ({
      ...getSpan(match),
      text: `${match[1]}:${match[2]}`,
      date: null,
      dateForm: null,
      hasYear: false,
      alternativeDates: [],
      endDate: null,
      time: `${match[1]}:${match[2]}`,
      endTime: null,
      isMeridiemMissing: false,
      timeZone: null,
    }));
}
