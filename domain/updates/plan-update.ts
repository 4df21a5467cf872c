import { leafContentSchema } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import {
  addRevisions,
  applyUpdate,
  listRevisions,
  setRevisions,
} from '@/domain/updates/apply-update';
import {
  findFellowPassengers,
  findReplacingNotice,
  isNoticeOnly,
  listUpdateMatches,
} from '@/domain/updates/find-update-target';
import { compareReferences } from '@/domain/updates/matching/match';
import { matchPlans } from '@/domain/updates/matching/plan-match';
import { createNotice, isCancellation } from '@/domain/updates/notice';
import type { Revision } from '@/domain/updates/revision';

/** What the passengers of one departure have in common. */
const SHARED_FIELDS = [
  'originCode',
  'originName',
  'destinationCode',
  'destinationName',
  'departAt',
  'boardingAt',
  'arriveAt',
  'terminal',
  'gate',
];

export interface UpdatePlan {
  /** The leaf that holds the screenshot: the updated target, or the new leaf. */
  leaf: Leaf;
  /** Fellow passengers and replaced legs, as they now are. */
  affectedLeaves: Leaf[];
  /** Earlier notices about the same plan, which `leaf` now includes. */
  absorbedLeaves: Leaf[];
}

/** Returns the revisions of `source` as they apply to `leaf`, another passenger of its departure. */
function shareRevisions(revisions: readonly Revision[], source: Leaf, leaf: Leaf): Revision[] {
  const isOtherBooking = compareReferences(source, leaf) < 0;
  return revisions
    .filter(({ notice }) => {
      if (!isOtherBooking || notice === null) return true;
      return !notice.isRestatement && !(isCancellation(notice) && notice.identifier === null);
    })
    .map((revision) => ({
      ...revision,
      content: removePersonalFields(revision.content, leaf),
      fieldNames: SHARED_FIELDS.filter((name) => revision.fieldNames?.includes(name) ?? true),
    }));
}

// The other leaf can be sensitive, so nothing else of it may be stored on `leaf`.
function removePersonalFields(content: Revision['content'], leaf: Leaf): Revision['content'] {
  const entries = Object.entries(content.fields).filter(([name]) => SHARED_FIELDS.includes(name));
  return leafContentSchema.parse({
    kind: 'trip',
    title: leaf.title,
    fields: Object.fromEntries(entries),
    uncertainFields: content.uncertainFields.filter(({ fieldName }) =>
      SHARED_FIELDS.includes(fieldName),
    ),
  });
}

/** Returns the fellow passengers of `previous`, with the times and gate that the user set in `edited`. */
export function shareEdit(
  candidates: readonly Leaf[],
  previous: Leaf,
  edited: Leaf,
  now: number,
): Leaf[] {
  const edits = edited.revisions
    .slice(-1)
    .filter(({ fieldNames }) => fieldNames?.some((name) => SHARED_FIELDS.includes(name)));
  // An edit that moves the leaf to another day or service is about this passenger alone.
  const hasLeft =
    !edits.at(0)?.notice?.isDelay &&
    matchPlans(previous, { ...edited, revisions: [] })?.confidence !== 'certain';
  if (edits.length === 0 || hasLeft) return [];
  return findFellowPassengers(candidates, previous).map((leaf) =>
    addRevisions(leaf, shareRevisions(edits, previous, leaf), now),
  );
}

/** Cancels `plan` when a notice of `other` rebooks it or cancels its whole booking. */
function cancelIfReplaced(plan: Leaf, other: Leaf, now: number): Leaf {
  const source = plan.cancelledAt === null ? findReplacingNotice(other, plan) : null;
  if (source === null) return plan;
  const revision = {
    ...source.revision,
    content: removePersonalFields(plan, plan),
    fieldNames: [],
    notice: createNotice({ changes: [{ type: 'cancellation' }] }),
  };
  return addRevisions(plan, [revision], now);
}

/** A new passenger's leaf starts from what is known about the departure. */
function inheritRevisions(incoming: Leaf, fellow: Leaf | undefined, now: number): Leaf {
  if (fellow === undefined) return incoming;
  const inherited = shareRevisions(listRevisions(fellow), fellow, incoming);
  return setRevisions(incoming, [...inherited, ...listRevisions(incoming)], now);
}

/** Returns every change that storing `incoming` makes. A null `target` keeps it as its own leaf. */
export function planUpdate(
  candidates: readonly Leaf[],
  incoming: Leaf,
  target: Leaf | null,
  now: number,
): UpdatePlan {
  const matches = listUpdateMatches(candidates, incoming).filter(
    ({ leaf }) => leaf.id !== target?.id,
  );
  const absorbedLeaves = matches
    .filter(
      ({ leaf, confidence }) =>
        target !== null &&
        confidence === 'certain' &&
        isNoticeOnly(leaf) &&
        !isNoticeOnly(incoming),
    )
    .map(({ leaf }) => leaf);
  // "Keep both" must leave the matching leaves as they are.
  const excludedLeaves =
    target === null ? matches.map(({ leaf }) => leaf) : [target, ...absorbedLeaves];
  const others = candidates.filter(({ id }) => excludedLeaves.every((leaf) => leaf.id !== id));
  const fellows = findFellowPassengers(others, target ?? incoming);

  const mergedLeaf =
    target === null
      ? inheritRevisions(incoming, fellows.at(0), now)
      : [...absorbedLeaves, incoming].reduce(
          (leaf, source) => applyUpdate(leaf, source, now),
          target,
        );
  const affectedLeaves = others
    .map((other) =>
      fellows.includes(other)
        ? addRevisions(other, shareRevisions(listRevisions(incoming), mergedLeaf, other), now)
        : cancelIfReplaced(other, incoming, now),
    )
    .filter((leaf) => !others.includes(leaf));
  const leaf = others.reduce((plan, other) => cancelIfReplaced(plan, other, now), mergedLeaf);
  return { leaf, affectedLeaves, absorbedLeaves };
}
