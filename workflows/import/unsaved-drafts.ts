import { deleteLeafRow } from '@/database/leaf-repository';
import { listLeafScreenshots, listLeavesByContentHash } from '@/database/screenshot-repository';
import {
  collapseEventList,
  EVENT_LIST_FIELD,
  isEventList,
  isEventListNote,
  listUnsavedDrafts,
} from '@/domain/editing/draft-list';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { isAuthenticationRequired } from '@/domain/leaves/leaf-access';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { SqlConnection } from '@/services/sql-connection';
import { readDrafts } from '@/workflows/import/read-drafts';
import { writeImport, type SavedLeaf } from '@/workflows/import/save-import';
import { authorizeLeafOnAnyTier, getAccessContext } from '@/workflows/leaves/leaf-authorization';
import { requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export interface StoredScreenshotQuery {
  leafId: string;
  /** Selects one of the leaf's screenshots. When none matches, the first is used. */
  contentHash: string | null;
}

export interface UnsavedDrafts {
  screenshot: Screenshot;
  /** Not empty. */
  drafts: Draft[];
}

/** Returns what to save when `drafts` skip the review: an event list becomes one marked note. */
export function selectUnreviewedDrafts(
  context: WorkflowContext,
  screenshot: Screenshot,
  drafts: Draft[],
): Draft[] {
  if (!isEventList(drafts)) return drafts;
  const [note] = readDrafts(context, screenshot, 'note');
  return [collapseEventList(drafts, note, context.services.clock.getTime())];
}

async function findScreenshot(
  connection: SqlConnection,
  { leafId, contentHash }: StoredScreenshotQuery,
): Promise<Screenshot> {
  const screenshots = await listLeafScreenshots(connection, leafId);
  return screenshots.find((screenshot) => screenshot.contentHash === contentHash) ?? screenshots[0];
}

/** Prefers the leaf's kind to the detected one, since the user may have corrected it. */
function getListKind(leaf: Leaf): LeafKind | undefined {
  if (leaf.kind === 'event' || isEventListNote(leaf)) return 'event';
  return leaf.kind === 'trip' ? 'trip' : undefined;
}

/** Returns null when every leg or date has a leaf, and while the leaf is locked. It never prompts. */
export async function findUnsavedDrafts(
  context: WorkflowContext,
  query: StoredScreenshotQuery,
): Promise<UnsavedDrafts | null> {
  const { database } = context;
  const leaf = await requireLeaf(database, query.leafId);
  const accessContext = await getAccessContext(context);
  if (isAuthenticationRequired(leaf, accessContext)) return null;

  const screenshot = await findScreenshot(database, query);
  const leaves = await listLeavesByContentHash(database, screenshot.contentHash);
  const allDrafts = readDrafts(context, screenshot, getListKind(leaf));
  const drafts = listUnsavedDrafts(allDrafts, leaves, accessContext.now).map((draft) => ({
    ...draft,
    isSensitive: leaf.isSensitive,
  }));
  return drafts.length === 0 ? null : { screenshot, drafts };
}

/** True for an event list note that the user has not edited, moved, kept or scheduled. */
function isReplaceableNote(leaf: Leaf): boolean {
  const { editedFields, dueAt, customReminderAt, branchId, isAutoArchiveDisabled } = leaf;
  return (
    editedFields.length === 0 &&
    !isAutoArchiveDisabled &&
    (dueAt ?? customReminderAt ?? branchId) === null
  );
}

/** Adds leaves to a stored screenshot. They replace its event list note, unless that was changed. */
export async function saveAdditionalLeaves(
  context: WorkflowContext,
  query: StoredScreenshotQuery,
  drafts: ReviewedDraft[],
): Promise<{ leaves: SavedLeaf[]; isSourceDeleted: boolean }> {
  await authorizeLeafOnAnyTier(context, query.leafId);
  return commitChanges(context, async (transaction, now) => {
    const screenshot = await findScreenshot(transaction, query);
    const { leaves } = await writeImport(context, transaction, screenshot, drafts);
    const source = await requireLeaf(transaction, query.leafId);
    const isSourceDeleted = isEventListNote(source) && isReplaceableNote(source);
    if (isSourceDeleted) {
      await deleteLeafRow(transaction, source.id);
    } else if (isEventListNote(source)) {
      const uncertainFields = source.uncertainFields.filter(
        ({ fieldName }) => fieldName !== EVENT_LIST_FIELD,
      );
      await writeLeaf(transaction, { ...source, uncertainFields }, now);
    }
    return { leaves, isSourceDeleted };
  });
}
