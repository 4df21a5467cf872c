import { HEADING_PRIORS, listHeadings, type Heading } from '@/extraction/entities/headings';
import { listCategories } from '@/extraction/entities/term-context';
import {
  ALIGNMENT_TOLERANCE,
  getAlignmentOffset,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getSizeRatio,
  getVerticalGap,
  getWidth,
} from '@/extraction/layout/box';
import { findLineAbove } from '@/extraction/layout/neighbors';
import { getCharacterWidth, joinText } from '@/extraction/layout/rows';
import type { Box, Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import type { Lexicon } from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

// Distances are in image widths.
const MAX_CAPTION_GAP = 0.25;
const MIN_WRAPPED_WIDTH = 0.55;
const MAX_SAME_FONT_RATIO = 1.12;
const MIN_LARGE_HEIGHT = 1.4;
const MAX_COUNTED_WORDS = 6;

/** `name` words occur in a kind's titles, `nonName` words never do, and `caption` words follow them. */
export type TitleWords = Lexicon<'name' | 'nonName' | 'caption'>;

export const TITLE_PRIORS = {
  ...HEADING_PRIORS,
  sizeOverBody: 1,
  sizeOfLargest: 2,
  relativeLength: 0,
  hasNameWord: 1.5,
  hasNonNameWord: -3.5,
  hasAmount: -2,
  nearnessToCaption: 2,
  isAligned: 1,
  continuesText: -1.5,
  isAfterCaption: -0.7,
};

export interface TitleCandidate extends Heading {
  features: Features<keyof typeof TITLE_PRIORS>;
}

/** Returns 1 when one of `boxes` is directly below `heading`, falling to 0 at `maxGap`. */
export function measureNearnessAbove(
  { paragraphs }: Heading,
  boxes: Box[],
  maxGap: number,
): number {
  const { bottom } = paragraphs[paragraphs.length - 1];
  const gaps = boxes.filter((box) => getCenterY(box) > bottom).map(({ top }) => top - bottom);
  return 1 - Math.max(0, Math.min(maxGap, ...gaps)) / maxGap;
}

/** Uneven frames can split a paragraph, and its later lines then look like headings. */
function continuesText(document: ScreenDocument, { lines: [line] }: Paragraph): boolean {
  const above = findLineAbove(document, line);
  return (
    above !== null &&
    getWidth(above) > MIN_WRAPPED_WIDTH &&
    getVerticalGap(above, line) < getHeight(line) / 2 &&
    getSizeRatio(getCharacterWidth(above), getCharacterWidth(line)) < MAX_SAME_FONT_RATIO
  );
}

/** The wide spaces of large type can split a heading into cells. */
function joinRow({ rows }: ScreenDocument, { value, paragraphs }: Heading): string {
  const [line, ...otherLines] = paragraphs.flatMap(({ lines }) => lines);
  const cells = rows[line.rowIndex].lines.filter(
    (cell) =>
      cell.relativeHeight > MIN_LARGE_HEIGHT &&
      cell.text.length > 2 &&
      getHorizontalOverlap(cell, line) > -getHeight(line),
  );
  return cells.length > 1 && cells.includes(line) && otherLines.length === 0
    ? formatTitle(joinText(cells, ' '))
    : value;
}

/** Returns the headings, with the features that come from a kind's `words`. */
export function listTitles(document: ScreenDocument, words: TitleWords): TitleCandidate[] {
  const categories = new Map(
    document.paragraphs.map((paragraph) => [paragraph, listCategories([paragraph], words)]),
  );
  const captions = document.paragraphs.filter((paragraph) =>
    categories.get(paragraph)?.includes('caption'),
  );
  return listHeadings(document).map((heading) => {
    const { paragraphs, value } = heading;
    const ownCategories = paragraphs.flatMap((paragraph) => categories.get(paragraph) ?? []);
    const features = {
      ...heading.features,
      relativeLength: Math.min(1, (value.match(/[^\s\d]{3,}/g)?.length ?? 0) / MAX_COUNTED_WORDS),
      hasNameWord: ownCategories.includes('name'),
      hasNonNameWord: ownCategories.includes('nonName'),
      hasAmount: document.amounts.some(
        (amount) => !amount.isAmbiguous && paragraphs.includes(amount.paragraph),
      ),
      nearnessToCaption: measureNearnessAbove(heading, captions, MAX_CAPTION_GAP),
      continuesText: continuesText(document, paragraphs[0]),
      isAfterCaption: captions.some(({ bottom }) => bottom < paragraphs[0].top),
      // Text inside a picture or a map lines up with nothing.
      isAligned: document.paragraphs.some(
        (other) =>
          other.tokens.length > 1 &&
          !paragraphs.includes(other) &&
          getAlignmentOffset(other, paragraphs[0]) < ALIGNMENT_TOLERANCE,
      ),
    };
    return { ...heading, value: joinRow(document, heading), features };
  });
}
