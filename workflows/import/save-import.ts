import {
  findLeaf,
  listLeavesByBookingReference,
  listLeavesByFlightNumber,
} from '@/database/leaf-repository';
import { attachScreenshot, findImportedLeafId } from '@/database/screenshot-repository';
import { insertUserAction } from '@/database/user-action-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { createLeaf, type LeafOrigin } from '@/domain/leaves/leaf-creation';
import { isSameFlight } from '@/domain/leaves/leaf-match';
import { mergeLeaf } from '@/domain/leaves/leaf-merge';
import { REDACTED_TITLE } from '@/domain/leaves/leaf-summary';
import { computeLeafSchedule, getLeafState } from '@/domain/leaves/lifecycle';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import type { TimeContext } from '@/domain/time/date-value';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import type { DuplicateImport } from '@/workflows/import/prepare-import';
import { writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export type ReviewedDraft = Draft & {
  /** What the user changed in the import sheet. */
  editedFields?: string[];
  /** The similar event that the user chose to update. */
  targetLeafId?: string;
};

/** What saving one draft did. It holds no value of a sensitive leaf. */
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
  /** One for each draft. */
  leaves: SavedLeaf[];
}

function describeSavedLeaf(leaf: Leaf, mergeTarget: Leaf | null, time: TimeContext): SavedLeaf {
  const hasChanges = mergeTarget !== null && leaf.lastUpdate !== mergeTarget.lastUpdate;
  return {
    leafId: leaf.id,
    title: leaf.isSensitive ? (leaf.visibleLabel ?? REDACTED_TITLE) : leaf.title,
    isUpdate: mergeTarget !== null,
    hasChanges,
    changeTexts: hasChanges && !leaf.isSensitive ? listChangeTexts(leaf, time) : [],
    isArchived: getLeafState(computeLeafSchedule(leaf), time.now) === 'archived',
  };
}

async function findMergeTarget(
  transaction: SqlConnection,
  leaf: Leaf,
  targetLeafId: string | undefined,
): Promise<Leaf | null> {
  if (targetLeafId !== undefined) {
    const target = await findLeaf(transaction, targetLeafId);
    return target?.kind === leaf.kind ? target : null;
  }
  if (leaf.kind !== 'trip' || leaf.fields.flightNumber === null) return null;
  const candidates = await listLeavesByFlightNumber(transaction, leaf.fields.flightNumber);
  return candidates.find((candidate) => isSameFlight(candidate, leaf)) ?? null;
}

/** Legs join the group of a leg that they update or share a booking with, else start one. */
async function findTripGroupId(transaction: SqlConnection, leaves: Leaf[]): Promise<string | null> {
  const legs = leaves.filter((leaf) => leaf.kind === 'trip');
  const relatedLeaves: Leaf[] = [...legs];
  for (const { fields } of legs) {
    if (fields.bookingReference === null) continue;
    relatedLeaves.push(
      ...(await listLeavesByBookingReference(transaction, fields.bookingReference)),
    );
  }
  const groupedLeaf = relatedLeaves.find((leaf) => leaf.tripGroupId !== null);
  return groupedLeaf?.tripGroupId ?? legs.at(0)?.id ?? null;
}

/** Stores a prepared screenshot and its drafts in one transaction. */
export function saveImport(
  context: WorkflowContext,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
): Promise<SavedImport | DuplicateImport> {
  const rawText = getReadingOrderText(screenshot);
  const time = getTimeContext(context);
  return commitChanges(context, async (transaction, now) => {
    // Another import of the same image may have finished since this one was prepared.
    const leafId = await findImportedLeafId(transaction, screenshot, now);
    if (leafId !== null) return { status: 'duplicate', leafId };

    const leaves: Leaf[] = [];
    const result: SavedImport = { status: 'saved', leaves: [] };
    for (const draft of drafts) {
      const id = context.services.createUuid();
      const editedFields = draft.editedFields ?? [];
      const newLeaf = createLeaf(draft, { id, screenshot, rawText, editedFields, now });
      const target = await findMergeTarget(transaction, newLeaf, draft.targetLeafId);
      const isUpdate = target !== null && !leaves.some((leaf) => leaf.id === target.id);
      const leaf = isUpdate ? mergeLeaf(target, newLeaf) : newLeaf;
      leaves.push(leaf);
      result.leaves.push(describeSavedLeaf(leaf, isUpdate ? target : null, time));
    }

    const sharedGroupId = await findTripGroupId(transaction, leaves);
    for (const leaf of leaves) {
      const tripGroupId = leaf.tripGroupId ?? (leaf.kind === 'trip' ? sharedGroupId : null);
      await writeLeaf(transaction, { ...leaf, tripGroupId }, now);
      await attachScreenshot(transaction, leaf.id, screenshot);
      await insertUserAction(transaction, { type: 'import', leaf, performedAt: now });
    }
    return result;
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
  const target = await findMergeTarget(context.database, leaf, draft.targetLeafId);
  return target && describeSavedLeaf(mergeLeaf(target, leaf), target, time);
}
