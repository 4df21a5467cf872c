import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SearchField } from '@/components/ui/search-field';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { splitWords } from '@/domain/words';
import { useWorkflow } from '@/hooks/use-workflow';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';
import { setPlaceTripGroup } from '@/workflows/trips/trip-groups';

/** A sheet's content is not virtualised. */
const MAX_ROW_COUNT = 30;

function getAddress({ details }: LeafSummary): string | undefined {
  return details?.kind === 'place' ? (details.fields.address ?? undefined) : undefined;
}

function filterPlaces(places: LeafSummary[], query: string): LeafSummary[] {
  const queryWords = splitWords(query);
  return places.filter((place) => {
    const text = splitWords(`${place.title} ${getAddress(place) ?? ''}`).join(' ');
    return queryWords.every((word) => text.includes(word));
  });
}

function PlacePicker({ tripGroupId }: { tripGroupId: string }): ReactNode {
  const [query, setQuery] = useState('');
  const [setTripGroup] = useAction(useWorkflow(setPlaceTripGroup));
  const { data: leaves, isError, refetch } = useListActiveLeavesQuery();
  if (isError) return <ErrorState onRetry={refetch} />;
  if (leaves === undefined) return <LoadingState />;

  const places = leaves.filter(({ kind }) => kind === 'place');
  if (places.length === 0) {
    return (
      <EmptyState
        icon={MapPointIcon}
        title="No places yet"
        message="Catch a screenshot of a restaurant, a shop or a sight, then add it here."
      />
    );
  }
  const matches = filterPlaces(places, query);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search your places" />
      <SettingsGroup
        footnote={matches.length > MAX_ROW_COUNT ? 'Search to find the rest.' : undefined}
      >
        {matches.length === 0 && <SettingsRow label="No places match" />}
        {matches.slice(0, MAX_ROW_COUNT).map((place) => {
          const isSelected = place.tripGroupId === tripGroupId;
          return (
            <SettingsRow
              key={place.id}
              icon={MapPointIcon}
              iconColor={KIND_COLORS.place}
              label={place.title}
              description={getAddress(place)}
              isSelected={isSelected}
              onPress={() => setTripGroup(place.id, isSelected ? null : tripGroupId)}
            />
          );
        })}
      </SettingsGroup>
    </>
  );
}

interface PlacePickerSheetProps {
  tripGroupId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PlacePickerSheet({ tripGroupId, ...sheetProps }: PlacePickerSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      title="Places for this trip"
      footer={<PrimaryButton label="Done" onPress={sheetProps.onClose} />}
    >
      <PlacePicker tripGroupId={tripGroupId} />
    </Sheet>
  );
}
