import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import { useState, type ReactNode } from 'react';

import { getBranchIcon } from '@/components/branches/branch-icon';
import { BranchNameSheet } from '@/components/branches/branch-name-sheet';
import { useAction } from '@/components/feedback/use-action';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { listMoveTargets } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useWorkflow } from '@/hooks/use-workflow';
import { useListBranchesQuery } from '@/store/api/leaf-api';
import { createBranch } from '@/workflows/branch-commands';

interface BranchPickerSheetProps {
  leaves: readonly LeafSummary[];
  /** A null `branchId` means the branch of each leaf's kind. */
  onMove: (branchId: string | null, branchName: string) => Promise<void>;
  onClose: () => void;
}

export function BranchPickerSheet({ leaves, onMove, onClose }: BranchPickerSheetProps): ReactNode {
  const [isNamingBranch, setIsNamingBranch] = useState(false);
  const { data: branches = [] } = useListBranchesQuery();
  const runCreateBranch = useWorkflow(createBranch);

  async function moveToBranch(branchId: string | null, branchName: string): Promise<void> {
    await onMove(branchId, branchName);
    onClose();
  }

  async function moveToNewBranch(name: string): Promise<void> {
    const branch = await runCreateBranch(name);
    await moveToBranch(branch.id, branch.name);
  }

  const [startMove] = useAction(moveToBranch);
  if (leaves.length === 0) return null;
  const hasSeveralKinds = leaves.some(({ kind }) => kind !== leaves[0].kind);
  const targets = listMoveTargets(leaves[0], branches).map((target) => ({
    ...target,
    isCurrent: target.isCurrent && leaves.length === 1,
  }));

  return (
    <>
      <Sheet
        isOpen
        title="Move to branch"
        onClose={onClose}
        footer={
          <SecondaryButton
            label="New branch"
            icon={AddCircleIcon}
            onPress={() => setIsNamingBranch(true)}
          />
        }
      >
        <SettingsGroup footnote="Notes on a branch of your own never fall by themselves.">
          {targets.map(({ branch, branchId, isCurrent }) => (
            <SettingsRow
              key={branch.id}
              {...getBranchIcon(branch)}
              label={hasSeveralKinds && branchId === null ? 'Their usual branches' : branch.name}
              isSelected={isCurrent}
              onPress={isCurrent ? onClose : () => startMove(branchId, branch.name)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
      {isNamingBranch && (
        <BranchNameSheet
          submitLabel="Create and move"
          onSubmit={moveToNewBranch}
          onClose={() => setIsNamingBranch(false)}
        />
      )}
    </>
  );
}
