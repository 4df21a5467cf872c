import { screen } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { enterText, pressControl, renderApp } from '@/test/render-app';

const CLOSE_MATCH_NOTICE = 'No exact match. These are close.';

describe('the search button of Home', () => {
  beforeEach(async () => {
    const context = await createTestContext(PRO_SETTINGS);
    await addLeaf(context, { kind: 'note', title: 'Quote', lines: ['Quote', 'Ask the plumber'] });
    await renderApp(context);
    await pressControl('Search');
  });

  it('opens a search screen that is not the archive', async () => {
    expect(await screen.findByText('Find any leaf')).toBeOnTheScreen();
    expect(screen.queryByRole('header', { name: 'The ground' })).toBeNull();
  });

  it('shows the matching line on a result', async () => {
    await enterText('Search all leaves', 'plumbers');

    expect(await screen.findByText('“Ask the plumber”')).toBeOnTheScreen();
    expect(screen.queryByText(CLOSE_MATCH_NOTICE)).toBeNull();
  });

  it('labels close matches', async () => {
    await enterText('Search all leaves', 'plummer');

    expect(await screen.findByText(CLOSE_MATCH_NOTICE)).toBeOnTheScreen();
  });
});
