import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { SunIcon } from '@solar-icons/react-native/bold/sun';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarPicker } from '@/components/date-picker/calendar-picker';
import { TimePicker } from '@/components/date-picker/time-picker';
import { TimeZoneList } from '@/components/date-picker/time-zone-list';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import {
  formatCalendarDay,
  formatTime,
  formatTimeZone,
  type LocatedDate,
} from '@/domain/time/date-format';
import { createDateValue, type DateValue, type TimeContext } from '@/domain/time/date-value';

const DEFAULT_TIME = '12:00';

export interface DateSheetState {
  /** The value that Done would submit. */
  value: DateValue;
  closeSheet(): void;
}

export type DateSheetPage = 'date' | 'time';

interface DateSheetProps {
  title: string;
  initialValue: LocatedDate;
  time: TimeContext;
  isDateOnly: boolean;
  /** Opening on the time gives a whole day a time. */
  initialPage?: DateSheetPage;
  renderSuggestions?: (sheet: DateSheetState) => ReactNode;
  onSubmit: (value: DateValue | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  initialValue,
  time,
  isDateOnly,
  initialPage = 'date',
  renderSuggestions,
  onSubmit,
  onClose,
}: DateSheetProps): ReactNode {
  const [date, setDate] = useState(initialValue.date);
  const [timeOfDay, setTimeOfDay] = useState(initialValue.time ?? DEFAULT_TIME);
  const [isAllDay, setIsAllDay] = useState(initialValue.time === null && initialPage === 'date');
  const [timeZone, setTimeZone] = useState(initialValue.timeZone);
  const [page, setPage] = useState(initialPage);
  const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);
  const draft = { date, time: isAllDay ? null : timeOfDay, timeZone };

  function selectPage(nextPage: DateSheetPage): void {
    setPage(nextPage);
    if (nextPage === 'time') setIsAllDay(false);
  }

  function selectTimeZone(nextTimeZone: string): void {
    setTimeZone(nextTimeZone);
    setIsTimeZoneSheetOpen(false);
  }

  const footer = (
    <View style={styles.footer}>
      <TextButton
        label="Clear"
        color="textSecondary"
        onPress={() => onSubmit(null)}
        style={styles.clearButton}
      />
      <PrimaryButton label="Done" onPress={() => onSubmit(draft)} style={styles.doneButton} />
    </View>
  );
  const datePage = (
    <CalendarPicker
      selectedDate={date}
      today={createDateValue(time.now, time.timeZone).date}
      locale={time.locale}
      onSelect={setDate}
    />
  );
  const timePage = (
    <>
      <SettingsGroup>
        <SwitchRow icon={SunIcon} label="All day" value={isAllDay} onValueChange={setIsAllDay} />
        <SettingsRow
          icon={GlobalIcon}
          label="Time zone"
          value={formatTimeZone({ ...initialValue, timeZone })}
          onPress={() => setIsTimeZoneSheetOpen(true)}
        />
      </SettingsGroup>
      {!isAllDay && <TimePicker value={timeOfDay} locale={time.locale} onChange={setTimeOfDay} />}
    </>
  );

  return (
    <>
      <Sheet isOpen title={title} onClose={onClose} footer={footer}>
        {renderSuggestions?.({ value: draft, closeSheet: onClose })}
        {!isDateOnly && (
          <SegmentedControl
            accessibilityLabel="Date or time"
            options={[
              { value: 'date', label: formatCalendarDay(date, time) },
              { value: 'time', label: isAllDay ? 'Add time' : formatTime(timeOfDay, time.locale) },
            ]}
            value={page}
            onChange={selectPage}
          />
        )}
        <View style={styles.page}>{page === 'date' ? datePage : timePage}</View>
      </Sheet>
      <Sheet
        isOpen={isTimeZoneSheetOpen}
        isFullHeight
        title="Time zone"
        onClose={() => setIsTimeZoneSheetOpen(false)}
      >
        <TimeZoneList value={draft} viewerTimeZone={time.timeZone} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from collapsing when All day hides the time picker.
  page: { minHeight: 408, gap: SPACING.gap },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  clearButton: { flex: 1 },
  doneButton: { flex: 2 },
});
