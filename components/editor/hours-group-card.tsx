import { TrashBinMinimalisticIcon } from '@solar-icons/react-native/linear/trash-bin-minimalistic';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PickerCell } from '@/components/date-picker/picker-cell';
import { TimeField } from '@/components/date-picker/time-field';
import type { HoursGroup } from '@/components/editor/field-codecs';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/date-format';
import { addDays } from '@/domain/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles } from '@/hooks/use-theme';

/** In display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const REFERENCE_SUNDAY = '2023-01-01';

interface HoursGroupCardProps {
  group: HoursGroup;
  onChange: (group: HoursGroup) => void;
  onRemove: () => void;
}

export function HoursGroupCard({ group, onChange, onRemove }: HoursGroupCardProps): ReactNode {
  const { locale } = useCurrentTime();
  const styles = useStyles();

  function toggleDay(day: number): void {
    const otherDays = group.days.filter((other) => other !== day);
    onChange({ ...group, days: group.days.includes(day) ? otherDays : [...otherDays, day].sort() });
  }

  return (
    <View style={styles.card}>
      <View style={styles.times}>
        <View style={styles.time}>
          <TimeField
            label="Opens"
            value={group.open}
            locale={locale}
            onChange={(open) => onChange({ ...group, open })}
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label="Closes"
            value={group.close}
            locale={locale}
            onChange={(close) => onChange({ ...group, close })}
          />
        </View>
        <IconButton
          icon={TrashBinMinimalisticIcon}
          variant="plain"
          accessibilityLabel="Remove these hours"
          onPress={onRemove}
        />
      </View>
      <View style={styles.days}>
        {WEEKDAYS.map((day) => (
          <PickerCell
            key={day}
            label={formatDate(addDays(REFERENCE_SUNDAY, day), 'shortWeekday', locale)}
            isSelected={group.days.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  times: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  time: { flex: 1 },
  days: { flexDirection: 'row' },
}));
