import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { DAYS_BY_CATEGORY, HOURS_WORDS } from '@/extraction/lexicon/hours-words';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseTimeRange, TIME_RANGE, type TimeRange } from '@/extraction/parsers/hours/time-range';

const ALL_DAY = /24 ?(?:hours|hrs?|h)\b|24 ?[/x] ?7\b|open all day/;
/** "12-14 High Street", "23-25 July" and "Mar 5-7" have the shape of "9-17". */
const NUMBER_RANGE = composePattern`\d\d? ?- ?\d\d? (?!${WEEKDAY_NAME}|and|clo|noon|mid|hrs|dai|eve|wee|for|exc|lun|u[hu]r)[a-z]{3}|(?<=(?<!-)\b${MONTH_NAME} )\d\d? ?- ?\d\d?\b(?![:.]\d)`;
const RANGE = createGlobalPattern(composePattern`(?!${NUMBER_RANGE})${TIME_RANGE}|${ALL_DAY}`);
const ENGLISH_DAY = composePattern`^${WEEKDAY_NAME}`;
const MAX_ABBREVIATION_LENGTH = 3;

/** Days, times or both. Empty `ranges` mean "closed". A part with neither is any other text. */
export interface HoursPart {
  days?: number[];
  ranges?: TimeRange[];
  keyword?: (typeof HOURS_WORDS.categories)[number];
}

type LocatedPart = HoursPart & TextSpan;

function findRanges(line: string): LocatedPart[] {
  return findMatches(line, RANGE).map((match) => {
    const { open = '00:00', close = '00:00' } = match.groups ?? {};
    const range = parseTimeRange(open, close);
    return { ...getSpan(match), ranges: range ? [range] : undefined };
  });
}

function findAllParts(line: string): LocatedPart[] {
  const isOutside = (spans: TextSpan[]) => (token: TextSpan) =>
    !spans.some(({ index, endIndex }) => index <= token.index && token.index < endIndex);
  const ranges = findRanges(line);
  const tokens = tokenizeText(line).filter(isOutside(ranges));
  const terms = findTerms(HOURS_WORDS, tokens).map(({ categories: [keyword], ...span }) => ({
    ...span,
    keyword,
    days: DAYS_BY_CATEGORY[keyword],
    ranges: keyword === 'closed' || keyword === 'except' ? [] : undefined,
  }));
  return [
    ...ranges,
    ...terms.filter(({ keyword }) => keyword !== 'filler'),
    ...tokens.filter(isOutside(terms)),
  ].sort((first, second) => first.index - second.index);
}

function listDaysThrough(first: number, last: number): number[] {
  return first === last ? [last] : [first, ...listDaysThrough((first + 1) % 7, last)];
}

/** Joins "mon-wed, fri" and "daily except sunday" into one part each. */
function joinDays(line: string, parts: LocatedPart[]): LocatedPart[] {
  const joined: LocatedPart[] = [];
  for (const part of parts) {
    const link = ['through', 'except'].find((keyword) => keyword === joined.at(-1)?.keyword);
    const previous = joined.at(link ? -2 : -1);
    if (!part.days || !previous?.days) {
      joined.push({ ...part });
      continue;
    }
    if (link) joined.pop();
    const isRange =
      link === 'through' ||
      /[-~]/.test(line.slice(previous.endIndex, part.index).replace('-feira', ''));
    const days = isRange
      ? listDaysThrough(previous.days[previous.days.length - 1], part.days[0])
      : part.days;
    previous.days =
      link === 'except'
        ? previous.days.filter((day) => !days.includes(day))
        : [...new Set([...previous.days, ...days])];
    previous.endIndex = part.endIndex;
  }
  return joined;
}

/** False for the word "we", the unit "mi", and the end of a range in another language: "Ti-Fr". */
function isSingleDayPlausible(
  line: string,
  { index, endIndex }: LocatedPart,
  neighbors: LocatedPart[],
): boolean {
  const word = line.slice(index, endIndex);
  if (word.length > MAX_ABBREVIATION_LENGTH || ENGLISH_DAY.test(word)) return true;
  const hasTimes = neighbors.length === 1 || neighbors.some(({ ranges }) => ranges);
  return hasTimes && !/(?:^| )[^\d\s]{1,3} ?- ?$|^[\d.,]+ ?$/.test(line.slice(0, index));
}

/** Splits one lower-case line into its days, times, keywords and other text. */
export function findHoursParts(line: string): HoursPart[] {
  return joinDays(line, findAllParts(line)).map((part, index, parts) =>
    part.days?.length === 1 &&
    !isSingleDayPlausible(line, part, parts.slice(Math.max(0, index - 1), index + 2))
      ? {}
      : part,
  );
}
