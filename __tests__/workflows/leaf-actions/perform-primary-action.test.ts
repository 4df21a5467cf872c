import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { getPrimaryAction } from '@/domain/leaves/primary-action';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, buildDraft, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

const PRODUCT: DraftOptions = {
  kind: 'product',
  fields: { storeUrl: 'https://shop.example/boots' },
};
const CODE: DraftOptions = { kind: 'code', fields: { codeText: 'SAVE10' } };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addLeafAndPerformAction(options: DraftOptions) {
  const leaf = await addLeaf(context, options);
  const summary = createUnredactedSummary(leaf, TEST_TIME.now);
  await performPrimaryAction(context, leaf.id, getPrimaryAction(summary, TEST_TIME.now)!);
  return leaf;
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

test('a product without a link is searched for by its title', async () => {
  await addLeafAndPerformAction({ kind: 'product', title: 'Trail boots' });

  expect(context.services.linkOpener.searchedQueries).toEqual(['Trail boots']);
});

test('a call dials only the digits of the number', async () => {
  const { id } = await addLeaf(context, { kind: 'note' });
  const phoneNumber = '+44 (0)20 7946-0958';

  await performPrimaryAction(context, id, { type: 'call', label: 'Call', phoneNumber });

  expect(context.services.linkOpener.openedUrls).toEqual(['tel:+442079460958']);
});

describe('an event that was added to the calendar', () => {
  const fields = {
    start: buildDate('2027-03-12T09:00'),
    venue: 'Starbucks',
    address: '1500 Broadway',
  };

  async function getCurrentAction() {
    const [summary] = await listActiveSummaries(context);
    return getPrimaryAction(summary, TEST_TIME.now)!;
  }

  it('opens its venue and address in maps on the second press', async () => {
    const { id } = await addLeafAndPerformAction({ kind: 'event', fields });

    await performPrimaryAction(context, id, await getCurrentAction());

    expect(context.services.calendar.presentedEvents).toHaveLength(1);
    expect(context.services.linkOpener.openedMapsTargets).toEqual([
      { query: 'Starbucks, 1500 Broadway', coordinates: null },
    ]);
  });

  it('does not offer a second calendar entry after its start changes', async () => {
    const original = await addLeafAndPerformAction({ kind: 'event', fields });
    const edited = buildDraft({ kind: 'event', fields: { start: buildDate('2027-03-13T09:00') } });

    await editLeaf(context, original.id, { original, edited });

    expect((await getCurrentAction()).label).toBe('Copy details');
  });
});
