import { createFields } from '@/domain/leaves/leaf-fields';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { createUncertainField, SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor, Signal } from '@/extraction/extractor';
import {
  findLabelledCode,
  findUnlabelledCode,
  suggestCodeCorrection,
} from '@/extraction/extractors/code/discount-code';
import {
  createDiscountTitle,
  DISCOUNT_OFFER,
  findOfferDigits,
} from '@/extraction/extractors/code/discount-offer';
import { findWifiCredentials } from '@/extraction/extractors/code/wifi-credentials';
import { PLACED_ORDER, PURCHASE_BUTTON } from '@/extraction/extractors/shared-signals';
import { createDeadlineField, findLabelledDate } from '@/extraction/layout/labelled-date';
import type { DateField } from '@/extraction/layout/labelled-date';
import type { DateCandidate, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

interface CodeDetails extends Pick<ExtractedDraft, 'title' | 'uncertainFields'> {
  fields: Partial<LeafFields<'code'>>;
}

const DISCOUNT_KEYWORDS = createWordSet(
  'code promocode coupon voucher promo discount off offer checkout gift',
);
const EXPIRY_LABEL = createWordPattern(`
  expir\\w+, exp, valid(?:ity)?, ends?, ending, until, till?, through, thru,
  (?:used?|redeem(?:ed)?|order|book)(?: it)? (?:by|before), last day`);
const OTHER_DATE_LABEL = createWordPattern(
  'starts?, issued, sent, received, purchased, made before',
);
const OFFER_SIGNALS: Signal[] = [
  { pattern: DISCOUNT_OFFER, weight: 18 },
  {
    pattern: createWordPattern(`
      coupons?, vouchers?, promo(?:code)?, discount, offer, redeem, gift card, referral, reward,
      at checkout, (?:use|with|invite|share your) code`),
    weight: 10,
  },
];
/** These count only together with an offer, since sign-in codes also have a label and an expiry. */
const CONTEXT_SIGNALS: Signal[] = [
  {
    pattern: createWordPattern(
      'expir\\w+, valid (?:until|till?|through|thru|to|from), (?:offer|sale) ends, used? by',
    ),
    weight: 18,
  },
  // A code beside a product, an order or a booking is an advertisement.
  { pattern: composePattern`${PURCHASE_BUTTON}|${PLACED_ORDER}|\bis confirmed\b`, weight: -35 },
  {
    pattern: createWordPattern('verification, one-time pass\\w+, otp, (?:log|sign)[ -]?in code'),
    weight: -45,
  },
];
const CODE_WEIGHTS = { labelled: 36, unlabelled: 22 };
const BARCODE_KEYWORDS = createWordSet('qr scan barcode loyalty membership');
/** Shows that the image has a barcode when none was decoded. */
const SCAN_INSTRUCTION = /\b(?:scan|show) (?:this|my) (?:qr|bar)|\bscan this code|^my qr\b/im;
/** Below `SCORES.plausible`, because tickets, parcels and products also carry barcodes. */
const BARCODE_SCORES = { alone: 34, withKeyword: 42 };

function scoreDiscount(document: ScreenDocument): number {
  if (countKeywords(document, DISCOUNT_KEYWORDS) === 0) return 0;
  const offerScore = sumSignalWeights(OFFER_SIGNALS, document.text);
  if (offerScore === 0) return 0;
  const textScore = offerScore + sumSignalWeights(CONTEXT_SIGNALS, document.text);
  if (findLabelledCode(document) !== null) return textScore + CODE_WEIGHTS.labelled;
  return textScore + (findUnlabelledCode(document) === null ? 0 : CODE_WEIGHTS.unlabelled);
}

function scoreBarcode(document: ScreenDocument): number {
  if (document.input.barcodes.length === 0)
    return SCAN_INSTRUCTION.test(document.text) ? BARCODE_SCORES.alone : 0;
  return countKeywords(document, BARCODE_KEYWORDS) > 0
    ? BARCODE_SCORES.withKeyword
    : BARCODE_SCORES.alone;
}

function scoreCode(document: ScreenDocument): number {
  if (findWifiCredentials(document) !== null) return SCORES.certain;
  return Math.max(scoreDiscount(document), scoreBarcode(document));
}

function readWifiCode(document: ScreenDocument): CodeDetails | null {
  const credentials = findWifiCredentials(document);
  if (credentials === null) return null;
  const { networkName, password } = credentials;
  return {
    title: networkName === null ? 'Wi-Fi password' : `${networkName} Wi-Fi`,
    fields: { codeType: 'wifi', codeText: password, networkName },
    uncertainFields: [],
  };
}

function readBarcode(document: ScreenDocument): CodeDetails | null {
  if (scoreBarcode(document) === 0 || scoreDiscount(document) > SCORES.note) return null;
  const [payload = null] = document.input.barcodes;
  const [link] = findLinks(payload ?? '');
  const name = findTitle(document, ({ text }) => !/\b(?:scan|qr)\b/i.test(text));
  return {
    title: name ?? (link === undefined ? 'QR code' : `QR code for ${getHostName(link)}`),
    fields: { codeType: 'qr', codeText: payload },
    uncertainFields: [],
  };
}

function readDiscountCode(document: ScreenDocument): CodeDetails {
  const printedCode = findLabelledCode(document) ?? findUnlabelledCode(document);
  const amount = findOfferDigits(document.text);
  const correction = printedCode && amount ? suggestCodeCorrection(printedCode, amount) : null;
  return {
    title: createDiscountTitle(document, printedCode),
    fields: {
      codeType: 'discount',
      codeText: printedCode ?? document.input.barcodes[0] ?? null,
    },
    uncertainFields:
      printedCode && correction
        ? [createUncertainField('codeText', printedCode, [correction])]
        : [],
  };
}

/** True for "5-7 March" and "Friday only". */
function isOfferPeriod({ paragraph, endIndex, endDate, dateForm }: DateCandidate): boolean {
  return (
    (endDate !== null && isCalendarForm(dateForm)) ||
    /^ only\b/i.test(paragraph.text.slice(endIndex))
  );
}

function findExpiry(document: ScreenDocument): DateField {
  const candidate =
    findLabelledDate(document, {
      label: EXPIRY_LABEL,
      otherLabel: OTHER_DATE_LABEL,
    }) ??
    document.dates.find(isOfferPeriod) ??
    null;
  // "Ends midnight Sunday" lasts through Sunday, as a date alone does.
  const deadline = candidate?.time === '00:00' ? { ...candidate, time: null } : candidate;
  return createDeadlineField(document, 'expiresAt', deadline);
}

function extractCode(document: ScreenDocument): ExtractedDraft[] {
  const { title, fields, uncertainFields } =
    readWifiCode(document) ?? readBarcode(document) ?? readDiscountCode(document);
  const expiry = findExpiry(document);
  return [
    {
      kind: 'code',
      title,
      fields: createFields('code', { ...fields, expiresAt: expiry.value }),
      uncertainFields: [...uncertainFields, ...expiry.uncertainFields],
    },
  ];
}

export const codeExtractor: Extractor = { scoreDocument: scoreCode, extractDrafts: extractCode };
