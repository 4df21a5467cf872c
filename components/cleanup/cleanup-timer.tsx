import { StopwatchIcon } from '@solar-icons/react-native/bold/stopwatch';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { formatRemainingTime } from '@/domain/cleanup';
import { SECOND_MS } from '@/domain/time/duration';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const REFRESH_INTERVAL_MS = SECOND_MS / 4;

/** Only displays the time. Nothing happens to any leaf at `endAt`. */
export function CleanupTimer({ endAt }: { endAt: number }): ReactNode {
  const { clock } = useServices();
  const { tones } = useTheme();
  const [timeText, setTimeText] = useState(() => formatRemainingTime(endAt - clock.getTime()));

  useEffect(() => {
    const updateText = (): void => setTimeText(formatRemainingTime(endAt - clock.getTime()));
    const timer = setInterval(updateText, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endAt]);

  const tone = timeText === null ? 'due' : 'pending';
  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={timeText === null ? 'Time’s up' : `${timeText} left`}
      style={[styles.timer, { backgroundColor: tones[tone].fill }]}
    >
      <StopwatchIcon size={18} color={tones[tone].text} />
      <AppText variant="bodyStrong" tone={tone} style={styles.digits}>
        {timeText ?? 'Time’s up'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
