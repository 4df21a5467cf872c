import { formatCount, formatLeafCount } from '@/domain/presentation/text-format';
import type { ExportSummary } from '@/workflows/backup/export-backup';
import type { RestoreSummary } from '@/workflows/backup/restore-backup';

const MAX_TITLE_COUNT = 3;

export interface BackupResult {
  title: string;
  /** Whole sentences. Empty when nothing needs the user's attention. */
  warnings: string[];
}

function listInvalidWarnings(invalidCount: number): string[] {
  if (invalidCount === 0) return [];
  return [`${formatCount(invalidCount, 'damaged leaf was', 'damaged leaves were')} left out.`];
}

export function describeExport(summary: ExportSummary): BackupResult {
  const { damagedLeafTitles, invalidCount, recoveredCount } = summary;
  const warnings = listInvalidWarnings(invalidCount);
  if (recoveredCount > 0) {
    const subject = formatCount(recoveredCount, 'damaged leaf was', 'damaged leaves were');
    warnings.push(
      `${subject} saved without the details that couldn’t be read. Restoring this backup brings back the rest.`,
    );
  }
  if (damagedLeafTitles.length > 0) {
    const subject = formatCount(damagedLeafTitles.length, 'leaf has', 'leaves have');
    const titles = damagedLeafTitles.slice(0, MAX_TITLE_COUNT).map((title) => `“${title}”`);
    const suffix = damagedLeafTitles.length > MAX_TITLE_COUNT ? ' and more' : '';
    warnings.push(
      `${subject} a missing or damaged image: ${titles.join(', ')}${suffix}.`,
      'Catch the screenshot again, or restore an older backup, to repair it.',
    );
  }
  return { title: 'This backup is incomplete', warnings };
}

function formatRestoreTitle(summary: RestoreSummary, isPartial: boolean): string {
  const { addedCount, updatedCount, repairedImageCount, unchangedCount } = summary;
  const changes = [
    addedCount > 0 && `${formatLeafCount(addedCount)} restored`,
    updatedCount > 0 && `${formatLeafCount(updatedCount)} updated`,
    repairedImageCount > 0 && `${formatCount(repairedImageCount, 'image')} repaired`,
  ].filter(Boolean);
  if (changes.length > 0) {
    return [...changes, ...(unchangedCount > 0 ? [`${unchangedCount} already here`] : [])].join(
      ', ',
    );
  }
  if (isPartial) return 'No leaves were added';
  return unchangedCount > 0
    ? 'Everything in that backup is already here'
    : 'That backup has no leaves';
}

function listTruncationWarnings({ truncation }: RestoreSummary): string[] {
  if (truncation === null) return [];
  const { readCount, totalCount } = truncation;
  const subject =
    totalCount === null
      ? formatLeafCount(readCount)
      : `${readCount} of its ${formatLeafCount(totalCount)}`;
  return [
    `The end of this file is missing, and ${subject} could be read.`,
    'To add what is missing, copy or download the whole file and restore it again.',
  ];
}

export function describeRestore(
  summary: RestoreSummary,
  hasSkippedEncrypted: boolean,
): BackupResult {
  const warnings = [
    ...listTruncationWarnings(summary),
    ...listInvalidWarnings(summary.invalidCount),
  ];
  if (summary.damagedImageCount > 0) {
    const subject = formatCount(summary.damagedImageCount, 'image is', 'images are');
    warnings.push(`${subject} missing or damaged. Catch the screenshot again to repair it.`);
  }
  if (hasSkippedEncrypted) {
    warnings.push(
      'Private leaves were left out. To add them, restore this file again with its passphrase.',
    );
  }
  return { title: formatRestoreTitle(summary, warnings.length > 0), warnings };
}
