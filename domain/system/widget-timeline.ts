import { formatAppLink } from '@/domain/app-link';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { findFirstMatches } from '@/domain/sorted-array';
import { createTicketContent, type TicketContent } from '@/domain/system/ticket-content';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { getTicketWindow, sortOpenWindows, type TicketWindow } from '@/domain/trips/ticket-window';

const MAX_TRIP_COUNT = 10;

/** Stored in UserDefaults, which cannot hold null, so every value is a string. */
export interface WidgetContent extends Pick<TicketContent, 'url' | 'title' | 'symbolName'> {
  headline: string;
  caption: string;
}

export interface WidgetEntry {
  startAt: number;
  content: WidgetContent;
}

const NO_TRIP_CONTENT: WidgetContent = {
  url: formatAppLink({ target: 'home' }),
  title: 'Nableaf',
  symbolName: 'airplane',
  headline: 'No trips coming up',
  caption: 'Catch a booking to see it here',
};

export const FREE_TIER_CONTENT: WidgetContent = {
  ...NO_TRIP_CONTENT,
  headline: 'Day-of tickets',
  caption: 'Part of Nableaf Pro',
};

function createWidgetContent(windows: TicketWindow[], time: TimeContext): WidgetContent {
  const window =
    sortOpenWindows(windows, time.now).at(0) ?? windows.find(({ endAt }) => time.now < endAt);
  if (!window?.leaf.period) return NO_TRIP_CONTENT;
  const ticket = createTicketContent(window, time.locale, windows);
  const common = { title: ticket.title, symbolName: ticket.symbolName, caption: ticket.schedule };
  if (time.now >= window.startAt) return { ...common, url: ticket.url, headline: ticket.summary };
  return {
    ...common,
    url: formatAppLink({ target: 'leaf', leafId: ticket.leafId }),
    headline: formatCalendarDay(window.leaf.period.start.date, time),
  };
}

/** Returns an entry for `time.now` and one for each later change. `leaves` is in order of urgency. */
export function createWidgetTimeline(
  leaves: readonly LeafSummary[],
  time: TimeContext,
): WidgetEntry[] {
  const windows = findFirstMatches(leaves, MAX_TRIP_COUNT, (leaf) => getTicketWindow(leaf) !== null)
    .flatMap((leaf) => getTicketWindow(leaf) ?? [])
    .sort((first, second) => first.startAt - second.startAt);
  const boundaries = windows
    .flatMap(({ startAt, departureAt, endAt }) => [startAt, departureAt, endAt])
    .filter((timestamp) => timestamp > time.now)
    .sort((first, second) => first - second);
  const entries = [time.now, ...boundaries].map((startAt) => ({
    startAt,
    content: createWidgetContent(windows, { ...time, now: startAt }),
  }));
  return entries.filter(({ content }, index) => !isSameValue(content, entries[index - 1]?.content));
}
