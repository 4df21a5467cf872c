import {
  findLeaf,
  listLeavesByBookingReference,
  listLeavesByFlightNumber,
} from '@/database/leaf-repository';
import { findImportedLeafId } from '@/database/screenshot-repository';
import { insertUserAction } from '@/database/user-action-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import { createLeaf, type LeafOrigin } from '@/domain/leaves/leaf-creation';
import { mergeLeaf } from '@/domain/leaves/leaf-merge';
import { getRedactedTitle } from '@/domain/leaves/leaf-summary';
import { computeLeafSchedule, getLeafState } from '@/domain/leaves/lifecycle';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import type { TimeContext } from '@/domain/time/date-value';
import { findMatchingFlights } from '@/domain/trips/flight-match';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import type { DuplicateImport } from '@/workflows/import/prepare-import';
import { linkScreenshot, writeLeaf } from '@/workflows/leaves/write-leaf';
import { mergeTripGroups } from '@/workflows/trips/trip-groups';
import { commitChanges, getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export type ReviewedDraft = Draft & {
  /** What the user changed in the import sheet. */
  editedFields?: string[];
  /** The similar event that the user chose to update. */
  targetLeafId?: string;
};

/** What saving a draft did to one leaf. It holds no value of a sensitive leaf. */
export interface SavedLeaf {
  leafId: string;
  title: string;
  /** True when the draft was merged into an existing leaf. */
  isUpdate: boolean;
  /** True when that merge changed a field, so it can be undone. */
  hasChanges: boolean;
  changeTexts: string[];
  isArchived: boolean;
}

export interface SavedImport {
  status: 'saved';
  /** One for each leaf that was created or updated. */
  leaves: SavedLeaf[];
}

function describeSavedLeaf(leaf: Leaf, mergeTarget: Leaf | null, time: TimeContext): SavedLeaf {
  const hasChanges = mergeTarget !== null && leaf.lastUpdate !== mergeTarget.lastUpdate;
  return {
    leafId: leaf.id,
    title: getRedactedTitle(leaf),
    isUpdate: mergeTarget !== null,
    hasChanges,
    changeTexts: hasChanges && !leaf.isSensitive ? listChangeTexts(leaf, time) : [],
    isArchived: getLeafState(computeLeafSchedule(leaf), time.now) === 'archived',
  };
}

async function findMergeTargets(
  transaction: SqlConnection,
  leaf: Leaf,
  targetLeafId: string | undefined,
): Promise<Leaf[]> {
  if (targetLeafId !== undefined) {
    const target = await findLeaf(transaction, targetLeafId);
    return target?.kind === leaf.kind ? [target] : [];
  }
  if (leaf.kind !== 'trip' || leaf.fields.flightNumber === null) return [];
  const candidates = await listLeavesByFlightNumber(transaction, leaf.fields.flightNumber);
  return findMatchingFlights(candidates, leaf);
}

/** Returns the groups of the updated legs, and of the legs that share a booking with `legs`. */
async function listRelatedGroupIds(
  transaction: SqlConnection,
  legs: LeafOfKind<'trip'>[],
): Promise<string[]> {
  const relatedLeaves: Leaf[] = [...legs];
  for (const { fields } of legs) {
    if (fields.bookingReference === null) continue;
    relatedLeaves.push(
      ...(await listLeavesByBookingReference(transaction, fields.bookingReference)),
    );
  }
  return [...new Set(relatedLeaves.flatMap(({ tripGroupId }) => tripGroupId ?? []))];
}

/** Writes the leaves of one screenshot, and puts its legs and their related legs in one group. */
async function writeGroupedLeaves(
  transaction: SqlConnection,
  leaves: Leaf[],
  now: number,
): Promise<void> {
  const legs = leaves.filter((leaf) => leaf.kind === 'trip');
  const groupIds = await listRelatedGroupIds(transaction, legs);
  for (const leaf of leaves) {
    const tripGroupId = leaf.kind === 'trip' ? (groupIds.at(0) ?? legs[0].id) : leaf.tripGroupId;
    await writeLeaf(transaction, { ...leaf, tripGroupId }, now);
  }
  for (const sourceId of groupIds.slice(1)) {
    await mergeTripGroups(transaction, sourceId, groupIds[0], now);
  }
}

/** Writes a leaf for each draft. `screenshot` can be new, or stored with other leaves. */
export async function writeImport(
  context: WorkflowContext,
  transaction: SqlConnection,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
): Promise<SavedImport> {
  const rawText = getReadingOrderText(screenshot);
  const time = getTimeContext(context);
  const { now } = time;
  const mergedLeaves: Leaf[] = [];
  const targetsById = new Map<string, Leaf>();
  for (const draft of drafts) {
    const id = context.services.createUuid();
    const editedFields = draft.editedFields ?? [];
    const newLeaf = createLeaf(draft, { id, screenshot, rawText, editedFields, now });
    const matches = await findMergeTargets(transaction, newLeaf, draft.targetLeafId);
    const targets = matches.filter((match) => !targetsById.has(match.id));
    if (targets.length === 0) mergedLeaves.push(newLeaf);
    for (const target of targets) {
      targetsById.set(target.id, target);
      mergedLeaves.push(mergeLeaf(target, newLeaf));
    }
  }
  // These leaves share an image and its text, so one sensitive leaf makes all of them sensitive.
  const isSensitive = mergedLeaves.some((leaf) => leaf.isSensitive);
  const leaves = mergedLeaves.map((leaf) => ({ ...leaf, isSensitive }));

  await writeGroupedLeaves(transaction, leaves, now);
  for (const leaf of leaves) {
    await linkScreenshot(transaction, leaf.id, screenshot, now);
    await insertUserAction(transaction, { type: 'import', leaf, performedAt: now });
  }
  const savedLeaves = leaves.map((leaf) =>
    describeSavedLeaf(leaf, targetsById.get(leaf.id) ?? null, time),
  );
  return { status: 'saved', leaves: savedLeaves };
}

/** Stores a prepared screenshot and its drafts in one transaction. */
export function saveImport(
  context: WorkflowContext,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
): Promise<SavedImport | DuplicateImport> {
  return commitChanges(context, async (transaction, now) => {
    // Another import of the same image may have finished since this one was prepared.
    const leafId = await findImportedLeafId(transaction, screenshot, now);
    if (leafId !== null) return { status: 'duplicate', leafId };
    return writeImport(context, transaction, screenshot, drafts);
  });
}

export interface UpdateQuery {
  draft: ReviewedDraft;
  screenshot: LeafOrigin['screenshot'];
}

/** Returns the update that saving `draft` would make, or null when it would create a leaf. */
export async function previewUpdate(
  context: WorkflowContext,
  { draft, screenshot }: UpdateQuery,
): Promise<SavedLeaf | null> {
  const time = getTimeContext(context);
  const { editedFields = [] } = draft;
  const leaf = createLeaf(draft, { id: '', screenshot, rawText: '', editedFields, now: time.now });
  const target = (await findMergeTargets(context.database, leaf, draft.targetLeafId)).at(0);
  return target ? describeSavedLeaf(mergeLeaf(target, leaf), target, time) : null;
}
