import { AltArrowDownIcon } from '@solar-icons/react-native/bold/alt-arrow-down';
import { AltArrowUpIcon } from '@solar-icons/react-native/bold/alt-arrow-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayGrid, type CalendarProps } from '@/components/date-picker/day-grid';
import { PickerGrid } from '@/components/date-picker/picker-grid';
import { PickerStepper } from '@/components/date-picker/picker-stepper';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '@/constants/theme';
import { formatDate } from '@/domain/time/date-format';
import { addDays, getMonthStart } from '@/domain/time/date-value';

const MONTHS_PER_YEAR = 12;
const MAX_WEEK_COUNT = 6;
const SHORTCUT_LABELS = ['Today', 'Tomorrow'];

export function CalendarPicker(calendarProps: CalendarProps): ReactNode {
  const { selectedDate, today, locale, onSelect } = calendarProps;
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const [isYearView, setIsYearView] = useState(false);
  const year = monthStart.slice(0, 4);

  function showMonth(date: string): void {
    setMonthStart(getMonthStart(date));
    setIsYearView(false);
  }

  function renderMonthGrid(): ReactNode {
    const formatter = new Intl.DateTimeFormat(locale, { month: 'short', timeZone: 'UTC' });
    const cells = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
      const date = getMonthStart(`${year}-01-01`, index);
      return {
        label: formatter.format(Date.parse(date)),
        accessibilityLabel: formatDate(date, 'monthAndYear', locale),
        isSelected: date === getMonthStart(selectedDate),
        onPress: () => showMonth(date),
      };
    });
    return <PickerGrid columnCount={3} cells={cells} />;
  }

  return (
    <>
      <ChipRow>
        {SHORTCUT_LABELS.map((label, dayOffset) => {
          const date = addDays(today, dayOffset);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={date === selectedDate}
              onPress={() => {
                showMonth(date);
                onSelect(date);
              }}
            />
          );
        })}
      </ChipRow>
      <PickerStepper
        unit={isYearView ? 'year' : 'month'}
        onStep={(step) =>
          setMonthStart(getMonthStart(monthStart, isYearView ? step * MONTHS_PER_YEAR : step))
        }
      >
        <TextButton
          label={isYearView ? year : formatDate(monthStart, 'monthAndYear', locale)}
          icon={isYearView ? AltArrowUpIcon : AltArrowDownIcon}
          color="text"
          onPress={() => setIsYearView(!isYearView)}
          style={styles.title}
        />
      </PickerStepper>
      <View style={styles.grid}>
        {isYearView ? renderMonthGrid() : <DayGrid {...calendarProps} monthStart={monthStart} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row-reverse', gap: 0 },
  // A constant height keeps the arrows in one position from month to month.
  grid: { minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE + TEXT_VARIANTS.caption.lineHeight },
});
