import { createWordPattern } from '@/domain/pattern';
import { PURCHASE_BUTTON, RECOMMENDATION_HEADING } from '@/extraction/extractors/shared-signals';
import { isCentered } from '@/extraction/layout/box';
import { findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { findTitleParagraph } from '@/extraction/layout/title';
import { countWords } from '@/extraction/layout/word-count';
import { findMoneyMatches } from '@/extraction/parsers/money-parser';

const NON_NAME_TEXT = createWordPattern(`
  \\d+ (?:reviews|ratings|sold), (?:in|out of) stock, free (?:shipping|delivery|returns), \\d+% off,
  (?:select|choose) (?:a )?(?:size|colou?r), ^(?:size|colou?r)(?=:), visit the, sold by, limited time,
  best ?seller, qty, inclusive of, search, price, add to, (?:buy|shop) (?:it )?now`);
/** How far a product's name can be from its price, in image widths. */
const MAX_DISTANCE = { above: 0.4, below: 0.2 };
const MAX_HEADER_TOP = 0.4;
const MIN_WORD_COUNT_BEFORE_PRICE = 3;

function isShopLogo(paragraph: Paragraph): boolean {
  return paragraph.top < MAX_HEADER_TOP && isCentered(paragraph) && !paragraph.text.includes(' ');
}

/** A shop's name is often the largest text, so text near the price comes first. */
export function findProductTitle(document: ScreenDocument, priceLine?: TextLine): string | null {
  const readName = ({ text, lines }: Paragraph): string | null => {
    const price = findMoneyMatches(text, document.input.locale).find(
      ({ isAmbiguous }) => !isAmbiguous,
    );
    const name = text.slice(0, price?.index).trim();
    if (NON_NAME_TEXT.test(name) || RECOMMENDATION_HEADING.test(name)) return null;
    const precedesPrice =
      lines.some((line) => line === priceLine) && countWords(name) >= MIN_WORD_COUNT_BEFORE_PRICE;
    return price === undefined || precedesPrice ? name : null;
  };
  const isName = (paragraph: Paragraph): boolean =>
    !isShopLogo(paragraph) && readName(paragraph) !== null;
  // A price beside the purchase button is in a bottom bar, at any distance from the name.
  const isInBottomBar =
    priceLine && PURCHASE_BUTTON.test(findLineBeside(document, priceLine)?.text ?? '');
  const isNearPrice = ({ top, bottom }: Paragraph): boolean =>
    priceLine !== undefined &&
    !isInBottomBar &&
    priceLine.top - bottom < MAX_DISTANCE.above &&
    top - priceLine.bottom < MAX_DISTANCE.below;
  const paragraph =
    findTitleParagraph(document, (candidate) => isNearPrice(candidate) && isName(candidate)) ??
    findTitleParagraph(document, isName);
  return paragraph && readName(paragraph);
}
