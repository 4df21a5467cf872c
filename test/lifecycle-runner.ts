import { HOUR_MS } from '@/domain/time/duration';
import { findLastUpdate } from '@/domain/updates/apply-update';
import { addLeaf } from '@/test/add-leaf';
import { createTestServices } from '@/test/create-test-services';
import { launchHeadlessApp, waitForIdle, type HeadlessApp } from '@/test/headless-app';
import { buildDraft } from '@/test/leaf-builders';
import {
  createDraftOptions,
  type LeafCommand,
  type LifecycleCommand,
} from '@/test/lifecycle-commands';
import { addNotice } from '@/test/update-builders';
import { deleteLeaves, undoDeletion } from '@/workflows/leaves/delete-leaf';
import { archiveLeaf, editLeaf, openLeaf, restoreLeaf } from '@/workflows/leaves/leaf-commands';
import {
  completeLeaf,
  setAutoArchiveDisabled,
  setCustomReminder,
} from '@/workflows/leaves/schedule-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { undoUpdate } from '@/workflows/updates/undo-update';

export interface RunState {
  app: HeadlessApp;
  /** The model: every leaf that was imported and not deleted. */
  expectedLeafIds: string[];
}

async function restartHeadlessApp(state: RunState, whileClosed?: () => void): Promise<void> {
  state.app.closeApp();
  whileClosed?.();
  state.app = await launchHeadlessApp(state.app.context.services);
}

async function runLeafCommand(state: RunState, command: LeafCommand): Promise<void> {
  const { context } = state.app;
  if (state.expectedLeafIds.length === 0) return;
  const leafId = state.expectedLeafIds[command.index % state.expectedLeafIds.length];
  switch (command.type) {
    case 'open':
      return openLeaf(context, leafId);
    case 'archive':
      return archiveLeaf(context, leafId);
    case 'complete':
      return completeLeaf(context, leafId);
    case 'keep':
      return setAutoArchiveDisabled(context, leafId, true);
    case 'remind': {
      const fireAt = context.services.clock.getTime() + command.delayHours * HOUR_MS;
      return setCustomReminder(context, leafId, fireAt);
    }
    case 'restore':
      return restoreLeaf(context, leafId);
    case 'delete':
      state.expectedLeafIds = state.expectedLeafIds.filter((id) => id !== leafId);
      return deleteLeaves(context, [leafId]);
    case 'deleteAndUndo':
      await deleteLeaves(context, [leafId]);
      return undoDeletion(context, [leafId]);
    case 'notice':
      return addNotice(context, { changes: [command.change] }, leafId);
    case 'update': {
      const { kind } = await requireLeaf(context.database, leafId);
      const options = createDraftOptions(command.template, context.services.clock.getTime());
      if (options.kind === kind) await addLeaf(context, { ...options, targetLeafId: leafId });
      return;
    }
    case 'undoUpdate': {
      const update = findLastUpdate(await requireLeaf(context.database, leafId));
      if (update !== null) await undoUpdate(context, update.imagePath);
      return;
    }
    case 'edit': {
      const original = await requireLeaf(context.database, leafId);
      const options = createDraftOptions(command.template, context.services.clock.getTime());
      return editLeaf(context, leafId, { original, edited: buildDraft(options) });
    }
  }
}

async function runCommand(state: RunState, command: LifecycleCommand): Promise<void> {
  const { context } = state.app;
  const { clock } = context.services;
  switch (command.type) {
    case 'import': {
      const leaf = await addLeaf(context, createDraftOptions(command.template, clock.getTime()));
      state.expectedLeafIds.push(leaf.id);
      return;
    }
    case 'advanceTime': {
      const advanceTime = () => clock.advanceTime(command.durationMs);
      return command.isAppClosed ? restartHeadlessApp(state, advanceTime) : advanceTime();
    }
    case 'setTimeZone':
      return clock.setTimeZone(command.timeZone);
    case 'restart':
      return restartHeadlessApp(state);
    default:
      return runLeafCommand(state, command);
  }
}

/** Runs `commands` on a new installation. Ids are sequential, so two runs can be compared. */
export async function runCommands(
  commands: LifecycleCommand[],
  checkInvariant?: (state: RunState) => Promise<void>,
): Promise<RunState> {
  let idCount = 0;
  const services = { ...createTestServices(), createUuid: () => `id-${(idCount += 1)}` };
  const state: RunState = { app: await launchHeadlessApp(services), expectedLeafIds: [] };
  for (const command of commands) {
    await runCommand(state, command);
    await waitForIdle();
    await checkInvariant?.(state);
  }
  state.app.closeApp();
  return state;
}
