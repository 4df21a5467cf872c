import { getPrimaryAction } from '@/domain/leaves/primary-action';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';

const PRODUCT: DraftOptions = {
  kind: 'product',
  fields: { storeUrl: 'https://shop.example/boots' },
};
const CODE: DraftOptions = { kind: 'code', fields: { codeText: 'SAVE10' } };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addLeafAndPerformAction(options: DraftOptions): Promise<void> {
  const leaf = await addLeaf(context, options);
  await performPrimaryAction(context, leaf.id, getPrimaryAction(leaf, TEST_TIME.now));
}

test.each([
  ['saved', 1],
  ['unknown', 1],
  ['cancelled', 0],
  ['denied', 0],
] as const)('the calendar result "%s" records %i actions', async (formResult, expectedCount) => {
  context.services.calendar.formResult = formResult;
  await addLeafAndPerformAction({ kind: 'event', fields: { start: buildDate('2027-03-12') } });

  const sql = `SELECT 1 FROM user_actions WHERE type = 'primaryAction'`;
  expect(await context.database.selectRows(sql, [])).toHaveLength(expectedCount);
});

test('a product opens its store page', async () => {
  await addLeafAndPerformAction(PRODUCT);

  expect(context.services.linkOpener.openedUrls).toEqual(['https://shop.example/boots']);
});

test('a link is rejected offline', async () => {
  context.services.network.isOffline = true;

  await expect(addLeafAndPerformAction(PRODUCT)).rejects.toMatchObject({ code: 'offline' });
  expect(context.services.linkOpener.openedUrls).toEqual([]);
});

test('a place opens its address in maps, also offline', async () => {
  context.services.network.isOffline = true;
  await addLeafAndPerformAction({ kind: 'place', fields: { address: '170 Thompson St' } });

  expect(context.services.linkOpener.openedMapsTargets).toEqual([
    { query: '170 Thompson St', coordinates: null },
  ]);
});

test('a code is copied without its title', async () => {
  await addLeafAndPerformAction(CODE);

  expect(context.services.clipboard.copiedTexts).toEqual(['SAVE10']);
});

test('a sensitive code is not copied when the prompt is cancelled', async () => {
  context.services.authenticator.authenticationResult = 'cancelled';

  await expect(addLeafAndPerformAction({ ...CODE, isSensitive: true })).rejects.toMatchObject({
    code: 'authenticationRequired',
  });
  expect(context.services.clipboard.copiedTexts).toEqual([]);
});
