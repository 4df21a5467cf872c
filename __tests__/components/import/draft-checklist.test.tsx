import { screen } from '@testing-library/react-native';

import type { AppStore } from '@/store/create-app-store';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { EVENT_LIST_LINES, ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { pressControl, renderApp, waitForQueries } from '@/test/render-app';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';

let context: TestContext;
let store: AppStore;

beforeEach(async () => {
  context = await createTestContext();
  context.services.photoLibrary.permission = 'granted';
});

async function importLines(lines: string[]) {
  await importScreenshot(context, addScreenshot(context.services, { lines }));
  return listStoredLeaves(context);
}

async function importLatestScreenshot() {
  store = await renderApp(context);
  await pressControl('Catch');
}

async function saveReview(buttonLabel = 'Save leaf') {
  await pressControl(buttonLabel);
  await screen.findByText(/ saved$/);
  await waitForQueries(store);
  return listStoredLeaves(context);
}

describe('DraftChecklist', () => {
  it('saves only the ticked event', async () => {
    addScreenshot(context.services, { lines: EVENT_LIST_LINES });
    await importLatestScreenshot();
    await pressControl(/Mar 20/, 'checkbox');
    expect(await saveReview()).toMatchObject([{ fields: { start: { date: '2027-03-20' } } }]);
  });

  it('saves every event that is not past after "Tick all"', async () => {
    addScreenshot(context.services, { lines: EVENT_LIST_LINES });
    await importLatestScreenshot();
    await pressControl('Tick all');
    expect(await saveReview('Save 3 leaves')).toHaveLength(3);
  });

  it('opens from the note of an import without review', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    context.services.externalRequests.openLink(`nableaf://leaf/${note.id}`);
    store = await renderApp(context);
    await screen.findByText('3 dates found');
    await pressControl('Choose dates');
    await pressControl(/Mar 20/, 'checkbox');
    expect(await saveReview()).toMatchObject([{ kind: 'event' }]);
  });

  it('offers a deleted leg when its screenshot is imported again', async () => {
    const [firstLeg, secondLeg] = await importLines(ITINERARY_LINES);
    await deleteLeaves(context, [firstLeg.id]);
    await importLatestScreenshot();
    expect(await saveReview()).toMatchObject([{ title: firstLeg.title }, { id: secondLeg.id }]);
  });
});
