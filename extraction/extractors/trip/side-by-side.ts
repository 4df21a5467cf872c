import { getRowOffset, listPairs } from '@/extraction/extractors/trip/position';
import { buildTripDocument, type TripDocument } from '@/extraction/extractors/trip/trip-document';
import { buildDocument } from '@/extraction/layout/build-document';

/** In image widths. */
const MIN_CARD_WIDTH = 0.3;
const CARD_PADDING = 0.04;
const MIN_TIME_COUNT = 4;

/** Returns the distance between two cards that have the same departure or reference label. */
function findCardOffset({ labelEntities }: TripDocument): number | undefined {
  const labels = labelEntities.filter(
    ({ categories }) => categories.includes('departure') || categories.includes('reference'),
  );
  return listPairs(labels, 2)
    .filter(([left, right]) => left.text === right.text && getRowOffset(right, left) <= 1)
    .map(([left, right]) => right.line.left - left.line.left)
    .find((offset) => offset >= MIN_CARD_WIDTH);
}

/** Legs are read from top to bottom, so this moves a right-hand card under the one beside it. */
export function stackCards(document: TripDocument): TripDocument {
  const { input, times, days, onDecision } = document;
  const offset = times.length < MIN_TIME_COUNT ? undefined : findCardOffset(document);
  if (offset === undefined) return document;
  const boundary =
    Math.min(...[...times, ...days].map(({ line }) => line.left)) + offset - CARD_PADDING;
  const lines = input.lines.map(({ text, frame }) => ({
    text,
    frame:
      frame.left < boundary * input.width
        ? frame
        : { ...frame, left: frame.left - offset * input.width, top: frame.top + input.height },
  }));
  return buildTripDocument(
    buildDocument({ ...input, lines, height: 2 * input.height }, onDecision),
  );
}
