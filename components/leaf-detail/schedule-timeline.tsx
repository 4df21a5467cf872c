import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { RADII, SPACING } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafState, type LeafState } from '@/domain/leaves/lifecycle';
import { listScheduleSteps, type ScheduleStep } from '@/domain/presentation/schedule-steps';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const GLYPH_ROTATIONS: Record<LeafState, number> = { pending: 55, due: 55, archived: 125 };

function getAlignment(index: number, stepCount: number): 'left' | 'center' | 'right' {
  if (index === 0) return 'left';
  return index === stepCount - 1 ? 'right' : 'center';
}

interface TimelineTrackProps {
  steps: ScheduleStep[];
  currentIndex: number;
}

function TimelineTrack({ steps, currentIndex }: TimelineTrackProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const { fill, outline } = tones[steps[currentIndex].tone];
  const currentStyle = [styles.currentMarker, { backgroundColor: fill, borderColor: outline }];
  return (
    <View aria-hidden style={styles.track}>
      {steps.map(({ state, tone }, index) => (
        <Fragment key={state}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.elapsedLine]} />}
          <View style={index === currentIndex && currentStyle}>
            <LeafGlyph tone={tone} size={34} rotation={GLYPH_ROTATIONS[state]} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

export function ScheduleTimeline({ leaf }: { leaf: Leaf }): ReactNode {
  const styles = useStyles();
  const time = useCurrentTime();
  const steps = listScheduleSteps(leaf, time);
  const currentIndex = steps.findIndex(({ state }) => state === getLeafState(leaf, time.now));
  return (
    <View style={styles.timeline}>
      <TimelineTrack steps={steps} currentIndex={currentIndex} />
      <View style={styles.labels}>
        {steps.map(({ state, tone, title, caption }, index) => {
          const align = getAlignment(index, steps.length);
          return (
            <View
              key={state}
              accessible
              style={align === 'center' ? styles.middleLabel : styles.label}
            >
              <AppText
                variant="captionStrong"
                align={align}
                tone={index === currentIndex ? tone : undefined}
              >
                {title}
              </AppText>
              <AppText variant="caption" align={align} color="textSecondary">
                {caption}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  timeline: { gap: SPACING.xs },
  track: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  line: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  elapsedLine: { backgroundColor: tones.pending.outline },
  // The negative margin keeps all markers the same width, so the middle one stays centred.
  currentMarker: {
    zIndex: 1,
    marginHorizontal: -5,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 3 },
  middleLabel: { flex: 4 },
}));
