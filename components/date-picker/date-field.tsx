import { useState, type ReactNode } from 'react';

import { DateSheet } from '@/components/date-picker/date-sheet';
import type { FieldProps } from '@/components/ui/field-frame';
import { PressableField } from '@/components/ui/pressable-field';
import { formatDateValue } from '@/domain/time/date-format';
import { type DateValue, type TimeContext } from '@/domain/time/date-value';

interface DateFieldProps extends FieldProps {
  value: DateValue | null;
  onChange: (value: DateValue | null) => void;
  time: TimeContext;
  /** Hides the time and time zone controls. */
  isDateOnly?: boolean;
  /** The picker's initial value while `value` is null. */
  defaultValue: DateValue;
}

export function DateField({
  value,
  onChange,
  time,
  isDateOnly = false,
  defaultValue,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function submitValue(nextValue: DateValue | null): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        value={value && formatDateValue(value, time)}
        placeholder="Choose a date"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={fieldProps.label}
          initialValue={value ?? defaultValue}
          time={time}
          isDateOnly={isDateOnly}
          onSubmit={submitValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
