import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

/** The words directly around a discount code. */
export const CODE_CONTEXT_WORDS = createLexicon({
  instruction: 'use, using, enter, apply, quote, type, mention, with',
  purpose:
    'at/during checkout, at the checkout/till, to get/save/redeem/claim, and get/save, for #',
});

export const COPY_BUTTON = createPhrasePattern('copy, copied, apply, kopieren, copier, copiar');

export const GIFT_CARD = createPhrasePattern(
  'gift card/certificate, giftcard, egift, voucher, evoucher',
);

/** Words that follow "code" in a sentence, or label a button beside it. */
export const NON_CODE_WORD = createPhrasePattern(`
  above, and, applied, applies, apply, available, below, cannot, card, checkout, claim, code(s), copied, copy,
  coupon(s), detail(s), discount, enter, expire(d), expires, expiry, get(s), gives, inside, into, must, needed,
  number, offer(s), once, online, promo, redeem, required, reveal, save, sent, share, shop, terms, the, use(d),
  valid, value, voucher(s), wallet, within, works, worth`);

/** Evidence that the image has a barcode, when none was decoded. */
export const SCAN_INSTRUCTION = createPhrasePattern(
  'scan/show this/my qr/barcode, scan this code, my qr',
);

export const OFFER_NOUN = createPhrasePattern(`
  off, discount, cashback, cash back, back, bonus, credit, voucher, gift/egift card, to spend, rabatt, korting,
  de reduction/descuento/desconto, di sconto`);
export const OFFER_VERB = createPhrasePattern(
  'save, extra, take, have, enjoy, flat, get, won, up to, upto',
);
export const FREE_OFFER = createPhrasePattern(
  'free shipping/delivery, buy #/one/two get #/one free, buy #/one/two get #/one, half price, 2 for 1, 3 for 2',
);

export const BARCODE_WORDS = createLexicon({
  name: 'card, membership, club, rewards, pass, gym',
  nonName: 'scan, qr, barcode, member since, valid, expires',
  caption: 'scan, member',
});

/** A Wi-Fi form shows these where a card has its values. */
export const WIFI_FORM_WORD = createPhrasePattern(`
  password, network, name, wifi, wi fi, security, show, hide, copy, share, cancel, connect(ed), join, required,
  enter, incorrect, forgot, printed, written, advanced, settings, auto join, details, access`);

/** A screen with a discount code has one of these. */
export const DISCOUNT_HINTS =
  'code promocode coupon voucher promo discount off offer checkout gift giftcard egift evoucher credit redeem avail'.split(
    ' ',
  );
