import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import * as leafThumbnail from '@/components/leaf/leaf-thumbnail';
import { MINUTE_MS } from '@/domain/time/duration';
import { runWorkflow } from '@/store/run-workflow';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { findLeafCard, queryLeafCard } from '@/test/leaf-card-queries';
import { pressControl, renderApp, waitForQueries } from '@/test/render-app';
import { archiveLeaf, openLeaf } from '@/workflows/leaves/leaf-commands';

const cardSpy = jest.spyOn(leafThumbnail, 'LeafThumbnail');
const pathSpy = jest.spyOn(Path.prototype, 'render');

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
  jest.clearAllMocks();
});

/** Fails unless `spy` saw the first render, so that a count of 0 is meaningful. */
async function countRenders(spy: jest.SpyInstance, change: () => Promise<void>): Promise<number> {
  expect(spy).toHaveBeenCalled();
  spy.mockClear();
  await change();
  return spy.mock.calls.length;
}

test.each([
  ['product', /^Wishlist/],
  ['place', /^Places/],
] as const)('a clock tick does not render an unchanged %s card', async (kind, collectionName) => {
  context.updateSettings({ homeView: 'tree' });
  await addLeaf(context, { kind, title: 'Unchanged' });
  const store = await renderApp(context);
  await pressControl('All branches');
  await pressControl(collectionName);
  await findLeafCard('Unchanged');
  await waitForQueries(store);

  const tickClock = () => act(async () => context.services.clock.advanceTime(MINUTE_MS));
  expect(await countRenders(cardSpy, tickClock)).toBe(0);
});

test('archiving a leaf does not render the card below it', async () => {
  await addLeaf(context, { kind: 'note', title: 'Older' });
  context.services.clock.advanceTime(MINUTE_MS);
  const { id } = await addLeaf(context, { kind: 'note', title: 'Newer' });
  const store = await renderApp(context);
  await findLeafCard('Newer');

  const renderCount = await countRenders(cardSpy, async () => {
    await act(() => store.dispatch(runWorkflow(archiveLeaf, id)));
    await waitForQueries(store);
  });
  expect(queryLeafCard('Newer')).toBeNull();
  expect(renderCount).toBe(0);
});

test('opening a leaf renders no more SVG paths on a tree of 4 leaves than on a tree of 1', async () => {
  context.updateSettings({ homeView: 'tree' });
  const { id } = await addLeaf(context, { kind: 'note' });
  const store = await renderApp(context);
  async function openFirstLeaf(): Promise<void> {
    await act(() => store.dispatch(runWorkflow(openLeaf, id)));
    await waitForQueries(store);
  }
  await openFirstLeaf();
  const expectedCount = await countRenders(pathSpy, openFirstLeaf);

  for (let index = 0; index < 3; index += 1) await addLeaf(context, { kind: 'note' });
  await openFirstLeaf();
  expect(screen.getAllByTestId('tree-leaf', { includeHiddenElements: true })).toHaveLength(4);
  expect(await countRenders(pathSpy, openFirstLeaf)).toBe(expectedCount);
});
