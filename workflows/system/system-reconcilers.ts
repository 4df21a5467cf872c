import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { isReminderTypeEnabled } from '@/domain/settings';
import { createSearchEntry, selectSearchableLeaves } from '@/domain/system/search-entries';
import { createTicketContent } from '@/domain/system/ticket-content';
import { createWatchSnapshot, FREE_TIER_SNAPSHOT } from '@/domain/system/watch-snapshot';
import { createWidgetTimeline, FREE_TIER_CONTENT } from '@/domain/system/widget-timeline';
import { createDateValue } from '@/domain/time/date-value';
import { findOpenTicketWindows } from '@/domain/trips/ticket-window';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

async function reconcileTickets(context: WorkflowContext, leaves: LeafSummary[]): Promise<void> {
  const { now, locale } = getTimeContext(context);
  const isEnabled = isReminderTypeEnabled(context.getSettings(), 'ticket');
  const windows = isEnabled ? findOpenTicketWindows(leaves, now) : [];
  await context.services.system.ticketActivity?.setTickets(
    windows.map((window) => createTicketContent(window, locale, windows)),
  );
}

async function reconcileWidget(context: WorkflowContext, leaves: LeafSummary[]): Promise<void> {
  const time = getTimeContext(context);
  await context.services.system.ticketWidget?.setTimeline(
    context.getSettings().isPro
      ? createWidgetTimeline(leaves, time)
      : [{ startAt: time.now, content: FREE_TIER_CONTENT }],
  );
}

async function reconcileSearch(context: WorkflowContext, leaves: LeafSummary[]): Promise<void> {
  const { services, state } = context;
  const { isPro, isSystemSearchEnabled } = context.getSettings();
  const searchableLeaves = isPro && isSystemSearchEnabled ? selectSearchableLeaves(leaves) : [];
  const time = getTimeContext(context);
  const { date } = createDateValue(time.now, time.timeZone);
  const inputJson = JSON.stringify([searchableLeaves, date, time.timeZone, time.locale]);
  if (state.systemSearchInputJson === inputJson) return;
  state.systemSearchInputJson = null;
  await services.system.search?.setEntries(
    searchableLeaves.map((leaf) => createSearchEntry(leaf, time)),
  );
  state.systemSearchInputJson = inputJson;
}

async function reconcileWatch(context: WorkflowContext, leaves: LeafSummary[]): Promise<void> {
  const { isPro } = context.getSettings();
  await context.services.system.watch?.sendSnapshot(
    isPro ? createWatchSnapshot(leaves, getTimeContext(context)) : FREE_TIER_SNAPSHOT,
  );
}

async function reconcileMascotActivity(context: WorkflowContext): Promise<void> {
  const { isMascotActivityEnabled } = context.getSettings();
  await context.services.system.mascotActivity?.setVisible(isMascotActivityEnabled);
}

async function reconcileLauncherShortcut(context: WorkflowContext): Promise<void> {
  await context.services.system.launcherShortcut?.setVisible(context.getSettings().isPro);
}

async function reconcileAppIcon(context: WorkflowContext): Promise<void> {
  const { appState, system } = context.services;
  if (system.appIcon === null || appState.getStatus() !== 'active') return;
  const { isPro, appIcon } = context.getSettings();
  const expectedIcon = isPro ? appIcon : 'default';
  if (system.appIcon.getIcon() !== expectedIcon) await system.appIcon.setIcon(expectedIcon);
}

async function reconcileWatchedDirectory(context: WorkflowContext): Promise<void> {
  const { isPro, watchedDirectory } = context.getSettings();
  const bookmark = isPro && watchedDirectory !== null ? watchedDirectory.bookmark : null;
  await context.services.system.directoryWatcher?.setDirectory(bookmark);
}

/** One reconciler for each surface, so that a failure in one affects no other. */
export const SYSTEM_RECONCILERS = {
  reconcileTickets,
  reconcileWidget,
  reconcileSearch,
  reconcileWatch,
  reconcileMascotActivity,
  reconcileLauncherShortcut,
  reconcileAppIcon,
  reconcileWatchedDirectory,
};
