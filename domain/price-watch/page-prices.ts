import { DomUtils, parseDocument } from 'htmlparser2';

import { createMoney, moneySchema, parseAmount, type Money } from '@/domain/money';
import { listJsonLdPrices, type RawPrice } from '@/domain/price-watch/json-ld-offers';

/** "1.299" is left to `parseAmount`, because stores also use the point to group thousands. */
const DECIMAL_NUMBER = /^\d+(?:\.(?:\d{1,2}|\d{4,}))?$/;
const FORMATTED_NUMBER = /\d(?:[\d '’.,]*\d)?/;
/** In order of precedence. */
const PRICE_PROPERTIES: [amountName: string, currencyName: string][] = [
  ['product:sale_price:amount', 'product:sale_price:currency'],
  ['product:price:amount', 'product:price:currency'],
  ['og:price:amount', 'og:price:currency'],
  ['price', 'priceCurrency'],
];

// Parsing a whole page blocks the JavaScript thread for a second, so patterns locate the elements.
const COMMENT_OR_SCRIPT = /<(?:!--[\s\S]*?(?:-->|$)|script\b([^<>]*)>([\s\S]*?)(?:<\/script>|$))/gi;
const PRICE_ATTRIBUTE = /\s(?:itemprop|property|name)\s*=\s*["']?([\w:]*price[\w:]*)["'\s/>]/gi;
const MAX_ELEMENT_LENGTH = 4000;

function parsePrice({ amount, currency }: RawPrice): Money | null {
  const currencyCode = String(currency).trim().toUpperCase();
  const [text = ''] = FORMATTED_NUMBER.exec(String(amount).replace(/\s/g, ' ')) ?? [];
  const isDecimal = typeof amount === 'number' || DECIMAL_NUMBER.test(text);
  const price = isDecimal
    ? createMoney(Number(text), currencyCode)
    : parseAmount(text, currencyCode);
  // Stores give a price of 0 for a product that is not for sale.
  return moneySchema.safeParse(price).success && price?.minorUnits !== 0 ? price : null;
}

function parsePrices(rawPrices: RawPrice[]): Money[] {
  return rawPrices.map(parsePrice).filter((price) => price !== null);
}

function readJsonLdPrices(html: string): Money[] {
  for (const [, attributes = '', script] of html.matchAll(COMMENT_OR_SCRIPT)) {
    const prices = attributes.includes('application/ld')
      ? parsePrices(listJsonLdPrices(script))
      : [];
    if (prices.length > 0) return prices;
  }
  return [];
}

/** Returns the `content` attribute, else the text, of the element whose tag spans `index`. */
function readElementValue(markup: string, index: number): string | undefined {
  const fragment = markup.slice(markup.lastIndexOf('<', index), index + MAX_ELEMENT_LENGTH);
  const element = parseDocument(fragment).children.find((node) => 'attribs' in node);
  return element && (element.attribs.content ?? DomUtils.textContent(element));
}

/** Reads the first value of each Open Graph or microdata property. Later ones are other products'. */
function readPropertyPrices(html: string): Money[] {
  const markup = html.replace(COMMENT_OR_SCRIPT, '');
  const matches = [...markup.matchAll(PRICE_ATTRIBUTE)];

  function readProperty(propertyName: string): string | undefined {
    const match = matches.find(([, name]) => name === propertyName);
    return match && readElementValue(markup, match.index);
  }

  return parsePrices(
    PRICE_PROPERTIES.map(([amountName, currencyName]) => ({
      amount: readProperty(amountName),
      currency: readProperty(currencyName),
    })),
  );
}

/** Returns the prices of the page's product, from JSON-LD, else Open Graph, else microdata. */
export function readPagePrices(html: string): Money[] {
  const jsonLdPrices = readJsonLdPrices(html);
  return jsonLdPrices.length > 0 ? jsonLdPrices : readPropertyPrices(html).slice(0, 1);
}
