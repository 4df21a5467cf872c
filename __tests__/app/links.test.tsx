import { act, screen } from '@testing-library/react-native';

import { formatAppLink, type AppLink } from '@/domain/app-link';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES } from '@/test/import-fixtures';
import { mockBackButton } from '@/test/mock-back-button';
import { enterText, pressControl, renderApp } from '@/test/render-app';

let context: TestContext;
let ticketLink: AppLink;
let pressBackButton: ReturnType<typeof mockBackButton>;

function openLink(link: AppLink) {
  return act(() => context.services.externalRequests.openLink(formatAppLink(link)));
}

async function openTicket() {
  await openLink(ticketLink);
  await screen.findByRole('header', { name: 'Flight to Oslo' });
}

describe('with an edited draft in the import sheet', () => {
  beforeEach(async () => {
    pressBackButton = mockBackButton();
    context = await createTestContext(PRO_SETTINGS);
    context.services.photoLibrary.permission = 'granted';
    const trip = await addLeaf(context, { kind: 'trip', title: 'Flight to Oslo' });
    ticketLink = { target: 'ticket', leafId: trip.id };
    addScreenshot(context.services, { lines: EVENT_LINES });
    await renderApp(context);
    await openLink({ target: 'import' });
    await enterText('Title', 'Typed title');
  });

  test('a ticket link hides the sheet', async () => {
    await openTicket();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('the back button returns from the ticket to the draft', async () => {
    await openTicket();
    await pressBackButton();
    expect(await screen.findByDisplayValue('Typed title')).toBeOnTheScreen();
  });

  test('a ticket link cancels the discard dialog', async () => {
    await pressControl('Dismiss sheet');
    await screen.findByText('Discard your changes?');
    await openTicket();
    await pressControl('Close');
    expect(await screen.findByDisplayValue('Typed title')).toBeOnTheScreen();
  });

  test('an import link shows the suspended draft again', async () => {
    await openTicket();
    await openLink({ target: 'import' });
    expect(await screen.findByDisplayValue('Typed title')).toBeOnTheScreen();
  });
});
