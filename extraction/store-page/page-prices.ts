import { Parser } from 'htmlparser2';

import { createMoney, moneySchema, type Money } from '@/domain/money';
import { parseAmount } from '@/extraction/parsers/money-parser';
import { listJsonLdPrices, type RawPrice } from '@/extraction/store-page/json-ld-offers';

/** "1.299" is left to `parseAmount`, because stores also use the point to group thousands. */
const DECIMAL_NUMBER = /^\d+(?:\.(?:\d{1,2}|\d{4,}))?$/;
const FORMATTED_NUMBER = /\d(?:[\d '’.,]*\d)?/;

interface StructuredData {
  jsonLdScripts: string[];
  /** The first value of each Open Graph and microdata property. Later ones are related products'. */
  properties: Map<string, string>;
}

function readStructuredData(html: string): StructuredData {
  const jsonLdScripts: string[] = [];
  const properties = new Map<string, string>();
  const openElements: { attributes: Partial<Record<string, string>>; textIndex: number }[] = [];
  const textChunks: string[] = [];

  function closeElement(): void {
    const { attributes = {}, textIndex } = openElements.pop() ?? {};
    const getText = (): string => textChunks.slice(textIndex).join('');
    if (attributes.type === 'application/ld+json') jsonLdScripts.push(getText());
    const name = attributes.itemprop ?? attributes.property ?? attributes.name;
    if (name?.includes('price') && !properties.has(name)) {
      properties.set(name, attributes.content ?? getText());
    }
  }

  new Parser({
    onopentag: (_name, attributes) =>
      openElements.push({ attributes, textIndex: textChunks.length }),
    ontext: (text) => textChunks.push(text),
    onclosetag: closeElement,
  }).end(html);
  return { jsonLdScripts, properties };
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

/** Returns the prices of the page's product, from JSON-LD, else Open Graph, else microdata. */
export function readPagePrices(html: string): Money[] {
  const { jsonLdScripts, properties } = readStructuredData(html);
  const readProperties = (amountName: string, currencyName: string): RawPrice[] => [
    { amount: properties.get(amountName), currency: properties.get(currencyName) },
  ];
  const sources = [
    listJsonLdPrices(jsonLdScripts),
    readProperties('product:sale_price:amount', 'product:sale_price:currency'),
    readProperties('product:price:amount', 'product:price:currency'),
    readProperties('og:price:amount', 'og:price:currency'),
    readProperties('price', 'priceCurrency'),
  ];
  const priceLists = sources.map((source) =>
    source.map(parsePrice).filter((price) => price !== null),
  );
  return priceLists.find((prices) => prices.length > 0) ?? [];
}
