import { createWordSet } from '@/domain/pattern';
import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const CODE_WORDS = createLexicon({
  instruction: 'use, using, enter, apply, quote, type, mention, with',
  purpose: `at/during checkout, at the checkout/till, to get/save/redeem/claim, and get/save, for #, applied`,
  button: 'copy, copied, apply, kopieren, copier, copiar',
  giftCard: 'gift card/certificate, egift, voucher, evoucher',
});
export const SCAN_INSTRUCTION = createPhrasePattern('this/my qr/barcode, scan this code');

/** Words that follow "code" in a sentence, or label a button beside it. */
export const NON_CODE_WORDS = createWordSet(`
  above applied applies apply available below cannot card checkout claim code codes copied copy coupon coupons
  details discount enter expire expired expires expiry gets gives inside into must needed number offer offers once
  online promo redeem required reveal save sent share shop terms used valid value voucher wallet within works worth`);

/** A screen with a discount code has one of these. */
export const DISCOUNT_HINTS = createWordSet(`
  code promocode coupon voucher promo discount off offer checkout gift giftcard egift evoucher credit redeem avail`);

export const OFFER_NOUN = createPhrasePattern(`
  off, discount, cashback, cash back, back, bonus, credit, voucher, gift/egift card, to spend, rabatt, korting,
  de reduction/descuento/desconto, di sconto`);
export const FREE_OFFER = createPhrasePattern(`
  free shipping/delivery, buy #/one/two get #/one free, buy #/one/two get #/one, half price, 2 for 1, 3 for 2`);

export const CODE_TITLE_WORDS = createLexicon({
  name: 'card, membership, club, pass, gym, free, get, gift, sale, won',
  nonName:
    'barcode, member since, valid, expires, code, number, card number, my/your rewards/vouchers/coupons',
  caption: 'scan, member, code',
});

/** A Wi-Fi form shows these where a card has its values. */
export const WIFI_FORM_WORDS = createLexicon({
  form: `password, network, name, wi fi, security, show, hide, copy, share, cancel, connect(ed), join, required,
    enter, incorrect, forgot, printed, written, advanced, settings, auto join, details, access`,
});
