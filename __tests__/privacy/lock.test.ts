import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { waitForIdle } from '@/test/headless-app';
import { addPickedFile, createBackupBytes } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { getAccessContext, reconcileLock } from '@/workflows/leaves/leaf-authorization';
import { openLeaf } from '@/workflows/leaves/leaf-commands';

const isLockEnabled = async (context: TestContext) =>
  (await getAccessContext(context)).isLockEnabled;

async function restoreOnFreeTier(bytes: Uint8Array): Promise<TestContext> {
  const context = await createTestContext();
  await restoreBackup(context, addPickedFile(context, bytes), () => {});
  return context;
}

describe('the lock', () => {
  async function createLapsedContext(): Promise<TestContext> {
    const context = await createTestContext(PRO_SETTINGS);
    await reconcileLock(context);
    context.updateSettings({ isPro: false });
    return context;
  }

  it('holds when the database moves to a device with empty secure storage', async () => {
    const context = await createLapsedContext();
    context.services.authenticator.hasLockFlag = false;

    expect(await isLockEnabled(context)).toBe(true);
  });

  it('holds when only secure storage has the flag', async () => {
    const context = await createLapsedContext();
    await context.database.runStatement('DELETE FROM privacy_lock');

    expect(await isLockEnabled(context)).toBe(true);
  });

  it('travels in a backup', async () => {
    const bytes = await createBackupBytes(await createLapsedContext());

    expect(await isLockEnabled(await restoreOnFreeTier(bytes))).toBe(true);
  });

  it('stays off after restoring the backup of a user who never had Pro', async () => {
    const bytes = await createBackupBytes(await createTestContext());

    expect(await isLockEnabled(await restoreOnFreeTier(bytes))).toBe(false);
  });

  it('starts with a version 1 backup that has a sensitive leaf', async () => {
    const bytes = readFileSync(path.join(__dirname, '../durability/version-1/backup.tar'));

    expect(await isLockEnabled(await restoreOnFreeTier(bytes))).toBe(true);
  });
});

describe('an unlock that succeeds in the background', () => {
  async function unlockAndReturnAfter(delayMs: number): Promise<void> {
    const context = await createTestContext(PRO_SETTINGS);
    const { appState, clock } = context.services;
    const leaf = await addLeaf(context, { kind: 'note', isSensitive: true });
    appState.setStatus('background');
    const opening = openLeaf(context, leaf.id);
    await waitForIdle();
    clock.advanceTime(delayMs);
    appState.setStatus('active');
    return opening;
  }

  it('is refused when the user returns later', async () => {
    await expect(unlockAndReturnAfter(MINUTE_MS)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
  });

  it("counts when the app resumes at once, as after Android's passcode screen", async () => {
    await expect(unlockAndReturnAfter(100)).resolves.toBeUndefined();
  });
});
