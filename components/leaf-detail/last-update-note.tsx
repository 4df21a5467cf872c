import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { formatCalendarDay, formatTime } from '@/domain/date-format';
import { createDateValue, type TimeContext } from '@/domain/date-value';
import { listChangeTexts } from '@/domain/field-change-text';
import type { Leaf } from '@/domain/leaf';
import { getDayOffset } from '@/domain/relative-time';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { undoLeafUpdate } from '@/workflows/leaves/leaf-commands';

function formatCaptureTime(capturedAt: number, time: TimeContext): string {
  const value = createDateValue(capturedAt, time.timeZone);
  const isToday = getDayOffset(capturedAt, time) === 0;
  return isToday ? formatTime(value.time, time.locale) : formatCalendarDay(value.date, time);
}

export function LastUpdateNote({ leaf }: { leaf: Leaf }): ReactNode {
  const time = useCurrentTime();
  const [startUndo] = useAction(useWorkflow(undoLeafUpdate));
  const changeTexts = listChangeTexts(leaf, time);
  if (leaf.lastUpdate === null || changeTexts.length === 0) return null;
  const captureTime = formatCaptureTime(leaf.lastUpdate.capturedAt, time);
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="textSecondary">
        {`${changeTexts.join(', ')}, from your ${captureTime} screenshot.`}
      </AppText>
      <TextButton
        label="Undo"
        accessibilityLabel="Undo this update"
        onPress={() => startUndo(leaf.id)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  button: { flexShrink: 0, marginVertical: -SPACING.md, marginEnd: -SPACING.sm },
});
