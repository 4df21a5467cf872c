import type { ReminderType } from '@/domain/reminders/reminder';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function useReminderType(
  type: ReminderType,
): [isEnabled: boolean, setIsEnabled: (isEnabled: boolean) => void] {
  const disabledTypes = useSetting('disabledReminderTypes');
  const updateSettings = useUpdateSettings();

  function setIsEnabled(isEnabled: boolean): void {
    const otherTypes = disabledTypes.filter((disabledType) => disabledType !== type);
    updateSettings({ disabledReminderTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return [!disabledTypes.includes(type), setIsEnabled];
}
