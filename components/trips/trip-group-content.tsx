import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { MemberPickerSheet } from '@/components/trips/member-picker-sheet';
import { TripGroupHeading } from '@/components/trips/trip-group-heading';
import { TripGroupTimeline } from '@/components/trips/trip-group-timeline';
import { AppText } from '@/components/ui/app-text';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { getTripExtent, isWithinTrip } from '@/domain/trips/trip-group-fit';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetTripGroupQuery, useListActiveLeavesQuery } from '@/store/api/leaf-api';
import { setLeafTripGroup, type TripGroupView } from '@/workflows/trips/trip-groups';

const MAX_OFFER_COUNT = 6;

function OfferedLeaves({ group }: { group: TripGroupView }): ReactNode {
  const [setTripGroup] = useAction(useWorkflow(setLeafTripGroup));
  const { data: activeLeaves = [] } = useListActiveLeavesQuery();
  const extent = getTripExtent(group.leaves);
  const leaves = activeLeaves
    .filter(({ kind, tripGroupId }) => TRIP_GROUP_KINDS.includes(kind) && tripGroupId !== group.id)
    .filter((leaf) => isWithinTrip(leaf, extent));
  if (leaves.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Part of this trip too?" />
      {leaves.slice(0, MAX_OFFER_COUNT).map((leaf) => (
        <LeafCard
          key={leaf.id}
          leaf={leaf}
          trailing={
            <IconButton
              icon={AddCircleIcon}
              variant="plain"
              accessibilityLabel={`Add ${leaf.title} to this trip`}
              onPress={() => setTripGroup(leaf.id, group.id)}
            />
          }
        />
      ))}
    </View>
  );
}

export function TripGroupContent({ tripGroupId }: { tripGroupId: string }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currentData: group, isError, refetch } = useGetTripGroupQuery(tripGroupId);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (group === undefined) return <LoadingState />;
  return (
    <>
      <TripGroupHeading group={group} />
      <TripGroupTimeline leaves={group.leaves} />
      {group.leaves.length <= 1 && (
        <AppText variant="detail" color="textSecondary">
          Keep this trip’s tickets, stay, reservations and places together here.
        </AppText>
      )}
      <SecondaryButton label="Add or remove leaves" onPress={() => setIsPickerOpen(true)} />
      <OfferedLeaves group={group} />
      <MemberPickerSheet
        group={group}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: LEAF_CARD_GAP },
});
