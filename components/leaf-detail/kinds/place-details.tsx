import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { MapPointAddIcon } from '@solar-icons/react-native/bold/map-point-add';
import { PhoneIcon } from '@solar-icons/react-native/bold/phone';
import type { ReactNode } from 'react';

import { CopyableRow } from '@/components/leaf-detail/kinds/copyable-row';
import { PlaceTripRow } from '@/components/trips/place-trip-row';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaf';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function PlaceDetails({ leaf }: { leaf: LeafOfKind<'place'> }): ReactNode {
  const navigation = useAppNavigation();
  const { address, phoneNumber, coordinates } = leaf.fields;
  const iconColor = KIND_COLORS.place;
  return (
    <SettingsGroup>
      {address !== null && (
        <CopyableRow icon={MapPointIcon} iconColor={iconColor} label={address} />
      )}
      {phoneNumber !== null && (
        <CopyableRow icon={PhoneIcon} iconColor={iconColor} label={phoneNumber} />
      )}
      <SettingsRow
        icon={MapPointAddIcon}
        iconColor={iconColor}
        label={coordinates === null ? 'Drop a pin' : 'Move the pin'}
        onPress={() => navigation.navigate('PinPlacement', { leafId: leaf.id })}
      />
      <PlaceTripRow leaf={leaf} />
    </SettingsGroup>
  );
}
