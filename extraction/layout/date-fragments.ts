import { composePattern } from '@/domain/pattern';
import { getHeight, getHorizontalOverlap, getVerticalGap } from '@/extraction/layout/box';
import { joinText } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { translateDateWords } from '@/extraction/parsers/dates/date-spelling';

const MAX_FRAGMENT_LENGTH = 24;
const MAX_GAP_IN_LINE_HEIGHTS = 2;
/** Columns are further apart than rows. */
const COLUMN_GAP_RATIO = 2;
/** A calendar grid has more. The limit keeps the search for neighbours cheap. */
const MAX_FRAGMENT_COUNT = 120;

const DAY = /[\doil]?\d(?:st|nd|rd|th)?/;
const DAYS = composePattern`${DAY}(?: ?[-&] ?${DAY})?`;
const YEAR = /20[23]\d/;
const WEEKDAY_PREFIX = composePattern`(?:${WEEKDAY_NAME}[., ]+)?`;
const SHAPES = {
  weekday: WEEKDAY_NAME,
  day: composePattern`${WEEKDAY_PREFIX}${DAYS}`,
  month: composePattern`${WEEKDAY_PREFIX}${MONTH_NAME}(?:[., ]*(?:${YEAR}|'\d\d))?`,
  dayAndMonth: composePattern`${WEEKDAY_PREFIX}(?:${DAYS} ?${MONTH_NAME}|${MONTH_NAME}\.? ?${DAYS})`,
  year: YEAR,
  clock: /\d\d?:\d\d/,
  numberPair: /\d\d?[./]\d\d?/,
  rangeStart: /\d\d?(?:[:.]\d\d)?(?: ?[ap]m)? to/,
  time: /\d\d?(?:[:.]\d\d)? ?[ap]m/,
  meridiem: /[ap]\.?m/,
};
type Shape = keyof typeof SHAPES;

const SHAPE_PATTERNS = Object.entries(SHAPES).map(([shape, pattern]) => ({
  shape: shape as Shape,
  pattern: composePattern`^[^\w$£€₹+#]*${pattern}[^\w%°+]*$`,
}));

function getShape({ text }: TextLine): Shape | undefined {
  if (text.length > MAX_FRAGMENT_LENGTH) return undefined;
  const englishText = translateDateWords(text, tokenizeText(text), false).text;
  return SHAPE_PATTERNS.find(({ pattern }) => pattern.test(englishText))?.shape;
}

/** Returns the gap in line heights between lines that are stacked or side by side, else Infinity. */
function measureGap(first: TextLine, second: TextLine): number {
  const gaps = [
    getVerticalGap(first, second),
    -getHorizontalOverlap(first, second) / COLUMN_GAP_RATIO,
  ];
  if (Math.min(...gaps) >= 0) return Infinity;
  return Math.max(...gaps) / Math.max(getHeight(first), getHeight(second));
}

/**
 * Posters and calendar tiles print the parts of a date on separate lines or in separate columns.
 * Returns the lines of each such date or time, in the order that the date parser reads.
 */
export function groupDateFragments(lines: TextLine[]): TextLine[][] {
  const unusedFragments = new Map(
    lines
      .map((line) => [line, getShape(line)] as const)
      .filter(([, shape]) => shape !== undefined)
      .slice(0, MAX_FRAGMENT_COUNT),
  );

  function takeNeighbor(anchors: TextLine[], ...shapes: Shape[]): TextLine[] {
    const [nearest] = [...unusedFragments]
      .filter(([, shape]) => shape !== undefined && shapes.includes(shape))
      .map(([line]) => ({ line, gap: Math.min(...anchors.map((item) => measureGap(item, line))) }))
      .filter(({ gap }) => gap <= MAX_GAP_IN_LINE_HEIGHTS)
      .sort((first, second) => Math.round(10 * first.gap) - Math.round(10 * second.gap));
    if (nearest === undefined) return [];
    unusedFragments.delete(nearest.line);
    return [nearest.line];
  }

  function completeFragment(line: TextLine, shape: Shape | undefined): TextLine[] {
    if (shape === 'rangeStart') return [line, ...takeNeighbor([line], 'time')];
    if (shape === 'meridiem') return [...takeNeighbor([line], 'clock', 'numberPair', 'day'), line];
    if (shape === 'numberPair' && !/[.](?:00|30)/.test(line.text))
      return [...takeNeighbor([line], 'weekday'), line];
    if (shape !== 'month' && shape !== 'dayAndMonth') return [];
    const days = shape === 'month' ? takeNeighbor([line], 'day') : [];
    if (shape === 'month' && days.length === 0) return [];
    const parts = WEEKDAY_NAME.test(line.text) ? [line, ...days] : [...days, line];
    const text = joinText(parts, ' ');
    return [
      ...(WEEKDAY_NAME.test(text) ? [] : takeNeighbor(parts, 'weekday')),
      ...parts,
      ...(YEAR.test(text) ? [] : takeNeighbor(parts, 'year')),
    ];
  }

  const groups: TextLine[][] = [];
  for (const [line, shape] of unusedFragments) {
    const group = completeFragment(line, shape);
    if (group.length < 2) continue;
    unusedFragments.delete(line);
    groups.push(group);
  }
  return groups;
}
