import { useState, type ReactNode } from 'react';

import {
  DateSheet,
  type DateSheetPage,
  type DateSheetState,
} from '@/components/date-picker/date-sheet';
import type { FieldProps } from '@/components/ui/field-frame';
import { PressableField } from '@/components/ui/pressable-field';
import { TextButton } from '@/components/ui/text-button';
import { formatDateValue, type LocatedDate } from '@/domain/time/date-format';
import { type DateValue, type TimeContext } from '@/domain/time/date-value';

interface DateFieldProps extends FieldProps {
  value: LocatedDate | null;
  onChange: (value: DateValue | null) => void;
  time: TimeContext;
  /** Hides the time and time zone controls. */
  isDateOnly?: boolean;
  /** The picker's initial value while `value` is null. */
  defaultValue: LocatedDate;
  placeholder?: string;
  renderSuggestions?: (sheet: DateSheetState) => ReactNode;
}

export function DateField({
  value,
  onChange,
  time,
  isDateOnly = false,
  defaultValue,
  placeholder = 'Choose a date',
  trailing,
  renderSuggestions,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const [openPage, setOpenPage] = useState<DateSheetPage | null>(null);
  const canAddTime = !isDateOnly && value?.time === null;

  function submitValue(nextValue: DateValue | null): void {
    setOpenPage(null);
    onChange(nextValue);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        value={value && formatDateValue(value, time)}
        placeholder={placeholder}
        trailing={
          <>
            {canAddTime && (
              <TextButton
                label="Add time"
                accessibilityLabel={`Add time: ${fieldProps.label}`}
                onPress={() => setOpenPage('time')}
              />
            )}
            {trailing}
          </>
        }
        onPress={() => setOpenPage('date')}
      />
      {openPage !== null && (
        <DateSheet
          title={fieldProps.label}
          initialValue={value ?? defaultValue}
          time={time}
          isDateOnly={isDateOnly}
          initialPage={openPage}
          renderSuggestions={renderSuggestions}
          onSubmit={submitValue}
          onClose={() => setOpenPage(null)}
        />
      )}
    </>
  );
}
