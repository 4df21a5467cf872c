import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HoursGroup } from '@/components/editor/field-codecs';
import { HoursGroupFields } from '@/components/editor/hours-group-fields';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { WEEKDAYS_FROM_MONDAY } from '@/domain/date-format';

interface HoursControlProps {
  label: string;
  groups: HoursGroup[];
  onChange: (groups: HoursGroup[]) => void;
}

export function HoursControl({ label, groups, onChange }: HoursControlProps): ReactNode {
  function addGroup(): void {
    const days = WEEKDAYS_FROM_MONDAY.filter(
      (day) => !groups.some((group) => group.days.includes(day)),
    );
    onChange([...groups, { days, open: '09:00', close: '17:00' }]);
  }

  return (
    <FieldFrame label={label}>
      <View style={styles.groups}>
        {groups.map((group, index) => (
          <HoursGroupFields
            key={index}
            group={group}
            onChange={(changed) =>
              onChange(groups.map((other) => (other === group ? changed : other)))
            }
            onRemove={() => onChange(groups.filter((other) => other !== group))}
          />
        ))}
      </View>
      <TextButton label="Add hours" icon={AddCircleIcon} onPress={addGroup} style={styles.button} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  button: { alignSelf: 'flex-start', marginStart: -SPACING.sm, marginVertical: -SPACING.xs },
});
