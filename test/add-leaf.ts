import type { Leaf } from '@/domain/leaves/leaf';
import { addScreenshot } from '@/test/add-screenshot';
import type { TestContext } from '@/test/create-test-context';
import { buildDate, buildDraft, type DraftOptions } from '@/test/leaf-builders';
import { prepareImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

/** Imports a screenshot of `lines` at the clock's time, and saves it as the given draft. */
export async function addLeaf(
  context: TestContext,
  options: DraftOptions & { lines?: string[]; capturedAt?: number; targetLeafId?: string | null },
): Promise<Leaf> {
  const draft = buildDraft(options);
  // Test events share a default title, so they are kept apart unless a test names a target.
  const {
    lines = [draft.title],
    capturedAt,
    targetLeafId = draft.kind === 'event' ? null : undefined,
  } = options;
  const source = addScreenshot(context.services, { lines, capturedAt });
  const preparation = await prepareImport(context, source);
  if (preparation.status !== 'ready') throw new Error(`Import status is ${preparation.status}`);
  const result = await saveImport(context, preparation.screenshot, [{ ...draft, targetLeafId }]);
  if (result.status !== 'saved') throw new Error(`Import status is ${result.status}`);
  return requireLeaf(context.database, result.leaves[0].leafId);
}

/** `start` is in the format of `buildDate`. */
export function addEvent(context: TestContext, title: string, start: string): Promise<Leaf> {
  return addLeaf(context, { kind: 'event', title, fields: { start: buildDate(start) } });
}
