import { Parser } from 'htmlparser2';

import { createMoney, moneySchema, type Money } from '@/domain/money';
import { parseAmount } from '@/extraction/parsers/money-parser';
import { listJsonLdPrices, type RawPrice } from '@/extraction/store-page/json-ld-offers';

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

interface StructuredData {
  jsonLdPrices: Money[];
  /** The first value of each Open Graph and microdata property. Later ones are related products'. */
  properties: Map<string, string>;
}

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

function readStructuredData(html: string): StructuredData {
  const jsonLdPrices: Money[] = [];
  const properties = new Map<string, string>();
  const openElements: { attributes: Partial<Record<string, string>>; textIndex: number }[] = [];
  const textChunks: string[] = [];

  function closeElement(): void {
    const { attributes = {}, textIndex } = openElements.pop() ?? {};
    const getText = (): string => textChunks.slice(textIndex).join('');
    if (attributes.type === 'application/ld+json' && jsonLdPrices.length === 0) {
      jsonLdPrices.push(...parsePrices(listJsonLdPrices(getText())));
      // JSON-LD outranks the other sources, so the rest of the page need not be parsed.
      if (jsonLdPrices.length > 0) parser.pause();
    }
    const name = attributes.itemprop ?? attributes.property ?? attributes.name;
    if (name?.includes('price') && !properties.has(name)) {
      properties.set(name, attributes.content ?? getText());
    }
  }

  const parser = new Parser({
    onopentag: (_name, attributes) =>
      openElements.push({ attributes, textIndex: textChunks.length }),
    ontext: (text) => textChunks.push(text),
    onclosetag: closeElement,
  });
  parser.end(html);
  return { jsonLdPrices, properties };
}

/** Returns the prices of the page's product, from JSON-LD, else Open Graph, else microdata. */
export function readPagePrices(html: string): Money[] {
  const { jsonLdPrices, properties } = readStructuredData(html);
  if (jsonLdPrices.length > 0) return jsonLdPrices;
  const rawPrices = PRICE_PROPERTIES.map(([amountName, currencyName]) => ({
    amount: properties.get(amountName),
    currency: properties.get(currencyName),
  }));
  return parsePrices(rawPrices).slice(0, 1);
}
