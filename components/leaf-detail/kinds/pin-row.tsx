import { MapPointAddIcon } from '@solar-icons/react-native/bold/map-point-add';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

export function PinRow({ leaf }: { leaf: LeafOfKind<'place' | 'event'> }): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  return (
    <SettingsRow
      icon={MapPointAddIcon}
      iconColor={KIND_COLORS.place}
      label={leaf.fields.coordinates === null ? 'Drop a pin' : 'Move the pin'}
      hasProTag={!isPro}
      onPress={() => navigation.navigate('PinPlacement', { leafId: leaf.id })}
    />
  );
}
