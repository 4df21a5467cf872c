import { ArchiveDownMinimalisticIcon } from '@solar-icons/react-native/bold/archive-down-minimalistic';
import { GalleryDownloadIcon } from '@solar-icons/react-native/bold/gallery-download';
import { TrashBinMinimalisticIcon } from '@solar-icons/react-native/bold/trash-bin-minimalistic';

import { useAction } from '@/components/feedback/use-action';
import { useLeafRemoval } from '@/components/leaf-detail/use-leaf-removal';
import { useLeafDeletion } from '@/components/selection/use-leaf-deletion';
import type { SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import { saveOriginalImages } from '@/workflows/leaf-actions/save-original-images';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';
import { undoLeafArchival } from '@/workflows/leaves/schedule-commands';

/** Returns the actions that stay available after free access has ended. */
export function useAnyTierActions(leaf: LeafSummary): SheetAction[] {
  const isArchived = useTimeSelector(({ now }) => getLeafState(leaf, now) === 'archived');
  const startArchive = useLeafRemoval(archiveLeaf, undoLeafArchival, 'The leaf fell to the ground');
  const navigation = useAppNavigation();
  const requestDeletion = useLeafDeletion();
  const [startDelete] = useAction(async () => {
    if (await requestDeletion([leaf.id])) navigation.goBack();
  });
  const saveImages = useWorkflow(saveOriginalImages);
  const [startSave] = useAction(async () => {
    const imageCount = await saveImages(leaf.id);
    showToast({ message: `${formatCount(imageCount, 'screenshot')} saved to Photos` });
  });

  const archiveAction: SheetAction = {
    label: 'Let it fall',
    icon: ArchiveDownMinimalisticIcon,
    iconColor: KIND_COLORS.parcel,
    onPress: () => startArchive(leaf.id),
  };
  return [
    {
      label: 'Save original to Photos',
      icon: GalleryDownloadIcon,
      iconColor: KIND_COLORS.trip,
      onPress: startSave,
    },
    ...(isArchived ? [] : [archiveAction]),
    {
      label: 'Delete',
      icon: TrashBinMinimalisticIcon,
      isDestructive: true,
      onPress: startDelete,
    },
  ];
}
