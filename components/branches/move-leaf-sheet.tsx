import type { ReactNode } from 'react';

import { BranchPickerSheet } from '@/components/branches/branch-picker-sheet';
import { showToast } from '@/components/ui/toast';
import { useLeafView } from '@/hooks/use-leaf-view';
import { useWorkflow } from '@/hooks/use-workflow';
import { moveLeaf } from '@/workflows/branch-commands';

interface MoveLeafSheetProps {
  leafId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function MoveLeafSheet({ leafId, isOpen, onClose }: MoveLeafSheetProps): ReactNode {
  const leaf = useLeafView(leafId).view?.summary;
  const runMoveLeaf = useWorkflow(moveLeaf);

  async function handleMove(branchId: string | null, branchName: string): Promise<void> {
    await runMoveLeaf(leafId, branchId);
    showToast({ message: `Moved to ${branchName}` });
  }

  if (!isOpen || leaf === undefined) return null;
  return <BranchPickerSheet leaves={[leaf]} onMove={handleMove} onClose={onClose} />;
}
