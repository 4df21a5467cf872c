import { setImmediate as flushPromises } from 'node:timers/promises';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { subscribeToInputs } from '@/workflows/refresh-inputs';

test.each([
  ['a report that is delivered twice counts once', ['first', 'first'], 1],
  ['two reports for one recipe count twice', ['first', 'second'], 2],
])('%s', async (_title, reportIds, expectedCount) => {
  const context = await createTestContext(PRO_SETTINGS);
  const { id: leafId } = await addLeaf(context, { kind: 'recipe' });
  subscribeToInputs(context);

  for (const reportId of reportIds) context.services.system.watch.sendReport({ reportId, leafId });
  await flushPromises();

  expect(await requireLeaf(context.database, leafId)).toMatchObject({
    fields: { madeCount: expectedCount },
  });
});
