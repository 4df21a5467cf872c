import type { Leaf } from '@/domain/leaves/leaf';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Sets the position of a place or an event. Null `coordinates` removes it. */
export async function setLeafCoordinates(
  context: WorkflowContext,
  leafId: string,
  coordinates: Coordinates | null,
): Promise<void> {
  requirePro(context);
  const original = await requireLeaf(context.database, leafId);
  const edited = { ...original, fields: { ...original.fields, coordinates } } as Leaf;
  await editLeaf(context, leafId, { original, edited });
}
