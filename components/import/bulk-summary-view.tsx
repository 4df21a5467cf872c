import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import type { ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { ImportIllustration } from '@/components/import/import-illustration';
import {
  formatSummaryTitle,
  listFailureNotices,
  listSummaryCounts,
} from '@/components/import/import-text';
import { AppText } from '@/components/ui/app-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { BulkSummary } from '@/workflows/import/bulk-import';

const RESUME_HINT = 'Choose the same screenshots again to carry on. None is caught twice.';

export function BulkSummaryView({ summary }: { summary: BulkSummary }): ReactNode {
  const counts = listSummaryCounts(summary);
  const notices = listFailureNotices(summary.failures, useCurrentTime());
  if (summary.isStorageFull) notices.unshift(ERROR_MESSAGES.storageFull);
  return (
    <>
      <ImportIllustration pose={summary.createdCount > 0 ? 'pleased' : 'idle'} />
      <AppText accessibilityRole="header" aria-live="polite" variant="title" align="center">
        {formatSummaryTitle(summary)}
      </AppText>
      <SettingsGroup footnote={summary.remainingCount > 0 ? RESUME_HINT : undefined}>
        {counts.map(({ label, count }) => (
          <SettingsRow key={label} label={label} value={String(count)} />
        ))}
      </SettingsGroup>
      {notices.map((notice) => (
        <NoticeBanner key={notice.title} {...notice} tone="danger" icon={DangerCircleIcon} />
      ))}
    </>
  );
}
