import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';

describe('start-up', () => {
  it('shows the tab bar once storage is open', async () => {
    await renderApp(await createTestContext());

    expect(screen.getByRole('button', { name: 'Catch' })).toBeVisible();
  });

  it('leaves a database from a newer version unchanged and says so', async () => {
    const context = await createTestContext();
    await context.database.executeScript('PRAGMA user_version = 99');

    await renderApp(context);

    expect(await screen.findByText('Your leaves need a newer Nableaf')).toBeVisible();
    expect(await context.database.selectRows('PRAGMA user_version')).toEqual([
      { user_version: 99 },
    ]);
    expect(takeLoggedOperations()).toEqual(['runQuery']);
  });

  it('opens the backup screen after an unreadable database is quarantined', async () => {
    const context = await createTestContext();
    // The first migration then fails on its own tables.
    await context.database.executeScript('PRAGMA user_version = 0');
    await renderApp(context);

    await pressControl('Set aside and restore');
    await pressControl('Set aside');

    expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeVisible();
    expect(takeLoggedOperations()).toEqual(['runQuery']);
  });

  it('opens on retry after the database failed to open', async () => {
    const context = await createTestContext();
    const selectRows = jest.spyOn(context.services.sqlConnection, 'selectRows');
    selectRows.mockRejectedValue(new Error('disk I/O error'));
    await renderApp(context);
    await screen.findByText('Your leaves didn’t open');

    selectRows.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Catch' })).toBeVisible();
    expect(takeLoggedOperations()).toEqual(['runQuery']);
  });
});
