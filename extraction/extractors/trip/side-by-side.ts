import type { Entity } from '@/extraction/entities/entity';
import { countRowsTo } from '@/extraction/extractors/trip/position';
import { listLabelEntities } from '@/extraction/extractors/trip/ticket-labels';
import { buildTripDocument, type TripDocument } from '@/extraction/extractors/trip/trip-document';
import { buildDocument } from '@/extraction/layout/build-document';

/** In image widths. */
const MIN_CARD_WIDTH = 0.3;
const CARD_PADDING = 0.04;
const VALUE = /\S*\d.*/;

/** Returns the distance between two cards: those of two flights, or with the same departure or reference label. */
function findCardOffset(document: TripDocument): number | undefined {
  const labels = listLabelEntities(document, ['departure', 'reference']);
  const keysByEntity = new Map<Entity, string>(
    labels.map((label) => [label, label.line.text.replace(VALUE, '')]),
  );
  for (const flight of new Map(document.flights.map((item) => [item.value, item])).values())
    keysByEntity.set(flight, 'flight');
  for (const [left, key] of keysByEntity)
    for (const [right, otherKey] of keysByEntity) {
      const offset = right.line.left - left.line.left;
      if (key === otherKey && offset >= MIN_CARD_WIDTH && countRowsTo(left, [right]) <= 1)
        return offset;
    }
}

/** Legs are read from top to bottom, so this moves a right-hand card under the one beside it. */
export function stackCards(document: TripDocument): TripDocument {
  const [{ input, times, days }, offset] = [document, findCardOffset(document)];
  if (offset === undefined) return document;
  const boundary =
    Math.min(...[...times, ...days].map(({ line }) => line.left)) + offset - CARD_PADDING;
  const leftTimeCount = times.filter(({ line }) => line.left < boundary).length;
  if (Math.min(leftTimeCount, times.length - leftTimeCount) < 2) return document;
  const lines = input.lines.map(({ text, frame }) => {
    const moved = { left: frame.left - offset * input.width, top: frame.top + input.height };
    return { text, frame: frame.left < boundary * input.width ? frame : { ...frame, ...moved } };
  });
  const stackedInput = { ...input, lines, height: 2 * input.height };
  return buildTripDocument(buildDocument(stackedInput, document.onDecision));
}
