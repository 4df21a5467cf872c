import { KIND_LABELS } from '@/constants/kind-labels';
import type { Leaf } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getLeafStatusText, isDateMissing } from '@/domain/presentation/leaf-status';
import { capitalizeText, joinTextParts } from '@/domain/presentation/text-format';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';

/** Returns "Event · In 10 hours", or "BA 178 · Tue 16 Mar" for a trip. */
export function getPageSubtitle(leaf: Leaf, time: TimeContext): string {
  const summary = createUnredactedSummary(leaf, time.now);
  const privacyText = leaf.isSensitive && 'Private';
  if (leaf.kind !== 'trip') {
    // A notice gives the status of an archived or undated leaf.
    const hasNotice = getLeafState(leaf, time.now) === 'archived' || isDateMissing(summary);
    const statusText = !hasNotice && getLeafStatusText(summary, time);
    return joinTextParts([KIND_LABELS[leaf.kind], statusText, privacyText]);
  }
  const { flightNumber, mode, passengerName } = leaf.fields;
  const dayText = summary.period && formatCalendarDay(summary.period.start.date, time);
  return joinTextParts([flightNumber ?? capitalizeText(mode), dayText, passengerName, privacyText]);
}
