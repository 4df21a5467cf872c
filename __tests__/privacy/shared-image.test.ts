import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDraft } from '@/test/leaf-builders';
import { addPickedFile, createBackupBytes } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { prepareImport, type PendingImport } from '@/workflows/import/prepare-import';
import { saveImport, type SavedImport } from '@/workflows/import/save-import';
import { deleteLeaves, undoDeletion } from '@/workflows/leaves/delete-leaf';
import { editLeaf, openLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

describe('the return leg on the same screenshot as the outbound leg', () => {
  let context: TestContext;
  let outboundId: string;
  let returnId: string;

  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
    const source = addScreenshot(context.services, { lines: ['Two flights'] });
    const { screenshot } = (await prepareImport(context, source)) as PendingImport;
    const drafts = ['Outbound', 'Return'].map((title) => buildDraft({ kind: 'trip', title }));
    const { leaves } = (await saveImport(context, screenshot, drafts)) as SavedImport;
    [outboundId, returnId] = leaves.map(({ leafId }) => leafId);
  });

  const setSensitive = (leafId: string, isSensitive: boolean) =>
    setLeafPrivacy(context, leafId, { isSensitive, visibleLabel: null });
  const isReturnSensitive = async () => (await requireLeaf(context.database, returnId)).isSensitive;

  it('becomes sensitive when an edit adds a secret to the outbound leg', async () => {
    const original = await requireLeaf(context.database, outboundId);

    await editLeaf(context, outboundId, { original, edited: { ...original, title: 'pwd: otter' } });

    expect(await isReturnSensitive()).toBe(true);
  });

  it('is sensitive when restored from a backup that predates the choice', async () => {
    const uri = addPickedFile(context, await createBackupBytes(context));
    await setSensitive(outboundId, true);
    await deleteLeaves(context, [returnId]);

    await restoreBackup(context, uri, () => {});

    expect(await isReturnSensitive()).toBe(true);
  });

  it('is sensitive when its earlier deletion is undone', async () => {
    await deleteLeaves(context, [returnId]);
    await setSensitive(outboundId, true);

    await undoDeletion(context, [returnId]);

    expect(await isReturnSensitive()).toBe(true);
  });

  it('stays visible after the user turns its privacy off', async () => {
    await setSensitive(outboundId, true);
    await setSensitive(returnId, false);

    await openLeaf(context, outboundId);

    expect(await isReturnSensitive()).toBe(false);
  });
});
