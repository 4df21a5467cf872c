import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import type { BulkFailure } from '@/database/bulk-import-repository';
import { formatLeafCount, joinTextParts } from '@/domain/presentation/text-format';
import { formatDateValue } from '@/domain/time/date-format';
import { createDateValue, type TimeContext } from '@/domain/time/date-value';
import type { AutoImportStatus } from '@/hooks/use-auto-import-status';
import type { SavedLeaf } from '@/workflows/import/save-import';

const MAX_LISTED_ITEMS = 3;

/** What the user must do to resume automatic import. */
export const AUTO_IMPORT_PAUSE_MESSAGES: Partial<Record<AutoImportStatus, string>> = {
  accessMissing: 'Allow full access to photos and it will catch up.',
  storageFull: 'Free up some space and it will catch up.',
};

function formatShortList(items: string[]): string {
  const omittedCount = items.length - MAX_LISTED_ITEMS;
  return joinTextParts([
    ...items.slice(0, MAX_LISTED_ITEMS),
    omittedCount > 0 && `${omittedCount} more`,
  ]);
}

function formatCreations(leaves: SavedLeaf[]): string {
  if (leaves.length === 0) return '';
  const subject = leaves.length === 1 ? 'Leaf' : formatLeafCount(leaves.length);
  return `${subject} saved${leaves.every(({ isArchived }) => isArchived) ? ' to the ground' : ''}`;
}

function formatUpdates(leaves: SavedLeaf[]): string {
  if (leaves.length === 0) return '';
  if (leaves.length > 1) return `${formatLeafCount(leaves.length)} updated`;
  return formatShortList(leaves[0].changeTexts) || `${leaves[0].title} updated`;
}

/** Returns "Leaf saved", "3 leaves saved" or "Gate B22 → B31". */
export function formatSaveResult(leaves: SavedLeaf[]): string {
  const creations = formatCreations(leaves.filter(({ isUpdate }) => !isUpdate));
  const updates = formatUpdates(leaves.filter(({ changeTexts }) => changeTexts.length > 0));
  const result = joinTextParts([creations, updates]) || `Screenshot added to ${leaves[0].title}`;
  const isCalendarOutdated = leaves.some((leaf) => leaf.hasOutdatedCalendarEntry);
  return isCalendarOutdated ? `${result}. Update your calendar too.` : result;
}

function formatFailedSource({ capturedAt, fileName }: BulkFailure, time: TimeContext): string {
  if (capturedAt === null) return fileName ?? 'One image';
  return formatDateValue(createDateValue(capturedAt, time.timeZone), time);
}

/** Returns one notice for each cause, which names the images that it affected. */
export function listFailureNotices(
  failures: BulkFailure[],
  time: TimeContext,
): { title: string; message: string }[] {
  return [...new Set(failures.map(({ code }) => code))].map((code) => {
    const names = failures
      .filter((failure) => failure.code === code)
      .map((failure) => formatFailedSource(failure, time));
    return { title: ERROR_MESSAGES[code].title, message: `Skipped: ${formatShortList(names)}` };
  });
}
