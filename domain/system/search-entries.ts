import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { findFirstMatches } from '@/domain/sorted-array';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import type { DateValue, TimeContext } from '@/domain/time/date-value';

/** The catalogue is kept in UserDefaults and reindexed whole on each change. */
export const MAX_SEARCH_ENTRY_COUNT = 500;

export interface SearchEntry {
  /** The leaf's id. */
  id: string;
  title: string;
  subtitle?: string;
}

type SearchableLeaf = Pick<LeafSummary, 'id' | 'title'> & { start?: DateValue };

/** Returns the first `leaves` that are neither sensitive nor past their free access. */
export function selectSearchableLeaves(leaves: readonly LeafSummary[]): SearchableLeaf[] {
  // One blank title would make expo-app-intents reject the whole catalogue.
  const isSearchable = ({ details, title }: LeafSummary): boolean =>
    details !== null && title.trim() !== '';
  return findFirstMatches(leaves, MAX_SEARCH_ENTRY_COUNT, isSearchable).map(
    ({ id, title, period }) => ({ id, title, start: period?.start }),
  );
}

export function createSearchEntry(
  { id, title, start }: SearchableLeaf,
  time: TimeContext,
): SearchEntry {
  return start ? { id, title, subtitle: formatAbsoluteDate(start, time) } : { id, title };
}
