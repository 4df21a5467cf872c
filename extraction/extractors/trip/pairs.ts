import type { Entity } from '@/extraction/entities/entity';
import {
  compareEntities,
  getRowOffset,
  listOnRow,
  measureDistance,
  measureSize,
} from '@/extraction/extractors/trip/position';
import { getHeight, getVerticalGap } from '@/extraction/layout/box';
import {
  scoreFeatures,
  type Decision,
  type Features,
  type TextCandidate,
} from '@/extraction/ranking/rank-candidates';

export const SIDES = ['start', 'end'] as const;
export type Side = (typeof SIDES)[number];

/** A time, day, location or code. `features` is the evidence that it has by itself. */
export interface TripEntity extends Entity {
  value: string;
  features: Features;
  /** The end of a leg that its label names. */
  side?: Side;
}

/** Two times, days or locations of one leg. Either can be missing, and a code has only `start`. */
export type Pair<Item extends TripEntity = TripEntity> = TextCandidate & { [Key in Side]?: Item };

/** The least left edge of a right-hand column, in image widths. */
const RIGHT_COLUMN = 0.45;
/** How many entities after a start can be its end. */
const MAX_PAIR_DISTANCE = 5;

export function listEnds<Item extends TripEntity>({ start, end }: Pair<Item>): Item[] {
  return [start, end].filter((entity) => entity !== undefined);
}

export function createSingle<Item extends TripEntity>(start: Item): Pair<Item> {
  return { value: start.value, features: start.features, start };
}

/** True when `entity` is in the column of a pair's `end`, or directly follows it. */
export function isAtEnd(entity: Entity, { start, end }: Pair): boolean {
  if (!start || !end || start.paragraph === end.paragraph || compareEntities(entity, end) < 0)
    return false;
  if (entity.label && entity.label.position !== 'inline') return false;
  return getRowOffset(start, end) === 0
    ? entity.line.left > RIGHT_COLUMN
    : getRowOffset(entity, end) <= 2;
}

/** Adds the features of both ends, and of their labels, to `pairFeatures`. */
function createPair<Item extends TripEntity>(
  [start, end]: (Item | undefined)[],
  pairFeatures: Features,
): Pair<Item> {
  const features: Features = {
    ...pairFeatures,
    labelCount: Number(start?.side === 'start') + Number(end?.side === 'end'),
    wrongLabelCount: Number(start?.side === 'end') + Number(end?.side === 'start'),
  };
  for (const [name, value] of [start, end].flatMap((item) => Object.entries(item?.features ?? {})))
    if (value) features[name] = Number(features[name] ?? 0) + Number(value);
  return { value: `${start?.value ?? ''}|${end?.value ?? ''}`, features, start, end };
}

/** True for "to York from Leeds", and for a right-hand column that is a little higher than the left. */
function isReversed(first: TripEntity, second: TripEntity): boolean {
  if (first.paragraph === second.paragraph) return first.side === 'end' && second.side === 'start';
  const isLevel = getVerticalGap(first.line, second.line) < getHeight(first.line) / 2;
  return isLevel && second.line.right < first.line.left;
}

/** Lists each of `entities` alone, and with each nearby one for which `comparePair` returns features. */
export function listPairs<Item extends TripEntity>(
  decision: Decision,
  entities: Item[],
  comparePair: (start: Item, end: Item) => Features | null,
): Pair<Item>[] {
  const scores = entities.map(({ features }) => scoreFeatures(decision, features));
  return entities.flatMap((first, index) => {
    const others = entities.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE);
    const pairs = others.flatMap((second, offset) => {
      const [start, end] = isReversed(first, second) ? [second, first] : [first, second];
      const features = comparePair(start, end);
      if (features === null) return [];
      // A competitor has another value, and is about as likely an end as these two.
      const minScore = Math.min(scores[index], scores[index + 1 + offset]) - 1;
      const competitors = entities.filter(
        ({ value }, at) => scores[at] >= minScore && value !== start.value && value !== end.value,
      );
      const isSameRow = start.paragraph === end.paragraph || getRowOffset(start, end) === 0;
      return createPair([start, end], {
        ...features,
        isSameRow,
        splitsRow: isSameRow
          ? listOnRow(competitors, start).filter(
              (competitor) => compareEntities(competitor, start) < 0,
            ).length % 2
          : [start, end].some((item) => listOnRow(competitors, item).length > 0),
        rowDistance: measureDistance(start, [end]),
        skippedCount: others.slice(0, offset).filter((other) => competitors.includes(other)).length,
        size: Math.min(measureSize(start), measureSize(end)),
        sizeDifference: Math.abs(measureSize(start) - measureSize(end)),
      });
    });
    const ends = first.side === 'end' ? [undefined, first] : [first];
    return [...pairs, createPair(ends, { isOneEnd: true, size: measureSize(first) })];
  });
}
