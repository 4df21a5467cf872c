import { getMajorUnits } from '@/domain/money';
import { isHomePageUrl, listMatchingProducts } from '@/domain/price-watch/product-match';
import { parseStorePage } from '@/domain/price-watch/store-page';

const RAW_TEXT = 'Fern Shop\nRidge Leather Boots\n$240';
const MICRODATA_HTML =
  '<meta itemprop="priceCurrency" content="USD"><b itemprop="price">200</b><b itemprop="price">12</b>';

function buildJsonLd(pricesByName: Record<string, number>): string {
  return Object.entries(pricesByName)
    .map(([name, price]) => ({ '@type': 'Product', name, offers: { price, priceCurrency: 'USD' } }))
    .map((product) => `<script type="application/ld+json">${JSON.stringify(product)}</script>`)
    .join('');
}

function listMatchingAmounts(html: string, title = 'Ridge Leather Boots'): number[] {
  const products = listMatchingProducts(parseStorePage(html), { title, rawText: RAW_TEXT });
  return products.flatMap(({ prices }) => prices.map(getMajorUnits));
}

describe('listMatchingProducts', () => {
  it.each([
    ['a longer name', buildJsonLd({ 'Fern Ridge Leather Boots for Men, Dark Brown, Wide': 200 })],
    [
      'its entry in a listing',
      buildJsonLd({ 'Ridge Leather Boots Wax': 12, 'RIDGE leather&nbsp;boots': 200 }),
    ],
    [
      'the product that the page is titled after',
      `<title>Ridge Boots | Fern Shop</title>${buildJsonLd({ 'Ridge Boots': 200, Socks: 12 })}`,
    ],
    [
      'the first microdata price of its own page',
      `<title>Ridge Leather Boots | Fern</title>${MICRODATA_HTML}`,
    ],
  ])('accepts %s', (_description, html) => {
    expect(listMatchingAmounts(html)).toEqual([200]);
  });

  it('matches a renamed leaf by its recognised text', () => {
    expect(listMatchingAmounts(buildJsonLd({ 'Ridge Leather Boots': 200 }), 'Gift')).toEqual([200]);
  });

  it.each([
    ['one product of the same range', buildJsonLd({ 'Ridge Leather Belt': 12 })],
    ['one featured product', buildJsonLd({ 'Wool Socks': 12 })],
    [
      'a listing of similar names',
      buildJsonLd({ 'Ridge Leather Belt': 12, 'Ridge Suede Boots': 90 }),
    ],
    ['a microdata listing', `<title>Leather Boots | Fern Shop</title>${MICRODATA_HTML}`],
    [
      'the Open Graph price of another product',
      `<meta property="og:title" content="Wool Socks"><meta property="og:price:amount" content="12">
       <meta property="og:price:currency" content="USD">`,
    ],
  ])('rejects %s', (_description, html) => {
    expect(listMatchingAmounts(html)).toEqual([]);
  });
});

describe('isHomePageUrl', () => {
  it.each([
    ['https://shop.example', true],
    ['https://shop.example/', true],
    ['https://shop.example/en-GB/', true],
    ['https://shop.example/us/en/index.html', true],
    ['https://shop.example/boots', false],
    ['https://shop.example/dp/B01', false],
    ['https://shop.example/index.php?product_id=7', false],
  ])('classifies %s as %s', (url, expected) => {
    expect(isHomePageUrl(url)).toBe(expected);
  });
});
