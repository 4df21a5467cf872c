import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerCell } from '@/components/date-picker/picker-cell';
import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '@/domain/time/date-format';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: number[];
  locale: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, locale, onChange }: WeekdayPickerProps): ReactNode {
  function toggleDay(day: number): void {
    const otherDays = value.filter((other) => other !== day);
    onChange(value.includes(day) ? otherDays : [...otherDays, day].sort());
  }

  return (
    <View style={styles.days}>
      {WEEKDAYS_FROM_MONDAY.map((day) => (
        <View key={day} style={styles.day}>
          <PickerCell
            label={formatWeekday(day, locale, 'narrowWeekday')}
            accessibilityLabel={formatWeekday(day, locale, 'weekday')}
            isSelected={value.includes(day)}
            onPress={() => toggleDay(day)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
