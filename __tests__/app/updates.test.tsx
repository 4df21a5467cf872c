import { screen } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import { HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { pressControl, renderApp } from '@/test/render-app';
import { buildChat, importScreen, listAllLeaves } from '@/test/update-builders';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function renderLeaf(leafId: string): Promise<void> {
  context.services.externalRequests.openLink(formatAppLink({ target: 'leaf', leafId }));
  await renderApp(context);
}

test('confirming a match on the newer leaf opens the updated one, with undo', async () => {
  await importScreen(
    context,
    buildChat('Wren', 'Dinner at Osteria Nove on Friday at 8pm?', '> Yes'),
  );
  context.services.clock.advanceTime(HOUR_MS);
  await importScreen(context, buildChat('Wren', 'Dinner has moved to Saturday at 7pm', '> Ok'), {
    isReviewed: false,
  });
  await renderLeaf((await listAllLeaves(context))[1].id);

  await pressControl('Yes, update');

  expect(await screen.findByRole('button', { name: 'Undo this update' })).toBeOnTheScreen();
});

test('an event at the destination of a trip can join its trip group in one tap', async () => {
  await addLeaf(context, {
    kind: 'trip',
    fields: { destinationName: 'Boston', departAt: buildDate('2027-03-12') },
  });
  const fields = { address: '9 Park St, Boston', start: buildDate('2027-03-13T19:00') };
  await renderLeaf((await addLeaf(context, { kind: 'event', fields })).id);

  await pressControl(/Add to Trip to Boston/);

  expect(await screen.findByText('Twig with 1 booking · 1 event')).toBeOnTheScreen();
});

test('a single leg that is offered a trip group does not also link to its own', async () => {
  const fields = { destinationName: 'Boston', departAt: buildDate('2027-03-12') };
  await addLeaf(context, { kind: 'trip', fields: { ...fields, mode: 'stay' } });
  await renderLeaf((await addLeaf(context, { kind: 'trip', fields })).id);

  await screen.findByText('Add to Trip to Boston');

  expect(screen.queryByText('Twig with 1 booking')).toBeNull();
});

test('a cancelled flight does not offer its ticket', async () => {
  const { id } = await addLeaf(context, {
    kind: 'trip',
    fields: {
      flightNumber: 'DL 1432',
      departAt: buildDate('2027-03-12T16:05'),
      ticketImagePath: 'images/ticket.png',
    },
  });
  context.services.clock.advanceTime(HOUR_MS);
  await importScreen(context, buildChat('Delta', 'Flight DL1432 on Mar 12 has been cancelled'));
  await renderLeaf(id);

  await screen.findByText('It was cancelled.');

  expect(screen.queryByText('Show ticket')).toBeNull();
});
