import { HEADING_PRIORS, listHeadings, type Heading } from '@/extraction/entities/headings';
import { listCategories } from '@/extraction/entities/term-context';
import { getAlignmentOffset, getCenterY, getVerticalGap } from '@/extraction/layout/box';
import type { Box, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { removeTerms, type Lexicon } from '@/extraction/lexicon/lexicon';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/title.generated.json';

/** In image widths. */
const MAX_GAP = { anchor: 0.5, caption: 0.25, neighbor: 0.06, alignment: 0.015 };
const MAX_COUNTED_WORDS = 6;
const MIN_NAME_LENGTH = 10;

/** "Cafe · Italian" and "Brand: Northloom". */
const CAPTION_SHAPE = /[·•]|^\w+: \S+$/;

const priors = {
  ...HEADING_PRIORS,
  sizeOverBody: 2.5,
  sizeOfLargest: 2,
  distanceFromTop: -1.2,
  hasSeveralWords: 1,
  itemRole: 1.5,
  venueRole: 1,
  organizationRole: -1.5,
  isSentence: -2,
  headlineLength: 3.5,
  headlineSize: 3,
  startsWithSectionName: -3.5,
  hasNameWord: 1.5,
  hasNonNameWord: -3.5,
  isCaption: -3,
  hasAmount: -3,
  isAligned: 1,
  nearnessToCaption: 1.5,
  nearnessToAnchor: 1.5,
  isNextToAnchor: 1,
};
const DECISION = { name: 'title', fieldName: 'title', priors, weights };

interface TitleOptions {
  /** `name` words occur in a kind's titles, `nonName` words never do, and `caption` words follow them. */
  words: Lexicon<'name' | 'nonName' | 'caption'>;
  /** The values that follow a title, such as a price or an address. */
  anchors?: Box[];
  isHeadline?: boolean;
  isExcluded?: (heading: Heading) => boolean;
}

/** Returns 1 when one of `boxes` is directly below `box`, falling to 0 at `maxGap`. */
function measureNearness({ bottom }: Box, boxes: Box[], maxGap: number): number {
  const gaps = boxes.filter((box) => getCenterY(box) > bottom).map(({ top }) => top - bottom);
  return 1 - Math.max(0, Math.min(maxGap, ...gaps)) / maxGap;
}

/** Returns the possible titles of a page, the best first. */
export function rankTitles(document: ScreenDocument, options: TitleOptions): string[] {
  const { words, anchors = [], isHeadline, isExcluded } = options;
  const captions = document.paragraphs.filter((paragraph) =>
    listCategories([paragraph], words).includes('caption'),
  );
  const phrases = document.paragraphs.filter(({ tokens }) => tokens.length > 1);
  const prices = document.amounts.filter(({ isAmbiguous }) => !isAmbiguous && !isHeadline);
  const headings = listHeadings(document).filter((heading) => !isExcluded?.(heading));
  const candidates = headings.map((heading) => {
    const { paragraphs, value } = heading;
    const [first, last] = [paragraphs[0], paragraphs[paragraphs.length - 1]];
    const categories = listCategories(paragraphs, words);
    const price = prices.find(({ paragraph }) => paragraphs.includes(paragraph));
    const endsWithPrice =
      price?.paragraph === first && anchors.includes(price.line) && price.index >= MIN_NAME_LENGTH;
    const wordCount = value.match(/[^\s\d]{3,}/g)?.length ?? 0;
    const features = {
      ...heading.features,
      headlineLength: isHeadline && Math.min(1, wordCount / MAX_COUNTED_WORDS),
      headlineSize: isHeadline && Math.min(0.5, Number(heading.features.sizeOverBody)),
      startsWithSectionName: isHeadline && first.tokens.length === 1 && last.tokens.length > 3,
      isControl: heading.features.isControl && !categories.includes('name'),
      isSentence: isHeadline ? last.text.endsWith('.') : heading.features.isSentence,
      hasNameWord: categories.includes('name'),
      hasNonNameWord: categories.includes('nonName'),
      isCaption:
        CAPTION_SHAPE.test(value) ||
        (captions.includes(first) && !removeTerms(words, first.tokens).length),
      hasAmount: price !== undefined && !endsWithPrice,
      // Text inside a picture or a map lines up with nothing.
      isAligned: phrases.some(
        (other) => other !== first && getAlignmentOffset(other, first) < MAX_GAP.alignment,
      ),
      nearnessToCaption: measureNearness(last, captions, MAX_GAP.caption),
      nearnessToAnchor: measureNearness(last, anchors, MAX_GAP.anchor),
      isNextToAnchor: anchors.some((anchor) => getVerticalGap(last, anchor) < MAX_GAP.neighbor),
    };
    return {
      value: endsWithPrice ? formatTitle(first.text.slice(0, price.index)) : value,
      features,
    };
  });
  return rankCandidates(document, DECISION, candidates).candidates.map(({ value }) => value);
}
