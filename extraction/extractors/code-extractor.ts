import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { rankSenderTitles } from '@/extraction/entities/senders';
import { describeEntity, findParagraphs, matchEntities } from '@/extraction/entities/term-context';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { findWifiCredentials } from '@/extraction/extractors/code/wifi-credentials';
import { createDraft } from '@/extraction/extractors/create-draft';
import { rankExpiryDates } from '@/extraction/extractors/note/deadline';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import * as words from '@/extraction/lexicon/code-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import type { Features, Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/code/code-text.generated.json';

const MAX_CANDIDATE_COUNT = 100;
/** The groups of a gift card or a passcode, or one word. */
const CODE =
  /(?<![\w'@./-])(?:(?:(?=[a-z]{0,3}\d)\w{4} ){2,4}\w{0,3}\d\w{0,3}|\w{4}(?: - \w{4}){2,}|^(?:[a-z] )?\d{3} \d{3}$|[a-z\d][\w-]{2,30}[a-z\d])(?![\w@/%]|['.,]\w)/gi;
/** A code without a digit or a label is on a short line, or in an instruction. */
const CODE_LINE = /^\S+(?: \S+)?$|\b(?:use|enter|apply|quote|checkout)\b/i;
const WORD_WITH_ZERO = /^(?=.*[aeiou])(?!.*[^aeiouy\d]{4})[a-z]+0[a-z]+\d{0,4}$/i;
const AMOUNT = /(?:[$£€₹₱¥]|\brs\.? ?|\b[a-z]{0,2})\d[\do,.]{0,7}(?: ?[%€])?/;
const OFFER = createGlobalPattern(
  composePattern`${AMOUNT} ?${words.OFFER_NOUN}|${words.FREE_OFFER}|\b(?:save|get up ?to|(?:get|take|have)(?= [$£€₹])) ${AMOUNT}|^\d\d%(?=$| 0ff)`,
);
const TERMS_HEADING = /^(?:terms|t&c|how to (?:redeem|use))/i;

const priors = {
  'previous.instruction': 1.5,
  'next.purpose': 2,
  'label.otherCode': -3,
  hasInlineLabel: 4,
  hasCellLabel: 2.5,
  isByCopyButton: 2,
  isAloneOnLine: 1.5,
  isInFirstRow: -1.5,
  hasLettersAndDigits: 3,
  isGiftCardNumber: 3,
  isLongNumber: 2,
  isUpperCase: 1.5,
  isLowerCaseWord: -2,
  isNone: 3,
};
const DECISION = { name: 'code/code-text', fieldName: 'codeText', priors, weights };

/** Reads "W0RDS0" beside "50% off" as "WORD50". A code of random characters is left as it is. */
function repairCode({ words: pageWords }: ScreenDocument, text: string): string {
  const ending = repairDigits(text.slice(-2));
  const isMisread = /^[a-z0]+(?:\d[a-z]|[a-z]\d)$/i.test(text) && pageWords.has(ending);
  // These letters have one shape in both cases.
  const word = /^[A-Z]{2}[A-Z\dcosvwxz-]*$/.test(text) ? text.toUpperCase() : text;
  const code = isMisread ? word.slice(0, -2) + ending : word;
  return WORD_WITH_ZERO.test(code) ? code.replace('0', /[a-z]/.test(code) ? 'o' : 'O') : code;
}

function rankCodes(document: ScreenDocument): Ranking<FieldCandidate<string>> {
  const buttons = findParagraphs(document, words.CODE_WORDS, 'button').map(({ lines }) => lines[0]);
  const isGiftCard = findParagraphs(document, words.CODE_WORDS, 'giftCard').length > 0;
  const entities = matchEntities(document, CODE)
    .filter(({ text, line, label }) => label || /\d/.test(text) || CODE_LINE.test(line.text))
    .filter(
      ({ text }) =>
        ![FUNCTION_WORDS, words.NON_CODE_WORDS].some((set) => set.has(text.toLowerCase())),
    )
    .filter(
      (code) => !document.dates.some((date) => / /.test(date.text) && isOverlapping(date, code)),
    );
  const candidates = entities.slice(0, MAX_CANDIDATE_COUNT).map((entity) => {
    const { text, line, label, paragraph, endIndex } = entity;
    const context = describeEntity(document, entity, words.CODE_WORDS);
    const hasCodeLabel = hasDirectLabel(entity, 'discountCode');
    const value = repairCode(document, text.replaceAll(' - ', '-'));
    const features = {
      ...context,
      hasInlineLabel: hasCodeLabel && label?.position === 'inline',
      hasCellLabel: hasCodeLabel && context.isAloneOnLine,
      isByCopyButton:
        line.text.startsWith(text) &&
        buttons.some(({ rowIndex }) => [0, 1].includes(rowIndex - line.rowIndex)),
      hasLettersAndDigits: /^(?=.*\d)(?=(?:.*[a-z]){2}).{5,}/i.test(value),
      isLongNumber: /[\d -]{6,}$/.test(text),
      isGiftCardNumber: isGiftCard && /^[\d -]{12,}$/.test(text),
      isLowerCaseWord: /^[a-z]+$/.test(text) && document.hasCapitals,
      isUpperCase: /^[^a-z]*[A-Z][^a-z]*$/.test(text) && /[a-z]/.test(document.text),
    };
    const isTruncated = /^-?(?:\.\.|…)/.test(paragraph.text.slice(endIndex));
    const alternatives = value === text ? [] : [text];
    return { value, sourceText: text, isLowConfidence: isTruncated, alternatives, features };
  });
  return rankField(document, DECISION, candidates);
}

/** Returns "20% off from Petal Post" for the most prominent offer above the small print. */
function listOfferTitles(document: ScreenDocument, code?: string | null): string[] {
  const termsTop = document.lines.find(({ text }) => TERMS_HEADING.test(text))?.top ?? Infinity;
  const offers = matchEntities(document, OFFER).filter(({ line }) => line.top < termsTop);
  const offer = offers.find(({ paragraph }) => hasHeadingSize(paragraph)) ?? offers.at(0);
  if (offer === undefined) return [];
  const phrase = offer.text.replace(/%$/, '% off').replace(/\d[\do]+(?!ff)/i, repairDigits);
  const title = phrase[0].toUpperCase() + phrase.slice(1).toLowerCase();
  const createTitle = ({ text }: Entity): string | null =>
    text === code ? null : `${title} from ${text}`;
  return rankSenderTitles(document, `${title} code`, createTitle, offer.line);
}

function computeKindFeatures(document: ScreenDocument): Features {
  const hasHint = [...words.DISCOUNT_HINTS].some((word) => document.words.has(word));
  const code = hasHint ? rankCodes({ ...document, onDecision: undefined }).best?.features : null;
  const hasLabelledCode = code?.hasInlineLabel || code?.hasCellLabel || code?.isGiftCardNumber;
  const hasWifiCredentials = findWifiCredentials(document) !== null;
  return { hasWifiCredentials, hasLabelledCode, hasUnlabelledCode: !!code && !hasLabelledCode };
}

function extractCode(document: ScreenDocument): ExtractedDraft[] {
  const expiresAt = rankExpiryDates(document);
  const wifi = findWifiCredentials(document);
  if (wifi) {
    const title = wifi.networkName.length > 0 ? `${wifi.networkName[0]} Wi-Fi` : 'Wi-Fi password';
    return [createDraft('code', [title], { ...wifi, expiresAt }, { codeType: 'wifi' })];
  }
  const { input, text, amounts } = document;
  const codes = rankCodes(document);
  const offerTitles = listOfferTitles(document, codes.best?.value);
  const titles = [
    ...offerTitles,
    ...rankTitles(document, { words: words.CODE_TITLE_WORDS }),
  ].filter((title) => title !== codes.best?.value && !/scan|qr/i.test(title));
  // A barcode is the code, unless an offer comes with a printed one.
  const isOffer = offerTitles.length + amounts.length > 0 || /\b(?:free|gift)\b/i.test(text);
  const isBarcode =
    input.barcodes.length > 0
      ? !isOffer || !codes.best
      : !isOffer && words.SCAN_INSTRUCTION.test(text);
  const rankings = { codeText: isBarcode ? input.barcodes : codes, expiresAt };
  titles.push(isBarcode ? 'QR code' : 'Discount code');
  return [createDraft('code', titles, rankings, { codeType: isBarcode ? 'qr' : 'discount' })];
}

export const codeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractCode };
