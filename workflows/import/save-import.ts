import {
  findLeaf,
  listLeavesByBookingReference,
  listLeavesByFlightNumber,
} from '@/database/leaf-repository';
import { attachScreenshot, findImportedLeafId } from '@/database/screenshot-repository';
import { insertUserAction } from '@/database/user-action-repository';
import type { Draft } from '@/domain/draft';
import type { Leaf } from '@/domain/leaf';
import { createLeaf } from '@/domain/leaf-creation';
import { isSameFlight } from '@/domain/leaf-match';
import { mergeLeaf } from '@/domain/leaf-merge';
import type { Screenshot } from '@/domain/screenshot';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import type { DuplicateImport } from '@/workflows/import/prepare-import';
import { writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export type ReviewedDraft = Draft & {
  /** What the user changed in the import sheet. */
  editedFields?: string[];
  /** The similar event that the user chose to update. */
  targetLeafId?: string;
};

export interface SavedImport {
  status: 'saved';
  /** One for each draft. `isUpdate` is true when the draft was merged into an existing leaf. */
  leaves: { leafId: string; isUpdate: boolean }[];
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
      result.leaves.push({ leafId: leaf.id, isUpdate });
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
