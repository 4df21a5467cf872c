import { act, screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import {
  addNonImageAsset,
  EVENT_LINES,
  GATE_CHANGE_LINES,
  ITINERARY_LINES,
  listStoredLeaves,
} from '@/test/import-fixtures';
import { buildDate } from '@/test/leaf-builders';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { listDocumentPaths } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.services.photoLibrary.permission = 'granted';
});

async function openReview(lines: string[]) {
  addScreenshot(context.services, { lines });
  await renderApp(context);
  await pressControl('Catch');
  await screen.findByLabelText('View screenshot');
}

async function waitForHomeList(rowText = /^Locks /) {
  await screen.findAllByText(rowText, { hidden: true });
}

async function saveReview(buttonLabel = 'Save leaf') {
  await pressControl(buttonLabel);
  await screen.findByRole('button', { name: 'Catch' });
  await waitForHomeList();
  return listStoredLeaves(context);
}

describe('review', () => {
  it('replaces an uncertain value with an alternative in one press', async () => {
    await openReview(['Dentist appointment on Friday at 7']);
    await pressControl(/^7:00\sPM$/);
    expect(screen.queryByText('Check this')).toBeNull();
    expect(await saveReview()).toMatchObject([{ fields: { start: { time: '19:00' } } }]);
  });

  it('extracts the chosen kind and keeps a typed title', async () => {
    await openReview(EVENT_LINES);
    await enterText('Title', 'Ask Sam');
    await pressControl('Note');
    expect(await saveReview()).toMatchObject([
      { kind: 'note', title: 'Ask Sam', fields: { text: EVENT_LINES[0] } },
    ]);
  });

  it('restores typed input on returning to a kind', async () => {
    await openReview(EVENT_LINES);
    await enterText('Where', 'Upstairs');
    await pressControl('Note');
    await pressControl('Event');
    expect(screen.getByLabelText('Where')).toHaveDisplayValue('Upstairs');
  });

  it('shows an error beside an invalid field and saves nothing', async () => {
    await openReview(EVENT_LINES);
    await enterText('Title', ' ');
    await pressControl('Save leaf');
    expect(await screen.findByText('Give this leaf a title.')).toBeOnTheScreen();
    expect(await listStoredLeaves(context)).toEqual([]);
  });

  it('saves the edits of each leg', async () => {
    await openReview(ITINERARY_LINES);
    await pressControl('Edit New York to London');
    await enterText('Title', 'Overnight');
    await pressControl('Edit London to Athens');
    await enterText('Title', 'Connection');
    expect(await saveReview('Save 2 leaves')).toMatchObject([
      { title: 'Overnight' },
      { title: 'Connection' },
    ]);
  });

  it('omits an excluded leg', async () => {
    await openReview(ITINERARY_LINES);
    await pressControl(/^New York to London/, 'checkbox');
    expect(await saveReview()).toMatchObject([{ title: 'London to Athens' }]);
  });

  it('reopens a collapsed leg that is invalid when saving', async () => {
    await openReview(ITINERARY_LINES);
    await pressControl('Edit New York to London');
    await enterText('Flight number', '?');
    await pressControl('Edit London to Athens');
    await pressControl('Save 2 leaves');
    expect(await screen.findByText('Enter a flight, such as BA 178.')).toBeOnTheScreen();
  });

  it('copies a typed venue to the address of a place', async () => {
    await openReview(EVENT_LINES);
    await enterText('Where', '170 Thompson St');
    await pressControl('Note');
    await pressControl('Place');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('170 Thompson St');
  });

  it('saves a leaf as sensitive when a secret is typed', async () => {
    await openReview(['Paint the hall']);
    await enterText('Text', 'Card number 4111 1111 1111 1111');
    expect(await saveReview()).toMatchObject([{ isSensitive: true }]);
  });

  it('saves a leaf as sensitive when a secret was typed under another kind', async () => {
    await openReview(['Paint the hall']);
    await enterText('Text', 'Card number 4111 1111 1111 1111');
    await pressControl('Place');
    expect(await saveReview()).toMatchObject([{ isSensitive: true }]);
  });

  it('shows a notice for a sensitive draft', async () => {
    await openReview(['Card number 4111 1111 1111 1111']);
    expect(screen.getByText('This leaf will be private')).toBeOnTheScreen();
  });

  it('keeps the edited draft after a failed save', async () => {
    await openReview(EVENT_LINES);
    await enterText('Title', 'Ask Sam');
    const runStatement = jest.spyOn(context.services.sqlConnection, 'runStatement');
    runStatement.mockRejectedValueOnce(new Error('database or disk is full'));
    await pressControl('Save leaf');
    await screen.findByText(/is full/);
    expect(await saveReview()).toMatchObject([{ title: 'Ask Sam' }]);
    expect(takeLoggedOperations()).toEqual(['runAction']);
  });

  it('asks before discarding typed text', async () => {
    await openReview(EVENT_LINES);
    await enterText('Title', 'Ask Sam');
    await pressControl('Discard');
    await pressControl('Keep editing');
    expect(await screen.findByDisplayValue('Ask Sam')).toBeOnTheScreen();
  });

  it('deletes the image copy on discard', async () => {
    await openReview(EVENT_LINES);
    await pressControl('Discard');
    await waitFor(() => expect(listDocumentPaths(context)).toEqual([]));
  });
});

describe('sensitive draft', () => {
  beforeEach(() => openReview(['Card number 4111 1111 1111 1111']));

  it('is saved as not sensitive after "Not private", also under another kind', async () => {
    await pressControl('Not private');
    await pressControl('Other');
    expect(await saveReview()).toMatchObject([{ kind: 'custom', isSensitive: false }]);
  });

  it('is sensitive again when a new secret is typed after "Not private"', async () => {
    await pressControl('Not private');
    await enterText('Text', 'Password: hunter2-x9');
    expect(await saveReview()).toMatchObject([{ isSensitive: true }]);
  });

  it('is covered while the app is inactive', async () => {
    await act(async () => context.services.appState.setStatus('inactive'));
    expect(screen.queryByLabelText('Text')).toBeNull();
  });
});

describe('past draft', () => {
  beforeEach(() => openReview(['Dinner at Lupa today at 7am']));

  it('is archived when saved unchanged', async () => {
    expect(screen.getByText('This already happened')).toBeOnTheScreen();
    await pressControl('Save anyway');
    await waitForHomeList();
    expect(await screen.findByText('Leaf saved to the ground')).toBeOnTheScreen();
  });

  it('is active after its date is changed', async () => {
    await pressControl('Change date');
    await pressControl('Tomorrow');
    await pressControl('Done');
    expect(await saveReview()).toMatchObject([{ fields: { start: { date: '2027-03-11' } } }]);
  });
});

describe('similar event', () => {
  it.each([
    [/^Update Dinner/, 'Update leaf', ['20:00']],
    [/^Keep both/, 'Save leaf', ['19:30', '20:00']],
  ])('%s, then "%s", gives the start times %j', async (choice, buttonLabel, expectedTimes) => {
    const fields = { start: buildDate('2027-03-12T19:30') };
    await addLeaf(context, { kind: 'event', title: 'Dinner at Lupa', fields });
    await openReview(EVENT_LINES);
    await pressControl(choice);
    expect(await saveReview(buttonLabel)).toMatchObject(
      expectedTimes.map((time) => ({ fields: { start: { time } } })),
    );
  });
});

describe('trip update', () => {
  const fields = { flightNumber: 'BA 178', departAt: buildDate('2027-03-10T21:30'), gate: 'B22' };

  it('shows the change and reverts it on undo', async () => {
    await addLeaf(context, { kind: 'trip', fields });
    await openReview(GATE_CHANGE_LINES);
    await saveReview('Update leaf');
    expect(screen.getByText(/^Gate B22 → B31/)).toBeOnTheScreen();
    await pressControl('Undo');
    await screen.findByText('Update undone');
    expect(await listStoredLeaves(context)).toMatchObject([{ fields: { gate: 'B22' } }]);
  });

  it('shows no value of a sensitive leaf before or after saving', async () => {
    await addLeaf(context, { kind: 'trip', fields, isSensitive: true });
    await openReview(GATE_CHANGE_LINES);
    await screen.findByText('Update Private leaf');
    expect(screen.queryByText(/B22/)).toBeNull();
    await saveReview('Update leaf');
    expect(screen.queryByText(/B22|B31/)).toBeNull();
  });
});

describe('import without review', () => {
  it('saves a note and says so when recognition fails', async () => {
    addScreenshot(context.services, { lines: EVENT_LINES });
    context.services.imageAnalyzer.recognitionResult = 'failed';
    await renderApp(context);
    await pressControl('Catch');
    await waitForHomeList();
    expect(screen.getByText(/saved as a note/)).toBeOnTheScreen();
    expect(await listStoredLeaves(context)).toMatchObject([{ kind: 'note' }]);
    expect(takeLoggedOperations()).toEqual(['recognizeText']);
  });

  it('summarises several shared images and names the failure', async () => {
    const sources = [
      addScreenshot(context.services, { lines: EVENT_LINES }),
      addNonImageAsset(context),
    ];
    await renderApp(context);
    await act(async () => context.services.externalRequests.shareImages(sources));
    await waitForHomeList();
    expect(await screen.findByText('1 screenshot caught')).toBeOnTheScreen();
    expect(await screen.findByText('That isn’t an image Nableaf can read')).toBeOnTheScreen();
    expect(takeLoggedOperations()).toEqual(['importBulkItem']);
  });

  it('imports on a library change once automatic import is switched on', async () => {
    context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
    await renderApp(context);
    await pressControl('Settings', 'tab');
    await pressControl(/^Auto-catch/, 'switch');
    await screen.findByRole('switch', { name: /^Auto-catch/, checked: true });
    await act(() => addScreenshot(context.services, { lines: EVENT_LINES }));
    await waitForHomeList(/^Dinner at Lupa/);
    expect(await listStoredLeaves(context)).toHaveLength(1);
  });
});
