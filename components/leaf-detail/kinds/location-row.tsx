import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import type { ReactNode } from 'react';

import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import { DIRECTIONS_ACTION } from '@/domain/leaves/primary-action';

interface LocationRowProps {
  leafId: string;
  name: string | null;
  address: string | null;
}

export function LocationRow({ leafId, name, address }: LocationRowProps): ReactNode {
  const [startAction] = useActionRunner(leafId);
  const [label, description] = [name, address, 'Open in maps'].filter((text) => text !== null);
  return (
    <SettingsRow
      icon={MapPointIcon}
      iconColor={KIND_COLORS.place}
      label={label}
      description={description}
      onPress={() => startAction(DIRECTIONS_ACTION)}
    />
  );
}
