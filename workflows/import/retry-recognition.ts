import { deleteLeafRow, listLeavesAwaitingRecognition } from '@/database/leaf-repository';
import { listLeafScreenshots, updateScreenshot } from '@/database/screenshot-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import { archiveIfOutdated } from '@/domain/leaves/outdated-import';
import { protectStoredLeaf } from '@/domain/secrets/leaf-privacy';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import { analyzeImage } from '@/workflows/import/analyze-image';
import { readDrafts } from '@/workflows/import/read-drafts';
import { writeImport } from '@/workflows/import/save-import';
import { selectUnreviewedDrafts } from '@/workflows/import/unsaved-drafts';
import { requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { coalesceTask } from '@/workflows/task-runner';
import { readWithSavedLeaves } from '@/workflows/updates/read-with-saved-leaves';
import { unlinkSimilarLeaves } from '@/workflows/updates/similar-leaves';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export interface RecognitionRetry {
  /** The leaf that now has the screenshot. It is another one when the text updated that. */
  leafId: string;
  isRecognized: boolean;
}

/** Keeps what the user did with `note` before it could be read. */
function inheritUserState(leaf: Leaf, note: Leaf): Leaf {
  return {
    ...(note.isReviewed ? leaf : archiveIfOutdated(leaf)),
    branchId: note.branchId,
    customReminderAt: note.customReminderAt,
    isAutoArchiveDisabled: note.isAutoArchiveDisabled,
    isReviewed: note.isReviewed,
    isSensitive: note.isSensitive || leaf.isSensitive,
    manuallyArchivedAt: note.manuallyArchivedAt,
    visibleLabel: note.visibleLabel ?? leaf.visibleLabel,
  };
}

/** Imports `screenshot` in place of `note`, whose id the first new leaf takes. Returns a leaf id. */
async function replaceNote(
  context: WorkflowContext,
  transaction: SqlConnection,
  note: Leaf,
  screenshot: Screenshot,
): Promise<string> {
  await unlinkSimilarLeaves(transaction, note, context.services.clock.getTime());
  await deleteLeafRow(transaction, note.id);
  const allDrafts = await readWithSavedLeaves(transaction, screenshot, (part) =>
    readDrafts(context, part),
  );
  const drafts = selectUnreviewedDrafts(context, screenshot, allDrafts);
  const { leaves } = await writeImport(context, transaction, screenshot, drafts, {
    isReviewed: false,
    adjustNewLeaf: (leaf, draftIndex) =>
      inheritUserState(draftIndex === 0 ? { ...leaf, id: note.id } : leaf, note),
  });
  return leaves[0].leafId;
}

/** Reads the image of a leaf whose recognition failed. An edited leaf gains only the raw text. */
export async function retryRecognition(
  context: WorkflowContext,
  leafId: string,
): Promise<RecognitionRetry> {
  const { imagePath } = await requireLeaf(context.database, leafId);
  const screenshots = await listLeafScreenshots(context.database, leafId);
  const image = screenshots.find((other) => other.imagePath === imagePath) ?? screenshots[0];
  const { hasRecognitionFailed, ...analysis } = await analyzeImage(context, image);

  return commitChanges(context, async (transaction, now) => {
    const leaf = await requireLeaf(transaction, leafId);
    // Another retry may have succeeded meanwhile.
    if (leaf.recognitionFailureCount === 0) return { leafId, isRecognized: true };
    if (hasRecognitionFailed) {
      const recognitionFailureCount = leaf.recognitionFailureCount + 1;
      await writeLeaf(transaction, { ...leaf, recognitionFailureCount }, now);
      return { leafId, isRecognized: false };
    }

    const screenshot = { ...image, ...analysis };
    await updateScreenshot(transaction, screenshot);
    if (leaf.kind === 'note' && leaf.editedFields.length === 0 && screenshots.length === 1) {
      const newLeafId = await replaceNote(context, transaction, leaf, screenshot);
      return { leafId: newLeafId, isRecognized: true };
    }
    const texts = (await listLeafScreenshots(transaction, leafId)).map(getReadingOrderText);
    const recognizedLeaf = { ...leaf, rawText: texts.join('\n\n'), recognitionFailureCount: 0 };
    await writeLeaf(transaction, protectStoredLeaf(recognizedLeaf), now);
    return { leafId, isRecognized: true };
  });
}

export const retryFailedRecognitions = coalesceTask('retryFailedRecognitions', async (context) => {
  for (const { id } of await listLeavesAwaitingRecognition(context.database)) {
    await context.services.logger.logRejection('retryRecognition', retryRecognition(context, id));
  }
});
