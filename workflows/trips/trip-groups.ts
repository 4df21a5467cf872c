import {
  findTripGroup,
  listActiveTripGroupIds,
  listTripGroupLeaves,
  updateTripGroup,
} from '@/database/trip-group-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { deriveTripGroupName, DEFAULT_TRIP_GROUP_NAME } from '@/domain/trips/trip-group-name';
import { sortTimeline } from '@/domain/trips/trip-timeline';
import type { SqlConnection } from '@/services/sql-connection';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export interface TripGroupView {
  id: string;
  /** Its stored name, or else a derived one. */
  name: string;
  /** In timeline order, then the undated ones. Includes archived leaves. */
  leaves: LeafSummary[];
}

async function readTripGroup(
  context: WorkflowContext,
  connection: SqlConnection,
  id: string,
): Promise<TripGroupView> {
  const group = await findTripGroup(connection, id);
  // A leaf keeps its group id under any kind, so that changing the kind back restores it.
  const members = (await listTripGroupLeaves(connection, id)).filter(({ kind }) =>
    TRIP_GROUP_KINDS.includes(kind),
  );
  const leaves = sortTimeline(summarizeLeaves(context, members));
  return { id, name: group?.name ?? deriveTripGroupName(leaves), leaves };
}

export function getTripGroupView(
  context: WorkflowContext,
  tripGroupId: string,
): Promise<TripGroupView> {
  return readTripGroup(context, context.database, tripGroupId);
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

/** Stores the name of the group that `leaf` is about to leave, if that would change it. */
export async function persistTripGroupName(
  context: WorkflowContext,
  transaction: SqlConnection,
  leaf: Leaf,
): Promise<void> {
  if (leaf.kind !== 'trip' || leaf.tripGroupId === null) return;
  const { id, name, leaves } = await readTripGroup(context, transaction, leaf.tripGroupId);
  const remainingLeaves = leaves.filter((other) => other.id !== leaf.id);
  if (remainingLeaves.length === 0 || name === DEFAULT_TRIP_GROUP_NAME) return;
  if (name !== deriveTripGroupName(remainingLeaves))
    await updateTripGroup(transaction, { id, name });
}

/** A null `tripGroupId` removes the leaf from its group. A trip then starts a group of its own. */
export async function setLeafTripGroup(
  context: WorkflowContext,
  leafId: string,
  tripGroupId: string | null,
): Promise<void> {
  requirePro(context);
  await authorizeLeaf(context, leafId);
  await commitChanges(context, async (transaction, now) => {
    const leaf = await requireLeaf(transaction, leafId);
    if (leaf.tripGroupId === tripGroupId) return;
    await persistTripGroupName(context, transaction, leaf);
    const ownGroupId = leaf.kind === 'trip' ? context.services.createUuid() : null;
    await writeLeaf(transaction, { ...leaf, tripGroupId: tripGroupId ?? ownGroupId }, now);
  });
}
