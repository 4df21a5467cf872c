import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { findLeafCard } from '@/test/leaf-card-queries';
import { pressControl, renderApp } from '@/test/render-app';
import { addPickedFile, createBackupBytes, TEST_PASSPHRASE } from '@/test/stored-data';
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

  async function restorePrivateLeaf(): Promise<void> {
    const sourceContext = await createTestContext();
    await addLeaf(sourceContext, { kind: 'note', isSensitive: true });
    await restoreFile(await createBackupBytes(sourceContext));
  }

  async function typeText(label: string, text: string): Promise<void> {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }

  async function savePrivateLeaf(passphrase: string, confirmation: string): Promise<void> {
    await addLeaf(context, { kind: 'note', isSensitive: true });
    await pressControl('Save a backup');
    await typeText('Passphrase', passphrase);
    await typeText('Passphrase again', confirmation);
    await pressControl('Encrypt and save');
  }

  it('shares a backup of sensitive leaves once the passphrase is confirmed', async () => {
    await savePrivateLeaf(TEST_PASSPHRASE, TEST_PASSPHRASE);

    await waitFor(() => expect(context.services.documents.sharedFiles).toHaveLength(1));
  });

  it.each([
    ['short', 'short', 'Use at least 10 characters.'],
    [TEST_PASSPHRASE, 'another passphrase', 'The two don’t match.'],
  ])('rejects the passphrase "%s" confirmed as "%s"', async (passphrase, confirmation, error) => {
    await savePrivateLeaf(passphrase, confirmation);

    expect(await screen.findByText(error)).toBeOnTheScreen();
  });

  it('reports a wrong passphrase and then accepts the right one', async () => {
    await restorePrivateLeaf();
    await typeText('Passphrase', 'wrong passphrase');
    await pressControl('Restore everything');
    await screen.findByText(/That isn’t this backup’s passphrase/);

    await typeText('Passphrase', TEST_PASSPHRASE);
    await pressControl('Restore everything');

    expect(await screen.findByText('1 leaf restored')).toBeOnTheScreen();
  });

  it('says how to restore the sensitive leaves that were skipped', async () => {
    await restorePrivateLeaf();
    await pressControl('Skip private leaves');

    expect(
      await screen.findByText(/restore this file again with its passphrase/),
    ).toBeOnTheScreen();
  });

  it('names the leaf whose image is missing after an export', async () => {
    context.services.fileStore.files.clear();
    await pressControl('Save a backup');

    expect(
      await screen.findByText(/1 leaf has a missing or damaged image: “Paint”/),
    ).toBeOnTheScreen();
  });

  it('includes the leaves in the device backup only after the switch is turned on', async () => {
    await waitFor(() => expect(context.services.deviceBackup?.areLeavesIncluded).toBe(false));

    await pressControl('Include in iPhone backup', 'switch');

    await waitFor(() => expect(context.services.deviceBackup?.areLeavesIncluded).toBe(true));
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

describe('the device backup prompt', () => {
  const PROMPT = 'Back up your leaves?';

  async function renderHome(context: TestContext, leafCount: number): Promise<void> {
    for (let index = 0; index < leafCount; index += 1)
      await addLeaf(context, { kind: 'note', title: 'Paint' });
    await renderApp(context);
    await screen.findAllByText('Paint');
  }

  it('includes the leaves when it is accepted at 20 leaves', async () => {
    const context = await createTestContext();
    await renderHome(context, 20);

    await pressControl(PROMPT);
    await pressControl('Include them');

    await waitFor(() => expect(context.services.deviceBackup?.areLeavesIncluded).toBe(true));
    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('is absent at 19 leaves', async () => {
    await renderHome(await createTestContext(), 19);

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('is absent once it was declined', async () => {
    await renderHome(await createTestContext({ isDeviceBackupEnabled: false }), 20);

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('is absent on a platform without that choice', async () => {
    const context = await createTestContext();
    context.services.deviceBackup = null;
    await renderHome(context, 20);

    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});
