import type { ReactNode } from 'react';

import { WeekdayPicker } from '@/components/date-picker/weekday-picker';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { createDateValue, getWeekday } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';

export function RepeatControl({ editor, label }: { editor: LeafEditor; label: string }): ReactNode {
  const { now, timeZone, locale } = useCurrentTime();
  const { start, repeatWeekdays } = editor.selectedEntry.values;
  const isRepeating = repeatWeekdays.length > 0;
  const startWeekday = getWeekday((start ?? createDateValue(now, timeZone)).date);
  const setWeekdays = (weekdays: number[]): void => editor.setInputs({ repeatWeekdays: weekdays });
  return (
    <>
      <SettingsGroup>
        <SwitchRow
          label={label}
          value={isRepeating}
          onValueChange={(isOn) => setWeekdays(isOn ? [startWeekday] : [])}
        />
      </SettingsGroup>
      {isRepeating && (
        <WeekdayPicker value={repeatWeekdays} locale={locale} onChange={setWeekdays} />
      )}
    </>
  );
}
