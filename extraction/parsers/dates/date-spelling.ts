import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import {
  DATE_HINT_WORDS,
  DATE_TRANSLATIONS,
  FOREIGN_DATE_TRANSLATIONS,
  MONTH_NAME,
} from '@/extraction/lexicon/date-words';
import { findTerms, tokenizeText, type Token } from '@/extraction/lexicon/lexicon';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { repairClockDigits, repairDigits } from '@/extraction/parsers/digit-repair';

const MIXED_CHARACTERS = /\d[oilsz]|[oilz]\d|\b[il][oil](?:th)?\b/i;
const MIXED_DAY = /(?:[123][oilsz]|[oilz]\d|ii|[il][oil](?=th))(?=(?:st|nd|rd|th)?\b)/;
const BESIDE_MONTH = composePattern`(?=(?:\w\w)?(?: ?- ?\d\d?)? ${MONTH_NAME}\b)|(?<=\b(?:${MONTH_NAME}|at)\.? ..)`;
const MIXED_YEAR = /2o[\doils]{2}\b/;
const MIXED_NUMERIC_DATE = /[\doil]{1,2}[/.][\doil]{1,2}[/.][\do]{2,4}\b/;
const MISREAD_NUMBER = createGlobalPattern(
  composePattern`\b(?:${MIXED_DAY}${BESIDE_MONTH}|${MIXED_YEAR}|${MIXED_NUMERIC_DATE})`,
);
/** Starts at a letter or at the zero of "0ct", so that the day of "10N0V" stays a number. */
const MIXED_WORD = /(?:[a-z]+[01\]]|0(?=[ck]t|n\b))(?:0*[a-z])*(?:0\b)?/gi;
const DATE_WORD = composePattern`^(?:${MONTH_NAME}|from|to|on)$`;
const MONTH = composePattern`\b${MONTH_NAME}\b`;
/** Recognition reads a superscript "th" as a symbol. */
const SUPERSCRIPT = /(?<=(?:^|[ -])\d\d?)t?[™"*]/g;
/** "20h", "20h30", "21 hs" and "20u30", but not the duration "2h 30min". */
const FOREIGN_CLOCK =
  /\b(?<![:.])(?<hour>\d\d?)(?:[:.](?<minute>\d\d))? ?(?:hs|hrs|horas|heures|h|u)(?<suffixMinute>\d\d)?\b(?! ?\d+ ?m)/gi;

interface Replacement extends TextSpan {
  text: string;
}

export interface EnglishText {
  text: string;
  isTranslated: boolean;
  /** Converts an offset in `text` to one in the printed text. */
  getSourceIndex: (index: number) => number;
}

function repairDateWord(word: string): string {
  const repairedWord = word.toLowerCase().replaceAll('0', 'o').replace(/[1\]]/, 'l');
  const isDateWord =
    DATE_WORD.test(repairedWord) ||
    DATE_HINT_WORDS.has(repairedWord) ||
    DATE_TRANSLATIONS.children.has(repairedWord);
  return isDateWord ? repairedWord : word;
}

/** Rewrites "1O 0ct" as "10 oct". The length of `text` does not change. */
function repairDateCharacters(text: string): string {
  const clockText = repairClockDigits(text);
  const wordText = /0[a-z]|[a-z][01\]]/i.test(text)
    ? clockText.replace(MIXED_WORD, repairDateWord)
    : clockText;
  return MIXED_CHARACTERS.test(text) ? wordText.replace(MISREAD_NUMBER, repairDigits) : wordText;
}

function listSuffixReplacements(text: string): Replacement[] {
  const suffixes = /[™"*]/.test(text) && MONTH.test(text) ? findMatches(text, SUPERSCRIPT) : [];
  return suffixes.map((match) => ({ ...getSpan(match), text: 'th' }));
}

function listClockReplacements(text: string): Replacement[] {
  return findMatches(text, FOREIGN_CLOCK).map((match) => {
    const { hour, minute, suffixMinute } = match.groups ?? {};
    return { ...getSpan(match), text: `${hour}:${minute ?? suffixMinute ?? '00'}` };
  });
}

function getSourceIndex(replacements: Replacement[], index: number): number {
  let sourceIndex = index;
  for (const replacement of replacements) {
    if (sourceIndex <= replacement.index) break;
    const offsetAfter = sourceIndex - replacement.index - replacement.text.length;
    sourceIndex = replacement.endIndex + Math.max(0, offsetAfter);
  }
  return sourceIndex;
}

/** Rewrites "sábado 5 de mayo, 20h" as "saturday 5 of may, 20:00", so that one grammar reads every language. */
export function translateDateWords(
  printedText: string,
  printedTokens: readonly Token[],
  isForeignText: boolean,
): EnglishText {
  const text = repairDateCharacters(printedText);
  const tokens = text === printedText ? printedTokens : tokenizeText(text);
  const distinctTerms = findTerms(DATE_TRANSLATIONS, tokens);
  // English has its own spellings of "tonight" and "tomorrow".
  const isTranslated =
    isForeignText || distinctTerms.some(({ categories }) => !categories[0].startsWith('to'));
  const terms = isTranslated ? findTerms(FOREIGN_DATE_TRANSLATIONS, tokens) : distinctTerms;
  const replacements: Replacement[] = [
    ...terms.map((term) => ({ ...term, text: term.categories[0] })),
    ...listSuffixReplacements(text),
    ...(isTranslated ? listClockReplacements(text) : []),
  ].sort((first, second) => first.index - second.index);
  return {
    text: replacements.reduceRight(
      (result, { index, endIndex, text: word }) =>
        result.slice(0, index) + word + result.slice(endIndex),
      text,
    ),
    isTranslated,
    getSourceIndex: (index) => getSourceIndex(replacements, index),
  };
}
