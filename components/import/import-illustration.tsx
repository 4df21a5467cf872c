import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Mascot, MASCOT_GEOMETRY, type MascotPose } from '@/components/mascot/mascot';
import { SPACING } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MASCOT_WIDTH = 168;
const HEIGHT = MASCOT_WIDTH * MASCOT_GEOMETRY.height;
const BRANCH_Y = MASCOT_WIDTH * MASCOT_GEOMETRY.feetY + 2;
const CARD_WIDTH = 72;
const CARD_LEFT = MASCOT_WIDTH * MASCOT_GEOMETRY.tongueTipX - 6;

interface ImportIllustrationProps extends PropsWithChildren {
  pose?: MascotPose;
  shouldLoop?: boolean;
}

/** The mascot on a branch. `children` fill the card at the tip of its tongue. */
export function ImportIllustration({
  pose = 'importing',
  shouldLoop,
  children,
}: ImportIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const { outfit } = useAppearance();
  const styles = useStyles();
  // The branch starts beyond the left edge of the enclosing scroll view, which clips it.
  const overhang = useWindowDimensions().width / 2;
  return (
    <View style={styles.container}>
      <View style={{ width: children ? CARD_LEFT + CARD_WIDTH : MASCOT_WIDTH }}>
        <Svg
          aria-hidden
          width={overhang + MASCOT_WIDTH}
          height={HEIGHT}
          style={[styles.branch, { left: -overhang }]}
        >
          <Path
            d={`M0 ${BRANCH_Y + 22}Q${overhang - 40} ${BRANCH_Y + 2} ${overhang + MASCOT_WIDTH - 10} ${BRANCH_Y}`}
            fill="none"
            stroke={colors.branch}
            strokeWidth={9}
            strokeLinecap="round"
          />
        </Svg>
        {children && <View style={styles.card}>{children}</View>}
        <Mascot width={MASCOT_WIDTH} pose={pose} outfit={outfit} shouldLoop={shouldLoop} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The top padding leaves room for a hat.
  container: {
    alignItems: 'center',
    paddingTop: SPACING.lg,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
  branch: { position: 'absolute' },
  card: {
    position: 'absolute',
    left: CARD_LEFT,
    width: CARD_WIDTH,
    height: 120,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    transform: [{ rotate: '7deg' }],
  },
}));
