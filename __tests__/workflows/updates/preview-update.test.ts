import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES, GATE_CHANGE_LINES, ITINERARY_LINES } from '@/test/import-fixtures';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { prepareImport, type PendingImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';
import { previewUpdate } from '@/workflows/updates/preview-update';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function previewLines(storedLines: string[], lines: string[]) {
  await importScreenshot(context, addScreenshot(context.services, { lines: storedLines }));
  const source = addScreenshot(context.services, { lines });
  const { screenshot, drafts } = (await prepareImport(context, source)) as PendingImport;
  const { candidateIds } = await previewUpdate(context, { draft: drafts[0], screenshot });
  return { screenshot, draft: { ...drafts[0], candidateIds } };
}

test('a draft that no stored leaf affects has no candidates', async () => {
  const { draft } = await previewLines(EVENT_LINES, ['Dentist on Saturday at 10am']);

  expect(draft.candidateIds).toEqual([]);
});

test('a draft that is saved with the candidates of its preview updates the match', async () => {
  context.services.clock.setTime('2027-03-12T08:00-05:00');
  const { screenshot, draft } = await previewLines(ITINERARY_LINES, GATE_CHANGE_LINES);

  const result = await saveImport(context, screenshot, [draft]);

  expect(result).toMatchObject({ leaves: [{ isUpdate: true, changeTexts: ['Gate B31'] }] });
});
