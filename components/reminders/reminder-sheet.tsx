import { useState, type ReactNode } from 'react';

import { DateSheet } from '@/components/date-picker/date-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { useCustomReminder } from '@/components/reminders/use-custom-reminder';
import { resolveOccurrence } from '@/domain/leaves/lifecycle';
import { getMorningTimestamp } from '@/domain/reminders/leaf-reminders';
import { findReminderError, listReminderOptions } from '@/domain/reminders/reminder-options';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import { createDateValue, getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';
import { listMentionedDates } from '@/workflows/reminders/mentioned-dates';

interface ReminderSheetProps {
  view: GrantedLeafView;
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderSheet({
  view: { leaf, screenshots },
  isOpen,
  onClose,
}: ReminderSheetProps): ReactNode {
  const time = useCurrentTime();
  const { now, timeZone } = time;
  const setReminder = useCustomReminder(leaf.id);
  const listDates = useWorkflow(listMentionedDates);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pendingFireAt = (leaf.customReminderAt ?? now) > now ? leaf.customReminderAt : null;

  function listActions(): SheetAction[] {
    const mentionedDates = listDates(leaf, screenshots);
    const options = listReminderOptions(resolveOccurrence(leaf, now), mentionedDates, time);
    const removeAction = {
      label: 'Remove reminder',
      isDestructive: true,
      onPress: () => setReminder(null),
    };
    return [
      ...options.map(({ label, fireAt }) => ({
        label,
        description: formatAbsoluteDate(createDateValue(fireAt, timeZone), time),
        onPress: () => setReminder(fireAt),
      })),
      { label: 'Choose a time', onPress: () => setIsPickerOpen(true) },
      ...(pendingFireAt === null ? [] : [removeAction]),
    ];
  }

  function submitDate(value: DateValue | null): void {
    const fireAt =
      value && (value.time === null ? getMorningTimestamp(value, 0) : getStartTimestamp(value));
    const message = fireAt === null ? null : findReminderError(leaf, fireAt, now);
    if (message !== null) return showToast({ type: 'error', message });
    setIsPickerOpen(false);
    if (fireAt !== pendingFireAt) setReminder(fireAt);
  }

  const initialFireAt = pendingFireAt ?? getMorningTimestamp(createDateValue(now, timeZone), 1);
  return (
    <>
      <ActionSheet
        title="Remind me"
        isOpen={isOpen}
        onClose={onClose}
        actions={isOpen ? listActions() : []}
      />
      {isPickerOpen && (
        <DateSheet
          title="Remind me"
          initialValue={createDateValue(initialFireAt, timeZone)}
          time={time}
          isDateOnly={false}
          onSubmit={submitDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
