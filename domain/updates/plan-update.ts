import { leafContentSchema } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import type { DateValue } from '@/domain/time/date-value';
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
  type UpdateMatch,
} from '@/domain/updates/find-update-target';
import { compareReferences, parseLeafText } from '@/domain/updates/matching/match';
import { matchPlans } from '@/domain/updates/matching/plan-match';
import { createNotice, isCancellation, type Notice } from '@/domain/updates/notice';
import { getFieldValue, setFieldValues } from '@/domain/updates/plan-fields';
import type { Revision } from '@/domain/updates/revision';

const ROUTE_FIELDS = ['originCode', 'originName', 'destinationCode', 'destinationName'];
/** What the passengers of one departure have in common. */
const SHARED_FIELDS = [...ROUTE_FIELDS, 'departAt', 'boardingAt', 'arriveAt', 'terminal', 'gate'];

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
  const isOtherBooking = compareReferences(parseLeafText(source), parseLeafText(leaf)) < 0;
  return revisions
    .filter(({ notice }) => {
      if (!isOtherBooking || notice === null) return true;
      return (
        !notice.isRestatement &&
        !(isCancellation(notice) && (notice.identifier === null || notice.isWholeBooking))
      );
    })
    .map((revision) => ({
      ...revision,
      content: removePersonalFields(revision.content, leaf),
      notice: revision.notice && removePersonalChanges(revision.notice),
      fieldNames: SHARED_FIELDS.filter((name) => revision.fieldNames?.includes(name) ?? true),
    }));
}

function removePersonalChanges({ changes, isDelay, isRestatement, timeZone }: Notice): Notice {
  const sharedChanges = changes.filter(
    (change) => change.type !== 'text' || SHARED_FIELDS.includes(change.fieldName),
  );
  return createNotice({ changes: sharedChanges, isDelay, isRestatement, timeZone });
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
  const isOtherDeparture =
    !edits.at(0)?.notice?.isDelay &&
    matchPlans(parseLeafText(previous), parseLeafText({ ...edited, revisions: [] }))?.confidence !==
      'certain';
  if (edits.length === 0 || isOtherDeparture) return [];
  return findFellowPassengers(candidates, previous).map((leaf) =>
    addRevisions(leaf, shareRevisions(edits, previous, leaf), now),
  );
}

/** Cancels `plan` when a notice of `other` rebooks it or cancels its whole booking. */
export function cancelIfReplaced(plan: Leaf, other: Leaf, now: number): Leaf {
  const source = plan.cancelledAt === null ? findReplacingNotice(other, plan) : null;
  if (
    source === null ||
    plan.revisions.some(({ imagePath }) => imagePath === source.revision.imagePath)
  ) {
    return plan;
  }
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

/** Returns the notices that were imported before their plan, and match it as well as `target` does. */
function listOtherNotices(matches: UpdateMatch[], target: Leaf): Leaf[] {
  const isLikely = matches.some(
    ({ leaf, confidence }) => leaf.id === target.id && confidence === 'likely',
  );
  return matches
    .filter(({ confidence }) => confidence === 'certain' || (isLikely && confidence === 'likely'))
    .map(({ leaf }) => leaf)
    .filter(
      (leaf) =>
        leaf.id !== target.id &&
        isNoticeOnly(leaf) &&
        getFieldValue(leaf, 'ticketImagePath') === null,
    );
}

/** A rebooking that names only the new service keeps the route and booking of the leg that it replaces. */
function inheritRoute(incoming: Leaf, replaced: Leaf | undefined, now: number): Leaf {
  if (incoming.kind !== 'trip' || replaced?.kind !== 'trip' || replaced.isSensitive)
    return incoming;
  const { fields } = incoming;
  const replacedFields = replaced.fields;
  const hasRoute = (fields.originCode ?? fields.originName) !== null;
  const moveToZone = (value: DateValue | null, other: DateValue | null): DateValue | null =>
    value && { ...value, timeZone: (other ?? value).timeZone };
  const route = {
    ...Object.fromEntries(ROUTE_FIELDS.map((name) => [name, getFieldValue(replaced, name)])),
    departAt: moveToZone(fields.departAt, replacedFields.departAt),
    arriveAt: moveToZone(fields.arriveAt, replacedFields.arriveAt),
  };
  const bookingReference = fields.bookingReference ?? replacedFields.bookingReference;
  const [revision, ...edits] = listRevisions(incoming);
  const content = setFieldValues(revision.content, { ...(!hasRoute && route), bookingReference });
  return setRevisions(incoming, [{ ...revision, content }, ...edits], now);
}

/** Returns every change that storing `incoming` makes. A null `target` keeps it as its own leaf. */
export function planUpdate(
  candidates: readonly Leaf[],
  incoming: Leaf,
  target: Leaf | null,
  now: number,
  matches: UpdateMatch[] = listUpdateMatches(candidates, incoming),
): UpdatePlan {
  const absorbedLeaves =
    target === null || isNoticeOnly(incoming) ? [] : listOtherNotices(matches, target);
  // "Keep both" must leave the matching leaves as they are.
  const excludedLeaves =
    target === null ? matches.map(({ leaf }) => leaf) : [target, ...absorbedLeaves];
  const others = candidates.filter(({ id }) => excludedLeaves.every((leaf) => leaf.id !== id));
  const fellows = findFellowPassengers(others, target ?? incoming);

  const replacedLeg = others.find(
    (other) => findReplacingNotice(incoming, other)?.notice.isRestatement,
  );
  const mergedLeaf =
    target === null
      ? inheritRevisions(inheritRoute(incoming, replacedLeg, now), fellows.at(0), now)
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
  return { leaf: mergedLeaf, affectedLeaves, absorbedLeaves };
}
