import type { Entity } from '@/extraction/entities/entity';
import type { Selection } from '@/extraction/extractors/trip/choice';
import { getRowOffset } from '@/extraction/extractors/trip/position';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  scoreFeatures,
  type Candidate,
  type Decision,
  type Features,
} from '@/extraction/ranking/rank-candidates';

/** The entities that give a leg its position: its times, or its flight number. */
export type LegAnchors = Entity[];

const MAX_SUGGESTION_SCORE_GAP = 4;

export const POSITION_PRIORS = {
  legDistance: -1.1,
  isBelow: -0.3,
  isBeyondOtherLeg: -3,
  headsNextLeg: -2.5,
  isRegular: 1.5,
};

/** Returns the rows by which `entity` is over (negative) or under (positive) the leg. */
function getLegOffset(entity: Entity, [first, last = first]: LegAnchors): number {
  if (first === undefined) return 0;
  return Math.min(0, getRowOffset(entity, first)) + Math.max(0, getRowOffset(entity, last));
}

/** Describes where `entity`, one of `entities`, is as seen from the leg at `legIndex`. */
export function computePositionFeatures(
  legs: LegAnchors[],
  legIndex: number,
  entity: Entity,
  entities: Entity[],
): Features<keyof typeof POSITION_PRIORS> {
  const offset = getLegOffset(entity, legs[legIndex]);
  const neighbor = offset === 0 ? undefined : legs[legIndex + Math.sign(offset)];
  const hasSameOffset = ([anchor]: LegAnchors): boolean =>
    entities.some(
      (other) => getRowOffset(other, anchor) === getRowOffset(entity, legs[legIndex][0]),
    );
  return {
    legDistance: Math.log1p(Math.abs(offset)),
    isBelow: offset > 0,
    isBeyondOtherLeg: neighbor && getLegOffset(entity, neighbor) * offset >= 0,
    // An itinerary prints every leg in the same way.
    headsNextLeg: offset > 0 && getLegOffset(entities.at(-1) ?? entity, legs[legs.length - 1]) <= 0,
    isRegular: legs.length > 1 && legs.every(hasSameOffset),
  };
}

/**
 * Gives each leg a different column of `scores`, in increasing order, at the highest total.
 * Column 0 means no candidate, and any number of legs can take it.
 */
export function assignInOrder(scores: number[][]): number[] {
  // best[column] is the best assignment of the legs so far that uses no later column.
  let best = scores[0].map(() => ({ total: 0, columns: [] as number[] }));
  for (const legScores of scores) {
    const previous = best;
    const addLeg = (lastColumn: number, column: number): (typeof best)[number] => ({
      total: previous[lastColumn].total + legScores[column],
      columns: [...previous[lastColumn].columns, column],
    });
    best = [addLeg(0, 0)];
    for (let column = 1; column < legScores.length; column++) {
      const options = [best[column - 1], addLeg(column, 0), addLeg(column - 1, column)];
      best.push(options.reduce((first, second) => (second.total > first.total ? second : first)));
    }
  }
  return best[best.length - 1].columns;
}

/** Each leg lists the empty candidate, then the same values in reading order with its own features. */
export function assignCandidates<Item extends Candidate>(
  document: ScreenDocument,
  decision: Decision,
  candidatesByLeg: Item[][],
): Selection<Item>[] {
  // Most training cases have labels for their first leg only.
  document.onDecision?.(decision, candidatesByLeg[0]);
  const scores = candidatesByLeg.map((items) =>
    items.map(({ features }) => scoreFeatures(decision, features)),
  );
  const columns = assignInOrder(scores);
  return candidatesByLeg.map((items, legIndex) => {
    const selected = items[columns[legIndex]];
    const takenValues = new Set(columns.map((column) => items[column].value));
    takenValues.delete(selected.value);
    const minScore = scores[legIndex][columns[legIndex]] - MAX_SUGGESTION_SCORE_GAP;
    const candidates = items
      .filter((_, column) => scores[legIndex][column] >= minScore)
      .filter(({ value }) => value === null || !takenValues.has(value));
    return { decision, selected: selected.value === null ? null : selected, candidates };
  });
}
