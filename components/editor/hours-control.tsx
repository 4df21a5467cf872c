import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { HoursGroupFields } from '@/components/editor/hours-group-fields';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { WEEKDAYS_FROM_MONDAY } from '@/domain/time/date-format';
import type { HoursGroup } from '@/workflows/editing/field-codecs';

interface HoursControlProps {
  label: string;
  editor: LeafEditor;
  trailing: ReactNode;
}

export function HoursControl({ label, editor, trailing }: HoursControlProps): ReactNode {
  const { fieldState } = useController({ control: editor.control, name: 'hours' });
  const groups = editor.selectedEntry.values.hours;
  const setGroups = (nextGroups: HoursGroup[]): void => editor.setInputs({ hours: nextGroups });

  function addGroup(): void {
    const days = WEEKDAYS_FROM_MONDAY.filter(
      (day) => !groups.some((group) => group.days.includes(day)),
    );
    setGroups([...groups, { days, open: '09:00', close: '17:00' }]);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View style={styles.groups}>
        {groups.map((group, index) => (
          <HoursGroupFields
            key={index}
            group={group}
            onChange={(changed) =>
              setGroups(groups.map((other) => (other === group ? changed : other)))
            }
            onRemove={() => setGroups(groups.filter((other) => other !== group))}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <TextButton label="Add hours" icon={AddCircleIcon} onPress={addGroup} />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingEnd: 15,
    marginStart: -SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
