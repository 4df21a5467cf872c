import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HoursGroup } from '@/components/editor/field-codecs';
import { HoursGroupCard, WEEKDAYS } from '@/components/editor/hours-group-card';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';

interface HoursControlProps {
  label: string;
  groups: HoursGroup[];
  onChange: (groups: HoursGroup[]) => void;
}

export function HoursControl({ label, groups, onChange }: HoursControlProps): ReactNode {
  function addGroup(): void {
    const days = WEEKDAYS.filter((day) => !groups.some((group) => group.days.includes(day)));
    onChange([...groups, { days, open: '09:00', close: '17:00' }]);
  }

  return (
    <FieldFrame label={label}>
      <View style={styles.groups}>
        {groups.map((group, index) => (
          <HoursGroupCard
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
  groups: { gap: SPACING.sm },
  button: { alignSelf: 'flex-start', marginStart: -SPACING.sm, marginVertical: -SPACING.xs },
});
