import { LEAF_FILTERS, type LeafFilterName } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatCount } from '@/domain/presentation/text-format';

/** In the order in which they are listed. */
const UPCOMING_NOUNS = ['flight', 'trip', 'event', 'deadline', 'parcel', 'expiry date'];
const MAX_TITLE_NOUN_COUNT = 2;

/** One linked part of what a bulk import found. */
export interface Finding {
  label: string;
  filterName: LeafFilterName;
  leafIds: string[];
}

function getUpcomingNoun({ kind, details }: LeafSummary): string {
  if (details?.kind === 'trip' && details.fields.mode === 'flight') return 'flight';
  if (kind === 'note') return 'deadline';
  return kind === 'code' ? 'expiry date' : kind;
}

/** `text` is "3 events". */
function groupUpcomingLeaves(
  leaves: readonly LeafSummary[],
): { text: string; leaves: LeafSummary[] }[] {
  const upcomingLeaves = leaves.filter(LEAF_FILTERS.upcoming);
  return UPCOMING_NOUNS.flatMap((noun) => {
    const matches = upcomingLeaves.filter((leaf) => getUpcomingNoun(leaf) === noun);
    return matches.length === 0 ? [] : { text: formatCount(matches.length, noun), leaves: matches };
  });
}

export function formatUncertainCount(count: number): string {
  return `${count} to check`;
}

export function formatUnreviewedCount(count: number): string {
  return formatCount(count, 'other screenshot');
}

/** Returns "1 flight and 3 events coming up". */
export function formatFindingsTitle(leaves: readonly LeafSummary[]): string {
  const groups = groupUpcomingLeaves(leaves);
  if (groups.length === 0) return 'Nothing coming up';
  const texts = groups.slice(0, MAX_TITLE_NOUN_COUNT).map(({ text }) => text);
  const otherCount = groups.slice(MAX_TITLE_NOUN_COUNT).flatMap((group) => group.leaves).length;
  const subject =
    otherCount === 0 ? texts.join(' and ') : `${texts.join(', ')} and ${otherCount} more`;
  return `${subject} coming up`;
}

/** `leaves` are the active leaves that the import created. */
export function listFindings(leaves: readonly LeafSummary[]): Finding[] {
  function createFinding(
    filterName: LeafFilterName,
    formatLabel: (count: number) => string,
    candidates = leaves,
  ): Finding {
    const leafIds = candidates.filter(LEAF_FILTERS[filterName]).map(({ id }) => id);
    return { label: formatLabel(leafIds.length), filterName, leafIds };
  }

  return [
    createFinding('uncertain', formatUncertainCount),
    ...groupUpcomingLeaves(leaves).map((group) =>
      createFinding('upcoming', () => `${group.text} coming up`, group.leaves),
    ),
    createFinding('undated', (count) => `${count} for any time`),
    createFinding('unreviewed', formatUnreviewedCount),
  ].filter(({ leafIds }) => leafIds.length > 0);
}
