import { selectLeaves } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { createNotice, type Notice } from '@/domain/updates/notice';
import { addScreenshot } from '@/test/add-screenshot';
import type { TestContext } from '@/test/create-test-context';
import { buildDraft } from '@/test/leaf-builders';
import { createInputFromText } from '@/test/screen-text';
import { prepareImport, type PendingImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';

interface ScreenOptions {
  capturedAt?: number;
  isReviewed?: boolean;
}

/** Returns the sketch of a chat. See `createInputFromText`. */
export function buildChat(contactName: string, ...messages: string[]): string {
  return [`@header ${contactName}`, ...messages, '', 'Message'].join('\n');
}

/** Lays out a sketch. Its `@header` row becomes the name at the top of a chat. */
export function createScreenInput(sketch: string): ReturnType<typeof createInputFromText> {
  const [, header, body] = /^(?:@header (.*)\n)?([^]*)$/.exec(sketch) ?? [];
  const input = createInputFromText(body);
  if (!header) return input;
  const headerLine = { text: header, frame: { left: 340, top: 170, width: 100, height: 30 } };
  return { ...input, lines: [headerLine, ...input.lines] };
}

async function prepareScreen(
  context: TestContext,
  sketch: string,
  capturedAt?: number,
): Promise<PendingImport> {
  const source = addScreenshot(context.services, { ...createScreenInput(sketch), capturedAt });
  const preparation = await prepareImport(context, source);
  if (preparation.status !== 'ready') throw new Error(`Import status is ${preparation.status}`);
  return preparation;
}

/** Imports a sketch, accepts what the import sheet suggests, and returns the path of its image. */
export async function importScreen(
  context: TestContext,
  sketch: string,
  { capturedAt, isReviewed }: ScreenOptions = {},
): Promise<string> {
  const { screenshot, drafts } = await prepareScreen(context, sketch, capturedAt);
  await saveImport(context, screenshot, drafts, { isReviewed });
  return screenshot.imagePath;
}

/** Updates a leaf from a screenshot that was read as a note with the given notice. */
export async function addNotice(
  context: TestContext,
  values: Partial<Notice>,
  targetLeafId: string,
): Promise<void> {
  const { screenshot } = await prepareScreen(context, 'Notice');
  const draft = { ...buildDraft({ kind: 'note' }), notice: createNotice(values), targetLeafId };
  await saveImport(context, screenshot, [draft]);
}

/** Includes archived leaves. Those with a date come first, earliest first. */
export function listAllLeaves({ database }: TestContext): Promise<Leaf[]> {
  return selectLeaves(database, 'ORDER BY due_at NULLS LAST, row_id', []);
}
