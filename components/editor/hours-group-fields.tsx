import { TrashBinMinimalisticIcon } from '@solar-icons/react-native/linear/trash-bin-minimalistic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerCell } from '@/components/date-picker/picker-cell';
import { TimeField } from '@/components/date-picker/time-field';
import type { HoursGroup } from '@/components/editor/field-codecs';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '@/domain/time/date-format';
import { useCurrentTime } from '@/hooks/use-current-time';

interface HoursGroupFieldsProps {
  group: HoursGroup;
  onChange: (group: HoursGroup) => void;
  onRemove: () => void;
}

export function HoursGroupFields({ group, onChange, onRemove }: HoursGroupFieldsProps): ReactNode {
  const { locale } = useCurrentTime();

  function toggleDay(day: number): void {
    const otherDays = group.days.filter((other) => other !== day);
    onChange({ ...group, days: group.days.includes(day) ? otherDays : [...otherDays, day].sort() });
  }

  return (
    <View style={styles.group}>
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
        {WEEKDAYS_FROM_MONDAY.map((day) => (
          <View key={day} style={styles.day}>
            <PickerCell
              label={formatWeekday(day, locale, 'narrowWeekday')}
              accessibilityLabel={formatWeekday(day, locale, 'weekday')}
              isSelected={group.days.includes(day)}
              onPress={() => toggleDay(day)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  times: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  time: { flex: 1 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
