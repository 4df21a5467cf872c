import type { Entity } from '@/extraction/entities/entity';
import { getAlignmentOffset, getHeight, getVerticalGap } from '@/extraction/layout/box';

/** More than any itinerary has of one type. The limit keeps ranking fast on any input. */
const MAX_ENTITY_COUNT = 100;
const MAX_COLUMN_OFFSET = 0.03;

export function compareEntities(first: Entity, second: Entity): number {
  return first.line.index - second.line.index || first.index - second.index;
}

/** Returns the first `MAX_ENTITY_COUNT` entities in reading order. */
export function sortEntities<Item extends Entity>(entities: Item[]): Item[] {
  return [...entities].sort(compareEntities).slice(0, MAX_ENTITY_COUNT);
}

/** Positive when `entity` is under `reference`. */
export function getRowOffset(entity: Entity, reference: Entity): number {
  return entity.line.rowIndex - reference.line.rowIndex;
}

export function listOnRow<Item extends Entity>(entities: Item[], reference: Entity): Item[] {
  return entities.filter((entity) => getRowOffset(entity, reference) === 0);
}

/** Returns the logarithm of the rows between `entity` and the nearest of `others`, or 0 without any. */
export function measureDistance(entity: Entity, others: readonly Entity[]): number {
  const distances = others.map((other) => Math.abs(getRowOffset(entity, other)));
  return distances.length === 0 ? 0 : Math.log1p(Math.min(...distances));
}

export function isSameColumn(first: Entity, second: Entity): boolean {
  const offset = getAlignmentOffset(first.line, second.line);
  return first.line !== second.line && offset < MAX_COLUMN_OFFSET;
}

/** True when `entity` is to the left of `other`. Two columns can be out of line by a row. */
export function isLeftColumn({ line }: Entity, other: Entity): boolean {
  return line.right < other.line.left && getVerticalGap(line, other.line) < getHeight(line) / 2;
}

/** Returns 0 for body text, up to 1 for larger text and down to -1 for smaller text. */
export function measureSize({ line }: Entity): number {
  return Math.max(-1, Math.min(1, Math.log(line.relativeHeight))) || 0;
}

/** Returns each item paired with each of the `count` items after it. */
export function listPairs<Item>(items: readonly Item[], count: number): Item[][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1, index + 1 + count).map((second) => [first, second]),
  );
}
