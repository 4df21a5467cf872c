import type { Entity } from '@/extraction/entities/entity';
import { getHorizontalOverlap } from '@/extraction/layout/box';

/** More than any itinerary has of one type. The limit keeps ranking fast on any input. */
const MAX_ENTITY_COUNT = 100;

export const getPrefix = ({ paragraph, index }: Entity): string => paragraph.text.slice(0, index);
export const getSuffix = (entity: Entity): string => entity.paragraph.text.slice(entity.endIndex);

export function compareEntities(first: Entity, second: Entity): number {
  return first.line.index - second.line.index || first.index - second.index;
}

/** Returns the first `MAX_ENTITY_COUNT` entities in reading order. */
export function sortEntities<Item extends Entity>(entities: Item[]): Item[] {
  return [...entities].sort(compareEntities).slice(0, MAX_ENTITY_COUNT);
}

/** Positive when `entity` is under `reference`. Columns that are slightly out of line share a row. */
export function getRowOffset({ line }: Entity, { line: reference }: Entity): number {
  const offset = line.rowIndex - reference.rowIndex;
  const isLevel = line.top < reference.bottom && reference.top < line.bottom;
  return isLevel && getHorizontalOverlap(line, reference) < 0 ? 0 : offset;
}

/** Returns the rows by which `entity` is over (negative) or under (positive) all of `anchors`. */
export function getLegOffset(entity: Entity, anchors: Entity[]): number {
  const offsets = anchors.map((anchor) => getRowOffset(entity, anchor));
  return Math.min(0, Math.max(...offsets)) + Math.max(0, Math.min(...offsets));
}

export function listOnRow<Item extends Entity>(entities: Item[], reference: Entity): Item[] {
  return entities.filter((entity) => getRowOffset(entity, reference) === 0);
}

/** Returns the number of rows from `entity` to the nearest of `others`, or Infinity without any. */
export function countRowsTo(entity: Entity, others: Entity[]): number {
  return Math.min(...others.map((other) => Math.abs(getRowOffset(entity, other))));
}

/** Returns `countRowsTo` as a feature: on a logarithmic scale, and 0 without `others`. */
export function measureDistance(entity: Entity, others: Entity[]): number {
  return others.length === 0 ? 0 : Math.log1p(countRowsTo(entity, others));
}

/** Returns 0 for body text, up to 1 for larger text and down to -1 for smaller text. */
export function measureSize({ line }: Entity): number {
  return Math.max(-1, Math.min(1, Math.log(line.relativeHeight))) || 0;
}
