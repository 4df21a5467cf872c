import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerGrid } from '@/components/date-picker/picker-grid';
import { PickerStepper } from '@/components/date-picker/picker-stepper';
import { AppText } from '@/components/ui/app-text';
import { FieldFrame } from '@/components/ui/field-frame';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { formatTime } from '@/domain/time/date-format';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

const COLUMN_COUNT = 6;
const MINUTE_INTERVAL = 5;
const DAY_PERIODS = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
];

interface TimePickerProps {
  /** HH:mm. */
  value: string;
  locale: string;
  onChange: (value: string) => void;
}

function has24HourClock(locale: string): boolean {
  return formatTime('13:00', locale).includes((13).toLocaleString(locale));
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function TimePicker({ value, locale, onChange }: TimePickerProps): ReactNode {
  const [hour, minute] = value.split(':').map(Number);
  const is24Hour = has24HourClock(locale);
  const firstHour = is24Hour || hour < 12 ? 0 : 12;

  // An out-of-range minute carries into the hour, which wraps at midnight.
  function setTime(nextHour: number, nextMinute: number): void {
    onChange(new Date(nextHour * HOUR_MS + nextMinute * MINUTE_MS).toISOString().slice(11, 16));
  }

  const hourCells = Array.from({ length: is24Hour ? 24 : 12 }, (_, index) => {
    const label = is24Hour ? padNumber(index) : String(index || 12);
    return {
      label,
      accessibilityLabel: `Hour ${label}`,
      isSelected: firstHour + index === hour,
      onPress: () => setTime(firstHour + index, minute),
    };
  });
  const minuteCells = Array.from({ length: 60 / MINUTE_INTERVAL }, (_, index) => {
    const cellMinute = index * MINUTE_INTERVAL;
    return {
      label: padNumber(cellMinute),
      accessibilityLabel: `Minute ${cellMinute}`,
      isSelected: cellMinute === minute,
      onPress: () => setTime(hour, cellMinute),
    };
  });

  return (
    <>
      <View style={styles.header}>
        <View style={styles.stepper}>
          <PickerStepper unit="minute" onStep={(step) => setTime(hour, minute + step)}>
            <AppText variant="title" align="center" maxFontSizeMultiplier={1.4}>
              {is24Hour ? value : `${hour % 12 || 12}:${padNumber(minute)}`}
            </AppText>
          </PickerStepper>
        </View>
        {!is24Hour && (
          <SegmentedControl
            accessibilityLabel="AM or PM"
            options={DAY_PERIODS}
            value={hour < 12 ? 'am' : 'pm'}
            onChange={(period) => setTime((hour % 12) + (period === 'pm' ? 12 : 0), minute)}
          />
        )}
      </View>
      <FieldFrame label="Hour">
        <PickerGrid columnCount={COLUMN_COUNT} cells={hourCells} />
      </FieldFrame>
      <FieldFrame label="Minute">
        <PickerGrid columnCount={COLUMN_COUNT} cells={minuteCells} />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
  stepper: { flexGrow: 1, flexBasis: 160, maxWidth: 240 },
});
