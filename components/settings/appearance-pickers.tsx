import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/mascot';
import { OptionGrid } from '@/components/settings/option-grid';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { RADII, SPACING } from '@/constants/theme';
import { OUTFITS, SEASONS, type Outfit, type Season } from '@/domain/settings';
import { useTheme } from '@/hooks/use-theme';

const OUTFIT_LABELS: Record<Outfit, string> = {
  none: 'No outfit',
  scarf: 'Scarf',
  partyHat: 'Party hat',
  sunglasses: 'Sunglasses',
  chefHat: 'Chef’s hat',
};
const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

interface PickerProps<Value> {
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OutfitPicker(props: PickerProps<Outfit>): ReactNode {
  return (
    <OptionGrid
      {...props}
      title="Outfit"
      values={OUTFITS}
      labels={OUTFIT_LABELS}
      maxColumnCount={3}
      renderPreview={(outfit) => (
        <View style={styles.mascot}>
          <Mascot width={64} outfit={outfit} />
        </View>
      )}
    />
  );
}

function SeasonSwatch({ season }: { season: Season }): ReactNode {
  const { canopy, foliage, accent } = useTheme().seasons[season];
  return (
    <View style={[styles.swatch, { backgroundColor: canopy, borderColor: accent }]}>
      <LeafGlyph color={foliage[2]} size={26} />
    </View>
  );
}

export function SeasonPicker(props: PickerProps<Season>): ReactNode {
  return (
    <OptionGrid
      {...props}
      title="Season"
      values={SEASONS}
      labels={SEASON_LABELS}
      maxColumnCount={4}
      renderPreview={(season) => <SeasonSwatch season={season} />}
    />
  );
}

const styles = StyleSheet.create({
  mascot: { marginTop: SPACING.xs },
  swatch: { padding: 6, borderWidth: 3, borderRadius: RADII.pill },
});
