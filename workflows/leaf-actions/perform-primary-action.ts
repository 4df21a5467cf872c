import { insertUserAction } from '@/database/user-action-repository';
import { createCalendarRecord } from '@/domain/leaves/calendar-entry';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafAction } from '@/domain/leaves/primary-action';
import { getClipboardText } from '@/domain/presentation/leaf-facts';
import type { CalendarResult } from '@/services/calendar';
import { createCalendarEvent } from '@/workflows/leaf-actions/calendar-event';
import {
  openDialer,
  openInMaps,
  openWebSearch,
  openWebUrl,
} from '@/workflows/leaf-actions/open-links';
import { authorizeLeaf } from '@/workflows/leaves/leaf-authorization';
import { completeLeaf } from '@/workflows/leaves/schedule-commands';
import { requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { checkWatchedPrice } from '@/workflows/price-watch';
import { requestReviewIfDue } from '@/workflows/review-prompt';
import { commitChanges, getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

interface PrimaryActionResult {
  isCompleted: boolean;
  calendarResult?: CalendarResult;
}

async function callDevice(
  context: WorkflowContext,
  leaf: Leaf,
  action: LeafAction,
): Promise<PrimaryActionResult> {
  const { calendar, clipboard } = context.services;
  const time = getTimeContext(context);
  if (action.type === 'calendar') {
    const calendarResult = await calendar.presentEventForm(createCalendarEvent(leaf, time));
    // Android never reports a save, so its unknown result has to count.
    return {
      isCompleted: calendarResult === 'saved' || calendarResult === 'unknown',
      calendarResult,
    };
  }
  if (action.type === 'copy') await clipboard.copyText(getClipboardText(leaf, time));
  if (action.type === 'maps') await openInMaps(context, leaf);
  if (action.type === 'link' || action.type === 'join') await openWebUrl(context, action.url);
  if (action.type === 'search') await openWebSearch(context, action.query);
  if (action.type === 'call') await openDialer(context, action.phoneNumber);
  if (action.type === 'complete') await completeLeaf(context, leaf.id);
  return { isCompleted: action.type !== 'edit' };
}

function recordAction(context: WorkflowContext, leaf: Leaf, { type }: LeafAction): Promise<void> {
  return commitChanges(context, async (transaction, performedAt) => {
    if (type === 'calendar') {
      // The leaf can have changed while the calendar form was open.
      const currentLeaf = await requireLeaf(transaction, leaf.id);
      await writeLeaf(transaction, { ...currentLeaf, ...createCalendarRecord(leaf) }, performedAt);
    }
    // The weekly challenge counts an event's record as a new entry, and an article's as read.
    const isNewCalendarEntry = type === 'calendar' && leaf.calendarEntryStartAt !== leaf.dueAt;
    if (leaf.kind === 'event' ? !isNewCalendarEntry : type === 'search') return;
    await insertUserAction(transaction, { type: 'primaryAction', leaf, performedAt });
  });
}

/** Performs the device's part of `action` and records it. The caller does any navigation. */
export async function performPrimaryAction(
  context: WorkflowContext,
  leafId: string,
  action: LeafAction,
): Promise<PrimaryActionResult> {
  const leaf = await authorizeLeaf(context, leafId);
  const result = await callDevice(context, leaf, action);
  if (!result.isCompleted) return result;
  // The request can take seconds, and a notification reports its result.
  void checkWatchedPrice(context, leaf);
  // A full device must not keep a ticket from opening.
  await context.services.logger.logRejection('recordAction', recordAction(context, leaf, action));
  // The other actions leave the screen, where a prompt would interrupt them.
  if (action.type === 'calendar' || action.type === 'copy') await requestReviewIfDue(context);
  return result;
}
