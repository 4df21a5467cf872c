import { createMoney } from '@/domain/money';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { archiveLeaf, restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { getSavedTotals, resolveProduct } from '@/workflows/product-resolution';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addProduct(amount: number, currency = 'USD', isSensitive = false): Promise<string> {
  const fields = { price: createMoney(amount, currency) };
  return (await addLeaf(context, { kind: 'product', title: `Item ${amount}`, fields, isSensitive }))
    .id;
}

it.each(['purchased', 'declined'] as const)('archives a %s product', async (resolution) => {
  await resolveProduct(context, await addProduct(20), resolution);
  expect(await listActiveSummaries(context)).toEqual([]);
});

it('sums the archived products of each currency', async () => {
  await resolveProduct(context, await addProduct(20), 'declined');
  await resolveProduct(context, await addProduct(5, 'EUR'), 'declined');
  await archiveLeaf(context, await addProduct(30.5));
  expect(await getSavedTotals(context)).toEqual([createMoney(5, 'EUR'), createMoney(50.5, 'USD')]);
});

it('omits a purchased product', async () => {
  await resolveProduct(context, await addProduct(20), 'purchased');
  expect(await getSavedTotals(context)).toEqual([]);
});

it('omits a restored product', async () => {
  const leafId = await addProduct(20);
  await resolveProduct(context, leafId, 'declined');
  await restoreLeaf(context, leafId);
  expect(await getSavedTotals(context)).toEqual([]);
});

it('omits a sensitive product', async () => {
  await resolveProduct(context, await addProduct(20, 'USD', true), 'declined');
  expect(await getSavedTotals(context)).toEqual([]);
});

it('omits a product without a price', async () => {
  await resolveProduct(context, (await addLeaf(context, { kind: 'product' })).id, 'declined');
  expect(await getSavedTotals(context)).toEqual([]);
});

it('counts the checked price of a product without an imported one', async () => {
  const lastPrice = createMoney(15, 'USD');
  const { id } = await addLeaf(context, { kind: 'product', fields: { lastPrice } });
  await resolveProduct(context, id, 'declined');
  expect(await getSavedTotals(context)).toEqual([lastPrice]);
});
