import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { SPACING } from '@/constants/theme';
import type { ScheduleDescription } from '@/domain/presentation/schedule-text';

export function ScheduleNote({ schedule }: { schedule: ScheduleDescription }): ReactNode {
  return (
    <View accessible style={styles.note}>
      <LeafGlyph tone={schedule.tone} size={20} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {schedule.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
