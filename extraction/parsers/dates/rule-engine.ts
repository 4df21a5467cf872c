/**
 * A rule replaces a sequence of tokens with one. Each of its patterns is listed under an example of
 * the text that needs it. A pattern is a list of tags, separated by spaces:
 *
 * - `a|b` is a token with either tag, and `!a|b` is one with neither.
 * - `a?` is optional, and `a*` repeats.
 * - `name=a` names the token for the rule's reader. The default name is the first tag.
 * - `before [a b] after` replaces only the bracketed tokens. The others are context.
 *
 * A lower-case tag is a word or a symbol. docs/date-rules.md lists the other tags.
 */
import { memoizeByObject } from '@/domain/memoize-function';
import { createWordSet } from '@/domain/pattern';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import type { DateToken } from '@/extraction/parsers/dates/date-token';

/** Keeps matching linear in the number of tokens. */
const MAX_MATCH_LENGTH = 20;
const COMMON_TAGS = createWordSet(
  'Start End Word Boundary Separator Number DayNumber TwoDigits Hour Minute Clock BareHour Day Time',
);
const ELEMENT = /^(?:(\w+)=)?(!?)(.+?)([?*]?)$/;

interface PatternElement {
  name: string;
  tags: string[];
  isNegated: boolean;
  quantifier: string;
  isContext: boolean;
}

/** Both lists start at the first replaced token, so `before` is in reverse order. */
interface Pattern {
  example: string;
  before: PatternElement[];
  rest: PatternElement[];
  /** The text must have one tag of each list. The rarest list is first. */
  requiredTags: string[][];
}

/**
 * Receives the matched tokens by name, without optional ones that are absent. Returns the fields in
 * which the new token differs from the first one that it replaces, or null to replace nothing.
 */
export type Reader<Context = DateContext, Token = DateToken> = (
  match: Record<string, Token>,
  context: Context,
) => Partial<Token> | null;

export interface Rule<Context = DateContext, Token = DateToken> {
  patterns: Pattern[];
  /** The first replaced token has one of these tags. */
  start: Pick<PatternElement, 'tags' | 'isNegated'>;
  read: Reader<Context, Token>;
}

function parseElements(source: string, isContext: boolean): PatternElement[] {
  return (source.match(/\S+/g) ?? []).map((element) => {
    const [, name, negation, alternatives, quantifier] = ELEMENT.exec(element) ?? [];
    const tags = alternatives.split('|');
    return { name: name ?? negation + tags[0], tags, isNegated: !!negation, quantifier, isContext };
  });
}

function isCommonTag(tag: string): boolean {
  return COMMON_TAGS.has(tag);
}

function parsePattern([example, source]: [string, string]): Pattern {
  const [prefix, core, suffix] = source.includes('[') ? source.split(/[[\]]/) : ['', source, ''];
  const before = parseElements(prefix, true).reverse();
  const rest = [...parseElements(core, false), ...parseElements(suffix, true)];
  const required = [...rest, ...before].filter(
    ({ isNegated, quantifier }) => !isNegated && !quantifier,
  );
  const requiredTags = required
    .map(({ tags }) => tags)
    .sort((first, second) => Number(first.some(isCommonTag)) - Number(second.some(isCommonTag)));
  return { example, before, rest, requiredTags };
}

/** `reader` can be the space-separated tags of the new token. At each token, the first pattern wins. */
export function createRule<Context = unknown, Token extends DateToken = DateToken>(
  reader: string | Reader<Context, Token>,
  patternsByExample: Record<string, string>,
): Rule<Context, Token> {
  const read = typeof reader === 'string' ? () => ({ tags: reader.split(' ') }) : reader;
  const patterns = Object.entries(patternsByExample).map(parsePattern);
  const tags = patterns
    .flatMap(({ rest }) => rest.slice(0, 1 + rest.findIndex(({ quantifier }) => !quantifier)))
    .flatMap((element) => element.tags);
  const start = { tags: [...new Set(tags)], isNegated: false };
  return { patterns, start, read } as Rule<Context, Token>;
}

/** Creates a rule that applies only with `DateContext.allowsGuesses`. */
export function createGuess(read: Reader, patternsByExample: Record<string, string>): Rule {
  const readGuess: Reader = (match, context) =>
    context.allowsGuesses ? read(match, context) : null;
  return createRule(readGuess, patternsByExample);
}

/** A reader that extends the first token over the others. */
export const keepFirstToken = (): object => ({});

// Matching is the hot path, and on Hermes an indexed loop is much faster than a callback.
function isMatch({ tags, isNegated }: Rule['start'], token: DateToken): boolean {
  for (let index = 0; index < tags.length; index++) {
    if (token.tags.includes(tags[index])) return !isNegated;
  }
  return isNegated;
}

function listPossiblePatterns(patterns: Pattern[], presentTags: Set<string>): Pattern[] {
  return patterns.filter(({ requiredTags }) => {
    for (let listIndex = 0; listIndex < requiredTags.length; listIndex++) {
      const tags = requiredTags[listIndex];
      let index = 0;
      while (index < tags.length && !presentTags.has(tags[index])) index++;
      if (index === tags.length) return false;
    }
    return true;
  });
}

/** Lists each rule under the rarest tags of its patterns. It cannot match a text without one. */
const indexRulesByTag = memoizeByObject((rules: Pick<Rule, 'patterns'>[]) => {
  const ruleIndexesByTag = new Map<string, number[]>();
  rules.forEach(({ patterns }, ruleIndex) => {
    for (const tag of new Set(patterns.flatMap(({ requiredTags }) => requiredTags[0]))) {
      ruleIndexesByTag.set(tag, [...(ruleIndexesByTag.get(tag) ?? []), ruleIndex]);
    }
  });
  return ruleIndexesByTag;
});

/** Applies each rule in turn, from the first token to the last. */
export function applyRules<Context, Token extends DateToken>(
  inputTokens: Token[],
  rules: Rule<Context, Token>[],
  context: Context,
): Token[] {
  const tokens = [...inputTokens];
  const presentTags = new Set<string>();
  const ruleIndexesByTag = indexRulesByTag(rules);
  const isRulePossible: boolean[] = new Array(rules.length).fill(false);

  function addTag(tag: string): void {
    if (presentTags.has(tag)) return;
    presentTags.add(tag);
    ruleIndexesByTag.get(tag)?.forEach((ruleIndex) => (isRulePossible[ruleIndex] = true));
  }

  /** Returns the element that matches each token from `index`. Repetition is greedy. */
  function matchElements(
    elements: PatternElement[],
    index: number,
    step: number,
    position = 0,
    count = 0,
  ): PatternElement[] | null {
    const element = elements[position];
    if (element === undefined) return [];
    if (tokens[index] && count < MAX_MATCH_LENGTH && isMatch(element, tokens[index])) {
      const nextPosition = element.quantifier === '*' ? position : position + 1;
      const rest = matchElements(elements, index + step, step, nextPosition, count + 1);
      if (rest) return [element, ...rest];
    }
    return element.quantifier ? matchElements(elements, index, step, position + 1, count) : null;
  }

  /** Returns the number of tokens that it replaced at `index`. */
  function applyPattern(pattern: Pattern, read: Reader<Context, Token>, index: number): number {
    const rest = matchElements(pattern.rest, index, 1);
    const before = rest && matchElements(pattern.before, index - 1, -1);
    if (!before) return 0;
    const match: Record<string, Token> = {};
    rest.forEach(({ name }, offset) => (match[name] ??= tokens[index + offset]));
    before.forEach(({ name }, offset) => (match[name] ??= tokens[index - 1 - offset]));
    const fields = read(match, context);
    if (!fields) return 0;
    const count = rest.filter(({ isContext }) => !isContext).length;
    const { endIndex } = tokens[index + count - 1];
    tokens.splice(index, count, { ...tokens[index], endIndex, ...fields });
    fields.tags?.forEach(addTag);
    return count;
  }

  function applyRule(rule: Rule<Context, Token>): void {
    let patterns = listPossiblePatterns(rule.patterns, presentTags);
    for (let index = 0; patterns.length > 0 && index < tokens.length; index++) {
      if (!isMatch(rule.start, tokens[index])) continue;
      let count = 0;
      for (let position = 0; count === 0 && position < patterns.length; position++) {
        count = applyPattern(patterns[position], rule.read, index);
      }
      if (count > 0) patterns = listPossiblePatterns(rule.patterns, presentTags);
      // A merged token can start another match, as in a list. Each merge shortens `tokens`.
      if (count > 1) index--;
    }
  }

  tokens.forEach(({ tags }) => tags.forEach(addTag));
  for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex++) {
    if (isRulePossible[ruleIndex]) applyRule(rules[ruleIndex]);
  }
  return tokens;
}
