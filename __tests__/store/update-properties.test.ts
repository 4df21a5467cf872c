import fc from 'fast-check';

import { leafContentSchema } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { HOUR_MS } from '@/domain/time/duration';
import { findLastUpdate, listRevisions } from '@/domain/updates/apply-update';
import { createNotice } from '@/domain/updates/notice';
import { resolveRevisions } from '@/domain/updates/resolve-revisions';
import { createRevision } from '@/domain/updates/revision';
import { buildDraft, TEST_TIME } from '@/test/leaf-builders';
import { commandSequenceArbitrary, noticeChangeArbitrary } from '@/test/lifecycle-commands';
import { runCommands, type RunState } from '@/test/lifecycle-runner';
import { SAMPLE_FLIGHT } from '@/test/system-fixtures';
import { addNotice, listAllLeaves } from '@/test/update-builders';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { undoUpdate } from '@/workflows/updates/undo-update';

const PARAMETERS = { numRuns: 30 };

function assertInvariant(checkInvariant: (state: RunState) => Promise<void>): Promise<void> {
  const runSequence = async (commands: Parameters<typeof runCommands>[0]) =>
    void (await runCommands(commands, checkInvariant));
  return fc.assert(fc.asyncProperty(commandSequenceArbitrary, runSequence), PARAMETERS);
}

function getPlanState(leaf: Leaf) {
  return { content: leafContentSchema.parse(leaf), isCancelled: leaf.cancelledAt !== null };
}

test('each leaf is what its revisions give', () =>
  assertInvariant(async ({ app }) => {
    for (const leaf of await listAllLeaves(app.context)) {
      expect(resolveRevisions(listRevisions(leaf))).toMatchObject(getPlanState(leaf));
    }
  }));

test('no reminder, ticket, widget entry or watch row refers to a leaf that has left Home', () =>
  assertInvariant(async ({ app }) => {
    const { notifier, system } = app.context.services;
    const outputs = [
      notifier.scheduledReminders,
      system.ticketActivity.tickets,
      system.ticketWidget.entries,
      system.watch.snapshot,
    ];
    const referencedIds = JSON.stringify(outputs).match(/id-\d+/g) ?? [];

    expect(app.getHomeLeaves().map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  }));

test('undo returns any leaf to what it was before a notice', () =>
  fc.assert(
    fc.asyncProperty(commandSequenceArbitrary, noticeChangeArbitrary, async (commands, change) => {
      const { context } = (await runCommands(commands)).app;
      for (const leaf of await listAllLeaves(context)) {
        await addNotice(context, { changes: [change] }, leaf.id);

        await undoUpdate(
          context,
          findLastUpdate(await requireLeaf(context.database, leaf.id))!.imagePath,
        );

        expect(getPlanState(await requireLeaf(context.database, leaf.id))).toEqual(
          getPlanState(leaf),
        );
      }
    }),
    PARAMETERS,
  ));

test('the result of several notices does not depend on their order of import', () => {
  const content = buildDraft(SAMPLE_FLIGHT);
  const orders = fc.array(noticeChangeArbitrary, { maxLength: 6 }).chain((changes) => {
    const revisions = [null, ...changes].map((change, index) =>
      createRevision({
        imagePath: `images/${index}.png`,
        statedAt: TEST_TIME.now + index * HOUR_MS,
        content,
        notice: change && createNotice({ changes: [change] }),
      }),
    );
    return fc.tuple(
      fc.constant(revisions),
      fc.shuffledSubarray(revisions, { minLength: revisions.length }),
    );
  });

  fc.assert(
    fc.property(orders, ([revisions, shuffled]) => {
      expect(resolveRevisions(shuffled)).toEqual(resolveRevisions(revisions));
    }),
    PARAMETERS,
  );
});
