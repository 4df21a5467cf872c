import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';

const MENU_SECTION = createWordPattern(`
  menu, starters?, appeti[sz]ers, (?:small|large) plates, mains?(?: courses?)?, entr[eé]es, sides,
  desserts?, puddings, drinks, beverages, cocktails, wines?, antipasti, primi, secondi, dolci, pasta,
  pizzas?, salads, soups, sandwiches, burgers, tacos, curries, breads, noodles, snacks, specials,
  breakfast, brunch`);
export const MENU_HEADING = composePattern`^(?:[a-z]+ (?:& |and )?)?${MENU_SECTION}$`;
const MENU_TITLE = /^[\w '&-]{1,40} menu$/i;
const DISH_KEYWORDS = createWordSet(`
  burger pizza salad soup sandwich fries chips taco tacos burrito curry masala paneer dosa biryani naan
  ramen noodles dumplings sushi chicken beef pork lamb fish prawns steak grilled fried roasted espresso
  latte cappuccino americano croissant cheesecake`);
/** Food diaries, baskets and receipts also list dishes beside numbers. */
const NON_MENU_KEYWORDS = createWordSet('calories total subtotal checkout expenses spent balance');
const TRAILING_PRICE = /(?:[a-z)][ .]{1,12}|[$£€₹] ?)\d{1,4}(?:[.,]\d{1,2})?(?: ?€|\/-)?$/i;
const PRICE_SEARCH_LENGTH = 24;
const MIN_DISH_KEYWORD_COUNT = 3;
const MIN_ITEM_COUNT = 3;

export function isMenu(document: ScreenDocument): boolean {
  const isAboutFood =
    countKeywords(document, DISH_KEYWORDS) >= MIN_DISH_KEYWORD_COUNT ||
    document.lines.some(({ text }) => MENU_HEADING.test(text) || MENU_TITLE.test(text));
  if (!isAboutFood || countKeywords(document, NON_MENU_KEYWORDS) > 0) return false;
  const pricedRows = document.rows.filter(({ text }) =>
    TRAILING_PRICE.test(text.slice(-PRICE_SEARCH_LENGTH)),
  );
  return pricedRows.length >= MIN_ITEM_COUNT;
}
