import type { ReactNode } from 'react';

import type { DateSheetState } from '@/components/date-picker/date-sheet';
import { LinePickerButton } from '@/components/editor/line-picker/line-picker-button';
import { SuggestionChips } from '@/components/editor/suggestion-chips';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import type { Screenshot } from '@/domain/images/screenshot';
import type { DateEditorField } from '@/workflows/editing/editor-fields';

interface DateSuggestionsProps {
  editor: LeafEditor;
  field: DateEditorField;
  screenshots: Screenshot[];
  sheet: DateSheetState;
}

/** The date sheet's values from the screenshot. Choosing one fills the field and closes the sheet. */
export function DateSuggestions({
  editor,
  field,
  screenshots,
  sheet,
}: DateSuggestionsProps): ReactNode {
  const fieldProps = { editor, field, onApplied: sheet.closeSheet };
  return (
    <SuggestionChips
      {...fieldProps}
      leading={
        <LinePickerButton
          {...fieldProps}
          variant="text"
          screenshots={screenshots}
          baseDate={sheet.value}
        />
      }
    />
  );
}
