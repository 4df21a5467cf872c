import { CalendarMarkIcon } from '@solar-icons/react-native/bold/calendar-mark';
import { useMemo, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import { isEventListNote } from '@/domain/editing/draft-list';
import type { Screenshot } from '@/domain/images/screenshot';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import type { DateValue } from '@/domain/time/date-value';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { listMentionedDates } from '@/workflows/reminders/mentioned-dates';

const ICON_PROPS = { icon: CalendarMarkIcon, iconColor: KIND_COLORS.event };

interface DeadlineRowsProps {
  leaf: LeafOfKind<'note'>;
  screenshots: readonly Screenshot[];
}

/** Shows the deadline. Without one, offers each future date of the note's text as the deadline. */
export function DeadlineRows({ leaf, screenshots }: DeadlineRowsProps): ReactNode {
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const listDates = useWorkflow(listMentionedDates);
  const { deadline } = leaf.fields;
  const mentionedDates = useMemo(
    () => (deadline === null && !isEventListNote(leaf) ? listDates(leaf, screenshots) : []),
    [deadline, leaf, listDates, screenshots],
  );
  const runEdit = useWorkflow(editLeaf);
  const [setDeadline] = useAction((value: DateValue) => {
    const edited = { ...leaf, fields: { ...leaf.fields, deadline: value } };
    return runEdit(leaf.id, { original: leaf, edited });
  });

  return (
    <SettingsGroup>
      {deadline && (
        <SettingsRow
          {...ICON_PROPS}
          label={`Due ${formatAbsoluteDate(deadline, time)}`}
          onPress={() => navigation.navigate('EditLeaf', { leafId: leaf.id })}
        />
      )}
      {mentionedDates.map(({ value, sourceText }) => (
        <SettingsRow
          key={value.date}
          {...ICON_PROPS}
          label={`Make it due ${formatAbsoluteDate(value, time)}`}
          description={`“${sourceText}”`}
          onPress={() => setDeadline(value)}
        />
      ))}
    </SettingsGroup>
  );
}
