import { skipToken } from '@reduxjs/toolkit/query';
import { RouteIcon } from '@solar-icons/react-native/bold/route';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { formatTripGroupDates } from '@/components/trips/trip-group-text';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetTripGroupQuery, useListActiveTripGroupsQuery } from '@/store/api/trip-group-api';
import { setPlaceTripGroup } from '@/workflows/trips/trip-groups';

export function PlaceTripRow({ leaf }: { leaf: LeafOfKind<'place'> }): ReactNode {
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const [isOpen, setIsOpen] = useState(false);
  const [setTripGroup] = useAction(useWorkflow(setPlaceTripGroup));
  const { data: groups = [] } = useListActiveTripGroupsQuery();
  const { currentData: currentGroup } = useGetTripGroupQuery(leaf.tripGroupId ?? skipToken);

  const actions: SheetAction[] = groups.map((group) => ({
    label: group.name,
    description: formatTripGroupDates(group, time),
    isSelected: group.id === leaf.tripGroupId,
    onPress: () => setTripGroup(leaf.id, group.id),
  }));
  if (leaf.tripGroupId !== null) {
    actions.push({
      label: 'Remove from trip',
      isDestructive: true,
      onPress: () => setTripGroup(leaf.id, null),
    });
  }

  function handlePress(): void {
    if (!requirePro('tripGroups')) return;
    if (actions.length > 0) return setIsOpen(true);
    showToast({ type: 'info', message: 'No trips ahead. Catch a ticket or a booking first.' });
  }

  return (
    <>
      <SettingsRow
        icon={RouteIcon}
        iconColor={KIND_COLORS.trip}
        label={currentGroup?.name ?? 'Add to a trip'}
        hasProTag={!isPro}
        onPress={handlePress}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Which trip is it for?"
        actions={actions}
      />
    </>
  );
}
