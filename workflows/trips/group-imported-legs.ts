import { listLeavesByBookingReference } from '@/database/leaf-repository';
import {
  findTripGroup,
  listTripGroupLeaves,
  updateTripGroup,
} from '@/database/trip-group-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { getFieldValue } from '@/domain/updates/plan-fields';
import type { SqlConnection } from '@/services/sql-connection';
import { requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';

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

/**
 * Puts the legs among `leafIds`, and the other legs of their bookings, in one group. An import that
 * adds no leg and no booking regroups nothing, so a leg that the user moved stays where it is.
 */
export async function groupImportedLegs(
  transaction: SqlConnection,
  leafIds: string[],
  previousLeaves: ReadonlyMap<string, Leaf | null>,
  now: number,
): Promise<void> {
  const leaves = await Promise.all(leafIds.map((id) => requireLeaf(transaction, id)));
  const legs = leaves.filter((leaf) => leaf.kind === 'trip');
  const changedLegs = legs.filter(({ id, fields }) => {
    const previous = previousLeaves.get(id);
    return (
      previous === null ||
      (!!previous && getFieldValue(previous, 'bookingReference') !== fields.bookingReference)
    );
  });
  if (changedLegs.length === 0) return;

  const relatedLegs: Leaf[] = [...legs];
  for (const reference of new Set(
    changedLegs.flatMap(({ fields }) => fields.bookingReference ?? []),
  )) {
    relatedLegs.push(...(await listLeavesByBookingReference(transaction, reference)));
  }
  const isNew = ({ id }: Leaf): boolean => previousLeaves.get(id) === null;
  const orderedLegs = [...relatedLegs.filter((leg) => !isNew(leg)), ...relatedLegs.filter(isNew)];
  const [targetId, ...sourceIds] = new Set(
    orderedLegs.flatMap(({ tripGroupId }) => tripGroupId ?? []),
  );
  for (const sourceId of sourceIds) await mergeTripGroups(transaction, sourceId, targetId, now);
}
