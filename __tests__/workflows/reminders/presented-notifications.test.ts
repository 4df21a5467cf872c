import type { Leaf } from '@/domain/leaves/leaf';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { openLeaf } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { updateLeaf } from '@/workflows/leaves/write-leaf';
import { reconcileNotifications } from '@/workflows/reminders/reconcile-notifications';
import type { WorkflowContext } from '@/workflows/workflow-context';

type LeafChange = (context: WorkflowContext, leafId: string) => Promise<void>;

const fields = { start: buildDate('2027-03-10T10:35'), venue: 'Lupa' };

function createChange(values: object): LeafChange {
  return (context, leafId) => updateLeaf(context, leafId, (leaf): Leaf => ({ ...leaf, ...values }));
}

test.each<[string, number, LeafChange]>([
  ['opened', 1, openLeaf],
  ['deleted', 0, (target: TestContext, leafId: string) => deleteLeaves(target, [leafId])],
  [
    'made sensitive under its own title',
    0,
    createChange({ isSensitive: true, visibleLabel: 'Brunch' }),
  ],
  ['cancelled', 0, createChange({ cancelledAt: TEST_TIME.now })],
  ['moved', 0, createChange({ fields: { ...fields, start: buildDate('2027-03-11T10:35') } })],
])('a leaf that is %s keeps %i presented notifications', async (_name, expectedCount, change) => {
  const context = await createTestContext(PRO_SETTINGS);
  const { id } = await addLeaf(context, { kind: 'event', title: 'Brunch', fields });
  await reconcileNotifications(context, await listActiveSummaries(context));

  await change(context, id);
  await reconcileNotifications(context, await listActiveSummaries(context));

  expect(context.services.notifier.presentedReminders).toHaveLength(expectedCount);
});
