import { listChangedRowIds } from '@/database/leaf-changes';
import { listActiveRows } from '@/database/leaf-repository';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { compareByUrgency, getNextTransitionAt } from '@/domain/leaves/urgency';
import { insertSorted } from '@/domain/sorted-array';
import type { ActiveLeafEntry } from '@/workflows/process-state';
import { coalesceTask } from '@/workflows/task-runner';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

/** Reads only the leaves that a write or the time has changed, and moves each to its new index. */
async function applyLeafChanges(context: WorkflowContext): Promise<void> {
  const { database, state } = context;
  const previous = state.activeLeaves;
  const writtenRowIds = await listChangedRowIds(database, previous.changeCount);
  const { now, isPro } = getTierContext(context);
  const isReusable = isPro === previous.isPro && now >= previous.readAt;
  if (isReusable && writtenRowIds.length === 0 && now < previous.expiresAt) return;

  const changedRowIds = new Set(writtenRowIds);
  const entries: ActiveLeafEntry[] = [];
  for (const entry of isReusable ? previous.entries : []) {
    if (entry.expiresAt <= now) changedRowIds.add(entry.rowId);
    else if (!changedRowIds.has(entry.rowId)) entries.push(entry);
  }

  const rows = await listActiveRows(database, now, isReusable ? [...changedRowIds] : undefined);
  const compareEntries = (first: ActiveLeafEntry, second: ActiveLeafEntry): number =>
    compareByUrgency(first.summary, second.summary, now) || first.rowId - second.rowId;
  for (const { rowId, leaf } of rows) {
    const summary = redactLeaf(leaf, { now, isPro });
    const expiresAt = getNextTransitionAt(summary, now);
    insertSorted(entries, { rowId, summary, expiresAt }, compareEntries);
  }
  state.activeLeaves = {
    entries,
    summaries: entries.map(({ summary }) => summary),
    changeCount: previous.changeCount + writtenRowIds.length,
    isPro,
    readAt: now,
    expiresAt: entries.reduce(
      (earliestAt, entry) => Math.min(earliestAt, entry.expiresAt),
      Infinity,
    ),
  };
}

/** Brings `state.activeLeaves` up to date. */
export const refreshActiveLeaves = coalesceTask('refreshActiveLeaves', applyLeafChanges);
