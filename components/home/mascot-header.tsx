import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BranchFoliage } from '@/components/home/branch-foliage';
import { BRANCH_WIDTH, BRANCH_X } from '@/components/home/branch-segment';
import { HeadlineText } from '@/components/home/headline-text';
import { Mascot, MASCOT_GEOMETRY } from '@/components/mascot/mascot';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useAppearance } from '@/hooks/use-appearance';
import { useHomeHeadline } from '@/hooks/use-home-headline';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MASCOT_WIDTH = 136;
const CANVAS_HEIGHT = 56;
/** Where the mascot stands, from the bottom of the canvas. */
const FEET_OFFSET = MASCOT_WIDTH * (MASCOT_GEOMETRY.height - MASCOT_GEOMETRY.feetY);
const FOLIAGE_WIDTH = 44;

/** Below this width the speech bubble needs the space of the foliage. */
const MIN_WIDTH_WITH_FOLIAGE = 360;

function createBranchPath(feetX: number, endX: number): string {
  const feetY = CANVAS_HEIGHT - FEET_OFFSET + 2;
  const corner = `M${BRANCH_X} ${CANVAS_HEIGHT + 2}q0-26 32-27`;
  return `${corner}C110 29 ${feetX - 70} ${feetY + 5} ${feetX} ${feetY}Q${feetX + 50} ${feetY - 4} ${endX} ${feetY - 16}`;
}

/** The top of the branch, where the mascot says what is next. */
export function MascotHeader({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { outfit } = useAppearance();
  const { leaf, subject, status } = useHomeHeadline(leaves);
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  const hasFoliage = width >= MIN_WIDTH_WITH_FOLIAGE;
  const paddingRight = hasFoliage ? FOLIAGE_WIDTH : SPACING.sm;
  // The branch leaves the screen on a phone, and ends inside the column on a tablet.
  const endX = width + (width === windowWidth ? BRANCH_WIDTH : -BRANCH_WIDTH);

  return (
    <View style={[styles.header, { paddingRight }]}>
      <View aria-hidden style={styles.canvas}>
        <Svg width={width} height={CANVAS_HEIGHT + 1}>
          <Path
            d={createBranchPath(width - paddingRight - MASCOT_WIDTH / 2, endX)}
            fill="none"
            stroke={colors.branch}
            strokeWidth={BRANCH_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
        {hasFoliage && <BranchFoliage left={width - 36} top={21} />}
      </View>
      <View style={styles.speech}>
        <View accessible style={styles.bubble}>
          <HeadlineText subject={subject} status={status} />
        </View>
      </View>
      <Mascot width={MASCOT_WIDTH} outfit={outfit} pose={leaf === null ? 'sleeping' : 'idle'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The top padding fits a hat.
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: 18, paddingLeft: SPACING.md },
  canvas: { position: 'absolute', left: 0, bottom: -1 },
  speech: { flex: 1, alignItems: 'flex-end', marginBottom: CANVAS_HEIGHT - SPACING.sm },
  bubble: {
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.md,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.surfaceStrong,
  },
}));
