import { hasLuhnChecksum } from '@/domain/luhn-checksum';
import { createPhrasePattern, createPhraseSource } from '@/domain/secrets/phrases';
import {
  getTextAround,
  getTextBefore,
  listMatches,
  type ScannedText,
  type TextMatch,
} from '@/domain/secrets/scanned-text';
import type { Secret, Span } from '@/domain/secrets/secret';
import { hasReferenceLabel } from '@/domain/secrets/vocabulary/non-secret-labels';

const NUMBER_PATTERNS = [
  // A whole run of digits, with any grouping. No card starts with a group of 9 to 11 digits.
  /\b(?=\d{4})(?<!\d[ .,-]|[+/=])(?!\d{9,11}[ -])\d(?:[ -]?\d){12,18}(?!\w|[ -]\d)/g,
  // A number with its printed grouping, which may wrap or stand beside an expiry date.
  /\b(?<!\d[.,]|[+/=])\d{13,19}\b/g,
  /\b(?=[2-6])(?<!\d{4}[ -])\d{4}(?:[\s.-]{1,3}\d{4}){3}(?!\w|[ -]\d{4})/g,
  /\b3\d{3}[\s.-]{1,3}\d{6}[\s.-]{1,3}\d{4,5}\b/g,
];
const DIGIT_GROUP = /\b(?<!\d[/.,:])\d{4,6}\b(?![/.,:]\d)/g;
const PRINTED_GROUPING = /^(?:\d{4} \d{4} \d{4} \d{4}|3\d{3} \d{6} \d{4,5})\b/;
/** The first digits and lengths that issuers use. This rejects IMEIs, ISBNs, years and timestamps. */
const ISSUED_NUMBER =
  /^(?:[4-6]\d{12}|3[0689]\d{12}|(?:1\d|3[47])\d{13}|(?:2[2-7]|[3-6]\d|8[12]|97)\d{14}|[3-6]\d{16,18})$/;

const CONTEXT_RADIUS = 80;
const MAX_STACKED_LENGTH = 120;
const SECURITY_CODE_OR_EXPIRY = new RegExp(
  createPhraseSource('cvv, cvc, csc, security code, cryptogramme, *prüfnummer') +
    String.raw`|(?:(?:exp[a-z]*|thru|valid[a-z]*|gultig bis|cad[a-z]*|scad[a-z]*|venc[a-z]*)\b\D{0,20}|\d{4}\s)` +
    String.raw`(?:0[1-9]|1[0-2]) ?/ ?(?:20)?[2-4]\d(?![\d/])`,
);
const PAYMENT_WORDS = `visa, mastercard, amex, american express, maestro, discover, unionpay, debit, credit,
  kreditkarte*, bancaire, crédito, débito`;
const PAYMENT_PHRASE = createPhrasePattern(
  `${PAYMENT_WORDS}, pay, my card, this card, the card, number card`,
);
const CARD_CONTEXT = createPhrasePattern(
  `${PAYMENT_WORDS}, card, cardholder, wallet, karte*, carte, tarjeta, cartão, carta, kaart*, karta, kort*`,
);
const NON_PAYMENT_CONTEXT = createPhrasePattern(`
  loyalty, library, membership, rewards, clubcard, points, transit, backup codes, receipt, barcode, scan,
  meter, admission, admit`);

/** As in "use this for the ticket", where "ticket" does not label the number. */
const PURPOSE_PHRASE = createPhrasePattern(`
  use, try, charge, mine, for the, for my, for our, für die, für das, für den, pour la, pour le,
  para el, para la, para o, para a, per il, per la, per l, voor de, voor het`);
const REFERENCE_WORD = createPhrasePattern('track*, ref, reference, serial, order number, id');
/** A line such as "Permit number", whatever it numbers. */
const OTHER_NUMBER_LABEL =
  /(?:^|\n)(?!(?:the|my|your|long|full|new|account|cc) )(?![a-z ]*card)(?:[a-z]+ ){1,2}(?:number|no|id)[\s:.#]*$|#$/;

function hasPaymentLabel(textBefore: string): boolean {
  const words =
    textBefore
      .trimEnd()
      .split(/[\d\n]/)
      .at(-1) ?? '';
  return PAYMENT_PHRASE.test(words) || (PURPOSE_PHRASE.test(words) && !REFERENCE_WORD.test(words));
}

function isCardNumber(text: string, span: Span, digits: string): boolean {
  if (!ISSUED_NUMBER.test(digits) || !hasLuhnChecksum(digits)) return false;
  const context = getTextAround(text, span, CONTEXT_RADIUS);
  const textBefore = getTextBefore(text, span.start, CONTEXT_RADIUS);
  if (SECURITY_CODE_OR_EXPIRY.test(context) || hasPaymentLabel(textBefore)) return true;
  if (hasReferenceLabel(text, span.start) || OTHER_NUMBER_LABEL.test(textBefore)) return false;
  if (NON_PAYMENT_CONTEXT.test(context) && !PAYMENT_PHRASE.test(context)) return false;
  // One column of four-digit figures in ten passes the Luhn check.
  const isSingleNumber = /^[\d .-]+\n?[\d .-]*$/.test(text.slice(span.start, span.end));
  return isSingleNumber || CARD_CONTEXT.test(context);
}

/** Joins digit groups that other text separates, as on a vertical card. */
function listStackedNumbers(text: string): TextMatch[] {
  const groups = listMatches(text, DIGIT_GROUP);
  return groups.flatMap(({ start }, index) => {
    const values = groups.slice(index, index + 4).map(({ value }) => value);
    const value = PRINTED_GROUPING.exec(values.join(' '))?.[0];
    if (value === undefined) return [];
    const { end } = groups[index + value.split(' ').length - 1];
    const isStacked = end - start <= MAX_STACKED_LENGTH && text.slice(start, end).includes('\n');
    return isStacked ? { value, start, end } : [];
  });
}

/** Finds payment card numbers. Two patterns can report the same number. */
export function findCardNumbers({ text }: ScannedText): Secret[] {
  if (!/\d{4}/.test(text)) return [];
  return NUMBER_PATTERNS.flatMap((pattern) => listMatches(text, pattern))
    .concat(listStackedNumbers(text))
    .filter((match) => isCardNumber(text, match, match.value.replace(/\D/g, '')))
    .map(({ start, end }) => ({ type: 'card', start, end }));
}
