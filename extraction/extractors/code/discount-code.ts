import { composePattern, findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { findTermContext } from '@/extraction/entities/term-context';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  CODE_CONTEXT_WORDS,
  COPY_BUTTON,
  GIFT_CARD,
  NON_CODE_WORD,
} from '@/extraction/lexicon/code-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/code/code-text.generated.json';

/** A gift card's groups of four, or one word. */
const CODE_SHAPE =
  /(?<![\w'@./-])(?:(?=[a-z]{0,3}\d)\w{4}(?: (?=[a-z]{0,3}\d)\w{4}){2,4}(?: \d{1,3})?|\w{4}(?: - \w{4}){2,}|[a-z\d][\w-]{2,30}[a-z\d])(?![\w@/%]|['.,]\w)/gi;
const LETTERS_AND_DIGITS = /^(?=.*\d)(?=(?:.*[a-z]){2}).{5,}/i;
const LONG_NUMBER = /^[\d -]{12,}$/;
const WORD_WITH_ZERO = /^(?=.*[aeiou])(?!.*[^aeiouy\d]{4})[a-z]+0[a-z]+\d{0,4}$/i;
const COMMON_WORD = composePattern`^${NON_CODE_WORD}$`;
const CODE_SENTENCE = /\b(?:use|enter|apply|quote|checkout)\b/i;
const MAX_CANDIDATE_COUNT = 100;

const priors = {
  hasInlineLabel: 4,
  hasCellLabel: 2.5,
  followsInstruction: 1.5,
  precedesPurpose: 2,
  isByCopyButton: 2,
  isAlone: 1.5,
  hasLettersAndDigits: 3,
  isGiftCardNumber: 3,
  isUpperCase: 1.5,
  isFirstRow: -2,
  isNone: 3,
};
const DECISION = { name: 'code/code-text', fieldName: 'codeText', priors, weights };

type CodeCandidate = FieldCandidate<string, keyof typeof priors>;

/** Reads "W0RDS0" beside "50% off" as "WORD50". A code of random characters is left as it is. */
function repairCode(text: string, offerDigits: string): string {
  const ending = text.slice(-offerDigits.length);
  const code =
    repairDigits(ending) === offerDigits && /\d/.test(ending)
      ? text.slice(0, -ending.length) + offerDigits
      : text;
  return WORD_WITH_ZERO.test(code) ? code.replace('0', /[a-z]/.test(code) ? 'o' : 'O') : code;
}

function createCandidate(
  document: ScreenDocument,
  entity: Entity,
  offerDigits: string,
): CodeCandidate {
  const { text, line, label, paragraph, endIndex } = entity;
  const { previous, next } = findTermContext(document, CODE_CONTEXT_WORDS, entity);
  const hasCodeLabel = hasDirectLabel(entity, 'discountCode');
  const isAlone = !/\w\w/.test(line.text.replace(text, '').replace(COPY_BUTTON, ''));
  const value = repairCode(text.replaceAll(' - ', '-'), offerDigits);
  const isTruncated = /^-?(?:\.\.|…)/.test(paragraph.text.slice(endIndex));
  const nearbyRows = document.rows.slice(line.rowIndex, line.rowIndex + 2);
  const features = {
    hasInlineLabel: hasCodeLabel && label?.position === 'inline',
    hasCellLabel: hasCodeLabel && label?.position !== 'inline' && isAlone,
    followsInstruction: previous.includes('instruction'),
    precedesPurpose: next.includes('purpose'),
    isByCopyButton: isAlone && nearbyRows.some((row) => COPY_BUTTON.test(row.text)),
    isFirstRow: line.rowIndex === 0 && isAlone,
    isAlone,
    hasLettersAndDigits: LETTERS_AND_DIGITS.test(value),
    isGiftCardNumber: LONG_NUMBER.test(text) && GIFT_CARD.test(document.text),
    isUpperCase: !/[a-z]/.test(text) && /[a-z]/.test(document.text),
  };
  const alternatives = value === text ? [] : [text];
  return { value, sourceText: text, isLowConfidence: isTruncated, alternatives, features };
}

/** `offer` is the text of the discount, such as "20% off". */
export function rankDiscountCodes(
  document: ScreenDocument,
  offer: string | null,
): Ranking<CodeCandidate> {
  const offerDigits = offer?.replace(/\D/g, '') ?? '';
  const words = collectEntities(document, ({ text }) =>
    findMatches(text, CODE_SHAPE)
      .filter(([word]) => !FUNCTION_WORDS.has(word.toLowerCase()) && !COMMON_WORD.test(word))
      .map(getSpan),
  );
  const candidates = words
    .filter(
      ({ text, line, label }) =>
        label || /\d/.test(text) || !/ .+ /.test(line.text) || CODE_SENTENCE.test(line.text),
    )
    .filter(
      (word) =>
        !document.dates.some((date) => date.text.includes(' ') && isOverlapping(date, word)),
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((word) => createCandidate(document, word, offerDigits));
  return rankField(document, DECISION, candidates);
}
