import { MapPointAddIcon } from '@solar-icons/react-native/bold/map-point-add';
import { MinusCircleIcon } from '@solar-icons/react-native/linear/minus-circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { PlacePickerSheet } from '@/components/trips/place-picker-sheet';
import { TripGroupHeading } from '@/components/trips/trip-group-heading';
import { AppText } from '@/components/ui/app-text';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetTripGroupQuery } from '@/store/api/trip-group-api';
import { setPlaceTripGroup, type TripGroupView } from '@/workflows/trips/trip-groups';

function PlacesSection({ group }: { group: TripGroupView }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [setTripGroup] = useAction(useWorkflow(setPlaceTripGroup));
  return (
    <View style={styles.section}>
      <SectionHeading title="Places" />
      {group.places.length === 0 && (
        <AppText variant="detail" color="textSecondary">
          Keep the places you want to try on this trip here.
        </AppText>
      )}
      {group.places.map((place) => (
        <LeafCard
          key={place.id}
          leaf={place}
          trailing={
            <IconButton
              icon={MinusCircleIcon}
              variant="plain"
              accessibilityLabel={`Remove ${place.title} from this trip`}
              onPress={() => setTripGroup(place.id, null)}
            />
          }
        />
      ))}
      <SecondaryButton
        label="Add places"
        icon={MapPointAddIcon}
        onPress={() => setIsPickerOpen(true)}
      />
      <PlacePickerSheet
        tripGroupId={group.id}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

export function TripGroupContent({ tripGroupId }: { tripGroupId: string }): ReactNode {
  const { currentData: group, isError, refetch } = useGetTripGroupQuery(tripGroupId);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (group === undefined) return <LoadingState />;
  return (
    <>
      <TripGroupHeading group={group} />
      <View style={styles.section}>
        {group.legs.length > 0 && <SectionHeading title="Journey" />}
        {group.legs.map((leg) => (
          <LeafCard key={leg.id} leaf={leg} />
        ))}
      </View>
      <PlacesSection group={group} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: LEAF_CARD_GAP },
});
