import type { DateToken } from '@/extraction/parsers/dates/date-token';
import { applyRules, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';

/** Each letter of `letters` is a token with that tag. Returns the first tags after the rule. */
function applyTestRule(
  letters: string,
  pattern: string,
  reader: string | Reader<unknown> = 'X',
): string {
  const tokens = [...letters].map((word, index): DateToken => ({
    word,
    tags: [word],
    value: index,
    index,
    endIndex: index + 1,
  }));
  return applyRules(tokens, [createRule(reader, { [letters]: pattern })], null)
    .map(({ tags }) => tags[0])
    .join('');
}

describe('applyRules', () => {
  it.each([
    ['a sequence', 'a b', 'cabab', 'cXX'],
    ['alternatives', 'a|b', 'abc', 'XXc'],
    ['an optional token', 'a? b', 'abcb', 'XcX'],
    ['a repeated token', 'a b* c', 'abbcac', 'XX'],
    ['a negated token', 'a !b', 'abac', 'abX'],
    ['context on both sides', 'a c* [b] d', 'accbdbd', 'accXdbd'],
    ['its own result in a list', 'a|X b', 'abbb', 'X'],
  ])('matches %s', (_, pattern, letters, expectedLetters) => {
    expect(applyTestRule(letters, pattern)).toBe(expectedLetters);
  });

  it('passes a named token to the reader', () => {
    expect(
      applyTestRule('cab', 'a second=b', ({ second }) => ({ tags: [`${second.value}`] })),
    ).toBe('c2');
  });

  it('replaces nothing when the reader returns null', () => {
    expect(applyTestRule('ab', 'a b', () => null)).toBe('ab');
  });

  it('ends when a rule matches its own single token', () => {
    expect(applyTestRule('aa', 'a', 'a')).toBe('aa');
  });
});
