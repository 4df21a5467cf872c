import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BranchFoliage } from '@/components/home/branch-foliage';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Every segment starts and ends at this centre line and width, so rows of any height join. */
export const BRANCH_X = 22;
export const BRANCH_WIDTH = 9;
const BRANCH_GUTTER = 46;
const BRANCH_LEFT = BRANCH_X - BRANCH_WIDTH / 2;
const END_HEIGHT = 76;

const STRAIGHT_PATH = `M${BRANCH_LEFT} 0v100h${BRANCH_WIDTH}V0Z`;
const CURVED_PATH = `M${BRANCH_LEFT} 0c0 20-2 35-2 55s2 30 2 45h${BRANCH_WIDTH}c0-15-2-25-2-45s2-35 2-55Z`;
const CONNECTOR_PATH = `M${BRANCH_X} 26Q30 10 ${BRANCH_GUTTER + 3} 3`;
const END_PATH = `M${BRANCH_LEFT} 0c0 24 6 42 26 50l2-4c-14-8-19-24-19-46Z`;

interface BranchSegmentProps extends PropsWithChildren {
  /** Draws the stem that joins a leaf card to the branch. */
  hasConnector?: boolean;
  style?: ViewProps['style'];
}

/** A list row that draws its own piece of the branch, so the branch is virtualised with the list. */
export function BranchSegment({ hasConnector, style, children }: BranchSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.segment, style]}>
      <View aria-hidden style={styles.branch}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${BRANCH_GUTTER} 100`}
          preserveAspectRatio="none"
        >
          <Path d={hasConnector ? CURVED_PATH : STRAIGHT_PATH} fill={colors.branch} />
        </Svg>
        {hasConnector && (
          <Svg width={BRANCH_GUTTER + 6} height={30} style={styles.connector}>
            <Path d={CONNECTOR_PATH} fill="none" stroke={colors.branch} strokeWidth={3.5} />
          </Svg>
        )}
      </View>
      {children}
    </View>
  );
}

export function BranchEnd(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={BRANCH_GUTTER} height={END_HEIGHT}>
        <Path d={END_PATH} fill={colors.branch} />
      </Svg>
      <BranchFoliage left={45} top={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingLeft: BRANCH_GUTTER, paddingRight: SPACING.md },
  // The overlap hides the seam between rows whose height is not a whole number of pixels.
  branch: { position: 'absolute', left: 0, top: 0, bottom: -1, width: BRANCH_GUTTER },
  connector: { position: 'absolute' },
});
