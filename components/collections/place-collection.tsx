import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectionProps } from '@/components/collections/collection-props';
import { PlaceCard } from '@/components/collections/place-card';
import { PlaceMap } from '@/components/collections/place-map';
import { LeafList } from '@/components/leaf/leaf-list';
import { useMapVisibility } from '@/components/map/use-map-visibility';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { getVisibleFields } from '@/domain/collections';
import { isOpenNow } from '@/domain/opening-hours';
import { useTimeSelector } from '@/hooks/use-time-selector';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

export function PlaceCollection({ leaves, empty }: CollectionProps): ReactNode {
  const openLeaves = useTimeSelector((time) =>
    leaves.filter((leaf) => isOpenNow(getVisibleFields(leaf, 'place')?.hours ?? [], time)),
  );
  const map = useMapVisibility();
  const [isFiltered, setIsFiltered] = useState(false);
  if (leaves.length === 0) return <LeafList leaves={leaves} empty={empty} />;

  const shownLeaves = isFiltered ? openLeaves : leaves;
  const filteredEmptyState = (
    <EmptyState
      title="Nothing is open now"
      message="Places with unknown hours aren’t counted."
      secondaryAction={{ label: 'Show all places', onPress: () => setIsFiltered(false) }}
    />
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.controls}>
          <Chip
            label="Open now"
            count={openLeaves.length}
            isSelected={isFiltered}
            onPress={() => setIsFiltered(!isFiltered)}
          />
          {map.isSupported && (
            <View style={styles.viewSwitch}>
              <SegmentedControl
                accessibilityLabel="View"
                options={VIEW_OPTIONS}
                value={map.isVisible ? 'map' : 'list'}
                onChange={(view) => (view === 'map' ? map.showMap() : map.hideMap())}
              />
            </View>
          )}
        </View>
        {map.failure && <NoticeBanner {...map.failure} onDismiss={map.hideMap} />}
      </View>
      {map.isVisible ? (
        <PlaceMap leaves={shownLeaves} onLoadError={map.reportLoadError} />
      ) : (
        <LeafList
          leaves={shownLeaves}
          empty={filteredEmptyState}
          renderLeaf={(leaf) => <PlaceCard leaf={leaf} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.gap,
    paddingTop: SPACING.xs,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  viewSwitch: { minWidth: 150 },
});
