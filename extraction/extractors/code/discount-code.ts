import { composePattern, findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { findTermContext } from '@/extraction/entities/term-context';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { CODE_CONTEXT_WORDS, COPY_BUTTON, NON_CODE_WORD } from '@/extraction/lexicon/code-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/code/code-text.generated.json';

/** A gift card's groups of four, or one word. */
const CODE_SHAPE =
  /(?<![\w'@./-])(?:(?=[a-z]{0,3}\d)\w{4}(?: (?=[a-z]{0,3}\d)\w{4}){2,4}(?: \d{1,3})?|[a-z\d][\w-]{2,30}[a-z\d])(?![\w@/%]|['.,]\w)/gi;
const LETTERS_AND_DIGITS = /^(?=.*\d)(?=(?:.*[a-z]){2}).{5,}/i;
const WORD_WITH_ZERO = /^(?=.*[aeiou])(?!.*[^aeiouy\d]{4})[a-z]+0[a-z]+\d{0,4}$/i;
const COMMON_WORD = composePattern`^${NON_CODE_WORD}$`;
const CODE_MENTION = /\b(?:code|coupon|voucher)\b/i;
const MAX_CANDIDATE_COUNT = 400;

const priors = {
  hasInlineLabel: 4,
  hasCellLabel: 2.5,
  hasOtherLabel: -5,
  followsInstruction: 1.5,
  precedesPurpose: 2,
  isBelowMention: 1.2,
  isByCopyButton: 2,
  isAlone: 1.5,
  hasLettersAndDigits: 3,
  isUpperCase: 0.7,
  endsWithOffer: 1.5,
  isRepeatedInSentence: -1.5,
  distanceFromCenter: -2,
  isNone: 3.4,
};
const DECISION = { name: 'code/code-text', fieldName: 'codeText', priors, weights };

export type CodeCandidate = FieldCandidate<string, keyof typeof priors> & { entity?: Entity };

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
  const value = repairCode(text, offerDigits);
  const isTruncated = /^-?(?:\.\.|…)/.test(paragraph.text.slice(endIndex));
  const features = {
    hasInlineLabel: hasCodeLabel && label?.position === 'inline',
    hasCellLabel: hasCodeLabel && label?.position !== 'inline' && isAlone,
    hasOtherLabel: hasDirectLabel(
      entity,
      'otherCode',
      'orderNumber',
      'trackingNumber',
      'reference',
    ),
    followsInstruction: previous.includes('instruction'),
    precedesPurpose: next.includes('purpose'),
    isBelowMention: isAlone && CODE_MENTION.test(findLineAbove(document, line)?.text ?? ''),
    isByCopyButton:
      isAlone &&
      COPY_BUTTON.test(
        `${document.rows[line.rowIndex].text} ${findLineBelow(document, line)?.text}`,
      ),
    isAlone,
    // In a list of vouchers, those at the edges are cut off.
    distanceFromCenter: Math.abs((line.top * document.input.width) / document.input.height - 0.5),
    hasLettersAndDigits: LETTERS_AND_DIGITS.test(value),
    isUpperCase: !/[a-z]/.test(text) && /[a-z]/.test(document.text),
    endsWithOffer: offerDigits !== '' && value !== offerDigits && value.endsWith(offerDigits),
    isRepeatedInSentence: !hasCodeLabel && document.text.split(text).length > 2,
  };
  const alternatives = value === text ? [] : [text];
  return { value, entity, sourceText: text, isDoubtful: isTruncated, alternatives, features };
}

/** `offer` is the text of the discount, such as "20% off". */
export function rankDiscountCodes(
  document: ScreenDocument,
  offer: string | null,
): Ranking<CodeCandidate> {
  const offerDigits = offer?.replace(/\D/g, '') ?? '';
  const otherValues = [
    ...document.dates,
    ...document.links,
    ...document.amounts.filter(({ isAmbiguous }) => !isAmbiguous),
  ];
  const candidates = collectEntities(document, ({ text }) =>
    findMatches(text, CODE_SHAPE)
      .filter(([word]) => !FUNCTION_WORDS.has(word.toLowerCase()) && !COMMON_WORD.test(word))
      .map(getSpan),
  )
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (entity) =>
        !otherValues.some(
          (other) => isOverlapping(other, entity) && other.text.length > entity.text.length,
        ),
    )
    .map((entity) => createCandidate(document, entity, offerDigits))
    .filter(
      ({ features }) =>
        features.hasInlineLabel ||
        features.followsInstruction ||
        features.isAlone ||
        features.hasLettersAndDigits,
    );
  return rankField(document, DECISION, candidates);
}
