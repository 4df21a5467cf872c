import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { PenIcon } from '@solar-icons/react-native/bold/pen';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { useState, type ReactNode } from 'react';

import { BranchNameSheet } from '@/components/branches/branch-name-sheet';
import { useAction } from '@/components/feedback/use-action';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import type { BranchGroup } from '@/domain/branches/branch-groups';
import { formatCount } from '@/domain/presentation/text-format';
import { useWorkflow } from '@/hooks/use-workflow';
import { deleteBranch, renameBranch } from '@/workflows/branch-commands';

interface BranchMenuProps {
  group: BranchGroup;
  variant?: 'outlined' | 'plain';
  onDeleted?: () => void;
}

function getDeletionMessage(leafCount: number): string {
  if (leafCount === 0) return 'There are no leaves on it.';
  const leaves = formatCount(leafCount, 'leaf moves', 'leaves move');
  return `Its ${leaves} to Notes, where a note falls after 30 days unopened. No leaf is deleted.`;
}

/** The button and sheets that rename or delete a custom branch. */
export function BranchMenu({ group, variant, onDeleted }: BranchMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const requestConfirmation = useConfirmation();
  const runRenameBranch = useWorkflow(renameBranch);
  const runDeleteBranch = useWorkflow(deleteBranch);
  const [startDeletion] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${group.name}”?`,
      message: getDeletionMessage(group.leaves.length),
      confirmLabel: 'Delete branch',
      icon: TrashBinTrashIcon,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runDeleteBranch(group.id);
    showToast({ message: 'Branch deleted' });
    onDeleted?.();
  });

  return (
    <>
      <IconButton
        icon={MenuDotsIcon}
        variant={variant}
        accessibilityLabel={`Rename or delete ${group.name}`}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={group.name}
        actions={[
          { label: 'Rename', icon: PenIcon, onPress: () => setOpenSheet('rename') },
          { label: 'Delete', icon: TrashBinTrashIcon, isDestructive: true, onPress: startDeletion },
        ]}
      />
      {openSheet === 'rename' && (
        <BranchNameSheet
          branch={group}
          submitLabel="Save name"
          onSubmit={(name) => runRenameBranch(group.id, name)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
