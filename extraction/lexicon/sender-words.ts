import { createLexicon } from '@/extraction/lexicon/lexicon';

/** The name of a business has none of these, but often follows a cue, or stands in "your Fabloom order". */
export const SENDER_WORDS = createLexicon({
  cue: `from, about, visit, sold by, welcome to, shopping at/with, for choosing, valid/only on/at, off at, sender,
    shipper, seller, merchant, retailer, partnership with`,
  possessive: 'your, ihre, votre',
  subject: `order, parcel, package, shipment, delivery, purchase, account, bill, invoice, statement, subscription,
    membership, free trial, trial, return, voucher, coupon, gift/egift card, code, sendung, paket, bestellung`,
  other: `the, and, of, parcels, packages, orders, ordered, ship(s), shipped, shipping, deliver(ed), confirmed,
    track, tracking, arrives, arriving, arrived, arrival, dispatched, transit, way, expected, estimated, carrier,
    courier, status, update(s), detail(s), label, id, number, facility, depot, warehouse, history, picked, departed,
    placed, packed, processing, confirmation, item(s), qty, logo, header, good/great news, hello, dear, thank,
    welcome, congratulations, congrats, codes, coupons, vouchers, promo, offer(s), sale, deal(s), discount,
    cashback, reward(s), scratch, free, save, get, flat, upto, extra, valid, expire(s), expired, use(d), limited,
    expiry, copy, apply, redeem, avail, claim, terms, conditions, active, sponsored, credit, certificate, first,
    new, latest, monthly, annual, current, recent, entire, select(ed), online, website, app, payment, amount,
    balance, total, due, date, reminder, notice, refund, receipt, pay, paid, tax, method, email, alerts, home,
    inbox, unsubscribe, text message, lte, via, standard, ground, economy, priority, final, information, ready, contact,
    recipient, pickup, referral, billing, payments, since, deliveries, awb, waybill, consignment, ref, reference,
    numero, suivi, sendungsnummer, seguimiento,
    january, february, march, april, june, july, august, september, october, november, december`,
});
