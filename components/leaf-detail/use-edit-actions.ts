import { EyeIcon } from '@solar-icons/react-native/bold/eye';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { MoveToFolderIcon } from '@solar-icons/react-native/bold/move-to-folder';
import { PenIcon } from '@solar-icons/react-native/bold/pen';

import { useAction } from '@/components/feedback/use-action';
import type { SheetAction } from '@/components/ui/action-sheet';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';

function usePrivacyActions(leaf: Leaf, openPrivacySheet: () => void): SheetAction[] {
  const requestConfirmation = useConfirmation();
  const setPrivacy = useWorkflow(setLeafPrivacy);
  const [clearPrivacy] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off privacy for this leaf?',
      message: 'It will show in lists, search and reminders, and open without unlocking.',
      confirmLabel: 'Turn off privacy',
      icon: EyeIcon,
    });
    if (!isConfirmed) return;
    await setPrivacy(leaf.id, { isSensitive: false, visibleLabel: null });
    showToast({ message: 'This leaf is no longer private' });
  });

  const iconColor = KIND_COLORS.note;
  const sheetAction = { icon: EyeClosedIcon, iconColor, onPress: openPrivacySheet };
  if (!leaf.isSensitive) return [{ ...sheetAction, label: 'Make private' }];
  return [
    { ...sheetAction, label: 'Change visible label' },
    { label: 'Turn off privacy', icon: EyeIcon, iconColor, onPress: clearPrivacy },
  ];
}

/** Returns the menu actions that change the leaf. */
export function useEditActions(
  leaf: Leaf,
  openSheet: (name: 'move' | 'privacy') => void,
): SheetAction[] {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  return [
    {
      label: 'Edit',
      icon: PenIcon,
      onPress: () => navigation.navigate('EditLeaf', { leafId: leaf.id }),
    },
    {
      label: 'Move to branch',
      icon: MoveToFolderIcon,
      hasProTag: !isPro,
      onPress: () => {
        if (requirePro('tree')) openSheet('move');
      },
    },
    ...usePrivacyActions(leaf, () => openSheet('privacy')),
  ];
}
