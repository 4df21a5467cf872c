import { HistoryIcon } from '@solar-icons/react-native/bold/history';
import { useState, type ReactNode } from 'react';

import { DateSheet } from '@/components/date-picker/date-sheet';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { NoticeBanner } from '@/components/ui/notice-banner';
import type { DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';

/** The first of these with a value is the date that the others follow. */
const DATE_FIELD_NAMES = [
  'start',
  'departAt',
  'boardingAt',
  'arriveAt',
  'expectedDate',
  'expiresAt',
] as const;

export function PastDraftNotice({ editor }: { editor: LeafEditor }): ReactNode {
  const time = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values } = editor.selectedEntry;
  const name = DATE_FIELD_NAMES.find((fieldName) => values[fieldName] !== null) ?? 'start';
  const value = values[name];

  function submitDate(nextValue: DateValue | null): void {
    setIsPickerOpen(false);
    editor.setInput(name, nextValue);
  }

  return (
    <>
      <NoticeBanner
        tone="expiring"
        icon={HistoryIcon}
        title="This already happened"
        message="It would fall straight to the ground."
        action={{ label: 'Change date', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && value !== null && (
        <DateSheet
          title="Change date"
          initialValue={value}
          time={time}
          isDateOnly={name === 'expectedDate'}
          onSubmit={submitDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
