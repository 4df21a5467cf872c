import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCalendarWeeks } from '@/components/date-picker/calendar-month';
import { MAX_CELL_FONT_SCALE, PickerCell } from '@/components/date-picker/picker-cell';
import { AppText } from '@/components/ui/app-text';
import { formatDate } from '@/domain/time/date-format';
import { getMonthStart } from '@/domain/time/date-value';

export interface CalendarProps {
  selectedDate: string;
  today: string;
  locale: string;
  onSelect: (date: string) => void;
}

export function DayGrid({
  monthStart,
  selectedDate,
  today,
  locale,
  onSelect,
}: CalendarProps & { monthStart: string }): ReactNode {
  const weeks = listCalendarWeeks(monthStart, locale);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.day}
          >
            {formatDate(date, 'shortWeekday', locale)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.day}>
              {getMonthStart(date) === monthStart && (
                <PickerCell
                  label={String(Number(date.slice(-2)))}
                  accessibilityLabel={formatDate(date, 'fullDate', locale)}
                  isSelected={date === selectedDate}
                  isOutlined={date === today}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that each day is 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
