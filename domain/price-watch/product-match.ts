import type { Leaf } from '@/domain/leaves/leaf';
import type { PageProduct, StorePage } from '@/domain/price-watch/store-page';
import { computeMentionShare, normalizeWords, splitWords } from '@/domain/words';

type LeafText = Pick<Leaf, 'title' | 'rawText'>;

/** Allows one misread or truncated word in four. */
const MIN_WORD_COVERAGE = 0.75;
/** A host, then at most a locale such as "/en-gb" or "/us/en", then at most an index page. */
const HOME_PAGE_URL =
  /^https?:\/\/[^/?#]+(?:\/[a-z]{2}(?:[-_][a-z]{2})?){0,2}(?:\/(?:home|index\.\w+))?\/?$/i;

/** A browser's address bar often shows only the host, so that is what a screenshot gives. */
export function isHomePageUrl(url: string): boolean {
  return HOME_PAGE_URL.test(url);
}

/** Returns the fraction of the words of `phrase` that `text` contains, or 0 if it has no words. */
function computeWordCoverage(phrase: string, text: string): number {
  return computeMentionShare(splitWords(phrase), splitWords(text));
}

/** A screenshot can truncate the name, and the user can replace the title. */
function isSimilarName(name: string, { title, rawText }: LeafText): boolean {
  return (
    computeWordCoverage(title, name) >= MIN_WORD_COVERAGE ||
    computeWordCoverage(name, `${title} ${rawText}`) >= MIN_WORD_COVERAGE
  );
}

/** Names on one page resemble each other, so a similar name alone does not identify a product. */
function matchAmongSeveral({ title, products }: StorePage, leaf: LeafText): PageProduct[] {
  const normalizedTitle = normalizeWords(leaf.title);
  const exactMatches = products.filter(
    ({ name }) => name !== '' && normalizeWords(name) === normalizedTitle,
  );
  if (exactMatches.length > 0) return exactMatches;
  // A product's own page is titled after it, and lists it before the related products.
  const [{ name }] = products;
  const isOwnPage =
    name === ''
      ? computeWordCoverage(leaf.title, title) === 1
      : computeWordCoverage(name, title) === 1 && isSimilarName(name, leaf);
  return isOwnPage ? products.slice(0, 1) : [];
}

/** Returns the entries of `page` that describe the product of `leaf`. */
export function listMatchingProducts(page: StorePage, leaf: LeafText): PageProduct[] {
  const { title, products } = page;
  if (products.length === 0) return [];
  const [{ name }, ...otherProducts] = products;
  const isSingleProduct = otherProducts.every((other) => name !== '' && other.name === name);
  if (!isSingleProduct) return matchAmongSeveral(page, leaf);
  // A store can redirect the link of a discontinued product to another product.
  const productName = name || title;
  return productName === '' || isSimilarName(productName, leaf) ? products : [];
}
