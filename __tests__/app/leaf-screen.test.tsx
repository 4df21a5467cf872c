import { act, screen, waitFor } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import type { Leaf } from '@/domain/leaves/leaf';
import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

const EVENT: DraftOptions = {
  kind: 'event',
  fields: { start: buildDate('2027-03-12T20:00'), end: buildDate('2027-03-12T22:00') },
  uncertainFields: [
    { fieldName: 'start', sourceText: 'at 8', alternatives: [buildDate('2027-03-12T08:00')] },
  ],
};
const DUE_FLIGHT: DraftOptions = {
  kind: 'trip',
  fields: {
    destinationName: 'London',
    departAt: buildDate('2027-03-10T21:30'),
    arriveAt: buildDate('2027-03-11T09:35', 'Europe/London'),
  },
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function renderLeaf(options: DraftOptions): Promise<Leaf> {
  const leaf = await addLeaf(context, options);
  context.services.externalRequests.openLink(formatAppLink({ target: 'leaf', leafId: leaf.id }));
  await renderApp(context);
  await screen.findByRole('button', { name: 'More actions' });
  return leaf;
}

test.each(LEAF_KINDS)('a leaf of kind %s opens with every field empty', async (kind) => {
  await renderLeaf({ kind, title: 'Empty leaf' });

  expect(screen.getByRole('header', { name: 'Empty leaf' })).toBeOnTheScreen();
});

test('an unknown calendar result is not reported as added', async () => {
  context.services.calendar.formResult = 'unknown';
  await renderLeaf(EVENT);
  await pressControl('Add to calendar');
  await screen.findByRole('button', { name: 'Copy details', busy: false });

  expect(context.services.calendar.presentedEvents).toHaveLength(1);
  expect(screen.queryByText('Added to your calendar')).toBeNull();
});

test('choosing an alternative start moves the end with it', async () => {
  await renderLeaf(EVENT);
  await pressControl(/^Fri, Mar 12, 8:00\sAM/);

  expect(await screen.findByText('8:00 AM – 10:00 AM')).toBeOnTheScreen();
});

test('confirming an uncertain field removes its mark', async () => {
  await renderLeaf(EVENT);
  await pressControl('Looks right');

  await waitFor(() => expect(screen.queryByText('Check this')).toBeNull());
});

test.each(['Delete', 'Let it fall'])('Undo reverts "%s"', async (label) => {
  await renderLeaf(EVENT);
  await pressControl('More actions');
  await pressControl(label);
  await screen.findByRole('button', { name: 'Undo' });
  expect(await listActiveSummaries(context)).toHaveLength(0);
  await pressControl('Undo');

  expect(await listActiveSummaries(context)).toHaveLength(1);
});

test('a reported delay returns an archived flight to the active state', async () => {
  context.services.clock.setTime('2027-03-11T10:00:00Z');
  await renderLeaf(DUE_FLIGHT);
  await pressControl('Flight delayed?');
  await pressControl('2 h');
  await pressControl('Move the times');

  expect(await screen.findByText('Lands in 1 h 35 min')).toBeOnTheScreen();
});

test('a place is added to a trip group from the group’s screen', async () => {
  await addLeaf(context, { kind: 'place', title: 'Borough Market' });
  await renderLeaf(DUE_FLIGHT);
  await pressControl(/^Trip to London/);
  await pressControl('Add or remove leaves');
  await pressControl(/^Borough Market/);
  await pressControl('Done');

  expect(await screen.findByLabelText(/^Borough Market, Place/)).toBeOnTheScreen();
});

test('a link to a sensitive leaf does not inherit the access of the open one', async () => {
  const { id: leafId } = await addLeaf(context, { kind: 'note', title: 'Safe', isSensitive: true });
  await renderLeaf({ kind: 'note', isSensitive: true });
  context.services.authenticator.authenticationResult = 'cancelled';
  await act(() =>
    context.services.externalRequests.openLink(formatAppLink({ target: 'leaf', leafId })),
  );

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByText('Safe')).toBeNull();
});

test('an edit that makes the leaf sensitive leaves it open', async () => {
  await renderLeaf({ kind: 'note' });
  await pressControl('Add text');
  await enterText('Text', 'password: otter42');
  await pressControl(/^Save/);

  expect(await screen.findByText('Note · Fresh · Private')).toBeOnTheScreen();
});

describe('the ticket screen', () => {
  function getDisplayOverrides(): boolean[] {
    const { display } = context.services;
    return [display.isBrightnessMaximized(), display.isKeptAwake()];
  }

  beforeEach(async () => {
    await renderLeaf(DUE_FLIGHT);
    await pressControl('Show ticket');
    await screen.findByLabelText('Your ticket');
  });

  test('maximises the brightness and keeps the screen awake', () => {
    expect(getDisplayOverrides()).toEqual([true, true]);
  });

  test('reverts the display when it closes', async () => {
    await pressControl('Close');

    expect(getDisplayOverrides()).toEqual([false, false]);
  });

  test('reverts the display while the app is in the background', async () => {
    await act(() => context.services.appState.setStatus('background'));

    expect(getDisplayOverrides()).toEqual([false, false]);
  });
});
