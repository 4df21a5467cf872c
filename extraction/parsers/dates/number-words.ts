import { composePattern } from '@/domain/pattern';
import { CARDINALS, ORDINALS } from '@/extraction/lexicon/date-words';

const WORD_VALUES = new Map<string, number>([
  ...[CARDINALS, ORDINALS].flatMap((words) =>
    words.map((word, index) => [word, index + 1] as const),
  ),
  ...Object.entries({ quarter: 15, half: 30, thirty: 30, thirtieth: 30, forty: 40, fifty: 50 }),
]);

const DIGIT_WORD = new RegExp(CARDINALS.slice(0, 9).join('|'));
export const HOUR_WORD = new RegExp(CARDINALS.slice(0, 12).join('|'));
export const MINUTE_WORD = composePattern`oh ${DIGIT_WORD}|ten|fifteen|(?:twenty|thirty|forty|fifty)(?:[ -]${DIGIT_WORD})?`;
export const ORDINAL_WORD = composePattern`(?:(?:twenty|thirty)[ -])?${new RegExp(ORDINALS.join('|'))}|thirtieth`;

/** Parses "27", "27th", "twenty-seven" or "twenty seventh". */
export function parseNumber(text: string): number {
  const value = parseInt(text, 10);
  if (!Number.isNaN(value)) return value;
  const words = text.toLowerCase().split(/[ -]/);
  return words.reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? 0), 0);
}
