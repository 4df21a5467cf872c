import { CalendarIcon } from '@solar-icons/react-native/bold/calendar';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { WalkingIcon } from '@solar-icons/react-native/bold/walking';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { PinRow } from '@/components/leaf-detail/kinds/pin-row';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/unredacted-summary';
import { formatEventDays, formatEventTimes } from '@/domain/presentation/event-period-text';
import { formatTime } from '@/domain/time/date-format';
import { createDateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLeaveAt } from '@/hooks/use-leave-at';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { openInMaps } from '@/workflows/leaf-actions/open-links';

export function EventDetails({ leaf }: { leaf: LeafOfKind<'event'> }): ReactNode {
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const [openVenue] = useAction(useWorkflow(openInMaps));
  const summary = createUnredactedSummary(leaf);
  const leaveAt = useLeaveAt(isPro ? summary : null);
  const { period } = summary;
  const { venue } = leaf.fields;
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
      {venue !== null && (
        <SettingsRow
          icon={MapPointIcon}
          iconColor={KIND_COLORS.place}
          label={venue}
          description="Open in maps"
          onPress={() => openVenue(leaf)}
        />
      )}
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
