import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { sortByUrgency } from '@/domain/leaves/urgency';
import { formatAbsoluteDate } from '@/domain/system/absolute-date';
import type { TimeContext } from '@/domain/time/date-value';

/** The catalogue is kept in UserDefaults and reindexed whole on each change. */
export const MAX_SEARCH_ENTRY_COUNT = 500;

export interface SearchEntry {
  /** The leaf's id. */
  id: string;
  title: string;
  subtitle?: string;
}

/** Returns the most urgent leaves that are neither sensitive nor past their free access. */
export function createSearchEntries(
  leaves: readonly LeafSummary[],
  time: TimeContext,
): SearchEntry[] {
  // One blank title would make expo-app-intents reject the whole catalogue.
  return sortByUrgency(leaves, time.now)
    .filter(({ details, title }) => details !== null && title.trim() !== '')
    .slice(0, MAX_SEARCH_ENTRY_COUNT)
    .map(({ id, title, period }) =>
      period ? { id, title, subtitle: formatAbsoluteDate(period.start, time) } : { id, title },
    );
}
