import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import { useState, type ReactNode } from 'react';

import { LocationRow } from '@/components/leaf-detail/kinds/location-row';
import { DelaySheet } from '@/components/trips/delay-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { getMapsTarget } from '@/domain/leaves/maps-target';
import { getPrimaryAction } from '@/domain/leaves/primary-action';
import { capitalizeText } from '@/domain/presentation/text-format';
import { canReportDelay } from '@/domain/trips/reported-delay';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';

export function TripLinks({ leaf }: { leaf: LeafOfKind<'trip'> }): ReactNode {
  const navigation = useAppNavigation();
  const { now } = useCurrentTime();
  const [isDelaySheetOpen, setIsDelaySheetOpen] = useState(false);
  const primaryAction = getPrimaryAction(createUnredactedSummary(leaf, now), now);
  const hasTicketRow =
    leaf.fields.ticketImagePath !== null &&
    leaf.cancelledAt === null &&
    primaryAction?.type !== 'ticket';
  return (
    <>
      <SettingsGroup>
        {getMapsTarget(leaf) !== null && (
          <LocationRow
            leafId={leaf.id}
            name={leaf.fields.providerName}
            address={leaf.fields.address}
          />
        )}
        {hasTicketRow && (
          <SettingsRow
            icon={TicketIcon}
            iconColor={KIND_COLORS.trip}
            label="Show ticket"
            onPress={() => navigation.navigate('Ticket', { leafId: leaf.id })}
          />
        )}
        {canReportDelay(leaf, now) && (
          <SettingsRow
            icon={ClockCircleIcon}
            iconColor={KIND_COLORS.trip}
            label={`${capitalizeText(leaf.fields.mode)} delayed?`}
            onPress={() => setIsDelaySheetOpen(true)}
          />
        )}
      </SettingsGroup>
      {isDelaySheetOpen && <DelaySheet leaf={leaf} onClose={() => setIsDelaySheetOpen(false)} />}
    </>
  );
}
