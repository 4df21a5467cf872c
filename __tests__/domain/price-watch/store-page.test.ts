import type { Money } from '@/domain/money';
import { parseStorePage } from '@/domain/price-watch/store-page';

const OPEN_GRAPH_HTML =
  '<meta property="og:price:amount" content="80.00"><meta property="og:price:currency" content="USD">';

function buildScript(value: unknown): string {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

function buildProduct(offer: object): object {
  return { '@type': 'Product', offers: { priceCurrency: 'USD', ...offer } };
}

function readFirstPrices(html: string): Money[] {
  return parseStorePage(html).products.at(0)?.prices ?? [];
}

describe('parseStorePage', () => {
  it.each([
    ['a JSON-LD offer', buildScript(buildProduct({ price: 80 }))],
    [
      'a JSON-LD graph',
      buildScript({ '@graph': [{ '@type': 'WebSite' }, buildProduct({ price: '80.00' })] }),
    ],
    [
      'a variant',
      buildScript({ '@type': 'ProductGroup', hasVariant: [buildProduct({ price: 80 })] }),
    ],
    [
      'the price beside a list price',
      buildScript(
        buildProduct({
          priceSpecification: [
            { price: 99, priceType: 'https://schema.org/ListPrice' },
            { price: 80 },
          ],
        }),
      ),
    ],
    ['Open Graph', OPEN_GRAPH_HTML],
    [
      'Open Graph after invalid JSON-LD',
      `<script type="application/ld+json">{</script>${OPEN_GRAPH_HTML}`,
    ],
    [
      'microdata text before that of a related product',
      '<meta itemprop="priceCurrency" content="usd"><p itemprop="price">&#36;<b>80</b>.00</p><p itemprop="price">$5</p>',
    ],
  ])('reads %s', (_description, html) => {
    expect(readFirstPrices(html)).toEqual([{ minorUnits: 8000, currency: 'USD' }]);
  });

  it.each(['1299', '1,299.00', '1.299,00', '1.299', '1\u00a0299,00 €', '1299.0000'])(
    'reads the amount "%s"',
    (price) => {
      const html = buildScript(buildProduct({ price, priceCurrency: 'EUR' }));

      expect(readFirstPrices(html)).toEqual([{ minorUnits: 129900, currency: 'EUR' }]);
    },
  );

  // A pattern with quadratic backtracking would not finish on these.
  it.each([
    ['an attribute that repeats "price"', `<p name="${'price'.repeat(200_000)}!">`],
    ['spaces after an attribute name', `<p name${' '.repeat(1_000_000)}>`],
    ['unclosed script tags', '<script '.repeat(100_000)],
    ['unclosed title tags', '<title '.repeat(100_000)],
  ])('reads a price after a megabyte of %s', (_description, markup) => {
    expect(readFirstPrices(markup + OPEN_GRAPH_HTML)).toEqual([
      { minorUnits: 8000, currency: 'USD' },
    ]);
  });

  it('prefers JSON-LD to Open Graph', () => {
    const html = OPEN_GRAPH_HTML + buildScript(buildProduct({ price: 70 }));

    expect(readFirstPrices(html)).toEqual([{ minorUnits: 7000, currency: 'USD' }]);
  });

  it.each([
    ['an amount in plain text', '<p>Free delivery over $50</p>'],
    [
      'markup in a comment',
      `<!-- ${OPEN_GRAPH_HTML}${buildScript(buildProduct({ price: 5 }))} -->`,
    ],
    ['markup in a script', `<script type="text/template">${OPEN_GRAPH_HTML}</script>`],
    ['a price of 0', buildScript(buildProduct({ price: 0 }))],
    ['a price without a currency', '<span itemprop="price">80</span>'],
    [
      'a list of other products',
      buildScript({ '@type': 'ItemList', itemListElement: [buildProduct({ price: 5 })] }),
    ],
    ['a truncated script', buildScript(buildProduct({ price: 800 })).slice(0, -12)],
  ])('ignores %s', (_description, html) => {
    expect(readFirstPrices(html)).toEqual([]);
  });
});
