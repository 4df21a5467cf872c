import { getShape, SHAPE_RULES } from '@/extraction/layout/date-fragments';
import { parseDates, PHRASE_RULES, VALUE_RULES } from '@/extraction/parsers/dates/parse-dates';
import type { Rule } from '@/extraction/parsers/dates/rule-engine';
import { ALL_DAY_RULE, PART_RULES } from '@/extraction/parsers/hours/hours-parts';
import { PAIRING_RULES, STATEMENT_RULES } from '@/extraction/parsers/hours/hours-rules';
import { parseOpeningHours } from '@/extraction/parsers/opening-hours-parser';

const CONTEXT = {
  referenceDate: '2027-03-03',
  referenceTime: '12:00',
  timeZone: 'UTC',
  locale: 'en-US',
};

function parseWithAndWithoutGuesses(text: string) {
  return [false, true].map((allowsGuesses) => parseDates(text, { ...CONTEXT, allowsGuesses }));
}

describe.each<[string, Pick<Rule, 'patterns'>[], (text: string) => unknown]>([
  ['date', [...VALUE_RULES, ...PHRASE_RULES], parseWithAndWithoutGuesses],
  ['hours', [ALL_DAY_RULE, ...PART_RULES, ...STATEMENT_RULES, ...PAIRING_RULES], parseOpeningHours],
  ['fragment', SHAPE_RULES, getShape],
])('each %s pattern', (_, rules, parseText) => {
  const cases = rules.flatMap((rule) => rule.patterns.map(({ example }) => ({ example, rule })));

  it.each(cases)('is needed for its example $example', ({ example, rule }) => {
    const result = parseText(example);
    const otherPatterns = rule.patterns.filter((pattern) => pattern.example !== example);
    const replacement = jest.replaceProperty(rule, 'patterns', otherPatterns);
    const resultWithoutPattern = parseText(example);
    replacement.restore();

    expect(resultWithoutPattern).not.toEqual(result);
  });
});
