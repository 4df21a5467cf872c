import type { Entity } from '@/extraction/entities/entity';
import { listEnds, type Pair, type TripEntity } from '@/extraction/extractors/trip/pairs';
import {
  compareEntities,
  getLegOffset,
  getRowOffset,
  measureDistance,
} from '@/extraction/extractors/trip/position';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  NONE_CANDIDATE,
  scoreFeatures,
  type Decision,
  type Features,
} from '@/extraction/ranking/rank-candidates';

type Listener = Pick<ScreenDocument, 'onDecision'>;
type ScoredPair<Item extends TripEntity> = Pair<Item> & { score: number };

/** `rowOffset` is that of the pair's `first` entity from its leg's first anchor. */
type PositionedPair = Pair & { first?: TripEntity; rowOffset?: number };

/** The pair that a leg takes. `candidates` are those that no other leg takes. */
export interface Selection<Item extends TripEntity = TripEntity> extends ScoredPair<Item> {
  candidates: ScoredPair<Item>[];
}

/** One pair for each leg so far, with their total score. */
interface Sequence<Item extends TripEntity> {
  pairs: ScoredPair<Item>[];
  score: number;
}

/** How far under the best leg's score another can be: without and with other evidence for it. */
const MAX_SCORE_GAP = { alone: 3, expected: 8 };
const MAX_CANDIDATES_PER_LEG = 8;

export const NO_SELECTION: Selection<never> = {
  ...NONE_CANDIDATE,
  score: -Infinity,
  candidates: [],
};

export function findHighestScoringItem<Item extends { score: number }>(items: Item[]): Item {
  return items.reduce((best, item) => (item.score > best.score ? item : best));
}

/**
 * Splits a page into legs: the `pairs` that do not overlap, at the highest total score.
 * Up to `expectedCount` legs are kept although they score far under the best.
 */
export function splitIntoLegs<Item extends TripEntity>(
  { onDecision }: Listener,
  decision: Decision,
  pairs: Pair<Item>[],
  expectedCount: number,
): Selection<Item>[] {
  const scored = pairs.map((pair) => ({ ...pair, score: scoreFeatures(decision, pair.features) }));
  const gap = MAX_SCORE_GAP[expectedCount > 1 ? 'expected' : 'alone'];
  const noneScore = scoreFeatures(decision, NONE_CANDIDATE.features);
  const minScore = Math.max(noneScore, ...scored.map(({ score }) => score - gap));
  const entities = pairs.filter(({ features }) => features.isOneEnd).flatMap(listEnds);
  const indexes = scored.map((pair) => listEnds(pair).map((end) => entities.indexOf(end)));
  // best[count] is the best sequence among the first `count` entities.
  const best: Sequence<Item>[] = [{ pairs: [], score: 0 }];
  for (const index of entities.keys()) {
    const sequences = scored.flatMap((pair, pairIndex) => {
      if (Math.max(...indexes[pairIndex]) !== index) return [];
      const earlier = best[Math.min(...indexes[pairIndex])];
      const score = earlier.score + indexes[pairIndex].length * (pair.score - minScore);
      return { pairs: [...earlier.pairs, pair], score };
    });
    best.push(findHighestScoringItem([best[index], ...sequences]));
  }
  const sequence = best[entities.length].pairs;
  const legs = sequence.filter(({ score, features }) => {
    const betterLegs = sequence.filter((other) => other.score > score);
    const isWeak = betterLegs.some((other) => {
      const isMoreComplete = other.end || (other.features.labelCount && !features.labelCount);
      return other.score - score > MAX_SCORE_GAP.alone || (features.isOneEnd && isMoreComplete);
    });
    return !isWeak || betterLegs.length < expectedCount;
  });
  return legs.map((leg, index) => {
    const taken = legs.filter((other) => other !== leg).flatMap(listEnds);
    const candidates = scored.filter((pair) => !listEnds(pair).some((end) => taken.includes(end)));
    // Most training cases have labels for their first leg only.
    if (index === 0) onDecision?.(decision, candidates);
    return { ...leg, candidates };
  });
}

function computePositionFeatures(pair: Pair, legs: Entity[][], legIndex: number): Features {
  const [[first, second], [start, end]] = [listEnds(pair), legs[legIndex]];
  // A barcode's unprinted leg has no anchors, so every value is nearer to another leg.
  if (!first || !start) return { isBeyondOtherLeg: first && legs.length > 1 };
  const offset = getLegOffset(first, legs[legIndex]);
  const isBeyondOtherLeg = (entity: Entity): boolean => {
    const direction = Math.sign(getLegOffset(entity, legs[legIndex]));
    const neighbor = direction !== 0 && legs[legIndex + direction];
    return !!neighbor && getLegOffset(entity, neighbor) * direction >= 0;
  };
  return {
    legDistance: Math.log1p(Math.abs(offset)),
    isBelow: offset > 0,
    isBetweenLegs: offset < 0 && legIndex > 0,
    isBeyondOtherLeg: legs.length > 1 && listEnds(pair).some(isBeyondOtherLeg),
    endDistance: second && end && measureDistance(second, [end]),
    // Both ends of a leg are printed in the same way.
    isMirrored:
      second &&
      end &&
      getRowOffset(second, first) === getRowOffset(end, start) &&
      (first.line === second.line) === (start.line === end.line),
  };
}

/** Compares `pair` with the `earlierPairs` that the legs before its own have taken. */
function computeSequenceFeatures(pair: PositionedPair, earlierPairs: PositionedPair[]): Features {
  const { first, value, rowOffset } = pair;
  if (!first) return {};
  return {
    isOutOfOrder: earlierPairs.some(
      (other) => other.first && compareEntities(first, other.first) <= 0,
    ),
    isRepeated: earlierPairs.some((other) => other.value === value),
    isConnected: earlierPairs.at(-1)?.end?.value === first.value,
    // An itinerary prints every leg in the same way.
    isRegular: earlierPairs.some((other) => other.rowOffset === rowOffset),
  };
}

/** Gives each of `legs`, which lists its anchors, one of `pairs` or none, by the Viterbi algorithm. */
export function assignToLegs<Item extends TripEntity>(
  { onDecision }: Listener,
  decision: Decision,
  legs: Entity[][],
  pairs: Pair<Item>[],
  computeLegFeatures?: (pair: Pair<Item>, legIndex: number) => Features,
): Selection<Item>[] {
  const candidatesByLeg = legs.map(([anchor], legIndex) => {
    const candidates = [NONE_CANDIDATE, ...pairs].map((pair: Pair<Item>) => {
      const { value, start, end } = pair;
      const first = start ?? end;
      const features = computePositionFeatures(pair, legs, legIndex);
      Object.assign(features, pair.features, computeLegFeatures?.(pair, legIndex));
      const rowOffset = first && anchor && getRowOffset(first, anchor);
      const score = scoreFeatures(decision, features);
      return { value, start, end, features, first, rowOffset, score };
    });
    if (legIndex === 0) onDecision?.(decision, candidates);
    return candidates
      .sort((first, second) => second.score - first.score)
      .filter(({ value }, rank) => rank < MAX_CANDIDATES_PER_LEG || value === null);
  });
  const appendPair = (sequence: Sequence<Item>, pair: ScoredPair<Item>): Sequence<Item> => {
    const sequenceScore = scoreFeatures(decision, computeSequenceFeatures(pair, sequence.pairs));
    return { pairs: [...sequence.pairs, pair], score: sequence.score + pair.score + sequenceScore };
  };
  let sequences: Sequence<Item>[] = [{ pairs: [], score: 0 }];
  for (const candidates of candidatesByLeg)
    sequences = candidates.map((pair) =>
      findHighestScoringItem(sequences.map((item) => appendPair(item, pair))),
    );
  return findHighestScoringItem(sequences).pairs.map((pair, legIndex, taken) => {
    const isAvailable = ({ value }: Pair): boolean =>
      value === pair.value || !taken.some((other) => value && other.value === value);
    return { ...pair, candidates: candidatesByLeg[legIndex].filter(isAvailable) };
  });
}
