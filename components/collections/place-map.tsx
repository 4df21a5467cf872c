import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/map/map-panel';
import { AppText } from '@/components/ui/app-text';
import { KIND_COLORS, SPACING } from '@/constants/theme';
import { getVisibleFields } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { isOpenNow } from '@/domain/opening-hours';
import { formatCount, joinTextParts } from '@/domain/presentation/text-format';
import type { TimeContext } from '@/domain/time/date-value';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { MapMarker } from '@/services/map-view-props';

interface PlaceMapProps {
  leaves: readonly LeafSummary[];
  onLoadError: () => void;
}

function createMarker(leaf: LeafSummary, time: TimeContext): MapMarker | null {
  const fields = getVisibleFields(leaf, 'place');
  if (!fields?.coordinates) return null;
  const isOpen = isOpenNow(fields.hours, time);
  return {
    id: leaf.id,
    label: joinTextParts([leaf.title, isOpen && 'Open now']),
    color: isOpen ? KIND_COLORS.place : KIND_COLORS.note,
    coordinates: fields.coordinates,
  };
}

export function PlaceMap({ leaves, onLoadError }: PlaceMapProps): ReactNode {
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const paddingBottom = useBottomInset();
  const markers = leaves.flatMap((leaf) => createMarker(leaf, time) ?? []);
  const omittedCount = leaves.length - markers.length;
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <MapPanel
        markers={markers}
        onMarkerPress={(leafId) => navigation.navigate('Leaf', { leafId })}
        onLoadError={onLoadError}
      />
      {omittedCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {formatCount(omittedCount, 'place is', 'places are')} only in the list: private, or not
          pinned yet.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
