import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/date-picker/date-field';
import { DateSuggestions } from '@/components/editor/date-suggestions';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { getDefaultDate } from '@/domain/editing/dependent-fields';
import type { Screenshot } from '@/domain/images/screenshot';
import { locateDate } from '@/domain/leaves/date-location';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { DateEditorField } from '@/workflows/editing/editor-fields';
import { FIELD_LOOKUPS } from '@/workflows/editing/leaf-form';

interface DateControlProps {
  editor: LeafEditor;
  field: DateEditorField;
  screenshots: Screenshot[];
  trailing: ReactNode;
}

export function DateControl({ trailing, ...sourceProps }: DateControlProps): ReactNode {
  const { editor, field } = sourceProps;
  const { name } = field;
  const time = useCurrentTime();
  const { fieldState } = useController({ control: editor.control, name });
  const { values } = editor.selectedEntry;
  return (
    <DateField
      label={field.label}
      placeholder={field.placeholder}
      trailing={trailing}
      isDateOnly={field.type === 'date'}
      value={values[name] && locateDate(values[name], name, values)}
      defaultValue={locateDate(getDefaultDate(name, values, time, FIELD_LOOKUPS), name, values)}
      time={time}
      error={fieldState.error?.message}
      onChange={(value) => editor.setInputs({ [name]: value })}
      renderSuggestions={(sheet) => <DateSuggestions {...sourceProps} sheet={sheet} />}
    />
  );
}
