import { CalendarIcon } from '@solar-icons/react-native/bold/calendar';
import { RepeatIcon } from '@solar-icons/react-native/bold/repeat';
import { VideocameraIcon } from '@solar-icons/react-native/bold/videocamera';
import { WalkingIcon } from '@solar-icons/react-native/bold/walking';
import type { ReactNode } from 'react';

import { LocationRow } from '@/components/leaf-detail/kinds/location-row';
import { PinRow } from '@/components/leaf-detail/kinds/pin-row';
import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { getMapsTarget } from '@/domain/leaves/maps-target';
import { isOnlineEvent } from '@/domain/leaves/online-event';
import { getJoinAction } from '@/domain/leaves/primary-action';
import {
  formatEventDays,
  formatEventTimes,
  formatRepeatWeekdays,
} from '@/domain/presentation/event-period-text';
import { formatCalendarDay, formatTime } from '@/domain/time/date-format';
import { createDateValue } from '@/domain/time/date-value';
import { getHostName } from '@/extraction/parsers/link-parser';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLeaveAt } from '@/hooks/use-leave-at';
import { useSetting } from '@/hooks/use-setting';

function MeetingRow({ leaf: { id, fields } }: { leaf: LeafOfKind<'event'> }): ReactNode {
  const [startAction] = useActionRunner(id);
  const joinAction = getJoinAction(fields);
  return (
    <SettingsRow
      icon={VideocameraIcon}
      iconColor={KIND_COLORS.trip}
      label={(isOnlineEvent(fields) && fields.venue) || 'Online'}
      description={fields.meetingUrl === null ? undefined : getHostName(fields.meetingUrl)}
      onPress={joinAction === null ? undefined : () => startAction(joinAction)}
    />
  );
}

export function EventDetails({ leaf }: { leaf: LeafOfKind<'event'> }): ReactNode {
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const summary = createUnredactedSummary(leaf, time.now);
  const leaveAt = useLeaveAt(isPro ? summary : null);
  const { period, recurrence } = summary;
  const { venue, address, meetingUrl } = leaf.fields;
  const hasLeaveTime = period !== null && leaveAt !== null && leaveAt > time.now;

  return (
    <SettingsGroup>
      {period && (
        <SettingsRow
          icon={CalendarIcon}
          iconColor={KIND_COLORS.event}
          label={formatEventDays(period, time)}
          description={formatEventTimes(period, time)}
        />
      )}
      {recurrence && (
        <SettingsRow
          icon={RepeatIcon}
          iconColor={KIND_COLORS.event}
          label={formatRepeatWeekdays(recurrence.weekdays, time.locale)}
          description={
            recurrence.lastDate === null
              ? 'No end date'
              : `Until ${formatCalendarDay(recurrence.lastDate, time)}`
          }
        />
      )}
      {getMapsTarget(leaf) && <LocationRow leafId={leaf.id} name={venue} address={address} />}
      {(summary.isOnline || meetingUrl !== null) && <MeetingRow leaf={leaf} />}
      {hasLeaveTime && (
        <SettingsRow
          icon={WalkingIcon}
          iconColor={KIND_COLORS.trip}
          label={`Leave around ${formatTime(createDateValue(leaveAt, period.start.timeZone).time, time.locale)}`}
          description="An estimate, with 10 minutes to spare"
        />
      )}
      {hasLeaveTime && <PinRow leaf={leaf} />}
    </SettingsGroup>
  );
}
