import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

/** A business is often named after one of these. */
export const WORD_BEFORE_SENDER = createPhrasePattern(`
  from, about, visit, sold by, welcome to, shopping at/with, for choosing, valid/only on/at, off at, sender,
  shipper, seller, merchant, retailer`);

/** "Your Fabloom order" */
export const WORD_AFTER_SENDER = createPhrasePattern(`
  order, parcel, package, shipment, delivery, purchase, account, bill, invoice, statement, subscription,
  membership, free trial, trial, return, voucher, coupon, gift/egift card, code`);

/** The name of a business has none of these. */
export const NON_SENDER_WORDS = createLexicon({
  nonName: `parcel(s), package(s), order(s), ordered, ship(s), shipped, shipping, shipment, deliver(y), delivered,
    track, tracking, arriving, arrived, arrival, dispatched, transit, way, expected, estimated, carrier, courier,
    status, update(s), detail(s), label, id, number, facility, depot, warehouse, history, picked, departed,
    placed, packed, processing, confirmation, item(s), qty, logo, header, good/great news, hello, dear, thank,
    welcome, congratulations, congrats, hurray, woohoo, yay, code(s), coupon(s), voucher(s), promo, offer(s),
    sale, deal(s), discount, cashback, reward(s), scratch, free, save, get, flat, upto, extra, valid, expire(s),
    expired, used, limited,
    expiry, copy, apply, redeem, avail, claim, terms, conditions, active, sponsored, gift/egift card, credit, certificate, first,
    new, latest, monthly, annual, current, recent, entire, select(ed), online, website, app, bill, invoice,
    statement, payment, amount, balance, total, due, date, account(s), subscription(s), trial, reminder,
    notice, refund, return, receipt, pay, paid, tax, method, email, alerts, purchase, anywhere, home, us,
    inbox, unsubscribe, text message, yesterday, lte, # g,
    january, february, march, april, june, july, august, september, october, november, december, final`,
});
