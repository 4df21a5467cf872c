import { fireEvent, screen } from '@testing-library/react-native';

import { ARCHIVE_PAGE_SIZE } from '@/database/archive-repository';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES, ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { TEST_TIME } from '@/test/leaf-builders';
import { findLeafCard, listLeafCardTitles } from '@/test/leaf-card-queries';
import { pressControl, renderApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { RECENT_IMPORT_COUNT } from '@/workflows/import/new-screenshots';

// The real one measures native views, so a test emits its event instead of a gesture.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { View } = jest.requireActual('react-native');
  return function Swipeable(props: object) {
    return <View {...props} ref={null} />;
  };
});

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
});

function addNoteScreenshots(count: number) {
  return Array.from({ length: count }, (_, index) =>
    addScreenshot(context.services, {
      lines: ['Such a good dog'],
      capturedAt: TEST_TIME.now - (index + 1) * HOUR_MS,
    }),
  );
}

async function addUnreviewedNotes(count: number): Promise<void> {
  for (const source of addNoteScreenshots(count))
    await importScreenshot(context, source, { isAutomatic: true });
}

describe('new screenshots', () => {
  it('become linked findings after one press on the empty Home', async () => {
    addNoteScreenshots(2);
    addScreenshot(context.services, { lines: EVENT_LINES });
    addScreenshot(context.services, { lines: ITINERARY_LINES });
    await renderApp(context);
    await pressControl('Catch recent screenshots');
    await screen.findByText('2 flights and 1 event coming up');
    await pressControl('2 flights coming up');
    await screen.findByText('2 leaves');
    await findLeafCard('London to Athens');
    expect(listLeafCardTitles()).toEqual(['New York to London', 'London to Athens']);
  });

  it('state the space that they need before a large import', async () => {
    addNoteScreenshots(RECENT_IMPORT_COUNT + 1);
    await renderApp(context);
    await pressControl('51 new screenshots');
    await pressControl('Catch all');
    expect(await screen.findByText('This needs about 1.5 MB')).toBeOnTheScreen();
  });

  it('are offered when the newest screenshot is a duplicate', async () => {
    addNoteScreenshots(19);
    await addLeaf(context, { kind: 'note' });
    await renderApp(context);
    await screen.findByText('19 new screenshots');
    await pressControl('Catch');
    await pressControl('See 19 new');
    await pressControl('Catch all');
    expect(await screen.findByText('19 screenshots caught')).toBeOnTheScreen();
  });
});

describe('40 unreviewed notes', () => {
  beforeEach(async () => {
    await addUnreviewedNotes(40);
    await renderApp(context);
    await pressControl('40 other screenshots');
    await pressControl('Select all');
    await pressControl('Delete 40 leaves');
  });

  it('are deleted with their originals by a fourth press', async () => {
    await pressControl(/^Delete with originals/);
    await screen.findByText('All clear');
    expect(context.services.photoLibrary.assets).toEqual([]);
  });

  it('all return with one undo', async () => {
    await pressControl(/^Delete from Nableaf/);
    await screen.findByText('All clear');
    await pressControl('Undo');
    expect(await screen.findByText('0 of 40 selected')).toBeOnTheScreen();
  });
});

describe('a list of leaves', () => {
  beforeEach(async () => {
    await addLeaf(context, { kind: 'note', title: 'Paint' });
    await addLeaf(context, { kind: 'note', title: 'Tiles' });
    await addLeaf(context, { kind: 'note', isSensitive: true });
  });

  it('omits a sensitive leaf from "Select all"', async () => {
    await renderApp(context);
    await fireEvent(await findLeafCard('Paint'), 'longPress');
    await pressControl('Select all');
    await pressControl('Let fall 2 leaves');
    await screen.findByText('2 leaves fell to the ground');
    expect(await listStoredLeaves(context)).toMatchObject([{ isSensitive: true }]);
  });

  it('archives a swiped card', async () => {
    await renderApp(context);
    await fireEvent(await findLeafCard('Paint'), 'swipeableWillOpen');
    await screen.findByText('1 leaf fell to the ground');
    expect(await listStoredLeaves(context)).toHaveLength(2);
  });

  it('asks before deleting a leaf whose original has left the photo library', async () => {
    await context.services.photoLibrary.deleteAssets(['asset-1']);
    await renderApp(context);
    await fireEvent.press(await findLeafCard('Paint'));
    await pressControl('More actions');
    await pressControl('Delete');
    await screen.findByText('Delete the only copy?');
    expect(await listStoredLeaves(context)).toHaveLength(3);
  });
});

describe.each(['list', 'tree'] as const)('Home in the %s view', (homeView) => {
  beforeEach(() => void context.updateSettings({ homeView }));

  it('links to a leaf that could not be read, which "Read again" repairs', async () => {
    context.services.imageAnalyzer.recognitionResult = 'failed';
    const source = addScreenshot(context.services, { lines: EVENT_LINES });
    // The second import uses up the automatic retry.
    await importScreenshot(context, source);
    await importScreenshot(context, source);
    context.services.imageAnalyzer.recognitionResult = 'recognized';
    const [{ title }] = await listStoredLeaves(context);
    await renderApp(context);
    await pressControl('1 to check');
    await fireEvent.press(await findLeafCard(title));
    await pressControl('Read again');
    expect(await screen.findByRole('header', { name: 'Dinner at Lupa' })).toBeOnTheScreen();
    expect(takeLoggedOperations()).toEqual(['recognizeText']);
  });
});

test('"Select all" in the archive includes the leaves that are not loaded', async () => {
  const leafCount = 3 * ARCHIVE_PAGE_SIZE;
  for (let index = 0; index < leafCount; index += 1) await addLeaf(context, { kind: 'note' });
  context.services.clock.advanceTime(31 * DAY_MS);
  await renderApp(context);
  await pressControl('The ground', 'tab');
  await fireEvent((await screen.findAllByText('Unopened for 30 days'))[0], 'longPress');
  await screen.findByText(`1 of ${leafCount} selected`);
  await pressControl('Select all');
  await pressControl(/^Delete/);
  await pressControl(/^Delete from Nableaf/);
  await screen.findByText(`${leafCount} leaves deleted`);
  expect(await listStoredLeaves(context)).toEqual([]);
});

test('the tree view lists the next three leaves with their times', async () => {
  for (const day of [10, 11, 15, 16])
    await addEvent(context, `Plan ${day}`, `2027-03-${day}T20:00`);
  context.updateSettings({ homeView: 'tree' });
  await renderApp(context);
  const rows = await screen.findAllByRole('button', { name: /^Coming up: / });
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/^Plan 10Tonight, 8:00\sPM$/);
});
