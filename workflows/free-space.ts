import { AppError } from '@/domain/app-error';
import type { WorkflowContext } from '@/workflows/workflow-context';

// Reserved for a thumbnail and the database journal.
const RESERVED_BYTES = 5_000_000;

export async function requireFreeSpace(context: WorkflowContext, byteCount: number): Promise<void> {
  const availableBytes = await context.services.fileStore.getAvailableBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (availableBytes >= requiredBytes) return;
  throw new AppError('storageFull', `availableBytes ${availableBytes} is below ${requiredBytes}`);
}
