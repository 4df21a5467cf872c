import { parseAmount, type Money } from '@/domain/money';
import { composePattern, createWordPattern } from '@/domain/pattern';
import { RECOMMENDATION_HEADING } from '@/extraction/extractors/shared-signals';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';
import { findMoneyMatches, normalizePriceTag } from '@/extraction/parsers/money-parser';

/**
 * `doubtful` is a number that may not be money, `former` a price before a reduction, `rate` an instalment,
 * a unit price or a price before tax, and `unrelated` a saving, a delivery cost, a threshold or an extra.
 */
export type PriceRole = 'current' | 'doubtful' | 'former' | 'rate' | 'unrelated';

export interface PriceCandidate {
  money: Money;
  role: PriceRole;
  /** True after a label such as "Now" or "Sale price". */
  isLabelledCurrent: boolean;
  line: TextLine;
}

const CURRENT_LABEL = createWordPattern(`
  now, now only, (?:sale|discount|our|your|deal|offer|special|current|final|selling) price, buy it now,
  (?:down|reduced|dropped) to`);
const FORMER_LABEL = createWordPattern(`
  was, r\\.?r\\.?p, m\\.?r\\.?p, msrp, list, reg, regular(?:ly)?, orig, original(?:ly)?, typical,
  compared? (?:at|to), comp\\.? value, previous(?:ly)?, usual(?:ly)?, normal(?:ly)?, retail,
  (?:down|reduced) from, instead of, don't pay, before, old, worth`);
const UNRELATED_LABEL = createWordPattern(`
  save, savings?, saved, discount, coupon, voucher, cashback, credit, gift card, rebate, earn, get, extra,
  shipping, delivery, postage, p&p, fees?, (?<!cl\\.? )tax, deposit, over, above, under, spend, orders, order of,
  up ?to, plan, warranty, protection, insurance, installation, assembly, trade-in, used`);
const RATE_LABEL = createWordPattern(
  '(?:payments|instal?lments) of, emi, as low as, \\d{1,2} ?x, pay in \\d',
);
const UNRELATED_SUFFIX = createWordPattern(`
  off, discount, coupon, voucher, cash ?back, back, credit, gift card, savings?, shipping, delivery,
  postage, p&p, deposit, or more, minimum`);
const RATE_UNIT = createWordPattern(`
  mo, mth, month, wk, week, fortnight, yr, year, (?:100 ?)?(?:g|ml), kg, l, litre, lb, (?:fl )?oz,
  ounce, count, ct, sheet, wash`);
const LABEL_FILLER =
  /(?: (?:price|cost|charge|of|from|at|starts|starting|is|an|only)){0,3}[\s.:(]{0,3}$/;
const UNRELATED_AFTER = composePattern`^(?: ${UNRELATED_SUFFIX}(?! (?:incl|free|calc))|\+ orders)`;

const ROLE_RULES: { role: PriceRole; before: RegExp; after: RegExp }[] = [
  {
    role: 'unrelated',
    before: composePattern`${UNRELATED_LABEL}${LABEL_FILLER}|^[-+] ?$`,
    after: UNRELATED_AFTER,
  },
  {
    role: 'rate',
    before: composePattern`${RATE_LABEL}${LABEL_FILLER}`,
    after: composePattern`^ ?(?:(?:/ ?|per |an? )${RATE_UNIT}|monthly|p/?m\b|x ?\d|\(?ex\w*\.? (?:vat|gst))`,
  },
  {
    role: 'former',
    before: composePattern`${FORMER_LABEL}${LABEL_FILLER}`,
    after: /^ (?:rrp|msrp|value)\)?$/i,
  },
];
const CURRENT_LABEL_BEFORE = composePattern`${CURRENT_LABEL}${LABEL_FILLER}`;
/** Recognition drops a currency symbol, or reads it as another sign. */
const UNMARKED_PRICES = [
  /^price:? ?[^\w\s]?(\d[\d.,]{0,11})$/i,
  /^[^\w\s+-]?(\d[\d,]{0,8}[.,]\d{2})$/,
  /^(\d{1,2}(?:,\d{2,3}){1,2})$/,
];
/** Latin-script recognisers lack "₹" and return a similar glyph. */
const MISREAD_RUPEE_SIGN = /(?<=^| )[x%?¥=](?=\d[\d,]{2})/gi;

const MAX_CONTEXT_LENGTH = 40;
const MAX_LABEL_LINE_LENGTH = 16;

/** Returns the label of a price that starts its line: the cell to its left, or a short line above. */
function findDetachedLabel(document: ScreenDocument, line: TextLine): string {
  const labelLine = findLineBefore(document, line) ?? findLineAbove(document, line);
  const text = labelLine?.text.slice(-MAX_CONTEXT_LENGTH) ?? '';
  const isUnfinished = /\b(?:of|over|above|from|to)$/i.test(text);
  // "Save" alone is a button, and "Free delivery" labels no amount.
  const isLabel = text.length <= MAX_LABEL_LINE_LENGTH && !/^(?:save|used)$|free/i.test(text);
  return isUnfinished || isLabel ? `${text} ` : '';
}

function findUnmarkedPrice(line: TextLine, locale: string): PriceCandidate[] {
  const match = UNMARKED_PRICES.map((pattern) => pattern.exec(line.text)).find(Boolean);
  const money = match && parseAmount(match[1], getLocaleCurrency(locale));
  return money ? [{ money, role: 'doubtful', isLabelledCurrent: false, line }] : [];
}

function findLinePrices(document: ScreenDocument, line: TextLine): PriceCandidate[] {
  const isIndian = getLocaleRegion(document.input.locale) === 'IN';
  const text = normalizePriceTag(isIndian ? line.text.replace(MISREAD_RUPEE_SIGN, '₹') : line.text);
  const matches = findMoneyMatches(text, document.input.locale);
  if (matches.length === 0) return findUnmarkedPrice(line, document.input.locale);
  return matches.map(({ money, index: startIndex, endIndex, isAmbiguous }) => {
    const textBefore =
      text.substring(startIndex - MAX_CONTEXT_LENGTH, startIndex) ||
      findDetachedLabel(document, line);
    const textAfter = text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
    if (CURRENT_LABEL_BEFORE.test(textBefore) && !UNRELATED_AFTER.test(textAfter)) {
      return { money, role: 'current', isLabelledCurrent: true, line };
    }
    const rule = ROLE_RULES.find(
      ({ before, after }) => before.test(textBefore) || after.test(textAfter),
    );
    const role = rule?.role ?? (isAmbiguous ? 'doubtful' : 'current');
    return { money, role, isLabelledCurrent: false, line };
  });
}

/** Returns the amounts in reading order, without those of recommended products. */
export function findPriceCandidates(document: ScreenDocument): PriceCandidate[] {
  const candidates = document.lines
    .filter(({ text }) => /\d/.test(text))
    .flatMap((line) => findLinePrices(document, line))
    .filter(({ money }) => money.minorUnits > 0);
  const firstPrice = candidates.find(({ role }) => role === 'current');
  if (firstPrice === undefined) return candidates;
  const heading = document.lines
    .slice(firstPrice.line.index + 1)
    .find(({ text }) => RECOMMENDATION_HEADING.test(text));
  return candidates.filter(({ line }) => line.index < (heading?.index ?? Infinity));
}
