import { listBranches } from '@/database/branch-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { createBranch, deleteBranch, moveLeaf, renameBranch } from '@/workflows/branch-commands';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

let context: TestContext;
let branchId: string;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  branchId = (await createBranch(context, ' Documents ')).id;
});

async function addNoteToBranch(isSensitive = false): Promise<Leaf> {
  const { id } = await addLeaf(context, { kind: 'note', isSensitive });
  await moveLeaf(context, id, branchId);
  return requireLeaf(context.database, id);
}

async function listBranchNames(): Promise<string[]> {
  return (await listBranches(context.database)).map(({ name }) => name);
}

describe('createBranch', () => {
  it('stores the trimmed name', async () => {
    expect(await listBranchNames()).toEqual(['Documents']);
  });

  it('rejects a duplicate name', async () => {
    await expect(createBranch(context, 'documents')).rejects.toThrow(RangeError);
  });

  it('requires Pro', async () => {
    context.updateSettings({ isPro: false });
    await expect(createBranch(context, 'Gifts')).rejects.toMatchObject({ code: 'upgradeRequired' });
  });
});

describe('renameBranch', () => {
  it('accepts a change of letter case', async () => {
    await renameBranch(context, branchId, 'DOCUMENTS');
    expect(await listBranchNames()).toEqual(['DOCUMENTS']);
  });

  it('rejects a built-in branch', async () => {
    await expect(renameBranch(context, 'recipe', 'Dinners')).rejects.toThrow(RangeError);
  });
});

describe('moveLeaf', () => {
  it('removes the inactivity timeout on a custom branch', async () => {
    expect((await addNoteToBranch()).archiveAt).toBeNull();
  });

  it('restarts the inactivity timeout on the default branch', async () => {
    const { id } = await addNoteToBranch();
    context.services.clock.advanceTime(90 * DAY_MS);
    await moveLeaf(context, id, null);
    const { archiveAt } = await requireLeaf(context.database, id);
    expect(archiveAt).toBe(context.services.clock.getTime() + 30 * DAY_MS);
  });
});

describe('deleteBranch', () => {
  it('moves its leaves to Notes with a full inactivity timeout', async () => {
    const { id } = await addNoteToBranch();
    context.services.clock.advanceTime(90 * DAY_MS);
    await deleteBranch(context, branchId);
    expect(await listBranchNames()).toEqual(['Notes']);
    expect(await requireLeaf(context.database, id)).toMatchObject({
      branchId: 'note',
      archiveAt: context.services.clock.getTime() + 30 * DAY_MS,
    });
  });

  it('does not restore an archived leaf', async () => {
    const { id } = await addNoteToBranch();
    await archiveLeaf(context, id);
    await deleteBranch(context, branchId);
    expect((await requireLeaf(context.database, id)).archiveReason).toBe('manual');
  });

  it('does not create Notes for an empty branch', async () => {
    await deleteBranch(context, branchId);
    expect(await listBranchNames()).toEqual([]);
  });

  it('keeps a branch with a sensitive leaf when authentication is cancelled', async () => {
    await addNoteToBranch(true);
    context.services.authenticator.authenticationResult = 'cancelled';
    await expect(deleteBranch(context, branchId)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
    expect(await listBranchNames()).toEqual(['Documents']);
  });
});
