import { composePattern, createWordSet } from '@/domain/pattern';
import { MONTH_NAME, MONTH_NAMES, MONTH_PREFIXES } from '@/extraction/lexicon/date-words';
import { isNumberToken, type Lexicon, type Token } from '@/extraction/lexicon/lexicon';
import { repairDigits } from '@/extraction/parsers/digit-repair';

const MAX_RUN_LENGTH = 32;
const MONTH_WORDS = [...MONTH_NAMES, ...MONTH_PREFIXES];
/** Other words of one or two letters occur inside too many codes and names. */
const SHORT_WORDS = createWordSet('am pm st nd rd th tn ih lh at on in by to of de a p h t i l');
const JOINED_WORDS = composePattern`^[ap]m|^20|day|${MONTH_NAME}(?:at|to|from)?$`;
const NUMBER = /^(?!0$)\d{1,4}$/;
const REPAIRED_NUMBER = /^(?:20)?\d\d$/;
const TIME_AT_END = /(?:^|\D)\d\d?[ap]m$/;
/** The cost of a part as printed, with letters read as digits, and with digits read as letters. */
const SPELLING_COSTS = [1, 1.9, 2.5, 2.5];

/** True when the characters of `run` from `index` can stand for `word`. */
function isRunPart(word: string, run: string, index: number, lexicon: Lexicon<string>): boolean {
  const endIndex = index + word.length;
  const [textBefore, printed] = [run.slice(0, index), run.slice(index, endIndex)];
  if (word[0] <= '9') {
    return word === printed ? NUMBER.test(word) : /\d/.test(printed) && REPAIRED_NUMBER.test(word);
  }
  const isKnown =
    word.length > 2 ? lexicon.children[word]?.categories.length : SHORT_WORDS.has(word);
  // Any short word can follow a time: "7PMONWARDS".
  if (!isKnown)
    return endIndex === run.length && TIME_AT_END.test(textBefore) && /^\D{2,7}$/.test(printed);
  // A single letter is a suffix, and a longer word cannot end inside a number.
  if (word.length === 1) return /\d$/.test(textBefore);
  return /\D/.test(printed) && !/^\d\d/.test(run.slice(endIndex - 1));
}

/** Returns the cheapest split of `run` into numbers and known words: "1on0v" is "10" and "nov". */
function splitRun(run: string, lexicon: Lexicon<string>): string[] | undefined {
  const letters = run.replaceAll('0', 'o').replaceAll('5', 's');
  const spellings = [
    run,
    repairDigits(run),
    ...['l', 'i'].map((one) => letters.replace(/\B1/g, one)),
  ];
  const splits: ({ words: string[]; cost: number } | undefined)[] = [{ words: [], cost: 0 }];
  for (let index = 0; index < run.length; index++) {
    const prefix = splits[index];
    // Only a year can run into another number, as in "20277:00".
    const allowsNumber = /^(?:\D*|20[123]\d)$/.test(prefix?.words.at(-1) ?? '');
    for (let endIndex = index + 1; prefix && endIndex <= run.length; endIndex++) {
      const words = spellings.map((spelling) => spelling.slice(index, endIndex));
      const choice = words.findIndex(
        (word) => (allowsNumber || word[0] > '9') && isRunPart(word, run, index, lexicon),
      );
      const cost = prefix.cost + (SPELLING_COSTS[choice] ?? Infinity);
      if (cost < (splits[endIndex]?.cost ?? Infinity)) {
        splits[endIndex] = { words: [...prefix.words, words[choice]], cost };
      }
    }
  }
  return splits[run.length]?.words;
}

function createToken(word: string, index: number): Token {
  return { word, key: /^\d+$/.test(word) ? '#' : word, index, endIndex: index + word.length };
}

/** `tokens` have no character between them. */
function repairRun(tokens: Token[], lexicon: Lexicon<string>): Token[] {
  if (tokens.every(({ word }) => /^\d{1,4}$|^(?:[ap]m|th)$/.test(word))) return tokens;
  const run = tokens.map(({ word }) => word).join('');
  const words = run.length > MAX_RUN_LENGTH ? undefined : splitRun(run, lexicon);
  const { index } = tokens[0];
  if (words)
    return words.map((word, at) => createToken(word, index + words.slice(0, at).join('').length));
  // The digits of a code such as "B22" are no day or hour.
  return /^\D\D?\d/.test(run) && !MONTH_NAME.test(run) ? [createToken(run, index)] : tokens;
}

/** Restores lost spaces and look-alike characters: "SAT1OTHAPRIL" is "sat", "10", "th", "april". */
export function repairTokens(tokens: readonly Token[], lexicon: Lexicon<string>): Token[] {
  const hasNumber = tokens.some(isNumberToken);
  const words: Token[] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    if (tokens[index + 1]?.index === token.endIndex) return;
    const { word } = token;
    const isJoined =
      hasNumber && word.length > 4 && !lexicon.children[word] && JOINED_WORDS.test(word);
    if (word.endsWith("'s")) words.push(createToken(word.slice(0, -2), token.index));
    else if (index === startIndex && !isJoined) words.push(token);
    else words.push(...repairRun(tokens.slice(startIndex, index + 1), lexicon));
    startIndex = index + 1;
  });
  return words;
}

/** Returns the month, from 1, of the name that is `word` with one character replaced or lost. */
export function findMisspelledMonth(word: string, minNameLength: number): number | null {
  if (word.length < minNameLength - 1) return null;
  const index = MONTH_WORDS.findIndex(
    (name) =>
      name.length >= minNameLength &&
      (name.length === word.length || (name.length === word.length + 1 && word.length > 3)) &&
      (word[0] === name[0] || word[1] === name[1]) &&
      [...name].some(
        (_, at) => word.startsWith(name.slice(0, at)) && word.endsWith(name.slice(at + 1)),
      ),
  );
  return index === -1 ? null : (index % 12) + 1;
}
