import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { RADII } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useTheme } from '@/hooks/use-theme';

/** Two decorative leaves in the season's colours. `left` and `top` are where they join the branch. */
export function BranchFoliage(position: Pick<ViewStyle, 'left' | 'top'>): ReactNode {
  const { season } = useAppearance();
  const { foliage, accent } = useTheme().seasons[season];
  return (
    <View style={[styles.origin, position]}>
      <View style={styles.upperLeaf}>
        <LeafGlyph color={foliage[0]} size={32} rotation={32} />
      </View>
      <View style={styles.lowerLeaf}>
        <LeafGlyph color={foliage[2]} size={27} rotation={118} />
      </View>
      <View style={[styles.accent, { backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute' },
  upperLeaf: { position: 'absolute', left: -8, top: -30 },
  lowerLeaf: { position: 'absolute', left: 1, top: -6 },
  accent: {
    position: 'absolute',
    left: -4,
    top: -5,
    width: 9,
    height: 9,
    borderRadius: RADII.pill,
  },
});
