import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/date-picker/date-field';
import { getDefaultDate } from '@/components/editor/dependent-inputs';
import type { FieldNameOf } from '@/components/editor/field-codecs';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import type { FieldProps } from '@/components/ui/field-frame';
import type { DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';

interface DateControlProps extends Omit<FieldProps, 'error'> {
  editor: LeafEditor;
  name: FieldNameOf<DateValue | null>;
  isDateOnly: boolean;
}

export function DateControl({ editor, name, ...fieldProps }: DateControlProps): ReactNode {
  const time = useCurrentTime();
  const { fieldState } = useController({ control: editor.control, name });
  const { values } = editor.selectedEntry;
  return (
    <DateField
      {...fieldProps}
      value={values[name]}
      defaultValue={getDefaultDate(values, name, time)}
      time={time}
      error={fieldState.error?.message}
      onChange={(value) => editor.setInput(name, value)}
    />
  );
}
