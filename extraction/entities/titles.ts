import {
  HEADING_PRIORS,
  listBlocks,
  type Block,
  type Heading,
} from '@/extraction/entities/headings';
import { computeWordingFeatures } from '@/extraction/entities/wording';
import { getAlignmentOffset, getCenterY, getVerticalGap } from '@/extraction/layout/box';
import { joinText } from '@/extraction/layout/rows';
import type { Box, Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import {
  findCategories,
  removeTerms,
  tokenizeText,
  type Lexicon,
} from '@/extraction/lexicon/lexicon';
import { rankCandidates, scoreFeatures } from '@/extraction/ranking/rank-candidates';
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
  extraWordCount: -0.1,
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

/** The wording of a block is costly to describe, so the priors select a few blocks by layout first. */
const LAYOUT_DECISION = { ...DECISION, weights: {} };
const MAX_CANDIDATE_COUNT = 12;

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
  if (boxes.length === 0) return 0;
  const gaps = boxes.filter((box) => getCenterY(box) > bottom).map(({ top }) => top - bottom);
  return 1 - Math.max(0, Math.min(maxGap, ...gaps)) / maxGap;
}

function listLikelyBlocks(document: ScreenDocument, anchors: Box[], captions: Box[]): Block[] {
  const isPrice = (paragraph: Paragraph): boolean =>
    document.amounts.some(
      (amount) => amount.paragraph === paragraph && amount.index === 0 && !amount.isAmbiguous,
    );
  const blocks = listBlocks(document, (paragraph) => !isPrice(paragraph)).map(
    ({ paragraphs, features }) => {
      const last = paragraphs[paragraphs.length - 1];
      features.nearnessToCaption = measureNearness(last, captions, MAX_GAP.caption);
      features.nearnessToAnchor = measureNearness(last, anchors, MAX_GAP.anchor);
      features.isNextToAnchor = anchors.some((box) => getVerticalGap(last, box) < MAX_GAP.neighbor);
      return { paragraphs, features, score: scoreFeatures(LAYOUT_DECISION, features) };
    },
  );
  return blocks.sort((first, second) => second.score - first.score).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the possible titles of a page, the best first. */
export function rankTitles(document: ScreenDocument, options: TitleOptions): string[] {
  const { words, anchors = [], isHeadline, isExcluded } = options;
  const captions = document.paragraphs.filter(({ tokens }) =>
    findCategories(words, tokens).has('caption'),
  );
  const phrases = document.paragraphs.filter(({ tokens }) => tokens.length > 1);
  const prices = document.amounts.filter(({ isAmbiguous }) => !isAmbiguous && !isHeadline);
  const candidates = listLikelyBlocks(document, anchors, captions).flatMap((block) => {
    const { paragraphs } = block;
    const [first, last] = [paragraphs[0], paragraphs[paragraphs.length - 1]];
    const text = joinText(paragraphs, ' ');
    const value = formatTitle(text);
    if (isExcluded?.({ ...block, value })) return [];
    const tokens = first === last ? first.tokens : tokenizeText(text);
    const categories = findCategories(words, tokens);
    const wording = computeWordingFeatures(text, tokens);
    const price = prices.find(({ paragraph }) => paragraphs.includes(paragraph));
    const endsWithPrice =
      price?.paragraph === first && anchors.includes(price.line) && price.index >= MIN_NAME_LENGTH;
    const wordCount = value.match(/[^\s\d]{3,}/g)?.length ?? 0;
    const features = {
      ...block.features,
      ...wording,
      headlineLength: isHeadline && Math.min(1, wordCount / MAX_COUNTED_WORDS),
      headlineSize: isHeadline && Math.min(0.5, Number(block.features.sizeOverBody)),
      startsWithSectionName: isHeadline && first.tokens.length === 1 && last.tokens.length > 3,
      isControl: wording.isControl && !categories.has('name'),
      isSentence: isHeadline ? last.text.endsWith('.') : block.features.isSentence,
      hasNameWord: categories.has('name'),
      hasNonNameWord: categories.has('nonName'),
      isCaption:
        CAPTION_SHAPE.test(value) ||
        (captions.includes(first) && !removeTerms(words, first.tokens).length),
      isAddress: document.addresses.some(({ paragraph }) => paragraph === first),
      hasAmount: price !== undefined && !endsWithPrice,
      // Text inside a picture or a map lines up with nothing.
      isAligned: phrases.some(
        (other) => other !== first && getAlignmentOffset(other, first) < MAX_GAP.alignment,
      ),
    };
    return {
      value: endsWithPrice ? formatTitle(first.text.slice(0, price.index)) : value,
      features,
    };
  });
  return rankCandidates(document, DECISION, candidates).candidates.map(({ value }) => value);
}
