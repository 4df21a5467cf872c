import { createCalendarRecord } from '@/domain/leaves/calendar-entry';
import { clearArchiveOverrides, getLeafState, markLeafOpened } from '@/domain/leaves/lifecycle';
import {
  authorizeLeaf,
  authorizeLeafOnAnyTier,
  requirePro,
} from '@/workflows/leaves/leaf-authorization';
import { updateLeaf, type LeafUpdater } from '@/workflows/leaves/write-leaf';
import type { WorkflowContext } from '@/workflows/workflow-context';

export async function completeLeaf(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeaf(context, leafId);
  const markCompleted: LeafUpdater = (leaf, now) =>
    getLeafState(leaf, now) === 'archived' ? leaf : { ...leaf, completedAt: now };
  await updateLeaf(context, leafId, markCompleted, 'archive');
}

/** Unlike `restoreLeaf`, this leaves an overdue note overdue. */
export async function undoLeafArchival(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeafOnAnyTier(context, leafId);
  await updateLeaf(context, leafId, clearArchiveOverrides);
}

/** A null `customReminderAt` removes the reminder. */
export async function setCustomReminder(
  context: WorkflowContext,
  leafId: string,
  customReminderAt: number | null,
): Promise<void> {
  requirePro(context);
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) => ({
    ...markLeafOpened(leaf, now),
    customReminderAt,
  }));
}

export async function setAutoArchiveDisabled(
  context: WorkflowContext,
  leafId: string,
  isAutoArchiveDisabled: boolean,
): Promise<void> {
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) => ({
    ...markLeafOpened(leaf, now),
    isAutoArchiveDisabled,
  }));
}

/** Records that the user has changed or deleted the leaf's outdated calendar entry. */
export async function confirmCalendarEntry(
  context: WorkflowContext,
  leafId: string,
): Promise<void> {
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf) => ({ ...leaf, ...createCalendarRecord(leaf) }));
}
