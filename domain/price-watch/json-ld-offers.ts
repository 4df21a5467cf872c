import { z } from 'zod';

import { parseJson } from '@/domain/parse-json';

/** A price as a page states it, before validation. */
export interface RawPrice {
  amount: unknown;
  currency: unknown;
}

export interface RawProduct {
  name: unknown;
  prices: RawPrice[];
}

type JsonNode = Record<string, unknown>;

const PRODUCT_TYPE = /\b(?:Product|ProductGroup|IndividualProduct|Book)\b/;
/** These price types give a former or recommended price. */
const REFERENCE_PRICE_TYPE = /ListPrice|StrikethroughPrice|MSRP|SRP/;

/** JSON-LD allows one value or an array for every property. */
function listNodes(value: unknown): JsonNode[] {
  return [value]
    .flat()
    .filter((node): node is JsonNode => typeof node === 'object' && node !== null);
}

/** Follows only the properties that lead to the page's own product, not to related ones. */
function listProducts(value: unknown): JsonNode[] {
  return listNodes(value).flatMap((node) =>
    PRODUCT_TYPE.test(String(node['@type']))
      ? [node]
      : listProducts(node['@graph'] ?? node.mainEntity),
  );
}

function listOfferPrices(offer: JsonNode, parentCurrency?: unknown): RawPrice[] {
  if (REFERENCE_PRICE_TYPE.test(String(offer.priceType))) return [];
  const currency = offer.priceCurrency ?? parentCurrency;
  if (offer.price !== undefined) return [{ amount: offer.price, currency }];
  const children = listNodes(offer.offers ?? offer.priceSpecification);
  if (children.length > 0) return children.flatMap((child) => listOfferPrices(child, currency));
  return [offer.lowPrice, offer.highPrice].map((amount) => ({ amount, currency }));
}

function listProductPrices(product: JsonNode): RawPrice[] {
  return [product, ...listNodes(product.hasVariant)]
    .flatMap(({ offers }) => listNodes(offers))
    .flatMap((offer) => listOfferPrices(offer));
}

/** Returns the products in `script`, or none when it is not valid JSON. */
export function listJsonLdProducts(script: string): RawProduct[] {
  // Stores often leave raw line breaks inside strings, which JSON forbids.
  const value = parseJson(script.replace(/[\n\r\t]/g, ' '), z.unknown());
  return listProducts(value).map((product) => ({
    name: product.name,
    prices: listProductPrices(product),
  }));
}
