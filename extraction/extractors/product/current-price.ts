import type { Money } from '@/domain/money';
import type { PriceCandidate, PriceRole } from '@/extraction/extractors/product/price-candidates';
import { getHorizontalOverlap } from '@/extraction/layout/box';

interface PriceSelection {
  price: PriceCandidate;
  isUncertain: boolean;
  /** Other amounts that are about as prominent. */
  alternatives: Money[];
}

/** A later role is used only when the screen has no amount with an earlier one. */
const ROLE_PRECEDENCE: PriceRole[] = ['current', 'former', 'doubtful', 'rate'];
const MIN_SIMILAR_HEIGHT_RATIO = 0.85;
/** In image widths. */
const MAX_PAIR_GAP = 0.2;
const MAX_ALTERNATIVE_COUNT = 3;

function keepMostProminent(candidates: PriceCandidate[]): PriceCandidate[] {
  const maxHeight = candidates.reduce((max, { line }) => Math.max(max, line.relativeHeight), 0);
  const tallest = candidates.filter(
    ({ line }) => line.relativeHeight >= MIN_SIMILAR_HEIGHT_RATIO * maxHeight,
  );
  const labelled = tallest.filter(({ isLabelledCurrent }) => isLabelledCurrent);
  return labelled.length > 0 ? labelled : tallest;
}

function isAdjacentPrice(first: PriceCandidate, second: PriceCandidate): boolean {
  return (
    second.money.currency === first.money.currency &&
    second.line.rowIndex - first.line.rowIndex <= 1 &&
    getHorizontalOverlap(first.line, second.line) > -MAX_PAIR_GAP
  );
}

export function selectCurrentPrice(candidates: PriceCandidate[]): PriceSelection | null {
  const role = ROLE_PRECEDENCE.find((name) =>
    candidates.some((candidate) => candidate.role === name),
  );
  const [first, ...others] = keepMostProminent(
    candidates.filter((candidate) => candidate.role === role),
  );
  if (first === undefined) return null;
  // Recognition loses a strikethrough, so the lower of two adjacent prices is the current one.
  const [second] = others;
  const isPair = second !== undefined && isAdjacentPrice(first, second);
  const price = isPair && second.money.minorUnits < first.money.minorUnits ? second : first;
  const amounts = new Map(
    others.slice(isPair ? 1 : 0).map(({ money }) => [money.minorUnits, money]),
  );
  amounts.delete(price.money.minorUnits);
  const alternatives = [...amounts.values()].slice(0, MAX_ALTERNATIVE_COUNT);
  return { price, alternatives, isUncertain: role !== 'current' || alternatives.length > 0 };
}
