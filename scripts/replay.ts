// Imports the screenshots of each JSON line of standard input into an empty Pro installation,
// accepts what the import sheet suggests, and prints the resulting leaves.
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { selectLeaves } from '@/database/leaf-repository';
import { getLeafState, resolveOccurrence } from '@/domain/leaves/lifecycle';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { extractionInputSchema } from '@/scripts/extraction-input-schema';
import { serializeDraft } from '@/scripts/serialize-draft';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { prepareImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';

const sequenceSchema = z.object({ screenshots: z.array(extractionInputSchema).min(1) });

async function replaySequence(screenshots: ExtractionInput[]): Promise<object[]> {
  const context = await createTestContext(PRO_SETTINGS);
  const { clock } = context.services;
  for (const input of screenshots) {
    clock.setTime(input.capturedAt);
    clock.setTimeZone(input.timeZone);
    clock.setLocale(input.locale);
    const preparation = await prepareImport(context, addScreenshot(context.services, input));
    if (preparation.status === 'ready')
      await saveImport(context, preparation.screenshot, preparation.drafts);
  }
  const now = Math.max(...screenshots.map(({ capturedAt }) => capturedAt));
  const leaves = await selectLeaves(context.database, 'ORDER BY due_at NULLS LAST, row_id', []);
  return leaves
    .map((leaf) => resolveOccurrence(leaf, now))
    .map((leaf) => ({
      ...serializeDraft({ ...leaf, isTicket: false, suggestions: {} }),
      state: getLeafState(leaf, now),
    }));
}

async function replayStandardInput(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    const { screenshots } = sequenceSchema.parse(JSON.parse(line));
    console.log(JSON.stringify({ leaves: await replaySequence(screenshots) }));
  }
}

void replayStandardInput();
