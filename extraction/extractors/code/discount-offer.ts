import { composePattern, createWordPattern } from '@/domain/pattern';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countWords } from '@/extraction/layout/word-count';

const AMOUNT = /(?:[$£€₹]|\brs\.? ?)\d[\d,.]{0,7}|\b\d{1,3} ?[%€]/;
const FREE_OFFER = createWordPattern(
  'free (?:shipping|delivery), buy \\w+,? get \\w+ free, half price',
);
const OFFER = composePattern`${AMOUNT}\s(?:off|discount|cashback|credit|voucher|gift card|to spend)\b|\b\d{2,4} off\b|${FREE_OFFER}`;
const SAVING = composePattern`\b(?:save|extra|take) (${AMOUNT})`;
export const DISCOUNT_OFFER = composePattern`${OFFER}|${SAVING}`;

const NON_MERCHANT_TEXT = createWordPattern(`
  off, codes?, coupons?, vouchers?, promo\\w*, offers?, sale, deals?, discount, free, save, valid,
  expir\\w+, your?, now, copy, apply, redeem, terms, today, hi, hello, thanks?, welcome, to, only, rewards?, \\w*\\d\\w*`);
const MAX_MERCHANT_WORD_COUNT = 4;

/** Returns "20" for "Take 20% off". */
export function findOfferDigits(text: string): string | null {
  return AMOUNT.exec(text)?.[0].replace(/\D/g, '') ?? null;
}

function findOffer(text: string): string | null {
  const saving = SAVING.exec(text)?.[1];
  const offer = saving === undefined ? OFFER.exec(text)?.[0] : `${saving} off`;
  return offer === undefined ? null : offer[0].toUpperCase() + offer.slice(1).toLowerCase();
}

/** Returns "20% off from Petal Post", or "20% off code" when no line names the merchant. */
export function createDiscountTitle(document: ScreenDocument, printedCode: string | null): string {
  const isMerchant = ({ text, lines }: Paragraph): boolean =>
    !AMOUNT.test(document.rows[lines[0].rowIndex].text) &&
    text !== printedCode &&
    countWords(text) <= MAX_MERCHANT_WORD_COUNT &&
    !NON_MERCHANT_TEXT.test(text) &&
    !/[!?.,]$/.test(text);
  const merchant = findTitle(document, isMerchant);
  const offer = findOffer(document.text) ?? 'Discount';
  return merchant === null ? `${offer} code` : `${offer} from ${merchant}`;
}
