import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BranchChip } from '@/components/branches/branch-chip';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SPACING } from '@/constants/theme';
import { MAIN_BRANCH_ID } from '@/domain/branches/branch';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBranchGroups } from '@/hooks/use-branch-groups';

interface BranchChipRowProps {
  leaves: readonly LeafSummary[];
  /** Chips that precede the branches. */
  leading: ReactNode;
}

/** Links from Home's list view to the branches. */
export function BranchChipRow({ leaves, leading }: BranchChipRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { data: groups = [] } = useBranchGroups(leaves);
  return (
    <View style={styles.container}>
      <ChipRow>
        {leading}
        <Chip label="All branches" onPress={() => navigation.navigate('Branches')} />
        {groups.map(
          (group) => group.id !== MAIN_BRANCH_ID && <BranchChip key={group.id} group={group} />,
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the leading side, where the chips would otherwise scroll over the drawn branch.
  container: { overflow: 'hidden', marginEnd: -SPACING.md, paddingEnd: SPACING.md },
});
