import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { PhoneIcon } from '@solar-icons/react-native/bold/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyableRow } from '@/components/leaf-detail/kinds/copyable-row';
import { PinRow } from '@/components/leaf-detail/kinds/pin-row';
import { AppText } from '@/components/ui/app-text';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS, SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { formatWeeklyHours, getOpeningStatusText } from '@/domain/opening-hours';
import { useCurrentTime } from '@/hooks/use-current-time';

const ICON_COLOR = KIND_COLORS.place;
/** Aligns with the label of a row that has an icon. */
const LABEL_INDENT = 54;

function OpeningHours({ intervals }: { intervals: OpeningInterval[] }): ReactNode {
  const time = useCurrentTime();
  return (
    <>
      <SettingsRow
        icon={ClockCircleIcon}
        iconColor={ICON_COLOR}
        label={getOpeningStatusText(intervals, time)}
      />
      {intervals.length > 0 && (
        <View style={styles.week}>
          {formatWeeklyHours(intervals, time.locale).map(({ days, hours }) => (
            <View key={days} accessible style={styles.day}>
              <AppText variant="detail" color="textSecondary">
                {days}
              </AppText>
              <AppText variant="detail" align="right" style={styles.hours}>
                {hours}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

export function PlaceDetails({ leaf }: { leaf: LeafOfKind<'place'> }): ReactNode {
  const { address, phoneNumber, hours } = leaf.fields;
  return (
    <>
      <SettingsGroup>
        {address !== null && (
          <CopyableRow icon={MapPointIcon} iconColor={ICON_COLOR} label={address} />
        )}
        {phoneNumber !== null && (
          <CopyableRow icon={PhoneIcon} iconColor={ICON_COLOR} label={phoneNumber} />
        )}
        <OpeningHours intervals={hours} />
      </SettingsGroup>
      <SettingsGroup>
        <PinRow leaf={leaf} />
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.xs, padding: SPACING.gap, paddingTop: 0, paddingStart: LABEL_INDENT },
  day: { flexDirection: 'row', gap: SPACING.gap },
  hours: { flex: 1 },
});
