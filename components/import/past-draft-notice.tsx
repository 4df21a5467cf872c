import { HistoryIcon } from '@solar-icons/react-native/bold/history';
import { useState, type ReactNode } from 'react';

import { DateSheet } from '@/components/date-picker/date-sheet';
import { DateSuggestions } from '@/components/editor/date-suggestions';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { NoticeBanner } from '@/components/ui/notice-banner';
import type { Screenshot } from '@/domain/images/screenshot';
import type { DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isDateField, listEditorFields } from '@/workflows/editing/editor-fields';

interface PastDraftNoticeProps {
  editor: LeafEditor;
  screenshots: Screenshot[];
}

export function PastDraftNotice({ editor, screenshots }: PastDraftNoticeProps): ReactNode {
  const time = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values } = editor.selectedEntry;
  // The other dates move with the first one that has a value.
  const field = listEditorFields(values)
    .filter(isDateField)
    .find(({ name }) => values[name] !== null);
  const value = field && values[field.name];
  if (!field || !value) return null;

  const submitDate = (nextValue: DateValue | null): void => {
    setIsPickerOpen(false);
    editor.setInputs({ [field.name]: nextValue });
  };

  return (
    <>
      <NoticeBanner
        tone="expiring"
        icon={HistoryIcon}
        title="This already happened"
        message="It would fall straight to the ground."
        action={{ label: 'Change date', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <DateSheet
          title="Change date"
          initialValue={value}
          time={time}
          isDateOnly={field.type === 'date'}
          renderSuggestions={(sheet) => (
            <DateSuggestions
              editor={editor}
              field={field}
              screenshots={screenshots}
              sheet={sheet}
            />
          )}
          onSubmit={submitDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
