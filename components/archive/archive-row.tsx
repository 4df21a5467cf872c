import { UndoLeftRoundIcon } from '@solar-icons/react-native/linear/undo-left-round';
import { memo, type ReactNode } from 'react';

import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { useRestoreLeaf } from '@/components/leaf/use-restore-leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';

function RestoreButton({ leaf }: { leaf: LeafSummary }): ReactNode {
  const navigation = useAppNavigation();
  const openLeaf = (): void => navigation.navigate('Leaf', { leafId: leaf.id });
  const startRestore = useRestoreLeaf(leaf.id, { label: 'Open', onPress: openLeaf });
  return (
    <CardAction
      icon={UndoLeftRoundIcon}
      label="Restore"
      leafTitle={leaf.title}
      onPress={startRestore}
    />
  );
}

/** A search result may be active, and then has nothing to restore. */
export const ArchiveRow = memo(function ArchiveRow({ leaf }: { leaf: LeafSummary }): ReactNode {
  const isArchived = useTimeSelector(({ now }) => getLeafState(leaf, now) === 'archived');
  return <LeafCard leaf={leaf} trailing={isArchived && <RestoreButton leaf={leaf} />} />;
});
