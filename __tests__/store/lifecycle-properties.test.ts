import fc from 'fast-check';

import { selectLeaves } from '@/database/leaf-repository';
import { getDeliveryTimes } from '@/database/reminder-repository';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { sortByUrgency } from '@/domain/leaves/urgency';
import { getEarliestFireAt, listLeafReminders } from '@/domain/reminders/leaf-reminders';
import { planReminders } from '@/domain/reminders/reminder-plan';
import { createDateValue } from '@/domain/time/date-value';
import { commandSequenceArbitrary, type LifecycleCommand } from '@/test/lifecycle-commands';
import { runCommands, type RunState } from '@/test/lifecycle-runner';
import { getArchivePage } from '@/workflows/leaves/archive-queries';
import { getTimeContext } from '@/workflows/workflow-context';

function assertProperty(predicate: (commands: LifecycleCommand[]) => Promise<void>): Promise<void> {
  const property = fc.asyncProperty(commandSequenceArbitrary, predicate);
  return fc.assert(property, { numRuns: 40 });
}

/** Checks the invariant after each command of each generated sequence. */
function assertInvariant(checkInvariant: (state: RunState) => Promise<void>): Promise<void> {
  return assertProperty(async (commands) => void (await runCommands(commands, checkInvariant)));
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

function expectSameIds(leaves: { id: string }[], expectedIds: string[]): void {
  expect(leaves.map(({ id }) => id).sort()).toEqual([...expectedIds].sort());
}

async function getObservableState({ app }: RunState) {
  return {
    homeLeaves: app.getHomeLeaves(),
    archivedLeaves: (await getArchivePage(app.context, null)).leaves,
    reminders: sortById(app.context.services.notifier.scheduledReminders),
  };
}

/** Splits a clock change into `launchCount` steps, each followed by a cold start. */
function splitClockChange(command: LifecycleCommand, launchCount: number): LifecycleCommand[] {
  if (command.type !== 'advanceTime') return [command];
  const getElapsedMs = (index: number) => Math.round((command.durationMs * index) / launchCount);
  return Array.from({ length: launchCount }, (_, index) => ({
    type: 'advanceTime',
    durationMs: getElapsedMs(index + 1) - getElapsedMs(index),
    isAppClosed: true,
  }));
}

test('a leaf and its image stay stored until the user deletes it', () =>
  assertInvariant(async ({ app: { context }, expectedLeafIds }) => {
    const leaves = await selectLeaves(context.database, '', []);
    expectSameIds(leaves, expectedLeafIds);
    const { files, getUri } = context.services.fileStore;
    expect(leaves.filter(({ imagePath }) => !files.has(getUri(imagePath)))).toEqual([]);
  }));

test('each leaf is on Home or in the archive, and never in both', () =>
  assertInvariant(async (state) => {
    const { homeLeaves, archivedLeaves } = await getObservableState(state);
    expectSameIds([...homeLeaves, ...archivedLeaves], state.expectedLeafIds);
    const { now } = getTimeContext(state.app.context);
    const expectedLeaves = [...homeLeaves, ...archivedLeaves].filter(
      (leaf) => getLeafState(leaf, now) === 'archived',
    );
    expect(archivedLeaves).toEqual(expectedLeaves);
  }));

test('the scheduled notifications equal the planned ones', () =>
  assertInvariant(async (state) => {
    const { context } = state.app;
    const { homeLeaves, reminders } = await getObservableState(state);
    const plan = planReminders({
      leaves: homeLeaves,
      settings: context.getSettings(),
      time: getTimeContext(context),
      deliveryTimes: await getDeliveryTimes(context.database),
    });
    expect(reminders).toEqual(sortById(plan.scheduledReminders));
  }));

test('no reminder of a leaf precedes the bound by which a plan skips the leaf', () =>
  assertInvariant(async ({ app }) => {
    const earlyReminders = app
      .getHomeLeaves()
      .flatMap((leaf) =>
        listLeafReminders(leaf, null, getTimeContext(app.context)).filter(
          ({ fireAt }) => fireAt < getEarliestFireAt(leaf),
        ),
      );
    expect(earlyReminders).toEqual([]);
  }));

test('the cached summaries on Home equal new ones, and are in order of urgency', () =>
  assertInvariant(async ({ app }) => {
    const { now } = getTimeContext(app.context);
    const summaries = (await selectLeaves(app.context.database, '', []))
      .map((leaf) => redactLeaf(leaf, { now, isPro: true }))
      .filter((summary) => getLeafState(summary, now) !== 'archived');
    expect(sortById(app.getHomeLeaves())).toEqual(sortById(summaries));
    expect(app.getHomeLeaves()).toEqual(sortByUrgency(app.getHomeLeaves(), now));
  }));

test('inactivity does not archive a kept leaf, or one whose reminder is ahead', () =>
  assertInvariant(async (state) => {
    const { now } = getTimeContext(state.app.context);
    const exemptLeaves = (await getObservableState(state)).archivedLeaves.filter(
      (leaf) => leaf.isAutoArchiveDisabled || (leaf.customReminderAt ?? 0) > now,
    );
    expect(exemptLeaves.map(({ archiveReason }) => archiveReason)).not.toContain('inactive');
  }));

test('no expiry or deadline reminder is scheduled between 22:00 and 08:00', () =>
  assertInvariant(async ({ app: { context } }) => {
    const localTimes = context.services.notifier.scheduledReminders
      .filter(({ type }) => type === 'codeExpiry' || type === 'deadline')
      .map(({ fireAt }) => createDateValue(fireAt, getTimeContext(context).timeZone).time);
    expect(localTimes.filter((time) => time < '08:00' || time >= '22:00')).toEqual([]);
  }));

test('no notification stays presented for a leaf that has left Home', () =>
  assertInvariant(async ({ app }) => {
    const homeIds = app.getHomeLeaves().map(({ id }) => id);
    const { presentedReminders } = app.context.services.notifier;
    expect(presentedReminders.filter(({ leafId }) => leafId && !homeIds.includes(leafId))).toEqual(
      [],
    );
  }));

test('the final state does not depend on how often the app was launched', () =>
  assertProperty(async (commands) => {
    const getFinalState = async (launchCount: number) =>
      getObservableState(
        await runCommands(commands.flatMap((command) => splitClockChange(command, launchCount))),
      );
    expect(await getFinalState(3)).toEqual(await getFinalState(1));
  }));
