import { screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { findLeafCard } from '@/test/leaf-card-queries';
import { pressControl, renderApp } from '@/test/render-app';
import { addPickedFile, createBackupBytes } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';

describe('backup screen on the free tier', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext();
    await addLeaf(context, { kind: 'note', title: 'Paint' });
    await renderApp(context);
    await pressControl('Settings', 'tab');
    await pressControl('Backup');
  });

  async function restoreFile(bytes: Uint8Array): Promise<void> {
    addPickedFile(context, bytes);
    await pressControl('Restore a backup');
  }

  it('shares one backup file', async () => {
    await pressControl('Save a backup');

    await waitFor(() => expect(context.services.documents.sharedFiles).toHaveLength(1));
  });

  it('replaces both actions with the progress during an export', async () => {
    context.services.documents.shareFile = () => new Promise(() => {});
    await pressControl('Save a backup');

    expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /a backup/ })).toBeNull();
  });

  it('shows a restored leaf on Home', async () => {
    const sourceContext = await createTestContext();
    await addLeaf(sourceContext, { kind: 'note', title: 'Shelves' });

    await restoreFile(await createBackupBytes(sourceContext));
    await screen.findByText('1 leaf restored');
    await pressControl('Back');
    await pressControl('Home', 'tab');

    expect(await findLeafCard('Shelves')).toBeOnTheScreen();
  });

  it('reports a backup whose leaves are all present', async () => {
    await restoreFile(await createBackupBytes(context));

    expect(await screen.findByText('Everything in that backup is already here')).toBeOnTheScreen();
  });

  it('reports a backup without leaves', async () => {
    await restoreFile(await createBackupBytes(await createTestContext()));

    expect(await screen.findByText('That backup has no leaves')).toBeOnTheScreen();
  });

  it('reports a file that is not a backup', async () => {
    await restoreFile(new TextEncoder().encode('Shopping list'));

    expect(await screen.findByText(/That backup can’t be read/)).toBeOnTheScreen();
    expect(takeLoggedOperations()).toEqual(['runAction']);
  });
});
