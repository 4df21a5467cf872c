import { findLeaf } from '@/database/leaf-repository';
import { findImportedLeafId, listLeavesByContentHash } from '@/database/screenshot-repository';
import { insertUserAction } from '@/database/user-action-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import { isCalendarEntryOutdated } from '@/domain/leaves/calendar-entry';
import type { Leaf } from '@/domain/leaves/leaf';
import { createLeaf } from '@/domain/leaves/leaf-creation';
import { getRedactedTitle } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import type { TimeContext } from '@/domain/time/date-value';
import { findLastUpdate } from '@/domain/updates/apply-update';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import type { DuplicateImport } from '@/workflows/import/prepare-import';
import { linkScreenshot, requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { groupImportedLegs } from '@/workflows/trips/group-imported-legs';
import { planImport, type IncomingLeaf, type ReviewedDraft } from '@/workflows/updates/plan-import';
import { absorbLeaf, linkSimilarLeaves } from '@/workflows/updates/similar-leaves';
import { commitChanges, getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

/** What saving a draft did to one leaf. It holds no value of a sensitive leaf. */
export interface SavedLeaf {
  leafId: string;
  title: string;
  /** True when the leaf existed before. */
  isUpdate: boolean;
  /** For an update, the argument of `undoUpdate`. */
  undoImagePath: string | null;
  changeTexts: string[];
  isArchived: boolean;
  hasOutdatedCalendarEntry: boolean;
}

export interface SavedImport {
  status: 'saved';
  /** One for each leaf that was created or changed. */
  leaves: SavedLeaf[];
}

interface SaveOptions {
  /** False for automatic and bulk import, which store a `likely` match in `similarLeafIds`. */
  isReviewed?: boolean;
  /** Changes the leaf that a draft becomes when it updates no other. */
  adjustNewLeaf?(leaf: Leaf, draftIndex: number): Leaf;
}

export function describeSavedLeaf(leaf: Leaf, previous: Leaf | null, time: TimeContext): SavedLeaf {
  return {
    leafId: leaf.id,
    title: getRedactedTitle(leaf),
    isUpdate: previous !== null,
    undoImagePath: (previous && findLastUpdate(leaf)?.imagePath) ?? null,
    changeTexts: previous === null || leaf.isSensitive ? [] : listChangeTexts(previous, leaf, time),
    isArchived: getLeafState(leaf, time.now) === 'archived',
    hasOutdatedCalendarEntry: isCalendarEntryOutdated(leaf),
  };
}

export function createIncomingLeaves(
  { services }: WorkflowContext,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
): IncomingLeaf[] {
  const origin = {
    screenshot,
    rawText: getReadingOrderText(screenshot),
    now: services.clock.getTime(),
  };
  return drafts.map((draft) => {
    const { editedFields = [] } = draft;
    return {
      draft,
      leaf: createLeaf(draft, { ...origin, id: services.createUuid(), editedFields }),
    };
  });
}

/** Creates or updates a leaf for each draft. `screenshot` can be new, or stored with other leaves. */
export async function writeImport(
  context: WorkflowContext,
  transaction: SqlConnection,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
  { isReviewed = true, adjustNewLeaf = (leaf) => leaf }: SaveOptions = {},
): Promise<SavedImport> {
  const incomingLeaves = createIncomingLeaves(context, screenshot, drafts);
  const time = getTimeContext(context);
  const { now } = time;
  const linkedLeaves = await listLeavesByContentHash(transaction, screenshot.contentHash);
  const linkedLeafIds = new Set(linkedLeaves.map(({ id }) => id));
  const previousLeaves = new Map<string, Leaf | null>();
  let newGroupId: string | undefined;

  for (const [index, incoming] of incomingLeaves.entries()) {
    const options = {
      isReviewed,
      excludedIds: linkedLeafIds,
      isLastDraft: index === drafts.length - 1,
    };
    const { leaf, affectedLeaves, absorbedLeaves, similarLeaf } = await planImport(
      transaction,
      { ...incoming, leaf: adjustNewLeaf(incoming.leaf, index) },
      options,
    );
    for (const changedLeaf of [leaf, ...affectedLeaves]) {
      const { id } = changedLeaf;
      if (!previousLeaves.has(id)) previousLeaves.set(id, await findLeaf(transaction, id));
      // `groupImportedLegs` would otherwise write each later leg a second time.
      const isNewLeg = changedLeaf.kind === 'trip' && previousLeaves.get(id) === null;
      const tripGroupId = changedLeaf.tripGroupId ?? (isNewLeg ? (newGroupId ??= id) : null);
      await writeLeaf(transaction, { ...changedLeaf, tripGroupId }, now);
    }
    for (const absorbedLeaf of absorbedLeaves) {
      await absorbLeaf(transaction, absorbedLeaf, leaf.id, now);
      previousLeaves.delete(absorbedLeaf.id);
    }
    if (similarLeaf !== null) await linkSimilarLeaves(transaction, [leaf.id, similarLeaf.id], now);
    await linkScreenshot(transaction, leaf.id, screenshot, now);
    await insertUserAction(transaction, { type: 'import', leaf, performedAt: now });
    linkedLeafIds.add(leaf.id);
  }

  await groupImportedLegs(
    transaction,
    [...new Set([...linkedLeafIds, ...previousLeaves.keys()])],
    previousLeaves,
    now,
  );
  const leaves: SavedLeaf[] = [];
  for (const [leafId, previous] of previousLeaves) {
    const savedLeaf = describeSavedLeaf(await requireLeaf(transaction, leafId), previous, time);
    if (linkedLeafIds.has(leafId) || savedLeaf.changeTexts.length > 0) leaves.push(savedLeaf);
  }
  return { status: 'saved', leaves };
}

/** Stores a prepared screenshot and its drafts in one transaction. */
export function saveImport(
  context: WorkflowContext,
  screenshot: Screenshot,
  drafts: ReviewedDraft[],
  options?: SaveOptions,
): Promise<SavedImport | DuplicateImport> {
  return commitChanges(context, async (transaction, now) => {
    // Another import of the same image may have finished since this one was prepared.
    const leafId = await findImportedLeafId(transaction, screenshot, now);
    if (leafId !== null)
      return { status: 'duplicate', leafId, contentHash: screenshot.contentHash };
    return writeImport(context, transaction, screenshot, drafts, options);
  });
}
