import { memoizeFunction } from '@/domain/memoize-function';
import { foldText } from '@/domain/words';
import { getHeight, getHorizontalOverlap, getVerticalGap } from '@/extraction/layout/box';
import { joinText } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';
import { DATE_LEXICON, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { hasTag, type DateToken } from '@/extraction/parsers/dates/date-token';
import { lexText } from '@/extraction/parsers/dates/lexer';
import { applyRules, createRule } from '@/extraction/parsers/dates/rule-engine';
import { CLOCK_RULES } from '@/extraction/parsers/dates/time-rules';

const MAX_FRAGMENT_LENGTH = 24;
const MAX_GAP_IN_LINE_HEIGHTS = 2;
/** Columns are further apart than rows. */
const COLUMN_GAP_RATIO = 2;
/** A calendar grid has more. The limit keeps the search for neighbours cheap. */
const MAX_FRAGMENT_COUNT = 120;

/** A number or a time alone only completes another fragment. */
const ANCHOR_HINT = /[a-z]\S[a-z]|0[ck]t|\d[./]\d|^\W*[ap]m| to$/i;
const PRICE_OR_HANDLE = /[$£€₹]|@[a-z]{3}/i;
const YEAR_OR_TIME = /\d{4}|\d:\d|\d ?[ap]m/i;

/** Each rule replaces a whole line with the name of its shape. */
export const SHAPE_RULES = [
  createRule('weekday', { SAT: 'Start Weekday End' }),
  createRule('rangeStart', { '7 to': 'Start Clock InnerDot? Minute? to End' }),
  createRule('day', {
    'SAT 13':
      'Start Weekday? the? DayNumber to? Weekday? DayNumber? and? DayNumber? of? Year? Time* End',
  }),
  createRule('dayAndMonth', {
    'MAR 13': 'Start Weekday? Month DayNumber to? DayNumber? End',
    '13 MAR': 'Start Weekday? DayNumber to? DayNumber? of? Month End',
  }),
  createRule('month', {
    'MAR 2027': "Start Weekday|of? Month '? Year|TwoDigits? Weekday|Time* End",
  }),
  createRule('year', { '2027': 'Start Year End' }),
  createRule('numberPair', { '13.03': 'Start DayNumber InnerDot|InnerSlash DayNumber|Minute End' }),
  createRule('time', { '9pm': 'Start Time End' }),
  createRule('meridiem', { PM: 'Start Meridiem End' }),
];

function isDecoration(token: DateToken): boolean {
  return (
    hasTag(token, 'OrdinalSuffix', 'OrdinalMark') ||
    (hasTag(token, 'Symbol') && !hasTag(token, 'Infix', 'Currency', '+', "'"))
  );
}

/** A cheap test that every fragment passes. */
function canBeFragment({ text }: TextLine): boolean {
  if (text.length > MAX_FRAGMENT_LENGTH || PRICE_OR_HANDLE.test(text)) return false;
  const words = foldText(text).match(/\b[a-z]{3,}\b/g) ?? [];
  return words.every((word) => word in DATE_LEXICON.children);
}

export function getShape(text: string): string {
  const tokens = applyRules(lexText(text, DATE_LEXICON), CLOCK_RULES, null).filter(
    (token) => !isDecoration(token),
  );
  const [fragment, ...otherTokens] = applyRules(tokens, SHAPE_RULES, null);
  return otherTokens.length === 0 ? fragment.tags[0] : 'other';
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
  const unusedFragments = new Set(lines.filter(canBeFragment).slice(0, MAX_FRAGMENT_COUNT));
  const getTextShape = memoizeFunction(getShape);

  function takeNeighbor(anchors: TextLine[], ...shapes: string[]): TextLine[] {
    const [nearest] = [...unusedFragments]
      .map((line) => ({ line, gap: Math.min(...anchors.map((item) => measureGap(item, line))) }))
      .filter(
        ({ line, gap }) =>
          gap <= MAX_GAP_IN_LINE_HEIGHTS &&
          !anchors.includes(line) &&
          shapes.includes(getTextShape(line.text)),
      )
      .sort((first, second) => Math.round(10 * first.gap) - Math.round(10 * second.gap));
    if (nearest === undefined) return [];
    unusedFragments.delete(nearest.line);
    return [nearest.line];
  }

  function completeFragment(line: TextLine, shape: string): TextLine[] {
    if (shape === 'rangeStart') return [line, ...takeNeighbor([line], 'time')];
    if (shape === 'meridiem') return [...takeNeighbor([line], 'time', 'numberPair', 'day'), line];
    if (shape === 'numberPair' && !/[.](?:00|30)/.test(line.text))
      return [...takeNeighbor([line], 'weekday'), line];
    if (shape !== 'month' && shape !== 'dayAndMonth') return [];
    const days = shape === 'month' ? takeNeighbor([line], 'day') : [];
    if (shape === 'month' && days.length === 0) return [];
    const isMonthFirst = WEEKDAY_NAME.test(line.text) || YEAR_OR_TIME.test(joinText(days, ' '));
    const parts = isMonthFirst ? [line, ...days] : [...days, line];
    const text = joinText(parts, ' ');
    return [
      ...(WEEKDAY_NAME.test(text) ? [] : takeNeighbor(parts, 'weekday')),
      ...parts,
      ...(/\d{4}/.test(text) ? [] : takeNeighbor(parts, 'year')),
    ];
  }

  const groups: TextLine[][] = [];
  for (const line of unusedFragments) {
    const group = ANCHOR_HINT.test(line.text)
      ? completeFragment(line, getTextShape(line.text))
      : [];
    if (group.length < 2) continue;
    unusedFragments.delete(line);
    groups.push(group);
  }
  return groups;
}
