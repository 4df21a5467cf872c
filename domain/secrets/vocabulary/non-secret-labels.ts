import { createPhraseSource } from '@/domain/secrets/phrases';
import { getTextBefore } from '@/domain/secrets/scanned-text';

/** Phrases that contain a secret's label and mean something else. */
export const NON_SECRET_PHRASES = `
  dropped pin, dropped a pin, drop a pin, map pin, location pin, rolling pin, safety pin, enamel pin,
  lapel pin, hair pin, bobby pin, bowling pin, hitch pin, pin badge, pin header,
  pin connector, pin verified, verified by pin, pin ok, pin entered, chip and pin, chip pin, no pin, pin debit,
  game pin, quiz pin, pin to top, pin to board, pin to profile, pin to home, pin to start, pin to taskbar,
  boarding pass, day pass, season pass, ski pass, lift pass, bus pass, rail pass, travel pass, parking pass,
  guest pass, game pass, annual pass, monthly pass, weekend pass, festival pass, your pass,
  promo code, promotion code, promotional code, discount code, coupon code, voucher code, offer code,
  gift code, referral code, invite code, presale code, zip code, post code, postal code, area code,
  country code, dialling code, error code, fault code, status code, exit code, tax code, product code,
  item code, style code, colour code, color code, course code, class code, store code, branch code,
  bank code, sort code, swift code, location code, stop code, booking code, reservation code,
  reference code, order code, tracking code, ticket code, pickup code, collection code, auth code,
  approval code, authorisation code, authorization code, response code, qr code, bar code, dress code,
  source code, code promo, code postal, código postal, código promocional, código de descuento,
  código de reserva, codice sconto, codice postale, codice prenotazione, kod pocztowy, kod rabatowy,
  kod odbioru, public key, publishable key`;

const REFERENCE_NOUN = createPhraseSource(`
  tracking, order, ticket, eticket, consignment, shipment, parcel, package, waybill, awb, receipt, invoice,
  transaction, reference, ref, confirmation, booking, reservation, application, case, claim, policy,
  serial, s/n, sn, imei, meid, iccid, eid, isbn, ean, upc, gtin, sku, barcode, item, part, model, product,
  device, meter, customer, member, membership, loyalty, rewards, frequent flyer, voucher, flight, room,
  loyalty card, library card, membership card, rewards card, clubcard, gift card, transit card,
  sendung*, bestell*, auftrag*, rechnung*, serien*, kunden*, referenz*, suivi, commande, colis, facture,
  série, pedido, seguimiento, envío, factura, referencia, encomenda, rastreio, ordine, spedizione,
  bestel*, zending*, zamówieni*, przesyłki, ordernummer, kolli*`);
const NUMBER_NOUN = createPhraseSource('number, no, nr, num, id, ref, reference, code, nummer, n');
const PHONE_OR_SUFFIX = createPhraseSource(`
  call, call us, call us on, call us at, tel, telephone, phone, phone number, helpline, fax, ending, ending in,
  ending with, ends in, ends with`);

const REFERENCE_LABEL = new RegExp(
  [
    String.raw`${REFERENCE_NOUN}(?: ?\d| \([^)]{1,12}\)| is)?[\s:#.]*$`,
    // The rest of a header row can stand between the label and the value below it.
    String.raw`${REFERENCE_NOUN}[\s-]*(?:#|${NUMBER_NOUN})[^\d\n]*\n?#?$`,
    String.raw`${PHONE_OR_SUFFIX}[\s:.]*$`,
  ].join('|'),
);
const MAX_LABEL_LENGTH = 50;

/** True when the number at `offset` is labelled as an order, tracking, serial or similar number. */
export function hasReferenceLabel(text: string, offset: number): boolean {
  return REFERENCE_LABEL.test(getTextBefore(text, offset, MAX_LABEL_LENGTH));
}
