import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { useBulkStatus } from '@/components/bulk-import/use-bulk-status';
import { useNewScreenshots } from '@/components/bulk-import/use-new-screenshots';
import { Mascot, MASCOT_GEOMETRY } from '@/components/mascot/mascot';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useRequestImport } from '@/hooks/use-request-import';
import { useTheme } from '@/hooks/use-theme';

const MASCOT_WIDTH = 236;
/** In a shorter window the illustration shrinks, so that the actions stay above the tab bar. */
const FULL_SCALE_WINDOW_HEIGHT = 900;

function BranchIllustration(): ReactNode {
  const { colors } = useTheme();
  const { outfit } = useAppearance();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, (height / FULL_SCALE_WINDOW_HEIGHT) ** 2);
  const mascotWidth = MASCOT_WIDTH * scale;
  return (
    <View aria-hidden style={[styles.illustration, { width }]}>
      <Svg
        width={width}
        height={mascotWidth * MASCOT_GEOMETRY.height}
        style={StyleSheet.absoluteFill}
      >
        <G
          transform={`translate(${width / 2} ${mascotWidth * MASCOT_GEOMETRY.feetY}) scale(${scale})`}
          fill="none"
          stroke={colors.branch}
          strokeLinecap="round"
        >
          <Path d={`M${-width / scale / 2 - 10} 22C-130 2 10 8 128 -8`} strokeWidth={15} />
          <Path d="M114 -9Q134 -18 140 -40M100 -2Q122 8 127 34" strokeWidth={6} />
        </G>
      </Svg>
      <Mascot width={mascotWidth} outfit={outfit} />
    </View>
  );
}

export function EmptyBranch(): ReactNode {
  const requestImport = useRequestImport();
  const { data: newAssets = [], hasFullAccess } = useNewScreenshots();
  // Without access, the request asks for it or explains how to grant it.
  const canImportRecent = useBulkStatus() === 'none' && (!hasFullAccess || newAssets.length > 0);
  const recentAction = {
    label: 'Catch recent screenshots',
    onPress: () => requestImport({ type: 'recent' }),
  };
  return (
    <EmptyState
      illustration={<BranchIllustration />}
      title={'Take a screenshot,\nthen tap Catch'}
      message="Plans, flights and notes become leaves. They are read on this device."
      action={canImportRecent ? recentAction : undefined}
      secondaryAction={{
        label: 'Choose older screenshots',
        onPress: () => requestImport({ type: 'picker' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginVertical: SPACING.md },
});
