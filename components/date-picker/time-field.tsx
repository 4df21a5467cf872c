import { useState, type ReactNode } from 'react';

import { TimePicker } from '@/components/date-picker/time-picker';
import type { FieldProps } from '@/components/ui/field-frame';
import { PressableField } from '@/components/ui/pressable-field';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { formatTime } from '@/domain/time/date-format';

interface TimeFieldProps extends FieldProps {
  /** HH:mm. */
  value: string;
  locale: string;
  onChange: (value: string) => void;
}

export function TimeField({ value, locale, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);

  function submitDraft(nextValue: string): void {
    setDraft(null);
    onChange(nextValue);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        value={formatTime(value, locale)}
        placeholder="Choose a time"
        onPress={() => setDraft(value)}
      />
      {draft !== null && (
        <Sheet
          isOpen
          title={fieldProps.label}
          onClose={() => setDraft(null)}
          footer={<PrimaryButton label="Done" onPress={() => submitDraft(draft)} />}
        >
          <TimePicker value={draft} locale={locale} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
