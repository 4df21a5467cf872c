import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { ErrorState } from '@/components/ui/error-state';
import { KIND_ICONS } from '@/components/ui/kind-badge';
import { LoadingState } from '@/components/ui/loading-state';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SearchField } from '@/components/ui/search-field';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { getLocationText } from '@/domain/trips/trip-group-fit';
import { normalizeWords, splitWords } from '@/domain/words';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';
import { setLeafTripGroup, type TripGroupView } from '@/workflows/trips/trip-groups';

/** A sheet's content is not virtualised. */
const MAX_ROW_COUNT = 30;

function filterLeaves(leaves: LeafSummary[], query: string): LeafSummary[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return leaves;
  return leaves.filter((leaf) => {
    const text = normalizeWords(getLocationText(leaf));
    return queryWords.every((word) => text.includes(word));
  });
}

function MemberPicker({ group }: { group: TripGroupView }): ReactNode {
  const time = useCurrentTime();
  const [query, setQuery] = useState('');
  // The rows keep their order while the sheet is open, so that a tap does not move them.
  const [initialLeaves] = useState(group.leaves);
  const [setTripGroup] = useAction(useWorkflow(setLeafTripGroup));
  const { data: activeLeaves, isError, refetch } = useListActiveLeavesQuery();
  if (isError) return <ErrorState onRetry={refetch} />;
  if (activeLeaves === undefined) return <LoadingState />;

  const otherLeaves = activeLeaves.filter(
    ({ id, kind }) =>
      TRIP_GROUP_KINDS.includes(kind) && initialLeaves.every((leaf) => leaf.id !== id),
  );
  const matches = filterLeaves([...initialLeaves, ...otherLeaves], query);
  const footnote =
    matches.length > MAX_ROW_COUNT
      ? 'Search to find the rest.'
      : 'Catch a booking, a reservation or a place, and you can add it here.';
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search trips, events and places"
      />
      <SettingsGroup footnote={footnote}>
        {matches.length === 0 && <SettingsRow label="No leaves match" />}
        {matches.slice(0, MAX_ROW_COUNT).map((leaf) => {
          const isSelected = group.leaves.some(({ id }) => id === leaf.id);
          return (
            <SettingsRow
              key={leaf.id}
              icon={KIND_ICONS[leaf.kind]}
              iconColor={KIND_COLORS[leaf.kind]}
              label={leaf.title}
              description={getLeafSubtitle(leaf, time)}
              isSelected={isSelected}
              onPress={() => setTripGroup(leaf.id, isSelected ? null : group.id)}
            />
          );
        })}
      </SettingsGroup>
    </>
  );
}

interface MemberPickerSheetProps {
  group: TripGroupView;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberPickerSheet({ group, ...sheetProps }: MemberPickerSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      title="What’s on this trip?"
      footer={<PrimaryButton label="Done" onPress={sheetProps.onClose} />}
    >
      <MemberPicker group={group} />
    </Sheet>
  );
}
