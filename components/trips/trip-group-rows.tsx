import { skipToken } from '@reduxjs/toolkit/query/react';
import { AddCircleIcon } from '@solar-icons/react-native/bold/add-circle';
import { RouteIcon } from '@solar-icons/react-native/bold/route';
import { TransferHorizontalIcon } from '@solar-icons/react-native/bold/transfer-horizontal';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { formatTripGroupDates, formatTripGroupSize } from '@/components/trips/trip-group-text';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { getTripExtent, isWithinTrip } from '@/domain/trips/trip-group-fit';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetTripGroupQuery, useListActiveTripGroupsQuery } from '@/store/api/leaf-api';
import { setLeafTripGroup } from '@/workflows/trips/trip-groups';

/** Links a trip, event or place to its group, and moves it into or out of one. */
export function TripGroupRows({ leaf }: { leaf: Leaf }): ReactNode {
  const time = useCurrentTime();
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const [isOpen, setIsOpen] = useState(false);
  const [setTripGroup] = useAction(useWorkflow(setLeafTripGroup));
  const { data: groups = [] } = useListActiveTripGroupsQuery();
  const { currentData: ownGroup } = useGetTripGroupQuery(leaf.tripGroupId ?? skipToken);

  const otherGroups = groups.filter(({ id }) => id !== leaf.tripGroupId);
  // A trip always has a group, even when it is the only leaf in it.
  const isMember = ownGroup !== undefined && (leaf.kind !== 'trip' || ownGroup.leaves.length > 1);
  const summary = createUnredactedSummary(leaf, time.now);
  const offeredGroup = otherGroups.find(
    ({ leaves }) => !isMember && isWithinTrip(summary, getTripExtent(leaves)),
  );
  const actions: SheetAction[] = otherGroups.map((group) => ({
    label: group.name,
    description: formatTripGroupDates(group, time),
    onPress: () => setTripGroup(leaf.id, group.id),
  }));
  if (isMember) {
    actions.push({
      label: `Remove from ${ownGroup.name}`,
      isDestructive: true,
      onPress: () => setTripGroup(leaf.id, null),
    });
  }

  const getRowProps = (
    onPress: () => void,
  ): { iconColor: string; hasProTag: boolean; onPress: () => void } => ({
    iconColor: KIND_COLORS.trip,
    hasProTag: !isPro,
    onPress: () => {
      if (requirePro('tripGroups')) onPress();
    },
  });

  return (
    <>
      <SettingsGroup>
        {ownGroup && !offeredGroup && (
          <SettingsRow
            icon={RouteIcon}
            label={ownGroup.name}
            description={`Twig with ${formatTripGroupSize(ownGroup)}`}
            {...getRowProps(() =>
              navigation.navigate('TripGroup', { tripGroupId: ownGroup.id }, { pop: true }),
            )}
          />
        )}
        {offeredGroup && (
          <SettingsRow
            icon={AddCircleIcon}
            label={`Add to ${offeredGroup.name}`}
            description={formatTripGroupDates(offeredGroup, time)}
            trailing={null}
            {...getRowProps(() => setTripGroup(leaf.id, offeredGroup.id))}
          />
        )}
        {actions.length > (offeredGroup ? 1 : 0) && (
          <SettingsRow
            icon={TransferHorizontalIcon}
            label={isMember ? 'Move or remove' : `Add to ${offeredGroup ? 'another' : 'a'} trip`}
            {...getRowProps(() => setIsOpen(true))}
          />
        )}
      </SettingsGroup>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Which trip is it for?"
        actions={actions}
      />
    </>
  );
}
