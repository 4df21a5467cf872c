import {
  findTripGroup,
  listActiveTripGroupIds,
  listTripGroupLeaves,
  updateTripGroup,
} from '@/database/trip-group-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getStartTimestamp } from '@/domain/time/date-value';
import { deriveTripGroupName } from '@/domain/trips/trip-group-name';
import type { SqlConnection } from '@/services/sql-connection';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { updateLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export interface TripGroupView {
  id: string;
  /** The user's name for it, or else a derived one. */
  name: string;
  /** In departure order. Both lists include archived leaves. */
  legs: LeafSummary[];
  places: LeafSummary[];
}

// `dueAt` would misplace a leg that was restored after its arrival.
function getStartAt({ period }: LeafSummary): number {
  return period === null ? Number.MAX_SAFE_INTEGER : getStartTimestamp(period.start);
}

export async function getTripGroupView(
  context: WorkflowContext,
  tripGroupId: string,
): Promise<TripGroupView> {
  const group = await findTripGroup(context.database, tripGroupId);
  const leaves = summarizeLeaves(context, await listTripGroupLeaves(context.database, tripGroupId));
  const legs = leaves
    .filter(({ kind }) => kind === 'trip')
    .sort((first, second) => getStartAt(first) - getStartAt(second));
  const places = leaves.filter(({ kind }) => kind === 'place');
  return { id: tripGroupId, name: group?.name ?? deriveTripGroupName(legs), legs, places };
}

export async function listActiveTripGroups(context: WorkflowContext): Promise<TripGroupView[]> {
  const ids = await listActiveTripGroupIds(context.database, context.services.clock.getTime());
  return Promise.all(ids.map((id) => getTripGroupView(context, id)));
}

/** A blank `name` returns the group to its derived name. */
export async function renameTripGroup(
  context: WorkflowContext,
  tripGroupId: string,
  name: string,
): Promise<void> {
  requirePro(context);
  await commitChanges(context, (transaction) =>
    updateTripGroup(transaction, { id: tripGroupId, name: name.trim() || null }),
  );
}

/** A null `tripGroupId` removes the place from its group. */
export async function setPlaceTripGroup(
  context: WorkflowContext,
  leafId: string,
  tripGroupId: string | null,
): Promise<void> {
  requirePro(context);
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf) => ({ ...leaf, tripGroupId }));
}

/** Moves the leaves of `sourceId` to `targetId`, and also its name unless that group has one. */
export async function mergeTripGroups(
  transaction: SqlConnection,
  sourceId: string,
  targetId: string,
  now: number,
): Promise<void> {
  const source = await findTripGroup(transaction, sourceId);
  const target = await findTripGroup(transaction, targetId);
  await updateTripGroup(transaction, { id: targetId, name: target?.name ?? source?.name ?? null });
  for (const leaf of await listTripGroupLeaves(transaction, sourceId)) {
    await writeLeaf(transaction, { ...leaf, tripGroupId: targetId }, now);
  }
}
