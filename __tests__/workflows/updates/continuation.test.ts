import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { TEST_TIME } from '@/test/leaf-builders';
import { importScreen, listAllLeaves } from '@/test/update-builders';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { undoUpdate } from '@/workflows/updates/undo-update';

const ROWS = [
  '# Barley Risotto',
  '## Ingredients',
  '1 cup barley',
  '2 shallots',
  '4 cups stock',
  '2 tbsp butter',
  '## Method',
  '1. Soften the shallots in the butter.',
  '2. Toast the barley for two minutes.',
  '3. Add the stock and simmer.',
];
const PARTS = [ROWS.slice(0, 5), ROWS.slice(3, 8), ROWS.slice(7)].map((rows) => rows.join('\n'));

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
  context.services.clock.advanceTime(10 * MINUTE_MS);
});

function importPart(index: number, intervalMs = 10 * SECOND_MS) {
  return importScreen(context, PARTS[index], { capturedAt: TEST_TIME.now + index * intervalMs });
}

test.each([[[0, 1, 2]], [[2, 1, 0]], [[0, 2, 1]]])(
  'parts imported in the order %j make one whole recipe',
  async (order) => {
    for (const index of order) await importPart(index);

    expect(await listAllLeaves(context)).toMatchObject([
      { title: 'Barley Risotto', fields: { ingredients: { length: 4 }, steps: { length: 3 } } },
    ]);
  },
);

test('a part captured more than two minutes later is another leaf', async () => {
  await importPart(0);

  await importPart(1, 2 * MINUTE_MS + 1);

  expect(await listAllLeaves(context)).toHaveLength(2);
});

test('a sensitive leaf is not continued, so its text reaches no new leaf', async () => {
  await importPart(0);
  const [{ id }] = await listAllLeaves(context);
  await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: null });

  await importPart(1);

  expect(JSON.stringify((await listAllLeaves(context))[1])).not.toContain('Barley Risotto');
});

test('undo returns the leaf to its first part', async () => {
  await importPart(0);
  const [{ fields }] = await listAllLeaves(context);

  await undoUpdate(context, await importPart(1));

  expect(await listAllLeaves(context)).toMatchObject([{ fields }]);
});
