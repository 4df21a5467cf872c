import { DomUtils, parseDocument } from 'htmlparser2';

import { createMoney, moneySchema, parseAmount, type Money } from '@/domain/money';
import {
  listJsonLdProducts,
  type RawPrice,
  type RawProduct,
} from '@/domain/price-watch/json-ld-offers';

export interface PageProduct {
  /** Empty when the markup does not name it. */
  name: string;
  /** One for each variant. Never empty. */
  prices: Money[];
}

export interface StorePage {
  /** Empty when the page has none. */
  title: string;
  products: PageProduct[];
}

/** "1.299" is left to `parseAmount`, because stores also use the point to group thousands. */
const DECIMAL_NUMBER = /^\d+(?:\.(?:\d{1,2}|\d{4,}))?$/;
const FORMATTED_NUMBER = /\d(?:[\d '’.,]*\d)?/;
/** In order of precedence. */
const OPEN_GRAPH_PREFIXES = ['product:sale_price', 'product:price', 'og:price'];

// Parsing a whole page blocks the JavaScript thread for a second, so patterns locate the elements.
const COMMENT_OR_SCRIPT = /<(?:!--[\s\S]*?(?:-->|$)|script\b([^<>]*)>([\s\S]*?)(?:<\/script>|$))/gi;
const PROPERTY_ATTRIBUTE = /\s(?:itemprop|property|name)\s*=\s*["']?([\w:]{1,40})["'\s/>]/gi;
const TITLE_ELEMENT = /<title\b[^<>]*>([^<]*)/i;
const MAX_ELEMENT_LENGTH = 4000;
/** Enough to tell a page of several products from a page that repeats one price. */
const MAX_VALUE_COUNT = 8;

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

function decodeText(html: string): string {
  return DomUtils.textContent(parseDocument(html.slice(0, MAX_ELEMENT_LENGTH))).trim();
}

function parseProducts(rawProducts: RawProduct[]): PageProduct[] {
  return rawProducts
    .map(({ name, prices }) => ({
      name: typeof name === 'string' ? decodeText(name) : '',
      prices: prices.map(parsePrice).filter((price) => price !== null),
    }))
    .filter(({ prices }) => prices.length > 0);
}

function readJsonLdProducts(html: string): PageProduct[] {
  return [...html.matchAll(COMMENT_OR_SCRIPT)]
    .filter(([, attributes = '']) => attributes.includes('application/ld'))
    .flatMap(([, , script]) => parseProducts(listJsonLdProducts(script)));
}

/** Returns the `content` attribute, else the text, of the element whose tag spans `index`. */
function readElementValue(markup: string, index: number): string | undefined {
  const fragment = markup.slice(markup.lastIndexOf('<', index), index + MAX_ELEMENT_LENGTH);
  const element = parseDocument(fragment).children.find((node) => 'attribs' in node);
  return element && (element.attribs.content ?? DomUtils.textContent(element));
}

/** Returns the first values of an Open Graph or microdata property, in document order. */
type PropertyReader = (propertyName: string) => (string | undefined)[];

function createPropertyReader(markup: string): PropertyReader {
  const matches = [...markup.matchAll(PROPERTY_ATTRIBUTE)];
  return (propertyName) =>
    matches
      .filter(([, name]) => name === propertyName)
      .slice(0, MAX_VALUE_COUNT)
      .map(({ index }) => readElementValue(markup, index));
}

function readOpenGraphProducts(readValues: PropertyReader): PageProduct[] {
  const rawProducts = OPEN_GRAPH_PREFIXES.map((prefix) => {
    const [amount] = readValues(`${prefix}:amount`);
    const [currency] = readValues(`${prefix}:currency`);
    return { name: null, prices: [{ amount, currency }] };
  });
  return parseProducts(rawProducts).slice(0, 1);
}

function readMicrodataProducts(readValues: PropertyReader): PageProduct[] {
  const [currency] = readValues('priceCurrency');
  const amounts = [...new Set(readValues('price'))];
  return parseProducts(amounts.map((amount) => ({ name: null, prices: [{ amount, currency }] })));
}

/** Reads the products from JSON-LD, else Open Graph, else microdata. */
export function parseStorePage(html: string): StorePage {
  const markup = html.replace(COMMENT_OR_SCRIPT, '');
  const readValues = createPropertyReader(markup);
  const productsByFormat = [
    readJsonLdProducts(html),
    readOpenGraphProducts(readValues),
    readMicrodataProducts(readValues),
  ];
  return {
    title: readValues('og:title')[0] ?? decodeText(TITLE_ELEMENT.exec(markup)?.[1] ?? ''),
    products: productsByFormat.find((products) => products.length > 0) ?? [],
  };
}
