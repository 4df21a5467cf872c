import { memoizeFunction } from '@/domain/memoize-function';
import { WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { findTerms, isNumberToken, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { Lexicon, Token } from '@/extraction/lexicon/lexicon';
import type { DateContext, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import type { DateToken } from '@/extraction/parsers/dates/date-token';
import { findMisspelledMonth, repairTokens } from '@/extraction/parsers/dates/word-repair';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';

type LexerOptions = Pick<DateContext, 'isForeignText' | 'allowsGuesses'>;

const MAX_DIGIT_COUNT = 4;
const PRICE_PREFIX = /[$£€₹#]/;
const NUMBER_TYPES = Object.entries({
  Number: /^/,
  DayNumber: /^(?:0?[1-9]|[12]\d|3[01])$/,
  Year: /^(?:19|20)\d\d$/,
  TwoDigits: /^\d\d$/,
  Hour: /^(?:[01]?\d|2[0-4])$/,
  Hour24: /^(?:0\d|1[3-9]|2[0-3])$/,
  Minute: /^[0-5]\d$/,
  RoundMinute: /^(?:00|15|30|45)$/,
  Clock: /^(?:[01]?\d|2[0-4])(?:[0-5]\d)?$/,
  FourDigitClock: /^(?:[01]\d|2[0-4])[0-5]\d$/,
  /** A time when the words around it say so. "1200" and "18" are more often a price and an age. */
  BareHour: /^(?:[1-9]|1[0-2])(?:15|30|45)?$/,
  LikelyTime: /^0\d(?:00|15|30|45)$/,
});
const SYMBOL_TYPES = Object.entries({
  Symbol: /^/,
  /** Any bullet, bar or icon can stand between the parts of a phrase. */
  Separator: /[^.?!;&→~>"'%°$£€₹¤\n]/,
  Boundary: /[^%°+/'$£€₹]/,
  DateSeparator: /[-/._|·•]/,
  Range: /[-→~>_]/,
  Bullet: /[·•«»+⋅∙|/*★]/,
  SentenceEnd: /[.?!]/,
  LineBreak: /[\n;]/,
  Question: /\?/,
  Asterisk: /\*/,
  Currency: /[$£€₹%]/,
  and: /[&+]/,
  at: /@/,
});
/** The further tags of a character that directly follows a digit. */
const SUFFIX_TYPES = Object.entries({
  AmLetter: /a/,
  PmLetter: /p/,
  UnitLetter: /[hm]/,
  /** What recognition returns for a superscript "th". */
  OrdinalMark: /[™"*'°t]/,
  TrailingDot: /\./,
  TrailingHyphen: /-/,
  TrailingAsterisk: /\*/,
});
/** The further tags of a character that is directly between two digits. */
const INNER_TYPES: Record<string, string[] | undefined> = {
  '.': ['InnerDot', 'Infix'],
  ':': ['InnerColon', 'Infix'],
  '/': ['InnerSlash', 'Infix'],
  h: ['InnerHourLetter', 'Infix'],
  u: ['InnerHourLetter', 'Infix'],
  '•': ['InnerDot'],
  ';': ['InnerDot'],
  '-': ['InnerHyphen'],
  ',': ['InnerComma'],
  '+': ['InnerPlus'],
};

function listTypes(patterns: [string, RegExp][], word: string): string[] {
  return patterns.flatMap(([type, pattern]) => (pattern.test(word) ? type : []));
}

const listNumberTypes = memoizeFunction((digits: string) => listTypes(NUMBER_TYPES, digits));
const listSymbolTypes = memoizeFunction((symbol: string) => listTypes(SYMBOL_TYPES, symbol));
const listSuffixTypes = memoizeFunction((suffix: string) => listTypes(SUFFIX_TYPES, suffix));

function isDigit(character = ''): boolean {
  return character >= '0' && character <= '9';
}

function listPositionTypes(text: string, word: string, { index, endIndex }: TextSpan): string[] {
  if (word.length > 1) return [];
  // Recognition can put a space before the colon of a time.
  const followsDigit = isDigit(text[index - 1]) || (word === ':' && isDigit(text[index - 2]));
  if (!followsDigit) return [];
  const innerTypes = isDigit(text[endIndex]) ? INNER_TYPES[word] : undefined;
  return listSuffixTypes(word).concat(innerTypes ?? []);
}

function createToken(text: string, word: string, span: TextSpan, types: string[]): DateToken {
  const { index, endIndex } = span;
  const tags = [word].concat(listPositionTypes(text, word, span));
  if (types[0] === 'Word' && isDigit(text[index - 1])) tags.push('WordSuffix');
  let value = isDigit(word[0]) ? Number(word) : NaN;
  // The first number among `types` is the value of a word.
  types.forEach((type) => {
    if (type >= 'A') tags.push(type);
    else if (Number.isNaN(value)) value = Number(type);
  });
  return { word, index, endIndex, tags, value };
}

function createEdge(index: number, ...tags: string[]): DateToken {
  return { word: tags[0], index, endIndex: index, tags, value: NaN };
}

function createSymbol(text: string, index: number): DateToken {
  // A dot that is not spaced like a full stop is a bullet: "FRI.7PM", "Friday . 7pm".
  const isBullet = text[index] === '.' && /^ |\w$/.test(text.substring(index - 1, index + 2));
  const isPricePrefix = isDigit(text[index + 1]) && PRICE_PREFIX.test(text[index]);
  const types = isPricePrefix ? ['Boundary'] : listSymbolTypes(isBullet ? '·' : text[index]);
  return createToken(text, text[index], { index, endIndex: index + 1 }, types);
}

/** Returns the types of `token`, which the lexicon does not list. */
function inferTypes(text: string, token: Token, { allowsGuesses }: LexerOptions): string[] {
  if (isNumberToken(token)) {
    if (PRICE_PREFIX.test(text.charAt(token.index - 1))) return ['Word'];
    return token.word.length > MAX_DIGIT_COUNT ? ['Number'] : listNumberTypes(token.word);
  }
  // Many words are one character from a short month name, so such a name needs other evidence.
  const minLength = allowsGuesses ? (WEEKDAY_NAME.test(text) ? 3 : 5) : 7;
  const month = findMisspelledMonth(token.word, minLength);
  return month === null ? ['Word'] : ['Misspelled', 'Month', String(month)];
}

/** Splits `printedText` into tagged words, numbers and symbols, between `Start` and `End`. */
export function lexText(
  printedText: string,
  lexicon: Lexicon<string>,
  options: LexerOptions = {},
  printedTokens: readonly Token[] = tokenizeText(printedText),
): DateToken[] {
  const text = repairClockDigits(printedText);
  const words = repairTokens(text === printedText ? printedTokens : tokenizeText(text), lexicon);
  const terms = findTerms(lexicon, words);
  const isForeign =
    options.isForeignText ||
    terms.some(({ categories }) => categories.some((name) => name.startsWith('Foreign')));
  const isEnabled = (category: string): boolean => isForeign || !category.startsWith('Ambiguous');

  const tokens = [createEdge(0, 'Start', 'LineBreak')];
  let [index, wordIndex, termIndex] = [0, 0, 0];
  while (index < text.length) {
    const word = words[wordIndex];
    if (word?.index !== index) {
      if (text[index] !== ' ') tokens.push(createSymbol(text, index));
      index++;
      continue;
    }
    const term = terms[termIndex]?.index === index ? terms[termIndex++] : undefined;
    const tags = term?.categories.filter(isEnabled).join(' ');
    const types = tags ? tags.split(' ') : inferTypes(text, word, options);
    index = (term ?? word).endIndex;
    // A pattern must not match a phrase by its first word.
    tokens.push(
      createToken(text, index === word.endIndex ? word.word : 'Phrase', term ?? word, types),
    );
    while (words[wordIndex]?.index < index) wordIndex++;
  }
  tokens.push(createEdge(index, 'End', 'Boundary', 'LineBreak'));
  return tokens;
}
