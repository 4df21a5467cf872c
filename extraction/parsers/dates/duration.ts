import { DATE_LEXICON } from '@/extraction/lexicon/date-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { hasTag } from '@/extraction/parsers/dates/date-token';
import { lexText } from '@/extraction/parsers/dates/lexer';
import { applyRules, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';

const UNIT_HINT = /min|hour|hr|day|week|wk|fortnight|\d ?[hm]/i;

export interface DurationPhrase extends TextSpan {
  minutes: number;
}

/** `Days` and `Weeks` count calendar days, unlike "24 hours". */
const readDuration: Reader<unknown> = ({ count, decimals, AndAHalf, Unit }) => {
  const amount = (count?.value ?? 1) + Number(`0.${decimals?.word ?? 0}`) + (AndAHalf ? 0.5 : 0);
  const tags = ['Days', 'Weeks'].filter(
    (tag) => Number.isInteger(amount) && hasTag(Unit, `In${tag}`),
  );
  const value = Math.round(amount * Unit.value);
  return amount < 1000 ? { tags: ['Duration', ...tags], value } : null;
};

const addDurations: Reader<unknown> = ({ first, second }) =>
  first.value > second.value ? { tags: second.tags, value: first.value + second.value } : null;

export const DURATION_RULES = [
  createRule(readDuration, {
    'in 1.5 hours': 'count=Number InnerDot decimals=Number -? Unit',
    'in 2 hours': 'count=Number|Fraction AndAHalf? -? Unit AndAHalf?',
    'in an hour': 'a|an Unit AndAHalf?',
  }),
  createRule(addDurations, { 'in 1h 30m': 'first=Duration ,? and? second=Duration' }),
];

/** Finds "2 hours", "90 mins" and "1h 30m". */
export function findDurations(text: string): DurationPhrase[] {
  if (!UNIT_HINT.test(text)) return [];
  return applyRules(lexText(text, DATE_LEXICON), DURATION_RULES, null)
    .filter((token) => hasTag(token, 'Duration'))
    .map(({ index, endIndex, value }) => ({ index, endIndex, minutes: value }));
}

/** Parses the duration at the start of `text`. */
export function parseDurationMinutes(text: string): number | null {
  return findDurations(text).find(({ index }) => index === 0)?.minutes ?? null;
}
