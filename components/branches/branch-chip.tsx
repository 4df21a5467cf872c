import type { ReactNode } from 'react';

import { getBranchIcon } from '@/components/branches/branch-icon';
import { Chip } from '@/components/ui/chip';
import { IconBadge } from '@/components/ui/icon-badge';
import type { BranchGroup } from '@/domain/branches/branch-groups';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface BranchChipProps {
  group: BranchGroup;
  maxFontScale?: number;
}

export function BranchChip({ group, maxFontScale }: BranchChipProps): ReactNode {
  const navigation = useAppNavigation();
  const { icon, iconColor } = getBranchIcon(group);
  return (
    <Chip
      label={group.name}
      maxFontScale={maxFontScale}
      count={group.leaves.length}
      leading={<IconBadge icon={icon} color={iconColor} size={22} />}
      accessibilityLabel={`${group.name}, ${formatLeafCount(group.leaves.length)}`}
      onPress={() => navigation.navigate('Branch', { branchId: group.id })}
    />
  );
}
