import { TrashBinMinimalisticIcon } from '@solar-icons/react-native/linear/trash-bin-minimalistic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/date-picker/time-field';
import { WeekdayPicker } from '@/components/date-picker/weekday-picker';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import type { HoursGroup } from '@/workflows/editing/field-codecs';

interface HoursGroupFieldsProps {
  group: HoursGroup;
  onChange: (group: HoursGroup) => void;
  onRemove: () => void;
}

export function HoursGroupFields({ group, onChange, onRemove }: HoursGroupFieldsProps): ReactNode {
  const locale = useLocale();

  return (
    <View style={styles.group}>
      <View style={styles.times}>
        <View style={styles.time}>
          <TimeField
            label="Opens"
            value={group.open}
            locale={locale}
            onChange={(open) => onChange({ ...group, open })}
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label="Closes"
            value={group.close}
            locale={locale}
            onChange={(close) => onChange({ ...group, close })}
          />
        </View>
        <IconButton
          icon={TrashBinMinimalisticIcon}
          variant="plain"
          accessibilityLabel="Remove these hours"
          onPress={onRemove}
        />
      </View>
      <WeekdayPicker
        value={group.days}
        locale={locale}
        onChange={(days) => onChange({ ...group, days })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  times: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  time: { flex: 1 },
});
