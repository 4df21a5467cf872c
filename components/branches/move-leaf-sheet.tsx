import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import { useState, type ReactNode } from 'react';

import { getBranchIcon } from '@/components/branches/branch-icon';
import { BranchNameSheet } from '@/components/branches/branch-name-sheet';
import { useAction } from '@/components/feedback/use-action';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { listMoveTargets } from '@/domain/branches/branch-groups';
import { useLeafView } from '@/hooks/use-leaf-view';
import { useWorkflow } from '@/hooks/use-workflow';
import { useListBranchesQuery } from '@/store/api/leaf-api';
import { createBranch, moveLeaf } from '@/workflows/branches/branch-commands';

interface MoveLeafSheetProps {
  leafId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function MoveLeafSheet({ leafId, isOpen, onClose }: MoveLeafSheetProps): ReactNode {
  const [isNamingBranch, setIsNamingBranch] = useState(false);
  const leaf = useLeafView(leafId).view?.summary;
  const { data: branches = [] } = useListBranchesQuery();
  const runMoveLeaf = useWorkflow(moveLeaf);
  const runCreateBranch = useWorkflow(createBranch);

  async function moveToBranch(branchId: string | null, branchName: string): Promise<void> {
    await runMoveLeaf(leafId, branchId);
    onClose();
    showToast({ message: `Moved to ${branchName}` });
  }

  async function moveToNewBranch(name: string): Promise<void> {
    const branch = await runCreateBranch(name);
    await moveToBranch(branch.id, branch.name);
  }

  const [startMove] = useAction(moveToBranch);
  if (!isOpen || leaf === undefined) return null;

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
          {listMoveTargets(leaf, branches).map(({ branch, branchId, isCurrent }) => (
            <SettingsRow
              key={branch.id}
              {...getBranchIcon(branch)}
              label={branch.name}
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
