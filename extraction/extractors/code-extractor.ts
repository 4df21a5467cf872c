import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import { createWordPattern, createWordSet } from '@/domain/pattern';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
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
import {
  createDeadlineField,
  findLabelledDate,
  type DateField,
} from '@/extraction/layout/labelled-date';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';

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
/** Shows that the image has a barcode when none was decoded. */
const SCAN_INSTRUCTION = /\b(?:scan|show) (?:this|my) (?:qr|bar)|\bscan this code|^my qr\b/im;

function computeKindFeatures(document: ScreenDocument): Features {
  const hasKeyword = countKeywords(document, DISCOUNT_KEYWORDS) > 0;
  const hasLabelledCode = hasKeyword && findLabelledCode(document) !== null;
  return {
    hasWifiCredentials: findWifiCredentials(document) !== null,
    hasLabelledCode,
    hasUnlabelledCode: hasKeyword && !hasLabelledCode && findUnlabelledCode(document) !== null,
  };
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
  if (document.input.barcodes.length === 0 && !SCAN_INSTRUCTION.test(document.text)) return null;
  const printedCode = findLabelledCode(document) ?? findUnlabelledCode(document);
  if (printedCode !== null && DISCOUNT_OFFER.test(document.text)) return null;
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
function isOfferPeriod({ paragraph, endIndex, endDate, dateForm }: DateEntity): boolean {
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

export const codeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractCode };
