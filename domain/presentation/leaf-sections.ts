import type { LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getLeafTone } from '@/domain/presentation/leaf-status';
import { formatDate } from '@/domain/time/date-format';
import { createDateValue, type TimeContext } from '@/domain/time/date-value';
import { getDayOffset } from '@/domain/time/relative-time';
import { DAYS_PER_WEEK } from '@/domain/time/week';

export type SectionRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'leaf'; key: string; leaf: LeafSummary };

export type SectionTitleGetter = (leaf: LeafSchedule, time: TimeContext) => string;

/** Ignores `archiveAt`, so a leaf stays in its section during its exit animation. */
export function getHomeSectionTitle({ dueAt }: LeafSchedule, time: TimeContext): string {
  if (dueAt === null) return 'Any time';
  const tone = getLeafTone({ dueAt, archiveAt: null, archiveReason: null }, time.now);
  if (tone === 'due') return 'Ripe now';
  return tone === 'upcoming' ? 'Ripening' : 'Later';
}

export function getArchiveSectionTitle(leaf: LeafSchedule, time: TimeContext): string {
  // A leaf archived at midnight belongs to the day that ended.
  const lastActiveAt = (leaf.archiveAt ?? time.now) - 1;
  const dayCount = -getDayOffset(lastActiveAt, time);
  if (dayCount <= 1) return dayCount === 1 ? 'Fell yesterday' : 'Fell today';
  if (dayCount <= DAYS_PER_WEEK) return 'Fell in the past week';
  const { date } = createDateValue(lastActiveAt, time.timeZone);
  return `Fell in ${formatDate(date, 'monthAndYear', time.locale)}`;
}

export function getSearchSectionTitle(leaf: LeafSchedule, time: TimeContext): string {
  return getLeafState(leaf, time.now) === 'archived' ? 'On the ground' : 'On your tree';
}

/** Inserts a heading wherever the title changes. `titles[index]` belongs to `leaves[index]`. */
export function createSectionRows(
  leaves: readonly LeafSummary[],
  titles: readonly string[],
): SectionRow[] {
  let headingCount = 0;
  return leaves.flatMap((leaf, index): SectionRow[] => {
    const leafRow: SectionRow = { type: 'leaf', key: leaf.id, leaf };
    if (titles[index] === titles[index - 1]) return [leafRow];
    headingCount += 1;
    return [{ type: 'heading', key: `heading ${headingCount}`, title: titles[index] }, leafRow];
  });
}

/** True for the row of an archived leaf, and for a heading whose leaves are all archived. */
export function isRowArchived(rows: readonly SectionRow[], index: number, now: number): boolean {
  const isArchivedLeaf = (row?: SectionRow): boolean =>
    row?.type === 'leaf' && getLeafState(row.leaf, now) === 'archived';
  if (rows.at(index)?.type !== 'heading') return isArchivedLeaf(rows.at(index));
  const nextKeptRow = rows.find((row, rowIndex) => rowIndex > index && !isArchivedLeaf(row));
  return nextKeptRow?.type !== 'leaf';
}
