/**
 * Template tag that builds a case-insensitive pattern. Each interpolated pattern becomes a
 * non-capturing group, so that long expressions can be composed from short, named ones.
 */
export function composePattern(template: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(template, ...parts.map(({ source }) => `(?:${source})`)), 'i');
}

/** Returns a pattern that matches any of the comma-separated pattern `sources` as whole words. */
export function createWordPattern(sources: string): RegExp {
  return new RegExp(`\\b(?:${sources.trim().split(/,\s+/).join('|')})\\b`, 'i');
}

/** Returns a pattern source that matches one of `patterns`, as a non-capturing group. */
export function joinAlternatives(patterns: readonly RegExp[]): string {
  return `(?:${patterns.map(({ source }) => source).join('|')})`;
}

/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export function createGlobalPattern({ source, flags }: RegExp): RegExp {
  return new RegExp(source, `g${flags}`);
}

/** Like `matchAll`, which is much slower without a JIT because it copies `globalPattern` on each call. */
export function findMatches(text: string, globalPattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = globalPattern.exec(text); match !== null; match = globalPattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}
